import type {
  AdminUser,
  PlaceMerchantFilters,
  PlaceMerchantPage,
  PlaceMerchantQuery,
} from '@payments-admin/contract';
import type { Context } from '../../core/context';
import { exportMerchants } from './merchant-export';
import { merchantScope, pageOfRanking, readRanking } from './merchant-ranking';

export async function listPlaceMerchants(
  context: Context,
  query: PlaceMerchantQuery,
): Promise<PlaceMerchantPage> {
  const ranking = await readRanking(context.db, merchantScope(context, query));
  return pageOfRanking(context.db, 'place merchants', ranking, query);
}

export const exportPlaceMerchants = (
  context: Context,
  admin: AdminUser,
  filters: PlaceMerchantFilters,
): Promise<Response> =>
  exportMerchants(context, admin, { list: 'place-merchants', filters }, merchantScope(context, filters));
