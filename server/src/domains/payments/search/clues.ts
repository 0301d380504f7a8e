import { type CardBrand, withoutInvisibles } from '@payments-admin/contract';
import { amountsMeantBy, type SoughtAmount, UNITS } from './amounts';
import { readPhrase } from './phrases';

/** One way to read what a caller knows. A payment must fit every part. */
export interface Description {
  brand?: CardBrand;
  last4?: string;
  amount?: SoughtAmount;
  /** The amount is as the caller remembers it. */
  isRough?: boolean;
  referenceKey?: string;
  /** The reading holds only if no payment has this reference, which would be the likelier one. */
  unlessReferenceKey?: string;
}

/** A reference as it is stored and sought, so that `ord 1042` finds `#ORD-1042`. */
export const referenceKey = (reference: string): string =>
  withoutInvisibles(reference)
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\p{Pd}#]/gu, '')
    // Normalising can lengthen a text past what an index entry holds.
    .replace(/^(.{255}).*/su, '$1');

const NUMBER_WITH_UNIT = /^([a-z]{0,2}\p{Sc}|[a-z]{3})?(\d[\d.,]*)(\p{Sc}|[a-z]+)?$/u;
const FILLER =
  /^(?:a|the|for|of|and|on|at|by|with|card|debit|credit|amount|payment|paid|refund|last|\w+day)$/;

const isWord = (token: string): boolean => !/[\d_]/.test(token);
const isBare = (token: string): boolean => /^\d+$/.test(token);

/** What a token that has a digit may be. */
function meaningsOf(token: string, unit: string[] | undefined): Description[] {
  if (/^•\d{4}$/.test(token)) return [{ last4: token.slice(1) }];
  const asReference = { referenceKey: referenceKey(token) };
  const [, before = '', number, after = ''] = NUMBER_WITH_UNIT.exec(token) ?? [];
  const ownUnit = UNITS.get(before + after);
  if (!number || (number !== token && !ownUnit)) return [asReference];

  const asAmounts = /^0\d/.test(number)
    ? []
    : amountsMeantBy(number, ownUnit ?? unit).map((amount) => ({ amount }));
  if (!isBare(token)) return asAmounts;
  return [...(token.length === 4 ? [{ last4: token }] : []), ...asAmounts, asReference];
}

/** Four digits end a reference in "ord 1042", and a card in "barclays 4242". */
function meaningsInProse(digits: string, before = ''): Description[] {
  const key = referenceKey(isWord(before) ? before + digits : digits);
  return [{ referenceKey: key }, { last4: digits, unlessReferenceKey: key }];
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
  const { brand, isRough, tokens } = readPhrase(text);
  const isNumberAt = (index: number): boolean => /^[\d.,]+$/.test(tokens[index] ?? '');
  const unitWord = tokens.find((token, at) => UNITS.has(token) && (isNumberAt(at - 1) || isNumberAt(at + 1)));
  const unit = UNITS.get(unitWord ?? '');
  const isProse = tokens.some((token) => isWord(token) && token !== unitWord && !FILLER.test(token));
  const hasCard = tokens.some((token) => token.startsWith('•'));

  const meanings = tokens.flatMap((token, at) => {
    // A receipt prints its amount more than once.
    if (isWord(token) || (!isBare(token) && tokens.indexOf(token) < at)) return [];
    const hasUnit = unitWord && [tokens[at - 1], tokens[at + 1]].includes(unitWord);
    if (!isProse || !isBare(token) || hasUnit) return [meaningsOf(token, unit)];
    // Any other number may be anything, such as a table or a phone.
    return token.length === 4 && !hasCard ? [meaningsInProse(token, tokens[at - 1])] : [];
  });
  if (meanings.length === 0) return [];

  return combine(meanings)
    .filter(({ amount }) => amount || !unit)
    .map((description) => ({ ...description, brand, isRough }));
}
