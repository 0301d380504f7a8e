import { ACCESS } from '@payments-admin/contract';
import type { Section } from '@/navigation/types';
import { AnalyticsScreen } from './AnalyticsScreen';
import { SegmentScreen } from './merchants/SegmentScreen';
import type { AnalyticsParams } from './view';

declare module '@/navigation/types' {
  interface ScreenParams {
    Analytics: AnalyticsParams | undefined;
    Segment: { id?: string; stage?: string; plan?: string; health?: string } | undefined;
  }
}

export const analyticsSection = {
  Analytics: {
    path: 'analytics',
    getComponent: () => AnalyticsScreen,
    audience: ACCESS.dashboard,
    menu: { label: 'analytics.title', icon: 'stats-chart', group: 'insights' },
  },
  Segment: {
    path: 'analytics/merchants/:id?',
    getComponent: () => SegmentScreen,
    audience: ACCESS.dashboard,
    parent: 'Analytics',
  },
} satisfies Section;
