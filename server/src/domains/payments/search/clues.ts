import { CARD_BRANDS, type CardBrand, readCardBrand, withoutInvisibles } from '@payments-admin/contract';
import { amountsMeantBy, type SoughtAmount, UNITS } from './amounts';

/** One way to read what a caller knows. A payment must fit every part. */
export interface Description {
  brand?: CardBrand;
  last4?: string;
  amount?: SoughtAmount;
  /** The amount is as the caller remembers it. */
  isRough?: boolean;
  referenceKey?: string;
}

/** A reference as it is stored and sought, so that `ord 1042` finds `#ORD-1042`. */
export const referenceKey = (reference: string): string =>
  withoutInvisibles(reference)
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\p{Pd}#]/gu, '')
    // Normalising can lengthen a text past what an index entry holds.
    .replace(/^(.{255}).*/su, '$1');

const BRAND = String.raw`(?<!\S)(?:${CARD_BRANDS.map(({ spelling }) => spelling).join('|')})(?![\p{L}_])`;
const LAST_FOUR = String.raw`(\d{4})(?![\w-]|[.,]\d)`;
// As a receipt prints it, perhaps after the card's first digits.
const MASK = String.raw`(?<![\w.,])(?:\d{4}[ -]?\d{0,4}(?=[*•●x]{2}))?(?:[*•●·x]|\.\.)[*•●·x.\s-]{0,30}`;
const CARD_WORDS = String.raw`(?:${BRAND}|\b(?:card|ending|ends|last (?:four|4)(?: digits)?))(?: in| with)?[\s:.-]*`;

const NAMED_BRAND = new RegExp(BRAND, 'u');
const MARKED_CARD = new RegExp(`(?:${MASK}|${CARD_WORDS})${LAST_FOUR}`, 'gu');
const MARKED_REFERENCE = /\b(?:order|receipt|invoice|ref|reference)(?: no| number)?[.:]? +#?(?=\S*\d)/g;
const SPACED_THOUSANDS = /(?<![\w.,-])\d{1,3}(?:[ '’]\d{3})+(?![\w-])/g;
const ROUGHLY = /~|\b(?:about|around|roughly|approx|approximately)\b/g;
const TOKEN = /[\p{L}\p{N}\p{Sc}•#%_](?:\S*[\p{L}\p{N}\p{Sc}%_])?/gu;
const NUMBER_WITH_UNIT = /^(\p{Sc}|[a-z]{3})?(\d[\d.,]*)(\p{Sc}|[a-z]+)?$/u;
const FILLER = /^(?:a|the|for|of|and|on|with|card|debit|credit|amount|payment|paid|refund)$/;

const isWord = (token: string): boolean => !/[\d_]/.test(token);

/** What a token that has a digit may be. In prose a bare number may be anything, such as a day, so it is no clue. */
function meaningsOf(token: string, unit: string[] | undefined, isProse: boolean): Description[] | undefined {
  if (/^•\d{4}$/.test(token)) return [{ last4: token.slice(1) }];
  const asReference = { referenceKey: referenceKey(token) };
  const [, before = '', number, after = ''] = NUMBER_WITH_UNIT.exec(token) ?? [];
  const ownUnit = UNITS.get(before + after);
  if (!number || (number !== token && !ownUnit)) return [asReference];

  const asAmounts = /^0\d/.test(number)
    ? []
    : amountsMeantBy(number, ownUnit ?? unit).map((amount) => ({ amount }));
  if (/\D/.test(token)) return asAmounts;
  if (isProse && !unit) return undefined;
  return [...(token.length === 4 ? [{ last4: token }] : []), ...asAmounts, asReference];
}

/** Every way to give each token a part of its own. */
const combine = (meanings: Description[][]): Description[] =>
  meanings.reduce((wholes, parts) =>
    wholes.flatMap((whole) =>
      parts.flatMap((part) => (Object.keys(part).some((key) => key in whole) ? [] : { ...whole, ...part })),
    ),
  );

/** Reads a card, an amount and a reference, in any order, from text in lower case. */
export function describedBy(text: string): Description[] {
  const brand = readCardBrand(NAMED_BRAND.exec(text)?.[0] ?? '');
  const isRough = text.search(ROUGHLY) >= 0;
  const tokens: string[] =
    text
      .replace(MARKED_CARD, ' •$1 ')
      .replace(NAMED_BRAND, ' ')
      .replace(MARKED_REFERENCE, ' #')
      .replace(SPACED_THOUSANDS, (number) => number.replace(/\D/g, ''))
      .replace(ROUGHLY, ' ')
      .match(TOKEN) ?? [];

  const isNumberAt = (index: number): boolean => /^[\d.,]+$/.test(tokens[index] ?? '');
  const unitWord = tokens.find((token, at) => UNITS.has(token) && (isNumberAt(at - 1) || isNumberAt(at + 1)));
  const unit = UNITS.get(unitWord ?? '');
  const isProse = tokens.some((token) => isWord(token) && token !== unitWord && !FILLER.test(token));
  const meanings = tokens
    .filter((token) => !isWord(token))
    .map((token) => meaningsOf(token, unit, isProse))
    .filter((meaning) => meaning !== undefined);
  if (meanings.length === 0) return [];

  return combine(meanings)
    .filter(({ amount }) => amount || !unit)
    .map((description) => ({ ...description, brand, isRough }));
}
