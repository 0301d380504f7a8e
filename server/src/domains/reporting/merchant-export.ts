import { ACCESS, type AdminUser, formatDecimal, type PlaceMerchant } from '@payments-admin/contract';
import type { Context } from '../../core/context';
import { asText, exportCsv } from '../../core/exports/csv';
import { placeReadings } from '../places/filter';
import { type MerchantScope, wholeRanking } from './merchant-ranking';
import { daysOf } from './periods';

/** A row for each merchant and no total, so that a column sums to the report's. */
export function exportMerchants(
  context: Context,
  admin: AdminUser,
  asked: { list: string; filters: object },
  scope: MerchantScope,
): Promise<Response> {
  const { currency, country, region, source = [] } = scope.filter;
  // A file of all England is not named Kent.
  const [place] = placeReadings({ country: country?.split(','), region });
  const { firstDay, lastDay } = daysOf(scope.window);
  const money = (minor: number): string => formatDecimal(minor, currency);
  return exportCsv<PlaceMerchant>(context, admin, {
    list: asked.list,
    scope: [
      scope.merchantIds && 'searched',
      country,
      place?.region ?? region,
      ...source,
      currency,
      firstDay,
      'to',
      lastDay,
    ],
    audience: ACCESS.dashboard,
    filters: { ...asked.filters, currency, firstDay, lastDay },
    read: (snapshot) => wholeRanking(snapshot, scope),
    columns: {
      'Merchant ID': (row) => asText(row.merchantId),
      Merchant: (row) => row.merchantName,
      Currency: () => currency,
      Volume: (row) => money(row.volumeMinor),
      Refunded: (row) => money(row.refundedMinor),
      'ISV earnings': (row) => money(row.isvEarningsMinor),
      Payments: (row) => row.txCount,
      'Payments without a fee': (row) => row.noFeeCount,
      ...(!scope.withMoneyOnly && { 'Failed payments': (row) => row.failedCount }),
      'First day': () => firstDay,
      'Last day': () => lastDay,
      'Time zone': () => scope.window.zone,
    },
  });
}
