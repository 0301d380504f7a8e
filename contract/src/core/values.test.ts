import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { maskCardNumbers } from './card-numbers';
import { readPhone } from './phones';
import { StepUpRequest } from './sessions';
import { readAmount } from './typed-amount';
import { anyText, Email, Reason, RecordId, requiredCode } from './values';

const text = anyText(1000);

function withCheckDigit(digits) {
  const sum = [...digits]
    .reverse()
    .map((digit, index) => (index % 2 ? Number(digit) : [0, 2, 4, 6, 8, 1, 3, 5, 7, 9][digit]))
    .reduce((total, value) => total + value);
  return digits + ((10 - (sum % 10)) % 10);
}

const luhnNumbers = (...kinds) =>
  fc
    .tuple(fc.constantFrom(...kinds), fc.stringMatching(/^[0-9]{20}$/))
    .map(([[prefix, length], rest]) => withCheckDigit((prefix + rest).slice(0, length - 1)));

describe('card numbers in free text', () => {
  test.each([
    ['Card 4242424242424242.', 'Card ••••••••••••4242.'],
    ['5555-5555-5555-4444', '••••-••••-••••-4444'],
    ['4111.1111.1111.1111', '••••.••••.••••.1111'],
    ['4111 - 1111 - 1111 - 1111', '•••• - •••• - •••• - 1111'],
    ['4111/1111/1111/1111', '••••/••••/••••/1111'],
    ['4111_1111_1111_1111', '••••_••••_••••_1111'],
    ['3782 822463 10005', '•••• •••••• •0005'],
    ['3056 930902 5904', '•••• •••••• 5904'],
    ['41 11 11 11 11 11 11 11', '•• •• •• •• •• •• 11 11'],
    ['pan4111111111111111exp', 'pan••••••••••••1111exp'],
    ['4111\u00a01111\u200e 1111\n1111', '••••\u00a0••••\u200e ••••\n1111'],
    ['４１１１１１１１１１１１１１１１', '••••••••••••１１１１'],
    ['order 17 4111 1111 1111 1111 12/28 123', 'order 17 •••• •••• •••• 1111 12/28 123'],
    ['4111111111111111 5555555555554444', '••••••••••••1111 ••••••••••••4444'],
  ])('%j keeps its last four', (sent, stored) => expect(text.parse(sent)).toBe(stored));

  test.each([
    'IMEI 490154203237518',
    'IMEI 35-209900-176148-1',
    'SIM 8944500102198304826',
    'Order 4242424242424241',
    'Barcode 5012345678900',
    'Tracking 42424242424242424242424242',
    'DE44 5001 0517 5407 3249 31',
    'GB29 NWBK 6016 1331 9268 19',
    'Between 23.03.2026 - 16.04.2026',
    'On 23/03/2026 16/04/2026',
    'Charged 45.00 12.50 30.00 16.99',
    'Call +30 569 309 025 904',
    '2026-07-15 13.00.00, 1784120400000',
  ])('%j is left alone', (sent) => expect(text.parse(sent)).toBe(sent));

  test('every brand is masked, however it is grouped, and masking again changes nothing', () => {
    const cards = luhnNumbers(
      ['4', 16],
      ['53', 16],
      ['2300', 16],
      ['37', 15],
      ['36', 14],
      ['6011', 16],
      ['3530', 16],
      ['6250', 16],
      ['6759', 16],
    );
    fc.assert(
      fc.property(cards, fc.constantFrom('', ' ', '-'), (card, gap) => {
        const masked = maskCardNumbers(`It is ${card.match(/.{1,4}/g).join(gap)}, thanks`);
        expect(masked.replace(/\D/g, '')).toBe(card.slice(-4));
        expect(maskCardNumbers(masked)).toBe(masked);
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  test('IMEIs and SIM numbers pass the same check digit, and stay whole', () => {
    const numbers = luhnNumbers(['35', 15], ['86', 15], ['01', 15], ['49', 15], ['50', 15], ['8944', 19]);
    fc.assert(
      fc.property(numbers, (number) => maskCardNumbers(number) === number),
      { seed: 2, numRuns: 500 },
    );
  });

  test("another system's ID stays whole", () => {
    expect(requiredCode(64).parse('4242424242424242')).toBe('4242424242424242');
  });
});

describe('pasted text', () => {
  test.each([
    '\u202aAda+shop@example.com\u202c',
    'ada+shop\u200b@example.com\ufe0f',
    '\u200e MAILTO:ada+shop@example.com',
    'mailto:ada%2Bshop%40example.com?subject=Hello there',
  ])('%j is an address', (pasted) => expect(Email.parse(pasted)).toBe('ada+shop@example.com'));

  test('numbers, IDs and codes lose their invisible marks', () => {
    expect(readPhone('\u202a+44\u00a020\u200e 7946\u20110\ufe0f958\u202c', 'FR')).toBe('+442079460958');
    expect(RecordId.parse('\u2066mer\u00ad_1\u2069 ')).toBe('mer_1');
    expect(StepUpRequest.parse({ code: '\u202d123 456\u202c' }).code).toBe('123456');
    expect(readAmount('\u200f12.50\u200e', 'GBP')).toEqual({ minor: 1250 });
  });

  test.each(['❤️', '👩‍👩‍👧', 'می\u200cخواهم', 'שלום!\u200f ok'])('%j keeps the marks that spell it', (words) => {
    expect(text.parse(`\u202a ${words}\u202c`)).toBe(words);
  });

  test('marks alone are blank', () => {
    expect(Reason.safeParse('\u200e \ufe0f\u200d').error.issues[0].message).toBe('Required');
  });
});
