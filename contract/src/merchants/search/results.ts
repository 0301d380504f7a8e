import { z } from 'zod';
import { pageOf } from '../../core/lists';
import { Merchant, MerchantOption } from '../merchants';

/** A search counts this many matches and no more. */
export const SEARCH_COUNT_CAP = 1000;

export const MatchKind = z.enum(['exact', 'word', 'prefix', 'substring', 'typo']);
export type MatchKind = z.infer<typeof MatchKind>;

export const MatchField = z.enum([
  'tradingName',
  'legalName',
  'id',
  'email',
  'phone',
  'processorAccountId',
  'teamMemberName',
  'teamMemberEmail',
]);
export type MatchField = z.infer<typeof MatchField>;

export const SearchMatch = z.object({
  field: MatchField,
  kind: MatchKind,
  /** The field's value, unless it is one of the merchant's two names. */
  text: z.string().optional(),
});
export type SearchMatch = z.infer<typeof SearchMatch>;

export const FoundMerchant = Merchant.extend({ match: SearchMatch.optional() });
export type FoundMerchant = z.infer<typeof FoundMerchant>;

const Counts = z.record(z.string(), z.int());

/** For each filter, the matches that have each value and pass the other filters. Zeros are left out. */
export const MerchantFacets = z.object({ status: Counts, plan: Counts, kyc: Counts, country: Counts });
export type MerchantFacets = z.infer<typeof MerchantFacets>;

export const MerchantCounts = z.object({
  total: z.int(),
  /** There are more matches than `total`. */
  totalCapped: z.boolean(),
  facets: MerchantFacets,
  /** The matches that clearing the filters would add. */
  hiddenByFilters: z.int(),
  /** `facets` and `hiddenByFilters` mean "at least". Never so without `q`. */
  facetsCapped: z.boolean(),
});
export type MerchantCounts = z.infer<typeof MerchantCounts>;

/** Only the first page has the counts. */
export const MerchantPage = pageOf(FoundMerchant).extend(MerchantCounts.partial().shape);
export type MerchantPage = z.infer<typeof MerchantPage>;

export const FoundMerchantOption = MerchantOption.extend({ match: SearchMatch.optional() });
export type FoundMerchantOption = z.infer<typeof FoundMerchantOption>;
