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

const [WHOLE, START, INSIDE, SLIP, RESPELT, GUESS] = [1, 2, 3, 4, 5, 6];

function distanceOf(typed, word) {
  if (word === typed) return WHOLE;
  if (word.startsWith(typed)) return START;
  if (typed.length >= 3 && word.includes(typed)) return INSIDE;
  const forgiven = [4, 9].filter((from) => Math.max(typed.length, word.length) >= from).length;
  if (isLetters(typed) && isLetters(word) && slipsBetween(typed, word) <= forgiven) return SLIP;
  if (otherFormsOf(typed).includes(word) || byLatinKeys(isOrStarts, typed, word)) return RESPELT;
  if ([...withPlainVowels(typed), inLatin(typed)].some((spelling) => isOrStarts(spelling, word)))
    return RESPELT;
  if (isLetters(typed) && (nearlyStarts(typed, word) || byLatinKeys(nearlyStarts, typed, word))) return GUESS;
  return !isFiller(typed) && soundKey(typed) && soundKey(typed) === soundKey(word) ? GUESS : Infinity;
}

const distances = new Map();
function distanceTo(typed, word) {
  const pair = `${typed} ${word}`;
  if (!distances.has(pair)) distances.set(pair, distanceOf(typed, word));
  return distances.get(pair);
}

const runsOn = (typed, words) =>
  words.some((word, from) => typed.length > word.length && words.slice(from).join('').startsWith(typed));

const distanceToName = (typed, words) =>
  Math.min(runsOn(typed, words) ? START : Infinity, ...words.map((word) => distanceTo(typed, word)));

const hasTelling = (typed, words) =>
  runsOn(typed, words) || words.some((word) => !isFiller(word) && distanceTo(typed, word) <= GUESS);

function distanceToPlace(typed, words) {
  if (words.includes(typed)) return WHOLE;
  if (typed.length < 4) return Infinity;
  if (words.some((word) => word.startsWith(typed))) return START;
  return words.some((word) => slipsBetween(typed, word) <= 1) ? SLIP : Infinity;
}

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
    trading: distanceToName(word, trading),
    legal: distanceToName(word, legal),
    place: typed.length > 1 ? distanceToPlace(word, merchant.place) : Infinity,
  }));
  const worstIn = (...fields) =>
    Math.max(...each.map((found) => Math.min(...fields.map((field) => found[field]))));
  const isNamed = each.some(({ word, place }) => !isFiller(word) && place === Infinity);
  const isInitial = /^\p{L}$/u.test(typed.join(' '));
  const inNames = worstIn('trading', 'legal');
  const withPlace = isNamed ? worstIn('trading', 'place') : Infinity;
  const joined = typed.join('');
  const rewordings = [typed.map(shortFormOf).join(''), ...withPlainVowels(joined)].filter(
    (text) => text !== joined,
  );

  const steps = {
    exact: [trading, legal].some((name) => name.join('') === joined),
    word: inNames === WHOLE && !isInitial,
    prefix: inNames <= START,
    substring: inNames === INSIDE,
    typo: inNames === SLIP,
    respelt:
      (inNames === RESPELT && !isInitial) || spellingsOf(trading).some((name) => rewordings.includes(name)),
    place: withPlace <= RESPELT || (isNamed && worstIn('trading', 'legal', 'place') <= START),
    guess:
      Math.min(inNames, withPlace) === GUESS ||
      (joined.length >= 5 &&
        [trading, legal]
          .flatMap(spellingsOf)
          .some(
            (name) =>
              slipsBetween(joined, name) === 1 && name.replace(/\D/g, '') === joined.replace(/\D/g, ''),
          )),
  };
  const missing = each.filter(({ word, ...found }) =>
    isFiller(word)
      ? !Object.values(found).includes(WHOLE)
      : found.place === Infinity && !hasTelling(word, trading) && !hasTelling(word, legal),
  );
  return {
    ...merchant,
    step: Object.keys(steps).find((step) => steps[step]),
    missing: [...new Set(missing.map(({ word }) => word))],
    hasWholeWord: each.some(
      ({ word, trading, legal }) => !isFiller(word) && Math.min(trading, legal) === WHOLE,
    ),
  };
}

export const STEPS = ['exact', 'word', 'prefix', 'substring', 'typo', 'respelt', 'place', 'guess'];

/** Every merchant with the typed words that it lacks, and those that match with the `step` at which they do. */
export function searchByBruteForce(merchants, typed) {
  const judged = merchants.map((merchant) => judge(typed, merchant));
  const sure = judged.filter(({ step }) => step && step !== 'guess');
  const isAName = merchants.some(({ trading }) => spellingsOf(trading.map(foldText)).includes(bareOf(typed).join('')));
  const guesses = sure.length > 0 ? sure.length < 10 : !isAName;
  return { judged, matches: guesses ? judged.filter(({ step }) => step) : sure };
}
