import { type Column, type Figure, type Figures, sizeOf } from './block';
import type { Cell } from './keys';
import type { Slice } from './read';

// Sums are numbered from 1. Rows that are not wanted go to sum 0, which is quicker than passing over them.
const UNWANTED = 0;

function addColumn(sums: Float64Array, targets: Int32Array, column: Column, sign: number): void {
  for (let row = 0; row < targets.length; row++) {
    const target = targets[row] ?? UNWANTED;
    const value = sign * (column[row] ?? 0);
    const sum = (sums[target] ?? 0) + value;
    sums[target] = sum;
    const isRounded = Math.abs(sum) > Number.MAX_SAFE_INTEGER || Math.abs(value) > Number.MAX_SAFE_INTEGER;
    if (isRounded && target !== UNWANTED) throw new RangeError('A total is too large to give exactly');
  }
}

interface Routed {
  part: Slice['parts'][number];
  /** Which sum each of the block's rows goes to. */
  targets: Int32Array;
}

function addUp<Wanted extends Figure>(
  routed: Routed[],
  count: number,
  figures: readonly Wanted[],
): Record<Wanted, Float64Array> {
  const sums = {} as Record<Wanted, Float64Array>;
  for (const figure of figures) {
    sums[figure] = new Float64Array(count + 1);
    for (const { part, targets } of routed) addColumn(sums[figure], targets, part.block[figure], part.sign);
    sums[figure][UNWANTED] = 0;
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

function lookUp(table: Int32Array, column: Column): Int32Array {
  const found = new Int32Array(column.length);
  for (let row = 0; row < found.length; row++) found[row] = table[column[row] ?? 0] ?? UNWANTED;
  return found;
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
    const routed = parts.map((part) => ({ part, targets: lookUp(targetOfCell, part.block.cell) }));
    const sums = addUp(routed, groups.length, figures);
    groups.forEach((group, index) => group.sums.push(figuresAt(sums, index + 1)));
  }
  return groups;
}

/** Columns with a row for each merchant. A row may be all zeros, as row 0 always is. */
export interface MerchantSums<Wanted extends Figure> {
  sums: Record<Wanted, Float64Array>;
  rowsWhere(holds: (row: number) => unknown): number[];
  idAt(row: number): string;
  /** By the merchant's number. */
  rowOf(merchant: number): number;
}

/** Sums a slice of `merchants` over the wanted cells. */
export function sumByMerchant<Wanted extends Figure>(
  { parts, keys: { merchants, cells } }: Slice,
  figures: readonly Wanted[],
  isWanted?: (cell: Cell) => boolean,
): MerchantSums<Wanted> {
  const wanted = new Uint8Array(cells.count).map((_, cell) => Number(isWanted?.(cells.at(cell)) ?? true));
  const rowOfMerchant = new Int32Array(merchants.count);
  const merchantAt = [0];

  const routed = parts.map((part) => {
    const { merchant, cell } = part.block;
    const targets = new Int32Array(sizeOf(part.block));
    for (let row = 0; row < targets.length; row++) {
      const number = merchant[row] ?? 0;
      if (wanted[cell[row] ?? 0]) targets[row] = rowOfMerchant[number] ||= merchantAt.push(number) - 1;
    }
    return { part, targets };
  });
  const count = merchantAt.length - 1;
  return {
    sums: addUp(routed, count, figures),
    rowsWhere(holds) {
      const rows = [];
      for (let row = 1; row <= count; row++) if (holds(row)) rows.push(row);
      return rows;
    },
    idAt: (row) => merchants.at(merchantAt[row] ?? 0),
    rowOf: (merchant) => rowOfMerchant[merchant] ?? UNWANTED,
  };
}
