import { PackedLists } from './packed-lists';
import { type Among, RowSet, type Visit } from './row-map';

/** Looking up a row or a key takes as long as passing over this many of a key's rows. */
const LOOK_UP_COST = 24;
const MOST_KEYS_COUNTED = 1000;

// A search asks for the same keys in each field and stage.
const setsOfKeys = new WeakMap<number[], Set<number>>();

/**
 * Each row's keys, and the rows that have each key. The second is sorted out of the first in one go, and rows that
 * are edited after that are listed apart until there are enough of them to sort again.
 */
export class Postings {
  readonly keys = new PackedLists((length) => new Int32Array(length));
  private highestKey = 0;
  private keyCount = 0;

  /** The rows of bucket `b` are `rows[starts[b]]` up to `rows[starts[b + 1]]`, highest first. */
  private sorted = { starts: new Int32Array(2), rows: new Int32Array(0), sharesBuckets: false };
  private readonly edited = new RowSet();
  /** Undefined once so many are edited that they must be sorted in. */
  private editedByKey: Map<number, number[]> | undefined = new Map();

  set(row: number, keys: number[]): void {
    if (this.keys.equals(row, keys)) return;
    if (this.edited.size > 500 + this.keys.rowCount / 32) this.editedByKey = undefined;
    if (this.edited.has(row)) {
      for (const key of this.keys.get(row)) {
        const rows = this.editedByKey?.get(key);
        rows?.splice(rows.indexOf(row), 1);
        if (rows?.length === 0) this.editedByKey?.delete(key);
      }
    }
    for (const key of keys) {
      if (!this.editedByKey?.get(key)?.push(row)) this.editedByKey?.set(key, [row]);
      this.highestKey = Math.max(this.highestKey, key);
    }
    this.edited.add(row);
    this.keyCount += keys.length - this.keys.lengthOf(row);
    this.keys.set(row, keys);
  }

  /** Visits the rows that have any of the keys, some of them more than once. */
  forEachRow(keys: number[], among: Among, visit: Visit): void {
    const [only, lowest] = typeof among === 'number' ? [undefined, among] : [among, among.lowest];
    if (only && this.isQuickerByRow(keys, only)) {
      const wanted = setsOfKeys.get(keys) ?? new Set(keys);
      setsOfKeys.set(keys, wanted);
      return only.forEach((row) => this.keys.includesAny(row, wanted) && visit(row));
    }
    this.settle();
    const { starts, rows, sharesBuckets } = this.sorted;
    for (const key of keys) {
      const editedRows = this.editedByKey?.get(key);
      if (editedRows) for (const row of editedRows) if (only ? only.has(row) : row >= lowest) visit(row);
      const bucket = sharesBuckets ? key % (starts.length - 1) : key;
      for (let at = starts[bucket] ?? 0, end = starts[bucket + 1] ?? 0; at < end; at++) {
        const row = rows[at] ?? 0;
        if (row < lowest) break;
        if ((only && !only.has(row)) || this.edited.has(row)) continue;
        if (!sharesBuckets || this.keys.includes(row, key)) visit(row);
      }
    }
  }

  private isQuickerByRow(keys: number[], { size, lowest }: RowSet): boolean {
    const span = this.keys.rowCount - lowest;
    const costByKey = keys.length * LOOK_UP_COST + (this.estimate(keys) * span) / this.keys.rowCount;
    return size * LOOK_UP_COST + span / 128 < costByKey;
  }

  /** About how many rows have the keys. */
  estimate(keys: number[]): number {
    if (keys.length > MOST_KEYS_COUNTED)
      return Math.ceil((keys.length * this.keyCount) / (this.highestKey + 1));
    this.settle();
    const { starts, sharesBuckets } = this.sorted;
    let count = 0;
    for (const key of keys) {
      const bucket = sharesBuckets ? key % (starts.length - 1) : key;
      if (bucket + 1 < starts.length) count += (starts[bucket + 1] ?? 0) - (starts[bucket] ?? 0);
      count += this.editedByKey?.get(key)?.length ?? 0;
    }
    return count;
  }

  /** A counting sort, if one is due. */
  settle(): void {
    if (this.editedByKey) return;
    // Hashes are too far apart to have a bucket each.
    const sharesBuckets = this.highestKey > 2 ** 24;
    const buckets = (sharesBuckets ? Math.ceil(this.keyCount / 4) : this.highestKey) + 1;
    const starts = new Int32Array(buckets + 1);
    const rows = new Int32Array(this.keyCount);

    this.forEachKey((key) => (starts[key % buckets] = (starts[key % buckets] ?? 0) + 1));
    for (let bucket = 1; bucket <= buckets; bucket++)
      starts[bucket] = (starts[bucket] ?? 0) + (starts[bucket - 1] ?? 0);
    this.forEachKey((key, row) => (rows[(starts[key % buckets] = (starts[key % buckets] ?? 0) - 1)] = row));

    this.sorted = { starts, rows, sharesBuckets };
    this.edited.clear();
    this.editedByKey = new Map();
  }

  forEachKey(visit: (key: number, row: number) => void): void {
    for (let row = 0; row < this.keys.rowCount; row++) {
      const page = this.keys.pageOf(row);
      for (let at = this.keys.startOf(row), end = this.keys.endOf(row); at < end; at++)
        visit(page[at] ?? 0, row);
    }
  }
}
