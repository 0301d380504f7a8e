import { PackedLists } from './packed-lists';
import { type Visit, visitBits } from './row-map';

export type Part = 'whole' | 'start' | 'end' | 'inside';

const PAGE_ROWS = 4096;
const SLICE_LENGTH = PAGE_ROWS / 32;
const HASHES = [0x9e3779b1, 0x85ebca6b];
const SPACE = 0x20;
const AT_SIGN = 0x40;

const encoder = new TextEncoder();

/**
 * A few texts for each row, found by any part of three bytes or more. A text also starts anew after an "@".
 *
 * Each row has a Bloom filter of its texts' trigrams. The filters are stored by bit, in slices, so that one AND rules
 * out 32 rows. The texts of the rows that are left are then read.
 */
export class TextIndex {
  private readonly texts = new PackedLists((length) => new Uint8Array(length));
  private readonly pages: Int32Array[] = [];
  private readonly filterBits: number;

  /** Four bits for each byte that a row usually has rule out most rows. */
  constructor(filterBits: number) {
    this.filterBits = filterBits;
  }

  /** The texts may have no spaces. */
  set(row: number, texts: string[]): void {
    const bytes = encoder.encode(texts.length > 0 ? ` ${texts.join(' ')} ` : '');
    if (this.texts.equals(row, bytes)) return;
    const page = (this.pages[Math.floor(row / PAGE_ROWS)] ??= new Int32Array(this.filterBits * SLICE_LENGTH));
    const column = (row % PAGE_ROWS) >> 5;
    if (this.texts.lengthOf(row) > 0) {
      for (let at = column; at < page.length; at += SLICE_LENGTH) page[at] = (page[at] ?? 0) & ~(1 << row);
    }
    for (const slice of this.slicesOf(bytes)) page[slice + column] = (page[slice + column] ?? 0) | (1 << row);
    this.texts.set(row, bytes);
  }

  /** Visits the wanted rows where `text` is that part of a text. */
  forEachRow(part: Part, text: string, isWanted: (row: number) => boolean, visit: Visit): void {
    const before = part === 'whole' || part === 'start' ? ' ' : '';
    const after = part === 'whole' || part === 'end' ? ' ' : '';
    const needle = encoder.encode(before + text + after);
    const slices = Int32Array.from(new Set(this.slicesOf(needle)));
    const check: Visit = (row) => isWanted(row) && this.contains(row, needle) && visit(row);

    this.pages.forEach((page, pageNumber) => {
      for (let column = 0; column < SLICE_LENGTH; column++) {
        let possible = -1;
        for (let at = 0; at < slices.length && possible !== 0; at++)
          possible &= page[(slices[at] ?? 0) + column] ?? 0;
        if (possible !== 0) visitBits(possible, pageNumber * PAGE_ROWS + column * 32, check);
      }
    });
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
