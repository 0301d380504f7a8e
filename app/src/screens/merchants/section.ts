import { ACCESS } from '@payments-admin/contract';
import type { Section } from '@/navigation/types';
import type { FilterParams } from './list/filters';
import { MerchantsScreen } from './MerchantsScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    Merchants: ({ id?: string; tab?: string; q?: string; focus?: 'search' } & FilterParams) | undefined;
  }
}

export const merchantsSection = {
  Merchants: {
    path: 'merchants/:id?',
    getComponent: () => MerchantsScreen,
    audience: ACCESS.merchants,
    menu: { label: 'merchants.title', icon: 'storefront', group: 'main', tabRank: 2 },
  },
} satisfies Section;
