import { ACCESS } from '@payments-admin/contract';
import type { Section } from '@/navigation/types';
import { AddOnsScreen } from './AddOnsScreen';
import { AgreementsScreen } from './AgreementsScreen';
import { CouponsScreen } from './CouponsScreen';
import { PlansScreen } from './PlansScreen';
import { RenewalsScreen } from './RenewalsScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    Plans: { id?: string; active?: string } | undefined;
    Coupons: { id?: string; q?: string; active?: string } | undefined;
    AddOns: { id?: string; active?: string } | undefined;
    Renewals: { id?: string; due?: string } | undefined;
    Agreements: { id?: string; kind?: string } | undefined;
  }
}

export const billingSection = {
  Plans: {
    path: 'plans/:id?',
    getComponent: () => PlansScreen,
    audience: ACCESS.growth,
    menu: { label: 'things.plan.title', icon: 'layers', group: 'billing' },
  },
  Coupons: {
    path: 'coupons/:id?',
    getComponent: () => CouponsScreen,
    audience: ACCESS.growth,
    menu: { label: 'things.coupon.title', icon: 'pricetag', group: 'billing' },
  },
  AddOns: {
    path: 'add-ons/:id?',
    getComponent: () => AddOnsScreen,
    audience: ACCESS.growth,
    menu: { label: 'things.add_on.title', icon: 'extension-puzzle', group: 'billing' },
  },
  Renewals: {
    path: 'renewals/:id?',
    getComponent: () => RenewalsScreen,
    audience: ACCESS.growth,
    menu: { label: 'things.renewal.title', icon: 'repeat', group: 'billing' },
  },
  Agreements: {
    path: 'agreements/:id?',
    getComponent: () => AgreementsScreen,
    audience: ACCESS.growth,
    menu: { label: 'billing.agreements.menu', icon: 'document-text', group: 'billing' },
  },
} satisfies Section;
