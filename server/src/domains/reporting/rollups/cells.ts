import type { TransactionSource } from '@payments-admin/contract';
import { sql } from 'kysely';

/** What figures can be split by, besides the merchant. A null country or region is not known. */
export interface Cell {
  source: TransactionSource;
  currency: string;
  country: string | null;
  region: string | null;
  /** The same for all sources of one currency, country and region. */
  placeKey: string;
}

export const cellKey = sql`concat(source, E'\t', currency, E'\t', country, E'\t', region)`;

export function readCell(key: string): Cell {
  const [source = '', currency = '', country, ...region] = key.split('\t');
  return {
    source: source as TransactionSource,
    currency,
    country: country || null,
    region: region.join('\t') || null,
    placeKey: key.slice(source.length + 1),
  };
}
