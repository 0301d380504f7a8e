import { withRoom } from './growing';

export type Visit = (row: number) => void;

/** Where to look: in a set of rows, or in all from this one up. */
export type Among = RowSet | number;
export const EVERY_ROW = 0;

/** Visits the rows that a look-up finds. Those below `lowest`, or not wanted, are not even read. */
export interface Seeker {
  lowest?: number;
  isWanted?: (row: number) => boolean;
  visit: Visit;
}

const NO_ROW = 1 << 29;

const highestBitOf = (bits: number): number => 31 - Math.clz32(bits);

export function visitBits(bits: number, firstRow: number, visit: Visit): void {
  for (; bits !== 0; bits ^= 1 << highestBitOf(bits)) visit(firstRow + highestBitOf(bits));
}

/** A set of row numbers, at a bit each. */
export class RowSet {
  protected bits: Int32Array = new Int32Array(0);
  size = 0;
  lowest = NO_ROW;

  has(row: number): boolean {
    return row >> 5 < this.bits.length && ((this.bits[row >> 5] ?? 0) & (1 << row)) !== 0;
  }

  /** Says whether the row is new. */
  add(row: number): boolean {
    if (row >> 5 >= this.bits.length) this.bits = withRoom(this.bits, (row >> 5) + 1);
    const before = this.bits[row >> 5] ?? 0;
    if (before & (1 << row)) return false;
    this.bits[row >> 5] = before | (1 << row);
    this.size++;
    if (row < this.lowest) this.lowest = row;
    return true;
  }

  clear(): this {
    this.bits.fill(0, this.lowest >> 5);
    [this.size, this.lowest] = [0, NO_ROW];
    return this;
  }

  /** From the highest row down. */
  forEach(visit: Visit): void {
    const { bits } = this;
    for (let at = bits.length - 1, last = this.lowest >> 5; at >= last; at--)
      if (bits[at] !== 0) visitBits(bits[at] ?? 0, at * 32, visit);
  }
}

/** An integer for each row of a set. Unlike a `Map`, it takes half a million rows in a few milliseconds. */
export class RowMap extends RowSet {
  private values: Int32Array = new Int32Array(0);

  /** Zero for a row that it lacks. */
  get(row: number): number {
    return this.has(row) ? (this.values[row] ?? 0) : 0;
  }

  set(row: number, value: number): void {
    this.open(row);
    this.values[row] = value;
  }

  addBits(row: number, bits: number): void {
    const held = this.open(row) ? 0 : (this.values[row] ?? 0);
    this.values[row] = held | bits;
  }

  forEachEntry(visit: (row: number, value: number) => void): void {
    this.forEach((row) => visit(row, this.values[row] ?? 0));
  }

  rowOfHighest(): number {
    let best = { row: 0, value: 0 };
    this.forEachEntry((row, value) => value > best.value && (best = { row, value }));
    return best.row;
  }

  /** Says whether the row is new, and its value therefore left over from another use. */
  private open(row: number): boolean {
    if (row >= this.values.length) this.values = withRoom(this.values, row + 1);
    return this.add(row);
  }
}
