import { countryName, formatPhone } from '@payments-admin/contract';
import { useAllAddOns, useAllCoupons, useAllPlans } from './useAllPlans';

export type NameValue = (field: string, value: unknown) => string | undefined;

/** Names the codes and ids that a change to a merchant holds. */
export function useValueNames(): NameValue {
  const plans = useAllPlans().data;
  const addOns = useAllAddOns().data;
  const coupons = useAllCoupons().data;

  return (field, value) => {
    if (field === 'addOnIds' && Array.isArray(value) && value.length > 0) {
      return value.map((held) => addOns?.find(({ id }) => id === held)?.name ?? held).join(', ');
    }
    if (typeof value !== 'string') return undefined;
    if (field === 'country') return countryName(value);
    if (field === 'phone') return formatPhone(value);
    if (field === 'couponId') return coupons?.find(({ id }) => id === value)?.code;
    return field === 'planId' ? plans?.find(({ id }) => id === value)?.name : undefined;
  };
}
