import { z } from 'zod';
import { currencyExponent, currencySign, formatMoney, MAX_AMOUNT_MINOR } from './money';
import { withoutInvisibles } from './pasted-text';

export type AmountReading = { minor: number; problem?: undefined } | { minor?: undefined; problem: string };

type Digits = { whole: string; fraction: string } | { problem: string };

const NOT_AN_AMOUNT = { problem: 'Enter an amount in digits, like 12.50' };

// Wherever these are used, a comma before three digits groups thousands.
const COMMA_GROUPED_CURRENCIES = ['GBP', 'USD'];

// Thousands, or India's lakhs and crores, with one kind of separator throughout.
const GROUPED = /^[1-9]\d{0,2}([., ])(\d{3}\1)*\d{3}$|^[1-9]\d?,(\d{2},)+\d{3}$/;

function splitDigits(number: string, currency: string): Digits {
  const exponent = currencyExponent(currency);
  const [, head = number, mark, tail = ''] = /^(.*)([.,])(\d*)$/.exec(number) ?? [];

  if (GROUPED.test(number)) {
    const ungrouped = { whole: number.replace(/\D/g, ''), fraction: '' };
    if (!mark || head.includes(mark)) return ungrouped;
    if (mark === ',' && (exponent === 0 || COMMA_GROUPED_CURRENCIES.includes(currency))) return ungrouped;
    if (mark === ',' || exponent < 3) {
      return { problem: `${number} could mean thousands or decimals. Type it without grouping` };
    }
  }

  const isPlain = /^\d*$/.test(head) && head + tail !== '';
  const isGrouped = mark !== undefined && GROUPED.test(head) && !head.includes(mark);
  return isPlain || isGrouped ? { whole: head.replace(/\D/g, ''), fraction: tail } : NOT_AN_AMOUNT;
}

/** Reads an amount as people type it: with spaces, a currency sign, a decimal comma or grouping. */
export function readAmount(typed: string, currency: string): AmountReading {
  const spaced = withoutInvisibles(typed)
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s'’]+/g, ' ')
    .trim();
  if (spaced === '') return { problem: 'Enter an amount' };
  if (/^[-−]/.test(spaced)) return { problem: 'Must not be negative' };

  const unit = /^(?:[A-Z]{3}|[£€$¥])|(?:[A-Z]{3}|[£€$¥])$/.exec(spaced)?.[0] ?? '';
  const digits = splitDigits(spaced.replace(unit, '').trim(), currency);
  if ('problem' in digits) return digits;
  if (!['', currency, currencySign(currency)].includes(unit)) {
    return { problem: `This amount is in ${currency}, not ${unit}` };
  }

  const exponent = currencyExponent(currency);
  if (digits.fraction.length > exponent) {
    return { problem: `${currency} has ${exponent === 0 ? 'no' : `only ${exponent}`} decimal places` };
  }
  const minor = Number(digits.whole + digits.fraction.padEnd(exponent, '0'));
  return minor > MAX_AMOUNT_MINOR
    ? { problem: `The limit is ${formatMoney(MAX_AMOUNT_MINOR, currency)}` }
    : { minor };
}

/** A form field that is typed as text and gives minor units. Pipe it into `AmountMinor` to refuse zero. */
export const typedAmount = (currency: string) =>
  z.string().transform((typed, context) => {
    const { minor, problem } = readAmount(typed, currency);
    if (problem === undefined) return minor;
    context.addIssue(problem);
    return z.NEVER;
  });
