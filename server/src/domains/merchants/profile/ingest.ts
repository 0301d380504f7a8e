import { PercentBps, PriceMinor, RecordId, requiredCode, requiredText } from '@payments-admin/contract';
import { z } from 'zod';
import { defineResource, IngestRecord } from '../../../core/ingest/resource';
import { mergeShared, type SharedKind } from '../../../core/ingest/shared-records';
import { upsertNewer } from '../../../core/ingest/upsert';
import { selectFeatures } from './features';
import { selectFees } from './fees';

const MerchantsRecord = IngestRecord.extend({ merchantId: RecordId });
const references = { merchantId: 'merchants' } as const;

const FEES: SharedKind<'feeSchedules'> = {
  table: 'feeSchedules',
  thing: 'fees',
  watched: ['percentBps', 'fixedMinor'],
  read: (tx, { merchantId }) => selectFees(tx, merchantId).executeTakeFirstOrThrow(),
};

export const feeResource = defineResource({
  name: 'fee-schedules',
  record: MerchantsRecord.extend({ percentBps: PercentBps, fixedMinor: PriceMinor }),
  references,
  write: async (tx, records, context) => (await mergeShared(context, tx, FEES, records)).length,
});

const FEATURES: SharedKind<'featureFlags'> = {
  table: 'featureFlags',
  thing: 'feature',
  labelOf: ({ key }) => key,
  read: (tx, { merchantId, key }) =>
    selectFeatures(tx, merchantId).where('key', '=', key).executeTakeFirstOrThrow(),
};

export const featureResource = defineResource({
  name: 'feature-flags',
  record: MerchantsRecord.extend({ key: RecordId, enabled: z.boolean() }),
  references,
  write: async (tx, records, context) => (await mergeShared(context, tx, FEATURES, records)).length,
});

const withoutSeparators = (number: string): string => number.toUpperCase().replace(/[\s./-]/g, '');

/** Keeps at most the last four characters, whether or not the platform masked the rest. */
const mask = (number: string): string => `••••${/[0-9A-Z]{0,4}$/.exec(withoutSeparators(number))?.[0]}`;

// A BIC, at 11 characters, is the longest. Anything longer may hold an account number.
const SortOrRouting = requiredCode(30).refine(
  (code) => withoutSeparators(code).length <= 11,
  'Send a sort code, routing number or BIC, without the account number',
);

export const bankAccountResource = defineResource({
  name: 'bank-accounts',
  record: MerchantsRecord.extend({
    holderName: requiredText(200),
    maskedNumber: requiredCode(100).transform(mask),
    sortOrRouting: SortOrRouting,
    verified: z.boolean(),
  }),
  references,
  write: async (tx, records) =>
    (await upsertNewer(tx, { table: 'bankAccounts', key: ['merchantId'] }, records)).length,
});
