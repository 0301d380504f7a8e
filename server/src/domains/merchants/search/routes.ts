import { ACCESS, anyOf, isAllowed, MerchantQuery, searchEndpoints } from '@payments-admin/contract';
import { serve } from '../../../core/http/serve';
import { CountryInput } from '../../places/countries';
import { browseMerchants } from './browse';
import { searchAndCount, searchMerchants } from './search';

// Only the server carries the data to read a country by its name.
const listMerchants = {
  ...searchEndpoints.listMerchants,
  query: MerchantQuery.extend({ country: anyOf(CountryInput) }),
};

export const searchRoutes = serve(
  { ...searchEndpoints, listMerchants },
  {
    listMerchants({ db, query: { q, cursor, limit, ...filters } }) {
      if (!q?.trim()) return browseMerchants(db, filters, { cursor, limit });
      const search = cursor === undefined ? searchAndCount : searchMerchants;
      return search(db, { q, filters, scope: 'everything', cursor, limit });
    },
    async listOptions({ db, actor, query: { q, ...page } }) {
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
  },
);
