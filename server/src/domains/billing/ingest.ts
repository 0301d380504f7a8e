import {
  AmountMinor,
  type Coupon,
  COUPON_CODE_TAKEN,
  CouponCode,
  DueTimeInput,
  ONE_DISCOUNT_RULE,
  PercentOff,
  PlanInterval,
  PriceMinor,
  RecordId,
  requiredText,
  SubscriptionStatus,
} from '@payments-admin/contract';
import { z } from 'zod';
import { defineResource, IngestRecord, orDefault } from '../../core/ingest/resource';
import { mergeNewer } from '../../core/ingest/upsert';
import { type FailedMembership, notifyOfFailedMemberships } from '../notifications/merchant-events';
import { keepingUnique, mergeKept } from '../../core/records/ingest';
import { ADD_ONS } from './add-on-routes';
import { COUPONS } from './coupon-routes';
import { PLANS } from './plan-routes';

const PricedRecord = IngestRecord.extend({ id: RecordId, name: requiredText(100), priceMinor: PriceMinor });

export const planResource = defineResource({
  name: 'plans',
  record: PricedRecord.extend({ interval: PlanInterval, active: z.boolean() }),
  write: async (tx, records) => (await mergeKept(tx, PLANS, records)).length,
});

export const addOnResource = defineResource({
  name: 'add-ons',
  record: PricedRecord.extend({ active: orDefault(z.boolean(), true) }),
  write: async (tx, records) => (await mergeKept(tx, ADD_ONS, records)).length,
});

type Discount = Pick<Coupon, 'percentOff' | 'amountOffMinor'>;

/** An admin's later percentage must not be joined by an older record's amount, or the other way round. */
const keepOneDiscount = <Item extends Discount>(merged: Item, current: Discount | undefined): Item =>
  current && (merged.percentOff === null) === (merged.amountOffMinor === null)
    ? { ...merged, percentOff: current.percentOff, amountOffMinor: current.amountOffMinor }
    : merged;

export const couponResource = defineResource({
  name: 'coupons',
  record: IngestRecord.extend({
    id: RecordId,
    code: CouponCode,
    percentOff: PercentOff.nullable().default(null),
    amountOffMinor: AmountMinor.nullable().default(null),
    expiresAt: DueTimeInput.nullable().default(null),
    active: orDefault(z.boolean(), true),
  }).refine(({ percentOff, amountOffMinor }) => (percentOff === null) !== (amountOffMinor === null), {
    path: ['percentOff'],
    error: ONE_DISCOUNT_RULE,
  }),
  write: (tx, records) =>
    keepingUnique(tx, { table: 'coupons', field: 'code', problem: COUPON_CODE_TAKEN }, records, () =>
      mergeKept(tx, COUPONS, records, keepOneDiscount),
    ),
});

export const subscriptionResource = defineResource({
  name: 'subscriptions',
  record: IngestRecord.extend({
    merchantId: RecordId,
    planId: RecordId,
    status: SubscriptionStatus,
    renewsAt: DueTimeInput,
    addOnIds: orDefault(z.array(RecordId).max(50), []),
    couponId: RecordId.nullable().default(null),
  }),
  references: { merchantId: 'merchants', planId: 'plans', addOnIds: 'addOns', couponId: 'coupons' },
  async write(tx, records, context) {
    const failures: FailedMembership[] = [];
    const written = await mergeNewer(
      tx,
      { table: 'subscriptions', key: ['merchantId'] },
      records,
      (record, current) => {
        const { merchantId, status, renewsAt, updatedAt } = record;
        if (status === 'failed' && current?.status !== 'failed') {
          // One that had failed before we first heard of it did so when it was due.
          failures.push({ merchantId, at: !current && renewsAt < updatedAt ? renewsAt : updatedAt });
        }
        return record;
      },
    );
    await notifyOfFailedMemberships(context, tx, failures);
    return written.length;
  },
});
