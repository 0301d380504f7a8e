import { z } from 'zod';
import { CountryCode } from '../core/countries';
import { anyOf, PageQuery } from '../core/lists';
import { phoneProblem } from '../core/phones';
import {
  Email,
  OptionalReason,
  Reason,
  RecordId,
  requiredCode,
  requiredText,
  Timestamp,
  Version,
} from '../core/values';

export const MerchantStatus = z.enum(['draft', 'registered', 'active', 'suspended', 'closed']);
export type MerchantStatus = z.infer<typeof MerchantStatus>;

export const KycStatus = z.enum(['not_started', 'submitted', 'in_review', 'approved', 'rejected']);
export type KycStatus = z.infer<typeof KycStatus>;

export const Merchant = z.object({
  id: z.string(),
  legalName: z.string(),
  tradingName: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
  country: z.string(),
  region: z.string().nullable(),
  status: MerchantStatus,
  published: z.boolean(),
  planId: z.string().nullable(),
  planName: z.string().nullable(),
  kycStatus: KycStatus,
  registrationStep: z.int(),
  createdAt: Timestamp,
  version: z.int(),
});
export type Merchant = z.infer<typeof Merchant>;

export const PaymentSetup = z.object({
  merchantId: z.string(),
  processorAccountId: z.string(),
  payoutsEnabled: z.boolean(),
  chargesEnabled: z.boolean(),
});
export type PaymentSetup = z.infer<typeof PaymentSetup>;

export const MerchantDetail = Merchant.extend({ paymentSetup: PaymentSetup.nullable() });
export type MerchantDetail = z.infer<typeof MerchantDetail>;

/** All that a picker shows, so that it can serve admins without the `merchants` permission. */
export const MerchantOption = z.object({ id: z.string(), name: z.string(), country: z.string() });
export type MerchantOption = z.infer<typeof MerchantOption>;

export const MAX_SEARCH_LENGTH = 200;
const SearchText = z.string().max(MAX_SEARCH_LENGTH, `Use at most ${MAX_SEARCH_LENGTH} characters`);

export const MerchantOptionQuery = PageQuery.extend({ q: SearchText.optional() });
export type MerchantOptionQuery = z.infer<typeof MerchantOptionQuery>;

export const MerchantQuery = MerchantOptionQuery.extend({
  status: anyOf(MerchantStatus),
  plan: anyOf(RecordId),
  kyc: anyOf(KycStatus),
  country: anyOf(CountryCode),
});
export type MerchantQuery = z.infer<typeof MerchantQuery>;

/** `country` is the one that a national `phone` is read in. */
export const SimilarQuery = z
  .object({
    tradingName: SearchText,
    legalName: SearchText,
    email: Email,
    phone: SearchText,
    country: CountryCode,
  })
  .partial();
export type SimilarQuery = z.infer<typeof SimilarQuery>;

export const MerchantName = requiredText(200);

/** For a form's `superRefine`. */
export function checkPhone(
  { phone, country }: { phone: string; country: string },
  form: z.RefinementCtx,
): void {
  // Until a country is chosen, that is the problem.
  const message = country && phoneProblem(phone, country);
  if (message) form.addIssue({ code: 'custom', path: ['phone'], message });
}

const MerchantFields = z.object({
  legalName: MerchantName,
  tradingName: MerchantName,
  email: Email,
  phone: requiredCode(40),
  country: CountryCode,
  planId: RecordId.nullish(),
});

export const NewMerchant = MerchantFields.superRefine(checkPhone);
export type NewMerchant = z.infer<typeof NewMerchant>;

/** Holds only what changed. A phone number is checked against the country that results. */
export const MerchantEdit = MerchantFields.partial().extend({ version: Version });
export type MerchantEdit = z.infer<typeof MerchantEdit>;

export const PublishRequest = z.object({
  published: z.boolean(),
  reason: OptionalReason,
  version: Version.optional(),
});
export type PublishRequest = z.input<typeof PublishRequest>;

export const StandingChange = z.enum(['suspend', 'reinstate', 'close']);
export type StandingChange = z.infer<typeof StandingChange>;

export const StandingRequest = z.object({ reason: Reason, version: Version.optional() });
export type StandingRequest = z.infer<typeof StandingRequest>;

export const isOutOfService = (status: MerchantStatus): boolean =>
  status === 'suspended' || status === 'closed';

export function standingChangesFor(status: MerchantStatus): StandingChange[] {
  if (status === 'closed') return ['reinstate'];
  return status === 'suspended' ? ['reinstate', 'close'] : ['suspend', 'close'];
}

export type PublishBlocker = 'kyc' | 'charges' | 'standing';

export function publishBlockers(
  merchant: Pick<MerchantDetail, 'status' | 'kycStatus' | 'paymentSetup'>,
): PublishBlocker[] {
  const blockers: PublishBlocker[] = [];
  if (merchant.kycStatus !== 'approved') blockers.push('kyc');
  if (!merchant.paymentSetup?.chargesEnabled) blockers.push('charges');
  if (isOutOfService(merchant.status)) blockers.push('standing');
  return blockers;
}
