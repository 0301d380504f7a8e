import { ACCESS } from '@payments-admin/contract';
import type { Section } from '@/navigation/types';
import { HomeScreen } from './HomeScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    Home: { period?: string; currency?: string } | undefined;
  }
}

export const homeSection = {
  Home: {
    path: 'home',
    getComponent: () => HomeScreen,
    audience: ACCESS.dashboard,
    menu: { label: 'home.title', icon: 'home', group: 'main', tabRank: 1 },
  },
} satisfies Section;
