import type { Message, Page, ServerFrame } from '@payments-admin/contract';
import { focusManager, type InfiniteData } from '@tanstack/react-query';
import { conversationsApi } from '@/api/inbox/inbox.api';
import { showToast } from '@/components/Toast';
import type { Unsent } from '@/stores/outbox';
import type { DeviceSession } from '@/stores/session';
import { reportCrash } from './crash-reports';
import { sendOpenedNotifications } from './opened-notifications';
import { sendOutbox } from './outbox';
import { storeOutbox } from './outbox-storage';
import { pushService } from './push';
import { pagesKeyOf, queryClient, SERVER_INFO_KEY } from './query-cache';
import { rereadTopics } from './rereads';
import { endSession, followPermissions } from './session';
import { keepSocket } from './socket';

const CLOCK_MS = 30_000;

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
  const queryKey = pagesKeyOf(conversationsApi.listMessages, { id: conversationId });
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

function followFrame(frame: ServerFrame): void {
  const hasMissedEvents = frame.type === 'ready' || frame.type === 'resync';
  if (hasMissedEvents) followPermissions();
  // A hidden app reads everything again when it returns.
  if (!focusManager.isFocused()) return;
  if (hasMissedEvents) rereadTopics();
  // A new connection may be to an upgraded server.
  if (frame.type === 'ready') void queryClient.invalidateQueries({ queryKey: SERVER_INFO_KEY });
  if (frame.type === 'changed') rereadTopics(frame.topics);
  // A chat cannot wait out the pause between a busy topic's frames.
  if (['ack', 'message.new', 'message.read'].includes(frame.type)) rereadTopics(['inbox']);
}

/** Keeps the screens fresh and the outbox moving. Returns a function that stops it. */
export function watchEvents(session: DeviceSession): () => void {
  const clock = setInterval(() => focusManager.isFocused() && rereadTopics(['clock']), CLOCK_MS);
  const stopStoring = storeOutbox(session);
  const stopMarking = sendOpenedNotifications();
  const sender = sendOutbox(
    (frame) => socket.send(frame),
    (message, id) => addToThread(session, message, id),
  );
  const socket = keepSocket(session, {
    onFrame(frame) {
      sender.onFrame(frame);
      followFrame(frame);
    },
    onDrop: sender.onDrop,
    onSessionEnd: () => void endSession('expired'),
  });

  pushService.register().catch(reportCrash);
  const stopReceiving = pushService.onReceive(({ title }) => {
    showToast(title, 'info');
    rereadTopics(['notifications']);
  });

  return () => {
    stopReceiving();
    sender.stop();
    socket.close();
    stopMarking();
    stopStoring();
    clearInterval(clock);
  };
}
