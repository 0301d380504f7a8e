import type {
  AdminUser,
  EarningsFigures,
  EarningsFilters,
  EarningsPage,
  EarningsQuery,
} from '@payments-admin/contract';
import type { Context } from '../../core/context';
import { matchingMerchantIds } from '../merchants/search/matching-merchants';
import { exportMerchants } from './merchant-export';
import {
  type MerchantScope,
  merchantScope,
  pageOfRanking,
  type Ranking,
  readRanking,
} from './merchant-ranking';
import { currenciesInUse } from './place-activity';
import { totalOf } from './rollups/sums';

async function earningsScope(
  context: Context,
  admin: AdminUser,
  query: EarningsFilters,
): Promise<MerchantScope> {
  const merchantIds = query.q ? await matchingMerchantIds(context, admin, query.q) : undefined;
  return { ...merchantScope(context, query), withMoneyOnly: true, merchantIds };
}

const totalsOf = ({ merchants: { sums }, rows }: Ranking): EarningsFigures => ({
  volumeMinor: totalOf(sums.volumeMinor, rows),
  txCount: totalOf(sums.txCount, rows),
  refundedMinor: totalOf(sums.refundedMinor, rows),
  isvEarningsMinor: totalOf(sums.isvEarningsMinor, rows),
  noFeeCount: totalOf(sums.noFeeCount, rows),
});

export async function listEarnings(
  context: Context,
  admin: AdminUser,
  query: EarningsQuery,
): Promise<EarningsPage> {
  const ranking = await readRanking(context.db, await earningsScope(context, admin, query));
  return {
    ...(await pageOfRanking(context.db, 'earnings', ranking, query)),
    currencies: currenciesInUse(ranking.ever, context.settings),
    totals: query.cursor === undefined ? totalsOf(ranking) : undefined,
  };
}

export const exportEarnings = async (
  context: Context,
  admin: AdminUser,
  filters: EarningsFilters,
): Promise<Response> =>
  exportMerchants(
    context,
    admin,
    { list: 'earnings', filters },
    await earningsScope(context, admin, filters),
  );
