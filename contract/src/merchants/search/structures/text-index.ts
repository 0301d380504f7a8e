import { PackedLists } from './packed-lists';
import { type Visit, visitBits } from './row-map';

export type Part = 'whole' | 'start' | 'end' | 'inside';

/** Visits the wanted rows where the text that is sought is that part of a text. */
export type TextFinder = (part: Part, isWanted: (row: number) => boolean, visit: Visit) => void;

const PAGE_ROWS = 4096;
const SLICE_LENGTH = PAGE_ROWS / 32;
const HASHES = [0x9e3779b1, 0x85ebca6b, 0xc2b2ae35];
const MOST_SLICES_READ = 18;
const SPACE = 0x20;
const AT_SIGN = 0x40;

const encoder = new TextEncoder();

/** Sets a bit for each row of the page that is in all the slices, and says whether there are any. */
function findPossible(possible: Int32Array, page: Int32Array, slices: number[]): boolean {
  possible.fill(-1);
  // Three at a time, so that they are fetched from memory together.
  for (let at = 0; at < slices.length; at += 3) {
    const [a = 0, b = a, c = a] = slices.slice(at, at + 3);
    let left = 0;
    for (let column = 0; column < SLICE_LENGTH; column++) {
      const inAllThree = (page[a + column] ?? 0) & (page[b + column] ?? 0) & (page[c + column] ?? 0);
      left |= possible[column] = (possible[column] ?? 0) & inAllThree;
    }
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
  /** How often each bit of the filters has been set. */
  private readonly timesSet: Int32Array;

  /** Five bits for each trigram that a row usually has rule out most rows. */
  constructor(filterBits: number) {
    this.filterBits = filterBits;
    this.timesSet = new Int32Array(filterBits);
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
    for (const bit of this.bitsOf(bytes)) {
      const at = bit * SLICE_LENGTH + column;
      page[at] = (page[at] ?? 0) | (1 << row);
      this.timesSet[bit] = (this.timesSet[bit] ?? 0) + 1;
    }
    this.pages.set(firstRow, page);
    this.texts.set(row, bytes);
  }

  /** Most pages are ruled out here, once for all the parts. */
  finderOf(text: string): TextFinder {
    const possible = new Int32Array(SLICE_LENGTH);
    const innerSlices = this.emptiestSlicesOf(encoder.encode(text));
    const pages = [...this.pages].filter(([, page]) => findPossible(possible, page, innerSlices));

    return (part, isWanted, visit) => {
      if (part === 'whole' && text.length < this.shortest) return;
      const before = part === 'whole' || part === 'start' ? ' ' : '';
      const after = part === 'whole' || part === 'end' ? ' ' : '';
      const needle = encoder.encode(before + text + after);
      const slices = this.emptiestSlicesOf(needle);
      const check: Visit = (row) => isWanted(row) && this.contains(row, needle) && visit(row);
      for (const [firstRow, page] of pages) {
        if (!findPossible(possible, page, slices)) continue;
        for (let column = 0; column < SLICE_LENGTH; column++)
          visitBits(possible[column] ?? 0, firstRow + column * 32, check);
      }
    };
  }

  /** Where in a page those slices begin that rule out most rows for these bytes. */
  private emptiestSlicesOf(bytes: Uint8Array): number[] {
    return [...new Set(this.bitsOf(bytes))]
      .sort((a, b) => (this.timesSet[a] ?? 0) - (this.timesSet[b] ?? 0))
      .slice(0, MOST_SLICES_READ)
      .map((bit) => bit * SLICE_LENGTH);
  }

  /** The bits that these bytes' trigrams set in a filter. */
  private bitsOf(bytes: Uint8Array): number[] {
    const bits = [];
    for (let at = 0, trigram = 0; at < bytes.length; at++) {
      trigram = ((trigram << 8) | (bytes[at] === AT_SIGN ? SPACE : (bytes[at] ?? 0))) & 0xffffff;
      if (at < 2) continue;
      for (const hash of HASHES) bits.push(((Math.imul(trigram, hash) >>> 16) * this.filterBits) >>> 16);
    }
    return bits;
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
