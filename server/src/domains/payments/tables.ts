import type {
  Dispute,
  RefundStatus,
  SentPlace,
  Transaction,
  TransactionStatus,
} from '@payments-admin/contract';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Ingested, OptionalTime, Time } from '../../core/db/columns';

declare module '../../core/db/tables' {
  interface Tables {
    transactions: Ingested &
      SentPlace &
      Omit<Transaction, 'merchantName' | 'status' | 'refundedMinor' | 'createdAt'> & {
        /** The platform's word on the payment itself. `status` derives from it and from the refunds. */
        outcome: 'pending' | 'succeeded' | 'failed';
        status: GeneratedAlways<TransactionStatus>;
        refundedMinor: Generated<number>;
        /** The reference as a search reads it. */
        referenceKey: string | null;
        /** How much of an over-refund staff have seen and dismissed. */
        dismissedExcessMinor: Generated<number>;
        createdAt: Time;
      };
    timelineEvents: {
      id: Generated<number>;
      transactionId: string;
      type: string;
      at: Time;
      detail: string;
      amountMinor: number | null;
      refundId: string | null;
    };
    refunds: Ingested & {
      id: string;
      platformId: string | null;
      /** Rises with each refund that the console makes or hears of. */
      arrival: Generated<number>;
      transactionId: string;
      /** A trigger copies these two from the payment. */
      paymentMerchantId: Generated<string>;
      paymentCurrency: Generated<string>;
      amountMinor: number;
      reason: string | null;
      status: RefundStatus;
      detail: string | null;
      adminId: string | null;
      idempotencyKey: string | null;
      retryOf: string | null;
      /** The platform's last answer turned the request down. */
      refused: Generated<boolean>;
      /** The end of the platform's last `Retry-After`. */
      askAfter: OptionalTime;
      /** When the console last learnt that the platform had taken it up, after declining or refusing it. */
      revivedAt: OptionalTime;
      /** When a dismissal or a retry took it off the failed-refund queue. */
      dismissedAt: OptionalTime;
      createdAt: Time;
    };
    cancelledRefundKeys: { adminId: string; idempotencyKey: string; cancelledAt: Time };
    disputes: Omit<Dispute, 'createdAt' | 'updatedAt'> & { createdAt: Time; updatedAt: Time };
  }
}
