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
import { addExactly } from './rollups/sums';

async function earningsScope(
  context: Context,
  admin: AdminUser,
  query: EarningsFilters,
): Promise<MerchantScope> {
  const merchantIds = query.q ? await matchingMerchantIds(context, admin, query.q) : undefined;
  return { ...merchantScope(context, query), withMoneyOnly: true, merchantIds };
}

function totalsOf({ merchants: { sums }, rows }: Ranking): EarningsFigures {
  function total(column: Float64Array): number {
    let sum = 0;
    for (const row of rows) sum = addExactly(sum, column[row] ?? 0);
    return sum;
  }
  return {
    volumeMinor: total(sums.volumeMinor),
    txCount: total(sums.txCount),
    refundedMinor: total(sums.refundedMinor),
    isvEarningsMinor: total(sums.isvEarningsMinor),
    noFeeCount: total(sums.noFeeCount),
  };
}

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
