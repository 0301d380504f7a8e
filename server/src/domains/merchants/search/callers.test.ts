// Names as callers say them, on the server, in a picker and in the app's offline search.
import { readSearch, searcherOf } from '@payments-admin/contract';
import { describe, expect, test } from 'vitest';
import { startConsole } from '../../../../test/console';
import { aMerchant, minutesAgo } from '../../../../test/records';
import { matchingMerchantIds } from './matching-merchants';

const { context, ingest, signIn } = await startConsole();
const [admin, refunder] = [await signIn(), await signIn(['payments.refund'])];

// prettier-ignore
const NAMES = ['North Shore Cycles', 'Patisserie Lune', '4 Seasons', 'Seven Stars', 'Forever 21', 'Twenty Two Yards', '1st Choice',
  'Gym 365', 'St Anne Flowers', 'Saint Luke Dental', 'Mr Whippy', 'Mister Minit', 'Dr Fixit', "Rock'n'Roll Diner", "Fish 'n' Chips",
  'Salt & Stone', 'ПЕКАРНЯ', 'Хлебный Дом', 'Φούρνος Βενέτης', 'Kwik Kleen', 'Nite Fone', 'Øl og Brød', 'Blåbær Gården',
  'Moeller Oel', 'Zanzibar Imports', 'Corner Coffee Shop', 'Village Coffee Shop', 'Station Coffee Shop', 'Garden Coffee Shop',
  'Market Coffee Shop', 'Castle Coffee Shop', 'Bridge Coffee Shop', 'Tower Coffee Shop', 'Abbey Coffee Shop', 'Mill Coffee Shop',
  'The Trading Post', 'Mount Royal', 'Mounty Royale', 'Mount Loyal', 'Mt Royal', 'Era', 'Physiotherapy', 'B&Q', 'Point S'];
const BAKERIES = [
  { id: 'hb_1', region: 'Scotland' },
  { id: 'hb_2', country: 'IE' },
  { id: 'hb_3', region: 'Wales', status: 'suspended' },
  { id: 'hb_5', region: 'Northern Ireland' },
].map((fields) => ({ tradingName: 'Harbour Bakery', ...fields }));
await ingest(
  'merchants',
  [...BAKERIES, ...NAMES.map((tradingName) => ({ tradingName }))].map((fields, index) =>
    aMerchant({
      legalName: `${fields.tradingName} Ltd`,
      email: 'x@y.test',
      createdAt: minutesAgo(900 - index),
      ...fields,
    }),
  ),
);

const itemsAt = async (path, q, as) => (await as.read(`${path}?q=${encodeURIComponent(q)}`)).items;
const searchOffline = searcherOf((await admin.read('/merchants?limit=100')).items);

describe.each([
  ['the list', (q) => itemsAt('/merchants', q, admin)],
  ['a picker', (q) => itemsAt('/merchant-options', q, refunder)],
  ['offline', async (q) => searchOffline(readSearch(q))],
])('%s', (_, search) => {
  const names = async (q) => (await search(q)).map(({ tradingName, name }) => tradingName ?? name);

  test.each([
    ['pattiss', 'Patisserie Lune'],
    ['harbourbakry', 'Harbour Bakery'],
    ['four seasons', '4 Seasons'],
    ['7 stars', 'Seven Stars'],
    ['forever twenty-one', 'Forever 21'],
    ['22 yards', 'Twenty Two Yards'],
    ['first choice', '1st Choice'],
    ['gym three sixty five', 'Gym 365'],
    ['gym three hundred and sixty five', 'Gym 365'],
    ['saint anne', 'St Anne Flowers'],
    ['St. Luke', 'Saint Luke Dental'],
    ['mister whippy', 'Mr Whippy'],
    ['mr minit', 'Mister Minit'],
    ['doctor fixit', 'Dr Fixit'],
    ['rock and roll diner', "Rock'n'Roll Diner"],
    ['fish and chips', "Fish 'n' Chips"],
    ...["salt 'n' stone", 'salt’n’stone', "salt'n stone"].map((q) => [q, 'Salt & Stone']),
    ...['pekarnya', 'pekarnia', 'pekarnja', 'pekar'].map((q) => [q, 'ПЕКАРНЯ']),
    ...['khlebnyy dom', 'hlebny dom'].map((q) => [q, 'Хлебный Дом']),
    ['fournos venetis', 'Φούρνος Βενέτης'],
    ['quick clean', 'Kwik Kleen'],
    ['night phone', 'Nite Fone'],
    ['oel og broed', 'Øl og Brød'],
    ['blaabaer gaarden', 'Blåbær Gården'],
    ['Møller Øl', 'Moeller Oel'],
  ])('%j finds %s by all its words', async (q, name) => {
    expect((await names(q))[0]).toBe(name);
    expect((await search(q))[0].match).toEqual({ field: 'tradingName', kind: 'typo' });
  });

  test.each([
    ['harbour bakery shop', 'Harbour Bakery', ['shop']],
    ['The harbour bakery', 'Harbour Bakery', ['The']],
    ['north shore trading', 'North Shore Cycles', ['trading']],
    ['the harbor bakrey, Café', 'Harbour Bakery', ['the', 'Café']],
    ['b&q store', 'B&Q', ['store']],
    ['zanzibar coffee shop', 'Zanzibar Imports', ['coffee', 'shop']],
  ])('%j finds %s without %j', async (q, name, missing) => {
    expect((await names(q))[0]).toBe(name);
    expect((await search(q))[0].match).toEqual({ field: 'tradingName', kind: 'partial', missing });
  });

  test.each([
    ['harbour bakery scotland', 'hb_1'],
    ['scotland harbour', 'hb_1'],
    ['harbour bakery ireland', 'hb_2'],
    ['harbour bakery northern ireland', 'hb_5'],
    ['harbor bakrey scotland', 'hb_1'],
    ['the harbour bakery in scotland', 'hb_1'],
  ])('%j puts the one in that place first', async (q, id) => {
    expect((await search(q))[0].id).toBe(id);
  });

  test.each([
    'the qqqq zzzz ltd',
    'qqqq limted',
    'qqqq S.A.',
    'qqqq b.v.',
    '+44 21',
    'harbour@qqqq',
    'scotland',
    'united kingdom',
    'scotland ltd',
    'harbour hb_4',
    'harbour 07400 123457',
    'harbour.test',
    'harbour@y.test',
  ])('%j finds nothing', async (q) => expect(await names(q)).toEqual([]));

  test('a chance match does not hide the name that a filler was put before', async () => {
    expect(await names('the era')).toEqual(['Physiotherapy', 'Era']);
    expect((await search('the era'))[1].match).toMatchObject({ kind: 'partial', missing: ['the'] });
  });

  test('a looser match comes after every closer one, though it is newer', async () => {
    expect(await names('mount royal')).toEqual(['Mount Royal', 'Mounty Royale', 'Mount Loyal', 'Mt Royal']);
  });
});

test('a filter that hides the match brings no partial ones in its place', async () => {
  expect(await admin.read('/merchants?q=harbour+bakery+wales&status=active')).toMatchObject({
    items: [],
    hiddenByFilters: 1,
  });
});

test('another list’s search leaves out only fillers', async () => {
  expect(await matchingMerchantIds(context, { permissions: [] }, 'the harbour bakery')).toHaveLength(4);
  expect(await matchingMerchantIds(context, { permissions: [] }, 'harbour bakery shop')).toEqual([]);
});

test('a team member whose name only sounds like the words hides no merchant', async () => {
  await ingest('team-members', {
    id: 'usr',
    merchantId: 'hb_1',
    name: 'Sansibar Kitchin',
    email: 'a@y.test',
    role: 'Owner',
    updatedAt: minutesAgo(1),
  });
  expect((await itemsAt('/merchants', 'zanzibar kitchen', admin))[0]).toMatchObject({
    tradingName: 'Zanzibar Imports',
    match: { missing: ['kitchen'] },
  });
});
