import {
  ACCESS,
  formatMoney,
  type Payout,
  payoutEndpoints,
  PayoutFields,
  type PayoutOutcome,
  PayoutStatus,
  RecordId,
  TimestampInput,
} from '@payments-admin/contract';
import type { Context } from '../../../core/context';
import { matching } from '../../../core/db/expressions';
import { fetchPage } from '../../../core/db/paging';
import type { Row, Tx } from '../../../core/db/tables';
import { serve } from '../../../core/http/serve';
import { defineResource, IngestRecord } from '../../../core/ingest/resource';
import { recordHandlers } from '../../../core/records/handlers';
import { firstKnownAt, mergeKept } from '../../../core/records/ingest';
import type { RecordKind } from '../../../core/records/kind';
import { recordStore } from '../../../core/records/store';
import { invalidField, Refusal } from '../../../core/refusal';
import type { Actor } from '../../../core/sessions/sessions';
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
  checkNew: requirePayable,
};

function requireNoFlags({ openFlags }: { openFlags: number }): void {
  if (openFlags > 0)
    throw new Refusal('conflict', 'This partner has an open fraud flag. Resolve it before paying them.');
}

/** The partner's lock makes payouts take turns, so the balance counts this one and all before it. */
async function requirePayable(
  tx: Tx,
  { partnerId, amountMinor }: Row<'payouts'>,
  context: Context,
): Promise<void> {
  await tx.selectFrom('partners').select('id').where('id', '=', partnerId).forNoKeyUpdate().execute();
  const partner = await recordStore(context, PARTNERS).read(partnerId, tx);
  if (partner.balanceMinor < 0) {
    const balance = formatMoney(partner.balanceMinor + amountMinor, context.settings.currency);
    throw invalidField('amountMinor', `Exceeds the balance of ${balance}`);
  }
  requireNoFlags(partner);
}

function settlePayout(
  context: Context,
  actor: Actor,
  id: string,
  { status, version }: PayoutOutcome,
): Promise<Payout> {
  const verb = status === 'paid' ? 'pay' : 'cancel';
  return recordStore(context, PAYOUTS).change(actor, id, { verb, version }, async (tx, current) => {
    if (current.status === status) return {};
    if (current.status !== 'pending')
      throw new Refusal('conflict', `This payout is already ${current.status}`);
    if (status === 'paid') requireNoFlags(await recordStore(context, PARTNERS).read(current.partnerId, tx));
    return { status };
  });
}

export const payoutRoutes = serve(
  payoutEndpoints,
  {
    ...recordHandlers(PAYOUTS),
    list: ({ context, query }) =>
      fetchPage(
        recordStore(context, PAYOUTS)
          .all()
          .where(matching({ partnerId: query.partnerId, status: query.status })),
        { list: 'payouts', direction: 'desc', by: { createdAt: 'timestamptz', 'payouts.id': 'text' } },
        query,
      ),
    create: ({ context, actor, body }) =>
      recordStore(context, PAYOUTS).create(actor, body, { createdAt: context.clock.now().toISOString() }),
    settle: ({ context, actor, params, body }) => settlePayout(context, actor, params.id, body),
  },
  { about: PAYOUTS },
);

export const payoutResource = defineResource({
  name: 'payouts',
  record: IngestRecord.extend({
    id: RecordId,
    ...PayoutFields.shape,
    status: PayoutStatus,
    createdAt: TimestampInput.nullish(),
  }),
  references: { partnerId: 'partners' },
  async write(tx, records, context) {
    // The platform knows best whether money has moved.
    const kind = {
      ...PAYOUTS,
      isBadNews: (field: string, value: unknown) => field === 'status' && value !== 'pending',
    };
    const written = await mergeKept(context, tx, kind, records, (record, current) => ({
      ...record,
      createdAt: firstKnownAt('createdAt', record, current),
      status: record.status === 'pending' && current ? current.status : record.status,
    }));
    return written.length;
  },
});
