import { nationalForms } from '../../core/phones';
import type { MatchField } from './results';
import { digitsOf, foldHandle } from './query';
import { foldText, otherForm, titleOf, wordsOf } from './text';

/** What a merchant can be found by. The app's cache holds only some of it. */
export interface Searchable {
  id: string;
  tradingName: string;
  legalName?: string;
  email?: string;
  phone?: string | null;
  processorAccountId?: string | null;
  team?: { name: string; email: string }[];
}

const EMPTY_DOCUMENT = {
  /** The words of the trading name. */
  trading: ' ',
  /** How many of them there are. */
  size: ' ',
  /** The trading name as one word. */
  title: ' ',
  /** The words of both names. */
  names: ' ',
  /** Neighbouring words of a name, run together. */
  runs: ' ',
  /** Each name as one word. */
  titles: ' ',
  /** The words of the team's names. */
  people: ' ',
  /** `names` and `people` together. */
  words: ' ',
  ids: ' ',
  /** Email addresses, their domains and the processor account ID. */
  contacts: ' ',
  /** The phone number's digits, in its international and national forms. */
  phones: ' ',
};

/** A merchant as lists of folded words. Each list has a space before and after every word. */
export type SearchDocument = typeof EMPTY_DOCUMENT;
export type SearchList = keyof SearchDocument;

export interface FieldValue {
  field: MatchField;
  text: string;
}

/** In the order in which they are given as the reason for a match. */
export function fieldsOf(merchant: Searchable): FieldValue[] {
  const own = (['tradingName', 'legalName', 'id', 'email', 'processorAccountId', 'phone'] as const).flatMap(
    (field) => (merchant[field] ? { field, text: merchant[field] } : []),
  );
  const team = (merchant.team ?? []).flatMap(({ name, email }): FieldValue[] => [
    { field: 'teamMemberName', text: name },
    { field: 'teamMemberEmail', text: email },
  ]);
  return [...own, ...team];
}

const MAX_RUN_WORDS = 4;

function listsOf({ field, text }: FieldValue): Partial<Record<SearchList, string[]>> {
  switch (field) {
    case 'tradingName':
    case 'legalName': {
      const words = wordsOf(text);
      const names = [...words, ...words.flatMap((word) => otherForm(word) ?? [])];
      const runs = words.slice(0, -1).map((_, start) => words.slice(start, start + MAX_RUN_WORDS).join(''));
      const titles = [titleOf(words)];
      const ofTrading = field === 'tradingName' && {
        trading: names,
        size: [`${words.length}`],
        title: titles,
      };
      return { ...ofTrading, names, runs, titles, words: names };
    }
    case 'teamMemberName': {
      const words = wordsOf(text);
      return { people: words, words };
    }
    case 'id':
      return { ids: [foldHandle(text)] };
    case 'processorAccountId':
      return { contacts: [foldHandle(text)] };
    case 'email':
    case 'teamMemberEmail': {
      const address = foldHandle(text);
      return { contacts: [address, address.slice(address.indexOf('@') + 1)] };
    }
    case 'phone':
      return { phones: [foldText(text), ...nationalForms(text)].map(digitsOf) };
  }
}

export function documentOf(fields: FieldValue[]): SearchDocument {
  const document = { ...EMPTY_DOCUMENT };
  const seen = new Set<string>();
  for (const field of fields) {
    for (const [list, words] of Object.entries(listsOf(field))) {
      for (const word of words) {
        if (word !== '' && !seen.has(`${list} ${word}`)) document[list as SearchList] += `${word} `;
        seen.add(`${list} ${word}`);
      }
    }
  }
  return document;
}

export const wordsIn = (list: string): string[] => list.split(' ').filter(Boolean);
