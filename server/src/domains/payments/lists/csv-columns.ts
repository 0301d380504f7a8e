import type { LedgerFilters, Transaction } from '@payments-admin/contract';
import { IANAZone } from 'luxon';
import { MINUTE } from '../../../core/time';

const QUARTER_HOUR_MS = 15 * MINUTE * 1000;

/** Writes instants as a zone's clocks showed them, in the form that a spreadsheet reads as a time. */
export function wallClockIn(zone: string): (instant: string) => string {
  // Finding an offset takes longer than the rest of a row. Rows come in order, and clocks change on a quarter hour.
  let known = { quarter: NaN, offsetMs: 0 };
  return (instant) => {
    const ms = Date.parse(instant);
    const quarter = Math.floor(ms / QUARTER_HOUR_MS);
    if (quarter !== known.quarter)
      known = { quarter, offsetMs: IANAZone.create(zone).offset(ms) * MINUTE * 1000 };
    return new Date(ms + known.offsetMs).toISOString().slice(0, 19).replace('T', ' ');
  };
}

/** Bare, a spreadsheet would show 0042 as 42. */
export const maskedCard = ({ cardLast4 }: Pick<Transaction, 'cardLast4'>): string | null =>
  cardLast4 && `**** ${cardLast4}`;

export const fileScope = ({
  currency = [],
  period,
  firstDay,
  lastDay,
}: LedgerFilters): (string | undefined)[] => [
  ...currency,
  period,
  firstDay && `from ${firstDay}`,
  lastDay && `to ${lastDay}`,
];
