import type { Column, Figure, Figures } from './block';
import type { Part } from './read';

export type Sums<Wanted extends Figure> = Record<Wanted, Float64Array>;

// Sums are numbered from 1, so that a new table sends every row nowhere.
export const NOWHERE = 0;

/** Which rows of a block are wanted, and which sum each of those goes to. */
export interface Routed extends Part {
  rows: Int32Array;
  targets: Int32Array;
}

/** `keys` has a value for each row, which `targetOfKey` turns into its sum's number. */
export function routeBy({ block, sign }: Part, keys: Column, targetOfKey: Int32Array): Routed {
  const [rows, targets] = [new Int32Array(keys.length), new Int32Array(keys.length)];
  let count = 0;
  for (let row = 0; row < keys.length; row++) {
    const target = targetOfKey[keys[row] ?? 0] ?? NOWHERE;
    if (target === NOWHERE) continue;
    rows[count] = row;
    targets[count++] = target;
  }
  return { block, sign, rows: rows.subarray(0, count), targets: targets.subarray(0, count) };
}

/** Sends routed rows on to other sums, or nowhere. */
export function reroute(part: Routed, newTargets: Int32Array): Routed {
  const kept = routeBy(part, part.targets, newTargets);
  return { ...kept, rows: kept.rows.map((index) => part.rows[index] ?? 0) };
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

export function addUp<Wanted extends Figure>(
  parts: Routed[],
  count: number,
  figures: readonly Wanted[],
): Sums<Wanted> {
  const sums = {} as Sums<Wanted>;
  for (const figure of figures) {
    sums[figure] = new Float64Array(count + 1);
    for (const part of parts) addColumn(sums[figure], part.block[figure], part);
  }
  return sums;
}

const totals = new WeakMap<Column, number>();

/** A column never changes, so it is added up once. */
export function totalOf(column: Column): number {
  const total = totals.get(column) ?? new Float64Array(column).reduce(addExactly, 0);
  totals.set(column, total);
  return total;
}

export function figuresAt<Wanted extends Figure>(sums: Sums<Wanted>, row: number): Pick<Figures, Wanted> {
  const figures = {} as Pick<Figures, Wanted>;
  for (const figure in sums) figures[figure] = sums[figure][row] ?? 0;
  return figures;
}
