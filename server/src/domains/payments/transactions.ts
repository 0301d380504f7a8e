import {
  type Page,
  RecordId,
  type TimelineEvent,
  type Transaction,
  type TransactionDetail,
  type TransactionQuery,
} from '@payments-admin/contract';
import { sql } from 'kysely';
import { localDay, periodWindow } from '../reporting/periods';
import type { Context } from '../../core/context';
import { matching } from '../../core/db/expressions';
import { fetchPage } from '../../core/db/paging';
import type { Db } from '../../core/db/tables';
import { inReportedPlace } from '../reporting/other-regions';
import { notFound } from '../../core/refusal';
import { readBalance } from './balance';

const selectTransactions = (db: Db) =>
  db
    .selectFrom('transactions')
    .innerJoin('merchants', 'merchants.id', 'transactions.merchantId')
    .selectAll('transactions')
    .select('merchants.tradingName as merchantName');

export async function listTransactions(
  { db, clock, settings }: Context,
  query: TransactionQuery,
): Promise<Page<Transaction>> {
  let found = selectTransactions(db).where(
    matching({
      // Text that cannot be an id matches nothing.
      'transactions.id': query.q ? (RecordId.safeParse(query.q).data ?? []) : undefined,
      'transactions.status': query.status,
      source: query.source,
      merchantId: query.merchantId,
      currency: query.currency,
    }),
  );

  found = found.where(await inReportedPlace({ db, clock }, query, 'transactions'));

  const period = query.period && periodWindow(query.period, clock.now(), settings.timeZone);
  const firstDay = query.firstDay ? localDay(query.firstDay, settings.timeZone) : undefined;
  const lastDay = query.lastDay ? localDay(query.lastDay, settings.timeZone) : undefined;
  for (const from of [query.from, period?.from, firstDay?.from]) {
    if (from) found = found.where('transactions.createdAt', '>=', sql<string>`${from}`);
  }
  for (const to of [query.to, period?.to, lastDay?.to]) {
    if (to) found = found.where('transactions.createdAt', '<', sql<string>`${to}`);
  }

  return fetchPage(
    found,
    {
      list: 'transactions',
      direction: 'desc',
      by: { 'transactions.createdAt': 'timestamptz', 'transactions.id': 'text' },
    },
    query,
  );
}

async function timelineOf(db: Db, payment: Transaction): Promise<TimelineEvent[]> {
  const events = await db
    .selectFrom('timelineEvents')
    .selectAll()
    .where('transactionId', '=', payment.id)
    .orderBy('at')
    .orderBy('id')
    .execute();
  if (events.some(({ type }) => type === 'created')) return events;
  const { id: transactionId, createdAt: at, amountMinor } = payment;
  return [{ transactionId, type: 'created', at, detail: '', amountMinor }, ...events];
}

export function readTransaction(db: Db, id: string): Promise<TransactionDetail> {
  // One snapshot, so that the balance always agrees with the refunds shown.
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (tx) => {
      const payment = await selectTransactions(tx).where('transactions.id', '=', id).executeTakeFirst();
      if (!payment) throw notFound('transaction');
      return { ...payment, ...(await readBalance(tx, payment)), timeline: await timelineOf(tx, payment) };
    });
}
