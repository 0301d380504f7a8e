import { COUNTRY_NAMES } from '@payments-admin/contract';
import isoCountries from 'i18n-iso-countries';
import { iso31661 } from 'iso-3166';
import { z } from 'zod';
import { isPlaceholder, spellingKey } from './spelling';

const cldrNames = new Intl.DisplayNames('en', { type: 'region' });

const namesIn = (language: string, code: string): string[] =>
  isoCountries.getName(code, language, { select: 'all' }) ?? [];

const CODE_BY_SPELLING = new Map([
  // Greece, in VAT numbers and whatever else comes from the EU.
  ['el', 'GR'],
  // Without its title it would be read as China.
  ['republicofchina', 'TW'],
  ...iso31661.map(({ name, alpha2 }) => [spellingKey(name), alpha2] as const),
  ...[...COUNTRY_NAMES].flatMap(([code, commonName]) =>
    [code, commonName, cldrNames.of(code), isoCountries.alpha2ToAlpha3(code), ...namesIn('en', code)].flatMap(
      (spelling) => (spelling ? [[spellingKey(spelling), code] as const] : []),
    ),
  ),
]);

/** A name that means one country in one language and another in the next means neither. */
function indexTranslations(): Map<string, string | undefined> {
  const codes = new Map<string, string | undefined>();
  for (const code of COUNTRY_NAMES.keys()) {
    const names = new Set(isoCountries.langs().flatMap((language) => namesIn(language, code)));
    for (const key of new Set([...names].map(spellingKey))) codes.set(key, codes.has(key) ? undefined : code);
  }
  return codes;
}
let translations: Map<string, string | undefined> | undefined;

const TITLE = /^\s*(?:the )?(?:republic|kingdom) of |, (?:the|(?:republic|kingdom) of)\s*$/i;

/** The alpha-2 code of a country given by any of its ISO 3166 codes, or its name in any major language. */
export function readCountry(text: string): string | undefined {
  if (COUNTRY_NAMES.has(text)) return text;
  if (isPlaceholder(text)) return undefined;
  if (/^\s*\d{3}\s*$/.test(text)) return isoCountries.numericToAlpha2(text.trim());
  const key = spellingKey(text);
  return (
    CODE_BY_SPELLING.get(key) ??
    CODE_BY_SPELLING.get(spellingKey(text.replace(TITLE, ''))) ??
    (translations ??= indexTranslations()).get(key)
  );
}

export const COUNTRY_RULE = 'Use an ISO 3166 country code or its English name';

export const CountryInput = z
  .string()
  .max(100)
  .transform((text, context) => {
    const code = readCountry(text);
    if (!code) context.addIssue(COUNTRY_RULE);
    return code ?? z.NEVER;
  });
