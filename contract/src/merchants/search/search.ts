import { MerchantIndex } from './merchant-index';
import type { TypedSearch } from './query';
import { type RankName, rankOf, type Stage, stageBetween, stageOf } from './ranks';
import { type MerchantCounts, SEARCH_COUNT_CAP, type SearchMatch } from './results';
import type { Searchable } from './searchable';
import { explain, type Explanation } from './steps/explain';
import { Inquiry, type SearchScope, type WordsMissing } from './steps/inquiry';
import { matchBareName } from './steps/match-bare-name';
import { matchEveryWord } from './steps/match-every-word';
import { matchSomeWords } from './steps/match-some-words';
import { matchTexts } from './steps/match-texts';
import { type PageWanted, type Position, takePage } from './steps/take-page';
import { EVERY_ROW } from './structures/row-map';
import { trimFillers } from './words/forms';

export interface IndexSearch extends PageWanted {
  typed: TypedSearch;
  scope: SearchScope;
  /** For a list that cannot say which words were left out. */
  needsEveryWord?: boolean;
  /** Finds only the merchants that meet one of these ranks' rules. */
  onlyRanks?: RankName[];
}

export interface IndexResults {
  hits: (Position & { explain: Explanation })[];
  hasMore: boolean;
  counts: MerchantCounts;
}

const SURE_RANKS = stageBetween('wholeId', 'closeNameAndPlace');
const SLIPPED_NAME_RANKS = stageBetween('wholeTradingNameWithSlip', 'wholeLegalNameWithSlip');
const GUESSED_RANKS = stageBetween('guessesAndNoOthers', 'soundsInEitherName');

/** With this many matches, guesses would only be noise below them. */
const ENOUGH_MATCHES = 10;
/** This share of the merchants is enough to tell how common the matches are. */
const FIRST_SHARE = 1 / 64;

function tryRanks(inquiry: Inquiry, stage: Stage): void {
  const { words, rewordings } = inquiry.typed;
  const respeltRanks = stage.filter(
    ({ rank }) => rank >= rankOf('wholeNameRespelt') && rank <= rankOf('closeNameAndPlace'),
  );
  matchEveryWord(inquiry, words, stage);
  for (const rewording of rewordings) matchEveryWord(inquiry, rewording, respeltRanks);
  matchTexts(inquiry, stage);
}

/**
 * Tries the ranks on as many of the newest merchants as seem enough to fill the page and pass the cap. If they are, an
 * older one matters only with a better rank than the page's last. Gives the ranks that are left to try on everyone.
 */
function tryNewestFirst(inquiry: Inquiry, stage: Stage, wanted: PageWanted): Stage {
  const { rowCount } = inquiry.index;
  let lastRank = Infinity;
  for (let rows = Math.ceil(rowCount * FIRST_SHARE); rows < rowCount / 2 && lastRank === Infinity;) {
    inquiry.lowestRow = rowCount - rows;
    tryRanks(inquiry, stage);
    const { positions, hasMore, counts } = takePage(inquiry, wanted);
    if (hasMore && counts.totalCapped) lastRank = positions.at(-1)?.rank ?? Infinity;
    rows = Math.ceil(rows * Math.max(2, (1.25 * SEARCH_COUNT_CAP) / counts.total));
  }
  inquiry.lowestRow = EVERY_ROW;
  // The ranks with a place stay together, as each one's evidence tells the others that a word is a place.
  return lastRank > rankOf('wholeNameAndWholePlace') ? stage : stage.filter(({ rank }) => rank < lastRank);
}

/** IDs, addresses and phone numbers are never matched loosely. */
const isAboutAName = ({ typed, bestRank }: Inquiry): boolean =>
  !typed.isLiteral && bestRank >= rankOf('wholeTradingName');

function isWorthGuessing({ index, typed, ranks }: Inquiry): boolean {
  if (ranks.size > 0) return ranks.size < ENOUGH_MATCHES;
  // "the cosmo" is more likely Cosmo, which a partial match will offer, than The Commons.
  return !index.joinedNames.isTradingName(trimFillers(typed.words).join(''));
}

function guess(inquiry: Inquiry): void {
  if (!isWorthGuessing(inquiry)) return;
  const isSpeltRight = inquiry.bestRank <= rankOf('startsInTeam');
  if (!isSpeltRight) tryRanks(inquiry, SLIPPED_NAME_RANKS);
  tryRanks(inquiry, GUESSED_RANKS);
}

function leaveWordsOut(inquiry: Inquiry): WordsMissing | undefined {
  if (inquiry.typed.isOnlyNumber) return undefined;
  if (inquiry.ranks.size === 0) return matchSomeWords(inquiry);
  return inquiry.bestRank > rankOf('wordsOfEitherName') ? matchBareName(inquiry) : undefined;
}

/** The whole of a search. Filters only ever hide matches: they never decide what is tried. */
export function searchIndex(index: MerchantIndex, search: IndexSearch): IndexResults {
  const { typed, scope, filters, limit, needsEveryWord, onlyRanks } = search;
  const inquiry = new Inquiry(index, typed, scope, filters);

  const stage = onlyRanks ? stageOf(onlyRanks) : SURE_RANKS;
  tryRanks(inquiry, limit ? tryNewestFirst(inquiry, stage, search) : stage);
  const mayLoosen = !onlyRanks && isAboutAName(inquiry);
  if (mayLoosen) guess(inquiry);
  const wordsMissingFrom = mayLoosen && !needsEveryWord ? leaveWordsOut(inquiry) : undefined;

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
