import { type Refund, RefundStatus } from '@payments-admin/contract';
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

/** The operator's payments platform. Each call throws unless the platform gave a readable answer. */
export interface Platform {
  /** The refund's id is its idempotency key, so asking again is safe. */
  refund(refund: Refund): Promise<RefundAnswer>;
  /** Tells of a change that the platform must act on. */
  announce(command: Command): Promise<void>;
}

export class PlatformStatusError extends Error {
  constructor(readonly code: number) {
    super(`The platform answered ${code}`);
  }
}
