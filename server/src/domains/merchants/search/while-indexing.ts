// Until an instance has read the merchants into its index, PostgreSQL scans for those that have the typed words. They
// are then ranked by the same rules, together with what the unfinished index finds.
import {
  foldText,
  type IndexResults,
  type IndexSearch,
  isFiller,
  MerchantIndex,
  SEARCH_COUNT_CAP,
  searchIndex,
  type TypedSearch,
} from '@payments-admin/contract';
import { sql } from 'kysely';
import type { Db } from '../../../core/db/tables';
import { readDocument, readEntries } from './entries';

// The scripts with case, accents or two kinds of kana all lie below this.
const LAST_FOLDED_LETTER = 0x30ff;
let unfoldings: Map<string, string> | undefined;

/** The characters that fold to this text. */
function unfold(text: string): string {
  if (!unfoldings) {
    unfoldings = new Map();
    for (let code = 0; code <= LAST_FOLDED_LETTER; code++) {
      const letter = String.fromCharCode(code);
      if (/\p{L}/u.test(letter))
        unfoldings.set(foldText(letter), (unfoldings.get(foldText(letter)) ?? '') + letter);
    }
  }
  return unfoldings.get(text) ?? '';
}

const BETWEEN_LETTERS = "['’ .-]?";
const anyFormOf = (letter: string): string => `[${letter}${unfold(letter)}]${BETWEEN_LETTERS}`;

/** A regular expression for a folded word however it is written, whatever the database's locale. */
const patternFor = (word: string): string =>
  word.replace(/(ss|ae|oe|th)|./gu, (letters, pair?: string) =>
    pair ? `(?:${[...pair].map(anyFormOf).join('')}|[${unfold(pair)}])` : anyFormOf(letters),
  );

const LONGEST_WORDS = 3;
// What comes before these differs between a number's national and international forms.
const LAST_DIGITS = 6;

/** Lists of words. A merchant needs all the words of one list. */
function soughtWords({ words, mentions, numbers }: TypedSearch): string[][] {
  const readings = [
    words.join(' '),
    ...mentions.slice(0, 2),
    ...numbers.slice(0, 1).map((digits) => digits.slice(-LAST_DIGITS)),
  ];
  return readings
    .map((reading): string[] => reading.match(/[\p{L}\p{M}\p{N}_]{1,20}/gu) ?? [])
    .map((all) => (all.every(isFiller) ? all : all.filter((word) => !isFiller(word))))
    .map((telling) => telling.sort((a, b) => b.length - a.length).slice(0, LONGEST_WORDS))
    .filter((longest) => longest.length > 0);
}

async function scanFor(db: Db, typed: TypedSearch): Promise<number[]> {
  const conditions = soughtWords(typed).map(
    (words) => sql<boolean>`document ~ all(${words.map(patternFor)})`,
  );
  const entries = await db
    .selectFrom('searchEntries')
    .select('seq')
    .where((where) => where.or(conditions))
    .orderBy('seq', 'desc')
    .limit(SEARCH_COUNT_CAP + 1)
    .execute();
  return entries.map(({ seq }) => seq);
}

export async function searchWhileIndexing(
  db: Db,
  unfinished: MerchantIndex,
  search: IndexSearch,
): Promise<IndexResults> {
  const scanned = await scanFor(db, search.typed);
  const indexed = searchIndex(unfinished, { limit: SEARCH_COUNT_CAP, ...search }).hits.map(({ row }) => row);
  const entries = await readEntries(db, [...scanned, ...indexed]);

  // They are numbered from zero, since an index takes room for the rows that it skips.
  const few = new MerchantIndex();
  entries.forEach(({ document }, row) => few.set(row, document === null ? null : readDocument(document)));
  const { after } = search;
  const { hits, hasMore, counts } = searchIndex(few, {
    ...search,
    after: after && { ...after, row: entries.filter(({ seq }) => seq < after.row).length },
  });
  return {
    hits: hits.map((hit) => ({ ...hit, row: entries[hit.row]?.seq ?? 0 })),
    hasMore,
    counts: { ...counts, facetsCapped: true },
  };
}
