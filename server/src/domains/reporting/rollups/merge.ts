import { type Block, type Column, COLUMNS, makeBlock, sizeOf, toColumn } from './block';

/** What a sum keeps apart. The other key becomes 0. */
export type Split = 'merchant' | 'cell' | 'both';

// The work is done in one table of whole rows, each known by where it starts.
const WIDTH = COLUMNS.length;
const [MERCHANT, CELL, FIRST_FIGURE] = [0, 1, 2];

function putColumn(table: Float64Array, start: number, column: Column): void {
  for (let row = 0; row < column.length; row++) table[start + row * WIDTH] = column[row] ?? 0;
}

function toTable(blocks: Block[], split: Split): Float64Array {
  const dropped = { merchant: 'cell', cell: 'merchant', both: undefined }[split];
  const table = new Float64Array(WIDTH * blocks.reduce((sum, block) => sum + sizeOf(block), 0));
  let end = 0;
  for (const block of blocks) {
    COLUMNS.forEach((name, position) => name !== dropped && putColumn(table, end + position, block[name]));
    end += WIDTH * sizeOf(block);
  }
  return table;
}

/** Adds one row to another, unless a sum would be too large to hold exactly. */
function absorb(table: Float64Array, into: number, row: number): boolean {
  for (let figure = FIRST_FIGURE; figure < WIDTH; figure++) {
    if (Math.abs((table[into + figure] ?? 0) + (table[row + figure] ?? 0)) > Number.MAX_SAFE_INTEGER)
      return false;
  }
  for (let figure = FIRST_FIGURE; figure < WIDTH; figure++)
    table[into + figure] = (table[into + figure] ?? 0) + (table[row + figure] ?? 0);
  return true;
}

/** Gives the rows that then hold the sums. One that is full goes on in a second row. */
function sumAlike(table: Float64Array): number[] {
  let cells = 0;
  for (let row = 0; row < table.length; row += WIDTH) cells = Math.max(cells, (table[row + CELL] ?? 0) + 1);
  const rowOfKey = new Map<number, number>();
  const holders = [];
  for (let row = 0; row < table.length; row += WIDTH) {
    const key = (table[row + MERCHANT] ?? 0) * cells + (table[row + CELL] ?? 0);
    const held = rowOfKey.get(key);
    if (held !== undefined && absorb(table, held, row)) continue;
    rowOfKey.set(key, row);
    holders.push(row);
  }
  return holders;
}

function hasFigures(table: Float64Array, row: number): boolean {
  for (let figure = FIRST_FIGURE; figure < WIDTH; figure++) if (table[row + figure] !== 0) return true;
  return false;
}

/** One block with the sums of several. Rows that cancel out are dropped. */
export function mergeBlocks(blocks: Block[], split: Split = 'both'): Block {
  const table = toTable(blocks, split);
  const rows = sumAlike(table).filter((row) => hasFigures(table, row));
  const values = new Float64Array(rows.length);
  return makeBlock((_, position) => {
    for (let index = 0; index < rows.length; index++)
      values[index] = table[(rows[index] ?? 0) + position] ?? 0;
    return toColumn(values);
  });
}
