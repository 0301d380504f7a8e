import { createRequire } from 'node:module';
import { iso31662 } from 'iso-3166';
import { hasWrongEnglishName, MISSING_NAMES, WITHDRAWN_CODES } from './errata';

const load = createRequire(import.meta.url);

// CLDR writes GB-KEN as gbken.
const namesIn = (language: string): Record<string, string> =>
  load(`cldr-subdivisions-full/subdivisions/${language}/${language}.json`).subdivisions.localeDisplayNames
    .subdivisions;
const ENGLISH = namesIn('en');
// In other languages it names only Britain's nations.
const WELSH = namesIn('cy');
const CONTENTS: Record<string, { _contains: string[] }> = load(
  'cldr-core/supplemental/subdivisionContainment.json',
).supplemental.subdivisionContainment;
const ALIASES: Record<string, { _replacement: string }> = load('cldr-core/supplemental/aliases.json')
  .supplemental.metadata.alias.subdivisionAlias;
const SUCCESSORS = new Map([
  ...Object.entries(ALIASES).map(([id, { _replacement }]) => [id, _replacement] as const),
  ...Object.entries(WITHDRAWN_CODES).flatMap(([today, ids]) =>
    ids.split(' ').map((id) => [id, today] as const),
  ),
]);
const OFFICIAL = new Map(iso31662.map(({ code, name }) => [code.replace('-', '').toLowerCase(), name]));
const ALL_IDS = [...new Set([...OFFICIAL.keys(), ...Object.keys(ENGLISH), ...SUCCESSORS.keys()])];

export interface Subdivision {
  /** ISO 3166-2's, without the country. */
  code: string;
  english?: string;
  official?: string;
  other?: string;
}

const codeOf = (id: string): string => id.slice('gb'.length).toUpperCase();

const subdivision = (id: string): Subdivision => ({
  code: codeOf(id),
  // CLDR tells namesakes apart by a raised digit.
  english: hasWrongEnglishName(id) ? undefined : ENGLISH[id]?.replace(/[¹²³]/, ''),
  official: OFFICIAL.get(id),
  other: MISSING_NAMES[id] ?? WELSH[id],
});

const within = (id: string): string[] =>
  CONTENTS[id]?._contains.flatMap((part) => [part, ...within(part)]) ?? [];

/** A country's subdivisions at every level, each with the code of the top-level one that it is or lies in. */
export const currentSubdivisions = (country: string): (Subdivision & { top: string })[] =>
  (CONTENTS[country]?._contains ?? []).flatMap((top) =>
    [top, ...within(top)].map((id) => ({ ...subdivision(id), top: codeOf(top) })),
  );

/** Those that were merged, split or recoded, which forms go on offering for years. */
export function formerSubdivisions(country: string): (Subdivision & { successors: string[] })[] {
  const current = new Set(within(country));
  return ALL_IDS.filter((id) => id.startsWith(country.toLowerCase()) && !current.has(id)).map((id) => ({
    ...subdivision(id),
    successors: SUCCESSORS.get(id)?.split(' ').map(codeOf) ?? [],
  }));
}
