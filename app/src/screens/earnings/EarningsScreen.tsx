import { useTranslation } from 'react-i18next';
import { useReportChoice } from '@/hooks/useReportChoice';
import type { Target } from '@/navigation/directory';
import { LinkedPane } from '@/navigation/LinkedPane';
import { ListDetail } from '@/navigation/ListDetail';
import type { ScreenProps } from '@/navigation/types';
import { useLinks } from '@/navigation/useLinks';
import { EarningsList } from './EarningsList';

export function EarningsScreen({ navigation, route }: ScreenProps<'Earnings'>) {
  const { t } = useTranslation();
  const choice = useReportChoice();
  const { dates, currency } = choice;
  const { canOpen } = useLinks();
  const list = (
    <EarningsList
      {...choice}
      search={route.params?.q}
      onSearch={(text) => navigation.setParams({ q: text || undefined })}
    />
  );
  const recordsOf = (merchantId: string): Target =>
    route.params?.list === 'refunds'
      ? { name: 'Refunds', params: { merchantId, ...dates, currency, status: 'succeeded' } }
      : { name: 'Transactions', params: { merchantId, ...dates, currency } };

  if (!canOpen('Transactions')) return list;
  return (
    <ListDetail
      list={list}
      detail={(merchantId) => <LinkedPane to={recordsOf(merchantId)} />}
      placeholder={{ icon: 'cash-outline', title: t('merchants.choose'), hint: t('earnings.chooseHint') }}
    />
  );
}
