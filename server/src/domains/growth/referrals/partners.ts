import {
  ACCESS,
  type Partner,
  partnerEndpoints,
  PartnerFields,
  PriceMinor,
  RecordId,
} from '@payments-admin/contract';
import { sql } from 'kysely';
import { containing, matching } from '../../../core/db/expressions';
import { fetchPage } from '../../../core/db/paging';
import { serve } from '../../../core/http/serve';
import { defineResource, IngestRecord } from '../../../core/ingest/resource';
import { recordHandlers } from '../../../core/records/handlers';
import { mergeKept } from '../../../core/records/ingest';
import type { RecordKind } from '../../../core/records/kind';
import { recordStore } from '../../../core/records/store';

const balanceMinor = sql<number>`partners.earned_minor - (
  select coalesce(sum(amount_minor), 0) from payouts where partner_id = partners.id and status <> 'cancelled'
)`;
const openFlags = sql<number>`(select count(*) from fraud_flags where partner_id = partners.id and not resolved)`;

export const PARTNERS: RecordKind<'partners', Partner> = {
  table: 'partners',
  thing: 'partner',
  audience: ACCESS.growth,
  select: (db) =>
    db
      .selectFrom('partners')
      .leftJoin('tiers', 'tiers.id', 'partners.tierId')
      .select([
        'partners.id',
        'partners.name',
        'email',
        'tierId',
        'tiers.name as tierName',
        'partners.version',
      ])
      .select(['earnedMinor', balanceMinor.as('balanceMinor'), openFlags.as('openFlags')]),
  tellsPlatform: true,
  constraints: { partners_tier_id_fkey: ['tierId', 'No such tier'] },
};

export const partnerRoutes = serve(
  partnerEndpoints,
  {
    ...recordHandlers(PARTNERS),
    list: ({ context, query }) =>
      fetchPage(
        recordStore(context, PARTNERS)
          .all()
          .where(matching({ tierId: query.tierId }))
          .where(containing(query.q, 'partners.name', 'email')),
        { list: 'partners', direction: 'asc', by: { 'partners.name': 'text', 'partners.id': 'text' } },
        query,
      ),
  },
  { about: PARTNERS },
);

export const partnerResource = defineResource({
  name: 'partners',
  record: IngestRecord.extend({ id: RecordId, ...PartnerFields.shape, earnedMinor: PriceMinor }),
  references: { tierId: 'tiers' },
  async write(tx, records, context) {
    const written = await mergeKept(context, tx, PARTNERS, records, (record, current) => {
      const { email = current?.email ?? null, tierId = current?.tierId ?? null } = record;
      return { ...record, email, tierId };
    });
    return written.length;
  },
});
