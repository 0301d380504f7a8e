import { COUNTRY_NAMES, type Place } from '@payments-admin/contract';
import { type Expression, sql } from 'kysely';
import { readTerritory, regionIn } from './place';
import { readRegion } from './regions';
import { isPlaceholder } from './spelling';

/** As a user or a link gives it. */
export interface PlaceFilter {
  country?: string[];
  region?: string;
}

function inCountry(text: string, region: string | undefined): Partial<Place> {
  // An unlisted country stays as typed, and so matches nothing.
  const territory = readTerritory(text) ?? { country: text };
  const country = isPlaceholder(text) ? null : territory.country;
  return { country, region: region ? readRegion(country, regionIn(territory, region)) : territory.nation };
}

function inAnyCountry(text: string): Partial<Place>[] {
  const unlisted = readRegion(null, text);
  const readings = [...COUNTRY_NAMES.keys()].map((country) => ({
    country,
    region: readRegion(country, text),
  }));
  return [{ region: unlisted }, ...readings.filter(({ region }) => region !== unlisted)];
}

/**
 * The stored places that a filter means, read as ingest reads a payment's, so that any spelling finds the same
 * rows. A part that is left out may be anything.
 */
export function placeReadings({ country, region }: PlaceFilter): Partial<Place>[] {
  if (country) return country.map((text) => inCountry(text, region));
  return region ? inAnyCountry(region) : [{}];
}

export function placeTest(filter: PlaceFilter): (place: Place) => boolean {
  const readings = placeReadings(filter);
  return (place) =>
    readings.some(
      ({ country = place.country, region = place.region }) =>
        country === place.country && region === place.region,
    );
}

export function inPlace(filter: PlaceFilter, table?: string): Expression<boolean> {
  function holds(column: keyof Place, value: string | null | undefined) {
    if (value === undefined) return sql`true`;
    const ref = sql.ref(table ? `${table}.${column}` : column);
    return value === null ? sql`${ref} is null` : sql`${ref} = ${value}`;
  }
  const places = placeReadings(filter).map(
    ({ country, region }) => sql`${holds('country', country)} and ${holds('region', region)}`,
  );
  return sql`(${sql.join([sql`false`, ...places], sql` or `)})`;
}
