import { z } from 'zod';
import { RecordId, Timestamp } from '../core/values';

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
