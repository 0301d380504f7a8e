import { z } from 'zod';
import { AddOn, Agreement, Coupon, Plan, Subscription } from '../billing';
import { ComplianceCase } from '../compliance';
import { ACCESS, type Audience } from '../core/permissions';
import { Campaign, FraudFlag, Lead, Partner, Payout, ReferralRule, Tier } from '../growth';
import { Message } from '../inbox';
import { FeatureFlag, FeeSchedule, MerchantDetail, PaymentLink } from '../merchants';
import { FundraisingVerification, Installation, Product } from '../operations';
import { Refund, RefundStatus } from '../payments';

/** The record on which staff see how a command fared, and who may. */
interface Target {
  targetType: string;
  audience: Audience;
  /** The fields of `data` that say what the command is about. The first is the target's id. */
  key: [string, ...string[]];
}

export interface CommandTerms extends Target {
  data: z.ZodObject;
  /** Without one, any 2xx will do. */
  reply?: z.ZodObject;
}

const on = (targetType: string, audience: Audience, key: Target['key'] = ['id']): Target => ({
  targetType,
  audience,
  key,
});

const onMerchant = (...key: Target['key']): Target => on('merchant', ACCESS.merchants, key);

const Changed = z
  .array(z.string())
  .describe(
    'The fields that staff changed, in this command or in earlier ones that are still to be accepted',
  );

const updated = <Shape extends z.ZodRawShape>(record: z.ZodObject<Shape>, target: Target) => ({
  ...target,
  data: record.extend({ changed: Changed }),
});

/** All that the console posts to the platform, as `{ type, data }`. */
export const COMMANDS = {
  'refund.create': {
    ...on('transaction', ACCESS.readTransactions, ['transactionId', 'id']),
    data: Refund.pick({ id: true, transactionId: true, amountMinor: true, currency: true }),
    reply: z.object({ status: RefundStatus, detail: z.string().nullish(), refundId: z.string().nullish() }),
  },
  'payment_link.create': {
    ...onMerchant('merchantId', 'id'),
    data: PaymentLink.pick({
      id: true,
      merchantId: true,
      amountMinor: true,
      currency: true,
      description: true,
    }),
    // It is mailed and opened as it stands, so it must be one web address and nothing more.
    reply: z.object({ url: z.url({ protocol: /^https?$/, normalize: true }).max(2000) }),
  },
  'message.sent': {
    ...on('conversation', ACCESS.support, ['merchantId', 'id']),
    data: Message.extend({ merchantId: z.string(), version: z.int() }),
  },
  'case.decided': {
    ...on('case', ACCESS.compliance),
    // How the officers share and follow their work stays in the console.
    data: ComplianceCase.pick({
      id: true,
      merchantId: true,
      merchantName: true,
      kind: true,
      riskTier: true,
      score: true,
      status: true,
      submittedAt: true,
      decisionReason: true,
      decidedBy: true,
      decidedByName: true,
      decidedAt: true,
      version: true,
    }),
  },

  'merchant.updated': updated(MerchantDetail, onMerchant('id')),
  'subscription.updated': updated(Subscription, onMerchant('merchantId')),
  'fees.updated': updated(FeeSchedule, onMerchant('merchantId')),
  'feature.updated': updated(FeatureFlag, onMerchant('merchantId', 'key')),
  'plan.updated': updated(Plan, on('plan', ACCESS.growth)),
  'add_on.updated': updated(AddOn, on('add_on', ACCESS.growth)),
  'coupon.updated': updated(Coupon, on('coupon', ACCESS.growth)),
  'agreement.updated': updated(Agreement, on('agreement', ACCESS.growth)),
  'tier.updated': updated(Tier, on('tier', ACCESS.growth)),
  'campaign.updated': updated(Campaign, on('campaign', ACCESS.growth)),
  'referral_rule.updated': updated(ReferralRule, on('referral_rule', ACCESS.growth)),
  'lead.updated': updated(Lead, on('lead', ACCESS.growth)),
  'partner.updated': updated(Partner, on('partner', ACCESS.growth)),
  'payout.updated': updated(Payout, on('payout', ACCESS.growth)),
  'fraud_flag.updated': updated(FraudFlag, on('fraud_flag', ACCESS.growth)),
  'product.updated': updated(Product, on('product', ACCESS.operations)),
  'installation.updated': updated(Installation, on('installation', ACCESS.operations)),
  'fundraiser.updated': updated(FundraisingVerification, on('fundraiser', ACCESS.operations)),

  'plan.deleted': { ...on('plan', ACCESS.growth), data: Plan },
  'add_on.deleted': { ...on('add_on', ACCESS.growth), data: AddOn },
  'coupon.deleted': { ...on('coupon', ACCESS.growth), data: Coupon },
  'agreement.deleted': { ...on('agreement', ACCESS.growth), data: Agreement },
  'tier.deleted': { ...on('tier', ACCESS.growth), data: Tier },
  'campaign.deleted': { ...on('campaign', ACCESS.growth), data: Campaign },
  'referral_rule.deleted': { ...on('referral_rule', ACCESS.growth), data: ReferralRule },
  'product.deleted': { ...on('product', ACCESS.operations), data: Product },
} satisfies Record<string, CommandTerms>;

export type CommandType = keyof typeof COMMANDS;
export type CommandData<Type extends CommandType> = z.infer<(typeof COMMANDS)[Type]['data']>;
