import { actionRoutes } from '../core/actions/routes';
import { metricRoutes } from '../domains/reporting/metric-routes';
import { auditRoutes } from '../core/audit/routes';
import { authRoutes } from '../core/sessions/routes';
import { addOnRoutes } from '../domains/billing/add-on-routes';
import { couponRoutes } from '../domains/billing/coupon-routes';
import { planRoutes } from '../domains/billing/plan-routes';
import { renewalRoutes } from '../domains/billing/renewal-routes';
import { complianceRoutes } from '../domains/compliance/routes';
import { deviceRoutes } from '../domains/operations/devices/routes';
import { agreementRoutes } from '../domains/billing/agreements';
import { leadRoutes } from '../domains/growth/leads';
import { royaltyRoutes } from '../domains/growth/royalties';
import { healthRoutes } from '../domains/health/routes';
import { inboxRoutes } from '../domains/inbox/routes';
import { ingestRoutes } from '../core/ingest/routes';
import { insightRoutes } from '../domains/reporting/insights/routes';
import { liveRoutes } from '../core/events/routes';
import { mailRoutes } from '../domains/merchants/mail-routes';
import { merchantRoutes } from '../domains/merchants/routes';
import { notificationRoutes } from '../domains/notifications/routes';
import { fundraisingRoutes } from '../domains/operations/fundraising';
import { installationRoutes } from '../domains/operations/installations';
import { productRoutes } from '../domains/operations/products';
import { releaseRoutes } from '../domains/operations/releases';
import { technicianRoutes } from '../domains/operations/technicians';
import { paymentLinkRoutes } from '../domains/merchants/payment-links/routes';
import { refundRoutes } from '../domains/payments/refund-routes';
import { transactionRoutes } from '../domains/payments/transaction-routes';
import { profileRoutes } from '../domains/merchants/profile/routes';
import { fraudFlagRoutes } from '../domains/growth/referrals/fraud-flags';
import { partnerRoutes } from '../domains/growth/referrals/partners';
import { payoutRoutes } from '../domains/growth/referrals/payouts';
import { programmeRoutes } from '../domains/growth/referrals/programme';
import { searchRoutes } from '../domains/merchants/search/routes';
import { subscriptionRoutes } from '../domains/billing/subscriptions/routes';
import type { Routes } from '../core/http/routing';

export const ROUTES: Routes[] = [
  actionRoutes,
  addOnRoutes,
  agreementRoutes,
  auditRoutes,
  authRoutes,
  complianceRoutes,
  couponRoutes,
  deviceRoutes,
  fraudFlagRoutes,
  fundraisingRoutes,
  healthRoutes,
  inboxRoutes,
  ingestRoutes,
  insightRoutes,
  installationRoutes,
  leadRoutes,
  liveRoutes,
  mailRoutes,
  merchantRoutes,
  metricRoutes,
  notificationRoutes,
  partnerRoutes,
  paymentLinkRoutes,
  payoutRoutes,
  planRoutes,
  productRoutes,
  profileRoutes,
  programmeRoutes,
  refundRoutes,
  releaseRoutes,
  renewalRoutes,
  royaltyRoutes,
  searchRoutes,
  subscriptionRoutes,
  technicianRoutes,
  transactionRoutes,
];
