import currencyData from 'cldr-core/supplemental/currencyData.json';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { INGEST_KEY, refusal, startConsole } from '../../../test/console';
import { aPayment, minutesAgo, uniqueId } from '../../../test/records';

const { client, signIn, ingest, tryIngest, addMerchant } = await startConsole();
const admin = await signIn();
const merchantId = await addMerchant();

const payment = (fields) => aPayment({ merchantId, ...fields });
const stored = ({ id }) => admin.get(`/transactions/${id}`);

test.each([
  [{ amountMinor: 0 }, 'amountMinor'],
  [{ amountMinor: 10 ** 13 }, 'amountMinor'],
  [{ currency: 'POUNDS' }, 'currency'],
  [{ id: 'has space' }, 'id'],
  [{ createdAt: '15/07/2026' }, 'createdAt'],
  [{ createdAt: '2026-07-15T10:00:00' }, 'createdAt'],
  [{ region: 'Nul\0' }, 'region'],
  [{ merchantId: 'missing' }, 'merchantId'],
  [{ updatedAt: minutesAgo(-6) }, 'updatedAt'],
  [{ createdAt: minutesAgo(-6) }, 'createdAt'],
  [{ events: [{ type: 'captured', at: minutesAgo(-6) }] }, 'events.0.at'],
])('a batch with %j is refused whole, naming the record and field', async (fields, field) => {
  const good = payment();
  const { status, body } = await tryIngest('transactions', good, payment(fields));
  expect([status, Object.keys(body.fields)]).toEqual([422, [`records.1.${field}`]]);
  expect((await stored(good)).status).toBe(404);
});

test.each([
  '2026-07-15T10:00:00+0100',
  '2026-07-15 10:00:00.000+01',
  '2026-07-15T14:30+05:30',
  ' 2026-07-15t09:00z',
])('the time %j is read', async (createdAt) => {
  const record = payment({ createdAt });
  await ingest('transactions', record);
  expect((await stored(record)).body.createdAt).toBe('2026-07-15T09:00:00.000Z');
});

test('one refusal names problems of every kind', async () => {
  const faults = [{ amountMinor: 0 }, { merchantId: 'missing' }, { updatedAt: minutesAgo(-6) }];
  const { body } = await tryIngest('transactions', faults.map(payment), 'no record');
  expect(Object.keys(body.fields).sort()).toEqual([
    'records.0.amountMinor',
    'records.1.merchantId',
    'records.2.updatedAt',
    'records.3',
  ]);
});

test('a batch that is too long, unreadable or for no resource is refused', async () => {
  const platform = client(INGEST_KEY);
  expect(await tryIngest('transactions', Array(5001).fill({}))).toMatchObject(refusal(413, 'too_large'));
  expect(
    await platform.post('/ingest/plans', '{"records', { 'content-type': 'application/json' }),
  ).toMatchObject(refusal(400, 'bad_request'));
  expect(await tryIngest('unicorns')).toMatchObject(refusal(404, 'not_found'));
  expect(await ingest('plans')).toEqual({ written: 0, skipped: 0 });
});

test('a record with the same time is skipped, unless it settles a pending payment', async () => {
  const pending = payment({ status: 'pending' });
  expect(await ingest('transactions', pending, pending)).toEqual({ written: 1, skipped: 1 });
  expect(await ingest('transactions', { ...pending, status: 'succeeded' })).toEqual({
    written: 1,
    skipped: 0,
  });
  expect(await ingest('transactions', { ...pending, status: 'failed' })).toEqual({ written: 0, skipped: 1 });
  expect((await stored(pending)).body.status).toBe('succeeded');
});

test('the latest version wins, however versions are ordered, repeated and batched', async () => {
  const batchesOfAges = fc.array(fc.array(fc.integer({ min: 1, max: 6 }), { minLength: 1, maxLength: 4 }), {
    minLength: 1,
    maxLength: 4,
  });
  await fc.assert(
    fc.asyncProperty(batchesOfAges, async (batches) => {
      const id = uniqueId('txn');
      const version = (age) => payment({ id, amountMinor: age, updatedAt: minutesAgo(age) });
      await Promise.all(batches.map((ages) => ingest('transactions', ages.map(version))));
      expect((await stored({ id })).body.amountMinor).toBe(Math.min(...batches.flat()));
    }),
    { seed: 3, numRuns: 20 },
  );
});

test("a payment's events accumulate without repeats", async () => {
  const [authorised, captured] = ['authorised', 'captured'].map((type, index) => ({
    type,
    at: minutesAgo(50 - index),
    detail: '',
  }));
  const first = payment({ events: [authorised] });
  await ingest('transactions', first);
  await ingest('transactions', { ...first, events: [captured, authorised], updatedAt: minutesAgo(1) });
  expect((await stored(first)).body.timeline.map(({ type }) => type)).toEqual([
    'created',
    'authorised',
    'captured',
  ]);
});

test('the reply names the fields that the resource does not have', async () => {
  const events = [{ type: 'captured', at: minutesAgo(5), details: 'Chip' }];
  expect(await ingest('transactions', payment({ isvFee: 12 }), payment({ isvFee: 3, events }))).toEqual({
    written: 2,
    skipped: 0,
    ignoredFields: ['events.details', 'isvFee'],
  });
});

test('nothing can have happened in the future, but something can be due then', async () => {
  const [future, updatedAt] = ['2099-01-01T00:00:00Z', minutesAgo(1)];
  const device = { serial: 'T1', merchantId, online: true, lastSeenAt: future, updatedAt };
  expect((await tryIngest('devices', device)).body.fields).toEqual({
    'records.0.lastSeenAt': 'Is more than five minutes in the future',
  });
  const coupon = { id: 'far', code: 'FAR', percentOff: 5, expiresAt: future, updatedAt };
  expect(await ingest('coupons', coupon)).toEqual({ written: 1, skipped: 0 });
});

test('every currency that a country uses today is taken', async () => {
  const current = Object.values(currencyData.supplemental.currencyData.region)
    .flat()
    .flatMap(Object.entries)
    .filter(([, { _to, _tender }]) => !_to && _tender !== 'false');
  const payments = current.map(([currency]) => payment({ currency }));
  expect((await ingest('transactions', payments)).written).toBe(current.length);
});
