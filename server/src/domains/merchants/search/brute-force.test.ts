// Compares the server with the oracle, on enough merchants to pass the count's cap. Some are renamed after the index has
// read them, so that both its sorted rows and its edited ones are searched.
import { foldText } from '@payments-admin/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startConsole } from '../../../../test/console';
import { aMerchant, aPlan, minutesAgo } from '../../../../test/records';
import { searchByBruteForce, STEPS } from '../../../../test/search-oracle';

const { ingest, signIn } = await startConsole();
const admin = await signIn();

const COMMON_WORDS = 'blue bleu fern fernhill infernal barn bakery baker shop shoe the'.split(' ');
const RARE_WORDS = 'chocolate chocolatier пекарня saint st four 4 brød kwik patisserie'.split(' ');
const WORDS = [...COMMON_WORDS, ...COMMON_WORDS, ...COMMON_WORDS, ...RARE_WORDS];
const ONLY_TYPED = 'pekarnya broed quick pattiss scotland france qqqq'.split(' ');
const PLACES = { GB: 'scotland united kingdom uk gb great britain', FR: 'france', JP: 'japan' };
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
const sample = (seed, numRuns) =>
  fc
    .sample(aRow, { seed, numRuns })
    .map((row, index) => ({ ...row, id: `${index}_`, index, place: PLACES[row.country].split(' ') }));

async function send(rows, minutesOld) {
  await ingest(
    'merchants',
    rows.map(({ id, index, trading, legal, status, plan: planId, kyc: kycStatus, country }) =>
      aMerchant({
        ...{ id, status, country, planId, kycStatus, email: '0@0.0' },
        region: country === 'GB' ? 'Scotland' : null,
        tradingName: trading.join(' ').toUpperCase(),
        legalName: legal.join('-'),
        createdAt: minutesAgo(9000 - index),
        updatedAt: minutesAgo(minutesOld),
      }),
    ),
  );
  await admin.read('/merchants');
}

await ingest(
  'plans',
  VALUES.plan.map((id) => aPlan({ id })),
);
const versions = [sample(1, 3200), sample(2, 200), sample(3, 100)];
for (const [index, rows] of versions.entries()) await send(rows, 10 - index);
const merchants = Object.assign([], ...versions);

const aWord = fc.constantFrom(...[...new Set(WORDS)].map(foldText).filter((word) => word !== '4'));
const aPiece = fc.tuple(aWord, aWord, fc.nat(7), fc.nat(20)).map(([word, next, way, place]) => {
  const at = place % (word.length - 1);
  const [start, rest] = [word.slice(0, at), word.slice(at + 2)];
  const slips = [start + word[at + 1] + word[at] + rest, `${start}q${rest}`];
  return [
    word,
    word,
    word.slice(0, at + 1),
    word.slice(at),
    word + next,
    ...slips,
    ONLY_TYPED[place % ONLY_TYPED.length],
  ][way];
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

function expectCounts(first, matches, filters, { isSearch }) {
  const total = passing(matches, filters).length;
  const facetsCapped = isSearch && matches.length > 1000;
  expect(first).toMatchObject({ total: Math.min(total, 1000), totalCapped: total > 1000, facetsCapped });
  const agrees = facetsCapped ? 'toBeLessThanOrEqual' : 'toBe';
  expect(first.hiddenByFilters)[agrees](matches.length - total);
  expect(first.total + first.hiddenByFilters).toBeGreaterThanOrEqual(Math.min(matches.length, 1000));
  for (const facet of FACETS) {
    const counted = passing(matches, { ...filters, [facet]: undefined });
    for (const value of VALUES[facet]) {
      expect(first.facets[facet][value] ?? 0)[agrees](passing(counted, { [facet]: [value] }).length);
    }
  }
}

function expectMatches(pages, matches, filters) {
  const found = pages.flatMap(({ items }) => items);
  const stepOf = new Map(passing(matches, filters).map(({ id, step }) => [id, STEPS.indexOf(step)]));
  expect(found.map(({ id }) => id).sort()).toEqual([...stepOf.keys()].sort());
  const steps = found.map(({ id }) => stepOf.get(id));
  expect(steps).toEqual(steps.toSorted());
  const closeSteps = steps.filter((step) => step <= STEPS.indexOf('typo')).map((step) => STEPS[step]);
  expect(found.slice(0, closeSteps.length).map(({ match }) => match.kind)).toEqual(closeSteps);
  expectCounts(pages[0], matches, filters, { isSearch: true });
}

function expectPartialMatches(pages, judged, filters) {
  const found = pages.flatMap(({ items }) => items);
  const missingOf = new Map(passing(judged, filters).map(({ id, missing }) => [id, missing]));
  expect(found.map(({ match }) => match.missing ?? [])).toEqual(found.map(({ id }) => missingOf.get(id)));
  const kind = found[0]?.match.missing ? 'partial' : 'typo';
  expect(found.filter(({ match }) => match.kind !== kind)).toEqual([]);
  expect(new Set(found.map(({ id }) => id)).size).toBe(found.length);
  expect(pages[0].total).toBe(Math.min(found.length, 1000));
  if (judged.some(({ hasWholeWord }) => hasWholeWord))
    expect(found.length + pages[0].hiddenByFilters).toBeGreaterThan(0);
}

test(
  'results, their order, counts and pages agree with a brute-force matcher',
  { timeout: 120_000 },
  async () => {
    const agrees = async (pieces, filters) => {
      const { judged, matches } = searchByBruteForce(merchants, pieces);
      const pages = await readPages({ q: pieces.join(' '), ...filters });
      if (matches.length > 0) expectMatches(pages, matches, filters);
      else expectPartialMatches(pages, judged, filters);
    };
    // prettier-ignore
    const eachKind = ['fern', 'saint barn', '4 shop', 'four', 'pekarnya', 'broed blue', 'quick', 'pattiss', 'kwikbakry',
    'kwik scotland', 'the scotland', 'kwik barn qqqq', 'the qqqq'];
    await fc.assert(fc.asyncProperty(fc.array(aPiece, { minLength: 1, maxLength: 4 }), someFilters, agrees), {
      seed: 7,
      numRuns: 50,
      endOnFailure: true,
      examples: [
        ...eachKind.map((q) => [q.split(' '), {}]),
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
    expectCounts(pages[0], merchants, filters, { isSearch: false });
  };
  await fc.assert(fc.asyncProperty(someFilters, agrees), { seed: 7, numRuns: 10, endOnFailure: true });
});
