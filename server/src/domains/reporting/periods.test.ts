import { expect, test } from 'vitest';
import { localDay, periodWindow, reportWindow, stepsOf, trendStep, comparedDates } from './periods';

const minute = (time) => time.toISOString().slice(0, 16);

// prettier-ignore
test.each([
  // period, zone, now, from, previous from, previous to (all in UTC)
  ['today', 'Europe/London', '2026-07-15T13:00', '2026-07-14T23:00', '2026-07-13T23:00', '2026-07-14T13:00'],
  ['7d', 'Europe/London', '2026-07-15T13:00', '2026-07-08T23:00', '2026-07-01T23:00', '2026-07-08T13:00'],
  ['30d', 'Europe/London', '2026-07-15T13:00', '2026-06-15T23:00', '2026-05-16T23:00', '2026-06-15T13:00'],
  ['12m', 'Europe/London', '2026-07-15T13:00', '2025-07-31T23:00', '2024-07-31T23:00', '2025-07-15T13:00'],
  ['today', 'Europe/London', '2026-03-29T13:00', '2026-03-29T00:00', '2026-03-28T00:00', '2026-03-28T14:00'],
  ['today', 'Europe/London', '2026-10-25T14:00', '2026-10-24T23:00', '2026-10-23T23:00', '2026-10-24T13:00'],
  ['today', 'Asia/Kolkata', '2026-07-15T18:45', '2026-07-15T18:30', '2026-07-14T18:30', '2026-07-14T18:45'],
  ['today', 'Asia/Kathmandu', '2026-07-15T18:00', '2026-07-14T18:15', '2026-07-13T18:15', '2026-07-14T18:00'],
  ['12m', 'Europe/London', '2028-02-29T12:00', '2027-03-01T00:00', '2026-03-01T00:00', '2027-02-28T12:00'],
  // Santiago skips midnight, and Havana has it twice.
  ['today', 'America/Santiago', '2026-09-06T15:00', '2026-09-06T04:00', '2026-09-05T04:00', '2026-09-05T16:00'],
  ['today', 'America/Havana', '2026-11-01T17:00', '2026-11-01T04:00', '2026-10-31T04:00', '2026-10-31T16:00'],
  // Nuuk skips the hour before midnight.
  ['7d', 'America/Nuuk', '2028-04-01T00:30', '2028-03-25T02:00', '2028-03-18T02:00', '2028-03-25T01:30'],
  ['today', 'America/Nuuk', '2028-03-27T00:30', '2028-03-26T01:00', '2028-03-25T02:00', '2028-03-26T01:00'],
])('%s in %s at %s', (period, zone, now, ...expected) => {
  const { from, to, previous } = periodWindow(period, new Date(`${now}Z`), zone);
  expect([to, from, previous.from, previous.to].map(minute)).toEqual([now, ...expected]);
});

test.each([
  ['2026-03-29', 23],
  ['2026-07-15', 24],
  ['2026-10-25', 25],
])('%s has %i hours in London', (day, hours) => {
  expect(stepsOf(localDay(day, 'Europe/London'), 'hour', 'Europe/London')).toHaveLength(hours);
});

// prettier-ignore
test.each([
  // query, then the local starts and exclusive ends of the period and of the one that it meets, and the trend's step
  ['period=yesterday', '2026-03-31', '2026-04-01', '2026-03-30', '2026-03-31', 'hour'],
  ['period=last_month', '2026-03-01', '2026-04-01', '2026-02-01', '2026-03-01', 'day'],
  ['period=last_quarter', '2026-01-01', '2026-04-01', '2025-10-01', '2026-01-01', 'day'],
  ['period=last_quarter&compare=year', '2026-01-01', '2026-04-01', '2025-01-01', '2025-04-01', 'day'],
  ['period=this_year', '2026-01-01', '2026-04-01T00:30', '2025-01-01', '2025-04-01T00:30', 'day'],
  ['period=7d&compare=year', '2026-03-26', '2026-04-01T00:30', '2025-03-26', '2025-04-01T00:30', 'day'],
  ['firstDay=2025-10-25&lastDay=2025-10-26', '2025-10-25', '2025-10-27', '2025-10-23', '2025-10-25', 'hour'],
  ['firstDay=2026-03-28&lastDay=2026-03-30', '2026-03-28', '2026-03-31', '2026-03-25', '2026-03-28', 'day'],
  ['firstDay=2026-02-01&lastDay=2026-02-28', '2026-02-01', '2026-03-01', '2026-01-01', '2026-02-01', 'day'],
  ['firstDay=2026-03-01&lastDay=2026-03-30', '2026-03-01', '2026-03-31', '2026-01-30', '2026-03-01', 'day'],
  ['firstDay=2025-10-01&lastDay=2025-12-31', '2025-10-01', '2026-01-01', '2025-07-01', '2025-10-01', 'day'],
  ['firstDay=2025-11-01&lastDay=2026-02-28', '2025-11-01', '2026-03-01', '2025-07-01', '2025-11-01', 'month'],
  ['firstDay=2025-02-01&lastDay=2025-02-28&compare=year', '2025-02-01', '2025-03-01', '2024-02-01', '2024-03-01', 'day'],
  ['firstDay=2024-02-29&lastDay=2024-02-29&compare=year', '2024-02-29', '2024-03-01', '2023-02-28', '2023-03-01', 'hour'],
])('%s, just after midnight on 1 April in London', (query, ...expected) => {
  const dates = Object.fromEntries(new URLSearchParams(query));
  const window = reportWindow(dates, new Date('2026-03-31T23:30Z'), 'Europe/London');
  const { previous, ...current } = comparedDates(window);
  const edges = [current, previous].flatMap(({ localFrom, localTo }) => [localFrom, localTo]);
  expect([...edges.map((edge) => edge.replace('T00:00', '')), trendStep(window)]).toEqual(expected);
});
