import type { Lead, RoyaltyLine } from '@payments-admin/contract';
import type { Editable, Ingested } from '../../core/db/columns';

declare module '../../core/db/tables' {
  interface Tables {
    leads: Omit<Lead, 'version'> & Editable;
    royalties: RoyaltyLine & Ingested;
  }
}
