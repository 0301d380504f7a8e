import { ACCESS, type Audience, Permission } from './permissions';

const EVERY_ADMIN = Permission.options;

/** What can change, and who may hear that it has. Where rows have audiences of their own, those narrow it. */
export const TOPICS = {
  merchants: EVERY_ADMIN,
  profiles: ACCESS.merchants,
  mail: ACCESS.merchants,
  billing: ['merchants', 'growth', 'dashboard'],
  payments: ['merchants', 'payments.refund', 'dashboard'],
  refunds: ['merchants', 'payments.refund', 'dashboard'],
  cases: ACCESS.compliance,
  inbox: ACCESS.support,
  growth: ACCESS.growth,
  operations: ACCESS.operations,
  devices: ['operations', 'dashboard'],
  alerts: ACCESS.dashboard,
  notifications: EVERY_ADMIN,
  history: EVERY_ADMIN,
  commands: EVERY_ADMIN,
} as const satisfies Record<string, Audience>;

/** The server never announces `clock`: the app does, at intervals, for figures that change as time passes. */
export type Topic = keyof typeof TOPICS | 'clock';
