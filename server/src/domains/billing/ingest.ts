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
} from '@payments-admin/contract';
import { z } from 'zod';
import { defineResource, IngestRecord, orDefault } from '../../core/ingest/resource';
import { keepingUnique, mergeKept } from '../../core/records/ingest';
import { ADD_ONS } from './add-on-routes';
import { COUPONS } from './coupon-routes';
import { PLANS } from './plan-routes';

const PricedRecord = IngestRecord.extend({ id: RecordId, name: requiredText(100), priceMinor: PriceMinor });

export const planResource = defineResource({
  name: 'plans',
  record: PricedRecord.extend({ interval: PlanInterval, active: z.boolean() }),
  write: async (tx, records, context) => (await mergeKept(context, tx, PLANS, records)).length,
});

export const addOnResource = defineResource({
  name: 'add-ons',
  record: PricedRecord.extend({ active: orDefault(z.boolean(), true) }),
  write: async (tx, records, context) => (await mergeKept(context, tx, ADD_ONS, records)).length,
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
  write: (tx, records, context) =>
    keepingUnique(tx, { table: 'coupons', field: 'code', problem: COUPON_CODE_TAKEN }, records, () =>
      mergeKept(context, tx, COUPONS, records, keepOneDiscount),
    ),
});
