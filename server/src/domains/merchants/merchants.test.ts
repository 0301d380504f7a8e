import { beforeEach, describe, expect, test } from 'vitest';
import { refusal, startConsole } from '../../../test/console';
import { aMerchant, aPayment, aPaymentSetup, aPlan, minutesAgo, uniqueId } from '../../../test/records';

const { clock, db, platform, signIn, ingest, addMerchant, runJobs } = await startConsole();
const admin = await signIn(['merchants']);
beforeEach(() => clock.advance(1));

const FORM = {
  legalName: 'Blue Fern Ltd',
  tradingName: 'Blue Fern',
  email: 'jo@fern.example',
  phone: '07400 123456',
  country: 'GB',
};

const read = (id) => admin.read(`/merchants/${id}`);
const history = async (id) => (await admin.read(`/audit?targetId=${id}`)).items;
const act = (id, action, body = { reason: 'Asked by the owner' }) =>
  admin.post(`/merchants/${id}/${action}`, body);
const publish = (id, published = true) => act(id, 'publish', { published });

function resend(id, fields) {
  clock.advance(1);
  return ingest('merchants', aMerchant({ id, updatedAt: clock.now().toISOString(), ...fields }));
}

async function readyMerchant(fields) {
  const merchantId = await addMerchant({ status: 'registered', ...fields });
  await ingest('payment-setups', aPaymentSetup({ merchantId }));
  return merchantId;
}

describe('creating', () => {
  test('makes one draft however often it is sent, and tells the platform', async () => {
    const id = uniqueId('new');
    const create = (changes) => admin.post(`/merchants/${id}`, { ...FORM, ...changes });
    const { body } = await create({ email: ' JO@Fern.example ', country: 'gb' });

    expect(body).toMatchObject({
      ...FORM,
      phone: '+447400123456',
      status: 'draft',
      published: false,
      planId: null,
    });
    expect((await create()).body).toEqual(body);
    expect(await create({ tradingName: 'Other' })).toMatchObject(refusal(409, 'conflict'));
    expect(await history(id)).toMatchObject([{ action: 'merchant.create' }]);
    await runJobs();
    expect(platform.received('merchant.updated', id)).toMatchObject([{ data: { version: 1 } }]);
  });

  test('answers a repeat after its plan was withdrawn, which a new merchant cannot take', async () => {
    const plan = aPlan();
    const form = { ...FORM, planId: plan.id };
    await ingest('plans', plan);
    const { body } = await admin.post(`/merchants/${uniqueId('new')}`, form);
    await ingest('plans', { ...plan, active: false, updatedAt: clock.now().toISOString() });

    expect(await admin.post(`/merchants/${body.id}`, form)).toMatchObject({
      status: 200,
      body: { id: body.id },
    });
    expect(await admin.post(`/merchants/${uniqueId('new')}`, form)).toMatchObject(refusal(422, 'invalid'));
  });

  test.each([
    ['legalName', '          '],
    ['legalName', 'Blue\0Fern'],
    ['tradingName', 'Half \ud83d'],
    ['tradingName', 'x'.repeat(201)],
    ['email', 'jo@fern'],
    ['phone', '12'],
    ['phone', '020 7946 0958 ext. 12'],
    ['country', 'XX'],
    ['planId', 'missing'],
  ])('refuses %s %j at its field, and stores nothing', async (field, value) => {
    const id = uniqueId('new');
    const { status, body } = await admin.post(`/merchants/${id}`, { ...FORM, [field]: value });
    expect([status, body.fields[field]]).toEqual([422, expect.any(String)]);
    expect(await admin.get(`/merchants/${id}`)).toMatchObject(refusal(404, 'not_found'));
  });
});

describe('an edit', () => {
  test('is audited with before and after, and a stale one is refused', async () => {
    const plan = aPlan();
    await ingest('plans', plan);
    const id = await addMerchant();
    const edit = (fields) => admin.patch(`/merchants/${id}`, { version: 1, ...fields });

    expect((await edit({ tradingName: 'Harbour', planId: plan.id })).body).toMatchObject({
      version: 2,
      planName: 'Standard',
    });
    expect((await history(id))[0].changes.tradingName).toEqual({
      before: 'Harbour Bakery',
      after: 'Harbour',
    });
    expect(await edit({ tradingName: 'Stale' })).toMatchObject(refusal(409, 'conflict'));
  });

  test('outlasts an older platform record, but not one written after it arrived', async () => {
    const id = await addMerchant();
    await admin.patch(`/merchants/${id}`, { version: 1, tradingName: 'Edited' });
    await resend(id, { tradingName: 'Older', legalName: 'Older Ltd', updatedAt: minutesAgo(30) });
    expect(await read(id)).toMatchObject({ tradingName: 'Edited', legalName: 'Older Ltd' });
    await runJobs();
    await resend(id, { tradingName: 'Newer' });
    expect((await read(id)).tradingName).toBe('Newer');
  });

  test('of the country drops the region, which no payment then takes', async () => {
    const id = await addMerchant({ region: 'England' });
    expect((await admin.patch(`/merchants/${id}`, { version: 1, country: 'GB' })).body.region).toBe(
      'England',
    );
    await admin.patch(`/merchants/${id}`, { version: 1, country: 'FR' });
    await resend(id, { region: 'England', updatedAt: minutesAgo(30) });
    expect(await read(id)).toMatchObject({ country: 'FR', region: null });

    const payment = aPayment({ merchantId: id, country: 'FR' });
    await ingest('transactions', payment);
    expect(await admin.read(`/transactions/${payment.id}`)).toMatchObject({ country: 'FR', region: null });
  });

  test('is not made stale by a record that changes nothing', async () => {
    const id = await addMerchant();
    await resend(id);
    expect((await read(id)).version).toBe(1);
  });
});

describe('publishing', () => {
  test('names every unmet condition', async () => {
    const id = await addMerchant({ status: 'suspended', kycStatus: 'submitted' });
    const message =
      'Cannot publish: KYC is not approved, charges are not enabled and the merchant is suspended';
    expect(await publish(id)).toMatchObject(refusal(409, 'publish_blocked', { message }));
  });

  test('makes the merchant active, and ingest undoes neither it nor unpublishing', async () => {
    const id = await readyMerchant();
    expect((await publish(id)).body).toMatchObject({ status: 'active', published: true });
    await resend(id, { status: 'registered', published: false, updatedAt: minutesAgo(30) });
    await resend(id);
    expect(await read(id)).toMatchObject({ status: 'active', published: true });

    await publish(id, false);
    await resend(id, { published: true });
    expect((await read(id)).published).toBe(false);
    expect((await history(id)).map(({ action }) => action)).toEqual([
      'merchant.platform_overruled',
      'merchant.unpublish',
      'merchant.platform_overruled',
      'merchant.publish',
    ]);
  });
});

test.each([
  ['suspend', 'suspended'],
  ['close', 'closed'],
])('to %s needs a reason, unpublishes, and holds until an admin reinstates', async (action, status) => {
  const id = await readyMerchant({ status: 'active', published: true });
  expect(await act(id, action, { reason: ' '.repeat(10) })).toMatchObject(refusal(422, 'invalid'));
  await act(id, action);
  await resend(id, { status: 'active', published: true });

  expect(await read(id)).toMatchObject({ status, published: false });
  expect(await publish(id)).toMatchObject(refusal(409, 'publish_blocked'));
  expect(await act(id, action)).toMatchObject(refusal(409, 'conflict'));
  expect((await act(id, 'reinstate')).body).toMatchObject({ status: 'active', published: false });
  expect((await history(id)).map((entry) => entry.action)).toEqual([
    'merchant.reinstate',
    'merchant.platform_overruled',
    `merchant.${action}`,
    'merchant.unpublish',
  ]);
});

test('the platform can close a merchant that an admin suspended', async () => {
  const id = await addMerchant();
  await act(id, 'suspend');
  await resend(id, { status: 'closed' });
  expect((await read(id)).status).toBe('closed');
});

test('ingest reads countries and phones as platforms write them', async () => {
  const stored = async (fields) => read(await addMerchant(fields));
  expect(await stored({ country: 'The Netherlands', phone: '06 12345678' })).toMatchObject({
    country: 'NL',
    phone: '+31612345678',
  });
  expect(await stored({ country: 'usa', phone: 'ask reception' })).toMatchObject({
    country: 'US',
    phone: 'ask reception',
  });
});

test('filters read a country and a status in any spelling', async () => {
  const id = await addMerchant({ country: 'NZ', status: 'draft' });
  expect((await admin.read('/merchants?country=nzl,Iceland&status=DRAFT')).items).toMatchObject([{ id }]);
});

test('the database refuses to change the audit log', async () => {
  await expect(db.deleteFrom('auditEntries').execute()).rejects.toThrow('append-only');
  await expect(db.updateTable('auditEntries').set({ reason: 'x' }).execute()).rejects.toThrow('append-only');
});
