import { ACCESS } from '@payments-admin/contract';
import type { Section } from '@/navigation/types';
import type { FilterParams } from './list/filters';
import { FailedRefundsScreen } from './failed/FailedRefundsScreen';
import { TransactionsScreen } from './TransactionsScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    Transactions: (FilterParams & { id?: string }) | undefined;
    FailedRefunds: { id?: string } | undefined;
  }
}

export const paymentsSection = {
  Transactions: {
    path: 'transactions/:id?',
    getComponent: () => TransactionsScreen,
    audience: ACCESS.readTransactions,
    menu: { label: 'payments.tab', icon: 'card', group: 'main', tabRank: 3 },
  },
  FailedRefunds: {
    path: 'failed-refunds/:id?',
    getComponent: () => FailedRefundsScreen,
    audience: ACCESS.refund,
    menu: { label: 'refunds.queue.title', icon: 'arrow-undo', group: 'queues' },
  },
} satisfies Section;
