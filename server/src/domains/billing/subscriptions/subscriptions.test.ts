import { describe, expect, test } from 'vitest';
import { refusal, startConsole } from '../../../../test/console';
import { aPlan, aSubscription, daysAgo, minutesAgo } from '../../../../test/records';

const { platform, signIn, ingest, addMerchant, runJobs } = await startConsole();
const admin = await signIn(['merchants']);

const updatedAt = minutesAgo(60);
await ingest(
  'plans',
  aPlan({ id: 'standard' }),
  aPlan({ id: 'pro', name: 'Pro', priceMinor: 9900 }),
  aPlan({ id: 'retired', active: false }),
);
await ingest(
  'add-ons',
  { id: 'loyalty', name: 'Loyalty', priceMinor: 900, updatedAt },
  { id: 'fax', name: 'Fax', priceMinor: 100, active: false, updatedAt },
);
await ingest(
  'coupons',
  { id: 'fifth', code: 'FIFTH', percentOff: 20, expiresAt: daysAgo(-1), updatedAt },
  { id: 'lapsed', code: 'LAPSED', percentOff: 50, expiresAt: minutesAgo(0), updatedAt },
);

async function subscriber(fields, merchant) {
  const id = await addMerchant({ planId: 'standard', ...merchant });
  await ingest('subscriptions', aSubscription({ merchantId: id, planId: 'standard', ...fields }));
  return { id, path: `/merchants/${id}/subscription` };
}

describe('a subscription', () => {
  test('is repriced by a change, which is audited, sent on, and moves the merchant’s plan', async () => {
    const { id, path } = await subscriber();
    const edit = { planId: 'pro', addOnIds: ['loyalty', 'loyalty'], couponId: 'fifth', version: 1 };
    const { body } = await admin.patch(path, edit);
    await runJobs();

    expect(body).toMatchObject({
      addOnNames: ['Loyalty'],
      couponCode: 'FIFTH',
      chargeMinor: 8640,
      version: 2,
    });
    expect(platform.received('subscription.updated').map(({ data }) => data)).toContainEqual({
      ...body,
      changed: ['addOnIds', 'couponId', 'planId'],
    });
    expect(await admin.read(`/merchants/${id}`)).toMatchObject({ planId: 'pro' });
    expect((await admin.read(`/audit?targetId=${id}`)).items).toMatchObject([
      { action: 'subscription.update', changes: { planId: { before: 'standard', after: 'pro' } } },
    ]);
  });

  test('follows a change of plan in the merchant’s form', async () => {
    const { id, path } = await subscriber();
    await admin.patch(`/merchants/${id}`, { planId: 'pro', version: 1 });
    expect(await admin.read(path)).toMatchObject({ planId: 'pro', chargeMinor: 9900 });
  });

  test.each([
    ['couponId', 'lapsed', 'This coupon has expired'],
    ['couponId', 'unknown', 'No such coupon'],
    ['planId', 'retired', 'This plan is no longer offered'],
    ['addOnIds', ['fax'], 'Fax is no longer offered'],
    ['addOnIds', ['unknown'], 'No such add-on'],
  ])('refuses %s %s', async (field, value, problem) => {
    const { path } = await subscriber();
    expect(await admin.patch(path, { [field]: value, version: 1 })).toMatchObject(
      refusal(422, 'invalid', { fields: { [field]: problem } }),
    );
    expect(await admin.read(path)).toMatchObject({ chargeMinor: 4900, version: 1 });
  });

  test('keeps what it already has, though that is no longer offered', async () => {
    const held = { planId: 'retired', addOnIds: ['fax'], couponId: 'lapsed' };
    const { path } = await subscriber(held);
    const { body } = await admin.patch(path, { ...held, addOnIds: ['loyalty', 'fax'], version: 1 });
    expect(body).toMatchObject({ chargeMinor: 2950 });
  });

  test('refuses a stale change', async () => {
    const { path } = await subscriber();
    await admin.patch(path, { couponId: 'fifth', version: 1 });
    expect(await admin.patch(path, { planId: 'pro', version: 1 })).toMatchObject(refusal(409, 'conflict'));
  });

  test('stays cancelled against an older record, and can no longer be changed', async () => {
    const { id, path } = await subscriber();
    await admin.post(`${path}/cancel`, { reason: 'Closing down' });
    await ingest(
      'subscriptions',
      aSubscription({ merchantId: id, planId: 'standard', updatedAt: minutesAgo(1) }),
    );

    expect(await admin.read(path)).toMatchObject({ status: 'cancelled' });
    expect(await admin.patch(path, { planId: 'pro', version: 2 })).toMatchObject(refusal(409, 'conflict'));
    expect((await admin.read(`/audit?targetId=${id}`)).items).toMatchObject([
      { action: 'subscription.platform_overruled' },
      { action: 'subscription.cancel', reason: 'Closing down' },
    ]);
  });
});

test('failed memberships hold each unpaid or stalled merchant once, newest first, and are counted', async () => {
  const registering = (days) => ({ status: 'registered', registrationStep: 2, updatedAt: daysAgo(days) });
  const pastDue = await subscriber({ status: 'past_due', renewsAt: daysAgo(1) });
  const stalled = await addMerchant(registering(7.01));
  const both = await subscriber({ status: 'failed', renewsAt: daysAgo(9) }, registering(30));
  const draft = await addMerchant({ ...registering(9), status: 'draft' });
  await addMerchant(registering(6.99));
  await subscriber({ status: 'cancelled' });
  await subscriber({ status: 'failed' }, { status: 'closed' });
  // A later record that leaves the step alone is no progress.
  await addMerchant({ ...registering(0), id: stalled });

  const tied = [
    { merchantId: both.id, problem: 'failed' },
    { merchantId: draft, problem: 'stalled' },
  ].sort((a, b) => (a.merchantId < b.merchantId ? 1 : -1));
  const expected = [
    { merchantId: pastDue.id, problem: 'past_due', since: daysAgo(1) },
    { merchantId: stalled, problem: 'stalled', registrationStep: 2 },
    ...tied,
  ];
  for (const limit of [1, 2, 3, 4]) {
    const listed = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await admin.read(`/failed-memberships?limit=${limit}&cursor=${cursor}`);
      listed.push(...page.items);
      cursor = page.nextCursor;
    }
    expect(listed).toMatchObject(expected);
  }
  expect((await admin.read('/actions')).items).toMatchObject([{ queue: 'failed_memberships', count: 4 }]);
});
