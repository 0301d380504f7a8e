import type { TableName } from '../core/db/tables';
import type { TableTopic } from '../core/events/topic-triggers';

/** Every table, so that a new one does not compile until it says which screens follow it. */
export const TABLE_TOPICS: Record<TableName, TableTopic> = {
  merchants: 'merchants',
  paymentSetups: 'merchants',

  teamMembers: 'profiles',
  feeSchedules: 'profiles',
  featureFlags: 'profiles',
  bankAccounts: 'profiles',
  merchantNotes: 'profiles',

  mails: 'mail',
  paymentLinks: 'mail',

  plans: 'billing',
  addOns: 'billing',
  coupons: 'billing',
  subscriptions: 'billing',
  agreements: 'billing',

  transactions: 'payments',
  timelineEvents: 'payments',

  refunds: 'refunds',
  disputes: 'refunds',

  complianceCases: 'cases',
  caseNotes: 'cases',
  documentContents: 'cases',

  conversations: 'inbox',
  messages: 'inbox',

  leads: 'growth',
  royalties: 'growth',
  tiers: 'growth',
  campaigns: 'growth',
  referralRules: 'growth',
  partners: 'growth',
  payouts: 'growth',
  fraudFlags: 'growth',

  products: 'operations',
  technicians: 'operations',
  installations: 'operations',
  fundraising: 'operations',
  releases: 'operations',

  devices: 'devices',

  alerts: 'alerts',
  healthReports: 'alerts',

  auditEntries: { topic: 'history', only: 'audience' },
  commands: { topic: 'commands', only: 'audience' },
  notifications: { topic: 'notifications', only: 'audience' },
  notificationReads: { topic: 'notifications', only: 'admin_id' },

  // Search follows the merchants.
  teamMemberReports: null,
  searchEntries: null,

  // Rollups follow the payments.
  rollupBlocks: null,
  rollupKeys: null,
  rollupsUnbuilt: null,
  subscriptionKinds: null,

  // The console's own checks follow the clock.
  healthChecks: null,
  failedCalls: null,
  acceptedCalls: null,

  // The team follows the audit log: each step-up changes these, and its timing would show an officer at work.
  admins: null,
  sessions: null,
  passwordAttempts: null,

  // No screen shows these.
  alertWatch: null,
  challenges: null,
  sessionReads: null,
  knownAddresses: null,
  writeOutcomes: null,
  cancelledRefundKeys: null,
  demoProgress: null,
  databaseStamp: null,
};
