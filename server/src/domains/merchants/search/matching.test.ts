import { expect, test } from 'vitest';
import { startConsole } from '../../../../test/console';
import { aMerchant, aPaymentSetup, minutesAgo } from '../../../../test/records';

const { ingest, signIn } = await startConsole();
const admin = await signIn();

const named = (tradingName, fields) =>
  aMerchant({ tradingName, legalName: tradingName, email: 'x@y.test', ...fields });

// prettier-ignore
await ingest('merchants', [
  ...['Crêperie Noël', 'Łódź Bikes', 'Straße 9', 'ПЕКАРНЯ №1', "Nia's Deli", 'Smith & Sons Ltd', 'H&M', 'Fernhill',
    '東京ラーメン', 'Harbour Bakery', '100% Juice', 'Plan B', 'Luigi 🍕', 'A_B Tests', 'Axb Audio', 'Ταβέρνα Οδυσσέας',
    'مَطعم أحمد', 'चाय वाला', 'Smørrebrød', 'Chocolaterie', 'Cat Cafe', 'Unit 4471', 'Bar@St.James'].map((name) => named(name)),
  named('Blue Fern', { legalName: 'BF Holdings' }),
  named('Zoe Prints', { id: 'mer_Zx81Qk', email: 'jo@zoe.example', phone: '07400 123456' }),
  named('Ops Desk', { email: 'ops+uk@zoe.example' }),
  named('Roma', { country: 'IT', phone: '+39 06 6982 0001' }),
  named('Volga', { country: 'RU', phone: '+7 912 345 67 89' }),
  named('Pampa', { country: 'AR', phone: '+54 9 11 2345 6780' }),
  named('Duna', { country: 'HU', phone: '+36 20 765 4321' }),
  named('Potomac', { country: 'US', phone: '+1 202 555 0143' }),
]);
await ingest(
  'payment-setups',
  aPaymentSetup({ merchantId: 'mer_Zx81Qk', processorAccountId: 'acct_1Nv0FG' }),
);
await ingest('team-members', {
  id: 'usr_1',
  merchantId: 'mer_Zx81Qk',
  name: 'Priya Ramanathan',
  email: 'priya@post.example',
  role: 'Owner',
  updatedAt: minutesAgo(5),
});

const search = async (q, path = '/merchants', as = admin) =>
  (await as.read(`${path}?q=${encodeURIComponent(q)}`)).items;
const names = async (q) => (await search(q)).map(({ tradingName }) => tradingName);

test.each([
  ['creperie noel', 'Crêperie Noël', 'tradingName', 'exact'],
  ['NOËL crêperie', 'Crêperie Noël', 'tradingName', 'word'],
  ['lodz', 'Łódź Bikes', 'tradingName', 'word'],
  ['strasse', 'Straße 9', 'tradingName', 'word'],
  ['пекарня', 'ПЕКАРНЯ №1', 'tradingName', 'word'],
  ['ΟΔΥΣΣΕΑΣ', 'Ταβέρνα Οδυσσέας', 'tradingName', 'word'],
  ['مطعم احمد', 'مَطعم أحمد', 'tradingName', 'exact'],
  ['चाय', 'चाय वाला', 'tradingName', 'word'],
  ['smorrebrod', 'Smørrebrød', 'tradingName', 'exact'],
  ['nias deli', "Nia's Deli", 'tradingName', 'exact'],
  ['Nia’s', "Nia's Deli", 'tradingName', 'word'],
  ['smith and sons limited', 'Smith & Sons Ltd', 'tradingName', 'exact'],
  ['sons limi', 'Smith & Sons Ltd', 'tradingName', 'prefix'],
  ['bluefern', 'Blue Fern', 'tradingName', 'exact'],
  ['bluef', 'Blue Fern', 'tradingName', 'prefix'],
  ['h and m', 'H&M', 'tradingName', 'exact'],
  ['blu fe', 'Blue Fern', 'tradingName', 'prefix'],
  ['ernhil', 'Fernhill', 'tradingName', 'substring'],
  ['b', 'Blue Fern', 'tradingName', 'prefix'],
  ['東京', '東京ラーメン', 'tradingName', 'prefix'],
  ['京', '東京ラーメン', 'tradingName', 'substring'],
  ['ﾗｰﾒﾝ', '東京ラーメン', 'tradingName', 'substring'],
  ['fern holdings', 'Blue Fern', 'legalName', 'word'],
  ['harbor bakrey', 'Harbour Bakery', 'tradingName', 'typo'],
  ['пекраня', 'ПЕКАРНЯ №1', 'tradingName', 'typo'],
  ['chokolatrie', 'Chocolaterie', 'tradingName', 'typo'],
  ...['07400 123456', '+44 (0)7400-123456', '0044 7400 123456', '447400123456', '+44 07400 123456']
    .concat('tel:+447400123456', 'call me on 07400 123456, thanks', '\u202a+44 7400 123456\u202c')
    .concat('Tel.07400 123456', '電話０７４００ー１２３４５６', '07400−123456', '०७४०० १२३४५६', '۰۷۴۰۰۱۲۳۴۵۶')
    .map((q) => [q, 'Zoe Prints', 'phone', 'exact']),
  ['123456', 'Zoe Prints', 'phone', 'substring'],
  ['06 6982 0001', 'Roma', 'phone', 'exact'],
  ['8 (912) 345-67-89', 'Volga', 'phone', 'exact'],
  ['011 15-2345-6780', 'Pampa', 'phone', 'exact'],
  ['06 20 765 4321', 'Duna', 'phone', 'exact'],
  ['(202) 555-0143', 'Potomac', 'phone', 'exact'],
  ['OPS+uk@zoe.example', 'Ops Desk', 'email', 'exact'],
  ...['Jo <jo@zoe.example>', 'mailto:jo@zoe.example?subject=Hi', 'write to jo@zoe.example.'].map((q) => [
    q,
    'Zoe Prints',
    'email',
    'exact',
  ]),
  ['メールはjo@zoe.exampleです。', 'Zoe Prints', 'email', 'exact'],
  ['From: nobody@else.example Cc: jo@zoe.example', 'Zoe Prints', 'email', 'exact'],
  ['bar@st.james', 'Bar@St.James', 'tradingName', 'exact'],
  ...[
    'Merchant ID: mer_Zx81Qk',
    'mer_Zx81Qk.',
    'https://admin.example/merchants/mer_Zx81Qk?tab=team',
    '{"id":"mer_Zx81Qk"}',
  ].map((q) => [q, 'Zoe Prints', 'id', 'exact']),
  ['payout failed for acct_1Nv0FG', 'Zoe Prints', 'processorAccountId', 'exact'],
  ['jo@zo', 'Zoe Prints', 'email', 'prefix'],
  [' MER_ZX81QK\n', 'Zoe Prints', 'id', 'exact'],
  ['mer_zx', 'Zoe Prints', 'id', 'prefix'],
  ['acct_1nv0fg', 'Zoe Prints', 'processorAccountId', 'exact'],
  ['priya raman', 'Zoe Prints', 'teamMemberName', 'prefix'],
  ['prints priya', 'Zoe Prints', 'teamMemberName', 'word'],
  ['priya@post.example', 'Zoe Prints', 'teamMemberEmail', 'exact'],
])('%j finds %s first, by its %s (%s)', async (q, tradingName, field, kind) => {
  expect((await search(q))[0]).toMatchObject({ tradingName, match: { field, kind } });
});

test('a match that is not a name comes with its text', async () => {
  expect((await search('ramanathan'))[0].match.text).toBe('Priya Ramanathan');
});

test.each([
  ['@zoe.example', ['Ops Desk', 'Zoe Prints']],
  ['https://www.zoe.example/shop', ['Ops Desk', 'Zoe Prints']],
  ['%', ['100% Juice']],
  ['a_b', ['A_B Tests']],
  ['🍕', ['Luigi 🍕']],
  ...['\\', "'", '\0', '_', '%%%%x', '😀', '...', '@', "' or 1=1 --", 'z'.repeat(200)].map((q) => [q, []]),
  // Too short for a slip, too short for two, and a wrong digit in a name, an ID and a number.
  ...['cut', 'barbeur', '4472', 'mer_Zx82Qk', '07400 123457'].map((q) => [q, []]),
])('%j finds exactly %j', async (q, expected) => {
  expect((await names(q)).sort()).toEqual(expected);
});

test('ranks an ID, a whole name, whole words, prefixes, substrings, then slips', async () => {
  const inOrder = ['Its ID', 'Moss', 'Green Moss', 'Mossley', 'Kosmoss Toys', 'Moos Dairy'];
  await ingest(
    'merchants',
    inOrder.map((name, index) => named(name, index === 0 && { id: 'moss' })),
  );
  expect(await names('moss')).toEqual(inOrder);
});

test.each([
  ['a whole name', 'quince', ['Quince'], ['Jam', 'Quince']],
  ['words', 'walnut', ['Old Walnut Tree'], ['Jam', 'Walnut Holdings']],
  ['word starts', 'damso', ['Old Damson Tree'], ['Jam', 'Damson Holdings']],
  ['inner pieces', 'edla', ['Old Medlar Tree'], ['Jam', 'Medlar Holdings']],
  ['slips', 'mulbery', ['Old Mulberry Tree'], ['Jam', 'Mulberry Holdings']],
  ['words, with none left over', 'elm ash', ['Ash Elm'], ['Elm Ash Yard']],
  ['word starts, with none left over', 'lar bee', ['Larch Beech'], ['Larch Beech Yard']],
  ['inner pieces, with none left over', 'illo azel', ['Willow Hazel'], ['Willow Hazel Yard']],
  ['slips, with none left over', 'cedra mapel', ['Cedar Maple'], ['Cedar Maple Yard']],
  ['one slip against two', 'rowan aldre', ['Rowan Alder'], ['Roman Alder']],
])('a trading name beats a newer merchant on %s', async (_, q, ...merchants) => {
  for (const [name, legalName = name] of merchants) await ingest('merchants', named(name, { legalName }));
  expect(await names(q)).toEqual(merchants.map(([name]) => name));
});

test('the end of a number beats its start and its middle', async () => {
  const phones = { End: '+447400007911', Start: '+447911123000', Middle: '+447400791100' };
  for (const [name, phone] of Object.entries(phones)) await ingest('merchants', named(name, { phone }));
  expect(await names('7911')).toEqual(Object.keys(phones));
});

test('a picker matches only names and IDs for an admin without the merchants permission', async () => {
  const refunder = await signIn(['payments.refund']);
  const pick = (q, as) => search(q, '/merchant-options', as);
  expect(await pick('zoe prnts', refunder)).toEqual([
    { id: 'mer_Zx81Qk', name: 'Zoe Prints', country: 'GB', match: { field: 'tradingName', kind: 'typo' } },
  ]);
  expect(await pick('mer_zx8', refunder)).toHaveLength(1);
  for (const q of ['jo@zoe.example', '07400 123456', '0123456', 'see acct_1Nv0FG', 'priya', 'ramanatan']) {
    expect(await pick(q, refunder)).toEqual([]);
    expect(await pick(q, admin)).toHaveLength(1);
  }
});
