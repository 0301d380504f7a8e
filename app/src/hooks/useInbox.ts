import type { Conversation } from '@payments-admin/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import {
  countUnreadConversations,
  getConversation,
  listConversations,
  listMessages,
  markConversationRead,
} from '@/api/inbox/inbox.api';
import { useIsCovered } from '@/stores/lock';
import { useOnline } from './useOnline';
import { usePagedList } from './usePagedList';
import { useRead } from './useRead';
import { useWrite } from './useWrite';

export const useConversations = () =>
  usePagedList({ key: ['inbox', 'conversations'], read: listConversations, persist: true });

export const useUnreadConversations = () =>
  useRead({ key: ['inbox', 'unread'], read: countUnreadConversations, persist: true }).data?.unreadCount;

export const useConversation = (id: string) =>
  useRead({
    key: ['inbox', 'conversation', id],
    read: (signal) => getConversation(id, signal),
    persist: true,
  });

export const useMessages = (id: string) =>
  usePagedList({
    key: ['inbox', 'messages', id],
    read: (cursor, signal) => listMessages(id, cursor, signal),
    persist: true,
    keepPrevious: false,
  });

/** Marks a conversation read for the team, but only while someone can be looking at it. */
export function useMarkReadInView(conversation: Conversation | undefined): void {
  const { id, unreadCount, lastSequence = 0 } = conversation ?? {};
  const [isFocused, isCovered, isOnline] = [useIsFocused(), useIsCovered(), useOnline()];
  const isDue = Boolean(unreadCount) && isFocused && !isCovered && isOnline;
  const { mutate } = useWrite({
    write: (conversationId: string) => markConversationRead(conversationId, lastSequence),
    refreshes: [['inbox'], ['actions']],
  });

  useEffect(() => {
    if (id && isDue) mutate(id);
  }, [id, isDue, lastSequence, mutate]);
}
