import { countryName, type GeoRow, OTHER_REGIONS, UNKNOWN_PLACE } from '@payments-admin/contract';
import { t } from 'i18next';
import deburr from 'lodash/deburr';
import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';
import { formatCount } from '../numbers';
import { type Figures, figuresOf } from './figures';

/** As the API filters by it: without a region the whole country, and without a country everywhere. */
export interface PlaceRef {
  country?: string;
  region?: string;
}

export interface Place extends PlaceRef {
  name: string;
  /** What the row holds, where its name does not say. */
  note?: string;
  figures: Figures;
}

export interface Country extends Place {
  country: string;
  regions: Place[];
}

export interface Breakdown {
  total: Place;
  countries: Country[];
}

export const isSamePlace = (one: PlaceRef, other: PlaceRef | undefined): boolean =>
  other !== undefined && one.country === other.country && one.region === other.region;

export function regionName(region: string): string {
  if (region === OTHER_REGIONS) return t('geography.otherRegions');
  return region === UNKNOWN_PLACE ? t('geography.unknownRegion') : region;
}

export function placeName({ country, region }: PlaceRef): string {
  if (country === undefined) return t('geography.everywhere');
  if (region !== undefined) return regionName(region);
  return country === UNKNOWN_PLACE ? t('geography.unknownCountry') : countryName(country);
}

/** With its country, since region names repeat. */
export const fullPlaceName = ({ country, region }: PlaceRef): string =>
  region === undefined
    ? placeName({ country })
    : `${placeName({ country, region })}, ${placeName({ country })}`;

export const refOf = ({ country, region }: GeoRow): Required<PlaceRef> => ({
  country: country ?? UNKNOWN_PLACE,
  region: region ?? UNKNOWN_PLACE,
});

export const regionsText = (count: number): string =>
  t('geography.regions', { count, amount: formatCount(count) });

/**
 * Groups the rows of one currency by country. Rows of any other are left out, never added in. Shares are of
 * `wholeMinor`, or else of these rows.
 */
export function breakDown(allRows: readonly GeoRow[], currency: string, wholeMinor?: number): Breakdown {
  const rows = allRows.filter((row) => row.currency === currency);
  const total = figuresOf(rows, wholeMinor);
  const placeOf = (ref: PlaceRef, parts: GeoRow[]): Place => ({
    ...ref,
    name: placeName(ref),
    figures: figuresOf(parts, wholeMinor ?? total.volumeMinor),
  });

  const countries = Object.entries(groupBy(rows, (row) => refOf(row).country)).map(([country, parts]) => {
    const regions = parts.map((row) => ({
      ...placeOf(refOf(row), [row]),
      note: row.foldedRegions ? regionsText(row.foldedRegions) : undefined,
    }));
    return { ...placeOf({ country }, parts), country, regions };
  });
  return { total: { name: t('geography.total'), figures: total }, countries };
}

/** A lone unknown region would only repeat its country's row. */
export const hasRegions = ({ regions }: Country): boolean =>
  regions.some(({ region }) => region !== UNKNOWN_PLACE);

const SORT_VALUES = {
  place: ({ name }) => deburr(name).toLowerCase(),
  volume: ({ figures }) => figures.volumeMinor,
  change: ({ figures }) => (figures.isNew ? Infinity : figures.volumeChange),
  share: ({ figures }) => figures.volumeMinor,
  payments: ({ figures }) => figures.txCount,
  average: ({ figures }) => figures.averageMinor,
  success: ({ figures }) => figures.successRate,
  refunded: ({ figures }) => figures.refundedMinor,
  refunds: ({ figures }) => figures.refundRate,
  revenue: ({ figures }) => figures.revenueMinor,
} satisfies Record<string, (place: Place) => string | number | null>;

export type Column = keyof typeof SORT_VALUES;
export const COLUMNS = Object.keys(SORT_VALUES) as Column[];

export interface Sort {
  column: Column;
  order: 'asc' | 'desc';
}

/** A column starts at the end that people look for: A, the worst success rate, the largest of the rest. */
export const firstOrderOf = (column: Column): Sort['order'] =>
  column === 'place' || column === 'success' ? 'asc' : 'desc';

export function nextSort(column: Column, current: Sort): Sort {
  if (column !== current.column) return { column, order: firstOrderOf(column) };
  return { column, order: current.order === 'asc' ? 'desc' : 'asc' };
}

/** Places with no value come last in either order. */
export function sortCountries(countries: Country[], { column, order }: Sort): Country[] {
  const valueOf = SORT_VALUES[column];
  const sorted = <Row extends Place>(places: Row[]): Row[] =>
    orderBy(
      places,
      [(place) => valueOf(place) === null, valueOf, SORT_VALUES.volume, SORT_VALUES.place],
      ['asc', order, 'desc', 'asc'],
    );
  return sorted(countries).map((country) => ({ ...country, regions: sorted(country.regions) }));
}
