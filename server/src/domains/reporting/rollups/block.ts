export const FIGURES = [
  'volumeMinor',
  'txCount',
  'failedCount',
  'refundedMinor',
  'isvEarningsMinor',
  'noFeeCount',
] as const;

export type Figure = (typeof FIGURES)[number];
export type Figures = Record<Figure, number>;

// Stored blocks depend on the order of these two lists.
export const COLUMNS = ['merchant', 'cell', ...FIGURES] as const;
const WIDTHS = [Int8Array, Int32Array, Float64Array] as const;

export type Column = Int8Array | Int32Array | Float64Array;

/** Rows of sums, held column by column. `merchant` and `cell` are numbers of `keys.ts`. */
export type Block = Record<(typeof COLUMNS)[number], Column>;

export const sizeOf = (block: Block): number => block.cell.length;

export function makeBlock(columnOf: (name: keyof Block, position: number) => Column): Block {
  const block = {} as Block;
  COLUMNS.forEach((name, position) => (block[name] = columnOf(name, position)));
  return block;
}

/** The values in the narrowest kind of array that holds them exactly. */
export function toColumn(values: ArrayLike<number>): Column {
  let largest = 0;
  for (let row = 0; row < values.length; row++) largest = Math.max(largest, Math.abs(values[row] ?? 0));
  if (largest < 2 ** 7) return new Int8Array(values);
  return largest < 2 ** 31 ? new Int32Array(values) : new Float64Array(values);
}

/** A byte for each column's width, then the columns, little-endian. */
export function pack(block: Block): Buffer {
  const columns = COLUMNS.map((name) => block[name]);
  const widths = Buffer.from(columns.map((column) => column.BYTES_PER_ELEMENT));
  return Buffer.concat([widths, ...columns.map((column) => Buffer.from(column.buffer))]);
}

export function unpack(data: Buffer): Block {
  const widths = data.subarray(0, COLUMNS.length);
  const size = (data.length - widths.length) / widths.reduce((sum, width) => sum + width);
  let offset = widths.length;
  return makeBlock((_, position) => {
    const Kind = WIDTHS.find((kind) => kind.BYTES_PER_ELEMENT === widths[position]) ?? Float64Array;
    const column = new Kind(size);
    offset += data.copy(Buffer.from(column.buffer), 0, offset);
    return column;
  });
}

export const negated = (block: Block): Block =>
  makeBlock((name) =>
    name === 'merchant' || name === 'cell' ? block[name] : block[name].map((value) => -value),
  );
