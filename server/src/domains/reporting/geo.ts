import {
  type ComparedActivity,
  type GeoQuery,
  type GeoReport,
  type GeoRow,
  OTHER_REGIONS,
  type OtherRegionPage,
  type OtherRegionQuery,
  type PlaceQuery,
  type PlaceTrend,
} from '@payments-admin/contract';
import type { Context } from '../../core/context';
import { spellingKey } from '../places/spelling';
import { cellTest } from './cell-filter';
import { foldedTest } from './other-regions';
import { comparedDates, reportWindow, stepsOf, trendStep } from './periods';
import {
  ACTIVITY,
  activityAt,
  compareActivity,
  currenciesInUse,
  PLACES_EVER,
  placesInBoth,
} from './place-activity';
import { type Order, rankedPage } from './ranking';
import { sumByCell } from './rollups/by-cell';
import { readRollups, type Slice } from './rollups/read';
import { addExactly } from './rollups/sums';

/** A row for each place and currency, none of them folded. */
async function readPlaces({ db, clock, settings }: Context, query: PlaceQuery) {
  const window = reportWindow(query, clock.now(), settings.timeZone);
  const [ever, ...periods] = await readRollups(db, window.now, [
    PLACES_EVER,
    ...placesInBoth(window, query.currency),
  ]);
  const isWanted = cellTest(query, ever);
  const rows = compareActivity(periods, (cell) => (isWanted(cell) ? cell.placeKey : undefined)).map(
    ({ cell: { country, region, currency }, activity }): GeoRow =>
      Object.assign({ country, region, currency }, activity),
  );
  return { dates: comparedDates(window), rows, ever };
}

function addActivity(sum: ComparedActivity, more: ComparedActivity): void {
  for (const figure of ACTIVITY) {
    sum[figure] = addExactly(sum[figure], more[figure]);
    sum.previous[figure] = addExactly(sum.previous[figure], more.previous[figure]);
  }
}

function foldTails(rows: GeoRow[], ever: Slice): GeoRow[] {
  const isFolded = foldedTest(ever);
  const tails = new Map<string, Required<GeoRow>>();
  for (const row of rows.filter(isFolded)) {
    const key = `${row.country} ${row.currency}`;
    const tail = tails.get(key);
    if (tail) {
      addActivity(tail, row);
      tail.foldedRegions++;
    } else tails.set(key, { ...row, region: OTHER_REGIONS, foldedRegions: 1 });
  }
  return [...rows.filter((row) => !isFolded(row)), ...tails.values()];
}

export async function readGeoReport(context: Context, query: GeoQuery): Promise<GeoReport> {
  const { dates, rows, ever } = await readPlaces(context, query);
  const currencies = currenciesInUse(ever, context.settings);
  const inOrder = (a: GeoRow, b: GeoRow): number =>
    currencies.indexOf(a.currency) - currencies.indexOf(b.currency) || b.volumeMinor - a.volumeMinor;
  return { ...dates, rows: foldTails(rows, ever).sort(inOrder), currencies };
}

const BY_VOLUME: Order<GeoRow> = [
  (row) => row.volumeMinor,
  (row) => row.previous.volumeMinor,
  (row) => `${row.region} ${row.country}`,
];

export async function listOtherRegions(context: Context, query: OtherRegionQuery): Promise<OtherRegionPage> {
  const { currency = context.settings.currency, q = '' } = query;
  const { dates, rows } = await readPlaces(context, { ...query, currency, region: OTHER_REGIONS });
  const sought = spellingKey(q);
  const found = sought ? rows.filter(({ region }) => spellingKey(region ?? '').includes(sought)) : rows;
  return { ...dates, ...rankedPage('other regions', found, BY_VOLUME, query), total: found.length };
}

export async function readPlaceTrend(
  { db, clock, settings }: Context,
  query: PlaceQuery,
): Promise<PlaceTrend> {
  const { currency = settings.currency } = query;
  const window = reportWindow(query, clock.now(), settings.timeZone);
  const step = trendStep(window);
  const currentSteps = stepsOf(window, step, window.zone);
  const steps = [...currentSteps, ...stepsOf(window.previous, step, window.zone)];

  const [ever, current, previous, ...byStep] = await readRollups(db, window.now, [
    PLACES_EVER,
    ...placesInBoth(window, currency),
    ...steps.map((window) => ({ series: 'places' as const, window, currency })),
  ]);
  const isWanted = cellTest({ ...query, currency }, ever);
  const { sums } = sumByCell(byStep, ACTIVITY, (cell) => (isWanted(cell) ? currency : undefined));
  const points = steps.map(({ from, to, localStart }, index) => ({
    from: from.toISOString(),
    to: to.toISOString(),
    localStart,
    ...activityAt(sums[index], 1),
  }));
  const sources = compareActivity([current, previous], (cell) => (isWanted(cell) ? cell.source : undefined));
  return {
    ...comparedDates(window),
    currency,
    step,
    points: points.slice(0, currentSteps.length),
    previousPoints: points.slice(currentSteps.length),
    sources: sources.map(({ cell, activity }) => ({ source: cell.source, ...activity })),
  };
}
