import { PackedTexts } from './packed-texts';
import { RowSet, type Seeker, type Visit, visitBits } from './row-map';

export type Part = 'whole' | 'start' | 'end' | 'inside';

const BLOCK_ROWS = 8;
const SLICE_LENGTH = 112;
const PAGE_ROWS = SLICE_LENGTH * 32 * BLOCK_ROWS;
const HASHES = [0x9e3779b1, 0x85ebca6b, 0xc2b2ae35];
const SPACE = 0x20;
const AT_SIGN = 0x40;

const encoder = new TextEncoder();

const shortHashOf = (gram: number): number => Math.imul(gram, 0x9e3779b1) >>> 10;

/** Horspool's table: how far the needle can move on, by the byte that is under its end. */
function skipsFor(needle: Uint8Array): Int32Array {
  const skips = new Int32Array(256).fill(needle.length);
  if (needle[0] === SPACE) skips[AT_SIGN] = needle.length - 1;
  needle.subarray(0, -1).forEach((byte, at) => (skips[byte] = needle.length - 1 - at));
  return skips;
}

function contains(bytes: Uint8Array, needle: Uint8Array, skips: Int32Array): boolean {
  const last = needle.length - 1;
  for (let at = 0; at + last < bytes.length; at += skips[bytes[at + last] ?? 0] || 1) {
    let differs = last;
    while (differs >= 0 && bytes[at + differs] === needle[differs]) differs--;
    if (differs < 0 || (differs === 0 && needle[0] === SPACE && bytes[at] === AT_SIGN)) return true;
  }
  return false;
}

/**
 * A few texts for each row, found by any part. A text also starts anew after an "@".
 *
 * Each block of rows has a Bloom filter of its texts' grams, which are their runs of a few bytes. The filters are
 * stored by bit, in slices, so that one AND rules out 32 blocks. The texts of the blocks that are left are then read.
 */
export class TextIndex {
  private readonly texts = new PackedTexts();
  private readonly pages = new Map<number, Int32Array>();
  private readonly gramBytes: number;
  private readonly filterBits: number;
  /** Hashes of all the grams that it has held. Most words have one that no ID has, and so need no filter read. */
  private readonly seen = new RowSet();

  /** Five bits for each gram that a row adds to its block rule out most blocks. A part shorter than a gram rules out none. */
  constructor({ bitsPerRow, gramBytes }: { bitsPerRow: number; gramBytes: 3 | 4 }) {
    this.gramBytes = gramBytes;
    this.filterBits = bitsPerRow * BLOCK_ROWS;
  }

  /** The texts may have no spaces. */
  set(row: number, texts: string[]): void {
    const bytes = encoder.encode(texts.length > 0 ? ` ${texts.join(' ')} ` : '');
    const former = this.texts.get(row);
    if (former.length === bytes.length && former.every((byte, at) => byte === bytes[at])) return;
    this.texts.set(row, bytes);
    if (former.length === 0) return this.mark(row, bytes, true);
    // The block's other rows may have needed some of the same bits.
    this.mark(row, former, false);
    const first = row - (row % BLOCK_ROWS);
    for (let other = first; other < first + BLOCK_ROWS; other++) this.mark(row, this.texts.get(other), true);
  }

  /** Finds the rows where the text is that part of one of their own. */
  forEachRow(text: string, part: Part, { lowest = 0, isWanted = () => true, visit }: Seeker): void {
    const before = part === 'whole' || part === 'start' ? ' ' : '';
    const after = part === 'whole' || part === 'end' ? ' ' : '';
    const needle = encoder.encode(before + text + after);
    const grams = [...new Set(this.gramsOf(needle))];
    if (!grams.every((gram) => this.seen.has(shortHashOf(gram)))) return;

    const skips = skipsFor(needle);
    const readBlock: Visit = (block) => {
      for (let row = Math.max(block * BLOCK_ROWS, lowest); row < (block + 1) * BLOCK_ROWS; row++)
        if (isWanted(row) && contains(this.texts.get(row), needle, skips)) visit(row);
    };
    for (const [firstRow, page] of this.pages) {
      if (firstRow + PAGE_ROWS <= lowest) continue;
      const slices = this.slicesOf(grams, firstRow);
      const columns = Math.min(SLICE_LENGTH, (this.texts.lists.rowCount - firstRow) / (32 * BLOCK_ROWS));
      for (let column = 0; column < columns; column++) {
        let blocks = -1;
        for (let at = 0; blocks !== 0 && at < slices.length; at++)
          blocks &= page[(slices[at] ?? 0) + column] ?? 0;
        if (blocks !== 0) visitBits(blocks, firstRow / BLOCK_ROWS + column * 32, readBlock);
      }
    }
  }

  private mark(row: number, bytes: Uint8Array, isSet: boolean): void {
    const firstRow = row - (row % PAGE_ROWS);
    const page = this.pages.get(firstRow) ?? new Int32Array(this.filterBits * SLICE_LENGTH);
    const block = Math.floor((row - firstRow) / BLOCK_ROWS);
    const grams = this.gramsOf(bytes);
    for (const gram of grams) this.seen.add(shortHashOf(gram));
    for (const slice of this.slicesOf(grams, firstRow)) {
      const at = slice + (block >> 5);
      page[at] = isSet ? (page[at] ?? 0) | (1 << block) : (page[at] ?? 0) & ~(1 << block);
    }
    this.pages.set(firstRow, page);
  }

  /** Where the grams' slices begin in a page. Each page hashes anew, so that no gram has full slices in them all. */
  private slicesOf(grams: number[], firstRow: number): number[] {
    const slices = [];
    for (const gram of grams) {
      for (const hash of HASHES) {
        const hashed = Math.imul(gram ^ (gram >>> 15), Math.imul(hash, (2 * firstRow) / PAGE_ROWS + 1));
        slices.push((((hashed >>> 16) * this.filterBits) >>> 16) * SLICE_LENGTH);
      }
    }
    return slices;
  }

  /** A text's first grams are shorter. */
  private gramsOf(bytes: Uint8Array): number[] {
    const grams = [];
    for (let at = 0, gram = 0, hasStarted = false; at < bytes.length; at++) {
      const byte = bytes[at] === AT_SIGN ? SPACE : (bytes[at] ?? 0);
      gram = ((gram << 8) | byte) & (-1 >>> (32 - 8 * this.gramBytes));
      if (hasStarted || at >= this.gramBytes - 1) grams.push(gram);
      if (byte === SPACE) gram = 0;
      hasStarted ||= byte === SPACE;
    }
    return grams;
  }
}
