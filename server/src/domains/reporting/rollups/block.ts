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
const COLUMNS = ['merchant', 'cell', ...FIGURES] as const;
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
export function toColumn(values: number[]): Column {
  let largest = 0;
  for (const value of values) largest = Math.max(largest, Math.abs(value));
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

/** What a sum keeps apart. The other key becomes 0. */
export type Split = 'merchant' | 'cell' | 'both';

const MOST_MERCHANTS = 2 ** 26;

/** One block with the sums of several. Rows that cancel out are dropped. */
export function mergeBlocks(blocks: Block[], split: Split = 'both'): Block {
  const rowOfKey = new Map<number, number>();
  const width = COLUMNS.length;
  const table = new Float64Array(width * blocks.reduce((sum, block) => sum + sizeOf(block), 0));
  let end = 0;

  for (const block of blocks) {
    const figures = FIGURES.map((figure) => block[figure]);
    const sumAt = (row: number, index: number, figure: number): number =>
      (table[row + 2 + figure] ?? 0) + (figures[figure]?.[index] ?? 0);

    for (let index = 0; index < sizeOf(block); index++) {
      const merchant = split === 'cell' ? 0 : (block.merchant[index] ?? 0);
      const cell = split === 'merchant' ? 0 : (block.cell[index] ?? 0);
      const key = split === 'both' ? cell * MOST_MERCHANTS + merchant : cell + merchant;
      const held = rowOfKey.get(key);
      // A sum too large to hold exactly goes on in a second row.
      const fits =
        held !== undefined && FIGURES.every((_, figure) => Number.isSafeInteger(sumAt(held, index, figure)));
      const row = fits ? held : end;
      if (!fits) {
        rowOfKey.set(key, row);
        table[row] = merchant;
        table[row + 1] = cell;
        end += width;
      }
      for (let figure = 0; figure < FIGURES.length; figure++)
        table[row + 2 + figure] = sumAt(row, index, figure);
    }
  }

  const kept: number[] = [];
  for (let row = 0; row < end; row += width) {
    if (FIGURES.some((_, figure) => table[row + 2 + figure] !== 0)) kept.push(row);
  }
  return makeBlock((_, position) => toColumn(kept.map((row) => table[row + position] ?? 0)));
}

export const negated = (block: Block): Block =>
  makeBlock((name) =>
    name === 'merchant' || name === 'cell' ? block[name] : block[name].map((value) => -value),
  );
