import { membershipEndpoints, subscriptionEndpoints } from '@payments-admin/contract';
import { serve } from '../../../core/http/serve';
import { MERCHANT } from '../../merchants/routes';
import { cancelSubscription, changeSubscription } from './change';
import { sendSubscriptionEmail } from './email';
import { listFailedMemberships } from './failed-memberships';
import { findSubscription } from './read';

export const subscriptionRoutes = serve(
  { ...subscriptionEndpoints, ...membershipEndpoints },
  {
    read: ({ db, params }) => findSubscription(db, params.id),
    change: ({ context, actor, params, body }) => changeSubscription(context, actor, params.id, body),
    cancel: ({ context, actor, params, body }) => cancelSubscription(context, actor, params.id, body),
    sendEmail: ({ context, actor, params, body }) =>
      sendSubscriptionEmail(context, actor, params.id, body.planId),
    listFailed: ({ context, query }) => listFailedMemberships(context, query),
  },
  { about: MERCHANT },
);
