import { actionRoutes } from '../actions/routes';
import { metricRoutes } from '../analytics/metric-routes';
import { auditRoutes } from '../audit/routes';
import { authRoutes } from '../auth/routes';
import { addOnRoutes } from '../billing/add-on-routes';
import { couponRoutes } from '../billing/coupon-routes';
import { planRoutes } from '../billing/plan-routes';
import { renewalRoutes } from '../billing/renewal-routes';
import { complianceRoutes } from '../compliance/routes';
import { healthRoutes } from '../health/routes';
import { inboxRoutes } from '../inbox/routes';
import { ingestRoutes } from '../ingest/routes';
import { liveRoutes } from '../live/routes';
import { mailRoutes } from '../mail/routes';
import { merchantRoutes } from '../merchants/routes';
import { notificationRoutes } from '../notifications/routes';
import { paymentLinkRoutes } from '../payment-links/routes';
import { refundRoutes } from '../payments/refund-routes';
import { transactionRoutes } from '../payments/transaction-routes';
import { profileRoutes } from '../profile/routes';
import { searchRoutes } from '../search/routes';
import { subscriptionRoutes } from '../subscriptions/routes';
import type { Routes } from './routing';

export const ROUTES: Routes[] = [
  actionRoutes,
  addOnRoutes,
  auditRoutes,
  authRoutes,
  complianceRoutes,
  couponRoutes,
  healthRoutes,
  inboxRoutes,
  ingestRoutes,
  liveRoutes,
  mailRoutes,
  merchantRoutes,
  metricRoutes,
  notificationRoutes,
  paymentLinkRoutes,
  planRoutes,
  profileRoutes,
  refundRoutes,
  renewalRoutes,
  searchRoutes,
  subscriptionRoutes,
  transactionRoutes,
];
