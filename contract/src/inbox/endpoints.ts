import { read, write } from '../core/endpoint';
import { pageOf, PageQuery } from '../core/lists';
import { ACCESS } from '../core/permissions';
import { Conversation, ConversationDetail, ConversationRead, Message, UnreadCount } from './conversations';

const INBOX = { access: ACCESS.support, topics: ['inbox'] } as const;

export const conversationEndpoints = {
  list: read('/conversations', {
    ...INBOX,
    topics: ['inbox', 'merchants'],
    query: PageQuery,
    reply: pageOf(Conversation),
  }),
  countUnread: read('/unread-conversations', { ...INBOX, reply: UnreadCount }),
  read: read('/conversations/:id', {
    ...INBOX,
    topics: ['inbox', 'merchants', 'billing'],
    reply: ConversationDetail,
  }),
  listMessages: read('/conversations/:id/messages', { ...INBOX, query: PageQuery, reply: pageOf(Message) }),
  markRead: write('POST', '/conversations/:id/read', {
    access: ACCESS.support,
    body: ConversationRead,
    reply: ConversationDetail,
  }),
};
