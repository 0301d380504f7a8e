import { z } from 'zod';

export const Permission = z.enum([
  'dashboard',
  'merchants',
  'payments.refund',
  'compliance',
  'support',
  'growth',
  'operations',
  'admins',
]);
export type Permission = z.infer<typeof Permission>;

/** Who may do something: anyone who holds at least one of these permissions. */
export type Audience = readonly Permission[];

export const ACCESS = {
  dashboard: ['dashboard'],
  merchants: ['merchants'],
  pickMerchant: ['merchants', 'payments.refund', 'growth', 'operations'],
  readPlans: ['merchants', 'growth'],
  readTransactions: ['merchants', 'payments.refund'],
  refund: ['payments.refund'],
  compliance: ['compliance'],
  support: ['support'],
  growth: ['growth'],
  operations: ['operations'],
  admins: ['admins'],
  signIns: ['operations', 'admins'],
  commands: ['merchants', 'compliance', 'support', 'growth', 'operations'],
} as const satisfies Record<string, Audience>;

export const isAllowed = (held: readonly Permission[], audience: Audience): boolean =>
  audience.some((permission) => held.includes(permission));
