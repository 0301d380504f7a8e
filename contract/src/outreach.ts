import { z } from 'zod';
import { AmountMinor, Currency } from './money';
import { RecordId, requiredText, Timestamp } from './values';

/** `sent` means that the mail server took it. A demo has none, so its mail is `kept`. */
export const MailStatus = z.enum(['queued', 'sent', 'kept', 'failed']);
export type MailStatus = z.infer<typeof MailStatus>;

export const MerchantMail = z.object({
  id: z.string(),
  merchantId: z.string(),
  kind: z.enum(['payment_link', 'subscription']),
  address: z.string(),
  subject: z.string(),
  body: z.string(),
  status: MailStatus,
  /** Why the last attempt did not get through. */
  problem: z.string().nullable(),
  createdAt: Timestamp,
});
export type MerchantMail = z.infer<typeof MerchantMail>;

export const SubscriptionEmailRequest = z.object({ planId: z.string('Choose a plan').pipe(RecordId) });

export const PaymentLinkRequest = z.object({
  /** The app makes it when the form opens, so that a repeat makes no second link. */
  id: RecordId,
  amountMinor: AmountMinor,
  /** The reporting currency unless given. */
  currency: Currency.optional(),
  description: requiredText(200),
});
export type PaymentLinkRequest = z.infer<typeof PaymentLinkRequest>;

export const PaymentLink = z.object({
  id: z.string(),
  merchantId: z.string(),
  amountMinor: z.int(),
  currency: z.string(),
  description: z.string(),
  /** Null until the platform has answered. */
  url: z.string().nullable(),
  /** Null until then too, and where no mail server is set up. */
  mailId: z.string().nullable(),
  createdAt: Timestamp,
});
export type PaymentLink = z.infer<typeof PaymentLink>;
