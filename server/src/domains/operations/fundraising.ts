import {
  ACCESS,
  FundraisingDecision,
  FundraisingQuery,
  FundraisingStatus,
  FundraisingVerification,
  optionalCode,
  optionalText,
  RecordId,
  TimestampInput,
} from '@payments-admin/contract';
import type { Context } from '../../core/context';
import { countRows, matching } from '../../core/db/expressions';
import { fetchPage } from '../../core/db/paging';
import type { Routes } from '../../core/http/routing';
import { defineResource, IngestRecord, orDefault } from '../../core/ingest/resource';
import { firstKnownAt, mergeKept } from '../../core/records/ingest';
import type { RecordKind } from '../../core/records/kind';
import { routeOptions } from '../../core/records/route-options';
import { recordStore } from '../../core/records/store';
import { Refusal } from '../../core/refusal';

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

export const fundraisingRoutes: Routes = (api, context) => {
  const fundraisers = recordStore(context, FUNDRAISING);
  const route = routeOptions(context.db, FUNDRAISING, FundraisingVerification);

  api.get('/fundraising', route.list(FundraisingQuery), ({ query }) =>
    fetchPage(
      fundraisers.all().where(matching({ 'fundraising.status': query.status })),
      {
        list: 'fundraising',
        direction: 'desc',
        by: { submittedAt: 'timestamptz', 'fundraising.id': 'text' },
      },
      query,
    ),
  );
  api.get('/fundraising/:id', route.read, ({ params }) => fundraisers.read(params.id));
  api.patch(
    '/fundraising/:id',
    route.action(FundraisingDecision),
    ({ actor, params, body: { status, reason } }) => {
      const verb = status === 'verified' ? 'verify' : 'reject';
      return fundraisers.change(actor, params.id, { verb, reason, changes: null }, (_tx, current) => {
        if (current.status !== 'pending')
          throw new Refusal('already_decided', `This fundraiser is already ${current.status}`);
        return { status, decisionReason: reason };
      });
    },
  );
};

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
  async write(tx, records) {
    const written = await mergeKept(tx, FUNDRAISING, records, (record, current) => ({
      ...record,
      submittedAt: firstKnownAt('submittedAt', record, current),
      status: current?.editedAt.status ? current.status : record.status,
    }));
    return written.length;
  },
});
