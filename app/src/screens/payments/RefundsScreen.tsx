import { useTranslation } from 'react-i18next';
import { ListDetail } from '@/navigation/ListDetail';
import type { ScreenProps } from '@/navigation/types';
import { TransactionPane } from './detail/TransactionPane';
import { readRefundFilters } from './filters/filters';
import { RefundList } from './list/RefundList';

export function RefundsScreen({ navigation, route }: ScreenProps<'Refunds'>) {
  const { t } = useTranslation();
  return (
    <ListDetail
      list={
        <RefundList
          filters={readRefundFilters(route.params)}
          onChange={(change) => navigation.setParams(change)}
        />
      }
      detail={(id) => <TransactionPane id={id} />}
      placeholder={{ icon: 'receipt-outline', title: t('refunds.choose'), hint: t('refunds.chooseHint') }}
    />
  );
}
