import { HealthComponent, HealthStatus, optionalText } from '@payments-admin/contract';
import { defineResource, IngestRecord } from '../../core/ingest/resource';
import { upsertNewer } from '../../core/ingest/upsert';

export const healthReportResource = defineResource({
  name: 'health-reports',
  record: IngestRecord.extend({ component: HealthComponent, status: HealthStatus, note: optionalText(200) }),
  write: async (tx, records) =>
    (await upsertNewer(tx, { table: 'healthReports', key: ['component'] }, records)).length,
});
