import { localSubscriptionService } from './local';

const offer = { active: true, version: 1 };
const coupon = { ...offer, percentOff: 20, amountOffMinor: null, expiresAt: null };

test('the local service prices a change as the server does, and keeps its rules', async () => {
  const { subscriptions } = localSubscriptionService({
    plans: [{ ...offer, id: 'pro', name: 'Pro', priceMinor: 9900, interval: 'month' }],
    addOns: [{ ...offer, id: 'loyalty', name: 'Loyalty', priceMinor: 900 }],
    coupons: [
      { ...coupon, id: 'fifth', code: 'FIFTH' },
      { ...coupon, id: 'old', code: 'OLD', expiresAt: '2020-01-01T00:00:00Z' },
    ],
    subscriptions: [
      { merchantId: 'm', planId: 'pro', status: 'active', addOnIds: [], couponId: null, version: 1 },
    ],
  });

  await expect(subscriptions.change({ id: 'm', couponId: 'old', version: 1 })).rejects.toThrow('has expired');
  await subscriptions.change({ id: 'm', addOnIds: ['loyalty'], couponId: 'fifth', version: 1 });
  expect(await subscriptions.read({ id: 'm' })).toMatchObject({ chargeMinor: 8640, couponCode: 'FIFTH' });

  await subscriptions.cancel({ id: 'm' });
  await expect(subscriptions.change({ id: 'm', version: 3 })).rejects.toThrow('cancelled');
});
