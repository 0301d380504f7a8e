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

export function totalOf(sums: Float64Array, rows: number[]): number {
  let total = 0;
  for (let index = 0; index < rows.length; index++) total = addExactly(total, sums[rows[index] ?? NOWHERE] ?? 0);
  return total;
}

export function figuresAt<Wanted extends Figure>(sums: Sums<Wanted>, row: number): Pick<Figures, Wanted> {
  const figures = {} as Pick<Figures, Wanted>;
  for (const figure in sums) figures[figure] = sums[figure][row] ?? 0;
  return figures;
}
