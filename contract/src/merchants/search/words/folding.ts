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

// Thai, Lao, Burmese, Khmer, Japanese, Chinese and Korean.
const UNSPACED = /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u9fff\uac00-\ud7af\u{20000}-\u{3ffff}]/u;

/** Whether the text is in a script where a word may begin at any character. */
export const isUnspaced = (text: string): boolean => UNSPACED.test(text);

export const lengthOf = (text: string): number => [...text].length;

/** Whether enough was typed to look for it in the middle of a name's words. */
export const isFragment = (text: string): boolean => lengthOf(text) >= 3 || isUnspaced(text);
