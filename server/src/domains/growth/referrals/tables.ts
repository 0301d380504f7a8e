import type { FraudFlag, Partner, Payout } from '@payments-admin/contract';
import type { Editable } from '../../../core/db/columns';

type ProgrammeTable = Editable & { id: string; name: string; params: object };

declare module '../../../core/db/tables' {
  interface Tables {
    tiers: ProgrammeTable;
    campaigns: ProgrammeTable;
    referralRules: ProgrammeTable;
    partners: Pick<Partner, 'id' | 'name' | 'email' | 'tierId' | 'earnedMinor'> & Editable;
    payouts: Omit<Payout, 'version' | 'partnerName'> & Editable;
    fraudFlags: Omit<FraudFlag, 'version' | 'partnerName'> & Editable;
  }
}
