import { z } from 'zod';
import { anyOf, PageQuery } from '../core/lists';
import { PriceMinor } from '../core/money';
import { KeptRecord, RecordName, SearchQuery, wholeNumber, YesOrNo } from '../core/records';
import {
  anyText,
  DueTimeInput,
  OptionalReason,
  Reason,
  RecordId,
  requiredCode,
  requiredText,
  Timestamp,
  TimestampInput,
  Version,
} from '../core/values';

export const MAX_STOCK = 1_000_000;
export const StockCount = wholeNumber(0, MAX_STOCK);

export const Product = KeptRecord.extend({
  sku: z.string(),
  name: z.string(),
  priceMinor: z.int(),
  stock: z.int(),
  /** Stock is low at this count and below. */
  reorderLevel: z.int(),
});
export type Product = z.infer<typeof Product>;

export const ProductFields = z.object({
  sku: requiredCode(64),
  name: RecordName,
  priceMinor: PriceMinor,
  reorderLevel: StockCount.optional(),
});

/** After its opening count, stock changes only by adjustments. */
export const NewProduct = ProductFields.extend({ stock: StockCount.optional() });
export type NewProduct = z.infer<typeof NewProduct>;

export const StockAdjustment = z.object({
  by: wholeNumber(-MAX_STOCK, MAX_STOCK).refine((by) => by !== 0, 'Must not be zero'),
  reason: Reason,
  version: Version.optional(),
});
export type StockAdjustment = z.infer<typeof StockAdjustment>;

export const ProductQuery = SearchQuery.extend({ low: YesOrNo });

/** Its `id` is its serial. */
export const Device = z.object({
  id: z.string(),
  serial: z.string(),
  merchantId: z.string(),
  merchantName: z.string(),
  online: z.boolean(),
  lastSeenAt: Timestamp,
});
export type Device = z.infer<typeof Device>;

export const DeviceFilters = z.object({ q: SearchQuery.shape.q, merchantId: anyOf(RecordId) });
export const DeviceQuery = PageQuery.extend({ ...DeviceFilters.shape, online: YesOrNo });

export const DeviceCounts = z.object({ online: z.int(), offline: z.int() });
export type DeviceCounts = z.infer<typeof DeviceCounts>;

export const Technician = KeptRecord.extend({ name: z.string(), region: z.string() });
export type Technician = z.infer<typeof Technician>;

export const TechnicianFields = z.object({ name: RecordName, region: RecordName });
export type TechnicianFields = z.infer<typeof TechnicianFields>;

export const InstallationStatus = z.enum(['scheduled', 'done', 'cancelled']);

export const Installation = KeptRecord.extend({
  merchantId: z.string(),
  merchantName: z.string(),
  technicianId: z.string().nullable(),
  technicianName: z.string().nullable(),
  scheduledAt: Timestamp,
  status: InstallationStatus,
  notes: z.string(),
});
export type Installation = z.infer<typeof Installation>;

/** How long a visit is taken to keep its technician. */
export const VISIT_MINUTES = 60;

export const isOverdue = ({ status, scheduledAt }: Installation, now: Date): boolean =>
  status === 'scheduled' && Date.parse(scheduledAt) + VISIT_MINUTES * 60_000 < now.getTime();

export const NewInstallation = z.object({
  merchantId: RecordId,
  technicianId: RecordId.nullish(),
  scheduledAt: DueTimeInput,
  notes: anyText(2000).optional(),
});

export const InstallationFields = NewInstallation.extend({ status: InstallationStatus.optional() });
export type InstallationFields = z.infer<typeof InstallationFields>;

export const InstallationQuery = PageQuery.extend({
  status: anyOf(InstallationStatus),
  technicianId: anyOf(RecordId),
});

export const FundraisingStatus = z.enum(['pending', 'verified', 'rejected']);

export const FundraisingVerification = KeptRecord.extend({
  merchantId: z.string(),
  merchantName: z.string(),
  cause: z.string().nullable(),
  charityNumber: z.string().nullable(),
  status: FundraisingStatus,
  decisionReason: z.string().nullable(),
  submittedAt: Timestamp,
});
export type FundraisingVerification = z.infer<typeof FundraisingVerification>;

export const FundraisingDecision = z
  .object({
    status: FundraisingStatus.exclude(['pending']),
    reason: OptionalReason,
    version: Version.optional(),
  })
  .refine(({ status, reason }) => status === 'verified' || reason !== null, {
    path: ['reason'],
    error: 'A rejection needs a reason',
  });
export type FundraisingDecision = z.input<typeof FundraisingDecision>;

export const FundraisingQuery = PageQuery.extend({ status: anyOf(FundraisingStatus) });

export const AppPlatform = z.enum(['ios', 'android', 'web', 'pos']);

/** Its `version` is the app's, so `revision` counts its edits. */
export const AppRelease = z.object({
  id: z.string(),
  platform: AppPlatform,
  version: z.string(),
  notes: z.string(),
  releasedAt: Timestamp,
  revision: z.int(),
});
export type AppRelease = z.infer<typeof AppRelease>;

export const ReleaseFields = z.object({
  platform: AppPlatform,
  version: requiredText(40),
  notes: anyText(5000).optional(),
  releasedAt: TimestampInput,
});
export type ReleaseFields = z.infer<typeof ReleaseFields>;

export const ReleaseEdit = ReleaseFields.partial().extend({ revision: Version.optional() });

export const ReleaseQuery = PageQuery.extend({ platform: anyOf(AppPlatform) });
