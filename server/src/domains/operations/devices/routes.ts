import { ACCESS, Device, DeviceCounts, DeviceFilters, DeviceQuery } from '@payments-admin/contract';
import { sql } from 'kysely';
import type { z } from 'zod';
import { containing, matching } from '../../../core/db/expressions';
import { fetchPage } from '../../../core/db/paging';
import type { Routes } from '../../../core/http/routing';
import { routeOptions } from '../../../core/records/route-options';
import { notFound } from '../../../core/refusal';
import { isOnline } from './online';

export const deviceRoutes: Routes = (api, { db, clock }) => {
  const route = routeOptions(db, { table: 'devices', thing: 'device', audience: ACCESS.operations }, Device);

  const devicesMatching = ({ q, merchantId }: z.infer<typeof DeviceFilters>) =>
    db.selectFrom('devices').where(matching({ merchantId })).where(containing(q, 'serial'));

  const described = (filters: z.infer<typeof DeviceFilters>, now: Date) =>
    devicesMatching(filters)
      .innerJoin('merchants', 'merchants.id', 'devices.merchantId')
      .select(['serial as id', 'serial', 'merchantId', 'tradingName as merchantName', 'lastSeenAt'])
      .select(isOnline(now).as('online'));

  api.get('/devices', route.list(DeviceQuery), ({ query }) => {
    const now = clock.now();
    const found = described(query, now);
    return fetchPage(
      query.online === undefined ? found : found.where(isOnline(now), '=', query.online),
      { list: 'devices', direction: 'asc', by: { serial: 'text' } },
      query,
    );
  });

  api.get('/devices/:id', route.read, ({ params }) =>
    described({}, clock.now())
      .where('serial', '=', params.id)
      .executeTakeFirstOrThrow(() => notFound('device')),
  );

  api.get(
    '/device-counts',
    { config: route.read.config, schema: { querystring: DeviceFilters, response: { 200: DeviceCounts } } },
    ({ query }) => {
      const online = isOnline(clock.now());
      return devicesMatching(query)
        .select(sql<number>`count(*) filter (where ${online})`.as('online'))
        .select(sql<number>`count(*) filter (where not ${online})`.as('offline'))
        .executeTakeFirstOrThrow();
    },
  );
};
