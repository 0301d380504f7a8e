import type { TransactionSource } from '@payments-admin/contract';
import { type RawBuilder, sql } from 'kysely';
import { matching } from '../../core/db/expressions';
import { inPlace } from '../places/filter';

/** Which payments a report is about. A country or region is as a user would give it. */
export interface CellFilter {
  currency?: string;
  source?: TransactionSource[];
  country?: string;
  region?: string;
}

/** Holds for `transactions` and for the rollups alike. */
export const inCells = ({ currency, source, country, region }: CellFilter): RawBuilder<boolean> =>
  sql`${matching({ currency, source })} and ${inPlace({ country: country?.split(','), region })}`;
