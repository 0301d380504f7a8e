import { alertsSection } from '@/screens/alerts/section';
import { analyticsSection } from '@/screens/analytics/section';
import { auditSection } from '@/screens/audit/section';
import { billingSection } from '@/screens/billing/section';
import { commandsSection } from '@/screens/commands/section';
import { complianceSection } from '@/screens/compliance/section';
import { earningsSection } from '@/screens/earnings/section';
import { growthSection } from '@/screens/growth/section';
import { healthSection } from '@/screens/health/section';
import { homeSection } from '@/screens/home/section';
import { inboxSection } from '@/screens/inbox/section';
import { membershipsSection } from '@/screens/memberships/section';
import { merchantsSection } from '@/screens/merchants/section';
import { moreSection } from '@/screens/more/section';
import { notificationsSection } from '@/screens/notifications/section';
import { operationsSection } from '@/screens/operations/section';
import { notFoundSection } from '@/screens/not-found/section';
import { paymentsSection } from '@/screens/payments/section';
import { referralsSection } from '@/screens/growth/referrals/section';
import { settingsSection } from '@/screens/settings/section';
import { teamSection } from '@/screens/team/section';
import type { Registry } from './types';

/** Within a menu group, entries are listed in this order. */
export const registry: Registry = {
  ...homeSection,
  ...analyticsSection,
  ...earningsSection,
  ...merchantsSection,
  ...paymentsSection,
  ...complianceSection,
  ...inboxSection,
  ...notificationsSection,
  ...commandsSection,
  ...membershipsSection,
  ...alertsSection,
  ...healthSection,
  ...growthSection,
  ...billingSection,
  ...referralsSection,
  ...operationsSection,
  ...auditSection,
  ...teamSection,
  ...moreSection,
  ...settingsSection,
  ...notFoundSection,
};
