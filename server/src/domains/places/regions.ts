import { COUNTRY_NAMES } from '@payments-admin/contract';
import { type Gazetteer, gazetteerOf } from './gazetteer';
import { inOneCase, isPlaceholder } from './spelling';

const regionsOf = (country: string | null): Gazetteer | undefined =>
  country && COUNTRY_NAMES.has(country) ? gazetteerOf(country) : undefined;

/** The top-level regions of a country, as payments store them. */
export const listedRegions = (country: string | null): string[] => [...(regionsOf(country)?.tops ?? [])];

export const isListedRegion = (country: string | null, region: string): boolean =>
  regionsOf(country)?.tops.has(region) ?? false;

function read(level: 'name' | 'top', country: string | null, text: string | null | undefined): string | null {
  if (!text || isPlaceholder(text)) return null;
  if (isListedRegion(country, text)) return text;
  const tidy = inOneCase(text);
  return regionsOf(country)?.find(tidy)?.[level] ?? tidy;
}

/** The English name of the top-level region that the text names or lies in, or else the text in one case. */
export const readRegion = (country: string | null, text: string | null | undefined): string | null =>
  read('top', country, text);

/** Likewise, but Kent stays Kent: for an address, which is not added up. */
export const readLocalRegion = (country: string | null, text: string | null | undefined): string | null =>
  read('name', country, text);
