import { type Expression, sql } from 'kysely';
import { matching } from '../../core/db/expressions';
import { readCountry } from './countries';
import { regionReadings } from './regions';
import { isPlaceholder } from './spelling';

function isOneOf(column: string, places: (string | null)[] | undefined): Expression<boolean> {
  const known = places?.filter((place) => place !== null);
  if (!places?.includes(null)) return matching({ [column]: known });
  const unknown = sql<boolean>`${sql.ref(column)} is null`;
  return known?.length ? sql`(${unknown} or ${matching({ [column]: known })})` : unknown;
}

/** Reads a filter's places as ingest reads a payment's, so any spelling finds the same rows. */
export function inPlace(place: { country?: string[]; region?: string }, table?: string): Expression<boolean> {
  // An unlisted country stays as typed, and so matches nothing.
  const countries = place.country?.map((text) => (isPlaceholder(text) ? null : (readCountry(text) ?? text)));
  const regions = place.region ? regionReadings(place.region, countries) : undefined;
  const prefix = table ? `${table}.` : '';
  return sql`(${isOneOf(`${prefix}country`, countries)} and ${isOneOf(`${prefix}region`, regions)})`;
}
