import type { Conversation } from '@payments-admin/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, CountBadge, EmptyState, PagedList, RowCard, Screen, StatusPill, Text } from '@/components';
import { useConversations } from '@/hooks/useInbox';
import { formatDay, formatTime } from '@/lib/dates';
import { dotted } from '@/lib/text';
import { useSelection } from '@/navigation/ListDetail';
import { useOutbox } from '@/stores/outbox';

function ConversationRow({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation();
  const { selectedId, select } = useSelection();
  const { id, merchantName, unreadCount, lastMessageAt, lastMessagePreview: text, lastSender } = conversation;
  const unsentState = useOutbox(({ messages }) => {
    const states = messages.filter(({ conversationId }) => conversationId === id).map(({ state }) => state);
    return states.includes('failed') ? 'failed' : states[0];
  });
  const preview = lastSender === 'admin' ? t('inbox.replied', { text }) : text;
  const unsentLabel = unsentState && t(`inbox.state.${unsentState}`);

  return (
    <RowCard
      leading={<Avatar name={merchantName} />}
      title={merchantName}
      badge={
        <Text variant="caption" tabular>
          {formatTime(lastMessageAt)}
        </Text>
      }
      unread={unreadCount > 0}
      selected={id === selectedId}
      aria-label={dotted(
        merchantName,
        unreadCount > 0 && t('inbox.unread', { count: unreadCount }),
        unsentLabel,
        preview,
      )}
      onPress={() => select(id)}
    >
      <View className="flex-row items-center gap-2">
        <Text variant="meta" color={unreadCount > 0 ? 'ink' : 'muted'} numberOfLines={1} className="flex-1">
          {preview}
        </Text>
        {unsentLabel && (
          <StatusPill tone={unsentState === 'failed' ? 'danger' : 'warning'} label={unsentLabel} />
        )}
        <CountBadge count={unreadCount} />
      </View>
    </RowCard>
  );
}

export function ConversationList() {
  const { t } = useTranslation();
  return (
    <Screen title={t('inbox.title')}>
      <PagedList
        list={useConversations()}
        groupOf={({ lastMessageAt }) => formatDay(lastMessageAt)}
        renderItem={(conversation) => <ConversationRow conversation={conversation} />}
        empty={<EmptyState icon="chatbubbles-outline" title={t('inbox.empty')} hint={t('inbox.emptyHint')} />}
      />
    </Screen>
  );
}
