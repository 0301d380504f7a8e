import type { SearchDocument } from '@payments-admin/contract';
import type { FacetValues, Tally } from './facets';

declare module '../../../core/db/tables' {
  interface Tables {
    /** One for each merchant. `seq` rises with each new merchant and never changes. */
    searchEntries: SearchDocument & FacetValues & { seq: number; merchantId: string; keys: number[] };
    /** Every word that a name has had, with the keys by which its misspellings find it. */
    searchWords: { word: string; keys: number[] };
    merchantTallies: Tally;
  }
}
