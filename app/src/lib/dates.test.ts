import '@/locales';
import range from 'lodash/range';
import { useSession } from '@/stores/session';
import { formatDateTime, formatDay, instantOf } from './dates';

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

test.each(['Europe/London', 'Australia/Lord_Howe', 'America/Santiago', 'Pacific/Kiritimati'])(
  'reporting in %s agrees with Intl all year, through the changes of the clocks',
  (timeZone) => {
    useSession.setState({ session: { info: { timeZone } } });
    const clock = new Intl.DateTimeFormat('en-GB', {
      timeZone,
      day: 'numeric',
      hour: '2-digit',
      minute: '2-digit',
    });
    const instants = range(Date.UTC(2026, 0), Date.UTC(2027, 0), 173 * 60_000 + 1234);
    const differs = (at) => formatDateTime(at).replace(/ \w+ \d+/, '') !== clock.format(at);
    expect(instants.filter(differs)).toEqual([]);
  },
);

test('the name of a day moves on at midnight in the reporting time zone', () => {
  useSession.setState({ session: { info: { timeZone: 'Asia/Tokyo' } } });
  const nameAt = (now) => {
    jest.useFakeTimers({ now: new Date(now) });
    return formatDay('2026-12-29T03:00:00Z');
  };
  const nows = [
    '2026-12-29T14:59:00Z',
    '2026-12-29T15:00:00Z',
    '2026-12-31T14:59:00Z',
    '2026-12-31T15:00:00Z',
  ];
  expect(nows.map(nameAt)).toEqual(['Today', 'Yesterday', 'Tue 29 Dec', '29 Dec 2026']);
  jest.useRealTimers();
});
