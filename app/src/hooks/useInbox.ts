import type { Conversation } from '@payments-admin/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { conversationsApi } from '@/api/inbox/inbox.api';
import { useIsCovered } from '@/stores/lock';
import { useOnline } from './useOnline';
import { usePagedList } from './usePagedList';
import { useRead } from './useRead';
import { useWrite } from './useWrite';

export const useConversations = () => usePagedList(conversationsApi.list, {}, { persist: true });

export const useUnreadConversations = () =>
  useRead(conversationsApi.countUnread, {}, { persist: true }).data?.unreadCount;

export const useConversation = (id: string) => useRead(conversationsApi.read, { id }, { persist: true });

export const useMessages = (id: string) =>
  usePagedList(conversationsApi.listMessages, { id }, { persist: true, keepPrevious: false });

/** Marks a conversation read for the team, but only while someone can be looking at it. */
export function useMarkReadInView(conversation: Conversation | undefined): void {
  const { id, unreadCount, lastSequence = 0 } = conversation ?? {};
  const [isFocused, isCovered, isOnline] = [useIsFocused(), useIsCovered(), useOnline()];
  const isDue = Boolean(unreadCount) && isFocused && !isCovered && isOnline;
  const { mutate } = useWrite(conversationsApi.markRead, { perTap: true });

  useEffect(() => {
    if (id && isDue) mutate({ id, through: lastSequence });
  }, [id, isDue, lastSequence, mutate]);
}
