import type { KycStatus, Merchant, MerchantStatus, PaymentSetup } from '@payments-admin/contract';
import type { Generated } from 'kysely';
import type { Editable, Ingested, OptionalTime, Time } from '../../core/db/columns';

interface MerchantColumns
  extends Editable, Omit<Merchant, 'planName' | 'version' | 'createdAt' | 'published' | 'registrationStep'> {
  published: Generated<boolean>;
  registrationStep: Generated<number>;
  stepChangedAt: Time;
  /** Set while an admin's suspension or closure holds: the status that reinstating restores. */
  statusBeforeHold: MerchantStatus | null;
  /** Unpublished here, so the platform may not publish it again. */
  keptUnpublished: Generated<boolean>;
  /** Set while a subscription runs, whose plan is then the merchant's. */
  subscribed: Generated<boolean>;
  kycSetByCase: Generated<boolean>;
  /** The date of the case that set the KYC status. The platform overrules it by rejecting the merchant later. */
  kycCaseAt: OptionalTime;
  /** When the platform last reported the merchant rejected, unless an officer has decided since. */
  kycRejectedAt: OptionalTime;
  /** The platform's last word, which a case may overrule. */
  reportedKycStatus: KycStatus | null;
  createdAt: Time;
}

declare module '../../core/db/tables' {
  interface Tables {
    merchants: MerchantColumns;
    paymentSetups: PaymentSetup & Ingested;
    teamMembers: { id: string; merchantId: string; name: string; email: string; role: string };
    /** Outlives a removed member, so that a late record cannot bring them back. */
    teamMemberReports: { id: string } & Ingested;
  }
}
