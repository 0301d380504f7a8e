import { type PaymentLink, type Refund, RefundStatus } from '@payments-admin/contract';
import { z } from 'zod';

export interface Command {
  /** The same on every retry. */
  id: string;
  type: string;
  data: object;
}

export const RefundAnswer = z.object({
  status: RefundStatus,
  detail: z
    .string()
    .transform((detail) => Buffer.from(detail.slice(0, 1000).replaceAll('\0', '')).toString())
    .nullish(),
});
export type RefundAnswer = z.infer<typeof RefundAnswer>;

// It is mailed and opened as it stands, so it must be one web address and nothing more.
export const PaymentLinkAnswer = z.object({
  url: z.url({ protocol: /^https?$/, normalize: true }).max(2000),
});

/** The operator's payments platform. Each call throws unless the platform gave a readable answer. */
export interface Platform {
  /** The refund's id is its idempotency key, so asking again is safe. */
  refund(refund: Refund): Promise<RefundAnswer>;
  /** Gives the link's address. Its id is its idempotency key. */
  createPaymentLink(link: PaymentLink): Promise<string>;
  /** Tells of a change that the platform must act on. */
  announce(command: Command): Promise<void>;
}

export class PlatformStatusError extends Error {
  constructor(readonly code: number) {
    super(`The platform answered ${code}`);
  }
}
