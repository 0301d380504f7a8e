import { deviceEndpoints, type DeviceFilters } from '@payments-admin/contract';
import { sql } from 'kysely';
import type { z } from 'zod';
import { containing, matching } from '../../../core/db/expressions';
import { fetchPage } from '../../../core/db/paging';
import type { Db } from '../../../core/db/tables';
import { serve } from '../../../core/http/serve';
import { notFound } from '../../../core/refusal';
import { isOnline } from './online';

type Narrowing = z.infer<typeof DeviceFilters>;

const devicesMatching = (db: Db, { q, merchantId }: Narrowing) =>
  db.selectFrom('devices').where(matching({ merchantId })).where(containing(q, 'serial'));

const described = (db: Db, filters: Narrowing, now: Date) =>
  devicesMatching(db, filters)
    .innerJoin('merchants', 'merchants.id', 'devices.merchantId')
    .select(['serial as id', 'serial', 'merchantId', 'tradingName as merchantName', 'lastSeenAt'])
    .select(isOnline(now).as('online'));

export const deviceRoutes = serve(deviceEndpoints, {
  list({ db, context, query }) {
    const now = context.clock.now();
    const found = described(db, query, now);
    return fetchPage(
      query.online === undefined ? found : found.where(isOnline(now), '=', query.online),
      { list: 'devices', direction: 'asc', by: { serial: 'text' } },
      query,
    );
  },
  read: ({ db, context, params }) =>
    described(db, {}, context.clock.now())
      .where('serial', '=', params.id)
      .executeTakeFirstOrThrow(() => notFound('device')),
  count({ db, context, query }) {
    const online = isOnline(context.clock.now());
    return devicesMatching(db, query)
      .select(sql<number>`count(*) filter (where ${online})`.as('online'))
      .select(sql<number>`count(*) filter (where not ${online})`.as('offline'))
      .executeTakeFirstOrThrow();
  },
});
