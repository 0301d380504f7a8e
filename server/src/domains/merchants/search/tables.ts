import type { Generated } from 'kysely';

declare module '../../../core/db/tables' {
  interface Tables {
    /** One for each merchant, written by triggers on the tables that its document is made from. */
    searchEntries: {
      /** The merchant's row in the index. It rises with each new merchant and never changes. */
      seq: Generated<number>;
      /** Null in a row that was lost, and is kept only to say that it is empty. */
      merchantId: string | null;
      /** Null once the merchant is deleted. */
      document: string | null;
      /** The transaction that last wrote the entry. */
      changedBy: Generated<string>;
    };
  }
}
