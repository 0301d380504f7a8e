import { ACCESS } from '@payments-admin/contract';
import type { Section } from '@/navigation/types';
import { AlertsScreen } from './AlertsScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    Alerts: { id?: string } | undefined;
  }
}

export const alertsSection = {
  Alerts: {
    path: 'alerts/:id?',
    getComponent: () => AlertsScreen,
    audience: ACCESS.dashboard,
    menu: { label: 'alerts.title', icon: 'warning', group: 'insights' },
  },
} satisfies Section;
