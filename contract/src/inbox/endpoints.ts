import { read, write } from '../core/endpoint';
import { pageOf, PageQuery } from '../core/lists';
import { ACCESS } from '../core/permissions';
import { Conversation, ConversationDetail, ConversationRead, Message, UnreadCount } from './conversations';

const INBOX = { access: ACCESS.support, topics: ['inbox'] } as const;
const WITH_MERCHANT = { ...INBOX, topics: ['inbox', 'merchants'] } as const;

export const conversationEndpoints = {
  list: read('/conversations', { ...WITH_MERCHANT, query: PageQuery, reply: pageOf(Conversation) }),
  countUnread: read('/unread-conversations', { ...INBOX, reply: UnreadCount }),
  read: read('/conversations/:id', { ...WITH_MERCHANT, reply: ConversationDetail }),
  listMessages: read('/conversations/:id/messages', { ...INBOX, query: PageQuery, reply: pageOf(Message) }),
  markRead: write('POST', '/conversations/:id/read', {
    access: ACCESS.support,
    body: ConversationRead,
    reply: ConversationDetail,
  }),
};
