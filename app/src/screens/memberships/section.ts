import { ACCESS } from '@payments-admin/contract';
import type { Section } from '@/navigation/types';
import { FailedMembershipsScreen } from './FailedMembershipsScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    FailedMemberships: { id?: string; tab?: string } | undefined;
  }
}

export const membershipsSection = {
  FailedMemberships: {
    path: 'failed-memberships/:id?',
    getComponent: () => FailedMembershipsScreen,
    audience: ACCESS.merchants,
    menu: { label: 'memberships.title', icon: 'person-remove', group: 'queues' },
  },
} satisfies Section;
