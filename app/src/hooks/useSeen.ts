import { type Versioned, versionOf } from '@payments-admin/contract';
import { useState } from 'react';

export interface HistoryTarget {
  targetType: string;
  targetId: string;
}

export interface Seen<Item extends Versioned | null = Versioned | null> {
  /** The record as the admin has seen it. A write is based on this one's version. */
  record: Item;
  /** What they had seen before the last conflict, if there was one. */
  earlier: Item | undefined;
  /** Whose History says who changed it. */
  target: HistoryTarget;
  onConflict(): void;
}

/**
 * Holds a record as it was when a sheet opened, whatever is reread behind it. Pass the result to the sheet, which
 * after a conflict keeps the typing, shows what changed, and only then moves on to the latest version.
 */
export function useSeen<Item extends Versioned | null>(latest: Item, target: HistoryTarget): Seen<Item> {
  const [{ record, earlier, isOvertaken }, setState] = useState<{
    record: Item;
    earlier?: Item;
    isOvertaken?: boolean;
  }>({ record: latest });
  if (isOvertaken && (latest && versionOf(latest)) !== (record && versionOf(record)))
    setState({ record: latest, earlier: record });
  return {
    record,
    earlier,
    target,
    onConflict: () => setState((state) => ({ ...state, isOvertaken: true })),
  };
}
