import { type Block, type Column, type Figure, FIGURES } from './block';
import type { Cell } from './cells';
import type { Part, Slice } from './read';
import { addUp, NOWHERE, reroute, type Routed, type Sums } from './sums';

/** The merchants that have been met so far, each of which has a row of the sums. */
interface Met {
  count: number;
  rowOfMerchant: Int32Array;
  merchantAt: Int32Array;
}

function routeByMerchant({ block, sign }: Part, wantedCells: Uint8Array, met: Met): Routed {
  const { merchant, cell } = block;
  const { rowOfMerchant, merchantAt } = met;
  const [rows, targets] = [new Int32Array(cell.length), new Int32Array(cell.length)];
  let count = 0;
  for (let row = 0; row < cell.length; row++) {
    if (wantedCells[cell[row] ?? 0] === 0) continue;
    const number = merchant[row] ?? 0;
    let target = rowOfMerchant[number] ?? NOWHERE;
    if (target === NOWHERE) {
      target = rowOfMerchant[number] = ++met.count;
      merchantAt[target] = number;
    }
    rows[count] = row;
    targets[count++] = target;
  }
  return { block, sign, rows: rows.subarray(0, count), targets: targets.subarray(0, count) };
}

const RANKED_BY = ['volumeMinor', 'refundedMinor', 'failedCount'] as const;

/** Columns with a row for each merchant. A row may be all zeros, as row 0 always is. */
export interface MerchantSums {
  sums: Sums<(typeof RANKED_BY)[number]>;
  /** Every figure, for just these rows. They are numbered anew, from 1. */
  inFull(rows: number[]): Sums<Figure>;
  rowsWhere(holds: (row: number) => boolean): number[];
  idAt(row: number): string;
  rowOf(id: string): number;
}

/** Sums a slice of `merchants` over the wanted cells. */
export function sumByMerchant(
  { parts, keys: { merchants, cells } }: Slice,
  isWanted: (cell: Cell) => boolean,
): MerchantSums {
  const wanted = new Uint8Array(cells.count).map((_, cell) => Number(isWanted(cells.at(cell))));
  const [rowOfMerchant, merchantAt] = [new Int32Array(merchants.count), new Int32Array(merchants.count + 1)];
  const met = { count: 0, rowOfMerchant, merchantAt };
  const routed = parts.map((part) => routeByMerchant(part, wanted, met));

  return {
    sums: addUp(routed, met.count, RANKED_BY),
    inFull(rows) {
      const newRows = new Int32Array(met.count + 1);
      rows.forEach((row, index) => (newRows[row] = index + 1));
      const narrowed = routed.map((part) => reroute(part, newRows));
      return addUp(narrowed, rows.length, FIGURES);
    },
    rowsWhere(holds) {
      const rows = [];
      for (let row = 1; row <= met.count; row++) if (holds(row)) rows.push(row);
      return rows;
    },
    idAt: (row) => merchants.at(merchantAt[row] ?? 0),
    rowOf: (id) => rowOfMerchant[merchants.find(id)] ?? NOWHERE,
  };
}

function addCounts(counts: Int32Array, merchant: Column, column: Column, sign: number): void {
  for (let row = 0; row < column.length; row++) {
    const count = column[row] ?? 0;
    if (count === 0) continue;
    const number = merchant[row] ?? 0;
    counts[number] = (counts[number] ?? 0) + sign * count;
  }
}

type Count = 'txCount' | 'failedCount';

/** Counts payments in a slice of `merchants` over all its cells, by the merchant's number, on top of any `start`. */
export function countByMerchant({ parts, keys }: Slice, figure: Count, start?: Int32Array): Int32Array {
  const counts = new Int32Array(keys.merchants.count);
  if (start) counts.set(start.subarray(0, counts.length));
  for (const { block, sign } of parts) addCounts(counts, block.merchant, block[figure], sign);
  return counts;
}

/** The parts that turn the sum of one list into that of another. */
function changesBetween(before: Part[], after: Part[]): Part[] {
  const signs = new Map<Block, number>();
  for (const { block, sign } of before) signs.set(block, (signs.get(block) ?? 0) - sign);
  for (const { block, sign } of after) signs.set(block, (signs.get(block) ?? 0) + sign);
  return [...signs].flatMap(([block, sign]) => (sign === 0 ? [] : { block, sign }));
}

/** `countByMerchant` for a window that is asked for again and again. It reads only the blocks that came or went. */
export function runningCount(figure: Count): (slice: Slice) => Int32Array {
  let counted: Part[] = [];
  let counts: Int32Array | undefined;
  return ({ parts, keys }) => {
    counts = countByMerchant({ parts: changesBetween(counted, parts), keys }, figure, counts);
    counted = parts;
    return counts;
  };
}
