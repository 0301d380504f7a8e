import {
  ACCESS,
  type AdminUser,
  type CountedPage,
  formatDecimal,
  maskCardNumbers,
  type Transaction,
  type TransactionFilters,
  type TransactionQuery,
} from '@payments-admin/contract';
import { sql } from 'kysely';
import type { Context } from '../../../core/context';
import { matching } from '../../../core/db/expressions';
import { asText, exportCsv, inBatches } from '../../../core/exports/csv';
import { inReportedPlace } from '../../reporting/other-regions';
import { searchConditions } from '../search/conditions';
import { selectTransactions } from '../transactions';
import { fileScope, maskedCard, wallClockIn } from './csv-columns';
import { fetchCountedPage, inRanges } from './newest-first';

async function matchesOf(context: Context, filters: TransactionFilters) {
  const { status, source, merchantId, currency } = filters;
  const filter = sql<boolean>`${inRanges(context, 'transactions', filters)}
    and ${matching({ 'transactions.status': status, 'transactions.currency': currency, merchantId, source })}
    and ${await inReportedPlace(context, filters, 'transactions')}`;
  return {
    table: 'transactions',
    filter,
    alternatives: await searchConditions(context.db, filters.q),
  } as const;
}

export const listTransactions = async (
  context: Context,
  query: TransactionQuery,
): Promise<CountedPage<Transaction>> =>
  fetchCountedPage(selectTransactions(context.db), await matchesOf(context, query), query);

export async function exportTransactions(
  context: Context,
  admin: AdminUser,
  filters: TransactionFilters,
): Promise<Response> {
  const { timeZone } = context.settings;
  const wallClock = wallClockIn(timeZone);
  const { filter, alternatives } = await matchesOf(context, filters);
  return exportCsv<Transaction>(context, admin, {
    list: 'transactions',
    scope: [filters.q && 'searched', ...fileScope(filters)],
    audience: ACCESS.readTransactions,
    filters: { ...filters, q: filters.q && maskCardNumbers(filters.q) },
    read: (snapshot) =>
      inBatches(
        snapshot,
        selectTransactions(snapshot)
          .where((eb) => eb.and([filter, eb.or(alternatives)]))
          .orderBy('transactions.createdAt', 'desc')
          .orderBy('transactions.id', 'desc'),
      ),
    columns: {
      'Transaction ID': (row) => asText(row.id),
      Time: (row) => wallClock(row.createdAt),
      'Time zone': () => timeZone,
      'Merchant ID': (row) => asText(row.merchantId),
      Merchant: (row) => row.merchantName,
      Source: (row) => row.source,
      Status: (row) => row.status,
      Currency: (row) => row.currency,
      Amount: (row) => formatDecimal(row.amountMinor, row.currency),
      Refunded: (row) => formatDecimal(row.refundedMinor, row.currency),
      'ISV fee': (row) => (row.isvFeeMinor === null ? null : formatDecimal(row.isvFeeMinor, row.currency)),
      'Card brand': (row) => row.cardBrand,
      Card: maskedCard,
      Reference: (row) => asText(row.reference),
      'Decline code': (row) => asText(row.declineCode),
      Country: (row) => row.country,
      Region: (row) => row.region,
    },
  });
}
