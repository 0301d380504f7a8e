import {
  ACCESS,
  FailedMembership,
  IdParams,
  MerchantMail,
  pageOf,
  PageQuery,
  Subscription,
  SubscriptionCancellation,
  SubscriptionEdit,
  SubscriptionEmailRequest,
} from '@payments-admin/contract';
import type { Routes } from '../../../core/http/routing';
import { partOfMerchant } from '../../merchants/routes';
import { cancelSubscription, changeSubscription } from './change';
import { sendSubscriptionEmail } from './email';
import { listFailedMemberships } from './failed-memberships';
import { selectSubscription } from './read';

export const subscriptionRoutes: Routes = (api, context) => {
  const options = partOfMerchant(context.db);
  const oneSubscription = { params: IdParams, response: { 200: Subscription } };

  api.get(
    '/merchants/:id/subscription',
    { ...options, schema: { params: IdParams, response: { 200: Subscription.nullable() } } },
    async ({ params }) => (await selectSubscription(context.db, params.id).executeTakeFirst()) ?? null,
  );

  api.patch(
    '/merchants/:id/subscription',
    { ...options, schema: { ...oneSubscription, body: SubscriptionEdit } },
    ({ actor, params, body }) => changeSubscription(context, actor, params.id, body),
  );

  api.post(
    '/merchants/:id/subscription/cancel',
    { ...options, schema: { ...oneSubscription, body: SubscriptionCancellation } },
    ({ actor, params, body }) => cancelSubscription(context, actor, params.id, body.reason),
  );

  api.post(
    '/merchants/:id/subscription-emails',
    {
      ...options,
      schema: { params: IdParams, body: SubscriptionEmailRequest, response: { 200: MerchantMail } },
    },
    ({ actor, params, body }) => sendSubscriptionEmail(context, actor, params.id, body.planId),
  );

  api.get(
    '/failed-memberships',
    {
      config: { access: ACCESS.merchants },
      schema: { querystring: PageQuery, response: { 200: pageOf(FailedMembership) } },
    },
    ({ query }) => listFailedMemberships(context, query),
  );
};
