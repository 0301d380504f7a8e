import { t } from 'i18next';
import memoize from 'lodash/memoize';
import moment, { type Moment } from 'moment';
import { useSession } from '@/stores/session';

type Instant = string | number;

/** A calendar day as the API writes it. */
export const DAY_FORMAT = 'YYYY-MM-DD';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

/** Gives how far a time zone's clocks are ahead of UTC at an instant. */
const offsetsOf = memoize((timeZone: string | undefined) => {
  const clock = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
  function offsetAt(ms: number): number {
    const shown = clock.format(ms).match(/\d+/g)?.map(Number) ?? [];
    const [month = 1, day, year = 0, hour = 0, minute] = shown;
    // Some engines write midnight as 24.
    return Date.UTC(year, month - 1, day, hour % 24, minute) - Math.floor(ms / MINUTE_MS) * MINUTE_MS;
  }
  // Intl is too slow to ask for each row of a list, so it is asked once a day, unless the clocks change that day.
  const offsetAtStartOf = memoize((day: number) => offsetAt(day * DAY_MS));
  return (ms: number): number => {
    const day = Math.floor(ms / DAY_MS);
    return offsetAtStartOf(day) === offsetAtStartOf(day + 1) ? offsetAtStartOf(day) : offsetAt(ms);
  };
});

/** The wall clock in the server's reporting time zone, so that a record's day is the day that reports count it in. */
function wallClock(at: Instant = Date.now()): number {
  const ms = new Date(at).getTime();
  if (typeof at === 'string' && at.length === DAY_FORMAT.length) return ms;
  return ms + offsetsOf(useSession.getState().session?.info.timeZone)(ms);
}

const reportingTime = (at?: Instant): Moment => moment.utc(wallClock(at));

/** "2 Jul 2026". Like the others, it takes an instant or a calendar day. */
export const formatDate = (at: Instant): string => reportingTime(at).format('D MMM YYYY');

export const formatTime = (at: Instant): string => reportingTime(at).format('HH:mm');

export const formatDateTime = (at: Instant): string => reportingTime(at).format('D MMM YYYY, HH:mm');

const nameDay = memoize(
  (day: number, today: number): string => {
    if (day === today) return t('kit.today');
    if (day === today - 1) return t('kit.yesterday');
    const date = moment.utc(day * DAY_MS);
    return date.format(date.isSame(today * DAY_MS, 'year') ? 'ddd D MMM' : 'D MMM YYYY');
  },
  (day, today) => `${day} ${today}`,
);

/** "Today", "Yesterday", "Thu 2 Jul" or, in another year, "2 Jul 2025". */
export const formatDay = (at: Instant): string =>
  nameDay(Math.floor(wallClock(at) / DAY_MS), Math.floor(wallClock() / DAY_MS));

/** "5 minutes ago", "in 3 days". */
export const formatAgo = (at: Instant): string => moment(new Date(at)).fromNow();

/** When this device last heard something, on its own clock. */
export const formatAsOf = (at: Instant): string =>
  moment(at).format(moment().isSame(at, 'day') ? 'HH:mm' : 'D MMM, HH:mm');

export const dayOf = (at?: Instant): string => reportingTime(at).format(DAY_FORMAT);

/** The instant at which the reporting time zone's clocks show `time` on `day`. */
export function instantOf(day: string, time = '00:00'): string {
  const wall = moment.utc(`${day}T${time}`).valueOf();
  const corrected = (guess: number): number => guess + wall - wallClock(guess);
  // Twice, as the first guess may lie across a change of the clocks.
  return new Date(corrected(corrected(wall))).toISOString();
}
