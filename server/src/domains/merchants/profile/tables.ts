import type { BankAccount, FeatureFlag, FeeSchedule } from '@payments-admin/contract';
import type { Editable, Ingested } from '../../../core/db/columns';

declare module '../../../core/db/tables' {
  interface Tables {
    feeSchedules: Omit<FeeSchedule, 'version'> & Editable;
    featureFlags: Omit<FeatureFlag, 'version'> & Editable;
    bankAccounts: BankAccount & Ingested;
  }
}
