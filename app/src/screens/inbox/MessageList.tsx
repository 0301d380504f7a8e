import type { Conversation, Message } from '@payments-admin/contract';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import {
  JumpButton,
  QueryView,
  RowsSkeleton,
  ScrollBody,
  SectionLabel,
  shownData,
  Spinner,
  StaleBanner,
  useIsStale,
} from '@/components';
import { useMarkReadInView } from '@/hooks/useInbox';
import { useUndelivered } from '@/hooks/useCommands';
import type { PagedRead } from '@/hooks/usePagedList';
import { formatDay } from '@/lib/dates';
import { type Unsent, useOutbox } from '@/stores/outbox';
import { useSignedIn } from '@/stores/session';
import { SentBubble, UnsentBubble } from './Bubbles';

type Row = Message | Unsent;

// Scrolled up by less than this, the newest message is still in view.
const AT_BOTTOM = 40;

const dayOf = (row: Row): string => formatDay(row.state === 'sent' ? row.sentAt : Date.now());

interface MessageListProps {
  conversationId: string;
  conversation: Conversation | undefined;
  messages: PagedRead<Message>;
}

/**
 * Newest at the bottom: the outbox under what the server holds. What arrives while it is scrolled up stays undrawn
 * and unread until the admin comes down to it.
 */
export function MessageList({ conversationId, conversation, messages }: MessageListProps) {
  const { t } = useTranslation();
  const { user } = useSignedIn();
  const isStale = useIsStale(messages);
  const list = useRef<FlatList<Row>>(null);
  const sent = shownData(messages) ?? [];
  const undelivered = useUndelivered({ targetType: 'conversation', targetId: conversationId });
  const outbox = useOutbox(
    useShallow((state) => state.messages.filter((row) => row.conversationId === conversationId)),
  );
  // The server may hold a message whose ack was lost.
  const unsent = outbox.filter(
    ({ clientId }) => !sent.some((row) => row.clientId === clientId && row.adminId === user.id),
  );
  const [scrolledUpFrom, setScrolledUpFrom] = useState<string>();
  const arrivals = Math.max(
    0,
    sent.findIndex(({ id }) => id === scrolledUpFrom),
  );
  const rows: Row[] = [...unsent.reverse(), ...sent.slice(arrivals)];

  const showsNewest = messages.data && !messages.error && !messages.isFetching && !scrolledUpFrom;
  useMarkReadInView(showsNewest ? conversation : undefined);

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
              {item.state === 'sent' ? (
                <SentBubble message={item} undelivered={undelivered.find(({ id }) => id === item.id)} />
              ) : (
                <UnsentBubble message={item} />
              )}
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
        scrollEventThrottle={16}
        onScroll={({ nativeEvent: { contentOffset } }) =>
          setScrolledUpFrom(contentOffset.y > AT_BOTTOM ? (scrolledUpFrom ?? sent[0]?.id) : undefined)
        }
        keyboardShouldPersistTaps="handled"
      />
      {arrivals > 0 && (
        <JumpButton
          towards="bottom"
          label={t('inbox.arrivals', { count: arrivals })}
          onPress={() => {
            list.current?.scrollToOffset({ offset: 0, animated: false });
            setScrolledUpFrom(undefined);
          }}
        />
      )}
    </View>
  );
}
