// Accents, Hebrew and Arabic vowel points and emoji modifiers. Other scripts spell words with their marks.
const OPTIONAL_MARKS =
  /[\u0300-\u036f]|[\u0591-\u05bd\u05bf\u05c1\u05c2]|\u0640|[\u064b-\u065f]|[\ufe00-\ufe0f]|[\u{1f3fb}-\u{1f3ff}]/gu;
const UNSPOKEN = /['`´‘’ʻʼ™®©]|\p{Cf}/gu;

// Letters that Unicode does not take apart.
// prettier-ignore
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'd', þ: 'th', ħ: 'h', ı: 'i', ŋ: 'n', ə: 'e',
  ς: 'σ', ґ: 'г', ى: 'ي', ی: 'ي', ک: 'ك', ة: 'ه',
};
const UNPLAIN = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

const KATAKANA = /[\u30a1-\u30f6]/g;
const KATAKANA_TO_HIRAGANA = -0x60;
const OTHER_DIGITS = /[^\P{Nd}0-9]/gu;

// Unicode keeps each script's digits in a row, from zero.
function plainDigit(digit: string): string {
  const code = digit.codePointAt(0) ?? 0;
  let zero = code;
  while (/\p{Nd}/u.test(String.fromCodePoint(zero - 1))) zero--;
  return String((code - zero) % 10);
}

/** Text without the differences that people do not type: case, accents, width and apostrophes. */
export function foldText(text: string): string {
  if (/^[ -&(-_a-~]*$/.test(text)) return text.toLowerCase();
  return text
    .replace(UNSPOKEN, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .normalize('NFC')
    .replace(UNPLAIN, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(KATAKANA, (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA))
    .replace(OTHER_DIGITS, plainDigit);
}

/** In folded text, a run of letters and digits, or one symbol. Punctuation only separates. */
export const WORD = /[\p{L}\p{M}\p{N}_]+|(?![+|])[\p{S}%\\&]/gu;

export const spellOut = (word: string): string => (word === '&' ? 'and' : word);

export const wordsOf = (text: string): string[] => (foldText(text).match(WORD) ?? []).map(spellOut);

const SHORT_FORMS = new Map([
  ['limited', 'ltd'],
  ['company', 'co'],
  ['incorporated', 'inc'],
  ['corporation', 'corp'],
  ['brothers', 'bros'],
]);
const LONG_FORMS = new Map([...SHORT_FORMS].map(([long, short]) => [short, long]));

/** "limited" for "ltd", and the reverse. */
export const otherForm = (word: string): string | undefined => SHORT_FORMS.get(word) ?? LONG_FORMS.get(word);

/** A whole name as one word, the same however it is spaced or abbreviated. */
export const titleOf = (words: string[]): string =>
  words.map((word) => SHORT_FORMS.get(word) ?? word).join('');

// Thai, Lao, Burmese, Khmer, Japanese, Chinese and Korean.
const UNSPACED = /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u9fff\uac00-\ud7af\u{20000}-\u{3ffff}]/u;

/** Whether the text is in a script where a word may begin at any character. */
export const isUnspaced = (text: string): boolean => UNSPACED.test(text);

export const lengthOf = (text: string): number => [...text].length;

/** Whether enough was typed to look for it in the middle of a name's words. */
export const isFragment = (text: string): boolean => lengthOf(text) >= 3 || isUnspaced(text);

const ONE_SLIP_FROM = 4;
export const TWO_SLIPS_FROM = 9;
const SPELLABLE = /^[\p{L}\p{M}]{3,40}$/u;

/** Only words of letters are forgiven a slip: a wrong digit means something else. */
export const isSpellable = (word: string): boolean => SPELLABLE.test(word);

function isWithinSlips(a: string[], b: string[], slips: number, i = 0, j = 0): boolean {
  while (i < a.length && a[i] === b[j]) {
    i++;
    j++;
  }
  if (i >= a.length || j >= b.length) return Math.max(a.length - i, b.length - j) <= slips;
  if (slips === 0) return false;
  const isSwap = a[i] === b[j + 1] && a[i + 1] === b[j];
  return (
    isWithinSlips(a, b, slips - 1, i + 1, j + 1) ||
    isWithinSlips(a, b, slips - 1, i + 1, j) ||
    isWithinSlips(a, b, slips - 1, i, j + 1) ||
    (isSwap && isWithinSlips(a, b, slips - 1, i + 2, j + 2))
  );
}

/** Whether one word is the other with a slip or two: a letter added, dropped, changed or swapped with the next. */
export function isNearSpelling(typed: string, word: string): boolean {
  const [a, b] = [[...typed], [...word]];
  const length = Math.max(a.length, b.length);
  const isNear = length >= ONE_SLIP_FROM && isWithinSlips(a, b, length >= TWO_SLIPS_FROM ? 2 : 1);
  return isNear && typed !== word && isSpellable(typed) && isSpellable(word);
}
