import {
  ACCESS,
  Conversation,
  ConversationDetail,
  ConversationRead,
  IdParams,
  Message,
  pageOf,
  PageQuery,
  UnreadCount,
} from '@payments-admin/contract';
import { recordExists, type Routes } from '../../core/http/routing';
import {
  countUnreadConversations,
  listConversations,
  markConversationRead,
  readConversation,
} from './conversations';
import { listMessages } from './messages';

export const inboxRoutes: Routes = (api, context) => {
  const { db } = context;
  const config = { access: ACCESS.support };
  const preValidation = recordExists(db, 'conversations', 'conversation');

  api.get(
    '/conversations',
    { config, schema: { querystring: PageQuery, response: { 200: pageOf(Conversation) } } },
    ({ query }) => listConversations(db, query),
  );

  api.get('/unread-conversations', { config, schema: { response: { 200: UnreadCount } } }, async () => ({
    unreadCount: await countUnreadConversations(db),
  }));

  api.get(
    '/conversations/:id',
    { config, schema: { params: IdParams, response: { 200: ConversationDetail } } },
    ({ params }) => readConversation(db, params.id),
  );

  api.get(
    '/conversations/:id/messages',
    {
      config,
      preValidation,
      schema: { params: IdParams, querystring: PageQuery, response: { 200: pageOf(Message) } },
    },
    ({ params, query }) => listMessages(db, params.id, query),
  );

  api.post(
    '/conversations/:id/read',
    {
      config,
      preValidation,
      schema: { params: IdParams, body: ConversationRead, response: { 200: ConversationDetail } },
    },
    ({ params, body }) => markConversationRead(context, params.id, body),
  );
};
