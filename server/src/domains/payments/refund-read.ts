import type { Page, Refund, RefundQuery } from '@payments-admin/contract';
import type { Actor } from '../../core/sessions/sessions';
import { matching } from '../../core/db/expressions';
import { fetchPage, type ListOrder } from '../../core/db/paging';
import type { Db, Row } from '../../core/db/tables';
import { notFound } from '../../core/refusal';
import { isRedone } from './redone';

export const selectRefunds = (db: Db) =>
  db
    .selectFrom('refunds')
    .innerJoin('transactions', 'transactions.id', 'refunds.transactionId')
    .leftJoin('admins', 'admins.id', 'refunds.adminId')
    .selectAll('refunds')
    .select(['transactions.currency', 'admins.name as adminName', isRedone.as('redone')]);

export const newestRefundsFirst = (list: string): ListOrder => ({
  list,
  direction: 'desc',
  by: { 'refunds.createdAt': 'timestamptz', 'refunds.id': 'text' },
});

export const readRefund = (db: Db, id: string): Promise<Refund & Row<'refunds'>> =>
  selectRefunds(db)
    .where('refunds.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('refund'));

export function listRefunds(
  db: Db,
  actor: Actor,
  transactionId: string,
  query: RefundQuery,
): Promise<Page<Refund>> {
  const madeWithKey = query.key === undefined ? {} : { adminId: actor.id, idempotencyKey: query.key };
  const found = selectRefunds(db).where(matching({ transactionId, ...madeWithKey }));
  return fetchPage(found, newestRefundsFirst('refunds'), query);
}
