import { expect, test } from 'vitest';
import { refusal, startConsole } from '../../../../test/console';
import { aPayment, daysAgo, minutesAgo } from '../../../../test/records';

const { db, platform, signIn, ingest, tryIngest, addMerchant, runJobs } = await startConsole();
const admin = await signIn(['merchants']);

const updatedAt = minutesAgo(60);
const historyOf = async (id) => (await admin.read(`/audit?targetId=${id}`)).items;
const commandsFor = (type, id) => platform.received(type).filter(({ data }) => data.merchantId === id);

test.each(['volume', 'fees', 'features', 'team', 'bank-account', 'subscription', 'mails', 'payment-links'])(
  'the %s of an unknown merchant is not found',
  async (part) => {
    expect(await admin.get(`/merchants/nobody/${part}`)).toMatchObject(refusal(404, 'not_found'));
  },
);

test('recent volume is the merchant’s captured payments of 30 days, by currency', async () => {
  const [merchantId, other] = [await addMerchant(), await addMerchant()];
  await ingest(
    'transactions',
    aPayment({ merchantId, amountMinor: 1000 }),
    aPayment({ merchantId, amountMinor: 250, createdAt: daysAgo(29) }),
    aPayment({ merchantId, amountMinor: 900, currency: 'JPY' }),
    aPayment({ merchantId, createdAt: daysAgo(30) }),
    aPayment({ merchantId, status: 'failed', currency: 'EUR' }),
    aPayment({ merchantId: other }),
  );
  const { items, ...overall } = await admin.read(`/merchants/${merchantId}/volume`);
  expect(overall).toMatchObject({ failedCount: 1, successRate: 75 });
  expect(items).toEqual([
    { currency: 'GBP', volumeMinor: 1250, txCount: 2 },
    { currency: 'JPY', volumeMinor: 900, txCount: 1 },
  ]);
});

test('fees are set, edited, audited and sent to the platform, and outlast an older record', async () => {
  const id = await addMerchant();
  const path = `/merchants/${id}/fees`;
  expect(await admin.read(path)).toBeNull();

  await admin.put(path, { percentBps: 175, fixedMinor: 20, version: null });
  await admin.put(path, { percentBps: 150, fixedMinor: 20, version: 1 });
  await ingest('fee-schedules', { merchantId: id, percentBps: 999, fixedMinor: 99, updatedAt });
  await runJobs();

  const fees = { merchantId: id, percentBps: 150, fixedMinor: 20, version: 2 };
  expect(await admin.read(path)).toEqual(fees);
  expect(commandsFor('fees.updated', id).map(({ data }) => data)).toContainEqual(
    expect.objectContaining(fees),
  );
  expect(await historyOf(id)).toMatchObject([
    { action: 'fees.platform_overruled' },
    { action: 'fees.update', changes: { percentBps: { before: 175, after: 150 } } },
    { action: 'fees.update', changes: { fixedMinor: { before: null, after: 20 } } },
  ]);
});

test.each([
  [{ percentBps: 10_001 }, 422],
  [{ percentBps: 1.5 }, 422],
  [{ fixedMinor: -1 }, 422],
  [{ version: 2 }, 409],
  [{ version: null }, 409],
])('a fee edit with %o changes nothing', async (fields, status) => {
  const id = await addMerchant();
  await ingest('fee-schedules', { merchantId: id, percentBps: 100, fixedMinor: 5, updatedAt });
  const edit = { percentBps: 200, fixedMinor: 10, version: 1, ...fields };

  expect(await admin.put(`/merchants/${id}/fees`, edit)).toMatchObject({ status });
  expect(await admin.read(`/merchants/${id}/fees`)).toMatchObject({ percentBps: 100, fixedMinor: 5 });
  expect(await historyOf(id)).toEqual([]);
});

test('a feature is switched once, for that merchant alone', async () => {
  const [id, other] = [await addMerchant(), await addMerchant()];
  const flag = { key: 'tipping', enabled: false, updatedAt };
  await ingest('feature-flags', { ...flag, merchantId: id }, { ...flag, merchantId: other });

  await admin.put(`/merchants/${id}/features/tipping`, { enabled: true });
  await admin.put(`/merchants/${id}/features/tipping`, { enabled: true });
  await ingest('feature-flags', { ...flag, merchantId: id, updatedAt: minutesAgo(5) });
  await runJobs();

  expect((await admin.read(`/merchants/${id}/features`)).items).toMatchObject([{ enabled: true }]);
  expect((await admin.read(`/merchants/${other}/features`)).items).toMatchObject([{ enabled: false }]);
  expect(commandsFor('feature.updated', id)).toMatchObject([{ data: { key: 'tipping', enabled: true } }]);
  expect(await historyOf(id)).toMatchObject([
    { action: 'feature.platform_overruled' },
    { changes: { tipping: { before: false, after: true } } },
  ]);
  expect(await admin.put(`/merchants/${id}/features/unheard_of`, { enabled: true })).toMatchObject(
    refusal(404, 'not_found'),
  );
});

test('the team is listed by name', async () => {
  const merchantId = await addMerchant();
  const member = (name) => ({
    id: name,
    merchantId,
    name,
    email: `${name}@x.example`,
    role: 'staff',
    updatedAt,
  });
  await ingest('team-members', member('Zoe'), member('Amir'));
  expect((await admin.read(`/merchants/${merchantId}/team`)).items).toMatchObject([
    { name: 'Amir' },
    { name: 'Zoe' },
  ]);
});

const anAccount = (fields) => ({
  holderName: 'Harbour Bakery Ltd',
  maskedNumber: '****6819',
  sortOrRouting: '60-16-13',
  verified: true,
  updatedAt,
  ...fields,
});

test.each([
  ['31926819', '••••6819'],
  ['gb29 nwbk 6016 1331 9268 19', '••••6819'],
  ['3192-68-19', '••••6819'],
  ['31.92.68/19', '••••6819'],
  ['****6819', '••••6819'],
  ['******19', '••••19'],
  ['3192****', '••••'],
])('the bank number %s is stored as %s', async (sent, stored) => {
  const merchantId = await addMerchant();
  await ingest('bank-accounts', anAccount({ merchantId, maskedNumber: sent, accountNumber: '31926819' }));

  const row = await db.selectFrom('bankAccounts').selectAll().where('merchantId', '=', merchantId).execute();
  expect(JSON.stringify(row)).not.toContain('3192');
  expect(await admin.read(`/merchants/${merchantId}/bank-account`)).toMatchObject({ maskedNumber: stored });
});

test('an account number cannot come in beside the sort code', async () => {
  const account = anAccount({ merchantId: await addMerchant(), sortOrRouting: '60-16-13 31926819' });
  const { body } = await tryIngest('bank-accounts', account);
  expect(body.fields).toHaveProperty(['records.0.sortOrRouting']);
  expect(JSON.stringify(body)).not.toContain('31926819');
});
