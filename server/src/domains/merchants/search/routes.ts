import {
  ACCESS,
  anyOf,
  FoundMerchantOption,
  isAllowed,
  MerchantOptionQuery,
  MerchantPage,
  MerchantQuery,
  pageOf,
} from '@payments-admin/contract';
import type { Routes } from '../../../core/http/routing';
import { CountryInput } from '../../places/countries';
import { browseMerchants } from './browse';
import { searchAndCount, searchMerchants } from './search';

export const searchRoutes: Routes = (api, { db }) => {
  api.get(
    '/merchants',
    {
      config: { access: ACCESS.merchants },
      schema: {
        querystring: MerchantQuery.extend({ country: anyOf(CountryInput) }),
        response: { 200: MerchantPage },
      },
    },
    ({ query: { q, cursor, limit, ...filters } }) => {
      if (!q?.trim()) return browseMerchants(db, filters, { cursor, limit });
      const search = cursor === undefined ? searchAndCount : searchMerchants;
      return search(db, { q, filters, scope: 'everything', cursor, limit });
    },
  );

  api.get(
    '/merchant-options',
    {
      config: { access: ACCESS.pickMerchant },
      schema: { querystring: MerchantOptionQuery, response: { 200: pageOf(FoundMerchantOption) } },
    },
    async ({ actor, query: { q, ...page } }) => {
      const scope = isAllowed(actor.permissions, ACCESS.merchants) ? 'everything' : 'names';
      const { items, nextCursor } = await (q?.trim()
        ? searchMerchants(db, { q, filters: {}, scope, ...page })
        : browseMerchants(db, {}, page));
      const options = items.map(({ id, tradingName, country, match }) => ({
        id,
        name: tradingName,
        country,
        match,
      }));
      return { items: options, nextCursor };
    },
  );
};
