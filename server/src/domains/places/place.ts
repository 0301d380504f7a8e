import type { Place, SentPlace } from '@payments-admin/contract';
import { z } from 'zod';
import { COUNTRY_RULE, readCountry } from './countries';
import { isListedRegion, readLocalRegion, readRegion } from './regions';

/** What a country field can name: a country, or one of the nations that forms offer beside countries. */
export interface Territory {
  country: string;
  nation?: string;
}

const NATIONS = ['England', 'Northern Ireland', 'Scotland', 'Wales'];

export function readTerritory(text: string): Territory | undefined {
  const country = readCountry(text);
  if (country && (country !== 'GB' || text === 'GB')) return { country };
  // Some languages call the whole kingdom England.
  const nation = NATIONS.find((name) => name === readLocalRegion('GB', text));
  return country || nation ? { country: 'GB', nation } : undefined;
}

/** A country's code or a nation's name. */
export const TerritoryInput = z
  .string()
  .max(100)
  .transform((text, context) => {
    const territory = readTerritory(text);
    if (!territory) context.addIssue(COUNTRY_RULE);
    return territory?.nation ?? territory?.country ?? z.NEVER;
  });

/** A region that no list has lies in the nation that came with it. */
export function regionIn({ country, nation }: Territory, text: string | null): string | null {
  return nation && !isListedRegion(country, readRegion(country, text) ?? '') ? nation : text;
}

/** A merchant's place. A region that is left out keeps its value, unless the merchant has moved away from it. */
export function addressOf(
  sent: { country: string; region?: string | null },
  held?: Place,
): Place & { country: string } {
  const territory = readTerritory(sent.country) ?? { country: sent.country };
  const { country, nation } = territory;
  const stays = held?.country === country && (!nation || nation === readRegion(country, held.region));
  const region = sent.region === undefined && stays ? held.region : (sent.region ?? null);
  return { country, region: readLocalRegion(country, regionIn(territory, region)) };
}

/** Where a payment counts, and what was sent wherever that differs. Without a region it takes its merchant's. */
export function placeOfSale(sent: Place, merchant: Place | undefined): Place & SentPlace {
  const territory = readTerritory(sent.country ?? '');
  const country = territory?.country ?? null;
  const region =
    readRegion(country, territory ? regionIn(territory, sent.region) : sent.region) ??
    (merchant?.country === country ? readRegion(country, merchant.region) : null);
  return {
    country,
    region,
    sentCountry: sent.country === country ? null : sent.country,
    sentRegion: sent.region === region ? null : sent.region,
  };
}
