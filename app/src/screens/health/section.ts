import { ACCESS } from '@payments-admin/contract';
import type { Section } from '@/navigation/types';
import { HealthScreen } from './HealthScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    Health: undefined;
  }
}

export const healthSection = {
  Health: {
    path: 'health',
    getComponent: () => HealthScreen,
    audience: ACCESS.dashboard,
    menu: { label: 'health.title', icon: 'pulse', group: 'insights' },
  },
} satisfies Section;
