import { useTranslation } from 'react-i18next';
import { ListDetail } from '@/navigation/ListDetail';
import type { ScreenProps } from '@/navigation/types';
import { TransactionPane } from './detail/TransactionPane';
import { readPaymentFilters } from './filters/filters';
import { TransactionList } from './list/TransactionList';

export function TransactionsScreen({ navigation, route }: ScreenProps<'Transactions'>) {
  const { t } = useTranslation();
  return (
    <ListDetail
      list={
        <TransactionList
          filters={readPaymentFilters(route.params)}
          onChange={(change) => navigation.setParams(change)}
        />
      }
      detail={(id) => <TransactionPane id={id} />}
      placeholder={{ icon: 'card-outline', title: t('payments.choose'), hint: t('payments.chooseHint') }}
    />
  );
}
