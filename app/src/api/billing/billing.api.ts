import {
  addOnEndpoints,
  agreementEndpoints,
  couponEndpoints,
  membershipEndpoints,
  planEndpoints,
  renewalEndpoints,
  subscriberEndpoints,
  subscriptionEndpoints,
} from '@payments-admin/contract';
import { callsTo } from '../calls';

export const plansApi = callsTo(planEndpoints);
export const addOnsApi = callsTo(addOnEndpoints);
export const couponsApi = callsTo(couponEndpoints);
export const agreementsApi = callsTo(agreementEndpoints);
export const renewalsApi = callsTo(renewalEndpoints);
export const subscriptionsApi = callsTo(subscriptionEndpoints);
export const membershipsApi = callsTo(membershipEndpoints);
export const subscribersApi = callsTo(subscriberEndpoints);
