import {
  type CommandType,
  maskCardNumbers,
  type PaymentLink,
  RecordId,
  type Refund,
  RefundStatus,
} from '@payments-admin/contract';
import { z } from 'zod';

export interface Command {
  /** The same on every retry. */
  id: string;
  type: CommandType;
  data: object;
}

/** What the platform says in a reply, made fit to store whatever it holds. */
export const PlatformWords = z
  .string()
  .transform((words) => maskCardNumbers(words.replaceAll('\0', '').trim()))
  .transform((words) => Buffer.from(words.slice(0, 1000)).toString());

export const RefundAnswer = z.object({
  status: RefundStatus,
  detail: PlatformWords.nullish(),
  // An id that could never be ingested is no reason to doubt the rest of the answer.
  refundId: RecordId.or(z.int().transform(String)).optional().catch(undefined),
});
export type RefundAnswer = z.infer<typeof RefundAnswer>;

/** The operator's payments platform. Each call throws unless the platform gave a readable answer. */
export interface Platform {
  /** Tries the connection, without a command. */
  check(): Promise<void>;
  /** The refund's id is its idempotency key, so asking again is safe. */
  refund(refund: Refund): Promise<RefundAnswer>;
  /** Gives the link's address. Its id is its idempotency key. */
  createPaymentLink(link: PaymentLink): Promise<string>;
  /** Tells of a change that the platform must act on. */
  deliver(command: Command): Promise<void>;
}

const MEANS_LATER = [408, 429];

export class PlatformStatusError extends Error {
  constructor(
    readonly code: number,
    /** The reason that the reply gave. */
    readonly detail: string | null = null,
    readonly retryAfterSeconds?: number,
  ) {
    super(`The platform answered ${code}`);
  }

  /** It said no to this command, which is neither "not now" nor a fault of its own. */
  get isRefusal(): boolean {
    return this.code >= 400 && this.code < 500 && !MEANS_LATER.includes(this.code);
  }
}
