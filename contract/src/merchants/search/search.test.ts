import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MerchantIndex, readSearch, searchIndex } from '.';

const WORDS = 'blue blue blue bleu bluebell fern fern fernhill infernal barn the france'.split(' ');
const aName = fc.array(fc.constantFrom(...WORDS), { minLength: 2, maxLength: 4 }).map((all) => all.join(' '));
const aMerchant = fc.record({
  tradingName: aName,
  legalName: aName,
  email: fc.constantFrom('jo@barnacle.example', 'blue@zoe.example'),
  country: fc.constantFrom('GB', 'FR', 'FR'),
  status: fc.constantFrom(...Array(15).fill('active'), 'closed'),
});
const merchants = fc
  .sample(aMerchant, { seed: 1, numRuns: 8000 })
  .map((merchant, row) => ({ ...merchant, id: `mer_${row}`, kycStatus: 'approved' }));
// The best matches are the oldest, which a search comes to last.
['Blue', 'Fern', 'Barn', 'B'].forEach((name, row) => (merchants[row].tradingName = name));

const index = new MerchantIndex();
merchants.forEach((merchant, row) => index.set(row, merchant));

const search = (q, page) => searchIndex(index, { typed: readSearch(q), scope: 'everything', ...page });
const positionsOf = ({ hits }) => hits.map(({ rank, row }) => ({ rank, row }));

test.each([
  'b',
  'blue',
  'ern',
  'fern blue',
  'the barn',
  'bleu fren',
  'blue france',
  'zoe.ex',
  'mer_',
  'fern qqqq',
])('the pages of "%s" are those of the whole list, however few matches were counted', (q) => {
  const all = positionsOf(search(q));
  for (const status of [['active', 'closed'], ['active'], ['closed']]) {
    const expected = all.filter(({ row }) => status.includes(merchants[row].status));
    for (const from of [0, 1, 25, expected.length >> 1, expected.length - 3]) {
      const page = search(q, { filters: { status }, limit: 25, after: expected[from - 1] });
      expect(positionsOf(page)).toEqual(expected.slice(from, from + 25));
      expect(page.hasMore).toBe(expected.length > from + 25);
      expect(page.counts).toMatchObject({ total: Math.min(expected.length, 1000), facetsCapped: true });
    }
  }
});

test('a broad word is not counted to the end', () => {
  const { active, closed } = search('blue', { limit: 25 }).counts.facets.status;
  expect(active + closed).toBeGreaterThan(1000);
  expect(active + closed).toBeLessThan(search('blue').hits.length / 2);
});
