// The rules of docs/search.md, put to every merchant in turn. Of the search's own code it uses only the tables that
// say how one word may be respelt or heard.
import { foldText, isFiller } from '@payments-admin/contract';
import { otherFormsOf, shortFormOf } from '../../contract/src/merchants/search/words/forms';
import {
  inLatin,
  latinKey,
  soundKey,
  withPlainVowels,
} from '../../contract/src/merchants/search/words/respelling';

/** The slips between `a` and each start of `b`, ending with the whole of it. */
function slipsToStarts(a, b) {
  const table = Array.from({ length: a.length + 1 }, (_, i) =>
    Array.from({ length: b.length + 1 }, (_, j) => i + j),
  );
  for (let i = 1; i <= a.length; i++) {
    for (let j = 1; j <= b.length; j++) {
      const swapped = i > 1 && j > 1 && a[i - 1] === b[j - 2] && a[i - 2] === b[j - 1];
      table[i][j] = Math.min(
        table[i - 1][j] + 1,
        table[i][j - 1] + 1,
        table[i - 1][j - 1] + Number(a[i - 1] !== b[j - 1]),
        swapped ? table[i - 2][j - 2] + 1 : Infinity,
      );
    }
  }
  return table[a.length];
}
const slipsBetween = (a, b) => (Math.abs(a.length - b.length) > 2 ? Infinity : slipsToStarts(a, b).at(-1));

const isLetters = (word) => /^\p{L}{3,}$/u.test(word);
const isOrStarts = (key, word) => (key.length >= 4 ? word.startsWith(key) : word === key);
const nearlyStarts = (key, word) => key.length >= 5 && Math.min(...slipsToStarts(key, word)) <= 1;
const byLatinKeys = (compare, typed, word) =>
  inLatin(word) !== word && compare(latinKey(typed), latinKey(word));

const LIKENESSES = {
  whole: (typed, word) => word === typed,
  start: (typed, word) => word.startsWith(typed),
  inside: (typed, word) => typed.length >= 3 && word.includes(typed),
  slip(typed, word) {
    const forgiven = [4, 9].filter((from) => Math.max(typed.length, word.length) >= from).length;
    return isLetters(typed) && isLetters(word) && slipsBetween(typed, word) <= forgiven;
  },
  respelt: (typed, word) =>
    otherFormsOf(typed).includes(word) ||
    byLatinKeys(isOrStarts, typed, word) ||
    [...withPlainVowels(typed), inLatin(typed)].some((other) => other !== typed && isOrStarts(other, word)),
  guess: (typed, word) =>
    isLetters(typed) && (nearlyStarts(typed, word) || byLatinKeys(nearlyStarts, typed, word)),
  sound: (typed, word) => !isFiller(typed) && soundKey(typed) && soundKey(typed) === soundKey(word),
};

const known = new Map();
function likenessesOf(typed, word) {
  const pair = `${typed} ${word}`;
  if (!known.has(pair))
    known.set(
      pair,
      Object.keys(LIKENESSES).filter((name) => LIKENESSES[name](typed, word)),
    );
  return known.get(pair);
}

const runsOn = (typed, words) =>
  words.some((word, from) => typed.length > word.length && words.slice(from).join('').startsWith(typed));

const likenessesToName = (typed, words) =>
  words.flatMap((word) => likenessesOf(typed, word)).concat(runsOn(typed, words) ? 'start' : []);

const likenessesToPlace = (typed, words) =>
  words
    .flatMap((word) => likenessesOf(typed, word))
    .filter((likeness) => likeness === 'whole' || (typed.length >= 4 && /start|slip|respelt/.test(likeness)));

const hasTelling = (typed, words) =>
  runsOn(typed, words) || words.some((word) => !isFiller(word) && likenessesOf(typed, word).length > 0);

const bareOf = (words) =>
  words.slice(
    Math.max(
      0,
      words.findIndex((word) => !isFiller(word)),
    ),
    words.findLastIndex((word) => !isFiller(word)) + 1,
  );
const spellingsOf = (words) => [words.join(''), bareOf(words).join('')];

function judge(typed, merchant) {
  const [trading, legal] = [merchant.trading.map(foldText), merchant.legal.map(foldText)];
  const each = typed.map((word) => ({
    word,
    trading: likenessesToName(word, trading),
    legal: likenessesToName(word, legal),
    place: typed.length > 1 ? likenessesToPlace(word, merchant.place) : [],
  }));
  const has = (found, fields, likenesses) =>
    fields.split(' ').some((field) => found[field].some((likeness) => likenesses.includes(likeness)));
  const hasAll = (fields, likenesses) => each.every((found) => has(found, fields, likenesses));
  const isNamed = each.some(({ word, place }) => !isFiller(word) && place.length === 0);
  const isInitial = /^\p{L}$/u.test(typed.join(' '));
  const joined = typed.join('');
  const rewordings = [joined, typed.map(shortFormOf).join(''), ...withPlainVowels(joined)];
  const isOneLetterOut = (name) =>
    slipsBetween(joined, name) <= 1 && name.replace(/\D/g, '') === joined.replace(/\D/g, '');

  const steps = {
    exact: () => [trading, legal].some((name) => name.join('') === joined),
    word: () => hasAll('trading legal', 'whole') && !isInitial,
    prefix: () => hasAll('trading legal', 'start'),
    substring: () => hasAll('trading legal', 'start inside'),
    typo: () => hasAll('trading legal', 'start inside slip'),
    respelt: () =>
      (hasAll('trading legal', 'start inside slip respelt') && !isInitial) ||
      spellingsOf(trading).some((name) => rewordings.includes(name)),
    place: () =>
      isNamed && (hasAll('trading legal place', 'start') || hasAll('trading place', 'whole slip respelt')),
    slippedName: () =>
      typed.length <= 2 && joined.length >= 5 && [trading, legal].flatMap(spellingsOf).some(isOneLetterOut),
    guess: () =>
      hasAll('trading legal', 'start respelt guess') ||
      hasAll('trading legal', 'whole respelt sound') ||
      (isNamed && hasAll('trading place', 'whole respelt sound')) ||
      (trading.length === typed.length &&
        (hasAll('trading', 'start slip respelt guess') || hasAll('trading', 'whole slip respelt sound'))),
  };
  const missing = each.filter(({ word, ...found }) =>
    isFiller(word)
      ? !has(found, 'trading legal place', 'whole')
      : found.place.length === 0 && !hasTelling(word, trading) && !hasTelling(word, legal),
  );
  return {
    ...merchant,
    step: Object.keys(steps).find((step) => steps[step]()),
    isGuessed: steps.guess,
    missing: [...new Set(missing.map(({ word }) => word))],
    hasWholeWord: each.some((found) => !isFiller(found.word) && has(found, 'trading legal', 'whole')),
  };
}

export const STEPS = [
  'exact',
  'word',
  'prefix',
  'substring',
  'typo',
  'respelt',
  'place',
  'slippedName',
  'guess',
  'bareName',
];

const reaches = (judged, wanted) =>
  judged.some(({ step }) => step && STEPS.indexOf(step) <= STEPS.indexOf(wanted));

function withGuesses(judged) {
  const isSpeltRight = reaches(judged, 'prefix');
  return judged.flatMap((merchant) => {
    if (merchant.step !== 'slippedName' || !isSpeltRight) return merchant.step ? merchant : [];
    return merchant.isGuessed() ? { ...merchant, step: 'guess' } : [];
  });
}

/** Every merchant with the typed words that it lacks, and those that match with the `step` at which they do. */
export function searchByBruteForce(merchants, typed) {
  const judged = merchants.map((merchant) => judge(typed, merchant));
  const sure = judged.filter(({ step }) => step && STEPS.indexOf(step) <= STEPS.indexOf('place'));
  const bareName = bareOf(typed).join('');
  const isAName = merchants.some(({ trading }) => spellingsOf(trading.map(foldText)).includes(bareName));
  const isWorthGuessing = sure.length > 0 ? sure.length < 10 : !isAName;
  const matches = isWorthGuessing ? withGuesses(judged) : sure;
  const hasLeftOverFiller = typed.some((word) => !bareOf(typed).includes(word));
  if (matches.length === 0 || reaches(judged, 'word') || !hasLeftOverFiller) return { judged, matches };

  const named = judged.filter(
    ({ id, trading }) => foldText(trading.join('')) === bareName && !matches.some((match) => match.id === id),
  );
  return { judged, matches: [...matches, ...named.map((merchant) => ({ ...merchant, step: 'bareName' }))] };
}
