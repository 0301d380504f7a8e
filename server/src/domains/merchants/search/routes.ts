import { anyOf, MerchantQuery, searchEndpoints } from '@payments-admin/contract';
import { serve } from '../../../core/http/serve';
import { CountryInput } from '../../places/countries';
import { browseMerchants } from './browse';
import { scopeOf, searchMerchants } from './search';
import { findSimilar } from './similar';

// Only the server carries the data to read a country by its name.
const listMerchants = {
  ...searchEndpoints.listMerchants,
  query: MerchantQuery.extend({ country: anyOf(CountryInput) }),
};

export const searchRoutes = serve(
  { ...searchEndpoints, listMerchants },
  {
    listMerchants({ context, query: { q, cursor, limit, ...filters } }) {
      if (!q?.trim()) return browseMerchants(context, filters, { cursor, limit });
      return searchMerchants(context, { q, filters, scope: 'everything', cursor, limit });
    },
    async listOptions({ context, actor, query: { q, ...page } }) {
      const { items, nextCursor, indexing } = await (q?.trim()
        ? searchMerchants(context, { q, scope: scopeOf(actor), ...page })
        : browseMerchants(context, {}, page));
      const options = items.map(({ id, tradingName, country, match }) => ({
        id,
        name: tradingName,
        country,
        match,
      }));
      return { items: options, nextCursor, indexing };
    },
    listSimilar: ({ context, query }) => findSimilar(context, query),
  },
);
