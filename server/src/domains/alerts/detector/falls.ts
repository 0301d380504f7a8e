import { type Course, courseOf, type Outcome, type Stretch } from './courses';
import { contains } from './slices';
import { MINUTE_MS, total } from './traffic';

// Shares of the usual success rate.
const NOTICEABLE = 0.9;
const WELL_BELOW = 0.8;

/** More than a few customers who keep trying a bad card. */
const EXTRA_FAILURES = 17;

// Evidence is the logarithm of a likelihood ratio: pure chance gives 9 about once in 100,000.
const SOME_EVIDENCE = 5;
const CLEAR_EVIDENCE = 9;
/** Evidence times the share of successes lost. A halving needs 20, and a shallow fall, which may be a bad hour, far more. */
const TO_RAISE = 10;

/** However good its history, a slice is allowed this share of failures. */
const ALWAYS_FAILING = 0.03;
const LATELY_MS = 30 * MINUTE_MS;
/** Usual success for this long ends an incident. */
export const CALM_MS = 5 * MINUTE_MS;

/** The stretch that shows most surely that a slice's success has fallen. */
export interface Fall extends Stretch {
  course: Course;
  evidence: number;
  /** Enough for an alert, in this stretch or another. */
  isSevere: boolean;
}

const shareOfUsual = ({ succeeded, expected }: Outcome): number => succeeded / expected;
const extraFailures = ({ succeeded, expected }: Outcome): number => expected - succeeded;
const usualRate = ({ attempts, expected }: Outcome): number =>
  Math.min(expected / attempts, 1 - ALWAYS_FAILING);

/** How much better one success rate accounts for an outcome than another does. */
function evidenceFor(rate: number, other: number, { attempts, succeeded }: Outcome): number {
  const failed = attempts - succeeded;
  return (
    (succeeded && succeeded * Math.log(rate / other)) +
    (failed && failed * Math.log((1 - rate) / (1 - other)))
  );
}

function evidenceBelow(other: number, outcome: Outcome): number {
  const rate = outcome.succeeded / outcome.attempts;
  return rate < other ? evidenceFor(rate, other, outcome) : 0;
}

function isSevere({ attempts, succeeded, expected, pending }: Stretch): boolean {
  // Where declines are reported at once and captures later, the last minutes always look bad.
  const atBest = {
    attempts: attempts + pending,
    succeeded: succeeded + pending,
    expected: expected * (1 + pending / attempts),
  };
  const share = shareOfUsual(atBest);
  return (
    share <= WELL_BELOW &&
    extraFailures(atBest) >= EXTRA_FAILURES &&
    evidenceBelow(usualRate(atBest), atBest) * (1 - share) >= TO_RAISE
  );
}

const between = (newer: Outcome, older: Outcome): Outcome => ({
  attempts: older.attempts - newer.attempts,
  succeeded: older.succeeded - newer.succeeded,
  expected: older.expected - newer.expected,
});

/** Leaves out the stretches that reach across a calm spell, so that an earlier fall neither hides a new one nor adds to it. */
function sinceLastCalm(stretches: Stretch[]): Stretch[] {
  let end: Stretch | undefined;
  let calmest: Outcome | undefined;
  let most = 0;
  for (const [index, stretch] of stretches.entries()) {
    const rate = stretch.succeeded / stretch.attempts;
    if (calmest && evidenceFor(usualRate(calmest), rate, calmest) >= CLEAR_EVIDENCE)
      return stretches.slice(0, index);
    const spell = between((end ??= stretch), stretch);
    const evidence = evidenceFor(usualRate(spell), usualRate(spell) / 2, spell);
    if (evidence <= 0) end = stretch;
    else if (evidence > most && shareOfUsual(spell) > NOTICEABLE && end.since - stretch.since >= CALM_MS)
      [calmest, most] = [spell, evidence];
  }
  return stretches;
}

export function fallOf(course: Course): Fall | undefined {
  const stretches = sinceLastCalm(course.stretches);
  let surest: Stretch | undefined;
  let most = CLEAR_EVIDENCE;
  for (const stretch of stretches) {
    const evidence = shareOfUsual(stretch) <= NOTICEABLE ? evidenceBelow(usualRate(stretch), stretch) : 0;
    if (evidence > most) [surest, most] = [stretch, evidence];
  }
  return surest && { ...surest, course, evidence: most, isSevere: stretches.some(isSevere) };
}

/** Whether the payments after `since` show that a fall has ended, or no longer show the fall at all. */
export function hasRecovered({ stretches }: Course, since: number, fallen: Outcome, now: number): boolean {
  const rate = fallen.succeeded / fallen.attempts;
  const isWell = (stretch: Stretch): boolean => {
    const usual = usualRate(stretch);
    const isLongClean = now - stretch.since >= LATELY_MS && stretch.succeeded === stretch.attempts;
    if (isLongClean && stretch.attempts >= 3) return true;
    return (
      shareOfUsual(stretch) > NOTICEABLE &&
      evidenceFor(usual, Math.max(rate, usual / 2), stretch) >= CLEAR_EVIDENCE
    );
  };
  return (
    stretches.some((stretch) => stretch.since >= since && isWell(stretch)) ||
    stretches.every((stretch) => extraFailures(stretch) < 2)
  );
}

export const isUnderWay = (fall: Fall, now: number): boolean =>
  fall.course.stretches.some((stretch) => now - stretch.since <= LATELY_MS && extraFailures(stretch) > 0) &&
  !hasRecovered(fall.course, fall.since, fall, now);

export const historyOf = ({ slice, among }: Course): number =>
  total(among.filter((stream) => contains(slice, stream)).map(({ history }) => history)).attempts;

function explains(other: Fall, fall: Fall, steps: number[]): boolean {
  const { slice, streams } = fall.course;
  const leftOut = streams.filter((stream) => !contains(other.course.slice, stream));
  const rest = courseOf(slice, leftOut, steps).stretches.findLast(({ since }) => since >= fall.since);
  const isRestWell = !rest || evidenceBelow(usualRate(rest), rest) < SOME_EVIDENCE;
  const isAsDeep = evidenceBelow(usualRate(fall) * shareOfUsual(other), fall) < CLEAR_EVIDENCE;
  return isRestWell && isAsDeep;
}

/** The fall with the most evidence of those that explain this one. Between equals, the smaller slice says more. */
export function explanationOf(fall: Fall, others: Fall[], steps: number[]): Fall {
  const best = others
    .filter(({ evidence }) => evidence >= fall.evidence)
    .sort((a, b) => b.evidence - a.evidence || historyOf(a.course) - historyOf(b.course));
  return best.find((other) => explains(other, fall, steps)) ?? fall;
}
