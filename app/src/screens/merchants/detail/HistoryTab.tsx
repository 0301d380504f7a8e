import {
  type AuditEntry,
  countryName,
  formatBps,
  formatPhone,
  type MerchantDetail,
} from '@payments-admin/contract';
import { useTranslation } from 'react-i18next';
import { History, Labelled, type TimelineStep } from '@/components';
import { useAllAddOns, useAllCoupons, useAllPlans } from '@/hooks/useAllPlans';
import { Mails } from '../mail/Mails';

export function HistoryTab({ merchant }: { merchant: MerchantDetail }) {
  const { t } = useTranslation();
  const plans = useAllPlans().data;
  const addOns = useAllAddOns().data;
  const coupons = useAllCoupons().data;
  const planName = (planId: unknown) => plans?.find(({ id }) => id === planId)?.name;

  const formatValue = (field: string, value: unknown): string | undefined => {
    if (field === 'percentBps' && typeof value === 'number') return `${formatBps(value)}%`;
    if (field === 'addOnIds' && Array.isArray(value) && value.length > 0) {
      return value.map((held) => addOns?.find(({ id }) => id === held)?.name ?? held).join(', ');
    }
    if (typeof value !== 'string') return undefined;
    if (field === 'country') return countryName(value);
    if (field === 'phone') return formatPhone(value);
    if (field === 'couponId') return coupons?.find(({ id }) => id === value)?.code;
    return field === 'planId' ? planName(value) : undefined;
  };

  const describe = ({ action, details }: AuditEntry): Partial<TimelineStep> | undefined => {
    if (action === 'payment_link.create') return { icon: 'link', detail: String(details?.description) };
    if (action === 'mail.resend') return { icon: 'mail-outline', title: t('profile.mail.resendAsked') };
    if (action !== 'subscription_email.create') return undefined;
    return { icon: 'mail-outline', title: t('profile.email.written'), detail: planName(details?.planId) };
  };

  return (
    <>
      <Mails merchant={merchant} />
      <Labelled label={t('profile.mail.changes')}>
        <History
          persist
          targetType="merchant"
          targetId={merchant.id}
          describe={describe}
          formatValue={formatValue}
        />
      </Labelled>
    </>
  );
}
