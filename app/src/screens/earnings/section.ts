import { ACCESS } from '@payments-admin/contract';
import type { ReportParams } from '@/hooks/useReportChoice';
import type { Section } from '@/navigation/types';
import { EarningsScreen } from './EarningsScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    Earnings: (ReportParams & { id?: string; q?: string; list?: string }) | undefined;
  }
}

export const earningsSection = {
  Earnings: {
    path: 'earnings/:id?',
    getComponent: () => EarningsScreen,
    audience: ACCESS.dashboard,
    menu: { label: 'earnings.title', icon: 'cash', group: 'insights' },
  },
} satisfies Section;
