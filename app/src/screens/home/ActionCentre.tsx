import type { ActionItem, ActionQueue } from '@payments-admin/contract';
import { useTranslation } from 'react-i18next';
import { type IconName, Labelled, MenuRow, QueryView, RowGroup, RowsSkeleton, Text } from '@/components';
import type { ReadState } from '@/hooks/usePagedList';
import { formatCount } from '@/lib/numbers';
import { useLinks } from '@/navigation/useLinks';
import type { Tone } from '@/theme';

const LOOKS: Record<ActionQueue, { icon: IconName; tone: Tone }> = {
  aml_high_risk: { icon: 'alert-circle-outline', tone: 'danger' },
  failed_refunds: { icon: 'arrow-undo-outline', tone: 'danger' },
  compliance: { icon: 'shield-checkmark-outline', tone: 'warning' },
  fraud_flags: { icon: 'flag-outline', tone: 'warning' },
  fundraising: { icon: 'heart-outline', tone: 'warning' },
  unread_chats: { icon: 'chatbubbles-outline', tone: 'info' },
  failed_memberships: { icon: 'card-outline', tone: 'neutral' },
  leads: { icon: 'person-add-outline', tone: 'neutral' },
};

function QueueRow({ item: { queue, count, priority, targetRoute } }: { item: ActionItem }) {
  const { t } = useTranslation();
  const { linkTo } = useLinks();
  const title = t(`home.queues.${queue}.title`);
  return (
    <MenuRow
      {...LOOKS[queue]}
      title={title}
      hint={t('home.queueHint', { priority, hint: t(`home.queues.${queue}.hint`) })}
      aria-label={t('home.queueLabel', { queue: title, waiting: formatCount(count), priority })}
      trailing={
        <Text variant="heading" color={LOOKS[queue].tone === 'danger' ? 'danger' : 'ink'} tabular>
          {formatCount(count)}
        </Text>
      }
      onPress={linkTo(targetRoute)}
    />
  );
}

export function ActionCentre({ actions, quiet }: { actions: ReadState<ActionItem[]>; quiet: boolean }) {
  const { t } = useTranslation();
  return (
    <Labelled label={t('home.actionCentre')}>
      <QueryView quiet={quiet} query={actions} skeleton={<RowsSkeleton count={3} />}>
        {(items) => (
          <RowGroup>
            {items.length === 0 && (
              <MenuRow
                icon="checkmark-done"
                tone="success"
                title={t('home.allClear')}
                hint={t('home.allClearHint')}
              />
            )}
            {items.map((item) => (
              <QueueRow key={item.queue} item={item} />
            ))}
          </RowGroup>
        )}
      </QueryView>
    </Labelled>
  );
}
