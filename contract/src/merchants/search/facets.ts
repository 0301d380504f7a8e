import { type MerchantCounts, MerchantFacets, SEARCH_COUNT_CAP } from './results';
import type { Searchable } from './searchable';

const FACETS = MerchantFacets.keyof().options;
type Facet = (typeof FACETS)[number];

/** No plan is the empty text. */
export type FacetValues = Record<Facet, string>;
export type FacetFilters = Partial<Record<Facet, string[]>>;

export const facetValuesOf = ({
  status,
  planId,
  kycStatus,
  country,
}: Pick<Searchable, 'status' | 'planId' | 'kycStatus' | 'country'>): FacetValues => ({
  status,
  plan: planId ?? '',
  kyc: kycStatus,
  country,
});

/** The number of merchants that share all of these values. */
export interface Tally {
  values: FacetValues;
  count: number;
}

const failedFilters = (values: FacetValues, filters: FacetFilters): Facet[] =>
  FACETS.filter((facet) => filters[facet]?.length && !filters[facet].includes(values[facet]));

export const passesFilters = (values: FacetValues, filters: FacetFilters): boolean =>
  failedFilters(values, filters).length === 0;

export function countsFrom(tallies: Tally[], filters: FacetFilters): MerchantCounts {
  const facets = FACETS.map((facet) => ({ facet, counts: new Map<string, number>() }));
  let [total, hiddenByFilters] = [0, 0];
  for (const { values, count } of tallies) {
    if (count === 0) continue;
    const failed = failedFilters(values, filters);
    if (failed.length === 0) total += count;
    else hiddenByFilters += count;
    if (failed.length > 1) continue;
    for (const { facet, counts } of facets) {
      const passesOthers = failed.length === 0 || failed[0] === facet;
      if (passesOthers && values[facet]) counts.set(values[facet], (counts.get(values[facet]) ?? 0) + count);
    }
  }
  return {
    total: Math.min(total, SEARCH_COUNT_CAP),
    totalCapped: total > SEARCH_COUNT_CAP,
    facets: Object.fromEntries(
      facets.map(({ facet, counts }) => [facet, Object.fromEntries(counts)]),
    ) as MerchantFacets,
    hiddenByFilters,
    facetsCapped: false,
  };
}
