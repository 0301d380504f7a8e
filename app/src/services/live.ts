import type { Message, Page, ServerFrame } from '@payments-admin/contract';
import type { InfiniteData } from '@tanstack/react-query';
import { showToast } from '@/components/Toast';
import type { Unsent } from '@/stores/outbox';
import type { DeviceSession } from '@/stores/session';
import { reportCrash } from './crash-reports';
import { sendOutbox } from './outbox';
import { storeOutbox } from './outbox-storage';
import { pushService } from './push';
import { queryClient } from './query-cache';
import { startRereads } from './rereads';
import { endSession } from './session';
import { keepSocket } from './socket';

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
  const queryKey = ['inbox', 'messages', conversationId];
  // A read that is under way may lack it.
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<InfiniteData<Page<Message>>>(queryKey, (thread) => {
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
  const rereads = startRereads();
  const stopStoring = storeOutbox(session);
  const sender = sendOutbox(
    (frame) => socket.send(frame),
    (message, id) => addToThread(session, message, id),
  );
  const socket = keepSocket(session, {
    onFrame(frame) {
      sender.onFrame(frame);
      rereads.outdate(OUTDATES[frame.type] ?? []);
    },
    onDrop: sender.onDrop,
    onSessionEnd: () => void endSession('expired'),
  });

  pushService.register().catch(reportCrash);
  const stopReceiving = pushService.onReceive(({ title }) => {
    showToast(title, 'info');
    rereads.outdate(['notifications']);
  });

  return () => {
    stopReceiving();
    sender.stop();
    socket.close();
    stopStoring();
    rereads.stop();
  };
}
