import { z } from 'zod';
import { pageOf } from '../../core/lists';
import { Merchant, MerchantOption } from '../merchants';

/** A search need count no further. */
export const SEARCH_COUNT_CAP = 1000;

export const MatchKind = z.enum(['exact', 'word', 'prefix', 'substring', 'typo', 'partial']);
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
  /** In a `partial` match, the typed words that the merchant does not have. */
  missing: z.array(z.string()).optional(),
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
  /** `facets` and `hiddenByFilters` mean "at least". So it is when the text alone has more matches than the cap, and while `indexing`. */
  facetsCapped: z.boolean(),
});
export type MerchantCounts = z.infer<typeof MerchantCounts>;

export const IndexingProgress = z.object({ done: z.int(), total: z.int() });
export type IndexingProgress = z.infer<typeof IndexingProgress>;

/** Set on a search while the server reads the merchants into its index. Until it has, close matches may be missed. */
const indexing = IndexingProgress.optional();

/** Only the first page has the counts. */
export const MerchantPage = pageOf(FoundMerchant).extend({ ...MerchantCounts.partial().shape, indexing });
export type MerchantPage = z.infer<typeof MerchantPage>;

export const FoundMerchantOption = MerchantOption.extend({ match: SearchMatch.optional() });
export type FoundMerchantOption = z.infer<typeof FoundMerchantOption>;

export const MerchantOptionPage = pageOf(FoundMerchantOption).extend({ indexing });
export type MerchantOptionPage = z.infer<typeof MerchantOptionPage>;

export const SharedDetail = z.enum(['email', 'phone', 'name']);
export type SharedDetail = z.infer<typeof SharedDetail>;

/** A merchant that one about to be added may duplicate. A name need only be near. */
export const SimilarMerchant = Merchant.extend({ shares: z.array(SharedDetail) });
export type SimilarMerchant = z.infer<typeof SimilarMerchant>;
