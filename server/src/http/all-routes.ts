import { actionRoutes } from '../actions/routes';
import { metricRoutes } from '../analytics/metric-routes';
import { auditRoutes } from '../audit/routes';
import { authRoutes } from '../auth/routes';
import { addOnRoutes } from '../billing/add-on-routes';
import { couponRoutes } from '../billing/coupon-routes';
import { planRoutes } from '../billing/plan-routes';
import { renewalRoutes } from '../billing/renewal-routes';
import { complianceRoutes } from '../compliance/routes';
import { ingestRoutes } from '../ingest/routes';
import { merchantRoutes } from '../merchants/routes';
import { refundRoutes } from '../payments/refund-routes';
import { transactionRoutes } from '../payments/transaction-routes';
import { searchRoutes } from '../search/routes';
import type { Routes } from './routing';

export const ROUTES: Routes[] = [
  actionRoutes,
  auditRoutes,
  authRoutes,
  complianceRoutes,
  ingestRoutes,
  merchantRoutes,
  metricRoutes,
  planRoutes,
  addOnRoutes,
  couponRoutes,
  renewalRoutes,
  refundRoutes,
  searchRoutes,
  transactionRoutes,
];
