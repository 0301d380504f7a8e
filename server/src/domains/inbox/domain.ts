import type { Domain } from '../../core/domain';
import { countUnreadConversations } from './conversations';
import { answerSend, loadNewMessages, loadReadConversations } from './frames';
import { messageResource } from './ingest';
import { inboxRoutes } from './routes';

export const inbox: Domain = {
  routes: [inboxRoutes],
  resources: [messageResource],
  queues: { unread_chats: ({ db }) => countUnreadConversations(db) },
  events: { 'message.new': loadNewMessages, 'message.read': loadReadConversations },
  frames: { send: answerSend },
};
