import {
  type AddOn,
  type AddOnFields,
  type Coupon,
  COUPON_CODE_TAKEN,
  type CouponFields,
  type KeptRecord,
  ONE_DISCOUNT_RULE,
  type Plan,
  type PlanFields,
  type Subscription,
} from '@payments-admin/contract';
import type { RecordSource } from '@/api/records/records.api';
import { Refusal } from '@/api/refusal';
import { containsLoosely } from '@/lib/text';
import { localSubscriptions } from './local-subscriptions';
import type { SubscriptionService } from './service';

type Offer = KeptRecord & { active: boolean } & ({ name: string } | { code: string });

const invalid = (field: string, problem: string): Refusal =>
  new Refusal('invalid', problem, { [field]: problem });

function inMemory<Item extends Offer, Fields>(
  name: string,
  seed: Item[],
  defaults: Partial<Item> = {},
  check?: (item: Item, others: Item[]) => void,
): RecordSource<Item, Fields> {
  const items = new Map(seed.map((item) => [item.id, item]));

  function find(id: string): Item {
    const item = items.get(id);
    if (!item) throw new Refusal('not_found', 'No such record');
    return item;
  }

  function put(item: Item): Item {
    check?.(
      item,
      [...items.values()].filter(({ id }) => id !== item.id),
    );
    items.set(item.id, item);
    return item;
  }

  return {
    name,
    list: async ({ q = '', active }) => ({
      items: [...items.values()]
        .filter((item) => active === undefined || String(item.active) === active)
        .filter((item: Offer) => containsLoosely('name' in item ? item.name : item.code, String(q))),
      nextCursor: null,
    }),
    read: async (id) => find(id),
    create: async (fields) => put({ active: true, ...defaults, ...fields, version: 1 } as unknown as Item),
    async edit(id, { version, ...fields }) {
      const current = find(id);
      if (version !== undefined && version !== current.version)
        throw new Refusal('conflict', 'This record changed after you opened it');
      return put({ ...current, ...fields, version: current.version + 1 });
    },
    remove: async (id) => items.delete(find(id).id),
  };
}

function checkCoupon(coupon: Coupon, others: Coupon[]): void {
  if ((coupon.percentOff === null) === (coupon.amountOffMinor === null))
    throw invalid('percentOff', ONE_DISCOUNT_RULE);
  if (others.some(({ code }) => code.toLowerCase() === coupon.code.toLowerCase()))
    throw invalid('code', COUPON_CODE_TAKEN);
}

/** Keeps everything in memory, for component tests. */
export function localSubscriptionService({
  plans = [],
  addOns = [],
  coupons = [],
  subscriptions = [],
}: {
  plans?: Plan[];
  addOns?: AddOn[];
  coupons?: Coupon[];
  subscriptions?: Subscription[];
} = {}): SubscriptionService {
  const noDiscount = { percentOff: null, amountOffMinor: null, expiresAt: null };
  const offers = {
    plans: inMemory<Plan, PlanFields>('plans', plans),
    addOns: inMemory<AddOn, AddOnFields>('add-ons', addOns),
    coupons: inMemory<Coupon, CouponFields>('coupons', coupons, noDiscount, checkCoupon),
  };
  return { ...offers, subscriptions: localSubscriptions(subscriptions, offers) };
}
