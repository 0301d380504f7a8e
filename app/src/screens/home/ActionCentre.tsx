import type { ActionItem, ActionQueue } from '@payments-admin/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BlocksSkeleton,
  Button,
  type IconName,
  Labelled,
  MenuRow,
  QueryView,
  RowGroup,
  shownData,
  Text,
  useIsStale,
} from '@/components';
import { useNewestOpenAlert } from '@/hooks/useAlerts';
import type { ReadState } from '@/hooks/usePagedList';
import { formatCount } from '@/lib/numbers';
import { useLinks } from '@/navigation/useLinks';
import type { Tone } from '@/theme';

const MOST_URGENT = 3;

const LOOKS: Record<ActionQueue, { icon: IconName; tone: Tone }> = {
  aml_high_risk: { icon: 'alert-circle-outline', tone: 'danger' },
  alerts: { icon: 'pulse-outline', tone: 'danger' },
  failed_refunds: { icon: 'arrow-undo-outline', tone: 'danger' },
  platform_commands: { icon: 'cloud-upload-outline', tone: 'danger' },
  case_news: { icon: 'warning-outline', tone: 'danger' },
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
  const alert = useNewestOpenAlert(queue === 'alerts');
  const hint = queue === 'alerts' && alert ? alert.title : t(`home.queues.${queue}.hint`);
  return (
    <MenuRow
      {...LOOKS[queue]}
      title={title}
      hint={t('home.queueHint', { priority, hint })}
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

/** The stored copy leaves out the compliance queues, so an old, empty list is no all-clear. */
function NoQueues({ isStale }: { isStale: boolean }) {
  const { t } = useTranslation();
  if (isStale)
    return (
      <MenuRow
        icon="cloud-offline-outline"
        tone="neutral"
        title={t('home.unchecked')}
        hint={t('home.uncheckedHint')}
      />
    );
  return (
    <MenuRow icon="checkmark-done" tone="success" title={t('home.allClear')} hint={t('home.allClearHint')} />
  );
}

interface ActionCentreProps {
  actions: ReadState<ActionItem[]>;
  quiet: boolean;
  /** Starts with the most urgent queues alone, so that what lies beneath stays in view. */
  folds: boolean;
}

export function ActionCentre({ actions, quiet, folds }: ActionCentreProps) {
  const { t } = useTranslation();
  const [isUnfolded, setUnfolded] = useState(false);
  const isStale = useIsStale(actions);
  const total = shownData(actions)?.length ?? 0;
  const canFold = folds && total > MOST_URGENT;
  const toggle = canFold && (
    <Button
      compact
      variant="text"
      label={isUnfolded ? t('home.showFewer') : t('home.showAll', { total })}
      onPress={() => setUnfolded(!isUnfolded)}
    />
  );

  return (
    <Labelled label={t('home.actionCentre')} action={toggle}>
      <QueryView quiet={quiet} query={actions} skeleton={<BlocksSkeleton heights={[182]} />}>
        {(items) => (
          <RowGroup>
            {items.length === 0 && <NoQueues isStale={isStale} />}
            {items.slice(0, canFold && !isUnfolded ? MOST_URGENT : undefined).map((item) => (
              <QueueRow key={item.queue} item={item} />
            ))}
          </RowGroup>
        )}
      </QueryView>
    </Labelled>
  );
}
