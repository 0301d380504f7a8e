import { expect, test } from 'vitest';
import { formatBps, TypedPercent } from './profile';

test('every rate reads back as itself, however it is typed', () => {
  for (let bps = 0; bps <= 10_000; bps++) {
    const shown = formatBps(bps);
    const spellings = [shown, ` ${shown.replace('.', ',')} % `, String(Number(shown)), `${shown}0%`];
    expect(spellings.map((typed) => TypedPercent.parse(typed))).toEqual(spellings.map(() => bps));
  }
});

test.each([
  ['', 'Enter a percentage in digits, like 1.75'],
  ['-1', 'Enter a percentage in digits, like 1.75'],
  ['1 5', 'Enter a percentage in digits, like 1.75'],
  ['1e2', 'Enter a percentage in digits, like 1.75'],
  ['1.755', 'Use at most two decimal places'],
  ['100.01', 'Must not be over 100%'],
])('"%s" is refused with its cause', (typed, message) => {
  expect(TypedPercent.safeParse(typed).error.issues).toMatchObject([{ message }]);
});
