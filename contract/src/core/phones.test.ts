import { expect, test } from 'vitest';
import { asNationalIn, phoneProblem } from './phones';

test.each(['020 7946 0958 ext. 12', '020 7946 0958 x12', '+44 20 7946 0958;ext=12', '02079460958#12'])(
  'says why %j cannot be kept whole',
  (typed) => expect(phoneProblem(typed, 'GB')).toMatch(/extension 12/),
);

test.each([
  ['+448712345678', 'GB', 'IE', '0871 234 5678'],
  ['+442079460958', 'GB', 'GB', undefined],
  // Too long for France, typed with another country's code, and the same in both.
  ['+442079460958', 'GB', 'FR', undefined],
  ['+33612345678', 'GB', 'DE', undefined],
  ['+12025550143', 'US', 'CA', undefined],
  ['not a number', 'GB', 'IE', undefined],
])('%s, moved from %s to %s, is read again as %s', (stored, former, country, national) => {
  expect(asNationalIn(stored, former, country)).toBe(national);
});
