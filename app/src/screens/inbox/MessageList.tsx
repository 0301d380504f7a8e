import type { Message } from '@payments-admin/contract';
import { useEffect, useRef } from 'react';
import { FlatList, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import {
  QueryView,
  RowsSkeleton,
  ScrollBody,
  SectionLabel,
  shownData,
  Spinner,
  StaleBanner,
  useIsStale,
} from '@/components';
import type { PagedRead } from '@/hooks/usePagedList';
import { formatDay } from '@/lib/dates';
import { type Unsent, useOutbox } from '@/stores/outbox';
import { useSignedIn } from '@/stores/session';
import { SentBubble, UnsentBubble } from './Bubbles';

type Row = Message | Unsent;

const dayOf = (row: Row): string => formatDay(row.state === 'sent' ? row.sentAt : Date.now());

interface MessageListProps {
  conversationId: string;
  messages: PagedRead<Message>;
}

/** Newest at the bottom: the outbox under what the server holds. */
export function MessageList({ conversationId, messages }: MessageListProps) {
  const { user } = useSignedIn();
  const isStale = useIsStale(messages);
  const list = useRef<FlatList<Row>>(null);
  const sent = shownData(messages) ?? [];
  const outbox = useOutbox(
    useShallow((state) => state.messages.filter((row) => row.conversationId === conversationId)),
  );
  // The server may hold a message whose ack was lost.
  const unsent = outbox.filter(
    ({ clientId }) => !sent.some((row) => row.clientId === clientId && row.adminId === user.id),
  );
  const rows: Row[] = [...unsent.reverse(), ...sent];

  const lastQueued = outbox.at(-1)?.clientId;
  useEffect(() => {
    if (lastQueued) list.current?.scrollToOffset({ offset: 0 });
  }, [lastQueued]);

  const loadingOrFailure = sent.length === 0 && (
    <QueryView query={messages} skeleton={<RowsSkeleton />}>
      {() => null}
    </QueryView>
  );
  if (rows.length === 0) return <ScrollBody>{loadingOrFailure}</ScrollBody>;

  return (
    <View className="flex-1">
      {isStale && (
        <View className="w-full max-w-[760px] self-center px-4 pt-3">
          <StaleBanner queuesWrites query={messages} />
        </View>
      )}
      <FlatList
        ref={list}
        inverted
        data={rows}
        keyExtractor={(row) => (row.state === 'sent' ? row.id : row.clientId)}
        renderItem={({ item, index }) => {
          const earlier = rows[index + 1];
          return (
            <View className="w-full max-w-[728px] self-center pb-3">
              {(!earlier || dayOf(earlier) !== dayOf(item)) && (
                <SectionLabel className="pb-3 pt-1 text-center">{dayOf(item)}</SectionLabel>
              )}
              {item.state === 'sent' ? <SentBubble message={item} /> : <UnsentBubble message={item} />}
            </View>
          );
        }}
        ListFooterComponent={
          <View>
            {loadingOrFailure}
            {messages.isLoadingMore && <Spinner className="py-4" />}
          </View>
        }
        contentContainerStyle={{ paddingHorizontal: 16, paddingVertical: 8 }}
        initialNumToRender={15}
        onEndReached={messages.loadMore}
        keyboardShouldPersistTaps="handled"
      />
    </View>
  );
}
