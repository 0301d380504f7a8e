import { CARD_BRANDS, type CardBrand, readCardBrand } from '@payments-admin/contract';
import anyAscii from 'any-ascii';
import { CURRENCY_NAMES } from './amounts';

// How people phrase a card, an amount, a reference or a time, in lower case.

const BRAND = String.raw`(?<!\S)(?:${CARD_BRANDS.map(({ spelling }) => spelling).join('|')})(?![\p{L}_])`;
const LAST_FOUR = String.raw`(\d{4})(?![\w-]|[.,]\d| (?:${CURRENCY_NAMES.join('|')})\b)`;
// As a receipt prints it, perhaps after the card's first digits.
const MASK = String.raw`(?<![\w.,])(?:\d{4}[ -]?\d{0,4}(?=[*•●x]{2}))?(?:[*•●·x]|\.\.)[*•●·x.\s-]{0,30}`;
const LEAD_IN = String.raw`(?: (?:no|number|digits|is|are|was|in|with)\b\.?){0,2}`;
const CARD_WORDS = String.raw`(?:${BRAND}|\b(?:card|ending|ends|last ?(?:four|4)))${LEAD_IN}[\s:.#-]*`;
// "The order number was 1042" names one, and "the order was 42.50" does not.
const REFERENCE_WORDS = String.raw`\b(?:order|receipt|invoice|ref|reference)(?:\.? (?:no|number|id))?\.?(?:(?<!order|receipt|invoice) (?:is|was))?[ :#]+`;

const DAY = String.raw`[0-3]?\d(?:st|nd|rd|th)?`;
const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sept?|oct(?:ober)?|nov|dec|' +
  '(?:sept|nov|dec)ember)';
const YEAR = String.raw`20\d\d`;
const TIMES = [
  String.raw`(?:${DAY}(?: of)? ?${MONTH}|${MONTH} ${DAY})(?:,? ${YEAR})?`,
  String.raw`(?:${MONTH}|in) ${YEAR}`,
  String.raw`[0-3]?\d(?:st|nd|rd|th)`,
  String.raw`${YEAR}[-/][01]\d[-/][0-3]\d`,
  String.raw`[0-3]?\d[-/.][0-3]?\d[-/.](?:20)?\d\d`,
  // A day and month, or a card's expiry.
  String.raw`[0-3]?\d/(?:${YEAR}|\d\d?)`,
  String.raw`[01]?\d(?:[:.]\d\d)? ?[ap]m`,
  String.raw`[0-2]?\d(?::\d\d){1,2}`,
];

const NAMED_BRAND = new RegExp(BRAND, 'u');
const MARKED_CARD = new RegExp(`(?:${MASK}|${CARD_WORDS})${LAST_FOUR}`, 'gu');
const MARKED_REFERENCE = new RegExp(String.raw`${REFERENCE_WORDS}(?=[^\s\p{Sc}]*\d)`, 'gu');
const OPENING_REFERENCE_WORDS = new RegExp(`^${REFERENCE_WORDS}`);
const TIME = new RegExp(String.raw`(?<![^\s(])(?:${TIMES.join('|')})(?![\w/-]|[.,:]\d)`, 'g');
const BETWEEN_CARD_AND_AMOUNT =
  /(?<=(?<![\w-])\d{4})[,;/+](?=\p{Sc}|\d+[.,]\d\d\b)|(?<=\d[.,]\d\d)[,;/+](?=\d{4}\b)/gu;
const SPACED_THOUSANDS = /(?<![\w.,-])\d{1,3}(?:[ '’]\d{3})+(?![\w-])/g;
const ROUGHLY = /~|\b(?:about|around|roughly|approx|approximately)\b|(?<=\d)[ -]?ish\b/g;
const TOKEN = /[\p{L}\p{N}\p{Sc}•#%_](?:\S*[\p{L}\p{N}\p{Sc}%_])?/gu;

/** The text as one reference, which may have spaces or no digit: "ref ab cd" gives "ab cd". */
export const asOneReference = (text: string): string => text.replace(OPENING_REFERENCE_WORDS, '');

export interface Phrase {
  brand?: CardBrand;
  isRough: boolean;
  /** Without dates and times. What is plainly a card starts with `•`, and a reference with `#`. */
  tokens: string[];
}

export const readPhrase = (text: string): Phrase => ({
  brand: readCardBrand(NAMED_BRAND.exec(text)?.[0] ?? ''),
  isRough: text.search(ROUGHLY) >= 0,
  tokens:
    text
      .replace(/[\p{Nd}٫٬]+/gu, (number) => anyAscii(number))
      .replace(BETWEEN_CARD_AND_AMOUNT, ' ')
      .replace(MARKED_CARD, ' •$1 ')
      .replace(NAMED_BRAND, ' ')
      .replace(MARKED_REFERENCE, ' #')
      .replace(TIME, ' ')
      .replace(SPACED_THOUSANDS, (number) => number.replace(/\D/g, ''))
      .replace(/(?<![^\s\p{Sc}])\.(?=\d)/gu, '0.')
      .replace(/(?<!\S)(\d\d?)p\b/g, (_, pence: string) => `£0.${pence.padStart(2, '0')}`)
      .replace(ROUGHLY, ' ')
      .match(TOKEN) ?? [],
});
