import '@/locales';
import fc from 'fast-check';
import sumBy from 'lodash/sumBy';
import { whatChanged } from './changes';
import { columnsThatFit, columnWidths } from './column-widths';
import { geographyCsv, geographyFileName } from './csv';
import { breakDown, COLUMNS, fullPlaceName, sortCountries } from './places';
import { searchPlaces } from './search';
import { tableRows } from './table-rows';
import { changeSentence, rowSentence } from './wording';

const activity = ([volumeMinor = 0, txCount = 0, failedCount = 0, refundedMinor = 0]) => ({
  volumeMinor,
  txCount,
  failedCount,
  refundedMinor,
});
const row = (country, region, current, previous = [], currency = 'GBP') => ({
  country,
  region,
  currency,
  ...activity(current),
  previous: activity(previous),
});
const countriesOf = (...rows) => breakDown(rows, 'GBP').countries;
const names = (places) => places.map(({ name }) => name);
const changesOf = (...rows) =>
  whatChanged(countriesOf(...rows)).map(
    (change) => `${fullPlaceName(change.place)}: ${changeSentence(change, 'GBP')}`,
  );

const dates = {
  to: '2026-07-02T13:00:00.000Z',
  generatedAt: '2026-07-02T13:00:00.000Z',
  localFrom: '2026-07-02T00:00',
  localTo: '2026-07-02T14:00',
  timeZone: 'Europe/London',
  previous: { localFrom: '2026-07-01T00:00', localTo: '2026-07-01T14:00' },
};

test('in any order and any search, regions add up to their country and countries to their currency’s total', () => {
  const figures = fc.tuple(fc.nat(1e12), fc.nat(50), fc.nat(50));
  const rows = fc.array(
    fc
      .tuple(
        fc.constantFrom('BE', 'NL', 'NA', null),
        fc.constantFrom('Limburg', '__proto__', null),
        figures,
        figures,
        fc.constantFrom('GBP', 'JPY'),
      )
      .map((parts) => row(...parts)),
  );
  fc.assert(
    fc.property(
      rows,
      fc.constantFrom(...COLUMNS),
      fc.constantFrom('', 'limb', 'na', 'unk'),
      (all, column, typed) => {
        const whole = breakDown(all, 'GBP');
        const { total, countries } = typed ? searchPlaces(all, 'GBP', { typed }) : whole;
        const sorted = sortCountries(countries, { column, order: 'desc' });
        expect(whole.total.figures.volumeMinor).toBe(
          sumBy(
            all.filter(({ currency }) => currency === 'GBP'),
            'volumeMinor',
          ),
        );
        expect(sumBy(sorted, 'figures.volumeMinor')).toBe(total.figures.volumeMinor);
        for (const { regions, figures } of sorted)
          expect(sumBy(regions, 'figures.volumeMinor')).toBe(figures.volumeMinor);
      },
    ),
    { seed: 1 },
  );
});

test('places without a value sort last either way, and accents do not move a name', () => {
  const countries = countriesOf(
    row('AX', null, [], [900, 1]),
    row('GB', null, [100, 1]),
    row('NA', null, [0, 0, 2]),
  );
  expect(names(sortCountries(countries, { column: 'success', order: 'asc' }))).toEqual([
    'Namibia',
    'United Kingdom',
    countries[0].name,
  ]);
  expect(names(sortCountries(countries, { column: 'success', order: 'desc' }))).toEqual([
    'United Kingdom',
    'Namibia',
    countries[0].name,
  ]);
  const [france] = sortCountries(
    countriesOf(row('FR', 'Occitanie', [2, 1]), row('FR', 'Île-de-France', [1, 1])),
    { column: 'place', order: 'asc' },
  );
  expect(names(france.regions)).toEqual(['Île-de-France', 'Occitanie']);
});

test.each([
  [' ILE de france', ['Île-de-France, France']],
  ['limburg', ['Limburg, Belgium', 'Limburg, Netherlands']],
  ['uk', ['Wales, United Kingdom']],
  ['atlantis', []],
])('finds "%s"', (typed, found) => {
  const places = [
    ['FR', 'Île-de-France'],
    ['FR', 'Bretagne'],
    ['BE', 'Limburg'],
    ['NL', 'Limburg'],
    ['GB', 'Wales'],
  ];
  const rows = places.map(([country, region]) => row(country, region, [1, 1]));
  const { total, countries } = searchPlaces(rows, 'GBP', { typed });
  expect(countries.flatMap(({ regions }) => regions.map(fullPlaceName))).toEqual(found);
  expect(total.figures).toMatchObject({ volumeMinor: found.length, share: found.length * 20 });
});

describe('a search with the server’s help', () => {
  const rows = [row('GB', 'England', [700, 7]), { ...row('GB', '~other', [300, 3]), foldedRegions: 3 }];
  const folded = [row('GB', 'Kentmere', [100, 1])];

  test('finds the region that a name counts in, and folded regions', () => {
    const readings = [{ region: 'Kent' }, { country: 'GB', region: 'England' }];
    const [britain] = searchPlaces(rows, 'GBP', { typed: 'kent', readings, folded }).countries;
    expect(britain).toMatchObject({
      note: '2 of 4 regions',
      figures: { volumeMinor: 800 },
      regions: [
        { name: 'England', note: 'Includes “kent”' },
        { name: 'Kentmere', note: undefined },
      ],
    });
  });

  test('does not count a folded region twice', () => {
    expect(searchPlaces(rows, 'GBP', { typed: 'k', folded }).total.figures.volumeMinor).toBe(1000);
  });
});

test('the first country shows a few of its regions, until countries are unfolded by choice', () => {
  const countries = countriesOf(
    ...[...'ABCDEF'].map((region) => row('US', region, [1, 1])),
    row('GB', 'Wales', [1, 1]),
  );
  const drawn = (expanded) =>
    tableRows(countries, expanded, 4)
      .map(({ level, place }) => (level === 'more' ? '…' : (place.region ?? place.country)))
      .join(' ');
  expect([undefined, ['US'], ['GB'], []].map(drawn)).toEqual([
    'US A B C D … GB',
    'US A B C D E F GB',
    'US GB Wales',
    'US GB',
  ]);
});

test('a narrow table keeps the volume, and the column that it is sorted by', () => {
  const widths = columnWidths(breakDown([row('GB', null, [1, 1])], 'GBP'), 'GBP', 'volume');
  expect(columnsThatFit(widths, 0, 'volume')).toEqual(['volume', 'success']);
  expect(columnsThatFit(widths, 0, 'revenue')).toEqual(['volume', 'revenue']);
});

test('marks a rate that is steadily low, or new and failing, but not a card tried a few times', () => {
  expect(
    changesOf(
      row('GB', 'Wales', [1000, 40, 60], [1000, 40, 60]),
      row('FR', null, [0, 0, 5]),
      row('IE', null, [0, 0, 4]),
      row('NL', null, [1000, 80, 20], [1000, 80, 20]),
    ),
  ).toEqual([
    'Wales, United Kingdom: Success only 40.0%, with 60 failed',
    'France: Success only 0.0%, with 5 failed',
  ]);
});

test('a place with only a refund says so, with its negative revenue', () => {
  const [{ name, figures }] = countriesOf(row('IE', null, [0, 0, 0, 250]));
  expect(rowSentence(name, figures, 'GBP')).toBe(
    'Ireland: no captured payments. Refunded £2.50, revenue −£2.50.',
  );
});

test('reports falls in success first, then starts and stops, without repeating their country', () => {
  expect(
    changesOf(
      row('GB', 'Scotland', [100_000, 61, 39], [100_000, 96, 4]),
      row('GB', 'Wales', [], [50_000, 30]),
      row('IE', null, [90_000, 25]),
    ),
  ).toEqual([
    'Scotland, United Kingdom: Success 61.0%, down 35.0 points',
    'Ireland: New, with £900.00',
    'Wales, United Kingdom: Stopped, after £500.00',
  ]);
});

test('leaves out small samples, and a fall that chance explains', () => {
  expect(
    changesOf(row('GB', 'Wales', [900_000, 2, 4], [100, 19]), row('FR', null, [1000, 18, 2], [1000, 20])),
  ).toEqual([]);
});

test('names a country whose regions are each too small to tell', () => {
  const regions = ['Wales', 'Scotland'].map((region) => row('GB', region, [100, 5, 10], [100, 15]));
  expect(changesOf(...regions)).toEqual(['United Kingdom: Success 33.3%, down 66.7 points']);
});

test('says a row as a sentence', () => {
  const [trading, failing] = countriesOf(
    row('GB', null, [1000, 3, 1, 100], [800, 2]),
    row('NA', null, [0, 0, 2]),
  );
  expect(rowSentence(trading.name, trading.figures, 'GBP')).toBe(
    'United Kingdom: £10.00 from 3 payments, 100.0% of the total. Up 25.0% on the previous period. Success rate 75.0%. Average payment £3.33, refund rate 10.0%. Refunded £1.00, revenue £9.00. Small sample.',
  );
  expect(rowSentence(failing.name, failing.figures, 'GBP')).toBe(
    'Namibia: no captured payments. Success rate 0.0%. Small sample.',
  );
});

test('the CSV has exact decimals, keeps formulas as text and negative numbers as numbers', () => {
  const rows = [row('KW', '=1+1', [1005, 1], [2010, 1], 'KWD'), row('KW', '-2+3, "É"', [0, 0, 1], [], 'KWD')];
  const covered = { currency: 'KWD', source: ['pos'], dates };
  expect(geographyFileName('matching ../Île', covered)).toBe(
    'geography-matching-Ile-pos-KWD-2026-07-02-to-2026-07-02.csv',
  );
  const csv = geographyCsv(breakDown(rows, 'KWD').countries, covered);
  const [headings, ...lines] = csv.split('\r\n');
  const scope = 'POS,2026-07-02 00:00,2026-07-02 14:00,Europe/London';
  const before = '2026-07-01 00:00,2026-07-01 14:00';
  expect(headings).toMatch(/^\ufeffCountry,Region,Currency,Volume,/);
  expect(lines).toEqual([
    `Kuwait,"'=1+1",KWD,1.005,100.0,1,0,1.005,100.0,0.000,0.0,2.010,-50.0,0.0,Yes,${scope},1.005,${before}`,
    `Kuwait,"'-2+3, ""É""",KWD,0.000,0.0,0,1,,0.0,0.000,,0.000,,,Yes,${scope},0.000,${before}`,
  ]);
});
