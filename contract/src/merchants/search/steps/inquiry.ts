import { type FacetFilters, passesFilters } from '../facets';
import { OWN_NAMES } from '../joined-names';
import type { MerchantIndex } from '../merchant-index';
import type { TypedSearch } from '../query';
import { SEARCH_COUNT_CAP } from '../results';
import { type Handle, type Name, NAMES } from '../searchable';
import { type Among, EVERY_ROW, RowMap, type Seeker, type Visit } from '../structures/row-map';
import type { Likeness } from '../vocabulary';
import { isUnspaced } from '../words/folding';

/** `names` is for admins who may see only a merchant's names, place and ID. */
export type SearchScope = 'everything' | 'names';

/** The merchants that have, in one field, a word with one likeness to a typed word. */
export interface Evidence {
  field: Name | 'place';
  likeness: Likeness;
  /** About how many they are. */
  estimate(): number;
  forEachRow(among: Among, visit: Visit): void;
}

/** The typed words that a merchant was found without. */
export type WordsMissing = (row: number) => string[];

const NO_RANK = 1 << 29;
const MOST_LOOSE_WORDS = 8;
const LOOSE_PLACE_FROM = 4;

// A search runs without a pause, so all can share their working memory.
const sharedRanks = new RowMap();
export const workingMaps = [new RowMap(), new RowMap(), new RowMap()] as const;

/** What the steps of one search share: the question, and the best rank that each merchant has earned so far. */
export class Inquiry {
  readonly ranks = sharedRanks.clear();
  bestRank = NO_RANK;
  /** Older merchants are not looked at for now. */
  lowestRow = EVERY_ROW;
  readonly index: MerchantIndex;
  readonly typed: TypedSearch;
  private readonly scope: SearchScope;
  private readonly filters: FacetFilters;
  private readonly passesByTally: (boolean | undefined)[];
  private readonly lookedUp = new Map<string, number[]>();

  constructor(index: MerchantIndex, typed: TypedSearch, scope: SearchScope, filters: FacetFilters = {}) {
    this.index = index;
    this.typed = typed;
    this.scope = scope;
    this.filters = filters;
    this.passesByTally = index.tallies.map(() => undefined);
  }

  mayRead(field: Name | Handle): boolean {
    return this.scope === 'everything' || field === 'id' || field === 'tradingName' || field === 'legalName';
  }

  passesFilters(row: number): boolean {
    const tally = this.index.tallyNumberAt(row);
    const values = this.index.tallies[tally]?.values;
    return (this.passesByTally[tally] ??= values !== undefined && passesFilters(values, this.filters));
  }

  /** Matches may have been passed over from here on. */
  get isPastCap(): boolean {
    return this.ranks.size > SEARCH_COUNT_CAP;
  }

  /** Past the cap, a match that the filters hide matters only as the best of all, which decides what else is tried. */
  isWanted(row: number, rank: number): boolean {
    if (this.ranks.has(row)) return rank < this.ranks.get(row);
    return !this.isPastCap || rank < this.bestRank || this.passesFilters(row);
  }

  award(row: number, rank: number): void {
    if (!this.isWanted(row, rank)) return;
    this.ranks.set(row, rank);
    if (rank < this.bestRank) this.bestRank = rank;
  }

  awarding(rank: number): Seeker {
    const isWanted = (row: number): boolean => this.isWanted(row, rank);
    return { lowest: this.lowestRow, isWanted, visit: (row) => this.award(row, rank) };
  }

  /** The ids of the known words that have this likeness to a typed one. */
  alike(word: string, likeness: Likeness): number[] {
    const isCostly = likeness === 'slip' || likeness === 'guess';
    if (isCostly && this.typed.words.length > MOST_LOOSE_WORDS) return [];
    const key = `${likeness} ${word}`;
    const ids = this.lookedUp.get(key) ?? this.index.vocabulary.alike(word, likeness);
    this.lookedUp.set(key, ids);
    return ids;
  }

  /** Everywhere that a typed word is found. `counts` may rule out some of the known words. */
  evidenceFor(word: string, likenesses: readonly Likeness[], counts?: (id: number) => boolean): Evidence[] {
    return likenesses.flatMap((likeness) => {
      const ids = counts ? this.alike(word, likeness).filter(counts) : this.alike(word, likeness);
      return [
        ...this.inNames(word, likeness, ids),
        ...(likeness === 'start' ? this.runningOn(word) : []),
        ...this.inPlaces(word, likeness, ids),
      ];
    });
  }

  private inNames(word: string, likeness: Likeness, ids: number[]): Evidence[] {
    // Nobody is asked for by the middle of their name, unless it is written without spaces.
    const fields = likeness === 'inside' && !isUnspaced(word) ? OWN_NAMES : NAMES;
    return fields
      .filter((field) => ids.length > 0 && this.mayRead(field))
      .map((field) => ({
        field,
        likeness,
        estimate: () => this.index.names[field].estimate(ids),
        forEachRow: (among, visit) => this.index.names[field].forEachRow(ids, among, visit),
      }));
  }

  private runningOn(word: string): Evidence[] {
    return OWN_NAMES.map((field) => ({
      field,
      likeness: 'start',
      estimate: () => 0,
      forEachRow: (among, visit) => this.index.joinedNames.forEachRunOn(field, word, among, visit),
    }));
  }

  private inPlaces(word: string, likeness: Likeness, ids: number[]): Evidence[] {
    const isClose =
      likeness === 'whole' ||
      (word.length >= LOOSE_PLACE_FROM && ['start', 'slip', 'respelt'].includes(likeness));
    if (!isClose || this.typed.words.length < 2) return [];
    const { places, placeWords } = this.index;
    const found: number[] = [];
    placeWords.forEachRow(ids, EVERY_ROW, (place) => found.push(place));
    const forEachRow: Evidence['forEachRow'] = (among, visit) => places.forEachRow(found, among, visit);
    return [{ field: 'place', likeness, estimate: () => places.estimate(found), forEachRow }];
  }
}
