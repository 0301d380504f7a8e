import anyAscii from 'any-ascii';

// Checked before folding, which would turn "N/A" into Namibia's code.
const PLACEHOLDER = /^(unknown|unspecified|not specified|none|null|undefined|n[/.]a\.?|[-–—?]*)$/i;

/** True for blank text, and for the words that systems write in place of a missing value. */
export const isPlaceholder = (text: string): boolean => PLACEHOLDER.test(text.trim());

// Only alphabets are romanised: in Latin letters, two Chinese provinces are both Shanxi.
const ALPHABETS = /[\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Georgian}\p{sc=Armenian}]+/gu;

/** The words of a place's name, without case, accents or punctuation. */
export const wordsOf = (name: string): string[] =>
  name
    .normalize('NFKC')
    .replace(ALPHABETS, (letters) => anyAscii(letters))
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll('&', ' and ')
    .replace(/^\s*the\s+|[\p{M}'’‘ʻʼ`]/gu, '')
    .replace(/\bst\b(?=\W+\w)/g, 'saint')
    .match(/[\p{L}\p{N}]+/gu) ?? [];

export const spellingKey = (name: string): string => wordsOf(name).join('');

const LONGEST_CODE = 3;

/** The one way to write a text that may come in any case: as a name, or in capitals if as short as a code. */
export function inOneCase(text: string): string {
  // Lowering twice brings ẞ, ß and SS together; İ leaves its dot behind.
  const lower = text
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .replace(/i\u0307+/g, 'i');
  const tidy = lower.trim().replace(/\s+/g, ' ').normalize();
  if ([...tidy].length <= LONGEST_CODE) return tidy.toUpperCase();
  return tidy.replace(/(?<![\p{L}\p{M}\p{N}'’])\p{Changes_When_Titlecased}/gu, (first) =>
    first.toUpperCase(),
  );
}
