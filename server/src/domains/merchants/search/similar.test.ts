import { expect, test } from 'vitest';
import { startConsole } from '../../../../test/console';
import { aMerchant } from '../../../../test/records';

const { ingest, signIn } = await startConsole();
const admin = await signIn();

await ingest(
  'merchants',
  [
    { tradingName: 'The Old Harbour Bakery', email: 'jo@harbour.example', phone: '07400 123456' },
    { tradingName: 'Blue Fern', legalName: 'BF Holdings Ltd' },
    ...['Kwik Kleen', 'St Anne Flowers', 'Crêperie Noël', 'Unit_7', ...Array(5).fill('Costa')].map(
      (tradingName) => ({ tradingName }),
    ),
  ].map((fields) =>
    aMerchant({ legalName: `${fields.tradingName} Ltd`, email: 'x@y.test', phone: null, ...fields }),
  ),
);

const similarTo = async (form) =>
  (await admin.read(`/similar-merchants?${new URLSearchParams(form)}`)).items.map(
    ({ tradingName, shares }) => `${tradingName}: ${shares}`,
  );

test.each([
  ['old harbour bakery', 'The Old Harbour Bakery'],
  ...['BLUE FERN', 'The Blue Fern Limited', 'Bleu Fern', 'Bluefern', 'Fern Blue', 'Blue Fern Florists'].map(
    (name) => [name, 'Blue Fern'],
  ),
  ['BF Holdings Limited', 'Blue Fern'],
  ['Quick Clean', 'Kwik Kleen'],
  ['Saint Anne Flowers', 'St Anne Flowers'],
  ['St Anne', 'St Anne Flowers'],
  ['Creperie Noel', 'Crêperie Noël'],
  ['unit_7', 'Unit_7'],
])('%s is near %s, as either name', async (name, existing) => {
  expect(await similarTo({ tradingName: name })).toEqual([`${existing}: name`]);
  expect(await similarTo({ legalName: name })).toEqual([`${existing}: name`]);
});

test.each([
  {},
  ...['Blue', 'Blue Moon', 'Corner Bakery', 'The Ltd', '...'].map((tradingName) => ({ tradingName })),
  { email: 'al@harbour.example' },
  { phone: '07400 123457', country: 'GB' },
  { phone: '07400 123456', country: 'DE' },
])('%j is like nobody', async (form) => expect(await similarTo(form)).toEqual([]));

test('offers three at most, from the one with most in common, however the details are spelt', async () => {
  const form = {
    tradingName: 'Costa',
    email: ' JO@Harbour.example',
    phone: '(07400) 123-456',
    country: 'gb',
  };
  expect(await similarTo(form)).toEqual([
    'The Old Harbour Bakery: email,phone',
    'Costa: name',
    'Costa: name',
  ]);
});
