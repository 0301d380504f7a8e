import type { BankAccount, FeatureFlag, FeeSchedule } from '@payments-admin/contract';
import type { Editable, Ingested } from '../../../core/db/columns';

export interface ProfileTables {
  feeSchedules: Omit<FeeSchedule, 'version'> & Editable;
  featureFlags: Omit<FeatureFlag, 'version'> & Editable;
  bankAccounts: BankAccount & Ingested;
}
