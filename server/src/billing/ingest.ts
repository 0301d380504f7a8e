import {
  AmountMinor,
  PlanInterval,
  PriceMinor,
  RecordId,
  requiredText,
  SubscriptionStatus,
  TimestampInput,
} from '@payments-admin/contract';
import { z } from 'zod';
import { defineResource, IngestRecord } from '../ingest/resource';
import { mergeNewer } from '../ingest/upsert';

const PricedRecord = IngestRecord.extend({ id: RecordId, name: requiredText(100), priceMinor: PriceMinor });

const asSent = <Item>(record: Item): Item => record;

export const planResource = defineResource({
  name: 'plans',
  record: PricedRecord.extend({ interval: PlanInterval, active: z.boolean() }),
  write: async (tx, records) =>
    (await mergeNewer(tx, { table: 'plans', key: ['id'] }, records, asSent)).length,
});

export const addOnResource = defineResource({
  name: 'add-ons',
  record: PricedRecord.extend({ active: z.boolean().default(true) }),
  write: async (tx, records) =>
    (await mergeNewer(tx, { table: 'addOns', key: ['id'] }, records, asSent)).length,
});

export const couponResource = defineResource({
  name: 'coupons',
  record: IngestRecord.extend({
    id: RecordId,
    code: requiredText(64),
    percentOff: z.int().min(1).max(100).nullable().default(null),
    amountOffMinor: AmountMinor.nullable().default(null),
    expiresAt: TimestampInput.nullable().default(null),
    active: z.boolean().default(true),
  }).refine(({ percentOff, amountOffMinor }) => (percentOff === null) !== (amountOffMinor === null), {
    path: ['percentOff'],
    error: 'Give a percentage or an amount, not both',
  }),
  write: async (tx, records) =>
    (await mergeNewer(tx, { table: 'coupons', key: ['id'] }, records, asSent)).length,
});

export const subscriptionResource = defineResource({
  name: 'subscriptions',
  record: IngestRecord.extend({
    merchantId: RecordId,
    planId: RecordId,
    status: SubscriptionStatus,
    renewsAt: TimestampInput,
    addOnIds: z.array(RecordId).max(50).default([]),
    couponId: RecordId.nullable().default(null),
  }),
  references: { merchantId: 'merchants', planId: 'plans', addOnIds: 'addOns', couponId: 'coupons' },
  write: async (tx, records) =>
    (await mergeNewer(tx, { table: 'subscriptions', key: ['merchantId'] }, records, asSent)).length,
});
