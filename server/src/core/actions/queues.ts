import {
  ACTION_QUEUES,
  type ActionItem,
  ActionQueue,
  type AdminUser,
  isAllowed,
} from '@payments-admin/contract';
import { countHighRiskAml, countOtherOpenCases } from '../../domains/compliance/cases';
import type { Context } from '../context';
import { countNewLeads } from '../../domains/growth/leads';
import { countUnreadConversations } from '../../domains/inbox/conversations';
import { countPendingFundraisers } from '../../domains/operations/fundraising';
import { countTroubledRefunds } from '../../domains/payments/refund-queue';
import { countOpenFlags } from '../../domains/growth/referrals/fraud-flags';
import { countFailedMemberships } from '../../domains/billing/subscriptions/failed-memberships';

const COUNTERS: Partial<Record<ActionQueue, (context: Context) => Promise<number>>> = {
  aml_high_risk: ({ db }) => countHighRiskAml(db),
  failed_refunds: countTroubledRefunds,
  compliance: ({ db }) => countOtherOpenCases(db),
  failed_memberships: countFailedMemberships,
  unread_chats: ({ db }) => countUnreadConversations(db),
  fraud_flags: countOpenFlags,
  fundraising: countPendingFundraisers,
  leads: countNewLeads,
};

/** The queues that this admin may work and that hold something, most urgent first. */
export async function listActionItems(context: Context, admin: AdminUser): Promise<ActionItem[]> {
  const items = await Promise.all(
    ActionQueue.options.map(async (queue) => {
      const { audience, ...item } = ACTION_QUEUES[queue];
      const count = isAllowed(admin.permissions, audience) ? await COUNTERS[queue]?.(context) : 0;
      return { queue, count: count ?? 0, ...item };
    }),
  );
  return items.filter(({ count }) => count > 0);
}
