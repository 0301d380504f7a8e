import { PackedLists } from './packed-lists';

// Three codes below 40 fit in 16 bits. These bytes have one each, and any other is an escape and its two halves.
const COMMON = new TextEncoder().encode(' @._0123456789abcdefghijklmnoprstuvwxyz');
const ESCAPE = 39;
const BASE = 40;
const CODES = Array.from({ length: 256 }, (_, byte) => COMMON.indexOf(byte));

/** Bytes for each row. IDs and addresses take a third less room. */
export class PackedTexts {
  readonly lists = new PackedLists((length) => new Uint16Array(length));
  private unpacked = new Uint8Array(256);

  set(row: number, bytes: Uint8Array): void {
    const codes = [];
    for (const byte of bytes) {
      if (CODES[byte] === -1) codes.push(ESCAPE, byte >> 4, byte & 15);
      else codes.push(CODES[byte]);
    }
    const triples = [];
    for (let at = 0; at < codes.length; at += 3)
      triples.push((codes[at] ?? 0) + BASE * ((codes[at + 1] ?? ESCAPE) + BASE * (codes[at + 2] ?? ESCAPE)));
    this.lists.set(row, triples);
  }

  /** The next call writes over the result. */
  get(row: number): Uint8Array {
    const { lists } = this;
    if (3 * lists.lengthOf(row) > this.unpacked.length)
      this.unpacked = new Uint8Array(6 * lists.lengthOf(row));
    const { unpacked } = this;
    const page = lists.pageOf(row);
    let length = 0;
    for (let at = lists.startOf(row), end = lists.endOf(row), halvesDue = 0; at < end; at++) {
      for (let triple = page[at] ?? 0, left = 3; left > 0; left--, triple = (triple / BASE) | 0) {
        const code = triple % BASE;
        if (code === ESCAPE) halvesDue = 2;
        else if (halvesDue === 0) unpacked[length++] = COMMON[code] ?? 0;
        else if (--halvesDue === 1) unpacked[length] = code << 4;
        else unpacked[length] = (unpacked[length++] ?? 0) | code;
      }
    }
    return unpacked.subarray(0, length);
  }
}
