import { ACCESS } from '@payments-admin/contract';
import type { Section } from '@/navigation/types';
import { TeamScreen } from './TeamScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    Team: { id?: string } | undefined;
  }
}

export const teamSection = {
  Team: {
    path: 'admins/:id?',
    getComponent: () => TeamScreen,
    audience: ACCESS.admins,
    menu: { label: 'things.admin.title', icon: 'people-circle', group: 'oversight' },
  },
} satisfies Section;
