import { type ConversationDetail, formatPhone } from '@payments-admin/contract';
import { useTranslation } from 'react-i18next';
import { Fact, MerchantStatusPill, RowGroup, Sheet, useSheet } from '@/components';

interface CorrespondentSheetProps {
  conversation: ConversationDetail;
  onClose(): void;
}

export function CorrespondentSheet({ conversation, onClose }: CorrespondentSheetProps) {
  const { t } = useTranslation();
  const { merchantId, merchantName, merchant } = conversation;
  const sheet = useSheet(onClose);

  return (
    <Sheet control={sheet} title={merchantName} subtitle={merchant.legalName}>
      <RowGroup>
        <Fact label={t('inbox.merchant.status')} value={<MerchantStatusPill status={merchant.status} />} />
        <Fact label={t('inbox.merchant.plan')} value={merchant.planName} />
        <Fact copyable label={t('inbox.merchant.email')} value={merchant.email} />
        <Fact
          copyable
          label={t('inbox.merchant.phone')}
          value={merchant.phone && formatPhone(merchant.phone)}
        />
        <Fact copyable label={t('inbox.merchant.id')} value={merchantId} />
      </RowGroup>
    </Sheet>
  );
}
