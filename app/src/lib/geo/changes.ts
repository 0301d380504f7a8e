import { MIN_SUCCESS_PERCENT } from '@payments-admin/contract';
import orderBy from 'lodash/orderBy';
import { attemptsOf, type Figures, MIN_SAMPLE } from './figures';
import { type Country, hasRegions, isSamePlace, type Place } from './places';

const SHOWN_OF_EACH = 2;
const MIN_FALL_POINTS = 5;
const MIN_MOVE_PERCENT = 10;
// Chance alone passes this about once in forty.
const MIN_STANDARD_ERRORS = 2;
// Fewer may be one customer trying a bad card again.
const MIN_FAILURES = 5;

export interface Change {
  kind: 'success' | 'low' | 'volume';
  place: Place;
}

/** A fall that is large, rests on enough attempts in both periods, and passes a two-proportion z-test. */
function hasSuccessFallen(figures: Figures): boolean {
  const { previous, successChange } = figures;
  const [now, before] = [attemptsOf(figures), attemptsOf(previous)];
  if (Math.min(now, before) < MIN_SAMPLE || successChange === null) return false;

  const pooled = (figures.txCount + previous.txCount) / (now + before);
  const errorPoints = 100 * Math.sqrt(pooled * (1 - pooled) * (1 / now + 1 / before));
  return -successChange >= Math.max(MIN_FALL_POINTS, MIN_STANDARD_ERRORS * errorPoints);
}

export const isSuccessLow = ({
  successRate,
  failedCount,
}: Pick<Figures, 'successRate' | 'failedCount'>): boolean =>
  failedCount >= MIN_FAILURES && (successRate ?? 0) < MIN_SUCCESS_PERCENT;

export const isSuccessMarked = (figures: Figures): boolean =>
  isSuccessLow(figures) || hasSuccessFallen(figures);

/** One period with enough payments will do, so that a place that started or stopped is reported. */
const hasVolumeMoved = ({ txCount, previous, isNew, volumeChange }: Figures): boolean =>
  Math.max(txCount, previous.txCount) >= MIN_SAMPLE &&
  (isNew || Math.abs(volumeChange ?? 0) >= MIN_MOVE_PERCENT);

export const volumeMoveOf = ({ volumeMinor, previous }: Figures): number =>
  volumeMinor - previous.volumeMinor;

/** The largest falls in success rate, the low rates with the most failures, then the largest moves in volume by amount. */
export function whatChanged(countries: Country[]): Change[] {
  // A country is named only when none of its regions accounts for the change.
  const largest = (
    qualifies: (figures: Figures) => boolean,
    sizeOf: (figures: Figures) => number,
  ): Place[] => {
    const places = countries.flatMap<Place>((country) => {
      const regions = hasRegions(country) ? country.regions.filter(({ figures }) => qualifies(figures)) : [];
      if (regions.length > 0) return regions;
      return qualifies(country.figures) ? country : [];
    });
    return orderBy(places, ({ figures }) => sizeOf(figures), 'desc').slice(0, SHOWN_OF_EACH);
  };

  const falls = largest(hasSuccessFallen, (figures) => -(figures.successChange ?? 0));
  const lows = largest(isSuccessLow, ({ failedCount }) => failedCount).filter(
    (place) => !falls.some(({ country, region = place.region }) => isSamePlace({ country, region }, place)),
  );
  const moves = largest(hasVolumeMoved, (figures) => Math.abs(volumeMoveOf(figures)));
  return [
    ...falls.map((place): Change => ({ kind: 'success', place })),
    ...lows.map((place): Change => ({ kind: 'low', place })),
    ...moves.map((place): Change => ({ kind: 'volume', place })),
  ];
}
