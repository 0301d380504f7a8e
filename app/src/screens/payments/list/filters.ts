import {
  Currency,
  RecordId,
  ReportPeriod,
  requiredText,
  TransactionSource,
  TransactionStatus,
} from '@payments-admin/contract';
import { z } from 'zod';
import { readListParam, readParam } from '@/lib/link-params';

type FilterName =
  | 'q'
  | 'source'
  | 'status'
  | 'merchantId'
  | 'period'
  | 'firstDay'
  | 'lastDay'
  | 'currency'
  | 'country'
  | 'region';

/** The filters as a link holds them. */
export type FilterParams = { [Name in FilterName]?: string };

export const Day = z.iso.date();
const Place = requiredText(100);

export const readFilters = (params: FilterParams = {}) => ({
  q: params.q || undefined,
  source: readListParam(TransactionSource, params.source),
  status: readListParam(TransactionStatus, params.status),
  merchantId: readListParam(RecordId, params.merchantId),
  period: readParam(ReportPeriod, params.period),
  firstDay: readParam(Day, params.firstDay),
  lastDay: readParam(Day, params.lastDay),
  currency: readListParam(Currency, params.currency),
  country: readListParam(Place, params.country),
  region: readParam(Place, params.region),
});

export type TransactionFilters = ReturnType<typeof readFilters>;

export interface FilterProps {
  filters: TransactionFilters;
  onChange(change: FilterParams): void;
}
