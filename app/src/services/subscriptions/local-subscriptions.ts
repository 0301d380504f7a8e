import {
  type AddOn,
  chargeFor,
  couponProblem,
  type Subscription,
  subscriptionEndpoints,
  versionProblem,
} from '@payments-admin/contract';
import { standingFor } from '@/api/calls';
import { Refusal } from '@/api/refusal';
import type { SubscriptionService } from './service';

export function edited<Item extends { version: number }>(
  current: Item,
  basedOn: number | undefined,
  values: object,
): Item {
  const problem = versionProblem(current, basedOn);
  if (problem) throw new Refusal('conflict', problem);
  return { ...current, ...values, version: current.version + 1 };
}

/** Subscriptions in memory, priced from the offers given. */
export function localSubscriptions(
  seed: Subscription[],
  { plans, addOns, coupons }: Omit<SubscriptionService, 'subscriptions'>,
): SubscriptionService['subscriptions'] {
  const held = new Map(seed.map((subscription) => [subscription.merchantId, subscription]));

  function running(merchantId: string): Subscription {
    const current = held.get(merchantId);
    if (!current) throw new Refusal('not_found', 'No such subscription');
    if (current.status === 'cancelled') throw new Refusal('conflict', 'This subscription has been cancelled');
    return current;
  }

  function save(
    current: Subscription,
    basedOn: number | undefined,
    values: Partial<Subscription>,
  ): Subscription {
    const saved = edited(current, basedOn, values);
    held.set(saved.merchantId, saved);
    return saved;
  }

  return {
    read: standingFor(subscriptionEndpoints.read, async ({ id }) => held.get(id) ?? null),
    cancel: standingFor(subscriptionEndpoints.cancel, async ({ id, version }) =>
      save(running(id), version, { status: 'cancelled' }),
    ),
    change: standingFor(subscriptionEndpoints.change, async ({ id: merchantId, ...edit }) => {
      const current = running(merchantId);
      const { planId = current.planId, addOnIds = current.addOnIds, couponId = current.couponId } = edit;
      const plan = await plans.read({ id: planId });
      const extras: AddOn[] = await Promise.all(addOnIds.map((id) => addOns.read({ id })));
      const coupon = couponId ? await coupons.read({ id: couponId }) : undefined;

      const problem = coupon && couponId !== current.couponId && couponProblem(coupon, new Date());
      if (problem) throw new Refusal('invalid', problem, { couponId: problem });

      return save(current, edit.version, {
        planId,
        planName: plan.name,
        interval: plan.interval,
        addOnIds,
        addOnNames: extras.map(({ name }) => name),
        couponId,
        couponCode: coupon?.code ?? null,
        chargeMinor: chargeFor({
          ...coupon,
          pricesMinor: [plan, ...extras].map(({ priceMinor }) => priceMinor),
        }),
      });
    }),
  };
}
