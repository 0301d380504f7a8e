import {
  AmountMinor,
  DisputeStatus,
  OptionalReason,
  RecordId,
  TimestampInput,
} from '@payments-admin/contract';
import { insertAll } from '../../core/db/bulk';
import { isAnyOf } from '../../core/db/expressions';
import { defineResource, IngestRecord, refuseProblems } from '../../core/ingest/resource';
import { replay, upsert } from '../../core/ingest/upsert';
import { notifyOfDisputes } from './dispute-notices';
import { lockPayments } from './ledger';
import { eventTime, movesToOtherPayments, staysOnItsPayment } from './payment-records';
import { isNewerOrSettles } from './settling';

const DisputeRecord = IngestRecord.extend({
  id: RecordId,
  transactionId: RecordId,
  amountMinor: AmountMinor,
  status: DisputeStatus,
  reason: OptionalReason,
  createdAt: TimestampInput,
});

const EVENT_TYPES: Record<DisputeStatus, string> = {
  open: 'dispute_opened',
  won: 'dispute_won',
  lost: 'dispute_lost',
};

/** Written under the payment's lock, so that no refund is checked against a balance that lacks it. */
export const disputeResource = defineResource({
  name: 'disputes',
  record: DisputeRecord,
  references: { transactionId: 'transactions' },
  async write(tx, records, context) {
    await lockPayments(
      tx,
      records.map(({ transactionId }) => transactionId),
    );
    const ids = records.map(({ id }) => id);
    const stored = await tx.selectFrom('disputes').selectAll().where(isAnyOf('id', ids)).execute();
    refuseProblems(movesToOtherPayments('dispute', records, stored));

    const news = replay(records, ['id'], stored, (record, held) =>
      isNewerOrSettles(record, held) ? record : undefined,
    );
    const written = await upsert(tx, { table: 'disputes', key: ['id'] }, news, staysOnItsPayment('disputes'));

    const statusBefore = new Map(stored.map(({ id, status }) => [id, status]));
    const events = written
      .filter(({ id, status }) => status !== statusBefore.get(id))
      .map((dispute) => ({
        transactionId: dispute.transactionId,
        type: EVENT_TYPES[dispute.status],
        at: eventTime(dispute, statusBefore.has(dispute.id) || dispute.status !== 'open'),
        detail: statusBefore.has(dispute.id) ? '' : (dispute.reason ?? ''),
        amountMinor: dispute.amountMinor,
      }));
    if (events.length > 0) await insertAll('timelineEvents', events).execute(tx);
    await notifyOfDisputes(
      context,
      tx,
      written.map(({ id }) => id),
    );
    return written.length;
  },
});
