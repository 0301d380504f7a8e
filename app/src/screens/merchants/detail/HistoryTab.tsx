import { countryName, formatPhone, type MerchantDetail } from '@payments-admin/contract';
import { History } from '@/components';
import { useAllPlans } from '@/hooks/useAllPlans';

export function HistoryTab({ merchant }: { merchant: MerchantDetail }) {
  const plans = useAllPlans().data;

  const formatValue = (field: string, value: unknown): string | undefined => {
    if (typeof value !== 'string') return undefined;
    if (field === 'country') return countryName(value);
    if (field === 'phone') return formatPhone(value);
    return field === 'planId' ? plans?.find(({ id }) => id === value)?.name : undefined;
  };

  return <History persist targetType="merchant" targetId={merchant.id} formatValue={formatValue} />;
}
