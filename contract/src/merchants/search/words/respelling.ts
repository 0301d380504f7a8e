// How a folded word may be written by someone who heard it, or who lacks its letters.
import { doubleMetaphone } from 'double-metaphone';

// A library for every script would add a quarter to the web app's size.
// prettier-ignore
const LATIN_LETTERS: Record<string, string> = {
  а: 'a', б: 'b', в: 'v', г: 'g', д: 'd', е: 'e', ж: 'zh', з: 'z', и: 'i', к: 'k', л: 'l', м: 'm', н: 'n', о: 'o',
  п: 'p', р: 'r', с: 's', т: 't', у: 'u', ф: 'f', х: 'h', ц: 'ts', ч: 'ch', ш: 'sh', щ: 'sh', ъ: '', ы: 'y', ь: '',
  э: 'e', ю: 'yu', я: 'ya', і: 'i', є: 'e', ј: 'j', љ: 'lj', њ: 'nj', ђ: 'd', ћ: 'c', џ: 'dz', ѕ: 'dz',
  ә: 'a', ғ: 'g', қ: 'k', ң: 'n', ө: 'o', ұ: 'u', ү: 'u', һ: 'h',
  ου: 'ou', αυ: 'av', ευ: 'ev', μπ: 'b', γκ: 'g', γγ: 'ng',
  α: 'a', β: 'v', γ: 'g', δ: 'd', ε: 'e', ζ: 'z', η: 'i', θ: 'th', ι: 'i', κ: 'k', λ: 'l', μ: 'm', ν: 'n', ξ: 'x',
  ο: 'o', π: 'p', ρ: 'r', σ: 's', τ: 't', υ: 'y', φ: 'f', χ: 'ch', ψ: 'ps', ω: 'o',
};
const CYRILLIC_OR_GREEK = new RegExp(Object.keys(LATIN_LETTERS).join('|'), 'g');

export const inLatin = (word: string): string =>
  word.replace(CYRILLIC_OR_GREEK, (letter) => LATIN_LETTERS[letter] ?? letter);

// prettier-ignore
const DISPUTED_SPELLINGS: [RegExp, string][] = [
  [/shch|sc?h/g, 's'], [/zh/g, 'z'], [/ph/g, 'f'], [/th/g, 't'], [/x/g, 'ks'], [/w/g, 'v'],
  [/t[sz]|t?ch|[kg]h|[cghq]/g, 'k'], [/m[pb]/g, 'b'], [/n[td]/g, 'd'],
  [/o[ou]/g, 'u'], [/[yj]|ee/g, 'i'], [/i+e/g, 'e'], [/[eo]i/g, 'i'],
];

/** The same for the usual ways of writing a Cyrillic or Greek word in Latin: pekarnya, pekarnia, pekarnja. */
export const latinKey = (word: string): string =>
  DISPUTED_SPELLINGS.reduce((key, [spellings, one]) => key.replace(spellings, one), inLatin(word)).replace(
    /(.)\1+/g,
    (run, letter: string) => (run.length === 2 ? letter : run),
  );

const MOST_SPELT_OUT = 4;

/** "brod" for "broed": the word with any of its aa, ae, oe and ue read as the å, ä, ø or ü that folding made plain. */
export function withPlainVowels(word: string): string[] {
  const pairs = [...word.matchAll(/aa|[aou]e/g)].slice(0, MOST_SPELT_OUT);
  return pairs
    .reduceRight(
      (forms, { index }) => [
        ...forms,
        ...forms.map((form) => form.slice(0, index + 1) + form.slice(index + 2)),
      ],
      [word],
    )
    .slice(1);
}

const SPELT_OUT: Record<string, string> = { å: 'aa', ä: 'ae', ø: 'oe', ö: 'oe', ü: 'ue' };

/** "broed" for "Brød". It takes text that is not yet folded. */
export const withVowelsSpeltOut = (text: string): string =>
  text
    .normalize('NFC')
    .toLowerCase()
    .replace(/[åäøöü]/g, (vowel) => SPELT_OUT[vowel] ?? vowel);

/**
 * The same for words that sound alike. Metaphone hears only consonants, and would take "cut" for "cat" and "kitty",
 * so the key also has the kind of the first vowel and the number of syllables.
 */
export function soundKey(word: string): string | undefined {
  const spoken = inLatin(word)
    .replace(/qu/g, 'kw')
    .replace(/ew/g, 'u')
    .replace(/^x(?=[^aeiouy])/, 'ex')
    .replace(/tz/g, 'ts');
  if (!/^[a-z]{3,40}$/.test(spoken)) return undefined;
  const vowels = spoken.replace(/([aeiouy][^aeiouy]+)e([sz]?)$/, '$1$2').match(/[aeiouy]+/g);
  if (!vowels) return undefined;
  const firstVowel = vowels[0].charAt(0).replace(/[ey]/, 'i').replace('o', 'u');
  return `${firstVowel}${vowels.length}${doubleMetaphone(spoken)[0]}`;
}
