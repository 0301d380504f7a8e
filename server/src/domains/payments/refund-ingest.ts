import {
  AmountMinor,
  OptionalReason,
  RecordId,
  RefundStatus,
  TimestampInput,
} from '@payments-admin/contract';
import type { z } from 'zod';
import { isAnyOf } from '../../core/db/expressions';
import type { Row, Tx } from '../../core/db/tables';
import { defineResource, IngestRecord, type RecordProblem, refuseProblems } from '../../core/ingest/resource';
import { replay, upsert } from '../../core/ingest/upsert';
import { followRefunds, lockPayments } from './ledger';
import { eventTime, movesToOtherPayments, staysOnItsPayment } from './payment-records';
import { afterReport, type RefundState, UNANSWERED } from './refund-status';
import { isNewerOrSettles } from './settling';

const RefundRecord = IngestRecord.extend({
  id: RecordId,
  transactionId: RecordId,
  amountMinor: AmountMinor,
  status: RefundStatus,
  reason: OptionalReason,
  detail: OptionalReason,
  createdAt: TimestampInput,
});
type RefundRecord = z.infer<typeof RefundRecord>;

/** The stored refunds by each id that names them: the console's, and the platform's own. */
async function readStored(tx: Tx, ids: string[]): Promise<Map<string, Row<'refunds'>>> {
  const rows = await tx
    .selectFrom('refunds')
    .selectAll()
    .where((eb) => eb.or([isAnyOf('id', ids), isAnyOf('platformId', ids)]))
    .execute();
  return new Map([
    ...rows.map((row) => [row.platformId ?? row.id, row] as const),
    ...rows.map((row) => [row.id, row] as const),
  ]);
}

const changedAmount = (record: RefundRecord, index: number, held?: Row<'refunds'>): RecordProblem[] =>
  held?.adminId && held.amountMinor !== record.amountMinor
    ? [[index, 'amountMinor', `This refund was requested for ${held.amountMinor}`]]
    : [];

// Where one tick of the platform's clock holds both outcomes, the safer reading is that the money moved.
const isNews = (record: RefundRecord, held?: Row<'refunds'>): boolean =>
  isNewerOrSettles(record, held) ||
  (record.updatedAt === held?.updatedAt && held.status === 'failed' && record.status === 'succeeded');

function toRefundRow(
  record: RefundRecord,
  held: Row<'refunds'> | undefined,
  now: Date,
): RefundRecord & RefundState {
  const { reason, createdAt } = held?.adminId ? held : record;
  return { ...record, ...afterReport(held ?? UNANSWERED, record, now), reason, createdAt };
}

/** A refund made elsewhere is a fact, so it is never refused for the payment's balance. */
export const refundResource = defineResource({
  name: 'refunds',
  record: RefundRecord,
  references: { transactionId: 'transactions' },
  async write(tx, sent, context) {
    await lockPayments(
      tx,
      sent.map(({ transactionId }) => transactionId),
    );
    const stored = await readStored(
      tx,
      sent.map(({ id }) => id),
    );
    const rows = [...stored.values()];
    const records = sent.map((record) => ({ ...record, id: stored.get(record.id)?.id ?? record.id }));
    refuseProblems([
      ...movesToOtherPayments('refund', records, rows),
      ...records.flatMap((record, index) => changedAmount(record, index, stored.get(record.id))),
    ]);

    const now = context.clock.now();
    const news = replay(records, ['id'], rows, (record, held) =>
      isNews(record, held) ? toRefundRow(record, held, now) : undefined,
    );
    const written = await upsert(tx, { table: 'refunds', key: ['id'] }, news, staysOnItsPayment('refunds'));
    const steps = written.map((refund) => ({
      refund,
      previousStatus: stored.get(refund.id)?.status,
      at: eventTime(refund, stored.has(refund.id)),
    }));
    await followRefunds(context, tx, steps);
    return written.length;
  },
});
