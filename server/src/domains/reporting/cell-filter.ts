import { OTHER_REGIONS, type TransactionSource } from '@payments-admin/contract';
import { placeTest } from '../places/filter';
import { foldedTest } from './other-regions';
import type { Cell } from './rollups/cells';
import type { Slice } from './rollups/read';

/** Which payments a report is about. A country or region is as a user would give it. */
export interface CellFilter {
  currency?: string;
  source?: TransactionSource[];
  country?: string;
  region?: string;
}

/** `ever` answers `PLACES_EVER`. */
export function cellTest(
  { currency, source, country, region }: CellFilter,
  ever: Slice,
): (cell: Cell) => boolean {
  const isFolded = region === OTHER_REGIONS ? foldedTest(ever) : undefined;
  const isInPlace = placeTest({ country: country?.split(','), region: isFolded ? undefined : region });
  return (cell) =>
    (!currency || cell.currency === currency) &&
    (!source || source.includes(cell.source)) &&
    isInPlace(cell) &&
    (!isFolded || isFolded(cell));
}
