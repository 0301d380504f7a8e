import {
  ACCESS,
  fundraiserEndpoints,
  type FundraisingDecision,
  FundraisingStatus,
  type FundraisingVerification,
  optionalCode,
  optionalText,
  RecordId,
  TimestampInput,
} from '@payments-admin/contract';
import type { Context } from '../../core/context';
import { countRows, matching } from '../../core/db/expressions';
import { fetchPage } from '../../core/db/paging';
import { serve } from '../../core/http/serve';
import { defineResource, IngestRecord, orDefault } from '../../core/ingest/resource';
import { recordHandlers } from '../../core/records/handlers';
import { firstKnownAt, mergeKept } from '../../core/records/ingest';
import type { RecordKind } from '../../core/records/kind';
import { recordStore } from '../../core/records/store';
import { Refusal } from '../../core/refusal';
import type { Actor } from '../../core/sessions/sessions';

const FUNDRAISING: RecordKind<'fundraising', FundraisingVerification> = {
  table: 'fundraising',
  thing: 'fundraiser',
  audience: ACCESS.operations,
  select: (db) =>
    db
      .selectFrom('fundraising')
      .innerJoin('merchants', 'merchants.id', 'fundraising.merchantId')
      .select(['fundraising.id', 'merchantId', 'tradingName as merchantName', 'cause', 'charityNumber'])
      .select(['fundraising.status', 'decisionReason', 'submittedAt', 'fundraising.version']),
  tellsPlatform: true,
};

export const countPendingFundraisers = ({ db }: Context): Promise<number> =>
  countRows(db.selectFrom('fundraising').where('status', '=', 'pending'));

function decideFundraiser(
  context: Context,
  actor: Actor,
  id: string,
  { status, reason, version }: FundraisingDecision,
): Promise<FundraisingVerification> {
  const note = { verb: status === 'verified' ? 'verify' : 'reject', reason, version, changes: null };
  return recordStore(context, FUNDRAISING).change(actor, id, note, (_tx, current) => {
    if (current.status !== 'pending')
      throw new Refusal('already_decided', `This fundraiser is already ${current.status}`);
    return { status, decisionReason: reason };
  });
}

export const fundraisingRoutes = serve(
  fundraiserEndpoints,
  {
    ...recordHandlers(FUNDRAISING),
    list: ({ context, query }) =>
      fetchPage(
        recordStore(context, FUNDRAISING)
          .all()
          .where(matching({ 'fundraising.status': query.status })),
        {
          list: 'fundraising',
          direction: 'desc',
          by: { submittedAt: 'timestamptz', 'fundraising.id': 'text' },
        },
        query,
      ),
    decide: ({ context, actor, params, body }) => decideFundraiser(context, actor, params.id, body),
  },
  { about: FUNDRAISING },
);

export const fundraisingResource = defineResource({
  name: 'fundraising',
  record: IngestRecord.extend({
    id: RecordId,
    merchantId: RecordId,
    cause: optionalText(500),
    charityNumber: optionalCode(100),
    status: orDefault(FundraisingStatus, 'pending'),
    submittedAt: TimestampInput.nullish(),
  }),
  references: { merchantId: 'merchants' },
  async write(tx, records, context) {
    const written = await mergeKept(context, tx, FUNDRAISING, records, (record, current) => ({
      ...record,
      submittedAt: firstKnownAt('submittedAt', record, current),
      status: current?.editedAt.status ? current.status : record.status,
    }));
    return written.length;
  },
});
