import type { Page, PaymentRefundsQuery, Refund } from '@payments-admin/contract';
import { matching } from '../../core/db/expressions';
import { fetchPage } from '../../core/db/paging';
import type { Db, Row } from '../../core/db/tables';
import { notFound } from '../../core/refusal';
import type { Actor } from '../../core/sessions/sessions';
import { newestFirst } from './lists/newest-first';
import { isRedone } from './redone';

export const selectRefunds = (db: Db) =>
  db
    .selectFrom('refunds')
    .innerJoin('transactions', 'transactions.id', 'refunds.transactionId')
    .leftJoin('admins', 'admins.id', 'refunds.adminId')
    .selectAll('refunds')
    .select(['transactions.currency', 'admins.name as adminName', isRedone.as('redone')]);

export const selectListedRefunds = (db: Db) =>
  selectRefunds(db)
    .innerJoin('merchants', 'merchants.id', 'transactions.merchantId')
    .select(['transactions.merchantId', 'merchants.tradingName as merchantName']);

export const readRefund = (db: Db, id: string): Promise<Refund & Row<'refunds'>> =>
  selectRefunds(db)
    .where('refunds.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('refund'));

export function listRefundsOfPayment(
  db: Db,
  actor: Actor,
  transactionId: string,
  query: PaymentRefundsQuery,
): Promise<Page<Refund>> {
  const madeWithKey = query.key === undefined ? {} : { adminId: actor.id, idempotencyKey: query.key };
  const found = selectRefunds(db).where(matching({ transactionId, ...madeWithKey }));
  return fetchPage(found, newestFirst('refunds'), query);
}
