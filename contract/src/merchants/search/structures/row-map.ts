import { withRoom } from './growing';

export type Visit = (row: number) => void;

/** A set of row numbers, at a bit each. */
export class RowSet {
  private bits: Int32Array = new Int32Array(0);
  size = 0;

  has(row: number): boolean {
    return row >> 5 < this.bits.length && ((this.bits[row >> 5] ?? 0) & (1 << row)) !== 0;
  }

  add(row: number): void {
    if (this.has(row)) return;
    if (row >> 5 >= this.bits.length) this.bits = withRoom(this.bits, (row >> 5) + 1);
    this.bits[row >> 5] = (this.bits[row >> 5] ?? 0) | (1 << row);
    this.size++;
  }

  clear(): this {
    if (this.size > 0) this.bits.fill(0);
    this.size = 0;
    return this;
  }

  /** From the highest row down. */
  forEach(visit: Visit): void {
    for (let at = this.bits.length - 1; at >= 0; at--) visitBits(this.bits[at] ?? 0, at * 32, visit);
  }
}

export function visitBits(bits: number, firstRow: number, visit: Visit): void {
  while (bits !== 0) {
    const highest = 31 - Math.clz32(bits);
    bits ^= 1 << highest;
    visit(firstRow + highest);
  }
}

/** An integer for each row of a set. Unlike a `Map`, it takes half a million rows in a millisecond or two. */
export class RowMap extends RowSet {
  private values: Int32Array = new Int32Array(0);

  /** Zero for a row that it lacks. */
  get(row: number): number {
    return this.has(row) ? (this.values[row] ?? 0) : 0;
  }

  set(row: number, value: number): void {
    this.add(row);
    if (row >= this.values.length) this.values = withRoom(this.values, row + 1);
    this.values[row] = value;
  }

  addBits(row: number, bits: number): void {
    if (this.has(row)) this.values[row] = (this.values[row] ?? 0) | bits;
    else this.set(row, bits);
  }

  rowOfHighest(): number {
    let best = 0;
    this.forEach((row) => this.get(row) > this.get(best) && (best = row));
    return best;
  }
}
