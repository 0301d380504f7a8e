import { read, write } from '../core/endpoint';
import { pageOf, PageQuery } from '../core/lists';
import { notesAt } from '../core/notes';
import { ACCESS } from '../core/permissions';
import { MerchantMail } from './mail';
import { MerchantDetail, MerchantEdit, NewMerchant, PublishRequest, StandingRequest } from './merchants';
import { PaymentLink, PaymentLinkDetail, PaymentLinkRequest } from './payment-links';
import { BankAccount, FeatureFlag, FeatureSwitch, FeeEdit, FeeSchedule, TeamMember } from './profile';

const access = ACCESS.merchants;
const changesStanding = { access, body: StandingRequest, reply: MerchantDetail };

export const merchantEndpoints = {
  read: read('/merchants/:id', { access, reply: MerchantDetail, topics: ['merchants', 'billing'] }),
  create: write('POST', '/merchants/:id', { access, body: NewMerchant, reply: MerchantDetail }),
  edit: write('PATCH', '/merchants/:id', { access, body: MerchantEdit, reply: MerchantDetail }),
  publish: write('POST', '/merchants/:id/publish', { access, body: PublishRequest, reply: MerchantDetail }),
  suspend: write('POST', '/merchants/:id/suspend', changesStanding),
  reinstate: write('POST', '/merchants/:id/reinstate', changesStanding),
  close: write('POST', '/merchants/:id/close', changesStanding),
};

const PROFILE = { access, topics: ['profiles'] } as const;

export const profileEndpoints = {
  readFees: read('/merchants/:id/fees', { ...PROFILE, reply: FeeSchedule.nullable() }),
  setFees: write('PUT', '/merchants/:id/fees', { access, body: FeeEdit, reply: FeeSchedule }),
  listFeatures: read('/merchants/:id/features', { ...PROFILE, reply: pageOf(FeatureFlag) }),
  switchFeature: write('PUT', '/merchants/:id/features/:key', {
    access,
    body: FeatureSwitch,
    reply: FeatureFlag,
  }),
  listTeam: read('/merchants/:id/team', { ...PROFILE, query: PageQuery, reply: pageOf(TeamMember) }),
  readBankAccount: read('/merchants/:id/bank-account', { ...PROFILE, reply: BankAccount.nullable() }),
};

export const merchantNoteEndpoints = notesAt('/merchants/:id/notes', access, 'profiles');

const MAIL = { access, query: PageQuery, topics: ['mail'] } as const;

export const mailEndpoints = {
  list: read('/merchants/:id/mails', { ...MAIL, reply: pageOf(MerchantMail) }),
  resend: write('POST', '/mails/:id/resend', { access, reply: MerchantMail }),
};

export const paymentLinkEndpoints = {
  list: read('/merchants/:id/payment-links', { ...MAIL, reply: pageOf(PaymentLink) }),
  read: read('/payment-links/:id', { access, reply: PaymentLinkDetail, topics: ['mail'] }),
  send: write('POST', '/merchants/:id/payment-links', {
    access,
    body: PaymentLinkRequest,
    reply: PaymentLink,
  }),
};
