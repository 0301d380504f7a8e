import type { IngestRecord } from '../../core/ingest/resource';
import { isNewer } from '../../core/ingest/upsert';

/** A platform may settle a payment or refund within the same tick of its clock that made it. */
export const isNewerOrSettles = (
  record: IngestRecord & { status: string },
  held: { updatedAt: string | null; status: string } | undefined,
): boolean =>
  isNewer(record, held) ||
  (record.updatedAt === held?.updatedAt && held.status === 'pending' && record.status !== 'pending');
