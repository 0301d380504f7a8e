import type { MerchantDetail } from '@payments-admin/contract';
import type { Db, Row, Tx } from '../../core/db/tables';
import { notFound } from '../../core/refusal';

/** Merchants as replies and commands show them. */
export const selectMerchants = (db: Db) =>
  db
    .selectFrom('merchants')
    .leftJoin('plans', 'plans.id', 'merchants.planId')
    .select([
      'merchants.id',
      'legalName',
      'tradingName',
      'email',
      'phone',
      'country',
      'region',
      'status',
      'published',
      'planId',
      'plans.name as planName',
      'kycStatus',
      'registrationStep',
      'merchants.createdAt',
      'merchants.version',
    ]);

export async function readMerchant(db: Db, id: string): Promise<MerchantDetail> {
  const merchant = await selectMerchants(db).where('merchants.id', '=', id).executeTakeFirst();
  if (!merchant) throw notFound('merchant');
  const paymentSetup = await db
    .selectFrom('paymentSetups')
    .select(['merchantId', 'processorAccountId', 'payoutsEnabled', 'chargesEnabled'])
    .where('merchantId', '=', id)
    .executeTakeFirst();
  return { ...merchant, paymentSetup: paymentSetup ?? null };
}

export const lockMerchant = (tx: Tx, id: string): Promise<Row<'merchants'>> =>
  tx
    .selectFrom('merchants')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound('merchant'));
