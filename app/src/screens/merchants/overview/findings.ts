// What each record says of why a merchant is not working, in words.
import {
  type ComplianceCase,
  type Conversation,
  type DeviceCounts,
  type MerchantDetail,
  type Subscription,
} from '@payments-admin/contract';
import { t } from 'i18next';
import compact from 'lodash/compact';
import maxBy from 'lodash/maxBy';
import type { IconName } from '@/components';
import { formatAgo, formatDate } from '@/lib/dates';
import { dotted } from '@/lib/text';
import type { Tone } from '@/theme';

export interface Finding {
  icon: IconName;
  tone: Tone;
  title: string;
  hint?: string;
  /** Its record is on another of the merchant's tabs, or at a path. */
  tab?: 'payments' | 'subscription' | 'history';
  path?: string;
}

function ofAccount(merchant: MerchantDetail, kycCase: ComplianceCase | undefined): Finding[] {
  const { status, kycStatus, paymentSetup, published } = merchant;
  const blocking = { tone: 'danger', hint: published ? undefined : t('situation.blocks') } as const;
  const blockers = compact<Finding>([
    (status === 'suspended' || status === 'closed') && {
      ...blocking,
      icon: 'ban-outline',
      title: t(`situation.standing.${status}`),
      tab: 'history',
    },
    kycStatus !== 'approved' && {
      ...blocking,
      icon: 'id-card-outline',
      title: t(`situation.kyc.${kycStatus}`),
      path: kycCase && `/compliance/${kycCase.id}`,
    },
    !paymentSetup?.chargesEnabled && {
      ...blocking,
      icon: 'card-outline',
      title: t(paymentSetup ? 'situation.chargesOff' : 'profile.setup.empty'),
      tab: 'payments',
    },
  ]);
  const warnings = compact<Finding>([
    !published &&
      blockers.length === 0 && {
        icon: 'eye-off-outline',
        tone: 'warning',
        title: t('merchants.unpublished'),
        hint: t('merchants.publish.ready'),
        tab: 'history',
      },
    paymentSetup?.payoutsEnabled === false && {
      icon: 'wallet-outline',
      tone: 'warning',
      title: t('situation.payoutsOff'),
      tab: 'payments',
    },
  ]);
  const problems = [...blockers, ...warnings];
  if (problems.length > 0) return problems;
  return [
    {
      icon: 'checkmark',
      tone: 'success',
      title: t('situation.working'),
      hint: t('situation.workingHint'),
      tab: 'payments',
    },
  ];
}

const ofSubscription = ({ status, planName, renewsAt }: Subscription): Finding | false =>
  (status === 'failed' || status === 'past_due') && {
    icon: 'repeat-outline',
    tone: 'warning',
    title: t(`situation.subscription.${status}`),
    hint: dotted(planName, t('situation.due', { date: formatDate(renewsAt) })),
    tab: 'subscription',
  };

const ofDevices = ({ online, offline }: DeviceCounts, merchantId: string): Finding | false =>
  offline > 0 && {
    icon: 'phone-portrait-outline',
    tone: 'warning',
    title: t('situation.devices', { offline, count: online + offline }),
    path: `/devices?merchantId=${merchantId}&online=false`,
  };

const ofCase = ({ id, kind, riskTier, status, newsAt }: ComplianceCase): Finding | false =>
  (status === 'open' || newsAt !== null) && {
    icon: 'shield-outline',
    tone: 'warning',
    title: t(newsAt ? 'situation.caseNews' : 'situation.openCase', { kind: t(`compliance.kind.${kind}`) }),
    hint: newsAt ? formatDate(newsAt) : t(`compliance.tier.${riskTier}`),
    path: `/compliance/${id}`,
  };

const ofChat = ({ id, lastSender, lastMessageAt, lastMessagePreview }: Conversation): Finding => ({
  icon: 'chatbubble-outline',
  tone: lastSender === 'merchant' ? 'info' : 'neutral',
  title: t(`situation.chat.${lastSender}`),
  hint: dotted(formatAgo(lastMessageAt), lastMessagePreview.replace(/\s+/g, ' ')),
  path: `/inbox/${id}`,
});

interface Known {
  subscription?: Subscription | null;
  devices?: DeviceCounts;
  cases?: ComplianceCase[];
  chat?: Conversation;
}

export function findingsOf(
  merchant: MerchantDetail,
  { subscription, devices, cases = [], chat }: Known,
): Finding[] {
  const account = ofAccount(
    merchant,
    maxBy(
      cases.filter(({ kind }) => kind === 'kyc'),
      'submittedAt',
    ),
  );
  const otherCases = compact(cases.map(ofCase)).filter(
    ({ path }) => !account.some((line) => line.path === path),
  );
  return compact([
    ...account,
    subscription && ofSubscription(subscription),
    devices && ofDevices(devices, merchant.id),
    ...otherCases,
    chat && ofChat(chat),
  ]);
}
