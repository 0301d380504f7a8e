import { expect, test } from 'vitest';
import { DatesQuery, daysInRange } from './periods';
import { TimestampInput } from './values';

test.each([
  ['2026-07-01T09:30:00Z', '2026-07-01T09:30:00.000Z'],
  ['2026-07-01T09:30+0100', '2026-07-01T08:30:00.000Z'],
  ['2026-07-01 09:30:00.123456+01', '2026-07-01T08:30:00.123Z'],
  ['2026-07-01t09:30:00.5z', '2026-07-01T09:30:00.500Z'],
  ['2027-01-01T00:00:00+05:45', '2026-12-31T18:15:00.000Z'],
  ['2028-02-29T23:00:00-03:30', '2028-03-01T02:30:00.000Z'],
])('%s is %s', (sent, stored) => expect(TimestampInput.parse(sent)).toBe(stored));

test.each(['2026-07-01T09:30:00', '2026-02-30T09:30:00Z', '1969-12-31T23:59:59Z', '1 July 2026'])(
  '%s is refused as a time',
  (sent) => expect(TimestampInput.safeParse(sent).success).toBe(false),
);

test.each([
  ['2026-07-01', '2026-07-01', 1],
  ['2026-03-28', '2026-03-30', 3],
  ['2028-01-01', '2028-12-31', 366],
])('%s to %s is %i days', (first, last, days) => expect(daysInRange(first, last)).toBe(days));

test.each([
  ['2026-07-02', '2026-07-01', 'before the first'],
  ['2023-01-01', '2026-01-01', 'at most 1096 days'],
  ['2026-02-29', '2026-03-02', 'Use a date like'],
])('%s to %s is refused: %s', (firstDay, lastDay, cause) => {
  expect(DatesQuery.safeParse({ firstDay, lastDay }).error.issues[0].message).toContain(cause);
});
