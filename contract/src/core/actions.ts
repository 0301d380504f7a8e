import { z } from 'zod';
import { ACCESS, type Audience } from './permissions';

/** In the order that the action centre lists them. */
export const ActionQueue = z.enum([
  'aml_high_risk',
  'alerts',
  'failed_refunds',
  'platform_commands',
  'case_news',
  'compliance',
  'fraud_flags',
  'fundraising',
  'unread_chats',
  'failed_memberships',
  'leads',
]);
export type ActionQueue = z.infer<typeof ActionQueue>;

export const ACTION_QUEUES: Record<
  ActionQueue,
  { priority: number; audience: Audience; targetRoute: string }
> = {
  aml_high_risk: { priority: 1, audience: ACCESS.compliance, targetRoute: '/compliance?kind=aml' },
  alerts: { priority: 1, audience: ACCESS.dashboard, targetRoute: '/alerts' },
  failed_refunds: { priority: 2, audience: ACCESS.refund, targetRoute: '/failed-refunds' },
  platform_commands: { priority: 2, audience: ACCESS.commands, targetRoute: '/commands' },
  case_news: { priority: 3, audience: ACCESS.compliance, targetRoute: '/compliance?show=news' },
  compliance: { priority: 3, audience: ACCESS.compliance, targetRoute: '/compliance' },
  fraud_flags: { priority: 3, audience: ACCESS.growth, targetRoute: '/fraud-flags' },
  fundraising: { priority: 3, audience: ACCESS.operations, targetRoute: '/fundraising' },
  unread_chats: { priority: 4, audience: ACCESS.support, targetRoute: '/inbox' },
  failed_memberships: { priority: 5, audience: ACCESS.merchants, targetRoute: '/failed-memberships' },
  leads: { priority: 5, audience: ACCESS.growth, targetRoute: '/leads' },
};

export const ActionItem = z.object({
  queue: ActionQueue,
  count: z.int(),
  priority: z.int(),
  targetRoute: z.string(),
});
export type ActionItem = z.infer<typeof ActionItem>;
