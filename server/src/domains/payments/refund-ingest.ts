import {
  AmountMinor,
  OptionalReason,
  RecordId,
  RefundStatus,
  TimestampInput,
} from '@payments-admin/contract';
import type { z } from 'zod';
import { isAnyOf } from '../../core/db/expressions';
import type { Row } from '../../core/db/tables';
import { defineResource, IngestRecord, type RecordProblem, refuseProblems } from '../../core/ingest/resource';
import { replay, upsert } from '../../core/ingest/upsert';
import { followRefunds, lockPayments, nextRefundStatus } from './ledger';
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

function contradictions(
  record: RefundRecord,
  index: number,
  current: Pick<Row<'refunds'>, 'transactionId' | 'amountMinor'> & { adminId?: string | null },
): RecordProblem[] {
  if (current.transactionId !== record.transactionId) {
    return [[index, 'transactionId', `This refund belongs to ${current.transactionId}`]];
  }
  if (current.adminId && current.amountMinor !== record.amountMinor) {
    return [[index, 'amountMinor', `This refund was requested for ${current.amountMinor}`]];
  }
  return [];
}

function toRefundRow(record: RefundRecord, current?: Row<'refunds'>): RefundRecord {
  if (!current) return record;
  const status = nextRefundStatus(current.status, record.status, 'ingest');
  const detail = record.detail ?? (status === current.status ? current.detail : null);
  const { reason, createdAt } = current.adminId ? current : record;
  return { ...record, status, detail, reason, createdAt };
}

/** A refund made elsewhere is a fact, so it is never refused for the payment's balance. */
export const refundResource = defineResource({
  name: 'refunds',
  record: RefundRecord,
  references: { transactionId: 'transactions' },
  async write(tx, records, context) {
    await lockPayments(
      tx,
      records.map(({ transactionId }) => transactionId),
    );
    const rows = await tx
      .selectFrom('refunds')
      .selectAll()
      .where(
        isAnyOf(
          'id',
          records.map(({ id }) => id),
        ),
      )
      .execute();
    const stored = new Map(rows.map((row) => [row.id, row]));
    const firstSent = new Map(records.toReversed().map((record) => [record.id, record]));
    refuseProblems(
      records.flatMap((record, index) =>
        contradictions(record, index, stored.get(record.id) ?? firstSent.get(record.id) ?? record),
      ),
    );

    const news = replay(records, ['id'], rows, (record, held) =>
      isNewerOrSettles(record, held) ? toRefundRow(record, held) : undefined,
    );
    const written = await upsert(tx, { table: 'refunds', key: ['id'] }, news);
    await followRefunds(
      context,
      tx,
      written.map((refund) => {
        const previousStatus = stored.get(refund.id)?.status;
        // An outcome never shows before its request, whatever the platform's clock said.
        const at =
          previousStatus && refund.updatedAt > refund.createdAt ? refund.updatedAt : refund.createdAt;
        return { refund, previousStatus, at };
      }),
    );
    return written.length;
  },
});
