import { z } from 'zod';
import { pageOf } from '../core/lists';
import { PriceMinor } from '../core/money';
import { withoutInvisibles } from '../core/pasted-text';
import { Version } from '../core/values';

export const PercentBps = z
  .int('Must be a whole number of basis points')
  .min(0, 'Must not be negative')
  .max(10_000, 'Must not be over 100%');

/** A form field that is typed as a percentage, with either decimal mark, and gives basis points. */
export const TypedPercent = z
  .string()
  .transform((typed) => withoutInvisibles(typed).normalize('NFKC').replace(/\s?%$/, '').replace(',', '.'))
  .pipe(
    z
      .string()
      .regex(/^(\d{1,9}\.?\d*|\.\d+)$/, { error: 'Enter a percentage in digits, like 1.75', abort: true })
      .regex(/^\d*(\.\d{0,2}0*)?$/, 'Use at most two decimal places'),
  )
  .transform((percent) => {
    const [whole, fraction = ''] = percent.split('.');
    return Number(whole + fraction.padEnd(2, '0').slice(0, 2));
  })
  .pipe(PercentBps);

/** 175 gives "1.75". */
export const formatBps = (bps: number): string =>
  `${Math.trunc(bps / 100)}.${String(bps % 100).padStart(2, '0')}`;

/** What the merchant pays on each payment. The fixed part is in the reporting currency. */
export const FeeSchedule = z.object({
  merchantId: z.string(),
  percentBps: z.int(),
  fixedMinor: z.int(),
  version: z.int(),
});
export type FeeSchedule = z.infer<typeof FeeSchedule>;

/** A part that is left out stays as it is. A merchant's first fees need both. */
export const FeeEdit = z.object({
  percentBps: PercentBps.optional(),
  fixedMinor: PriceMinor.optional(),
  /** Null for a merchant's first fees. */
  version: Version.nullable(),
});
export type FeeEdit = z.infer<typeof FeeEdit>;

export const FeatureFlag = z.object({
  merchantId: z.string(),
  key: z.string(),
  enabled: z.boolean(),
  version: z.int(),
});
export type FeatureFlag = z.infer<typeof FeatureFlag>;

export const FeatureSwitch = FeatureFlag.pick({ enabled: true });

/** A merchant's captured payments of the last 30 days, in one currency. */
export const MerchantVolume = z.object({ currency: z.string(), volumeMinor: z.int(), txCount: z.int() });
export type MerchantVolume = z.infer<typeof MerchantVolume>;

/** With the failures and the success rate of all currencies together. */
export const MerchantVolumes = pageOf(MerchantVolume).extend({
  failedCount: z.int(),
  successRate: z.number().nullable(),
});
export type MerchantVolumes = z.infer<typeof MerchantVolumes>;

export const TeamMember = z.object({
  id: z.string(),
  merchantId: z.string(),
  name: z.string(),
  email: z.string(),
  role: z.string(),
});
export type TeamMember = z.infer<typeof TeamMember>;

export const BankAccount = z.object({
  merchantId: z.string(),
  holderName: z.string(),
  maskedNumber: z.string(),
  sortOrRouting: z.string(),
  verified: z.boolean(),
});
export type BankAccount = z.infer<typeof BankAccount>;
