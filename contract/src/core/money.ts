import { data as iso4217 } from 'currency-codes';
import { z } from 'zod';
import { withoutInvisibles } from './pasted-text';

export const MAX_AMOUNT_MINOR = 10 ** 12;

// The library's list is that of June 2024.
const NEWER_CURRENCIES = [{ code: 'XCG', digits: 2 }];

// From ISO 4217, because Intl disagrees with it for some currencies.
const EXPONENTS = new Map([...iso4217, ...NEWER_CURRENCIES].map(({ code, digits }) => [code, digits]));

export const CURRENCIES = [...EXPONENTS.keys()];

const SIGNS: Partial<Record<string, string>> = { GBP: '£', EUR: '€', USD: '$', JPY: '¥' };

export const Currency = z
  .string()
  .overwrite(withoutInvisibles)
  .toUpperCase()
  .refine((code) => EXPONENTS.has(code), 'Use an ISO 4217 currency code, like GBP');

/** A price or fee, which may be zero. */
export const PriceMinor = z
  .int('Must be a whole number of minor units')
  .min(0, 'Must not be negative')
  .max(MAX_AMOUNT_MINOR, 'Is too large: the limit is 10^12 minor units');

export const AmountMinor = PriceMinor.min(1, 'Must be more than zero');

export const currencyExponent = (currency: string): number => EXPONENTS.get(currency) ?? 2;

export const currencySign = (currency: string): string => SIGNS[currency] ?? currency;

export const groupThousands = (digits: string | number): string =>
  String(digits).replace(/\B(?=(\d{3})+$)/g, ',');

/** Exact and ungrouped, as in "1234.50": for inputs, messages and spreadsheets. */
export function formatDecimal(minor: number, currency: string): string {
  const exponent = currencyExponent(currency);
  const digits = String(Math.abs(minor)).padStart(exponent + 1, '0');
  const unsigned = exponent === 0 ? digits : `${digits.slice(0, -exponent)}.${digits.slice(-exponent)}`;
  return minor < 0 ? `-${unsigned}` : unsigned;
}

/** For reading, as in "£1,234.50" or "KWD 1.005". */
export function formatMoney(minor: number, currency: string): string {
  const amount = formatDecimal(Math.abs(minor), currency).replace(/^\d+/, groupThousands);
  return `${minor < 0 ? '−' : ''}${SIGNS[currency] ?? `${currency}\u00a0`}${amount}`;
}
