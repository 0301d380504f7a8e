import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import { startConsole } from '../../../test/console';
import { aMerchant, aPaymentSetup, aPlan, aSubscription, uniqueId } from '../../../test/records';

const { signIn, ingest, addMerchant, platform, clock, runJobs } = await startConsole();
const admin = await signIn();
beforeEach(platform.behave);

function tick() {
  clock.advance(1);
  return clock.now().toISOString();
}

const send = (resource, record) => ingest(resource, { ...record, updatedAt: tick() });

async function deliver() {
  tick();
  await runJobs();
}

const history = async (targetId) =>
  (await admin.read(`/audit?targetId=${targetId}`)).items
    .map(({ action, changes }) => [action, changes])
    .reverse();

const change = (field, before, after) => ({ [field]: { before, after } });

const lastTold = (type, key, id) =>
  platform
    .received(type)
    .map(({ data }) => data)
    .filter((data) => data[key] === id)
    .sort((a, b) => a.version - b.version)
    .at(-1);

async function withFees() {
  const merchantId = await addMerchant();
  const theirs = { merchantId, percentBps: 300, fixedMinor: 20 };
  await send('fee-schedules', theirs);
  const read = () => admin.read(`/merchants/${merchantId}/fees`);
  const save = async (values) => {
    tick();
    await admin.put(`/merchants/${merchantId}/fees`, { ...(await read()), ...values });
  };
  return { merchantId, theirs, read, save };
}

describe('an edit holds until the platform has received it', () => {
  test('and History says whose value lost, each time that one does', async () => {
    const { merchantId, theirs, read, save } = await withFees();
    await save({ percentBps: 120 });
    await send('fee-schedules', { ...theirs, fixedMinor: 25 });
    await send('fee-schedules', { ...theirs, fixedMinor: 25 });
    expect(await read()).toMatchObject({ percentBps: 120, fixedMinor: 25 });

    await deliver();
    await send('fee-schedules', { merchantId, percentBps: 200, fixedMinor: 25 });
    expect((await read()).percentBps).toBe(200);
    expect(await history(merchantId)).toEqual([
      ['fees.update', change('percentBps', 300, 120)],
      ['fees.platform_update', change('fixedMinor', 20, 25)],
      ['fees.platform_overruled', change('percentBps', 300, 120)],
      ['fees.platform_update', change('percentBps', 120, 200)],
    ]);
  });

  test('against a record written before that, however late it arrives', async () => {
    const { theirs, read, save } = await withFees();
    await save({ percentBps: 120 });
    const crossing = { ...theirs, updatedAt: tick() };
    await deliver();
    await ingest('fee-schedules', crossing);
    expect((await read()).percentBps).toBe(120);
  });

  test('for a merchant, a feature, a plan and a deletion too', async () => {
    const [merchant, plan, dropped] = [aMerchant({ phone: '020 7946 0958' }), aPlan(), aPlan()];
    const flag = { merchantId: merchant.id, key: 'tips', enabled: false };
    async function sendAll() {
      await send('merchants', merchant);
      await send('feature-flags', flag);
      for (const offer of [plan, dropped]) await send('plans', offer);
    }
    await sendAll();
    await admin.patch(`/merchants/${merchant.id}`, { phone: '020 7946 0000', version: 1 });
    await admin.put(`/merchants/${merchant.id}/features/tips`, { enabled: true });
    await admin.patch(`/plans/${plan.id}`, { priceMinor: 5900 });
    await admin.delete(`/plans/${dropped.id}`);
    await sendAll();

    expect((await admin.read(`/merchants/${merchant.id}`)).phone).toBe('+442079460000');
    expect((await admin.read(`/merchants/${merchant.id}/features`)).items[0].enabled).toBe(true);
    expect((await admin.read(`/plans/${plan.id}`)).priceMinor).toBe(5900);
    expect((await admin.get(`/plans/${dropped.id}`)).status).toBe(404);
    await send('merchants', { ...merchant, phone: '(020) 7946 0000' });
    expect((await history(merchant.id)).slice(2)).toEqual([
      ['merchant.platform_overruled', change('phone', '+442079460958', '+442079460000')],
      ['feature.platform_overruled', change('tips', false, true)],
    ]);
  });

  test('so that the two agree in the end, however edits, records and deliveries interleave', async () => {
    const step = fc.record({
      by: fc.constantFrom('staff', 'platform', 'delivery', 'outage'),
      field: fc.constantFrom('percentBps', 'fixedMinor'),
      value: fc.integer({ min: 1, max: 4 }),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(step, { minLength: 3, maxLength: 7 }), async (steps) => {
        const { merchantId, theirs, read, save } = await withFees();
        let [version, isDown] = [0, false];
        platform.answer = ({ data }) => {
          if (isDown) return { status: 503 };
          if (data.merchantId !== merchantId || data.version <= version) return {};
          version = data.version;
          for (const field of data.changed) theirs[field] = data[field];
          return {};
        };
        for (const { by, field, value } of [...steps, { by: 'delivery' }]) {
          isDown = by === 'outage';
          if (by === 'staff') await save({ [field]: value });
          else if (by === 'platform') await send('fee-schedules', Object.assign(theirs, { [field]: value }));
          else await deliver();
        }
        expect(await read()).toMatchObject(theirs);
      }),
      { seed: 5, numRuns: 20 },
    );
  });
});

test("the platform's suspension wins over a publication that it crosses, but not over its own lifting", async () => {
  const merchant = aMerchant({ status: 'registered' });
  const path = `/merchants/${merchant.id}`;
  await send('merchants', merchant);
  await send('payment-setups', aPaymentSetup({ merchantId: merchant.id }));
  await admin.post(`${path}/publish`, { published: true });
  await send('merchants', { ...merchant, status: 'suspended' });
  await deliver();
  expect(await admin.read(path)).toMatchObject({ status: 'suspended', published: false });
  expect(lastTold('merchant.updated', 'id', merchant.id)).toMatchObject({
    status: 'suspended',
    published: false,
  });
  expect((await history(merchant.id)).at(-1)).toMatchObject([
    'merchant.platform_update',
    change('status', 'active', 'suspended'),
  ]);

  await admin.post(`${path}/reinstate`, { reason: 'Cleared' });
  await send('merchants', { ...merchant, status: 'suspended' });
  expect((await admin.read(path)).status).toBe('active');
});

test('add-ons that cross keep what each side added and removed, on both sides', async () => {
  const [merchantId, plan] = [await addMerchant(), aPlan()];
  const [weDrop, theyDrop, ours, theirs] = Array.from({ length: 4 }, () => uniqueId('addon'));
  await send('plans', plan);
  for (const id of [weDrop, theyDrop, ours, theirs]) await send('add-ons', { id, name: id, priceMinor: 100 });
  const subscription = aSubscription({ merchantId, planId: plan.id, addOnIds: [weDrop, theyDrop] });
  const path = `/merchants/${merchantId}/subscription`;
  await send('subscriptions', subscription);

  await admin.patch(path, { addOnIds: [theyDrop, ours], version: 1 });
  for (let repeat = 0; repeat < 2; repeat++)
    await send('subscriptions', { ...subscription, addOnIds: [weDrop, theirs] });
  await deliver();
  expect(await admin.read(path)).toMatchObject({ addOnIds: [ours, theirs], version: 3 });
  expect(lastTold('subscription.updated', 'merchantId', merchantId)).toMatchObject({
    addOnIds: [ours, theirs],
    version: 3,
  });
});
