import { IANAZone, type Zone } from 'luxon';
import { MINUTE } from '../../core/time';

// Clocks change on a quarter of an hour, so an offset holds for a whole slot.
const SLOT_MS = 15 * MINUTE * 1000;
const MAX_SLOTS = 10_000;

/** Asking `Intl` for the offsets of a trend's steps would take longer than the trend's queries. */
class RememberingZone extends IANAZone {
  private readonly offsets = new Map<number, number>();

  override offset(time: number): number {
    const slot = Math.floor(time / SLOT_MS);
    if (this.offsets.size >= MAX_SLOTS) this.offsets.clear();
    const offset = this.offsets.get(slot) ?? super.offset(time);
    this.offsets.set(slot, offset);
    return offset;
  }
}

const zones = new Map<string, Zone>();

export function zoneNamed(name: string): Zone {
  const zone = zones.get(name) ?? new RememberingZone(name);
  zones.set(name, zone);
  return zone;
}
