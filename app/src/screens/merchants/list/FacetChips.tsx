import { countryName, MerchantStatus } from '@payments-admin/contract';
import sortBy from 'lodash/sortBy';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components';
import { useAllPlans } from '@/hooks/useAllPlans';
import type { MerchantFilters, MerchantSearch } from '@/hooks/useMerchantSearch';
import { countChosen, type Facet, type FilterParams, toggled, wordingOf } from './filters';

export interface FilterProps {
  filters: MerchantFilters;
  search: MerchantSearch;
  onChange(change: FilterParams): void;
}

interface FacetChipProps extends FilterProps {
  facet: Facet;
  value: string;
  label: string;
}

/** One value of a filter, with the number of matches that have it. */
export function FacetChip({ facet, value, label, filters, search: { facets }, onChange }: FacetChipProps) {
  const count = facets?.counts[facet][value] ?? 0;
  // Where the server stopped counting, finding none proves nothing.
  const isKnown = facets !== undefined && (count > 0 || !facets.isCapped);
  return (
    <Chip
      label={label}
      count={isKnown ? wordingOf({ value: count, isCapped: facets.isCapped }).amount : undefined}
      selected={filters[facet].some((chosen) => chosen === value)}
      onPress={() => onChange(toggled(filters, facet, value))}
    />
  );
}

export function StatusChips({
  statuses = MerchantStatus.options,
  ...props
}: FilterProps & { statuses?: MerchantStatus[] }) {
  const { t } = useTranslation();
  return statuses.map((status) => (
    <FacetChip
      key={status}
      facet="status"
      value={status}
      label={t(`merchants.status.${status}`)}
      {...props}
    />
  ));
}

function ChosenChips({ filters, onChange }: FilterProps) {
  const { t } = useTranslation();
  const plans = useAllPlans().data;
  const chip = (facet: Facet, value: string, label: string) => (
    <Chip
      removable
      key={facet + value}
      label={label}
      onPress={() => onChange(toggled(filters, facet, value))}
    />
  );
  return (
    <ChipRow>
      {filters.status.map((status) => chip('status', status, t(`merchants.status.${status}`)))}
      {filters.plan.map((id) => chip('plan', id, plans?.find((plan) => plan.id === id)?.name ?? id))}
      {filters.kyc.map((kyc) => chip('kyc', kyc, t(`search.kyc.${kyc}`)))}
      {filters.country.map((country) => chip('country', country, countryName(country)))}
    </ChipRow>
  );
}

/** The filters in force or, while there are none, the statuses as a shortcut, those with matches first. */
export function FilterBar(props: FilterProps) {
  if (countChosen(props.filters) > 0) return <ChosenChips {...props} />;
  const statuses = sortBy(MerchantStatus.options, (status) => !props.search.facets?.counts.status[status]);
  return (
    <ChipRow>
      <StatusChips statuses={statuses} {...props} />
    </ChipRow>
  );
}
