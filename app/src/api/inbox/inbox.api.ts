import type { Conversation, ConversationDetail, Message, Page, UnreadCount } from '@payments-admin/contract';
import { api, path } from '../client';

export const listConversations = (cursor: string | undefined, signal?: AbortSignal) =>
  api.get<Page<Conversation>>('/conversations', { cursor }, signal);

export const countUnreadConversations = (signal?: AbortSignal) =>
  api.get<UnreadCount>('/unread-conversations', {}, signal);

export const getConversation = (id: string, signal?: AbortSignal) =>
  api.get<ConversationDetail>(path`/conversations/${id}`, {}, signal);

export const listMessages = (id: string, cursor: string | undefined, signal?: AbortSignal) =>
  api.get<Page<Message>>(path`/conversations/${id}/messages`, { cursor }, signal);

export const markConversationRead = (id: string, through: number) =>
  api.post<ConversationDetail>(path`/conversations/${id}/read`, { through });
