import '@/locales';
import { comparisonText, datesText, daysOf } from './report-dates';

test.each([
  ['2026-03-05', '2026-03-05', '5 Mar 2026'],
  ['2024-02-01', '2024-02-29', 'February 2024'],
  ['2024-02-01', '2024-02-28', '1–28 Feb 2024'],
  ['2026-01-01', '2026-03-31', 'Jan – Mar 2026'],
  ['2025-04-01', '2026-03-31', 'Apr 2025 – Mar 2026'],
  ['2025-12-26', '2026-01-02', '26 Dec 2025 – 2 Jan 2026'],
])('%s to %s is %s', (firstDay, lastDay, text) => {
  expect(datesText({ firstDay, lastDay })).toBe(text);
});

const generatedAt = '2026-10-02T13:00:00.000Z';

test('a period that ends now is given to the minute', () => {
  expect(
    comparisonText({
      to: generatedAt,
      generatedAt,
      localFrom: '2026-10-02T00:00',
      localTo: '2026-10-02T14:00',
      timeZone: 'Europe/London',
      previous: { localFrom: '2026-10-01T00:00', localTo: '2026-10-01T14:00' },
    }),
  ).toBe('2 Oct 2026, 00:00–14:00, compared with 1 Oct 2026, 00:00–14:00 (Europe/London)');
});

test('a range ends on its last day, also where the next begins at one o’clock', () => {
  const inSantiago = {
    to: '2026-09-06T04:00:00.000Z',
    localFrom: '2026-09-01T00:00',
    localTo: '2026-09-06T01:00',
  };
  expect(daysOf({ ...inSantiago, generatedAt })).toEqual({ firstDay: '2026-09-01', lastDay: '2026-09-05' });
});
