import { withRoom } from './growing';

const PAGE_ROWS = 256;

/** A list of numbers for each row, packed end to end in pages. As arrays, a million would take five times the memory. */
export class PackedLists<Values extends Int32Array | Uint16Array | Uint8Array> {
  private readonly pages: Values[] = [];
  /** Where each row's list ends in its page: in 16 bits, until a page is too long for them. */
  private ends: Uint16Array | Int32Array = new Uint16Array(0);
  private readonly allocate: (length: number) => Values;
  private readonly nothing: Values;
  /** Where a page lies while it is written. */
  private desk: Values;
  private pageOnDesk = 0;
  /** One more than the highest row. */
  rowCount = 0;

  constructor(allocate: (length: number) => Values) {
    this.allocate = allocate;
    this.nothing = this.desk = allocate(0);
  }

  pageOf(row: number): Values {
    return this.pages[Math.floor(row / PAGE_ROWS)] ?? this.nothing;
  }

  startOf(row: number): number {
    return row % PAGE_ROWS === 0 ? 0 : this.endOf(row - 1);
  }

  endOf(row: number): number {
    return this.ends[row] ?? 0;
  }

  lengthOf(row: number): number {
    return this.endOf(row) - this.startOf(row);
  }

  get(row: number): number[] {
    const values = [];
    for (let at = this.startOf(row); at < this.endOf(row); at++) values.push(this.pageOf(row)[at] ?? 0);
    return values;
  }

  includes(row: number, value: number): boolean {
    const page = this.pageOf(row);
    for (let at = this.startOf(row); at < this.endOf(row); at++) if (page[at] === value) return true;
    return false;
  }

  includesAny(row: number, values: Set<number>): boolean {
    const page = this.pageOf(row);
    for (let at = this.startOf(row); at < this.endOf(row); at++) if (values.has(page[at] ?? 0)) return true;
    return false;
  }

  equals(row: number, values: ArrayLike<number>): boolean {
    if (values.length !== this.lengthOf(row)) return false;
    const page = this.pageOf(row);
    const start = this.startOf(row);
    for (let place = 0; place < values.length; place++)
      if (page[start + place] !== values[place]) return false;
    return true;
  }

  set(row: number, values: ArrayLike<number>): void {
    const pageNumber = Math.floor(row / PAGE_ROWS);
    const nextPageRow = (pageNumber + 1) * PAGE_ROWS;
    const growth = values.length - this.lengthOf(row);
    const used = this.usedOf(pageNumber);
    if (used + growth > 0xffff && this.ends instanceof Uint16Array) this.ends = new Int32Array(this.ends);
    const ends = (this.ends = withRoom(this.ends, nextPageRow));

    const page = this.open(pageNumber, used + Math.max(growth, 0));
    page.copyWithin(this.endOf(row) + growth, this.endOf(row), used);
    page.set(values, this.startOf(row));
    for (let later = row; later < nextPageRow; later++) ends[later] = (ends[later] ?? 0) + growth;
    this.rowCount = Math.max(this.rowCount, row + 1);
  }

  private usedOf(pageNumber: number): number {
    return this.endOf((pageNumber + 1) * PAGE_ROWS - 1);
  }

  /** Moves a page to the desk, and puts away the one that was there with no room to spare. */
  private open(pageNumber: number, room: number): Values {
    if (pageNumber === this.pageOnDesk && room <= this.desk.length) return this.desk;
    this.pages[this.pageOnDesk] = this.desk.slice(0, this.usedOf(this.pageOnDesk)) as Values;
    if (room > this.desk.length) this.desk = this.allocate(room * 2);
    this.desk.set(this.pages[pageNumber] ?? this.nothing);
    this.pageOnDesk = pageNumber;
    return (this.pages[pageNumber] = this.desk);
  }
}
