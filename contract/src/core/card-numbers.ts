import { cardNumber } from 'card-validator/dist/card-number.js';
import { withoutInvisibles } from './pasted-text';

// Latin, Arabic, Persian and full-width. The last four bits of each are its value.
const DIGIT = String.raw`[0-9\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]`;
const GAP = /[\s./_\-\u2010-\u2015\p{Default_Ignorable_Code_Point}]{0,3}/u.source;

const GROUPS = new RegExp(`${DIGIT}+`, 'g');
const LONG_NUMBERS = new RegExp(`${DIGIT}(?:${GAP}${DIGIT}){13,}`, 'gu');

const LONGEST = 19;
const USUAL_GROUPING = /^(\d+|4,6,[45]|4,4,4,[234]|4,4,4,4,[123]|8,8|6,13)$/;

// Other brands allow these lengths too, but there they are far more often IMEIs, barcodes or phone numbers.
const BRAND_BY_SHORT_LENGTH: Partial<Record<number, string>> = { 14: 'diners-club', 15: 'american-express' };

const latinDigits = (groups: string[]): string =>
  groups.join('').replace(/\D/g, (digit) => String(digit.charCodeAt(0) % 16));

function isCardNumber(groups: string[]): boolean {
  const digits = latinDigits(groups);
  if (digits.length < 14 || digits.length > LONGEST) return false;
  const { isValid, card } = cardNumber(digits, { luhnValidateUnionPay: true });
  return isValid && (digits.length >= 16 || card?.type === BRAND_BY_SHORT_LENGTH[digits.length]);
}

/** Whether the digits, with the letters before them, pass an IBAN's check. */
function endsIban(before: string, groups: string[]): boolean {
  const start = /\b[A-Z]{2}(\d\d ?[A-Z]{4} ?)?$/i.exec(before)?.[0];
  if (!start) return false;
  const iban = start.replace(/ /g, '') + latinDigits(groups);
  const remainder = [...iban.slice(4), ...iban.slice(0, 4)].reduce(
    (rest, character) => Number(`${rest}${parseInt(character, 36)}`) % 97,
    0,
  );
  return remainder === 1;
}

/** How many groups, from `start` on, make a card number. An expiry date or another number may stand beside it. */
const cardLengthAt = (groups: string[], start: number): number | undefined =>
  [1, 2, 3, 4, 5].find((count) => {
    const card = groups.slice(start, start + count);
    return USUAL_GROUPING.test(card.map(({ length }) => length).join()) && isCardNumber(card);
  });

function keepLastFour(card: string[]): string[] {
  let toHide = card.join('').length - 4;
  return card.map((group) => group.replace(/./g, (digit) => (toHide-- > 0 ? '•' : digit)));
}

function maskUsualCards(groups: string[]): string[] {
  const masked: string[] = [];
  while (masked.length < groups.length) {
    const count = cardLengthAt(groups, masked.length);
    const taken = groups.slice(masked.length, masked.length + (count ?? 1));
    masked.push(...(count ? keepLastFour(taken) : taken));
  }
  return masked;
}

/** A run of dates or amounts has one separator within each and another between them. */
const hasOneSeparator = (number: string): boolean =>
  new Set(number.split(GROUPS).slice(1, -1).map(withoutInvisibles)).size === 1;

/** Hides all but the last four digits of each card number in the text. */
export const maskCardNumbers = (text: string): string =>
  text.replace(LONG_NUMBERS, (number: string, offset: number) => {
    const groups = number.match(GROUPS) ?? [];
    const before = text.slice(Math.max(0, offset - 11), offset);
    const isPhone = before.endsWith('+') && groups.join('').length <= 15;
    if (isPhone || endsIban(before, groups)) return number;
    const isOddlyGrouped = hasOneSeparator(number) && isCardNumber(groups) && !cardLengthAt(groups, 0);
    const masked = (isOddlyGrouped ? keepLastFour(groups) : maskUsualCards(groups)).reverse();
    return number.replace(GROUPS, () => masked.pop() ?? '');
  });
