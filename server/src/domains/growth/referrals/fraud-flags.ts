import {
  ACCESS,
  type FlagResolution,
  type FraudFlag,
  fraudFlagEndpoints,
  Reason,
  RecordId,
  TimestampInput,
} from '@payments-admin/contract';
import { z } from 'zod';
import type { Context } from '../../../core/context';
import { countRows, matching } from '../../../core/db/expressions';
import { fetchPage } from '../../../core/db/paging';
import { serve } from '../../../core/http/serve';
import { defineResource, IngestRecord, orDefault } from '../../../core/ingest/resource';
import { recordHandlers } from '../../../core/records/handlers';
import { firstKnownAt, mergeKept } from '../../../core/records/ingest';
import type { RecordKind } from '../../../core/records/kind';
import { recordStore } from '../../../core/records/store';
import { Refusal } from '../../../core/refusal';
import type { Actor } from '../../../core/sessions/sessions';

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

function resolveFlag(
  context: Context,
  actor: Actor,
  id: string,
  { reason, version }: FlagResolution,
): Promise<FraudFlag> {
  const note = { verb: 'resolve', reason, version, changes: null };
  return recordStore(context, FRAUD_FLAGS).change(actor, id, note, (_tx, current) => {
    if (current.resolved) throw new Refusal('already_decided', 'This flag is already resolved');
    return { resolved: true, resolution: reason };
  });
}

export const fraudFlagRoutes = serve(
  fraudFlagEndpoints,
  {
    ...recordHandlers(FRAUD_FLAGS),
    list: ({ context, query }) =>
      fetchPage(
        recordStore(context, FRAUD_FLAGS)
          .all()
          .where(matching({ partnerId: query.partnerId, resolved: query.resolved })),
        { list: 'fraud-flags', direction: 'desc', by: { createdAt: 'timestamptz', 'fraudFlags.id': 'text' } },
        query,
      ),
    resolve: ({ context, actor, params, body }) => resolveFlag(context, actor, params.id, body),
  },
  { about: FRAUD_FLAGS },
);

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
  async write(tx, records, context) {
    const written = await mergeKept(context, tx, FRAUD_FLAGS, records, (record, current) => ({
      ...record,
      createdAt: firstKnownAt('createdAt', record, current),
      resolved: record.resolved || Boolean(current?.resolved),
    }));
    return written.length;
  },
});
