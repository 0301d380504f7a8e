import {
  ACCESS,
  type AdminUser,
  type CountedPage,
  formatDecimal,
  type ListedRefund,
  NO_ADMIN,
  type Page,
  type RefundFilters,
  type RefundMaker,
  type RefundQuery,
  type Transaction,
} from '@payments-admin/contract';
import { type Expression, sql } from 'kysely';
import type { Context } from '../../../core/context';
import { matching } from '../../../core/db/expressions';
import { wholeList } from '../../../core/db/paging';
import type { Db } from '../../../core/db/tables';
import { asText, exportCsv, inBatches } from '../../../core/exports/csv';
import { selectListedRefunds } from '../refund-read';
import { fileScope, maskedCard, wallClockIn } from './csv-columns';
import { fetchCountedPage, inRanges } from './newest-first';

function refundFilter(context: Context, filters: RefundFilters): Expression<boolean> {
  const { status, adminId, merchantId, currency } = filters;
  const orElsewhere = adminId?.includes(NO_ADMIN) ? sql`or refunds.admin_id is null` : sql``;
  return sql`${inRanges(context, 'refunds', filters)}
    and ${matching({ 'refunds.status': status, paymentMerchantId: merchantId, paymentCurrency: currency })}
    and (${matching({ 'refunds.adminId': adminId })} ${orElsewhere})`;
}

export const listRefunds = (context: Context, query: RefundQuery): Promise<CountedPage<ListedRefund>> =>
  fetchCountedPage(
    selectListedRefunds(context.db),
    { table: 'refunds', filter: refundFilter(context, query) },
    query,
  );

export async function listRefundMakers(db: Db): Promise<Page<RefundMaker>> {
  const makers = db
    .selectFrom('admins')
    .select(['id', 'name'])
    .where(sql<boolean>`exists (select from refunds where admin_id = admins.id)`)
    .orderBy('name');
  return wholeList(await makers.execute());
}

export function exportRefunds(context: Context, admin: AdminUser, filters: RefundFilters): Promise<Response> {
  const { timeZone } = context.settings;
  const wallClock = wallClockIn(timeZone);
  return exportCsv<ListedRefund & Pick<Transaction, 'cardLast4' | 'reference'>>(context, admin, {
    list: 'refunds',
    scope: fileScope(filters),
    audience: ACCESS.readTransactions,
    filters,
    read: (snapshot) =>
      inBatches(
        snapshot,
        selectListedRefunds(snapshot)
          .select(['transactions.cardLast4', 'transactions.reference'])
          .where(refundFilter(context, filters))
          .orderBy('refunds.createdAt', 'desc')
          .orderBy('refunds.id', 'desc'),
      ),
    columns: {
      'Refund ID': (row) => asText(row.id),
      "Platform's ID": (row) => asText(row.platformId),
      Time: (row) => wallClock(row.createdAt),
      'Time zone': () => timeZone,
      Status: (row) => row.status,
      Currency: (row) => row.currency,
      Amount: (row) => formatDecimal(row.amountMinor, row.currency),
      'Admin ID': (row) => row.adminId,
      'Made by': (row) => row.adminName,
      Reason: (row) => row.reason,
      "Platform's answer": (row) => row.detail,
      'Transaction ID': (row) => asText(row.transactionId),
      'Merchant ID': (row) => asText(row.merchantId),
      Merchant: (row) => row.merchantName,
      Card: maskedCard,
      Reference: (row) => asText(row.reference),
    },
  });
}
