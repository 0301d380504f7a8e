import { conversationEndpoints } from '@payments-admin/contract';
import { serve } from '../../core/http/serve';
import {
  countUnreadConversations,
  listConversations,
  markConversationRead,
  readConversation,
} from './conversations';
import { listMessages } from './messages';

export const inboxRoutes = serve(
  conversationEndpoints,
  {
    list: ({ db, query }) => listConversations(db, query),
    countUnread: async ({ db }) => ({ unreadCount: await countUnreadConversations(db) }),
    read: ({ db, params }) => readConversation(db, params.id),
    listMessages: ({ db, params, query }) => listMessages(db, params.id, query),
    markRead: ({ context, params, body }) => markConversationRead(context, params.id, body),
  },
  { about: { table: 'conversations', thing: 'conversation' } },
);
