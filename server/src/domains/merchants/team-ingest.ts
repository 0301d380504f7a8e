import { Email, RecordId, requiredText } from '@payments-admin/contract';
import { z } from 'zod';
import { insertAll } from '../../core/db/bulk';
import { isAnyOf } from '../../core/db/expressions';
import { defineResource, IngestRecord } from '../../core/ingest/resource';
import { latestByKey, upsertNewer } from '../../core/ingest/upsert';

const Member = IngestRecord.extend({
  id: RecordId,
  merchantId: RecordId,
  name: requiredText(200),
  email: Email,
  role: requiredText(100),
  removed: z.literal(false).optional(),
});
const Removal = IngestRecord.extend({ id: RecordId, removed: z.literal(true) });

export const teamMemberResource = defineResource({
  name: 'team-members',
  record: z.discriminatedUnion('removed', [Member, Removal]),
  references: { merchantId: 'merchants' },
  async write(tx, records) {
    const latest = latestByKey(records, ['id']);
    const reports = latest.map(({ id, updatedAt }) => ({ id, updatedAt }));
    const written = await upsertNewer(tx, { table: 'teamMemberReports', key: ['id'] }, reports);
    const ids = new Set(written.map(({ id }) => id));

    const members = latest
      .filter((record) => record.removed !== true)
      .filter(({ id }) => ids.has(id))
      .map(({ id, merchantId, name, email, role }) => ({ id, merchantId, name, email, role }));
    await tx
      .deleteFrom('teamMembers')
      .where(isAnyOf('id', [...ids]))
      .execute();
    if (members.length > 0) await insertAll('teamMembers', members).execute(tx);
    return ids.size;
  },
});
