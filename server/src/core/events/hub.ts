import { isDeepStrictEqual } from 'node:util';
import { isAllowed, type ServerFrame } from '@payments-admin/contract';
import type { Context } from '../context';
import type { Db } from '../db/tables';
import type { Domain } from '../domain';
import { repeat, type Stop } from '../repeat';
import { type Actor, findActors } from '../sessions/sessions';
import { type Announcement, type EventLoader, EVENTS_CHANNEL } from './announce';
import { PendingTopics } from './pending-topics';
import type { TopicChange } from './topic-triggers';

const SESSION_CHECK_MS = 2000;
const TOPIC_CHECK_MS = 100;

export interface Subscriber {
  /** As last read. */
  actor: Actor;
  topics: PendingTopics;
  send(frame: ServerFrame): void;
  /** Called when its session has ended. */
  evict(): void;
}

export interface Hub {
  subscribers: Set<Subscriber>;
  close: Stop;
}

async function loadEvents(
  db: Db,
  loaders: Domain['events'],
  announcements: Announcement[],
): ReturnType<EventLoader> {
  const loaded = new Map<string, Awaited<ReturnType<EventLoader>>[number]>();
  for (const [type, load] of Object.entries(loaders ?? {})) {
    const ids = announcements.flatMap((announced) => (announced.type === type ? announced.id : []));
    if (ids.length > 0) for (const event of await load(db, ids)) loaded.set(`${type} ${event.id}`, event);
  }
  return announcements.flatMap(({ type, id }) => loaded.get(`${type} ${id}`) ?? []);
}

/** Passes what any instance announces to this instance's sockets, in order. */
export async function openHub(context: Context, loaders: Domain['events']): Promise<Hub> {
  const subscribers = new Set<Subscriber>();
  const waiting: Announcement[] = [];
  let hasLostEvents = false;
  let turn = Promise.resolve();

  /** Reaches every socket, or only those given when there is nothing for the rest. */
  async function deliverWaiting(due?: Subscriber[]): Promise<void> {
    const announcements = waiting.splice(0);
    const recipients = due && announcements.length === 0 && !hasLostEvents ? due : [...subscribers];
    const mustResync = hasLostEvents;
    if (recipients.length === 0) return;

    const events = await loadEvents(context.db, loaders, announcements);
    // Read last and every time, so that nothing follows a sign-out or a withdrawn permission.
    const actors = await findActors(
      context,
      recipients.map(({ actor }) => actor.tokenHash),
    );
    const actorOf = new Map(actors.map((actor) => [actor.tokenHash, actor]));

    for (const recipient of recipients) {
      const { actor: before, send } = recipient;
      const actor = actorOf.get(before.tokenHash);
      if (!actor) {
        recipient.evict();
        continue;
      }
      recipient.actor = actor;
      const topics = recipient.topics.takeDue();
      if (mustResync || !isDeepStrictEqual(actor.permissions, before.permissions)) {
        // What still waits was let in under the old permissions.
        recipient.topics = new PendingTopics();
        send({ type: 'resync' });
      } else if (topics.length > 0) send({ type: 'changed', topics });
      for (const { audience, frame } of events) if (isAllowed(actor.permissions, audience)) send(frame);
    }
    if (mustResync) hasLostEvents = false;
  }

  const takeTurn = (due?: Subscriber[]): Promise<void> =>
    (turn = turn
      .then(() => deliverWaiting(due))
      .catch((err: unknown) => {
        if (!hasLostEvents) context.log.warn({ err }, 'events could not be delivered');
        hasLostEvents = true;
      }));

  async function tellDueTopics(): Promise<void> {
    const due = [...subscribers].filter(({ topics }) => topics.due().length > 0);
    if (!hasLostEvents && due.length > 0) await takeTurn(due);
  }

  const stops = [
    await context.listen(EVENTS_CHANNEL, {
      onMessage(payload) {
        const heard: Announcement | TopicChange = JSON.parse(payload);
        if (heard.type === 'changed') for (const { actor, topics } of subscribers) topics.add(actor, heard);
        // Those that arrive before the turn begins share it.
        else if (waiting.push(heard) === 1) void takeTurn();
      },
      onResume: () => void (hasLostEvents = true),
    }),
    repeat('socket sessions', SESSION_CHECK_MS, context.log, () => takeTurn()),
    repeat('changed topics', TOPIC_CHECK_MS, context.log, tellDueTopics),
  ];

  return {
    subscribers,
    async close() {
      await Promise.all(stops.map((stop) => stop()));
      await turn;
    },
  };
}
