import type { AuditEntry, MerchantDetail } from '@payments-admin/contract';
import { useTranslation } from 'react-i18next';
import { History, Labelled, type TimelineStep } from '@/components';
import { useValueNames } from '@/hooks/useValueNames';
import { Mails } from '../mail/Mails';

export function HistoryTab({ merchant }: { merchant: MerchantDetail }) {
  const { t } = useTranslation();
  const nameValue = useValueNames();

  const describe = ({ action, details }: AuditEntry): Partial<TimelineStep> | undefined => {
    if (action === 'payment_link.create') return { icon: 'link', detail: String(details?.description) };
    return action === 'subscription_email.create'
      ? { detail: nameValue('planId', details?.planId) }
      : undefined;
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
          formatValue={nameValue}
        />
      </Labelled>
    </>
  );
}
