import type { Period, TransactionSource } from '@payments-admin/contract';
import type { OptionalTime, Time } from '../../core/db/columns';
import type { Grain } from './rollups/buckets';
import type { Figures } from './figures';

/** What figures can be split by. A null country or region is not known. */
export interface Cell {
  currency: string;
  country: string | null;
  region: string | null;
  source: TransactionSource;
}

declare module '../../core/db/tables' {
  interface Tables {
    placeRollups: Figures &
      Omit<Cell, 'source'> & {
        /** `ever` has a single bucket, split only by currency. */
        grain: Grain | 'ever';
        bucket: Time;
        /** Null in the row that sums all sources. */
        source: TransactionSource | null;
        shard: number;
      };
    /** A period's `merchantRollups` hold every payment made since this time. */
    trailingStarts: { period: Period; since: Time };
    merchantRollups: Figures & Cell & { period: Period; merchantId: string };
    /** A merchant without a captured payment has no row, or nulls. */
    merchantCaptures: { merchantId: string; firstCapturedAt: OptionalTime; lastCapturedAt: OptionalTime };
    subscriptionKinds: { planId: string; addOnIds: string[]; couponId: string | null; holders: number };
  }
}
