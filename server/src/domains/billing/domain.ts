import type { Domain } from '../../core/domain';
import { addOnRoutes } from './add-on-routes';
import { agreementRoutes } from './agreements';
import { couponRoutes } from './coupon-routes';
import { addOnResource, couponResource, planResource } from './ingest';
import { planRoutes } from './plan-routes';
import { renewalRoutes } from './renewal-routes';
import { subscriberRoutes } from './subscriber-routes';
import { followMerchant } from './subscriptions/change';
import { countFailedMemberships } from './subscriptions/failed-memberships';
import { endWithMerchants, subscriptionResource } from './subscriptions/ingest';
import { subscriptionRoutes } from './subscriptions/routes';

export const billing: Domain = {
  routes: [
    addOnRoutes,
    couponRoutes,
    planRoutes,
    renewalRoutes,
    agreementRoutes,
    subscriberRoutes,
    subscriptionRoutes,
  ],
  resources: [addOnResource, couponResource, planResource, subscriptionResource],
  hooks: { subscriberChanged: followMerchant, subscribersClosed: endWithMerchants },
  queues: { failed_memberships: countFailedMemberships },
};
