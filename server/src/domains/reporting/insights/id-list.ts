import { crc32 } from 'node:zlib';
import { PackedLists } from '@payments-admin/contract';

/** IDs in the order that they were first seen. As strings in a `Map`, they would take three times the memory. */
export class IdList {
  private readonly bytes = new PackedLists((length) => new Uint8Array(length));
  /** A hash table of positions, with -1 where it is empty. */
  private slots = new Int32Array(1024).fill(-1);

  get length(): number {
    return this.bytes.rowCount;
  }

  at(position: number): string {
    return Buffer.from(this.bytes.get(position)).toString();
  }

  /** Adds the ID if it is new. */
  positionOf(id: string): number {
    const bytes = Buffer.from(id);
    const slot = this.slotOf(bytes);
    const known = this.slots[slot] ?? -1;
    if (known >= 0) return known;

    const position = (this.slots[slot] = this.length);
    this.bytes.set(position, bytes);
    if (this.length > this.slots.length * 0.75) this.spreadOut();
    return position;
  }

  private slotOf(bytes: Buffer): number {
    for (let slot = crc32(bytes) % this.slots.length; ; slot = (slot + 1) % this.slots.length) {
      const position = this.slots[slot] ?? -1;
      if (position < 0 || this.bytes.equals(position, bytes)) return slot;
    }
  }

  private spreadOut(): void {
    this.slots = new Int32Array(this.slots.length * 2).fill(-1);
    for (let position = 0; position < this.length; position++)
      this.slots[this.slotOf(Buffer.from(this.bytes.get(position)))] = position;
  }
}
