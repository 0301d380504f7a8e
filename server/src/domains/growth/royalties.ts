import {
  Currency,
  MAX_AMOUNT_MINOR,
  optionalText,
  RecordId,
  royaltyEndpoints,
  type RoyaltyFilters,
  RoyaltyPeriod,
  wholeNumber,
} from '@payments-admin/contract';
import { sql } from 'kysely';
import type { z } from 'zod';
import { matching } from '../../core/db/expressions';
import { fetchPage } from '../../core/db/paging';
import type { Db } from '../../core/db/tables';
import { serve } from '../../core/http/serve';
import { defineResource, IngestRecord } from '../../core/ingest/resource';
import { upsertNewer } from '../../core/ingest/upsert';

const linesMatching = (db: Db, { franchiseId, period }: z.infer<typeof RoyaltyFilters>) =>
  db.selectFrom('royalties').where(matching({ franchiseId, period }));

export const royaltyRoutes = serve(royaltyEndpoints, {
  list: ({ db, query }) =>
    fetchPage(
      linesMatching(db, query).selectAll(),
      {
        list: 'royalties',
        direction: 'desc',
        by: { period: 'text', amountMinor: 'bigint', franchiseId: 'text' },
      },
      query,
    ),
  async summarise({ db, query }) {
    const [totals, periods] = await Promise.all([
      linesMatching(db, query)
        .select(['currency', sql<number>`sum(amount_minor)`.as('amountMinor')])
        .groupBy('currency')
        .orderBy('currency')
        .execute(),
      db.selectFrom('royalties').select('period').distinct().orderBy('period', 'desc').execute(),
    ]);
    return { totals, periods: periods.map(({ period }) => period) };
  },
});

export const royaltyResource = defineResource({
  name: 'royalties',
  record: IngestRecord.extend({
    franchiseId: RecordId,
    franchiseName: optionalText(200),
    period: RoyaltyPeriod,
    // A correction can leave a period below zero.
    amountMinor: wholeNumber(-MAX_AMOUNT_MINOR, MAX_AMOUNT_MINOR),
    currency: Currency.nullish(),
  }),
  async write(tx, records, { settings }) {
    const lines = records.map((line) => ({
      ...line,
      franchiseName: line.franchiseName ?? line.franchiseId,
      currency: line.currency ?? settings.currency,
    }));
    return (await upsertNewer(tx, { table: 'royalties', key: ['franchiseId', 'period'] }, lines)).length;
  },
});
