import { formatMoney, type Transaction } from '@payments-admin/contract';
import mapValues from 'lodash/mapValues';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Button, EmptyState, PagedList, RowCard, Screen, SearchField } from '@/components';
import { useTransactions } from '@/hooks/useTransactions';
import { formatDay, formatTime } from '@/lib/dates';
import { dotted } from '@/lib/text';
import { useSelection } from '@/navigation/ListDetail';
import { TransactionPill } from '../PaymentPills';
import { UnsettledRefunds } from '../refund/UnsettledRefunds';
import { FilterPickers } from './FilterPickers';
import type { FilterProps } from './filters';
import { FiltersInForce } from './FiltersInForce';

function NoTransactions({ filters, onChange }: FilterProps) {
  const { t } = useTranslation();
  if (!Object.values(filters).some((value) => value?.length)) {
    return <EmptyState icon="card-outline" title={t('payments.empty')} hint={t('payments.emptyHint')} />;
  }
  return (
    <EmptyState
      icon="search-outline"
      title={t('kit.noMatches')}
      hint={t(filters.q ? 'payments.unknownIdHint' : 'payments.noMatchesHint')}
      action={
        <Button
          variant="tonal"
          label={t('payments.filters.clear')}
          onPress={() => onChange(mapValues(filters, () => undefined))}
        />
      }
    />
  );
}

interface TransactionRowProps {
  payment: Transaction;
  selected: boolean;
  onOpen(id: string): void;
}

// The list draws again as each page is asked for and as it arrives, in the middle of a scroll.
const TransactionRow = memo(function TransactionRow({ payment, selected, onOpen }: TransactionRowProps) {
  const { t } = useTranslation();
  return (
    <RowCard
      leading={<Avatar name={payment.merchantName} />}
      title={payment.merchantName}
      value={formatMoney(payment.amountMinor, payment.currency)}
      meta={dotted(formatTime(payment.createdAt), t(`payments.source.${payment.source}`))}
      badge={<TransactionPill status={payment.status} />}
      selected={selected}
      onPress={() => onOpen(payment.id)}
    />
  );
});

export function TransactionList({ filters, onChange }: FilterProps) {
  const { t } = useTranslation();
  const { selectedId, select } = useSelection();
  const transactions = useTransactions(filters);

  const toolbar = (
    <>
      <View className="px-4 pb-1">
        <SearchField
          label={t('payments.search')}
          value={filters.q}
          onSearch={(text) => onChange({ q: text || undefined })}
        />
      </View>
      <FilterPickers filters={filters} onChange={onChange} />
      <FiltersInForce filters={filters} onChange={onChange} />
    </>
  );

  return (
    <Screen title={t('payments.title')} toolbar={toolbar}>
      <UnsettledRefunds pinned except={selectedId} />
      <PagedList
        list={transactions}
        groupOf={({ createdAt }) => formatDay(createdAt)}
        renderItem={(payment) => (
          <TransactionRow payment={payment} selected={payment.id === selectedId} onOpen={select} />
        )}
        empty={<NoTransactions filters={filters} onChange={onChange} />}
      />
    </Screen>
  );
}
