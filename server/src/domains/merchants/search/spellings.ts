// Two words that are a slip apart become the same when a letter is dropped from each, or from one. So each known
// word has a key for every way of dropping letters, and a typed word looks up its own.
import { isSpellable, TWO_SLIPS_FROM } from '@payments-admin/contract';
import { type RawBuilder, sql } from 'kysely';
import { insertAll } from '../../../core/db/bulk';
import type { Tx } from '../../../core/db/tables';
import { hash, passes } from './keys';

// The start of a word is enough to narrow it down.
const LETTERS_USED = 7;

const dropOne = (letters: string[]): string[][] => letters.map((_, at) => letters.toSpliced(at, 1));

function spellingKeys(word: string): number[] {
  const letters = [...word];
  const start = letters.slice(0, LETTERS_USED);
  const shorter = dropOne(start);
  const mayHaveTwoSlips = letters.length >= TWO_SLIPS_FROM - 2;
  const forms = [start, ...shorter, ...(mayHaveTwoSlips ? shorter.flatMap(dropOne) : [])];
  return [...new Set(forms.map((form) => hash(form.join(''))))];
}

export async function learnWords(tx: Tx, words: string[]): Promise<void> {
  const { rows: unknown } = await sql<{ word: string }>`
    select word from unnest(${[...new Set(words)].filter(isSpellable)}::text[]) as seen (word)
    where not exists (select from search_words known where known.word = seen.word offset 0)
    order by word collate "C"`.execute(tx);
  if (unknown.length === 0) return;
  const rows = unknown.map(({ word }) => ({ word, keys: spellingKeys(word) }));
  await sql`${insertAll('searchWords', rows)} on conflict do nothing`.execute(tx);
}

/** Known words that may be near the typed ones, for `spellingsAmong` to sift. */
export const wordsLike = (typed: string[]): RawBuilder<string[]> =>
  sql`to_json(array(select word from search_words where ${passes(typed.flatMap(spellingKeys))}))`;
