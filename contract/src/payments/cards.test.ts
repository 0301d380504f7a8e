import { expect, test } from 'vitest';
import { mayHoldCardNumber, readCardBrand } from './cards';
import { readDeclineCode } from './declines';

test.each(['4000 0566', '400005665566', 'card 5555-5555-5555-444', '3782 822463 1', '4242424242424241'])(
  '%j may be a card number',
  (text) => expect(mayHoldCardNumber(text)).toBe(true),
);

test.each([
  '4242 250',
  '4242 1425.50',
  'ORD-40001234',
  'txn_40001234',
  '40001234abc',
  '90001234',
  '•••• 4242',
])('%j is no card number', (text) => expect(mayHoldCardNumber(text)).toBe(false));

test('a brand is read as platforms spell it', () => {
  const sent = ['VISA_DEBIT', 'mc', 'american-express', 'girocard'];
  expect(sent.map(readCardBrand)).toEqual(['Visa', 'Mastercard', 'Amex', undefined]);
});

test('a decline code is read by its number or its name, in any spelling', () => {
  for (const code of ['51', 'insufficient_funds', 'INSUFFICIENT-FUNDS', 'Not enough balance'])
    expect(readDeclineCode(code)).toBe('insufficient_funds');
  expect(readDeclineCode('constructor')).toBeUndefined();
});
