import { type ConversationDetail, formatPhone } from '@payments-admin/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Fact, MerchantStatusPill, RowGroup, Sheet, useSheet } from '@/components';
import { useLinks } from '@/navigation/useLinks';

interface CorrespondentSheetProps {
  conversation: ConversationDetail;
  onClose(): void;
}

export function CorrespondentSheet({ conversation, onClose }: CorrespondentSheetProps) {
  const { t } = useTranslation();
  const { canOpen, open } = useLinks();
  const { merchantId, merchantName, merchant } = conversation;
  const [wantsProfile, setWantsProfile] = useState(false);
  const sheet = useSheet(() => {
    onClose();
    if (wantsProfile) open('Merchants', { id: merchantId });
  });

  const openProfile = (): void => {
    setWantsProfile(true);
    sheet.close();
  };

  return (
    <Sheet
      control={sheet}
      title={merchantName}
      subtitle={merchant.legalName}
      footer={
        canOpen('Merchants') && (
          <Button variant="tonal" label={t('inbox.merchant.open')} onPress={openProfile} />
        )
      }
    >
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
