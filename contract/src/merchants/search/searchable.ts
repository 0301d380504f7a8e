import { countryName, OTHER_COUNTRY_NAMES } from '../../core/countries';
import { nationalForms } from '../../core/phones';
import { digitsOf, foldHandle } from './query';
import { foldText, wordsOf } from './words/folding';

/** What a merchant is found and filtered by. The app's cache holds only some of it. */
export interface Searchable {
  id: string;
  tradingName: string;
  legalName: string;
  email: string;
  phone: string | null;
  country: string;
  region: string | null;
  status: string;
  planId: string | null;
  kycStatus: string;
  processorAccountId?: string | null;
  team?: { name: string; email: string }[] | null;
}

export interface Contact {
  field: 'email' | 'processorAccountId' | 'teamMemberEmail';
  text: string;
}

/** In the order in which they are given as the reason for a match. */
export function contactsOf({ email, processorAccountId, team }: Searchable): Contact[] {
  const contacts: Contact[] = [{ field: 'email', text: email }];
  if (processorAccountId) contacts.push({ field: 'processorAccountId', text: processorAccountId });
  for (const member of team ?? []) contacts.push({ field: 'teamMemberEmail', text: member.email });
  return contacts;
}

/** The names that are matched word by word, from the one that counts most. */
export const NAMES = ['tradingName', 'legalName', 'team'] as const;
export type Name = (typeof NAMES)[number];

export const wordsOfNames = ({ tradingName, legalName, team }: Searchable): Record<Name, string[]> => ({
  tradingName: wordsOf(tradingName),
  legalName: wordsOf(legalName),
  team: team ? wordsOf(team.map(({ name }) => name).join(' ')) : [],
});

/** What is matched character by character, and never loosely. */
export const HANDLES = ['id', 'contact', 'phone'] as const;
export type Handle = (typeof HANDLES)[number];

export const textsOfHandles = (merchant: Searchable): Record<Handle, string[]> => ({
  id: [foldHandle(merchant.id)],
  contact: [...new Set(contactsOf(merchant).map(({ text }) => foldHandle(text)))],
  phone: merchant.phone
    ? [...new Set([foldText(merchant.phone), ...nationalForms(merchant.phone)].map(digitsOf))]
    : [],
});

/** The region and the country, each as its words. */
export const namesOfPlace = ({ country, region }: Searchable): string[][] =>
  [region, countryName(country), OTHER_COUNTRY_NAMES[country]]
    .map((name) => wordsOf(name ?? ''))
    .filter((words) => words.length > 0);
