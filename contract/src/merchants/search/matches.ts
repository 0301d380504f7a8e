import type { SearchMatch } from './results';
import { checkFor } from './condition';
import {
  documentOf,
  type FieldValue,
  fieldsOf,
  type Searchable,
  type SearchDocument,
  wordsIn,
} from './document';
import type { TypedSearch } from './query';
import { type Rank, rankingFor, type Spellings } from './ranking';
import { isNearSpelling } from './text';

export const spellingsAmong = (typed: string[], known: string[]): Spellings =>
  new Map(typed.map((word) => [word, known.filter((other) => isNearSpelling(word, other))]));

/** Gives the place of the first rank that a document earns, or -1. */
export function rankerFor(ranks: Rank[]): (document: SearchDocument) => number {
  const checks = ranks.map(({ condition }) => checkFor(condition));
  return (document) => checks.findIndex((meets) => meets(document));
}

/** Names the field that earned a rank: one that does so alone, else the one that completes the match. */
export function explainMatch(merchant: Searchable, { kind, condition }: Rank): SearchMatch {
  const fields = fieldsOf(merchant);
  const meets = checkFor(condition);
  const suffice = (some: FieldValue[]): boolean => meets(documentOf(some));
  const { field, text } = fields.find((one) => suffice([one])) ??
    fields.find((_, index) => suffice(fields.slice(0, index + 1))) ?? { field: 'tradingName' };
  return field === 'tradingName' || field === 'legalName' ? { field, kind } : { field, kind, text };
}

/** Searches merchants that are at hand, as the server would. Equal matches keep their order. */
export function searchAmong<Item extends Searchable>(
  merchants: Item[],
  typed: TypedSearch,
): (Item & { match: SearchMatch })[] {
  const documents = merchants.map((merchant) => documentOf(fieldsOf(merchant)));
  const known = [...new Set(documents.flatMap(({ words }) => wordsIn(words)))];
  const ranks = rankingFor(typed, spellingsAmong(typed.spellable, known), 'everything')?.ranks ?? [];
  const earned = documents.map(rankerFor(ranks));
  return ranks.flatMap((rank, place) =>
    merchants
      .filter((_, index) => earned[index] === place)
      .map((merchant) => ({ ...merchant, match: explainMatch(merchant, rank) })),
  );
}
