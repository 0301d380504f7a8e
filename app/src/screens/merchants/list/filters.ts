import { CountryCode, KycStatus, MerchantStatus, RecordId } from '@payments-admin/contract';
import { t } from 'i18next';
import uniq from 'lodash/uniq';
import xor from 'lodash/xor';
import type { Count, MerchantFilters } from '@/hooks/useMerchantSearch';
import { readListParam, toListParam } from '@/lib/link-params';
import { formatCount } from '@/lib/numbers';

export const FACETS = ['status', 'plan', 'kyc', 'country'] as const;
export type Facet = (typeof FACETS)[number];

/** The filters as a link holds them. */
export type FilterParams = { [Name in Facet]?: string };

export const NO_FILTERS: FilterParams = {
  status: undefined,
  plan: undefined,
  kyc: undefined,
  country: undefined,
};

export const readFilters = (params: FilterParams = {}): MerchantFilters => ({
  status: uniq(readListParam(MerchantStatus, params.status)),
  plan: uniq(readListParam(RecordId, params.plan)),
  kyc: uniq(readListParam(KycStatus, params.kyc)),
  country: uniq(readListParam(CountryCode, params.country)),
});

export const toggled = (filters: MerchantFilters, facet: Facet, value: string): FilterParams => ({
  [facet]: toListParam(xor<string>(filters[facet], [value])),
});

export const countChosen = (filters: MerchantFilters): number =>
  FACETS.reduce((count, facet) => count + filters[facet].length, 0);

/** What a string about a count needs: the number for its plural, and its text, such as "1,000+". */
export function wordingOf({ value, isCapped }: Count): { count: number; amount: string } {
  const amount = formatCount(value);
  return { count: value, amount: isCapped ? t('search.atLeast', { amount }) : amount };
}
