import { complianceSection } from '@/screens/compliance/section';
import { healthSection } from '@/screens/health/section';
import { homeSection } from '@/screens/home/section';
import { inboxSection } from '@/screens/inbox/section';
import { membershipsSection } from '@/screens/memberships/section';
import { merchantsSection } from '@/screens/merchants/section';
import { moreSection } from '@/screens/more/section';
import { notificationsSection } from '@/screens/notifications/section';
import { paymentsSection } from '@/screens/payments/section';
import { settingsSection } from '@/screens/settings/section';
import type { Registry } from './types';

/** Within a menu group, entries are listed in this order. */
export const registry: Registry = {
  ...homeSection,
  ...merchantsSection,
  ...paymentsSection,
  ...complianceSection,
  ...inboxSection,
  ...notificationsSection,
  ...membershipsSection,
  ...healthSection,
  ...moreSection,
  ...settingsSection,
};
