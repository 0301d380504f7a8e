import names from 'countries-list/minimal/countries.en.min.json';
import { z } from 'zod';
import { withoutInvisibles } from './pasted-text';

/** Common English names by ISO 3166 alpha-2 code. Shipped as data, since Hermes has no `Intl.DisplayNames`. */
export const COUNTRY_NAMES: ReadonlyMap<string, string> = new Map(Object.entries(names));

export const countryName = (code: string): string => COUNTRY_NAMES.get(code) ?? code;

/** What else people call a country. */
export const OTHER_COUNTRY_NAMES: Partial<Record<string, string>> = {
  AE: 'UAE',
  GB: 'UK GB Great Britain',
  NL: 'Holland',
  US: 'US USA America',
};

export const CountryCode = z
  .string('Choose a country')
  .overwrite(withoutInvisibles)
  .toUpperCase()
  .refine((code) => COUNTRY_NAMES.has(code), 'Choose a country');
