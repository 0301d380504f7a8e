import { formatMoney, type ListedRefund, NO_ADMIN, RefundStatus } from '@payments-admin/contract';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { refundsApi } from '@/api/payments/payments.api';
import { Avatar, EmptyState, ExportButton, PagedList, RowCard, Screen, Text } from '@/components';
import { useRefundMakers, useRefunds } from '@/hooks/useRefunds';
import { formatDay, formatTime } from '@/lib/dates';
import { dotted } from '@/lib/text';
import { useSelection } from '@/navigation/ListDetail';
import { FilterBar } from '../filters/FilterBar';
import type { FilterProps, OwnFilter, readRefundFilters } from '../filters/filters';
import { NoMatches } from '../filters/NoMatches';
import { RefundPill } from '../PaymentPills';
import { UnsettledRefunds } from '../refund/UnsettledRefunds';

interface ListedRefundRowProps {
  refund: ListedRefund;
  selected: boolean;
  onOpen(transactionId: string): void;
}

const ListedRefundRow = memo(function ListedRefundRow({ refund, selected, onOpen }: ListedRefundRowProps) {
  const { t } = useTranslation();
  return (
    <RowCard
      leading={<Avatar name={refund.merchantName} />}
      title={refund.merchantName}
      value={formatMoney(refund.amountMinor, refund.currency)}
      inFull="meta"
      meta={dotted(formatTime(refund.createdAt), refund.adminName ?? t('refunds.outside'))}
      badge={<RefundPill refund={refund} />}
      selected={selected}
      onPress={() => onOpen(refund.transactionId)}
    >
      {refund.reason ? (
        <Text variant="meta" color="neutral" numberOfLines={1}>
          “{refund.reason}”
        </Text>
      ) : null}
    </RowCard>
  );
});

export function RefundList(props: FilterProps<ReturnType<typeof readRefundFilters>>) {
  const { filters } = props;
  const { t } = useTranslation();
  const { selectedId, select } = useSelection();
  const refunds = useRefunds(filters);
  const makers = [...(useRefundMakers().data ?? []), { id: NO_ADMIN, name: t('refunds.outside') }];

  const own: OwnFilter[] = [
    {
      name: 'status',
      chosen: filters.status,
      labelOf: (value: RefundStatus) => t(`refunds.status.${value}`),
      picker: { title: t('payments.filters.status'), values: RefundStatus.options },
    },
    {
      name: 'adminId',
      chosen: filters.adminId,
      labelOf: (value) => makers.find(({ id }) => id === value)?.name ?? value,
      picker: { title: t('refunds.madeBy'), values: makers.map(({ id }) => id) },
    },
  ];

  return (
    <Screen
      title={t('refunds.title')}
      actions={<ExportButton call={refundsApi.export} input={filters} disabled={!refunds.data?.length} />}
      toolbar={<FilterBar {...props} own={own} list={refunds} of="refunds" />}
    >
      <UnsettledRefunds pinned except={selectedId} />
      <PagedList
        list={refunds}
        groupOf={({ createdAt }) => formatDay(createdAt)}
        renderItem={(refund) => (
          <ListedRefundRow refund={refund} selected={refund.transactionId === selectedId} onOpen={select} />
        )}
        empty={
          <NoMatches
            {...props}
            hint={t('refunds.noMatchesHint')}
            unfiltered={
              <EmptyState icon="receipt-outline" title={t('refunds.empty')} hint={t('refunds.emptyHint')} />
            }
          />
        }
      />
    </Screen>
  );
}
