import {
  AmountMinor,
  anyText,
  Currency,
  optionalCode,
  optionalText,
  PriceMinor,
  RecordId,
  requiredText,
  TimestampInput,
  TransactionSource,
} from '@payments-admin/contract';
import { sql } from 'kysely';
import { z } from 'zod';
import { insertAll } from '../../core/db/bulk';
import { isAnyOf } from '../../core/db/expressions';
import type { Row, Tx } from '../../core/db/tables';
import {
  defineResource,
  IngestRecord,
  orDefault,
  type RecordProblem,
  refuseProblems,
} from '../../core/ingest/resource';
import { latestByKey, upsert } from '../../core/ingest/upsert';
import { placeOfSale } from '../places/place';
import { lockPayments } from './ledger';
import { referenceKey } from './search/clues';
import { isNewerOrSettles } from './settling';

const CardLast4 = optionalCode(100).refine(
  (digits) => digits === null || /^\d{4}$/.test(digits),
  'Send only the last four digits of the card, never its whole number',
);

const TransactionRecord = IngestRecord.extend({
  id: RecordId,
  merchantId: RecordId,
  source: TransactionSource,
  amountMinor: AmountMinor,
  currency: Currency,
  status: z.enum(['pending', 'succeeded', 'failed']),
  country: optionalText(100),
  region: optionalText(100),
  isvFeeMinor: PriceMinor.nullable().default(null),
  cardBrand: optionalText(50),
  cardLast4: CardLast4,
  reference: optionalText(255),
  declineCode: optionalText(100),
  createdAt: TimestampInput,
  events: z
    .array(z.object({ type: requiredText(100), at: TimestampInput, detail: orDefault(anyText(1000), '') }))
    .max(100)
    .nullish(),
});
type TransactionRecord = z.infer<typeof TransactionRecord>;

async function toRows(tx: Tx, records: TransactionRecord[]) {
  const merchants = await tx
    .selectFrom('merchants')
    .select(['id', 'country', 'region'])
    .where(
      isAnyOf(
        'id',
        records.map(({ merchantId }) => merchantId),
      ),
    )
    .execute();
  const homes = new Map(merchants.map((merchant) => [merchant.id, merchant]));

  return records.map(({ status, events: _, ...record }) => ({
    ...record,
    outcome: status,
    referenceKey: referenceKey(record.reference ?? '') || null,
    ...placeOfSale(record, homes.get(record.merchantId)),
  }));
}

// Staff's requests wait while a statement is written out.
const EVENTS_AT_ONCE = 5000;

/** Events only accumulate, from late records too, so the platform may send all each time or only the new ones. */
async function addEvents(tx: Tx, records: TransactionRecord[]): Promise<void> {
  const events = records.flatMap(({ id, events }) =>
    (events ?? []).map((event) => ({ transactionId: id, ...event })),
  );
  for (let start = 0; start < events.length; start += EVENTS_AT_ONCE) {
    const some = events.slice(start, start + EVENTS_AT_ONCE);
    await sql`${insertAll('timelineEvents', some)} on conflict do nothing`.execute(tx);
  }
}

/** Refunds and disputes are in their payment's currency and out of its merchant's money, so they fix both. */
async function refuseMoves(
  tx: Tx,
  records: TransactionRecord[],
  before: Row<'transactions'>[],
): Promise<void> {
  const stored = new Map(before.map((row) => [row.id, { ...row, status: row.outcome }]));
  const moves = records.flatMap((record, index) => {
    const held = stored.get(record.id);
    if (!held || !isNewerOrSettles(record, held)) return [];
    return (['currency', 'merchantId'] as const)
      .filter((field) => record[field] !== held[field])
      .map((field) => ({ id: record.id, index, field, kept: held[field] }));
  });
  if (moves.length === 0) return;

  const isMoved = isAnyOf(
    'transactionId',
    moves.map(({ id }) => id),
  );
  const claimed = await tx
    .selectFrom('refunds')
    .select('transactionId')
    .where(isMoved)
    .union(tx.selectFrom('disputes').select('transactionId').where(isMoved))
    .execute();
  const fixed = new Set(claimed.map(({ transactionId }) => transactionId));
  refuseProblems(
    moves
      .filter(({ id }) => fixed.has(id))
      .map(({ index, field, kept }): RecordProblem => [
        index,
        field,
        `This payment has a refund or a dispute, so this must stay ${kept}`,
      ]),
  );
}

export const transactionResource = defineResource({
  name: 'transactions',
  record: TransactionRecord,
  references: { merchantId: 'merchants' },
  async write(tx, records) {
    const rows = await toRows(tx, latestByKey(records, ['id'], isNewerOrSettles));
    // New payments go in first. Every other then exists, and can be locked and read before it is replaced.
    const addNew = sql<{
      id: string;
    }>`${insertAll('transactions', rows)} on conflict do nothing returning id`;
    const written = new Set((await addNew.execute(tx)).rows.map(({ id }) => id));
    const resent = rows.filter(({ id }) => !written.has(id));
    const before = await lockPayments(
      tx,
      resent.map(({ id }) => id),
    );
    await refuseMoves(tx, records, before);
    const held = new Map(before.map((row) => [row.id, { ...row, status: row.outcome }]));
    const news = resent.filter((row) => isNewerOrSettles({ ...row, status: row.outcome }, held.get(row.id)));
    for (const { id } of await upsert(tx, { table: 'transactions', key: ['id'] }, news)) written.add(id);

    await addEvents(tx, records);
    return written.size;
  },
});
