import { RANKS } from '../ranks';
import { EVERY_ROW } from '../structures/row-map';
import { type Likeness, LIKENESSES } from '../vocabulary';
import { isUnspaced, lengthOf } from '../words/folding';
import { isFiller, lettersOfFillers } from '../words/forms';
import { type Evidence, type Inquiry, type WordsMissing, workingMaps } from './inquiry';

/** A word has a bit of an integer. */
const MOST_WORDS = 24;

/** What a word is worth, as a share of its rarity, and from how many letters it is enough to offer a merchant. */
const LIKENESS_WORTH: Record<Likeness, { share: number; enoughFrom: number }> = {
  whole: { share: 1, enoughFrom: 1 },
  start: { share: 0.7, enoughFrom: 3 },
  inside: { share: 0.3, enoughFrom: Infinity },
  slip: { share: 0.6, enoughFrom: 5 },
  respelt: { share: 0.7, enoughFrom: 3 },
  guess: { share: 0.3, enoughFrom: Infinity },
  sound: { share: 0.3, enoughFrom: Infinity },
};
const FIELD_WORTH: Record<Evidence['field'], number> = {
  tradingName: 1,
  legalName: 0.8,
  place: 0.8,
  team: 0.5,
};
const FILLER_RARITY = 0.5;

/** Points are integers. */
const POINTS = 16;
const MOST_POINTS = 1_000_000;
/** Merchants with less than this share of the best one's points are left out. */
const LEAST_SHARE = 0.3;
const WHOLE_NAME_BONUS = 0.6;
const SAME_BEGINNING_BONUS = 0.3;

interface Clue {
  wordBit: number;
  evidence: Evidence;
  points: number;
  isEnough: boolean;
}

function cluesFor(inquiry: Inquiry, word: string, wordBit: number): Clue[] {
  const { vocabulary, size } = inquiry.index;
  const isTelling =
    !isFiller(word) && !lettersOfFillers(inquiry.typed.words).includes(word) && /[\p{L}\p{N}]/u.test(word);
  const found = isTelling
    ? inquiry.evidenceFor(word, LIKENESSES, (id) => !isFiller(vocabulary.wordOf(id)))
    : inquiry.evidenceFor(word, ['whole']);

  // A looser likeness is never taken for rarer than a closer one.
  let holders = 1;
  return found.map((evidence) => {
    holders = Math.max(holders, evidence.estimate());
    const rarity = isTelling ? Math.log2(1 + size / holders) : FILLER_RARITY;
    const { share, enoughFrom } = LIKENESS_WORTH[evidence.likeness];
    const isLongEnough = lengthOf(word) >= (isUnspaced(word) ? Math.min(2, enoughFrom) : enoughFrom);
    return {
      wordBit,
      evidence,
      points: Math.ceil(POINTS * rarity * share * FIELD_WORTH[evidence.field]),
      isEnough: isTelling && isLongEnough && evidence.field !== 'place',
    };
  });
}

const [points, wordsFound, wordsInTradingName] = workingMaps;

/** Each word counts once for a merchant, by its best clue. */
function addUp(clues: Clue[]): void {
  for (const map of [points, wordsFound, wordsInTradingName]) map.clear();
  for (const { evidence, isEnough } of clues)
    if (isEnough) evidence.forEachRow(EVERY_ROW, (row) => points.set(row, 0));
  for (const clue of clues.sort((a, b) => b.points - a.points)) {
    clue.evidence.forEachRow(points, (row) => {
      if (wordsFound.get(row) & clue.wordBit) return;
      wordsFound.addBits(row, clue.wordBit);
      points.set(row, points.get(row) + clue.points);
      if (clue.evidence.field === 'tradingName') wordsInTradingName.set(row, wordsInTradingName.get(row) + 1);
    });
  }
}

/** Favours a trading name that was mostly typed, and one that begins as the typed words do. */
function bonusFor({ index }: Inquiry, words: string[]): (row: number) => number {
  const name = index.names.tradingName.keys;
  const lead = words.slice(0, words.findIndex((word) => !isFiller(word)) + 1);
  const beginnings = lead.map((_, at) => lead.slice(at).join(''));
  return (row) => {
    const typedShare = Math.min(1, wordsInTradingName.get(row) / (name.lengthOf(row) || 1));
    const hasFirstWord = wordsFound.get(row) & (1 << (lead.length - 1));
    const beginsAlike =
      hasFirstWord && beginnings.some((text) => index.joinedNames.readsOn(name, row, 0, text));
    return WHOLE_NAME_BONUS * typedShare + (beginsAlike ? SAME_BEGINNING_BONUS : 0);
  };
}

/** Ranks merchants by the typed words that they have, rarer ones counting for more. */
export function matchSomeWords(inquiry: Inquiry): WordsMissing {
  const words = [...new Set(inquiry.typed.words)];
  if (words.length < 2 || words.length > MOST_WORDS) return () => [];
  addUp(words.flatMap((word, at) => cluesFor(inquiry, word, 1 << at)));

  const leastPoints = points.get(points.rowOfHighest()) * LEAST_SHARE;
  const bonus = bonusFor(inquiry, words);
  points.forEachEntry((row, earned) => {
    points.set(row, earned < leastPoints ? 0 : Math.round(earned * (1 + bonus(row))));
  });

  // A merchant may have every word, in a mix of likenesses too loose for any rank. Such ones are offered alone, if at all.
  const hasEveryWord = (row: number): boolean => wordsFound.get(row) === (1 << words.length) - 1;
  const bestHasEveryWord = hasEveryWord(points.rowOfHighest());
  points.forEachEntry((row, earned) => {
    if (earned > 0 && hasEveryWord(row) === bestHasEveryWord)
      inquiry.award(row, RANKS.length + MOST_POINTS - earned);
  });
  return (row) => words.filter((_, at) => !(wordsFound.get(row) & (1 << at)));
}
