import { COUNTRY_NAMES } from '@payments-admin/contract';
import isoCountries from 'i18n-iso-countries';
import { z } from 'zod';
import { isPlaceholder, spellingKey } from './spelling';

const cldrNames = new Intl.DisplayNames('en', { type: 'region' });

const CODE_BY_SPELLING = new Map(
  [...COUNTRY_NAMES].flatMap(([code, commonName]) =>
    [
      code,
      commonName,
      cldrNames.of(code),
      isoCountries.alpha2ToAlpha3(code),
      ...(isoCountries.getName(code, 'en', { select: 'all' }) ?? []),
    ].flatMap((spelling) => (spelling ? [[spellingKey(spelling), code] as const] : [])),
  ),
);

/** The alpha-2 code of a country given by its alpha-2 or alpha-3 code or its English name. */
export const readCountry = (text: string): string | undefined =>
  isPlaceholder(text) ? undefined : CODE_BY_SPELLING.get(spellingKey(text));

export const CountryInput = z
  .string()
  .max(100)
  .transform((text, context) => {
    const code = readCountry(text);
    if (!code) context.addIssue('Use an ISO 3166 country code or its English name');
    return code ?? z.NEVER;
  });
