import { CaseKind, type CaseQuery, type Filters } from '@payments-admin/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, PagedList, Screen, SearchField, Tabs } from '@/components';
import { useCases, useOpenCaseCounts } from '@/hooks/useCompliance';
import { readParam } from '@/lib/link-params';
import { useSelection } from '@/navigation/ListDetail';
import type { ScreenProps } from '@/navigation/types';
import { CaseRow } from './CaseRow';
import { QueueChips, QueueView } from './QueueChips';

function filtersOf(kind: CaseKind, view: QueueView | undefined): Filters<CaseQuery> {
  if (view === 'news') return { news: 'waiting' };
  if (view === 'mine') return { assignee: 'me' };
  if (view === 'unassigned') return { kind: [kind], assignee: 'none' };
  if (view === 'decided') return { kind: [kind], status: ['approved', 'rejected'] };
  return { kind: [kind] };
}

function NoCases({ isSearch, view }: { isSearch: boolean; view: QueueView | undefined }) {
  const { t } = useTranslation();
  if (isSearch)
    return <EmptyState icon="search-outline" title={t('kit.noMatches')} hint={t('compliance.searchHint')} />;
  return (
    <EmptyState
      icon={view ? 'file-tray-outline' : 'checkmark-done-outline'}
      tone={view ? 'neutral' : 'success'}
      title={t(`compliance.views.${view ?? 'open'}.empty`)}
      hint={t(`compliance.views.${view ?? 'open'}.emptyHint`)}
    />
  );
}

export function CaseQueues({ navigation, route }: ScreenProps<'Compliance'>) {
  const { t } = useTranslation();
  const { selectedId, select } = useSelection();
  const { data: counts, isPending, refetch: recount } = useOpenCaseCounts();

  // Chosen once, so that the tab does not jump when its last case is decided.
  const [firstWithWork, setFirstWithWork] = useState<CaseKind>();
  if (!firstWithWork && !isPending)
    setFirstWithWork(CaseKind.options.find((kind) => counts?.[kind]) ?? 'aml');

  const chosen = readParam(CaseKind, route.params?.kind) ?? firstWithWork;
  const kind = chosen ?? 'aml';
  const view = readParam(QueueView, route.params?.show);
  const q = route.params?.q;
  const filters = q ? { q } : filtersOf(kind, view);
  const cases = useCases(filters, chosen !== undefined);

  return (
    <Screen
      title={t('compliance.title')}
      toolbar={
        <>
          <View className={q ? 'px-4 pb-3' : 'px-4 pb-1'}>
            <SearchField
              label={t('compliance.search')}
              value={q}
              onSearch={(text) => navigation.setParams({ q: text || undefined })}
            />
          </View>
          {!q && <QueueChips view={view} onChange={(show) => navigation.setParams({ show })} />}
          {filters.kind && (
            <Tabs
              label={t('compliance.queues')}
              options={CaseKind.options.map((value) => ({
                value,
                label: t(`compliance.tabs.${value}`),
                count: view ? undefined : counts?.[value],
              }))}
              value={kind}
              onChange={(value) => navigation.setParams({ kind: value })}
            />
          )}
        </>
      }
    >
      <PagedList
        key={JSON.stringify(filters)}
        list={{ ...cases, refetch: () => Promise.all([cases.refetch(), recount()]) }}
        renderItem={(item) => (
          <CaseRow
            item={item}
            title={item.merchantName}
            namesKind={!filters.kind}
            selected={item.id === selectedId}
            onPress={() => select(item.id)}
          />
        )}
        empty={<NoCases isSearch={Boolean(q)} view={view} />}
      />
    </Screen>
  );
}
