import { ACCESS } from '@payments-admin/contract';
import type { Section } from '@/navigation/types';
import { LeadsScreen } from './LeadsScreen';
import { RoyaltiesScreen } from './RoyaltiesScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    Leads: { id?: string; q?: string; source?: string; status?: string } | undefined;
    Royalties: { id?: string; period?: string } | undefined;
  }
}

export const growthSection = {
  Leads: {
    path: 'leads/:id?',
    getComponent: () => LeadsScreen,
    audience: ACCESS.growth,
    menu: { label: 'things.lead.title', icon: 'magnet', group: 'growth' },
  },
  Royalties: {
    path: 'royalties/:id?',
    getComponent: () => RoyaltiesScreen,
    audience: ACCESS.growth,
    menu: { label: 'growth.royalties.title', icon: 'ribbon', group: 'growth' },
  },
} satisfies Section;
