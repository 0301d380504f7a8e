import { ACCESS } from '@payments-admin/contract';
import type { Section } from '@/navigation/types';
import { DevicesScreen } from './DevicesScreen';
import { FundraisingScreen } from './FundraisingScreen';
import { InstallationsScreen } from './InstallationsScreen';
import { ProductsScreen } from './ProductsScreen';
import { ReleasesScreen } from './ReleasesScreen';
import { TechniciansScreen } from './TechniciansScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    Products: { id?: string; q?: string; low?: string } | undefined;
    Devices: { id?: string; q?: string; online?: string; merchantId?: string } | undefined;
    Installations: { id?: string; status?: string } | undefined;
    Technicians: { id?: string; q?: string } | undefined;
    Fundraising: { id?: string; status?: string } | undefined;
    Releases: { id?: string; platform?: string } | undefined;
  }
}

export const operationsSection = {
  Products: {
    path: 'products/:id?',
    getComponent: () => ProductsScreen,
    audience: ACCESS.operations,
    menu: { label: 'things.product.title', icon: 'cube', group: 'operations' },
  },
  Devices: {
    path: 'devices/:id?',
    getComponent: () => DevicesScreen,
    audience: ACCESS.operations,
    menu: { label: 'things.device.title', icon: 'phone-portrait', group: 'operations' },
  },
  Installations: {
    path: 'installations/:id?',
    getComponent: () => InstallationsScreen,
    audience: ACCESS.operations,
    menu: { label: 'things.installation.title', icon: 'calendar', group: 'operations' },
  },
  Technicians: {
    path: 'technicians/:id?',
    getComponent: () => TechniciansScreen,
    audience: ACCESS.operations,
    menu: { label: 'things.technician.title', icon: 'construct', group: 'operations' },
  },
  Fundraising: {
    path: 'fundraising/:id?',
    getComponent: () => FundraisingScreen,
    audience: ACCESS.operations,
    menu: { label: 'things.fundraiser.title', icon: 'heart', group: 'operations' },
  },
  Releases: {
    path: 'releases/:id?',
    getComponent: () => ReleasesScreen,
    audience: ACCESS.operations,
    menu: { label: 'things.release.title', icon: 'rocket', group: 'operations' },
  },
} satisfies Section;
