import { couponProblem } from '@payments-admin/contract';
import { describe, expect, test } from 'vitest';
import { refusal, startConsole } from '../../../test/console';
import { aPlan, daysAgo, minutesAgo, NOW, uniqueId } from '../../../test/records';

const { signIn, ingest, tryIngest, addMerchant, platform, runJobs, clock } = await startConsole();
const admin = await signIn(['growth']);

const invalid = (fields) => refusal(422, 'invalid', { fields });
const aCoupon = (fields) => ({
  id: uniqueId('coupon'),
  percentOff: 10,
  updatedAt: minutesAgo(60),
  ...fields,
});
const create = async (list, fields) => (await admin.post(list, fields)).body;

async function subscribe(fields) {
  const merchantId = await addMerchant();
  await ingest('subscriptions', {
    merchantId,
    status: 'active',
    renewsAt: daysAgo(-9),
    updatedAt: NOW,
    ...fields,
  });
  return merchantId;
}

describe('plans and add-ons', () => {
  test('a plan is created, deactivated and deleted, with each step audited and told', async () => {
    const plan = await create('/plans', { name: ' Kiosk ', priceMinor: 1500, interval: 'month' });
    expect(plan).toMatchObject({ name: 'Kiosk', active: true, version: 1 });
    await admin.patch(`/plans/${plan.id}`, { active: false, version: 1 });
    expect((await admin.read('/plans?active=false&q=kio')).items).toEqual([
      { ...plan, active: false, version: 2 },
    ]);
    expect((await admin.delete(`/plans/${plan.id}`)).status).toBe(200);
    expect(await admin.get(`/plans/${plan.id}`)).toMatchObject(refusal(404, 'not_found'));

    const { items } = await admin.read(`/audit?targetId=${plan.id}`);
    expect(items.map(({ action }) => action)).toEqual(['plan.delete', 'plan.update', 'plan.create']);
    expect(items[1].changes).toEqual({ active: { before: true, after: false } });
    await runJobs();
    expect(
      platform
        .received('plan.updated', plan.id)
        .map(({ data }) => data.version)
        .sort(),
    ).toEqual([1, 2]);
    expect(platform.received('plan.deleted', plan.id)).toMatchObject([{ data: { version: 3 } }]);
  });

  test('a stale edit and a bad value change nothing', async () => {
    const addOn = await create('/add-ons', { name: 'Loyalty', priceMinor: 900 });
    const edit = (fields) => admin.patch(`/add-ons/${addOn.id}`, fields);
    await edit({ priceMinor: 950, version: 1 });
    expect(await edit({ priceMinor: 1, version: 1 })).toMatchObject(refusal(409, 'conflict'));
    expect(await edit({ name: ' ' })).toMatchObject(invalid({ name: 'Required' }));
    expect(await admin.read(`/add-ons/${addOn.id}`)).toEqual({ ...addOn, priceMinor: 950, version: 2 });
  });

  test('a creation that is sent twice makes one record', async () => {
    const fields = { id: 'addon_twice', name: 'Twice', priceMinor: 100 };
    expect(await create('/add-ons', fields)).toEqual(await create('/add-ons', fields));
    expect(await admin.post('/add-ons', { ...fields, priceMinor: 5 })).toMatchObject(
      refusal(409, 'conflict'),
    );
    expect((await admin.read('/audit?targetId=addon_twice')).items).toHaveLength(1);
  });

  test('what is in use cannot be deleted, and the message says by how many', async () => {
    const plan = await create('/plans', { name: 'Used', priceMinor: 100, interval: 'year' });
    const addOn = await create('/add-ons', { name: 'Used', priceMinor: 100 });
    const coupon = await create('/coupons', { code: 'USED', percentOff: 5 });
    await addMerchant({ planId: plan.id });
    await subscribe({ planId: plan.id, addOnIds: [addOn.id], couponId: coupon.id });
    await subscribe({ planId: plan.id, addOnIds: [addOn.id] });

    const inUse = (by) => refusal(409, 'conflict', { message: expect.stringContaining(`in use by ${by},`) });
    expect(await admin.delete(`/plans/${plan.id}`)).toMatchObject(inUse('3 merchants'));
    expect(await admin.delete(`/add-ons/${addOn.id}`)).toMatchObject(inUse('2 subscriptions'));
    expect(await admin.delete(`/coupons/${coupon.id}`)).toMatchObject(inUse('1 subscription'));
  });

  test('a replay does not bring back a deleted plan, but later word from the platform does', async () => {
    const plan = aPlan();
    await ingest('plans', plan);
    await admin.delete(`/plans/${plan.id}`);
    expect(await ingest('plans', plan)).toEqual({ written: 0, skipped: 1 });
    await runJobs();
    expect(await ingest('plans', { ...plan, updatedAt: minutesAgo(-1) })).toEqual({ written: 1, skipped: 0 });
  });
});

describe('coupons', () => {
  test.each([
    {},
    { percentOff: 10, amountOffMinor: 500 },
    { percentOff: 0 },
    { percentOff: 101 },
    { percentOff: 1.5 },
  ])('the discount %j is refused', async (discount) => {
    expect(await admin.post('/coupons', { code: 'BAD', ...discount })).toMatchObject(
      invalid({ percentOff: expect.any(String) }),
    );
  });

  test('an edit may swap the kind of discount but not add a second, nor may an older record', async () => {
    const coupon = aCoupon({ code: 'SWAP' });
    await ingest('coupons', coupon);
    const edit = (fields) => admin.patch(`/coupons/${coupon.id}`, fields);
    expect((await edit({ amountOffMinor: 500 })).status).toBe(422);
    await edit({ percentOff: 15 });
    await ingest('coupons', { ...coupon, percentOff: null, amountOffMinor: 1, updatedAt: minutesAgo(5) });
    expect(await admin.read(`/coupons/${coupon.id}`)).toMatchObject({ percentOff: 15, amountOffMinor: null });
    expect((await edit({ amountOffMinor: 500, percentOff: null })).body).toMatchObject({
      amountOffMinor: 500,
    });
  });

  test('a code is unique in any case, also at ingest', async () => {
    const taken = 'Another coupon has this code';
    await create('/coupons', { code: 'Spring', percentOff: 10 });
    expect(await admin.post('/coupons', { code: ' SPRING ', percentOff: 5 })).toMatchObject(
      invalid({ code: taken }),
    );
    expect(await tryIngest('coupons', aCoupon({ code: 'FINE' }), aCoupon({ code: 'spring' }))).toMatchObject(
      invalid({ 'records.1.code': taken }),
    );
    expect((await tryIngest('coupons', aCoupon({ code: 'fine' }), aCoupon({ code: 'FINE' }))).status).toBe(
      422,
    );
    expect((await admin.read('/coupons?q=fine')).items).toEqual([]);
  });

  test('one batch may swap two codes', async () => {
    const [a, b] = [aCoupon({ code: 'A' }), aCoupon({ code: 'B' })];
    await ingest('coupons', a, b);
    const reply = await ingest(
      'coupons',
      { ...a, code: 'B', updatedAt: NOW },
      { ...b, code: 'A', updatedAt: NOW },
    );
    expect(reply.written).toBe(2);
  });

  test('an expired or inactive coupon cannot be applied', () => {
    expect(couponProblem({ active: true, expiresAt: NOW }, clock.now())).toBe('This coupon has expired');
    expect(couponProblem({ active: false, expiresAt: null }, clock.now())).toMatch(/no longer/);
    expect(couponProblem({ active: true, expiresAt: minutesAgo(-1) }, clock.now())).toBeUndefined();
  });
});

test('renewals come soonest first, priced with add-ons and coupon, and leave out the cancelled', async () => {
  const plan = await create('/plans', { name: 'Renewing', priceMinor: 4900, interval: 'month' });
  const addOn = await create('/add-ons', { name: 'Extra', priceMinor: 1100 });
  const coupon = await create('/coupons', { code: 'QUARTER', percentOff: 25 });
  const soon = await subscribe({
    planId: plan.id,
    addOnIds: [addOn.id],
    couponId: coupon.id,
    renewsAt: daysAgo(-1),
  });
  const late = await subscribe({ planId: plan.id, status: 'past_due', renewsAt: daysAgo(2) });
  await subscribe({ planId: plan.id, status: 'cancelled', renewsAt: daysAgo(3) });

  expect((await admin.read('/renewals?due=overdue')).items).toMatchObject([
    { merchantId: late, merchantName: 'Harbour Bakery', amountMinor: 4900, overdue: true },
  ]);
  expect((await admin.read('/renewals?due=upcoming&limit=1')).items).toEqual([
    await admin.read(`/renewals/${soon}`),
  ]);
  expect(await admin.read(`/renewals/${soon}`)).toMatchObject({ amountMinor: 4500, overdue: false });
});

test('the active coupons are those that can be used', async () => {
  await ingest(
    'coupons',
    aCoupon({ code: 'FILTER-OLD', expiresAt: daysAgo(1) }),
    aCoupon({ code: 'FILTER-NEW' }),
  );
  const codes = async (active) =>
    (await admin.read(`/coupons?q=FILTER&active=${active}`)).items.map(({ code }) => code);
  expect([await codes(true), await codes(false)]).toEqual([['FILTER-NEW'], ['FILTER-OLD']]);
});

test('an offer’s subscribers are those whose subscription runs', async () => {
  const [plan, coupon] = [aPlan(), aCoupon({ code: 'HELD' })];
  await ingest('plans', plan);
  await ingest('coupons', coupon);
  for (const fields of [{}, { couponId: coupon.id }, { status: 'cancelled' }])
    await subscribe({ planId: plan.id, ...fields });
  expect((await admin.read(`/subscriber-counts?planId=${plan.id}`)).count).toBe(2);
  expect(await admin.read(`/subscriber-counts?couponId=${coupon.id}`)).toEqual({
    count: 1,
    names: ['Harbour Bakery'],
  });
  expect((await admin.read('/subscriber-counts?addOnId=none')).count).toBe(0);
});
