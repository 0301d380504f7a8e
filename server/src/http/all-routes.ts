import { actionRoutes } from '../actions/routes';
import { metricRoutes } from '../analytics/metric-routes';
import { auditRoutes } from '../audit/routes';
import { authRoutes } from '../auth/routes';
import { addOnRoutes } from '../billing/add-on-routes';
import { couponRoutes } from '../billing/coupon-routes';
import { planRoutes } from '../billing/plan-routes';
import { renewalRoutes } from '../billing/renewal-routes';
import { complianceRoutes } from '../compliance/routes';
import { deviceRoutes } from '../devices/routes';
import { agreementRoutes } from '../growth/agreements';
import { leadRoutes } from '../growth/leads';
import { royaltyRoutes } from '../growth/royalties';
import { healthRoutes } from '../health/routes';
import { inboxRoutes } from '../inbox/routes';
import { ingestRoutes } from '../ingest/routes';
import { insightRoutes } from '../insights/routes';
import { liveRoutes } from '../live/routes';
import { mailRoutes } from '../mail/routes';
import { merchantRoutes } from '../merchants/routes';
import { notificationRoutes } from '../notifications/routes';
import { fundraisingRoutes } from '../operations/fundraising';
import { installationRoutes } from '../operations/installations';
import { productRoutes } from '../operations/products';
import { releaseRoutes } from '../operations/releases';
import { technicianRoutes } from '../operations/technicians';
import { paymentLinkRoutes } from '../payment-links/routes';
import { refundRoutes } from '../payments/refund-routes';
import { transactionRoutes } from '../payments/transaction-routes';
import { profileRoutes } from '../profile/routes';
import { fraudFlagRoutes } from '../referrals/fraud-flags';
import { partnerRoutes } from '../referrals/partners';
import { payoutRoutes } from '../referrals/payouts';
import { programmeRoutes } from '../referrals/programme';
import { searchRoutes } from '../search/routes';
import { subscriptionRoutes } from '../subscriptions/routes';
import type { Routes } from './routing';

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
