import {
  ACCESS,
  formatMoney,
  Payout,
  PayoutFields,
  PayoutOutcome,
  PayoutQuery,
  PayoutStatus,
  RecordId,
  TimestampInput,
} from '@payments-admin/contract';
import { matching } from '../../../core/db/expressions';
import { fetchPage } from '../../../core/db/paging';
import type { Row, Tx } from '../../../core/db/tables';
import type { Routes } from '../../../core/http/routing';
import { defineResource, IngestRecord } from '../../../core/ingest/resource';
import { firstKnownAt, mergeKept } from '../../../core/records/ingest';
import type { RecordKind } from '../../../core/records/kind';
import { routeOptions } from '../../../core/records/route-options';
import { recordStore } from '../../../core/records/store';
import { invalidField, Refusal } from '../../../core/refusal';
import { PARTNERS } from './partners';

const PAYOUTS: RecordKind<'payouts', Payout> = {
  table: 'payouts',
  thing: 'payout',
  audience: ACCESS.growth,
  select: (db) =>
    db
      .selectFrom('payouts')
      .innerJoin('partners', 'partners.id', 'payouts.partnerId')
      .select(['payouts.id', 'partnerId', 'partners.name as partnerName', 'amountMinor', 'status'])
      .select(['createdAt', 'payouts.version']),
  tellsPlatform: true,
  constraints: { payouts_partner_id_fkey: ['partnerId', 'No such partner'] },
};

function requireNoFlags({ openFlags }: { openFlags: number }): void {
  if (openFlags > 0)
    throw new Refusal('conflict', 'This partner has an open fraud flag. Resolve it before paying them.');
}

export const payoutRoutes: Routes = (api, context) => {
  const payouts = recordStore(context, PAYOUTS);
  const partners = recordStore(context, PARTNERS);
  const route = routeOptions(context.db, PAYOUTS, Payout);

  /** The partner's lock makes payouts take turns, so the balance counts this one and all before it. */
  async function requirePayable(tx: Tx, { partnerId, amountMinor }: Row<'payouts'>): Promise<void> {
    await tx.selectFrom('partners').select('id').where('id', '=', partnerId).forNoKeyUpdate().execute();
    const partner = await partners.read(partnerId, tx);
    if (partner.balanceMinor < 0) {
      const balance = formatMoney(partner.balanceMinor + amountMinor, context.settings.currency);
      throw invalidField('amountMinor', `Exceeds the balance of ${balance}`);
    }
    requireNoFlags(partner);
  }

  api.get('/payouts', route.list(PayoutQuery), ({ query }) =>
    fetchPage(
      payouts.all().where(matching({ partnerId: query.partnerId, status: query.status })),
      { list: 'payouts', direction: 'desc', by: { createdAt: 'timestamptz', 'payouts.id': 'text' } },
      query,
    ),
  );
  api.get('/payouts/:id', route.read, ({ params }) => payouts.read(params.id));
  api.post('/payouts', route.create(PayoutFields), ({ actor, body }) =>
    payouts.create(actor, { ...body, createdAt: context.clock.now().toISOString() }, requirePayable),
  );
  api.patch('/payouts/:id', route.action(PayoutOutcome), ({ actor, params, body: { status } }) =>
    payouts.change(actor, params.id, { verb: status === 'paid' ? 'pay' : 'cancel' }, async (tx, current) => {
      if (current.status === status) return {};
      if (current.status !== 'pending')
        throw new Refusal('conflict', `This payout is already ${current.status}`);
      if (status === 'paid') requireNoFlags(await partners.read(current.partnerId, tx));
      return { status };
    }),
  );
};

export const payoutResource = defineResource({
  name: 'payouts',
  record: IngestRecord.extend({
    id: RecordId,
    ...PayoutFields.shape,
    status: PayoutStatus,
    createdAt: TimestampInput.nullish(),
  }),
  references: { partnerId: 'partners' },
  async write(tx, records) {
    const written = await mergeKept(tx, PAYOUTS, records, (record, current) => ({
      ...record,
      createdAt: firstKnownAt('createdAt', record, current),
      status: record.status === 'pending' && current ? current.status : record.status,
    }));
    return written.length;
  },
});
