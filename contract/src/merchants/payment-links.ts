import { z } from 'zod';
import { AmountMinor, Currency } from '../core/money';
import { RecordId, requiredText, Timestamp } from '../core/values';
import { MailStatus } from './mail';

export const PaymentLinkRequest = z.object({
  /** With one of the caller's choosing, a repeat makes no second link. */
  id: RecordId.optional(),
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
  /** Null until then too, and where no mail server is set up or the merchant had closed by then. */
  mailId: z.string().nullable(),
  createdAt: Timestamp,
});
export type PaymentLink = z.infer<typeof PaymentLink>;

export const PaymentLinkDetail = PaymentLink.extend({ mailStatus: MailStatus.nullable() });
