import type { Message, Page, ServerFrame } from '@payments-admin/contract';
import type { InfiniteData } from '@tanstack/react-query';
import throttle from 'lodash/throttle';
import { showToast } from '@/components/Toast';
import type { Unsent } from '@/stores/outbox';
import type { DeviceSession } from '@/stores/session';
import { reportCrash } from './crash-reports';
import { sendOutbox, storeOutbox } from './outbox';
import { pushService } from './push';
import { queryClient } from './query-cache';
import { endSession } from './session';
import { keepSocket } from './socket';

const REREAD_EVERY_MS = 500;

/** The reads that each frame outdates. After a break, anything may have been missed. */
const OUTDATES: Partial<Record<ServerFrame['type'], string[]>> = {
  ready: ['inbox', 'notifications', 'actions'],
  resync: ['inbox', 'notifications', 'actions'],
  ack: ['inbox'],
  'message.new': ['inbox', 'actions'],
  'message.read': ['inbox', 'actions'],
  'notification.new': ['notifications', 'actions'],
};

/** Moves a message from the outbox to its thread at once, so that it never blinks out of view. */
function addToThread({ user }: DeviceSession, { conversationId, body, clientId }: Unsent, id: string): void {
  const author = { sender: 'admin', adminId: user.id, adminName: user.name } as const;
  const sent: Message = {
    id,
    conversationId,
    body,
    clientId,
    ...author,
    state: 'sent',
    sentAt: new Date().toISOString(),
  };
  queryClient.setQueryData<InfiniteData<Page<Message>>>(['inbox', 'messages', conversationId], (thread) => {
    if (!thread || thread.pages.some(({ items }) => items.some((message) => message.id === id)))
      return undefined;
    const pages = thread.pages.map((page, index) =>
      index === 0 ? { ...page, items: [sent, ...page.items] } : page,
    );
    return { ...thread, pages };
  });
}

/** Keeps the inbox and notifications live, and the outbox moving. Returns a function that stops it. */
export function watchLiveEvents(session: DeviceSession): () => void {
  const outdated = new Set<string>();
  const reread = throttle(() => {
    for (const key of outdated) {
      const reads = { queryKey: [key] };
      // A first load that is still under way would be left to finish, though it may have missed the event.
      void queryClient.cancelQueries(reads).then(() => queryClient.invalidateQueries(reads));
    }
    outdated.clear();
  }, REREAD_EVERY_MS);

  function outdate(keys: string[]): void {
    keys.forEach((key) => outdated.add(key));
    if (keys.length > 0) reread();
  }

  const stopStoring = storeOutbox(session);
  const sender = sendOutbox(
    (frame) => socket.send(frame),
    (message, id) => addToThread(session, message, id),
  );
  const socket = keepSocket(session, {
    onFrame(frame) {
      sender.onFrame(frame);
      outdate(OUTDATES[frame.type] ?? []);
    },
    onDrop: sender.onDrop,
    onSessionEnd: () => void endSession('expired'),
  });

  pushService.register().catch(reportCrash);
  const stopReceiving = pushService.onReceive(({ title }) => {
    showToast(title, 'info');
    outdate(['notifications']);
  });

  return () => {
    stopReceiving();
    sender.stop();
    socket.close();
    stopStoring();
    reread.cancel();
  };
}
