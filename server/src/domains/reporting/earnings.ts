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
import { addExactly, totalOf } from './rollups/sums';

async function earningsScope(
  context: Context,
  admin: AdminUser,
  query: EarningsFilters,
): Promise<MerchantScope> {
  const merchantIds = query.q ? await matchingMerchantIds(context, admin, query.q) : undefined;
  return { ...merchantScope(context, query), withMoneyOnly: true, merchantIds };
}

function totalsOf({ scope, merchants, rows, slice }: Ranking): EarningsFigures {
  // Without a search every row of every block counts, whoever's it is.
  const parts = scope.merchantIds ? [{ block: merchants.inFull(rows), sign: 1 }] : slice.parts;
  const total = (figure: keyof EarningsFigures): number =>
    parts.map(({ block, sign }) => sign * totalOf(block[figure])).reduce(addExactly, 0);
  return {
    volumeMinor: total('volumeMinor'),
    txCount: total('txCount'),
    refundedMinor: total('refundedMinor'),
    isvEarningsMinor: total('isvEarningsMinor'),
    noFeeCount: total('noFeeCount'),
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
