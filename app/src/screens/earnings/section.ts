import { ACCESS } from '@payments-admin/contract';
import type { Section } from '@/navigation/types';
import { EarningsScreen } from './EarningsScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    Earnings: { period?: string; currency?: string } | undefined;
  }
}

export const earningsSection = {
  Earnings: {
    path: 'earnings',
    getComponent: () => EarningsScreen,
    audience: ACCESS.dashboard,
    menu: { label: 'earnings.title', icon: 'cash', group: 'insights' },
  },
} satisfies Section;
