import { countsFrom, type FacetFilters } from '../facets';
import { RANKS } from '../ranks';
import type { MerchantCounts } from '../results';
import type { Inquiry } from './inquiry';

/** A place in the results, which go by rank and then from the newest row. */
export interface Position {
  rank: number;
  row: number;
}

export interface PageWanted {
  filters?: FacetFilters;
  after?: Position;
  limit?: number;
}

interface RankedPage {
  positions: Position[];
  hasMore: boolean;
  counts: MerchantCounts;
}

/** Counts the matches so far, and picks the next ones that pass the filters. */
export function takePage(
  inquiry: Inquiry,
  { filters = {}, after, limit = Infinity }: PageWanted,
): RankedPage {
  const { index, ranks } = inquiry;
  const tallies = index.tallies.map(({ values }) => ({ values, count: 0 }));

  const afterRow = after?.row ?? 0;
  let afterRank = after?.rank ?? -1;
  // A partial match's rank moves as its words grow more common, so the page goes on from where that merchant now is.
  if (afterRank >= RANKS.length && ranks.has(afterRow)) afterRank = ranks.get(afterRow);

  // Rows come newest first, so once a page is full only a better rank can get in.
  let best: Position[] = [];
  let rankToBeat = Infinity;
  const keepBest = (): void => {
    best = best.sort((a, b) => a.rank - b.rank || b.row - a.row).slice(0, limit + 1);
    rankToBeat = best[limit]?.rank ?? Infinity;
  };
  ranks.forEachEntry((row, rank) => {
    const tally = tallies[index.tallyNumberAt(row)];
    if (tally) tally.count++;
    if (rank >= rankToBeat || !inquiry.passesFilters(row)) return;
    const isLater = rank > afterRank || (rank === afterRank && row < afterRow);
    if (isLater && best.push({ rank, row }) > 2 * limit) keepBest();
  });
  keepBest();
  return {
    positions: best.slice(0, limit),
    hasMore: best.length > limit,
    counts: { ...countsFrom(tallies, filters), facetsCapped: inquiry.isPastCap },
  };
}
