import { describe, expect, test } from 'vitest';
import { refusal, startConsole } from '../../../../test/console';
import { aMerchant, aPlan, aSubscription, uniqueId } from '../../../../test/records';

const { signIn, ingest, platform, clock, runJobs } = await startConsole();
const admin = await signIn();
const [standard, pro] = [aPlan(), aPlan({ name: 'Pro', priceMinor: 9900 })];
await ingest('plans', standard, pro);

function send(resource, record) {
  clock.advance(1);
  return ingest(resource, { ...record, updatedAt: clock.now().toISOString() });
}

const mrr = async () => (await admin.read('/metrics?period=today')).mrrMinor;

async function subscriber() {
  const merchant = aMerchant({ planId: standard.id });
  const subscription = aSubscription({ merchantId: merchant.id, planId: standard.id });
  const path = `/merchants/${merchant.id}`;
  const others = await mrr();
  await send('merchants', merchant);
  await send('subscriptions', subscription);
  return {
    merchant,
    subscription,
    path,
    /** Its status, its share of MRR, and whether it is to renew. */
    billed: async () => [
      (await admin.read(`${path}/subscription`)).status,
      (await mrr()) - others,
      (await admin.get(`/renewals/${merchant.id}`)).status === 200,
    ],
    plans: async () => [(await admin.read(path)).planId, (await admin.read(`${path}/subscription`)).planId],
    actions: async () =>
      (await admin.read(`/audit?targetId=${merchant.id}`)).items.map(({ action }) => action).reverse(),
    async told() {
      await runJobs();
      return platform.received('subscription.updated').filter(({ data }) => data.merchantId === merchant.id);
    },
  };
}

const ENDED = ['cancelled', 0, false];

describe('closing a merchant', () => {
  test('ends its subscription, which reinstating does not bring back', async () => {
    const { path, billed, told } = await subscriber();
    await admin.post(`${path}/suspend`, { reason: 'Checking' });
    expect(await billed()).toEqual(['active', 4900, true]);
    await admin.post(`${path}/close`, { reason: 'Ceased trading' });
    expect(await billed()).toEqual(ENDED);
    expect(await told()).toMatchObject([{ data: { status: 'cancelled', changed: ['status'] } }]);
    await admin.post(`${path}/reinstate`, { reason: 'Back' });
    expect(await billed()).toEqual(ENDED);
  });

  test('through ingest does so too, and a later subscription record does not restart it', async () => {
    const { merchant, subscription, billed, actions, told } = await subscriber();
    await send('merchants', { ...merchant, status: 'closed' });
    expect(await billed()).toEqual(ENDED);
    await send('subscriptions', subscription);
    expect(await billed()).toEqual(ENDED);
    expect(await actions()).toEqual([
      'merchant.platform_update',
      'subscription.platform_update',
      'subscription.platform_overruled',
    ]);
    expect(await told()).toEqual([]);

    await send('merchants', merchant);
    await send('subscriptions', subscription);
    expect(await billed()).toEqual(['active', 4900, true]);
  });

  test('stops invitations and payment links', async () => {
    const { path } = await subscriber();
    await admin.post(`${path}/close`, { reason: 'Ceased trading' });
    const closed = refusal(409, 'conflict', { message: 'This merchant is closed. Reinstate it first.' });
    expect(await admin.post(`${path}/subscription-emails`, { planId: pro.id })).toMatchObject(closed);
    const link = { id: uniqueId('link'), amountMinor: 100, description: 'Paper' };
    expect(await admin.post(`${path}/payment-links`, link)).toMatchObject(closed);
  });
});

describe('a merchant has one plan', () => {
  test('clearing it ends the subscription', async () => {
    const { path, billed, told } = await subscriber();
    expect((await admin.patch(path, { planId: null, version: 1 })).body.planId).toBeNull();
    expect(await billed()).toEqual(ENDED);
    expect(await told()).toHaveLength(1);
  });

  test("which is its subscription's, while that runs", async () => {
    const { merchant, subscription, plans, actions } = await subscriber();
    await send('subscriptions', { ...subscription, planId: pro.id });
    expect(await plans()).toEqual([pro.id, pro.id]);
    expect((await admin.read(`/merchants?plan=${pro.id}`)).items).toMatchObject([{ id: merchant.id }]);
    await send('merchants', merchant);
    expect(await plans()).toEqual([pro.id, pro.id]);
    expect(await actions()).toEqual(['subscription.platform_update', 'merchant.platform_overruled']);

    await send('subscriptions', { ...subscription, planId: pro.id, status: 'cancelled' });
    await send('merchants', { ...merchant, planId: null });
    expect(await plans()).toEqual([null, pro.id]);
  });
});
