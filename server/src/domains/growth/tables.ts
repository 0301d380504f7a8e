import type { Agreement, Lead, RoyaltyLine } from '@payments-admin/contract';
import type { Editable, Ingested } from '../../core/db/columns';

export interface GrowthTables {
  leads: Omit<Lead, 'version'> & Editable;
  royalties: RoyaltyLine & Ingested;
  agreements: Pick<Agreement, 'id' | 'kind' | 'body' | 'effectiveAt'> & Editable & { label: string };
}
