import { ACCESS, type RefundFilters, type TransactionFilters } from '@payments-admin/contract';
import type { Section } from '@/navigation/types';
import { FailedRefundsScreen } from './failed/FailedRefundsScreen';
import type { FilterParams } from './filters/filters';
import { RefundsScreen } from './RefundsScreen';
import { TransactionsScreen } from './TransactionsScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    Transactions: (FilterParams<TransactionFilters> & { id?: string }) | undefined;
    /** Here and in the queue, `id` is the payment that is open. */
    Refunds: (FilterParams<RefundFilters> & { id?: string }) | undefined;
    FailedRefunds: { id?: string } | undefined;
  }
}

export const paymentsSection = {
  Transactions: {
    path: 'transactions/:id?',
    getComponent: () => TransactionsScreen,
    audience: ACCESS.readTransactions,
    menu: { label: 'payments.title', icon: 'card', group: 'main', tabRank: 3 },
  },
  Refunds: {
    path: 'refunds/:id?',
    getComponent: () => RefundsScreen,
    audience: ACCESS.readTransactions,
    menu: { label: 'refunds.title', icon: 'receipt', group: 'queues' },
  },
  FailedRefunds: {
    path: 'failed-refunds/:id?',
    getComponent: () => FailedRefundsScreen,
    audience: ACCESS.refund,
    menu: { label: 'refunds.queue.title', icon: 'arrow-undo', group: 'queues' },
  },
} satisfies Section;
