import { formatDecimal, formatMoney } from '@payments-admin/contract';
import { useSignedIn } from '@/stores/session';

/** Prices, rewards and payouts are all in the reporting currency. */
export function useMoney() {
  const { currency } = useSignedIn().info;
  return {
    currency,
    money: (minor: number): string => formatMoney(minor, currency),
    /** What an `AmountField` starts from. */
    asTyped: (minor: number | null | undefined): string =>
      typeof minor === 'number' ? formatDecimal(minor, currency) : '',
  };
}
