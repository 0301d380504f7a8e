import { z } from 'zod';
import { RecordId, Timestamp } from '../core/values';

/**
 * `sent` means that the mail server took it, and `unknown` that it was given the mail but never said so. A demo has
 * no mail server, so its mail is `kept`.
 */
export const MailStatus = z.enum(['queued', 'sent', 'kept', 'failed', 'unknown']);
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
  /** The mail by which an admin sent it again. */
  resentAs: z.string().nullable(),
  createdAt: Timestamp,
});
export type MerchantMail = z.infer<typeof MerchantMail>;

export const canResend = ({ status, resentAs }: MerchantMail): boolean =>
  (status === 'failed' || status === 'unknown') && resentAs === null;

export const SubscriptionEmailRequest = z.object({ planId: z.string('Choose a plan').pipe(RecordId) });
