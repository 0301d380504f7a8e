import type { RefundStatus, Transaction, TransactionStatus } from '@payments-admin/contract';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Ingested, Time } from '../../core/db/columns';

declare module '../../core/db/tables' {
  interface Tables {
    transactions: Ingested &
      Omit<Transaction, 'merchantName' | 'status' | 'refundedMinor' | 'createdAt'> & {
        /** The platform's word on the payment itself. `status` derives from it and from the refunds. */
        outcome: 'pending' | 'succeeded' | 'failed';
        status: GeneratedAlways<TransactionStatus>;
        refundedMinor: Generated<number>;
        createdAt: Time;
      };
    timelineEvents: {
      id: Generated<number>;
      transactionId: string;
      type: string;
      at: Time;
      detail: string;
      amountMinor: number | null;
    };
    refunds: Ingested & {
      id: string;
      transactionId: string;
      amountMinor: number;
      reason: string | null;
      status: RefundStatus;
      detail: string | null;
      adminId: string | null;
      idempotencyKey: string | null;
      retryOf: string | null;
      /** The platform answered the request with a 4xx. */
      refused: Generated<boolean>;
      /** Taken off the failed-refund queue, by a dismissal or a retry. */
      dismissed: Generated<boolean>;
      createdAt: Time;
    };
  }
}
