import { type RawBuilder, sql } from 'kysely';
import type { RecordProblem } from '../../core/ingest/resource';

// What ingesting refunds and disputes have in common: each belongs to one payment for good.

type OfPayment = { id: string; transactionId: string };

export function movesToOtherPayments(
  thing: string,
  records: OfPayment[],
  stored: OfPayment[],
): RecordProblem[] {
  const homes = new Map([...records.toReversed(), ...stored].map((row) => [row.id, row.transactionId]));
  return records.flatMap(({ id, transactionId }, index): RecordProblem[] =>
    homes.get(id) === transactionId
      ? []
      : [[index, 'transactionId', `This ${thing} belongs to ${homes.get(id)}`]],
  );
}

/** For `upsert`: two batches that give one new id to different payments share no lock. */
export const staysOnItsPayment = (table: 'refunds' | 'disputes'): RawBuilder<unknown> =>
  sql`${sql.table(table)}.transaction_id = excluded.transaction_id`;

/** An outcome never shows before its beginning, whatever the platform's clock said. */
export const eventTime = (record: { createdAt: string; updatedAt: string }, isOutcome: boolean): string =>
  isOutcome && record.updatedAt > record.createdAt ? record.updatedAt : record.createdAt;
