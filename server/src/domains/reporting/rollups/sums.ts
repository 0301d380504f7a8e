import { type Column, type Figure, FIGURES, type Figures } from './block';
import type { Cell } from './cells';
import type { Part, Slice } from './read';

// Sums are numbered from 1, so that a new table sends every row nowhere.
const NOWHERE = 0;

/** Which rows of a block are wanted, and which sum each of those goes to. */
interface Routed extends Part {
  rows: Int32Array;
  targets: Int32Array;
}

export function addExactly(total: number, more: number): number {
  if (Math.abs(total + more) > Number.MAX_SAFE_INTEGER || Math.abs(more) > Number.MAX_SAFE_INTEGER)
    throw new RangeError('A total is too large to give exactly');
  return total + more;
}

function addColumn(sums: Float64Array, column: Column, { rows, targets, sign }: Routed): void {
  for (let index = 0; index < rows.length; index++) {
    const value = column[rows[index] ?? 0] ?? 0;
    if (value === 0) continue;
    const target = targets[index] ?? NOWHERE;
    sums[target] = addExactly(sums[target] ?? 0, sign * value);
  }
}

function addUp<Wanted extends Figure>(
  parts: Routed[],
  count: number,
  figures: readonly Wanted[],
): Record<Wanted, Float64Array> {
  const sums = {} as Record<Wanted, Float64Array>;
  for (const figure of figures) {
    sums[figure] = new Float64Array(count + 1);
    for (const part of parts) addColumn(sums[figure], part.block[figure], part);
  }
  return sums;
}

export function figuresAt<Wanted extends Figure>(
  sums: Record<Wanted, Float64Array>,
  row: number,
): Pick<Figures, Wanted> {
  const figures = {} as Pick<Figures, Wanted>;
  for (const figure in sums) figures[figure] = sums[figure][row] ?? 0;
  return figures;
}

function routeByCell({ block, sign }: Part, targetOfCell: Int32Array): Routed {
  const { cell } = block;
  const [rows, targets] = [new Int32Array(cell.length), new Int32Array(cell.length)];
  let count = 0;
  for (let row = 0; row < cell.length; row++) {
    const target = targetOfCell[cell[row] ?? 0] ?? NOWHERE;
    rows[count] = row;
    targets[count] = target;
    // An unwanted row is written over, which is quicker than a branch that cannot be foreseen.
    count += Math.sign(target);
  }
  return { block, sign, rows: rows.subarray(0, count), targets };
}

export interface CellGroup<Wanted extends Figure> {
  key: string;
  /** One of its cells. */
  cell: Cell;
  /** One for each slice. */
  sums: Pick<Figures, Wanted>[];
}

/** Sums slices of one reading over the cells that share a key, leaving out those with none. A group may be all zeros. */
export function sumByCell<Wanted extends Figure>(
  slices: Slice[],
  figures: readonly Wanted[],
  keyOf: (cell: Cell) => string | undefined,
): CellGroup<Wanted>[] {
  const cells = slices[0]?.keys.cells;
  if (!cells) return [];
  const groups: CellGroup<Wanted>[] = [];
  const targetOfKey = new Map<string, number>();
  const targetOfCell = new Int32Array(cells.count);
  for (let number = 0; number < targetOfCell.length; number++) {
    const cell = cells.at(number);
    const key = keyOf(cell);
    if (key === undefined) continue;
    let target = targetOfKey.get(key);
    if (!target) targetOfKey.set(key, (target = groups.push({ key, cell, sums: [] })));
    targetOfCell[number] = target;
  }

  for (const { parts } of slices) {
    const routed = parts.map((part) => routeByCell(part, targetOfCell));
    const sums = addUp(routed, groups.length, figures);
    groups.forEach((group, index) => group.sums.push(figuresAt(sums, index + 1)));
  }
  return groups;
}

/** Sends each row to its merchant's sum instead. A merchant that is met for the first time gets the next one. */
function routeByMerchant(
  { block, rows, targets }: Routed,
  rowOfMerchant: Int32Array,
  merchantAt: number[],
): void {
  const { merchant } = block;
  for (let index = 0; index < rows.length; index++) {
    const number = merchant[rows[index] ?? 0] ?? 0;
    targets[index] = rowOfMerchant[number] ||= merchantAt.push(number) - 1;
  }
}

/** Columns with a row for each merchant. A row may be all zeros, as row 0 always is. */
export interface MerchantSums {
  sums: Record<Figure, Float64Array>;
  rowsWhere(holds: (row: number) => unknown): number[];
  idAt(row: number): string;
  rowOf(id: string): number;
}

/** Sums a slice of `merchants` over the wanted cells. */
export function sumByMerchant(
  { parts, keys: { merchants, cells } }: Slice,
  isWanted: (cell: Cell) => boolean,
): MerchantSums {
  const wanted = new Int32Array(cells.count).map((_, cell) => Number(isWanted(cells.at(cell))));
  const routed = parts.map((part) => routeByCell(part, wanted));
  const rowOfMerchant = new Int32Array(merchants.count);
  const merchantAt = [0];
  for (const part of routed) routeByMerchant(part, rowOfMerchant, merchantAt);

  return {
    sums: addUp(routed, merchantAt.length - 1, FIGURES),
    rowsWhere(holds) {
      const rows = [];
      for (let row = 1; row < merchantAt.length; row++) if (holds(row)) rows.push(row);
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

/** Counts payments in a slice of `merchants` over all its cells, by the merchant's number. */
export function countByMerchant({ parts, keys }: Slice, figure: 'txCount' | 'failedCount'): Int32Array {
  const counts = new Int32Array(keys.merchants.count);
  for (const { block, sign } of parts) addCounts(counts, block.merchant, block[figure], sign);
  return counts;
}
