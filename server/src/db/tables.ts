import type { Kysely, Selectable, Transaction } from 'kysely';
import type { RollupTables } from '../analytics/rollup-tables';
import type { AuditTables } from '../audit/tables';
import type { AuthTables } from '../auth/tables';
import type { BillingTables } from '../billing/tables';
import type { ComplianceTables } from '../compliance/tables';
import type { DemoTables } from '../demo/tables';
import type { DeviceTables } from '../devices/tables';
import type { GrowthTables } from '../growth/tables';
import type { HealthTables } from '../health/tables';
import type { InboxTables } from '../inbox/tables';
import type { MailTables } from '../mail/tables';
import type { MerchantTables } from '../merchants/tables';
import type { NotificationTables } from '../notifications/tables';
import type { OperationsTables } from '../operations/tables';
import type { PaymentLinkTables } from '../payment-links/tables';
import type { PaymentTables } from '../payments/tables';
import type { ProfileTables } from '../profile/tables';
import type { ReferralTables } from '../referrals/tables';
import type { SearchTables } from '../search/tables';
import type { Stamp } from './prepare';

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
