import {
  ACCESS,
  FlagResolution,
  FraudFlag,
  FraudFlagQuery,
  Reason,
  RecordId,
  TimestampInput,
} from '@payments-admin/contract';
import { z } from 'zod';
import type { Context } from '../../../core/context';
import { countRows, matching } from '../../../core/db/expressions';
import { fetchPage } from '../../../core/db/paging';
import type { Routes } from '../../../core/http/routing';
import { defineResource, IngestRecord, orDefault } from '../../../core/ingest/resource';
import { firstKnownAt, mergeKept } from '../../../core/records/ingest';
import type { RecordKind } from '../../../core/records/kind';
import { routeOptions } from '../../../core/records/route-options';
import { recordStore } from '../../../core/records/store';
import { Refusal } from '../../../core/refusal';

const FRAUD_FLAGS: RecordKind<'fraudFlags', FraudFlag> = {
  table: 'fraudFlags',
  thing: 'fraud_flag',
  audience: ACCESS.growth,
  select: (db) =>
    db
      .selectFrom('fraudFlags')
      .innerJoin('partners', 'partners.id', 'fraudFlags.partnerId')
      .select(['fraudFlags.id', 'partnerId', 'partners.name as partnerName', 'reason', 'resolved'])
      .select(['resolution', 'createdAt', 'fraudFlags.version']),
  tellsPlatform: true,
};

export const countOpenFlags = ({ db }: Context): Promise<number> =>
  countRows(db.selectFrom('fraudFlags').where('resolved', '=', false));

export const fraudFlagRoutes: Routes = (api, context) => {
  const flags = recordStore(context, FRAUD_FLAGS);
  const route = routeOptions(context.db, FRAUD_FLAGS, FraudFlag);

  api.get('/fraud-flags', route.list(FraudFlagQuery), ({ query }) =>
    fetchPage(
      flags.all().where(matching({ partnerId: query.partnerId, resolved: query.resolved })),
      { list: 'fraud-flags', direction: 'desc', by: { createdAt: 'timestamptz', 'fraudFlags.id': 'text' } },
      query,
    ),
  );
  api.get('/fraud-flags/:id', route.read, ({ params }) => flags.read(params.id));
  api.patch('/fraud-flags/:id', route.action(FlagResolution), ({ actor, params, body: { reason } }) =>
    flags.change(actor, params.id, { verb: 'resolve', reason, changes: null }, (_tx, current) => {
      if (current.resolved) throw new Refusal('already_decided', 'This flag is already resolved');
      return { resolved: true, resolution: reason };
    }),
  );
};

export const fraudFlagResource = defineResource({
  name: 'fraud-flags',
  record: IngestRecord.extend({
    id: RecordId,
    partnerId: RecordId,
    reason: Reason,
    resolved: orDefault(z.boolean(), false),
    createdAt: TimestampInput.nullish(),
  }),
  references: { partnerId: 'partners' },
  async write(tx, records) {
    const written = await mergeKept(tx, FRAUD_FLAGS, records, (record, current) => ({
      ...record,
      createdAt: firstKnownAt('createdAt', record, current),
      resolved: record.resolved || Boolean(current?.resolved),
    }));
    return written.length;
  },
});
