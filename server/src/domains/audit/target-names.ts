import { type RawBuilder, sql } from 'kysely';
import type { Row, TableName } from '../../core/db/tables';

const own = <Table extends TableName>(table: Table, column: keyof Row<Table> & string): RawBuilder<string> =>
  sql`(select ${sql.ref(column)} from ${sql.table(table)} as target where target.id = audit_entries.target_id)`;

const ofMerchant = (id: RawBuilder<string>): RawBuilder<string> =>
  sql`(select trading_name from merchants where id = ${id})`;

const ofPartner = (id: RawBuilder<string>): RawBuilder<string> =>
  sql`(select name from partners where id = ${id})`;

const NAMES = {
  admin: own('admins', 'name'),
  merchant: own('merchants', 'tradingName'),
  transaction: ofMerchant(own('transactions', 'merchantId')),
  case: ofMerchant(own('complianceCases', 'merchantId')),
  conversation: own('merchants', 'tradingName'),
  plan: own('plans', 'name'),
  add_on: own('addOns', 'name'),
  coupon: own('coupons', 'code'),
  agreement: own('agreements', 'label'),
  lead: own('leads', 'name'),
  partner: own('partners', 'name'),
  payout: ofPartner(own('payouts', 'partnerId')),
  fraud_flag: ofPartner(own('fraudFlags', 'partnerId')),
  tier: own('tiers', 'name'),
  campaign: own('campaigns', 'name'),
  referral_rule: own('referralRules', 'name'),
  product: own('products', 'name'),
  technician: own('technicians', 'name'),
  installation: ofMerchant(own('installations', 'merchantId')),
  fundraiser: ofMerchant(own('fundraising', 'merchantId')),
  release: own('releases', 'label'),
};

const byType = Object.entries(NAMES).map(([type, name]) => sql`when ${sql.lit(type)} then ${name}`);

export const targetName = sql<string | null>`case target_type ${sql.join(byType, sql` `)} end`.as(
  'targetName',
);
