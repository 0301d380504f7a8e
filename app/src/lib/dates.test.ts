import { useSession } from '@/stores/session';
import { formatDateTime, instantOf } from './dates';

test.each([
  ['Europe/London', '2026-07-01T23:30:00Z', '2 Jul 2026, 00:30'],
  ['Europe/London', '2026-12-31T23:59:00Z', '31 Dec 2026, 23:59'],
  ['Asia/Kathmandu', '2026-12-31T18:15:00Z', '1 Jan 2027, 00:00'],
  ['America/Los_Angeles', '2026-03-08T10:00:00Z', '8 Mar 2026, 03:00'],
  ['America/Los_Angeles', '2026-07-01', '1 Jul 2026, 00:00'],
])('reporting in %s, %s reads %s', (timeZone, at, shown) => {
  useSession.setState({ session: { info: { timeZone } } });
  expect(formatDateTime(at)).toBe(shown);
});

test.each([
  ['Europe/London', '2026-07-01', '09:30', '2026-07-01T08:30:00.000Z'],
  ['Asia/Kathmandu', '2027-01-01', '00:00', '2026-12-31T18:15:00.000Z'],
  ['America/Los_Angeles', '2026-03-08', '03:00', '2026-03-08T10:00:00.000Z'],
])('reporting in %s, %s at %s is %s', (timeZone, day, time, at) => {
  useSession.setState({ session: { info: { timeZone } } });
  expect(instantOf(day, time)).toBe(at);
});
