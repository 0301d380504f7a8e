import type { IngestRecord } from '../../core/ingest/resource';
import { isNewer } from '../../core/ingest/upsert';

const isUnsettled = ({ status }: { status: string }): boolean => status === 'pending' || status === 'open';

/** A platform may settle a payment, refund or dispute within the same tick of its clock that made it. */
export const isNewerOrSettles = (
  record: IngestRecord & { status: string },
  held: { updatedAt: string | null; status: string } | undefined,
): boolean =>
  isNewer(record, held) ||
  (record.updatedAt === held?.updatedAt && isUnsettled(held) && !isUnsettled(record));
