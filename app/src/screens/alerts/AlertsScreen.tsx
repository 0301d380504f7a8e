import type { Alert, AlertKind } from '@payments-admin/contract';
import { useTranslation } from 'react-i18next';
import { EmptyState, type IconName, IconTile, PagedList, RowCard, Screen } from '@/components';
import { useAlerts } from '@/hooks/useAlerts';
import { dayOf, formatDateTime, formatTime } from '@/lib/dates';
import { ListDetail, useSelection } from '@/navigation/ListDetail';
import { AlertPane } from './AlertPane';

const ICONS: Record<AlertKind, IconName> = {
  success_rate: 'trending-down-outline',
  feed_silent: 'cloud-offline-outline',
  component_down: 'pulse-outline',
};

function AlertRow({ alert: { id, kind, title, since, resolvedAt } }: { alert: Alert }) {
  const { t } = useTranslation();
  const { selectedId, select } = useSelection();
  const start = formatDateTime(since);
  const end = resolvedAt && (dayOf(resolvedAt) === dayOf(since) ? formatTime : formatDateTime)(resolvedAt);
  return (
    <RowCard
      leading={<IconTile name={ICONS[kind]} tone={end ? 'neutral' : 'danger'} />}
      title={title}
      meta={end ? t('alerts.span', { start, end }) : t('alerts.since', { start })}
      inFull="meta"
      selected={id === selectedId}
      onPress={() => select(id)}
    />
  );
}

function AlertList() {
  const { t } = useTranslation();
  return (
    <Screen title={t('alerts.title')}>
      <PagedList
        list={useAlerts()}
        groupOf={({ status }) => t(`alerts.groups.${status}`)}
        renderItem={(alert) => <AlertRow alert={alert} />}
        empty={<EmptyState icon="warning-outline" title={t('alerts.empty')} hint={t('alerts.emptyHint')} />}
      />
    </Screen>
  );
}

export function AlertsScreen() {
  const { t } = useTranslation();
  return (
    <ListDetail
      list={<AlertList />}
      detail={(id) => <AlertPane id={id} />}
      placeholder={{ icon: 'warning-outline', title: t('alerts.choose'), hint: t('alerts.chooseHint') }}
    />
  );
}
