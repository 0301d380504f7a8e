import { type MerchantCounts, MerchantFacets, SEARCH_COUNT_CAP } from '@payments-admin/contract';

export const FACETS = MerchantFacets.keyof().options;
export type Facet = (typeof FACETS)[number];

/** No plan is the empty text. */
export type FacetValues = Record<Facet, string>;
export type FacetFilters = Partial<Record<Facet, string[]>>;

/** The number of merchants that share all of these values. */
export type Tally = FacetValues & { count: number };

export const activeFacets = (filters: FacetFilters): Facet[] => FACETS.filter((facet) => filters[facet]);

export const without = (filters: FacetFilters, facet: Facet): FacetFilters => ({
  ...filters,
  [facet]: undefined,
});

export const passing = (tallies: Tally[], filters: FacetFilters): Tally[] =>
  activeFacets(filters).reduce(
    (kept, facet) => kept.filter((tally) => filters[facet]?.includes(tally[facet])),
    tallies,
  );

export const sumOf = (tallies: Tally[]): number => tallies.reduce((sum, { count }) => sum + count, 0);

function countBy(facet: Facet, tallies: Tally[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { [facet]: value, count } of tallies) {
    if (value !== '') counts.set(value, (counts.get(value) ?? 0) + count);
  }
  return counts;
}

/**
 * Each sample tallies some of a search's matches, so each gives a lower bound for every count, and the highest
 * bound is the best. A count is exact if one sample has all the matches that it is about.
 */
export function countsFrom(samples: Tally[][], filters: FacetFilters, facetsCapped: boolean): MerchantCounts {
  const highest = (count: (sample: Tally[]) => number): number => Math.max(...samples.map(count));
  const total = highest((sample) => sumOf(passing(sample, filters)));
  const facets = FACETS.map((facet) => {
    const bounds = samples.flatMap((sample) => [...countBy(facet, passing(sample, without(filters, facet)))]);
    return [facet, Object.fromEntries(bounds.sort(([, a], [, b]) => a - b))];
  });
  return {
    total: Math.min(total, SEARCH_COUNT_CAP),
    totalCapped: total > SEARCH_COUNT_CAP,
    facets: Object.fromEntries(facets),
    hiddenByFilters: highest((sample) => sumOf(sample) - sumOf(passing(sample, filters))),
    facetsCapped,
  };
}
