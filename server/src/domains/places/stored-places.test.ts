import { describe, expect, test } from 'vitest';
import { startConsole } from '../../../test/console';
import { POSTGRES_URL, restoreRelease } from '../../../test/databases';
import { aPayment } from '../../../test/records';

const placesIn = async (admin, currency) =>
  (await admin.read(`/analytics/geo?period=30d&currency=${currency}`)).rows
    .map(({ country, region, txCount }) => `${country} ${region} ${txCount}`)
    .sort();
const idsAt = async (admin, filter) =>
  (await admin.read(`/transactions?${filter}`)).items.map(({ id }) => id).sort();

describe('ingested payments', async () => {
  const { ingest, addMerchant, signIn } = await startConsole();
  const admin = await signIn();
  const merchantId = await addMerchant({ country: 'Scotland', region: 'fife' });
  const sent = {
    kent: ['GB', 'Kent'],
    england: ['England', null],
    cymru: ['826', 'Cymru'],
    home: ['GB', null],
    bayern: ['Deutschland', 'Bayern'],
    bavaria: ['DE', 'Bavaria'],
    lower: ['GB', 'yorkshire'],
    upper: ['GB', 'YORKSHIRE'],
  };
  await ingest(
    'transactions',
    ...Object.entries(sent).map(([id, [country, region]]) => aPayment({ id, merchantId, country, region })),
  );

  test('make one row for each place, and keep what was sent', async () => {
    expect(await placesIn(admin, 'GBP')).toEqual([
      'DE Bavaria 2',
      'GB England 2',
      'GB Scotland 1',
      'GB Wales 1',
      'GB Yorkshire 2',
    ]);
    expect(await admin.read('/transactions/kent')).toMatchObject({
      region: 'England',
      sentCountry: null,
      sentRegion: 'Kent',
    });
    expect(await admin.read('/transactions/england')).toMatchObject({
      sentCountry: 'England',
      sentRegion: null,
    });
    expect(await admin.read(`/merchants/${merchantId}`)).toMatchObject({ country: 'GB', region: 'Fife' });
  });

  test.each([
    ['country=DE&region=Bayern', 'bavaria bayern'],
    ['region=de-by', 'bavaria bayern'],
    ['country=GB&region=Kent', 'england kent'],
    ['country=Wales,Germany', 'bavaria bayern cymru'],
    ['region=yorkSHIRE', 'lower upper'],
  ])('are found by %s', async (filter, ids) => {
    expect(await idsAt(admin, filter)).toEqual(ids.split(' '));
  });

  test('lend their names to an old link', async () => {
    const { items } = await admin.read('/places?country=uk&region=Kent');
    expect(items).toEqual([{ country: 'GB', region: 'England' }]);
  });
});

const RELEASED_ROWS = /* sql */ `
  update merchants set country = 'DE', region = 'Bayern';
  insert into transactions (id, country, region, merchant_id, source, amount_minor, currency, outcome, created_at)
  select *, 'kept', 'pos', 100, 'EUR', 'succeeded', '2026-07-14T12:00Z'
  from (values ('bayern', 'DE', 'Bayern'), ('bavaria', 'DE', 'Bavaria'), ('kent', 'GB', 'Kent'),
    ('bristol', 'GB', 'Bristol, City of'), ('lower', null, 'yorkshire'), ('upper', null, 'Yorkshire'),
    ('nowhere', 'FR', null)) as made`;

describe.skipIf(!POSTGRES_URL)('the places that release 0.1.0 stored', async () => {
  const server =
    POSTGRES_URL && (await startConsole({ databaseUrl: await restoreRelease('0.1.0', RELEASED_ROWS) }));

  test('are read anew, with their old names kept', async () => {
    const admin = await server.signIn();
    expect(await placesIn(admin, 'EUR')).toEqual([
      'DE Bavaria 2',
      'FR null 1',
      'GB England 2',
      'null Yorkshire 2',
    ]);
    expect(await idsAt(admin, 'country=DE&region=Bayern')).toEqual(['bavaria', 'bayern']);
    expect(await admin.read('/transactions/kent')).toMatchObject({ region: 'England', sentRegion: 'Kent' });
    expect(await admin.read('/merchants/kept')).toMatchObject({ region: 'Bavaria', version: 1 });
  });
});
