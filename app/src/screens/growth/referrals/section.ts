import { ACCESS } from '@payments-admin/contract';
import type { Section } from '@/navigation/types';
import { CampaignsScreen } from './CampaignsScreen';
import { FraudFlagsScreen } from './FraudFlagsScreen';
import { PartnersScreen } from './PartnersScreen';
import { PayoutsScreen } from './PayoutsScreen';
import { ReferralRulesScreen } from './ReferralRulesScreen';
import { TiersScreen } from './TiersScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    Partners: { id?: string; q?: string } | undefined;
    Payouts: { id?: string; status?: string } | undefined;
    Campaigns: { id?: string; q?: string } | undefined;
    Tiers: { id?: string } | undefined;
    ReferralRules: { id?: string } | undefined;
    FraudFlags: { id?: string; resolved?: string; partnerId?: string } | undefined;
  }
}

export const referralsSection = {
  Partners: {
    path: 'partners/:id?',
    getComponent: () => PartnersScreen,
    audience: ACCESS.growth,
    menu: { label: 'things.partner.title', icon: 'people', group: 'referrals' },
  },
  Payouts: {
    path: 'payouts/:id?',
    getComponent: () => PayoutsScreen,
    audience: ACCESS.growth,
    menu: { label: 'things.payout.title', icon: 'cash', group: 'referrals' },
  },
  Campaigns: {
    path: 'campaigns/:id?',
    getComponent: () => CampaignsScreen,
    audience: ACCESS.growth,
    menu: { label: 'things.campaign.title', icon: 'megaphone', group: 'referrals' },
  },
  Tiers: {
    path: 'tiers/:id?',
    getComponent: () => TiersScreen,
    audience: ACCESS.growth,
    menu: { label: 'things.tier.title', icon: 'podium', group: 'referrals' },
  },
  ReferralRules: {
    path: 'referral-rules/:id?',
    getComponent: () => ReferralRulesScreen,
    audience: ACCESS.growth,
    menu: { label: 'things.referral_rule.title', icon: 'git-branch', group: 'referrals' },
  },
  FraudFlags: {
    path: 'fraud-flags/:id?',
    getComponent: () => FraudFlagsScreen,
    audience: ACCESS.growth,
    menu: { label: 'things.fraud_flag.title', icon: 'flag', group: 'referrals' },
  },
} satisfies Section;
