import fc from 'fast-check';
import { steadyRows } from './steady-rows';

const keyOf = (letter) => letter.toLowerCase();

test.each([
  ['at the top, a change shows as it is', 'abc', 'xac', 0, false, 'xac'],
  ['a row that arrives or goes above waits', 'abcd', 'xbcd', 2, false, 'abcd'],
  ['a row that arrives or goes below shows', 'abcd', 'abxd', 2, false, 'abxd'],
  ['a fixed row takes its new values in place', 'abc', 'Bac', 3, false, 'aBc'],
  ['a next page joins on', 'abc', 'xabcde', Infinity, true, 'abcde'],
  ['rows pushed to the next page stay', 'abcd', 'xyab', 1, true, 'abcd'],
  ['so do all, when each is pushed there', 'abc', 'xyz', 1, true, 'abc'],
  ['the last row of a whole list can go', 'abc', 'ab', 1, false, 'ab'],
  ['nothing outlives a refusal to show the list', 'abc', '', 3, true, ''],
])('%s', (_, drawn, latest, fixed, hasMore, expected) => {
  expect(steadyRows({ drawn: [...drawn], latest: [...latest], fixed, hasMore, keyOf }).join('')).toBe(
    expected,
  );
});

test('whatever changes, fixed rows keep their places and no row is drawn twice', () => {
  const lists = fc.shuffledSubarray([...'abcdefgh'], { minLength: 1 });
  fc.assert(
    fc.property(lists, lists, fc.nat(8), (drawn, latest, fixed) => {
      const rows = steadyRows({ drawn, latest, fixed, hasMore: true, keyOf });
      expect(rows.join('').startsWith(drawn.slice(0, fixed).join(''))).toBe(true);
      expect(new Set(rows).size).toBe(rows.length);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
