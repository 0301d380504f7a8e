import type { PaymentSlice } from '@payments-admin/contract';
import { afterCheck, type Standing, TROUBLED } from './calm';
import { allCourses, type Course, courseOf, type Outcome, type RatedStream, rateStreams } from './courses';
import { CALM_MS, explanationOf, type Fall, fallOf, hasRecovered, historyOf, isUnderWay } from './falls';
import { contains } from './slices';
import { MINUTE_MS, type Stream, type Traffic } from './traffic';

/** A fall that began later than this after an alert was raised is another incident. */
const SPREADING_MS = 10 * MINUTE_MS;

// Payments of history. With fewer, a place is new and has no usual rate, and a merchant is not a large one.
const KNOWN_PLACE = 30;
const LARGE_MERCHANT = 200;

/** Times are in milliseconds. */
export interface Incident extends Standing {
  slice: PaymentSlice;
  since: number;
  raisedAt: number;
  outcome: Outcome;
}

const outcomeOf = ({ attempts, succeeded, expected }: Outcome): Outcome => ({
  attempts,
  succeeded,
  expected,
});

const beganWith = ({ raisedAt }: Incident, { since }: { since: number }): boolean =>
  since <= raisedAt + SPREADING_MS;

// A fault that leaves its country is worth telling again.
const hasSpreadTo = (found: Incident, open: Incident): boolean =>
  found.slice.country !== null && contains(found.slice, open) && !open.resolvedAt && beganWith(open, found);

const isWatched = (course: Course): boolean =>
  historyOf(course) >= (course.slice.merchantId ? LARGE_MERCHANT : KNOWN_PLACE);

const outside = (incidents: Incident[], streams: RatedStream[]): RatedStream[] =>
  streams.filter((stream) => !incidents.some(({ slice }) => contains(slice, stream)));

const fallsIn = (streams: RatedStream[], steps: number[]): Fall[] =>
  allCourses(streams, steps).flatMap((course) => fallOf(course) ?? []);

/** The failures of an incident that is over are no evidence of another. */
function withoutEnded({ streams, steps }: Traffic, incidents: Incident[]): Stream[] {
  return streams.map((stream) => {
    if (stream.recent.length === 0) return stream;
    const ends = incidents.map(({ slice, resolvedAt }) => (contains(slice, stream) && resolvedAt) || 0);
    const end = Math.max(0, ...ends);
    return end
      ? { ...stream, recent: stream.recent.filter(({ step }) => (steps[step] ?? 0) > end - CALM_MS) }
      : stream;
  });
}

/** A rush of retries after an outage would otherwise outweigh its return. */
function hasRelapsed(course: Course, { calmSince }: Incident, now: number): boolean {
  const stretches = course.stretches.filter(({ since }) => calmSince && since >= calmSince);
  const fall = fallOf({ ...course, stretches });
  return fall !== undefined && isUnderWay(fall, now);
}

/** As evidence grows, another slice may explain an incident better. It is then renamed, and stays the same alert. */
function follow<Open extends Incident>(
  incident: Open,
  own: RatedStream[],
  unclaimed: RatedStream[],
  { now, steps }: Traffic,
): Open {
  const course = courseOf(incident.slice, own, steps);
  const isWell =
    hasRecovered(course, incident.since, incident.outcome, now) && !hasRelapsed(course, incident, now);
  const checked = { ...incident, ...afterCheck(incident, isWell, now, CALM_MS) };
  const fall = !isWell && fallOf(course);
  if (!fall) return checked;

  const rivals = fallsIn(unclaimed, steps).filter(
    (rival) => beganWith(incident, rival) && rival.evidence > fall.evidence && isWatched(rival.course),
  );
  const cause = explanationOf(fall, rivals, steps);
  // Old steps are whole hours, which reach back before the incident and would flatter its rate.
  const during = cause.course.stretches.findLast(
    ({ since }) => since >= Math.max(incident.since, cause.since),
  );
  return { ...checked, slice: cause.course.slice, outcome: outcomeOf(during ?? cause) };
}

function findNew(streams: RatedStream[], traffic: Traffic): Incident[] {
  const { now, steps } = traffic;
  const found: Incident[] = [];
  for (let left = streams; ;) {
    const falls = fallsIn(left, steps);
    const [worst] = falls
      .filter((fall) => fall.isSevere && isUnderWay(fall, now))
      .sort((a, b) => b.evidence - a.evidence);
    if (!worst) return found;

    const cause = explanationOf(worst, falls, steps);
    if (isWatched(cause.course) && isUnderWay(cause, now)) {
      const { course, since } = cause;
      found.push({ slice: course.slice, since, outcome: outcomeOf(cause), raisedAt: now, ...TROUBLED });
      left = outside(found, left);
    } else
      left = left.filter((stream) => ![worst, cause].every(({ course }) => contains(course.slice, stream)));
  }
}

/**
 * One evaluation. `known` are the incidents that are open or ended within the traffic's steps, oldest first. It
 * gives the open ones as they now stand, and the new ones. A payment counts toward one incident at most.
 */
export function reviewSuccess<Known extends Incident>(
  traffic: Traffic,
  known: Known[],
): { followed: Known[]; raised: Incident[] } {
  const streams = rateStreams(withoutEnded(traffic, known));
  const followed = known.filter(({ resolvedAt }) => resolvedAt === null);
  followed.forEach((incident, index) => {
    const own = outside(followed.slice(0, index), streams).filter((stream) =>
      contains(incident.slice, stream),
    );
    followed[index] = follow(incident, own, outside(followed.toSpliced(index, 1), streams), traffic);
  });

  const raised: Incident[] = [];
  for (const found of findNew(outside(followed, streams), traffic)) {
    const origin = followed.find((open) => hasSpreadTo(found, open));
    if (origin) Object.assign(origin, { slice: found.slice, outcome: found.outcome }, TROUBLED);
    else raised.push(found);
  }
  return { followed, raised };
}
