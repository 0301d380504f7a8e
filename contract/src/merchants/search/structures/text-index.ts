import { PackedLists } from './packed-lists';
import { type Visit, visitBits } from './row-map';

export type Part = 'whole' | 'start' | 'end' | 'inside';

/** Visits the wanted rows where the text that is sought is that part of a text. */
export type TextFinder = (part: Part, isWanted: (row: number) => boolean, visit: Visit) => void;

const PAGE_ROWS = 4096;
const SLICE_LENGTH = PAGE_ROWS / 32;
const HASHES = [0x9e3779b1, 0x85ebca6b, 0xc2b2ae35];
const SPACE = 0x20;
const AT_SIGN = 0x40;

const encoder = new TextEncoder();

/** Sets a bit for each row of the page that is in all the slices, and says whether there are any. */
function findPossible(possible: Int32Array, page: Int32Array, slices: number[]): boolean {
  possible.fill(-1);
  for (const slice of slices) {
    let left = 0;
    for (let column = 0; column < SLICE_LENGTH; column++)
      left |= possible[column] = (possible[column] ?? 0) & (page[slice + column] ?? 0);
    if (left === 0) return false;
  }
  return true;
}

/**
 * A few texts for each row, found by any part of three bytes or more. A text also starts anew after an "@".
 *
 * Each row has a Bloom filter of its texts' trigrams. The filters are stored by bit, in slices, so that one AND rules
 * out 32 rows. The texts of the rows that are left are then read.
 */
export class TextIndex {
  private readonly texts = new PackedLists((length) => new Uint8Array(length));
  private readonly pages = new Map<number, Int32Array>();
  private readonly filterBits: number;
  /** Rules out a letter or two as a whole text, which the filters cannot. */
  private shortest = Infinity;

  /** Five bits for each trigram that a row usually has rule out most rows. */
  constructor(filterBits: number) {
    this.filterBits = filterBits;
  }

  /** The texts may have no spaces. */
  set(row: number, texts: string[]): void {
    const bytes = encoder.encode(texts.length > 0 ? ` ${texts.join(' ')} ` : '');
    if (this.texts.equals(row, bytes)) return;
    for (const text of texts)
      this.shortest = Math.min(this.shortest, text.length - text.lastIndexOf('@') - 1);

    const firstRow = row - (row % PAGE_ROWS);
    const page = this.pages.get(firstRow) ?? new Int32Array(this.filterBits * SLICE_LENGTH);
    const column = (row - firstRow) >> 5;
    if (this.texts.lengthOf(row) > 0) {
      for (let at = column; at < page.length; at += SLICE_LENGTH) page[at] = (page[at] ?? 0) & ~(1 << row);
    }
    for (const slice of this.slicesOf(bytes)) page[slice + column] = (page[slice + column] ?? 0) | (1 << row);
    this.pages.set(firstRow, page);
    this.texts.set(row, bytes);
  }

  /** Most pages are ruled out here, once for all the parts. */
  finderOf(text: string): TextFinder {
    const possible = new Int32Array(SLICE_LENGTH);
    const innerSlices = this.slicesOf(encoder.encode(text));
    const pages = [...this.pages].filter(([, page]) => findPossible(possible, page, innerSlices));

    return (part, isWanted, visit) => {
      if (part === 'whole' && text.length < this.shortest) return;
      const before = part === 'whole' || part === 'start' ? ' ' : '';
      const after = part === 'whole' || part === 'end' ? ' ' : '';
      const needle = encoder.encode(before + text + after);
      const slices = this.slicesOf(needle);
      const check: Visit = (row) => isWanted(row) && this.contains(row, needle) && visit(row);
      for (const [firstRow, page] of pages) {
        if (!findPossible(possible, page, slices)) continue;
        for (let column = 0; column < SLICE_LENGTH; column++)
          visitBits(possible[column] ?? 0, firstRow + column * 32, check);
      }
    };
  }

  /** Where in a page the slices of these bytes' trigrams begin. */
  private slicesOf(bytes: Uint8Array): number[] {
    const slices = [];
    for (let at = 0, trigram = 0; at < bytes.length; at++) {
      trigram = ((trigram << 8) | (bytes[at] === AT_SIGN ? SPACE : (bytes[at] ?? 0))) & 0xffffff;
      if (at < 2) continue;
      for (const hash of HASHES)
        slices.push((((Math.imul(trigram, hash) >>> 16) * this.filterBits) >>> 16) * SLICE_LENGTH);
    }
    return slices;
  }

  private contains(row: number, needle: Uint8Array): boolean {
    const page = this.texts.pageOf(row);
    const first = needle[0];
    const orFirst = first === SPACE ? AT_SIGN : first;
    for (let at = this.texts.startOf(row), last = this.texts.endOf(row) - needle.length; at <= last; at++) {
      if (page[at] !== first && page[at] !== orFirst) continue;
      let same = 1;
      while (same < needle.length && page[at + same] === needle[same]) same++;
      if (same === needle.length) return true;
    }
    return false;
  }
}
