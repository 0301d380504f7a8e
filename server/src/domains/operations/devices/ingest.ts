import { RecordId, TimestampInput } from '@payments-admin/contract';
import { z } from 'zod';
import { defineResource, IngestRecord } from '../../../core/ingest/resource';
import { upsertNewer } from '../../../core/ingest/upsert';

export const deviceResource = defineResource({
  name: 'devices',
  record: IngestRecord.extend({
    serial: RecordId,
    merchantId: RecordId,
    online: z.boolean(),
    lastSeenAt: TimestampInput,
  }),
  references: { merchantId: 'merchants' },
  write: async (tx, records) =>
    (await upsertNewer(tx, { table: 'devices', key: ['serial'] }, records)).length,
});
