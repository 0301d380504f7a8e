// Compares the server with a matcher that shares none of its code, on enough merchants to pass the count's cap and
// to span several windows of the index.
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startConsole } from '../../../../test/console';
import { aMerchant, aPlan, minutesAgo } from '../../../../test/records';

const { ingest, signIn } = await startConsole();
const admin = await signIn();

const WORDS =
  'blue bleu fern fernhill infernal barn bakery baker chocolate chocolatier пекарня shop shoe'.split(' ');
const VALUES = {
  status: ['active', 'active', 'active', 'suspended'],
  plan: ['plan_a', 'plan_b'],
  kyc: ['approved', 'approved', 'submitted'],
  country: ['GB', 'GB', 'FR', 'JP'],
};
const FACETS = Object.keys(VALUES);
const forEachFacet = (make) => Object.fromEntries(FACETS.map((facet) => [facet, make(facet)]));

const aName = fc.array(fc.constantFrom(...WORDS), { minLength: 1, maxLength: 3 });
const aRow = fc.record({
  trading: aName,
  legal: aName,
  ...forEachFacet((facet) => fc.constantFrom(...VALUES[facet])),
});
const merchants = fc
  .sample(aRow, { seed: 1, numRuns: 3200 })
  .map((row, index) => ({ ...row, id: `${index}` }));

await ingest(
  'plans',
  VALUES.plan.map((id) => aPlan({ id })),
);
await ingest(
  'merchants',
  merchants.map(({ id, trading, legal, status, plan, kyc, country }) =>
    aMerchant({
      ...{
        id,
        status,
        country,
        planId: plan,
        kycStatus: kyc,
        email: '0@0.0',
        createdAt: minutesAgo(9000 - id),
      },
      tradingName: trading.join(' ').toUpperCase(),
      legalName: legal.join('-'),
    }),
  ),
);

function slipsBetween(a, b) {
  const table = Array.from({ length: a.length + 1 }, (_, i) =>
    Array.from({ length: b.length + 1 }, (_, j) => i + j),
  );
  for (let i = 1; i <= a.length; i++) {
    for (let j = 1; j <= b.length; j++) {
      const swapped = i > 1 && j > 1 && a[i - 1] === b[j - 2] && a[i - 2] === b[j - 1];
      table[i][j] = Math.min(
        table[i - 1][j] + 1,
        table[i][j - 1] + 1,
        table[i - 1][j - 1] + Number(a[i - 1] !== b[j - 1]),
        swapped ? table[i - 2][j - 2] + 1 : Infinity,
      );
    }
  }
  return table[a.length][b.length];
}

const isSlipFor = (typed, word) =>
  typed.length >= 3 &&
  slipsBetween(typed, word) <= [4, 9].filter((from) => Math.max(typed.length, word.length) >= from).length;

const KINDS = ['exact', 'word', 'prefix', 'substring', 'typo'];

function matcherFor(pieces) {
  const near = new Map(pieces.map((piece) => [piece, WORDS.filter((word) => isSlipFor(piece, word))]));
  return ({ trading, legal }) => {
    if ([trading, legal].some((name) => name.join('') === pieces.join(''))) return 'exact';
    const words = [...trading, ...legal];
    const tails = [trading, legal].flatMap((name) => name.map((_, start) => name.slice(start).join('')));
    const worstOf = pieces.map((piece) => {
      if (words.includes(piece)) return 1;
      if (tails.some((tail) => tail.startsWith(piece))) return 2;
      if (piece.length >= 3 && words.some((word) => word.includes(piece))) return 3;
      return words.some((word) => near.get(piece).includes(word)) ? 4 : Infinity;
    });
    return KINDS[Math.max(...worstOf)];
  };
}

const aPiece = fc
  .tuple(fc.constantFrom(...WORDS), fc.constantFrom(...WORDS), fc.nat(6), fc.nat(20))
  .map(([word, next, way, place]) => {
    const at = place % (word.length - 1);
    const [start, rest] = [word.slice(0, at), word.slice(at + 2)];
    const slips = [start + word[at + 1] + word[at] + rest, `${start}q${rest}`];
    return [word, word, word.slice(0, at + 1), word.slice(at), word + next, ...slips][way];
  });
const someFilters = fc.record(
  forEachFacet((facet) => fc.uniqueArray(fc.constantFrom(...VALUES[facet]), { minLength: 1, maxLength: 2 })),
  { requiredKeys: [] },
);

async function readPages(query) {
  const pages = [];
  do {
    const cursor = pages.at(-1)?.nextCursor ?? '';
    pages.push(await admin.read(`/merchants?${new URLSearchParams({ ...query, limit: 100, cursor })}`));
  } while (pages.at(-1).nextCursor);
  return pages;
}

const passing = (rows, filters) =>
  rows.filter((row) =>
    Object.entries(filters).every(([facet, values]) => values?.includes(row[facet]) ?? true),
  );

function expectCounts(first, matches, filters) {
  const total = passing(matches, filters).length;
  expect(first).toMatchObject({ total: Math.min(total, 1000), totalCapped: total > 1000 });
  if (!first.facetsCapped) expect(first.hiddenByFilters).toBe(matches.length - total);
  for (const facet of FACETS) {
    const counted = passing(matches, { ...filters, [facet]: undefined });
    for (const value of VALUES[facet]) {
      const [given, real] = [first.facets[facet][value] ?? 0, passing(counted, { [facet]: [value] }).length];
      if (first.facetsCapped && counted.length > 1000) expect(given).toBeLessThanOrEqual(real);
      else expect(given).toBe(real);
    }
  }
}

test(
  'results, their order, counts and pages agree with a brute-force matcher',
  { timeout: 120_000 },
  async () => {
    const agrees = async (pieces, filters) => {
      const kindOf = matcherFor(pieces);
      const matches = merchants.map((row) => ({ ...row, kind: kindOf(row) })).filter(({ kind }) => kind);
      const pages = await readPages({ q: pieces.join(' '), ...filters });
      const found = pages.flatMap(({ items }) => items.map(({ id, match }) => ({ id, kind: match.kind })));

      const asLines = (rows) => rows.map(({ id, kind }) => `${id} ${kind}`).sort();
      expect(asLines(found)).toEqual(asLines(passing(matches, filters)));
      const order = found.map(({ kind }) => KINDS.indexOf(kind));
      expect(order).toEqual(order.toSorted());
      expectCounts(pages[0], matches, filters);
    };
    await fc.assert(fc.asyncProperty(fc.array(aPiece, { minLength: 1, maxLength: 3 }), someFilters, agrees), {
      seed: 7,
      numRuns: 50,
      endOnFailure: true,
      examples: [
        [['fern'], {}],
        [['b'], { status: ['active'], kyc: ['approved'] }],
      ],
    });
  },
);

test('without text, the list is newest first and its facets are exact', { timeout: 60_000 }, async () => {
  const agrees = async (filters) => {
    const pages = await readPages(filters);
    const expected = passing(merchants, filters).map(({ id }) => id);
    expect(pages.flatMap(({ items }) => items.map(({ id }) => id))).toEqual(expected.toReversed());
    expect(pages[0].facetsCapped).toBe(false);
    expectCounts(pages[0], merchants, filters);
  };
  await fc.assert(fc.asyncProperty(someFilters, agrees), { seed: 7, numRuns: 10, endOnFailure: true });
});
