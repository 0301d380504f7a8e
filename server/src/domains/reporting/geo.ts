import type {
  GeoQuery,
  GeoReport,
  PlaceMerchantPage,
  PlaceMerchantQuery,
  PlaceQuery,
  PlaceTrend,
} from '@payments-admin/contract';
import type { Context } from '../../core/context';
import { rankMerchants } from './merchant-ranking';
import { comparedDates, reportWindow, reportDates, stepsOf, trendStep } from './periods';
import { ACTIVITY, compareActivity, currenciesInUse, NO_ACTIVITY, sumWindows } from './place-activity';

export async function readGeoReport(context: Context, filter: GeoQuery): Promise<GeoReport> {
  const window = reportWindow(filter, context.clock.now(), context.settings.timeZone);
  const [rows, currencies] = await Promise.all([
    compareActivity(context.db, window, filter, ['country', 'region', 'currency']),
    currenciesInUse(context),
  ]);
  rows.sort((a, b) => currencies.indexOf(a.currency) - currencies.indexOf(b.currency));
  return { ...comparedDates(window), rows, currencies };
}

export async function readPlaceTrend(
  { db, clock, settings }: Context,
  query: PlaceQuery,
): Promise<PlaceTrend> {
  const filter = { ...query, currency: query.currency ?? settings.currency };
  const window = reportWindow(query, clock.now(), settings.timeZone);
  const step = trendStep(window);
  const current = stepsOf(window, step, window.zone);
  const steps = [...current, ...stepsOf(window.previous, step, window.zone)];

  const [sums, sources] = await Promise.all([
    sumWindows(db, { windows: steps, now: window.now, filter, by: [], figures: ACTIVITY }),
    compareActivity(db, window, filter, ['source']),
  ]);
  const points = steps.map(({ from, to, localStart }, index) => ({
    from: from.toISOString(),
    to: to.toISOString(),
    localStart,
    ...(sums.find(({ slot }) => slot === index) ?? NO_ACTIVITY),
  }));
  return {
    ...comparedDates(window),
    currency: filter.currency,
    step,
    points: points.slice(0, current.length),
    previousPoints: points.slice(current.length),
    sources,
  };
}

export async function listPlaceMerchants(
  { db, clock, settings }: Context,
  { sort, cursor, limit, currency = settings.currency, ...place }: PlaceMerchantQuery,
): Promise<PlaceMerchantPage> {
  const window = reportWindow(place, clock.now(), settings.timeZone);
  const filter = { ...place, currency };
  const page = await rankMerchants(db, window, { list: 'place merchants', filter, sort, cursor, limit });
  return { ...page, ...reportDates(window), currency };
}
