import {
  type AddOn,
  addOnEndpoints,
  type Coupon,
  COUPON_CODE_TAKEN,
  couponEndpoints,
  type Endpoint,
  type KeptRecord,
  ONE_DISCOUNT_RULE,
  type Plan,
  planEndpoints,
  type Subscription,
} from '@payments-admin/contract';
import { standingFor } from '@/api/calls';
import type { Identified } from '@/api/records/records.api';
import { Refusal } from '@/api/refusal';
import { newId } from '@/lib/ids';
import { containsLoosely } from '@/lib/text';
import { edited, localSubscriptions } from './local-subscriptions';
import type { SubscriptionService } from './service';

type Offer = KeptRecord & { active: boolean } & ({ name: string } | { code: string });

const invalid = (field: string, problem: string): Refusal =>
  new Refusal('invalid', problem, { [field]: problem });

function inMemory<Item extends Offer>(
  endpoints: Record<keyof typeof planEndpoints, Endpoint>,
  seed: Item[],
  defaults: Partial<Item> = {},
  check?: (item: Item, others: Item[]) => void,
) {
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
    list: standingFor(
      endpoints.list,
      async ({ q = '', active }: { q?: string; active?: string | boolean }) => ({
        items: [...items.values()]
          .filter((item) => active === undefined || String(item.active) === String(active))
          .filter((item: Offer) => containsLoosely('name' in item ? item.name : item.code, q)),
        nextCursor: null,
      }),
    ),
    read: standingFor(endpoints.read, async ({ id }: Identified) => find(id)),
    create: standingFor(endpoints.create, async (fields: object) =>
      put({ id: newId('local'), active: true, ...defaults, ...fields, version: 1 } as Item),
    ),
    edit: standingFor(endpoints.edit, async ({ id, version, ...fields }: Identified & { version?: number }) =>
      put(edited(find(id), version, fields)),
    ),
    remove: standingFor(endpoints.remove, async ({ id }: Identified) => {
      const item = find(id);
      items.delete(id);
      return item;
    }),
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
    plans: inMemory<Plan>(planEndpoints, plans),
    addOns: inMemory<AddOn>(addOnEndpoints, addOns),
    coupons: inMemory<Coupon>(couponEndpoints, coupons, noDiscount, checkCoupon),
  };
  return { ...offers, subscriptions: localSubscriptions(subscriptions, offers) };
}
