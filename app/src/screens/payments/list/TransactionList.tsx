import { countryName, TransactionSource, TransactionStatus, UNKNOWN_PLACE } from '@payments-admin/contract';
import { t } from 'i18next';
import { transactionsApi } from '@/api/payments/payments.api';
import { Button, EmptyState, ExportButton, PagedList, Screen } from '@/components';
import { useTransactions } from '@/hooks/useTransactions';
import { formatDay } from '@/lib/dates';
import { regionName } from '@/lib/geo/places';
import { useSelection } from '@/navigation/ListDetail';
import { useLinks } from '@/navigation/useLinks';
import { FilterBar } from '../filters/FilterBar';
import type { FilterProps, OwnFilter, readPaymentFilters } from '../filters/filters';
import { NoMatches } from '../filters/NoMatches';
import { UnsettledRefunds } from '../refund/UnsettledRefunds';
import { PaymentSearch } from './PaymentSearch';
import { TransactionRow } from './TransactionRow';

type PaymentFilters = ReturnType<typeof readPaymentFilters>;

const ownFilters = ({ status, source, country, region }: PaymentFilters): OwnFilter[] => [
  {
    name: 'status',
    chosen: status,
    labelOf: (value: TransactionStatus) => t(`payments.status.${value}`),
    picker: { title: t('payments.filters.status'), values: TransactionStatus.options },
  },
  {
    name: 'source',
    chosen: source,
    labelOf: (value: TransactionSource) => t(`payments.source.${value}`),
    picker: { title: t('payments.filters.source'), values: TransactionSource.options },
  },
  {
    name: 'country',
    chosen: country,
    labelOf: (value) => (value === UNKNOWN_PLACE ? t('payments.filters.unknownCountry') : countryName(value)),
  },
  { name: 'region', chosen: region ? [region] : [], labelOf: regionName },
];

export function TransactionList(props: FilterProps<PaymentFilters>) {
  const { filters, onChange } = props;
  const { q, ...besideSearch } = filters;
  const { open } = useLinks();
  const { selectedId, select } = useSelection();
  const transactions = useTransactions(filters);

  const actions = (
    <>
      <Button compact variant="text" label={t('refunds.title')} onPress={() => open('Refunds')} />
      <ExportButton call={transactionsApi.export} input={filters} disabled={!transactions.data?.length} />
    </>
  );
  const toolbar = (
    <>
      <PaymentSearch q={q} onSearch={(text) => onChange({ q: text })} />
      <FilterBar {...props} own={ownFilters(filters)} list={transactions} of="payments" />
    </>
  );
  const unfiltered = q ? (
    <EmptyState icon="search-outline" title={t('kit.noMatches')} hint={t('payments.searchHint')} />
  ) : (
    <EmptyState icon="card-outline" title={t('payments.empty')} hint={t('payments.emptyHint')} />
  );

  return (
    <Screen title={t('payments.title')} actions={actions} toolbar={toolbar}>
      <UnsettledRefunds pinned except={selectedId} />
      <PagedList
        list={transactions}
        groupOf={({ createdAt }) => formatDay(createdAt)}
        renderItem={(payment) => (
          <TransactionRow payment={payment} selected={payment.id === selectedId} onOpen={select} />
        )}
        empty={
          <NoMatches
            filters={besideSearch}
            onChange={onChange}
            hint={t('payments.noMatchesHint')}
            unfiltered={unfiltered}
          />
        }
      />
    </Screen>
  );
}
