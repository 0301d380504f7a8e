import { expect, test } from 'vitest';
import { refusal, startConsole } from '../../../../test/console';
import { aCase, aMerchant, aPaymentSetup, minutesAgo } from '../../../../test/records';

const { addMerchant, ingest, signIn } = await startConsole();
const admin = await signIn();

const search = (query) => admin.read(`/merchants?${new URLSearchParams(query)}`);
const idsFor = async (q, filters) => (await search({ q, ...filters })).items.map(({ id }) => id);
const aMember = (id, merchantId, name, age) => ({
  ...{ id, merchantId, name, email: `${id}@team.example`, role: 'Owner' },
  updatedAt: minutesAgo(age),
});

test('a created merchant is found at once, and an edit replaces its name', async () => {
  const form = {
    tradingName: 'Quill',
    legalName: 'QQ',
    email: 'a@q.example',
    phone: '07400 123456',
    country: 'GB',
  };
  await admin.post('/merchants/created', form);
  expect(await idsFor('quill')).toEqual(['created']);

  await admin.patch('/merchants/created', { version: 1, tradingName: 'Parchment' });
  expect(await idsFor('parchmnet')).toEqual(['created']);
  expect(await idsFor('quill')).toEqual([]);
});

test('filters and counts follow a suspension and a KYC case', async () => {
  const id = await addMerchant({ tradingName: 'Vellum', country: 'NZ' });
  await admin.post(`/merchants/${id}/suspend`, { reason: 'Chargebacks are rising' });
  await ingest('compliance-cases', aCase({ merchantId: id, kind: 'kyc' }));

  expect(await idsFor('vellum', { status: 'suspended', kyc: 'submitted' })).toEqual([id]);
  expect(await search({ q: 'vellum', status: 'active' })).toMatchObject({ total: 0, hiddenByFilters: 1 });
  const { facets } = await search({ country: 'NZ' });
  expect([facets.status, facets.kyc]).toEqual([{ suspended: 1 }, { submitted: 1 }]);
});

test('a member who moves or is removed stops matching, and a late record does not bring them back', async () => {
  const [first, second] = [await addMerchant(), await addMerchant()];
  await ingest('team-members', aMember('usr_1', first, 'Odalys Brandt', 50));
  expect(await idsFor('odalys')).toEqual([first]);
  await ingest('team-members', aMember('usr_1', second, 'Odalys Brandt', 40));
  expect(await idsFor('odalys')).toEqual([second]);

  await ingest('team-members', { id: 'usr_1', removed: true, updatedAt: minutesAgo(20) });
  expect(await ingest('team-members', aMember('usr_1', first, 'Odalys Brandt', 30))).toEqual({
    written: 0,
    skipped: 1,
  });
  expect(await idsFor('odalys')).toEqual([]);
});

test('writers that race on one merchant lose none of each other’s changes', async () => {
  const id = await addMerchant();
  await Promise.all([
    ingest('merchants', aMerchant({ id, tradingName: 'Zephyr', updatedAt: minutesAgo(1) })),
    ingest('payment-setups', aPaymentSetup({ merchantId: id, processorAccountId: 'acct_raced' })),
    ...['Ximena', 'Yusuf', 'Wanjiru'].map((name) => ingest('team-members', aMember(name, id, name, 1))),
  ]);
  expect(await idsFor('zephyr ximena yusuf wanjiru')).toEqual([id]);
  expect(await idsFor('acct_raced')).toEqual([id]);
});

test('paging through ties neither repeats nor skips, while inserts take the matches past the cap', async () => {
  const names = ['Tide', 'Low Tide', 'Tideway', 'Riptide', 'Tyde'];
  const batch = (length) =>
    Array.from({ length }, (_, index) => aMerchant({ tradingName: names[index % 5] }));
  const before = batch(950);
  await ingest('merchants', before);

  const seen = [];
  for (let cursor = ''; cursor !== null;) {
    const [page] = await Promise.all([
      search({ q: 'tide', limit: 100, cursor }),
      ingest('merchants', batch(15)),
    ]);
    seen.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  }
  expect(new Set(seen).size).toBe(seen.length);
  expect(seen).toEqual(expect.arrayContaining(before.map(({ id }) => id)));
}, 60_000);

test('refuses a cursor of another list, and text past 200 characters', async () => {
  await ingest('merchants', [aMerchant(), aMerchant()]);
  const { nextCursor } = await search({ limit: 1 });
  expect(await admin.get(`/merchants?q=tide&cursor=${nextCursor}`)).toMatchObject(
    refusal(400, 'bad_request'),
  );
  expect(await admin.get(`/merchants?q=${'a'.repeat(201)}`)).toMatchObject(refusal(422, 'invalid'));
});
