import { formatMoney, type PlanInterval } from '@payments-admin/contract';
import { t } from 'i18next';
import { useSignedIn } from '@/stores/session';
import { useAllPlans } from './useAllPlans';

export const formatPlanPrice = (priceMinor: number, interval: PlanInterval, currency: string): string =>
  t(`merchants.form.planPrice.${interval}`, { price: formatMoney(priceMinor, currency) });

/** The plans on sale, for a `SelectField`. `currentPlanId` stays on offer even if it is no longer sold. */
export function usePlanOptions(currentPlanId?: string | null) {
  const { currency } = useSignedIn().info;
  const plans = useAllPlans();
  const planOptions = (plans.data ?? [])
    .filter(({ id, active }) => active || id === currentPlanId)
    .map(({ id, name, priceMinor, interval }) => ({
      value: id,
      label: name,
      hint: formatPlanPrice(priceMinor, interval, currency),
    }));
  return { plans, planOptions };
}
