import { z } from 'zod';
import { Timestamp } from '../core/values';

export const DisputeStatus = z.enum(['open', 'won', 'lost']);
export type DisputeStatus = z.infer<typeof DisputeStatus>;

/** A chargeback. The console shows it and holds its share of the payment; it is answered elsewhere. */
export const Dispute = z.object({
  id: z.string(),
  transactionId: z.string(),
  amountMinor: z.int(),
  status: DisputeStatus,
  reason: z.string().nullable(),
  createdAt: Timestamp,
  updatedAt: Timestamp,
});
export type Dispute = z.infer<typeof Dispute>;
