import {
  type AddOn,
  type Coupon,
  couponProblem,
  divideRounded,
  type Subscription,
} from '@payments-admin/contract';
import sumBy from 'lodash/sumBy';
import { Refusal } from '@/api/refusal';
import type { MerchantSubscriptions, SubscriptionService } from './service';

function discounted(listedMinor: number, coupon: Coupon | undefined): number {
  const offMinor = coupon?.amountOffMinor ?? divideRounded(listedMinor * (coupon?.percentOff ?? 0), 100);
  return Math.max(0, listedMinor - offMinor);
}

/** Subscriptions in memory, priced from the offers given. */
export function localSubscriptions(
  seed: Subscription[],
  { plans, addOns, coupons }: Omit<SubscriptionService, 'subscriptions'>,
): MerchantSubscriptions {
  const held = new Map(seed.map((subscription) => [subscription.merchantId, subscription]));

  function running(merchantId: string): Subscription {
    const current = held.get(merchantId);
    if (!current) throw new Refusal('not_found', 'No such subscription');
    if (current.status === 'cancelled') throw new Refusal('conflict', 'This subscription has been cancelled');
    return current;
  }

  function save(current: Subscription, values: Partial<Subscription>): Subscription {
    const saved = { ...current, ...values, version: current.version + 1 };
    held.set(saved.merchantId, saved);
    return saved;
  }

  return {
    read: async (merchantId) => held.get(merchantId) ?? null,
    cancel: async (merchantId) => save(running(merchantId), { status: 'cancelled' }),
    async change(merchantId, edit) {
      const current = running(merchantId);
      const { planId = current.planId, addOnIds = current.addOnIds, couponId = current.couponId } = edit;
      const plan = await plans.read(planId);
      const extras: AddOn[] = await Promise.all(addOnIds.map((id) => addOns.read(id)));
      const coupon = couponId ? await coupons.read(couponId) : undefined;

      const problem = coupon && couponId !== current.couponId && couponProblem(coupon, new Date());
      if (problem) throw new Refusal('invalid', problem, { couponId: problem });
      if (edit.version !== current.version)
        throw new Refusal('conflict', 'This record changed after you opened it');

      return save(current, {
        planId,
        planName: plan.name,
        interval: plan.interval,
        addOnIds,
        addOnNames: extras.map(({ name }) => name),
        couponId,
        couponCode: coupon?.code ?? null,
        chargeMinor: discounted(plan.priceMinor + sumBy(extras, 'priceMinor'), coupon),
      });
    },
  };
}
