import { t } from 'i18next';
import memoize from 'lodash/memoize';
import moment, { type Moment } from 'moment';
import { useSession } from '@/stores/session';

type Instant = string | number;

/** A calendar day as the API writes it. */
export const DAY_FORMAT = 'YYYY-MM-DD';

const clockOf = memoize(
  (timeZone: string | undefined) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    }),
);

/** The wall clock in the server's reporting time zone, so that a record's day is the day that reports count it in. */
export function reportingTime(at: Instant = Date.now()): Moment {
  if (typeof at === 'string' && at.length === DAY_FORMAT.length) return moment.utc(at);
  const shown = clockOf(useSession.getState().session?.info.timeZone).format(new Date(at));
  const [month = 1, day, year, hour = 0, minute] = shown.match(/\d+/g)?.map(Number) ?? [];
  // Some engines write midnight as 24.
  return moment.utc({ year, month: month - 1, day, hour: hour % 24, minute });
}

/** "2 Jul 2026". Like the others, it takes an instant or a calendar day. */
export const formatDate = (at: Instant): string => reportingTime(at).format('D MMM YYYY');

export const formatTime = (at: Instant): string => reportingTime(at).format('HH:mm');

export const formatDateTime = (at: Instant): string => reportingTime(at).format('D MMM YYYY, HH:mm');

/** "Today", "Yesterday", "Thu 2 Jul" or, in another year, "2 Jul 2025". */
export function formatDay(at: Instant): string {
  const [day, today] = [reportingTime(at).startOf('day'), reportingTime().startOf('day')];
  const daysAgo = today.diff(day, 'days');
  if (daysAgo === 0) return t('kit.today');
  if (daysAgo === 1) return t('kit.yesterday');
  return day.format(day.isSame(today, 'year') ? 'ddd D MMM' : 'D MMM YYYY');
}

/** "5 minutes ago", "in 3 days". */
export const formatAgo = (at: Instant): string => moment(at).fromNow();

/** When this device last heard something, on its own clock. */
export const formatAsOf = (at: Instant): string =>
  moment(at).format(moment().isSame(at, 'day') ? 'HH:mm' : 'D MMM, HH:mm');

export const dayOf = (at?: Instant): string => reportingTime(at).format(DAY_FORMAT);

/** The instant at which the reporting time zone's clocks show `time` on `day`. */
export function instantOf(day: string, time = '00:00'): string {
  const wall = moment.utc(`${day}T${time}`).valueOf();
  const corrected = (guess: number): number => guess + wall - reportingTime(guess).valueOf();
  // Twice, as the first guess may lie across a change of the clocks.
  return new Date(corrected(corrected(wall))).toISOString();
}
