import { read, write } from '../core/endpoint';
import { pageOf, PageQuery } from '../core/lists';
import { ACCESS } from '../core/permissions';
import { recordAt } from '../core/record-endpoints';
import { MerchantMail, SubscriptionEmailRequest } from '../merchants/mail';
import { Agreement, AgreementEdit, AgreementFields, AgreementQuery } from './agreements';
import {
  AddOn,
  AddOnFields,
  Coupon,
  CouponFields,
  OfferQuery,
  Plan,
  PlanFields,
  Renewal,
  RenewalQuery,
  SubscriberQuery,
  Subscribers,
} from './offers';
import { FailedMembership, Subscription, SubscriptionCancellation, SubscriptionEdit } from './subscriptions';

const OFFERS = { access: ACCESS.growth, readers: ACCESS.readPlans, topics: ['billing'] } as const;

export const planEndpoints = recordAt('/plans', Plan, OFFERS).all(OfferQuery, PlanFields);
export const addOnEndpoints = recordAt('/add-ons', AddOn, OFFERS).all(OfferQuery, AddOnFields);
export const couponEndpoints = recordAt('/coupons', Coupon, { ...OFFERS, topics: ['billing', 'clock'] }).all(
  OfferQuery,
  CouponFields,
);
export const subscriberEndpoints = {
  count: read('/subscriber-counts', {
    access: ACCESS.growth,
    query: SubscriberQuery,
    reply: Subscribers,
    topics: ['billing', 'merchants'],
  }),
};

const agreement = recordAt('/agreements', Agreement, { access: ACCESS.growth, topics: ['billing', 'clock'] });
export const agreementEndpoints = {
  ...agreement.all(AgreementQuery, AgreementFields),
  edit: agreement.edit(AgreementEdit),
};

export const renewalEndpoints = recordAt('/renewals', Renewal, {
  access: ACCESS.growth,
  topics: ['billing', 'merchants', 'clock'],
}).reads(RenewalQuery);

const access = ACCESS.merchants;

export const subscriptionEndpoints = {
  read: read('/merchants/:id/subscription', { access, reply: Subscription.nullable(), topics: ['billing'] }),
  change: write('PATCH', '/merchants/:id/subscription', {
    access,
    body: SubscriptionEdit,
    reply: Subscription,
  }),
  cancel: write('POST', '/merchants/:id/subscription/cancel', {
    access,
    body: SubscriptionCancellation,
    reply: Subscription,
  }),
};

export const membershipEndpoints = {
  listFailed: read('/failed-memberships', {
    access,
    query: PageQuery,
    reply: pageOf(FailedMembership),
    topics: ['billing', 'merchants', 'mail', 'clock'],
  }),
  sendEmail: write('POST', '/merchants/:id/subscription-emails', {
    access,
    body: SubscriptionEmailRequest,
    reply: MerchantMail,
  }),
};
