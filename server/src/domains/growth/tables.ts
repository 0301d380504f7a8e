import type { Agreement, Lead, RoyaltyLine } from '@payments-admin/contract';
import type { Editable, Ingested } from '../../core/db/columns';

declare module '../../core/db/tables' {
  interface Tables {
    leads: Omit<Lead, 'version'> & Editable;
    royalties: RoyaltyLine & Ingested;
    agreements: Pick<Agreement, 'id' | 'kind' | 'body' | 'effectiveAt'> & Editable & { label: string };
  }
}
