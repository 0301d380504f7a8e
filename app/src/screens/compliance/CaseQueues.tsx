import { CaseKind } from '@payments-admin/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, EmptyState, PagedList, Screen, Tabs } from '@/components';
import { useCases, useOpenCaseCounts } from '@/hooks/useCompliance';
import { readParam } from '@/lib/link-params';
import { useSelection } from '@/navigation/ListDetail';
import type { ScreenProps } from '@/navigation/types';
import { CaseRow } from './CaseRow';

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
  const showsDecided = route.params?.show === 'decided';
  const cases = useCases(
    { kind: [kind], status: showsDecided ? ['approved', 'rejected'] : ['open'] },
    chosen !== undefined,
  );

  return (
    <Screen
      title={t('compliance.title')}
      actions={
        <View className="mr-2">
          <Chip
            icon="archive-outline"
            label={t('compliance.decided')}
            selected={showsDecided}
            onPress={() => navigation.setParams({ show: showsDecided ? undefined : 'decided' })}
          />
        </View>
      }
      toolbar={
        <Tabs
          label={t('compliance.queues')}
          options={CaseKind.options.map((value) => ({
            value,
            label: t(`compliance.tabs.${value}`),
            count: showsDecided ? undefined : counts?.[value],
          }))}
          value={kind}
          onChange={(value) => navigation.setParams({ kind: value })}
        />
      }
    >
      <PagedList
        key={`${kind} ${showsDecided}`}
        list={{ ...cases, refetch: () => Promise.all([cases.refetch(), recount()]) }}
        renderItem={(item) => (
          <CaseRow
            item={item}
            title={item.merchantName}
            byStatus={showsDecided}
            selected={item.id === selectedId}
            onPress={() => select(item.id)}
          />
        )}
        empty={
          showsDecided ? (
            <EmptyState
              icon="archive-outline"
              tone="neutral"
              title={t('compliance.noneDecided')}
              hint={t('compliance.noneDecidedHint')}
            />
          ) : (
            <EmptyState
              icon="checkmark-done-outline"
              tone="success"
              title={t('compliance.empty')}
              hint={t('compliance.emptyHint')}
            />
          )
        }
      />
    </Screen>
  );
}
