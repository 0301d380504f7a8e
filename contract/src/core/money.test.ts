import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { formatDecimal, formatMoney, MAX_AMOUNT_MINOR, percentChange, readAmount, successRate } from '.';

describe('a typed amount', () => {
  test.each([
    ['12,50', 'EUR', 1250],
    ['700', 'JPY', 700],
    ['1.005', 'KWD', 1005],
    ['£1,234.50', 'GBP', 123450],
    ['£1,234', 'GBP', 123400],
    ['1 234,50', 'EUR', 123450],
    ['1.234,50 €', 'EUR', 123450],
    ['1.234.567', 'EUR', 123456700],
    ["1'234.50", 'CHF', 123450],
    ['1,23,456.78', 'INR', 12345678],
    ['￥１，２００', 'JPY', 1200],
    [' gbp 20 ', 'GBP', 2000],
    ['.5', 'GBP', 50],
    ['20.', 'GBP', 2000],
    ['0.30', 'GBP', 30],
  ])('%s in %s is %i', (typed, currency, minor) => {
    expect(readAmount(typed, currency)).toEqual({ minor });
  });

  test.each([
    ['7.5', 'JPY', 'JPY has no decimal places'],
    ['1.234', 'EUR', 'could mean thousands or decimals'],
    ['1,234', 'EUR', 'could mean thousands or decimals'],
    ['1,005', 'KWD', 'could mean thousands or decimals'],
    ['0.125', 'GBP', 'GBP has only 2 decimal places'],
    ['1e3', 'GBP', 'in digits'],
    ['12 50', 'GBP', 'in digits'],
    ['1,2,3', 'GBP', 'in digits'],
    ['.', 'GBP', 'in digits'],
    ['$5', 'GBP', 'in GBP, not $'],
    ['-5', 'GBP', 'negative'],
    ['  ', 'GBP', 'Enter an amount'],
    ['10000000000000', 'JPY', 'The limit is'],
  ])('%s in %s is refused: %s', (typed, currency, cause) => {
    expect(readAmount(typed, currency).problem).toContain(cause);
  });

  test('whatever the app writes reads back as the same amount', () => {
    const amounts = fc.oneof(fc.nat(20_000), fc.integer({ min: 0, max: MAX_AMOUNT_MINOR }));
    fc.assert(
      fc.property(amounts, fc.constantFrom('GBP', 'EUR', 'JPY', 'KWD', 'HUF'), (minor, currency) => {
        expect(readAmount(formatDecimal(minor, currency), currency)).toEqual({ minor });
        expect(readAmount(formatMoney(minor, currency), currency)).toEqual({ minor });
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

test('money is written with the ISO 4217 exponent', () => {
  expect(formatMoney(123456789, 'GBP')).toBe('£1,234,567.89');
  expect(formatMoney(-5, 'EUR')).toBe('−€0.05');
  expect(formatMoney(1200, 'JPY')).toBe('¥1,200');
  expect(formatMoney(1005, 'IQD')).toBe('IQD\u00a01.005');
});

test('rates round half up to one decimal', () => {
  expect(successRate(1, 15)).toBe(6.3);
  expect(successRate(2, 1)).toBe(66.7);
  expect(successRate(0, 0)).toBeNull();
  expect(percentChange(15, 16)).toBe(-6.3);
  expect(percentChange(5, 0)).toBeNull();
});
