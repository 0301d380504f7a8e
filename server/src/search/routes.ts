import {
  ACCESS,
  Merchant,
  MerchantOption,
  MerchantOptionQuery,
  MerchantQuery,
  pageOf,
} from '@payments-admin/contract';
import { type RawBuilder, sql } from 'kysely';
import { matching } from '../db/expressions';
import { fetchPage, type ListOrder } from '../db/paging';
import type { Routes } from '../http/routing';
import { selectMerchants } from '../merchants/read';

const NEWEST_FIRST: ListOrder = {
  list: 'merchants',
  direction: 'desc',
  by: { 'merchants.createdAt': 'timestamptz', 'merchants.id': 'text' },
};

function contains(columns: string[], q = ''): RawBuilder<boolean> {
  const text = sql`concat_ws(' ', ${sql.join(columns.map((column) => sql.ref(column)))})`;
  return sql`strpos(lower(${text}), lower(${q.replaceAll('\0', '\ufffd').trim()})) > 0`;
}

export const searchRoutes: Routes = (api, { db }) => {
  const names = ['merchants.id', 'legalName', 'tradingName'];

  api.get(
    '/merchants',
    {
      config: { access: ACCESS.merchants },
      schema: { querystring: MerchantQuery, response: { 200: pageOf(Merchant) } },
    },
    ({ query }) => {
      const { q, status, plan, kyc, country } = query;
      const found = selectMerchants(db)
        .where(matching({ status, planId: plan, kycStatus: kyc, country }))
        .where(contains([...names, 'email', 'phone'], q));
      return fetchPage(found, NEWEST_FIRST, query);
    },
  );

  api.get(
    '/merchant-options',
    {
      config: { access: ACCESS.pickMerchant },
      schema: { querystring: MerchantOptionQuery, response: { 200: pageOf(MerchantOption) } },
    },
    ({ query }) => {
      const found = db
        .selectFrom('merchants')
        .select(['id', 'tradingName as name', 'country'])
        .where(contains(names, query.q));
      return fetchPage(found, NEWEST_FIRST, query);
    },
  );
};
