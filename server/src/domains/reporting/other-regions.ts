import { OTHER_REGIONS, type Place } from '@payments-admin/contract';
import { type Expression, sql } from 'kysely';
import type { Context } from '../../core/context';
import { inPlace, type PlaceFilter } from '../places/filter';
import { isListedRegion, listedRegions } from '../places/regions';
import { countAttempts, PLACES_EVER } from './place-activity';
import { firstRanked } from './ranking';
import { readRollups, type Slice } from './rollups/read';
import { groupBy } from './rollups/shelves';

const MOST_UNLISTED_ROWS = 20;

const isUnlisted = ({ country, region }: Place): boolean =>
  region !== null && !isListedRegion(country, region);

/**
 * For each country with too many unlisted regions, the ones that keep their rows. They are the busiest over all time,
 * so that `OTHER_REGIONS` is the same place in every period, currency and source.
 */
function keptRegions(ever: Slice): Map<string | null, (string | null)[]> {
  const unlisted = countAttempts(ever, (cell) =>
    isUnlisted(cell) ? `${cell.country} ${cell.region}` : undefined,
  );
  const crowded = [...groupBy(unlisted, ({ cell }) => `${cell.country}`).values()].filter(
    (regions) => regions.length > MOST_UNLISTED_ROWS,
  );
  return new Map(
    crowded.map((regions) => {
      const kept = firstRanked(
        regions,
        [({ attempts }) => attempts, () => 0, ({ cell }) => `${cell.region}`],
        MOST_UNLISTED_ROWS,
      );
      return [regions[0].cell.country, kept.map(({ cell }) => cell.region)];
    }),
  );
}

/** Whether a place is in its country's `OTHER_REGIONS` row. */
export function foldedTest(ever: Slice): (place: Place) => boolean {
  const kept = keptRegions(ever);
  return (place) => kept.get(place.country)?.includes(place.region) === false && isUnlisted(place);
}

/** `inPlace` for the list that a report leads to, where the region may be `OTHER_REGIONS`. */
export async function inReportedPlace(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  { country, region }: PlaceFilter,
  table: string,
): Promise<Expression<boolean>> {
  if (region !== OTHER_REGIONS) return inPlace({ country, region }, table);
  const [ever] = await readRollups(db, clock.now(), [PLACES_EVER]);
  const tails = [...keptRegions(ever)].map(
    ([crowded, kept]) => sql`${sql.ref(`${table}.country`)} is not distinct from ${crowded}
      and ${sql.ref(`${table}.region`)} <> all(${[...listedRegions(crowded), ...kept]})`,
  );
  return sql`(${inPlace({ country }, table)} and (${sql.join([sql`false`, ...tails], sql` or `)}))`;
}
