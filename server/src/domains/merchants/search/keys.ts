// The index holds hashes of words and of their pieces. It only narrows a search down: each entry that it finds is
// checked against its text, so a collision costs time and never a wrong result.
import {
  type Condition,
  isUnspaced,
  type SearchDocument,
  type SearchList,
  wordsIn,
  type WordTest,
} from '@payments-admin/contract';
import { type RawBuilder, sql } from 'kysely';
import { activeFacets, type FacetFilters, FACETS, type FacetValues } from './facets';

/** An entry passes a clause by having any one of its keys. */
export type Clause = number[];

/** The subquery hides the keys from the planner, which takes a long list for a reason to read the whole table. */
export const passes = (clause: Clause): RawBuilder<boolean> => sql`keys && (select ${clause}::integer[])`;

/** FNV-1a, which can carry on from the hash of an earlier text. */
export function hash(text: string, from = 0x811c9dc5): number {
  let result = from;
  for (let at = 0; at < text.length; at++) result = Math.imul(result ^ text.charCodeAt(at), 0x01000193);
  return result;
}

// Pieces of four letters are far rarer than trigrams, and there are no more of them.
const PIECE = 4;
const MAX_PIECES = 6;
const WIDE_CLAUSE = 16;

/** Which keys the words of a list have. */
interface Layout {
  /** Lists that share a space share their keys. */
  space: string;
  whole?: true;
  /** The lengths of the word starts. */
  starts?: number[];
  /** The lengths of the inner pieces. */
  pieces?: number[];
  /** Every piece of a word in a script without spaces. */
  unspaced?: true;
  end?: true;
}

const NAME: Omit<Layout, 'space'> = { whole: true, starts: [1, 2, 3, 4], pieces: [3, PIECE], unspaced: true };

// Each list has keys for the tests that the ranking puts to it, and no others.
const LAYOUTS: Record<SearchList, Layout> = {
  trading: { space: 'trading', ...NAME },
  size: { space: 'size', whole: true },
  title: { space: 'title', whole: true, starts: [1, 2, 3, 4] },
  names: { space: 'names', ...NAME },
  runs: { space: 'names', starts: [2, 3, 4], pieces: [PIECE] },
  titles: { space: 'titles', whole: true },
  people: { space: 'people', starts: [1, 2, 3, 4, 5, 6], unspaced: true },
  words: { space: 'words', whole: true },
  ids: { space: 'ids', whole: true, starts: [3, 4], pieces: [PIECE] },
  contacts: { space: 'contacts', whole: true, starts: [3, 4], pieces: [PIECE] },
  phones: { space: 'phones', whole: true, starts: [4], pieces: [PIECE], end: true },
};
export const LISTS = Object.keys(LAYOUTS) as SearchList[];

const seedsOf = (space: string): Record<WordTest['how'], number> => {
  const seed = hash(space);
  return { is: hash('=', seed), starts: hash('^', seed), ends: hash('$', seed), contains: hash('*', seed) };
};

const UNSPACED_PIECES = [1, 2, 3, PIECE];

/** Entries fall into blocks of these sizes by `seq`, so that a search can keep to the newest. */
const BLOCK_SIZES = [2 ** 9, 2 ** 12, 2 ** 15, 2 ** 18];

const blockKey = (size: number, block: number): number => hash(`block ${size} ${block}`);

const MAX_BLOCKS = 8;

/** A clause for the entries in a range of `seq`, and where its first block really starts. */
export function blocksCovering(low: number, high: number): { low: number; clause: Clause } {
  const size = BLOCK_SIZES.find((each) => each * MAX_BLOCKS >= high - low) ?? Math.max(...BLOCK_SIZES);
  const [first, last] = [Math.floor(low / size), Math.floor(high / size)];
  const clause = Array.from({ length: last - first + 1 }, (_, index) => blockKey(size, first + index));
  return { low: first * size, clause };
}

const facetKey = (facet: string, value: string): number => hash(`${facet}:${value}`);

export function entryKeys(seq: number, document: SearchDocument, facets: FacetValues): number[] {
  const keys = new Set([
    ...BLOCK_SIZES.map((size) => blockKey(size, Math.floor(seq / size))),
    ...FACETS.map((facet) => facetKey(facet, facets[facet])),
  ]);
  for (const list of LISTS) {
    const { space, whole, starts = [], pieces = [], unspaced, end } = LAYOUTS[list];
    const seeds = seedsOf(space);
    for (const word of wordsIn(document[list])) {
      if (whole) keys.add(hash(word, seeds.is));
      if (end) keys.add(hash(word.slice(-PIECE), seeds.ends));
      for (const length of starts) {
        if (length <= word.length) keys.add(hash(word.slice(0, length), seeds.starts));
      }
      for (const length of unspaced && isUnspaced(word) ? UNSPACED_PIECES : pieces) {
        for (let at = 0; at + length <= word.length; at++) {
          keys.add(hash(word.slice(at, at + length), seeds.contains));
        }
      }
    }
  }
  return [...keys];
}

/** Pieces spread from one end of the text to the other. */
function spreadPieces(text: string): string[] {
  const count = Math.min(Math.ceil(text.length / PIECE), MAX_PIECES);
  const step = count > 1 ? (text.length - PIECE) / (count - 1) : 0;
  return Array.from({ length: count }, (_, index) => Math.round(index * step)).map((at) =>
    text.slice(at, at + PIECE),
  );
}

/** Keys that an entry has, every one, if it passes the test with this text. */
function keysOfTest({ list, how }: WordTest, text: string): number[] {
  const { space, starts = [], pieces } = LAYOUTS[list];
  const seeds = seedsOf(space);
  if (how === 'is') return [hash(text, seeds.is)];
  const inner = spreadPieces(text).map((piece) => hash(piece, seeds.contains));
  if (how === 'contains') return inner;
  if (how === 'ends') return [...inner.slice(0, -1), hash(text.slice(-PIECE), seeds.ends)];
  return [hash(text.slice(0, starts.at(-1)), seeds.starts), ...(pieces ? inner.slice(1) : [])];
}

/** Whatever passes all the clauses of one option passes all of these. */
function either(options: Clause[][]): Clause[] {
  const length = Math.max(...options.map((clauses) => clauses.length));
  return Array.from({ length }, (_, index) => [
    ...new Set(options.flatMap((clauses) => clauses[index % clauses.length] ?? [])),
  ]);
}

/** The index spends time on every key of a clause at every step, so only the first clause may be wide. */
const worthwhile = (clauses: Clause[]): Clause[] =>
  clauses.filter(({ length }, at) => at === 0 || length < WIDE_CLAUSE);

/** Clauses that every entry meeting the condition passes, and few others do. */
export function clausesFor(condition: Condition): Clause[] {
  if ('all' in condition) return condition.all.map(clausesFor).flatMap(worthwhile);
  if ('any' in condition) return either(condition.any.map(clausesFor));
  return either(condition.texts.map((text) => keysOfTest(condition, text).map((key) => [key])));
}

/** Keys that are each enough to meet the condition, short of a collision. */
export function sureKeysFor(condition: Condition): number[] {
  if ('all' in condition) return [];
  if ('any' in condition) return condition.any.flatMap(sureKeysFor);
  return condition.texts
    .filter((text) => condition.how === 'is' || text.length <= PIECE)
    .flatMap((text) => keysOfTest(condition, text));
}

export const filterClauses = (filters: FacetFilters): Clause[] =>
  activeFacets(filters).map((facet) => (filters[facet] ?? []).map((value) => facetKey(facet, value)));
