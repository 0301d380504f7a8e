import type { Kysely, Selectable, Transaction } from 'kysely';
import type { RollupTables } from '../../domains/reporting/rollup-tables';
import type { AuditTables } from '../audit/tables';
import type { AuthTables } from '../sessions/tables';
import type { BillingTables } from '../../domains/billing/tables';
import type { ComplianceTables } from '../../domains/compliance/tables';
import type { DemoTables } from '../../start/demo/tables';
import type { DeviceTables } from '../../domains/operations/devices/tables';
import type { GrowthTables } from '../../domains/growth/tables';
import type { HealthTables } from '../../domains/health/tables';
import type { InboxTables } from '../../domains/inbox/tables';
import type { MailTables } from '../mail/tables';
import type { MerchantTables } from '../../domains/merchants/tables';
import type { NotificationTables } from '../../domains/notifications/tables';
import type { OperationsTables } from '../../domains/operations/tables';
import type { PaymentLinkTables } from '../../domains/merchants/payment-links/tables';
import type { PaymentTables } from '../../domains/payments/tables';
import type { ProfileTables } from '../../domains/merchants/profile/tables';
import type { ReferralTables } from '../../domains/growth/referrals/tables';
import type { SearchTables } from '../../domains/merchants/search/tables';
import type { Stamp } from '../../start/prepare';

export interface Tables
  extends
    AuditTables,
    AuthTables,
    BillingTables,
    ComplianceTables,
    DemoTables,
    DeviceTables,
    HealthTables,
    MailTables,
    InboxTables,
    GrowthTables,
    OperationsTables,
    ReferralTables,
    MerchantTables,
    NotificationTables,
    PaymentLinkTables,
    PaymentTables,
    ProfileTables,
    RollupTables,
    SearchTables {
  databaseStamp: Stamp;
}

export type Db = Kysely<Tables>;
export type Tx = Transaction<Tables>;

export type TableName = keyof Tables;
export type Row<Table extends TableName> = Selectable<Tables[Table]>;

/** The tables that have at least these columns. */
export type TableWith<Columns> = {
  [Table in TableName]: Tables[Table] extends Columns ? Table : never;
}[TableName];
