import { COUNTRY_NAMES, OTHER_COUNTRY_NAMES } from '@payments-admin/contract';
import deburr from 'lodash/deburr';
import sortBy from 'lodash/sortBy';
import { useTranslation } from 'react-i18next';
import type { Option } from '@/components/sheets/OptionSheet';
import { flagOf } from '@/lib/text';
import { useMerchantSearch } from './useMerchantSearch';

const NATIONS: Partial<Record<string, string>> = { GB: 'England Scotland Wales' };

const EVERY_COUNTRY: Option<string>[] = sortBy(
  [...COUNTRY_NAMES].map(([code, name]) => ({
    value: code,
    label: name,
    symbol: flagOf(code),
    keywords: `${code} ${OTHER_COUNTRY_NAMES[code] ?? ''} ${NATIONS[code] ?? ''}`,
  })),
  ({ label }) => deburr(label),
);

/** Those with merchants come first, from the commonest. */
export function useCountryOptions(): Option<string>[] {
  const { t } = useTranslation();
  const counts =
    useMerchantSearch('', { status: [], plan: [], kyc: [], country: [] }).facets?.counts.country ?? {};
  if (Object.keys(counts).length === 0) return EVERY_COUNTRY;
  return sortBy(EVERY_COUNTRY, ({ value }) => -(counts[value] ?? 0)).map((country) => ({
    ...country,
    group: t(counts[country.value] ? 'search.countries.inUse' : 'search.countries.others'),
  }));
}
