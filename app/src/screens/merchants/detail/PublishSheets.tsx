import { type MerchantDetail, type PublishBlocker, publishBlockers } from '@payments-admin/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet, MenuRow, ReasonSheet, RowGroup, Sheet, useSheet } from '@/components';
import { usePublishMerchant, useSeenOfMerchant } from '@/hooks/useMerchant';

const CONDITIONS: PublishBlocker[] = ['kyc', 'charges', 'standing'];

interface MerchantSheetProps {
  merchant: MerchantDetail;
  onClose(): void;
}

export function PublishSheet({ merchant, onClose }: MerchantSheetProps) {
  const { t } = useTranslation();
  const publish = usePublishMerchant();
  const seen = useSeenOfMerchant(merchant.id, merchant);
  const { id, version } = seen.record;
  return (
    <ConfirmSheet
      title={t('merchants.publish.question', { name: merchant.tradingName })}
      message={t('merchants.publish.effect')}
      confirmLabel={t('merchants.publish.action')}
      savedMessage={t('merchants.publish.done')}
      seen={seen}
      onConfirm={() => publish.mutateAsync({ id, version, published: true })}
      onClose={onClose}
    />
  );
}

export function UnpublishSheet({ merchant, onClose }: MerchantSheetProps) {
  const { t } = useTranslation();
  const publish = usePublishMerchant();
  const seen = useSeenOfMerchant(merchant.id, merchant);
  const { id, version } = seen.record;
  return (
    <ReasonSheet
      optional
      title={t('merchants.unpublish.question', { name: merchant.tradingName })}
      message={t('merchants.unpublish.effect')}
      confirmLabel={t('merchants.unpublish.action')}
      savedMessage={t('merchants.unpublish.done')}
      seen={seen}
      onConfirm={(reason) => publish.mutateAsync({ id, version, published: false, reason })}
      onClose={onClose}
    />
  );
}

export function PublishBlockedSheet({
  merchant,
  onClose,
  onContinue,
}: MerchantSheetProps & { onContinue(): void }) {
  const { t } = useTranslation();
  const [isContinuing, setContinuing] = useState(false);
  const sheet = useSheet(isContinuing ? onContinue : onClose);
  const blockers = publishBlockers(merchant);
  // The last one may go while the sheet is open.
  const isClear = blockers.length === 0;
  const kyc = t(`merchants.kyc.${merchant.kycStatus}`);

  return (
    <Sheet
      control={sheet}
      title={t(isClear ? 'merchants.publish.ready' : 'merchants.publish.blocked')}
      subtitle={isClear ? undefined : t('merchants.publish.blockedHint')}
      footer={
        <Button
          variant="tonal"
          label={t(isClear ? 'merchants.publish.continue' : 'kit.done')}
          onPress={() => {
            setContinuing(isClear);
            sheet.close();
          }}
        />
      }
    >
      <RowGroup>
        {CONDITIONS.map((condition) =>
          blockers.includes(condition) ? (
            <MenuRow
              key={condition}
              icon="close"
              tone="danger"
              title={t(`merchants.publish.conditions.${condition}.unmet`)}
              hint={t(`merchants.publish.conditions.${condition}.hint`, { kyc })}
            />
          ) : (
            <MenuRow
              key={condition}
              icon="checkmark"
              tone="success"
              title={t(`merchants.publish.conditions.${condition}.met`)}
            />
          ),
        )}
      </RowGroup>
    </Sheet>
  );
}
