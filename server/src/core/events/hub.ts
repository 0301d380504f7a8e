import { ACCESS, type Audience, isAllowed, type ServerFrame } from '@payments-admin/contract';
import { findActors } from '../sessions/sessions';
import type { Context } from '../context';
import type { Db } from '../db/tables';
import { findMessages } from '../../domains/inbox/messages';
import { findNewNotifications } from '../../domains/notifications/read';
import { repeat, type Stop } from '../repeat';
import { type Announcement, LIVE_CHANNEL } from './announce';

const SESSION_CHECK_MS = 2000;

export interface Subscriber {
  tokenHash: string;
  send(frame: ServerFrame): void;
  /** Called when its session has ended. */
  evict(): void;
}

export interface Hub {
  subscribers: Set<Subscriber>;
  close: Stop;
}

interface Delivery {
  audience: Audience;
  frame: ServerFrame;
}

async function loadDeliveries(db: Db, announcements: Announcement[]): Promise<Delivery[]> {
  if (announcements.length === 0) return [];
  const ids = announcements.map(({ id }) => id);
  const messages = new Map((await findMessages(db, ids)).map((message) => [message.id, message]));
  const notifications = new Map((await findNewNotifications(db, ids)).map((item) => [item.id, item]));

  return announcements.flatMap(({ type, id }): Delivery | [] => {
    if (type === 'message.read') return { audience: ACCESS.support, frame: { type, conversationId: id } };
    if (type === 'message.new') {
      const message = messages.get(id);
      return message ? { audience: ACCESS.support, frame: { type, message } } : [];
    }
    const notification = notifications.get(id);
    return notification ? { audience: notification.audience, frame: { type, notification } } : [];
  });
}

/** Passes what any instance announces to this instance's sockets, in order. */
export async function openHub(context: Context): Promise<Hub> {
  const subscribers = new Set<Subscriber>();
  const waiting: Announcement[] = [];
  let hasLostEvents = false;
  let turn = Promise.resolve();

  async function deliverWaiting(): Promise<void> {
    const announcements = waiting.splice(0);
    const recipients = [...subscribers];
    if (recipients.length === 0) return;

    const deliveries = await loadDeliveries(context.db, announcements);
    // Read last and every time, so that nothing follows a sign-out or a withdrawn permission.
    const actors = await findActors(
      context,
      recipients.map(({ tokenHash }) => tokenHash),
    );
    const permissionsOf = new Map(actors.map(({ tokenHash, permissions }) => [tokenHash, permissions]));

    for (const { tokenHash, send, evict } of recipients) {
      const permissions = permissionsOf.get(tokenHash);
      if (!permissions) {
        evict();
        continue;
      }
      if (hasLostEvents) send({ type: 'resync' });
      for (const { audience, frame } of deliveries) if (isAllowed(permissions, audience)) send(frame);
    }
    hasLostEvents = false;
  }

  const takeTurn = (): Promise<void> =>
    (turn = turn.then(deliverWaiting).catch((err: unknown) => {
      if (!hasLostEvents) context.log.warn({ err }, 'live events could not be delivered');
      hasLostEvents = true;
    }));

  const stopListening = await context.listen(LIVE_CHANNEL, {
    onMessage(payload) {
      // Those that arrive before the turn begins share it.
      if (waiting.push(JSON.parse(payload)) === 1) void takeTurn();
    },
    onResume: () => void (hasLostEvents = true),
  });
  const stopChecking = repeat('socket sessions', SESSION_CHECK_MS, context.log, takeTurn);

  return {
    subscribers,
    async close() {
      await Promise.all([stopListening(), stopChecking()]);
      await turn;
    },
  };
}
