import {
  AmountBound,
  Currency,
  RecordId,
  type RefundFilters,
  RefundStatus,
  ReportPeriod,
  requiredText,
  TimestampInput,
  type TransactionFilters,
  TransactionSource,
  TransactionStatus,
} from '@payments-admin/contract';
import { z } from 'zod';
import { readListParam, readParam } from '@/lib/link-params';

/** The filters as a link holds them. */
export type FilterParams<Filters = TransactionFilters & RefundFilters> = { [Name in keyof Filters]?: string };

export const Day = z.iso.date();
const Place = requiredText(100);

const readLedgerFilters = (params: FilterParams) => ({
  merchantId: readListParam(RecordId, params.merchantId),
  currency: readListParam(Currency, params.currency),
  minAmountMinor: readParam(AmountBound, params.minAmountMinor || undefined),
  maxAmountMinor: readParam(AmountBound, params.maxAmountMinor || undefined),
  period: readParam(ReportPeriod, params.period),
  firstDay: readParam(Day, params.firstDay),
  lastDay: readParam(Day, params.lastDay),
  from: readParam(TimestampInput, params.from),
  to: readParam(TimestampInput, params.to),
});

export const readPaymentFilters = (params: FilterParams = {}) => ({
  ...readLedgerFilters(params),
  q: params.q || undefined,
  source: readListParam(TransactionSource, params.source),
  status: readListParam(TransactionStatus, params.status),
  country: readListParam(Place, params.country),
  region: readParam(Place, params.region),
});

export const readRefundFilters = (params: FilterParams = {}) => ({
  ...readLedgerFilters(params),
  status: readListParam(RefundStatus, params.status),
  adminId: readListParam(RecordId, params.adminId),
});

export interface FilterProps<Filters = ReturnType<typeof readLedgerFilters>> {
  filters: Filters;
  onChange(change: FilterParams): void;
}

/** A filter that only one of the lists has. */
export interface OwnFilter {
  name: keyof FilterParams;
  chosen: string[];
  labelOf(value: string): string;
  /** Left out where only a link can set it. */
  picker?: { title: string; values: readonly string[] };
}
