import { MerchantIndex } from './merchant-index';
import type { TypedSearch } from './query';
import { GUESSING_STAGE, rankOf, REWORDED_STAGE, SURE_STAGE } from './ranks';
import type { MerchantCounts, SearchMatch } from './results';
import type { Searchable } from './searchable';
import { explain, type Explanation } from './steps/explain';
import { Inquiry, type SearchScope } from './steps/inquiry';
import { matchEveryWord } from './steps/match-every-word';
import { matchSomeWords } from './steps/match-some-words';
import { matchTexts } from './steps/match-texts';
import { type PageWanted, type Position, takePage } from './steps/take-page';
import { trimFillers } from './words/forms';

export interface IndexSearch extends PageWanted {
  typed: TypedSearch;
  scope: SearchScope;
  /** For a list that cannot say which words were left out. */
  needsEveryWord?: boolean;
}

export interface IndexResults {
  hits: (Position & { explain: Explanation })[];
  hasMore: boolean;
  counts: MerchantCounts;
}

/** With this many matches, guesses would only be noise below them. */
const ENOUGH_MATCHES = 10;

function isWorthGuessing({ index, typed, ranks }: Inquiry): boolean {
  if (ranks.size > 0) return ranks.size < ENOUGH_MATCHES;
  // "the cosmo" is more likely Cosmo, which a partial match will offer, than The Commons.
  let isAName = false;
  index.joinedNames.forEachNamed('tradingName', 'bare', [trimFillers(typed.words).join('')], () => !isAName, () => (isAName = true));
  return !isAName;
}

/** The whole of a search. Filters come last, so that they only ever hide matches. */
export function searchIndex(index: MerchantIndex, search: IndexSearch): IndexResults {
  const { typed, scope, needsEveryWord } = search;
  const inquiry = new Inquiry(index, typed, scope);

  matchEveryWord(inquiry, typed.words, SURE_STAGE);
  for (const words of typed.rewordings) matchEveryWord(inquiry, words, REWORDED_STAGE);
  matchTexts(inquiry, SURE_STAGE);

  const isName = !typed.isLiteral && inquiry.bestRank >= rankOf('wholeTradingName');
  if (isName && isWorthGuessing(inquiry)) {
    matchEveryWord(inquiry, typed.words, GUESSING_STAGE);
    matchTexts(inquiry, GUESSING_STAGE);
  }

  const wordsMissingFrom =
    isName && inquiry.ranks.size === 0 && !needsEveryWord ? matchSomeWords(inquiry) : undefined;

  const { positions, ...page } = takePage(inquiry, search);
  const hits = positions.map((at) => ({ ...at, explain: explain(inquiry, at, wordsMissingFrom?.(at.row)) }));
  return { hits, ...page };
}

/** Indexes merchants that are at hand, and gives a function that searches them. Equal matches keep their order. */
export function searcherOf<Item extends Searchable>(
  merchants: Item[],
): (typed: TypedSearch) => (Item & { match: SearchMatch })[] {
  const byRow = [...merchants].reverse();
  const index = new MerchantIndex();
  byRow.forEach((merchant, row) => index.set(row, merchant));
  return (typed) =>
    searchIndex(index, { typed, scope: 'everything' }).hits.flatMap((hit) => {
      const merchant = byRow[hit.row];
      return merchant ? { ...merchant, match: hit.explain(merchant) } : [];
    });
}
