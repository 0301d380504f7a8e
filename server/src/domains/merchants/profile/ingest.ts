import { PercentBps, PriceMinor, RecordId, requiredCode, requiredText } from '@payments-admin/contract';
import { z } from 'zod';
import { defineResource, IngestRecord } from '../../../core/ingest/resource';
import { mergeNewer, upsertNewer } from '../../../core/ingest/upsert';

const MerchantsRecord = IngestRecord.extend({ merchantId: RecordId });
const references = { merchantId: 'merchants' } as const;

export const feeResource = defineResource({
  name: 'fee-schedules',
  record: MerchantsRecord.extend({ percentBps: PercentBps, fixedMinor: PriceMinor }),
  references,
  write: async (tx, records) =>
    (await mergeNewer(tx, { table: 'feeSchedules', key: ['merchantId'] }, records, (fees) => fees)).length,
});

export const featureResource = defineResource({
  name: 'feature-flags',
  record: MerchantsRecord.extend({ key: RecordId, enabled: z.boolean() }),
  references,
  write: async (tx, records) =>
    (await mergeNewer(tx, { table: 'featureFlags', key: ['merchantId', 'key'] }, records, (flag) => flag))
      .length,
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
