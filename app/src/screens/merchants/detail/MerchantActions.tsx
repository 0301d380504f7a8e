import {
  type MerchantDetail,
  publishBlockers,
  type StandingChange,
  standingChangesFor,
} from '@payments-admin/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar, Button, MenuSheet } from '@/components';
import { SendPaymentLink } from '../payment-links/SendPaymentLink';
import { SubscriptionEmailSheet } from '../mail/SubscriptionEmailSheet';
import { PublishBlockedSheet, PublishSheet, UnpublishSheet } from './PublishSheets';
import { STANDING_LOOKS, StandingSheet } from './StandingSheet';

type OpenSheet = 'menu' | 'link' | 'email' | 'publish' | 'blocked' | 'unpublish' | StandingChange;

const SENDING_ICONS = { link: 'link-outline', email: 'mail-outline' } as const;

export function MerchantActions({ merchant }: { merchant: MerchantDetail }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState<OpenSheet>();
  const sheet = { merchant, onClose: () => setOpen(undefined) };

  const sending = (['link', 'email'] as const).map((kind) => ({
    icon: SENDING_ICONS[kind],
    title: t(`profile.${kind}.action`),
    hint: t(`profile.${kind}.effect`),
    onPress: () => setOpen(kind),
  }));
  const standing = standingChangesFor(merchant.status).map((change) => ({
    ...STANDING_LOOKS[change],
    title: t(`merchants.${change}.action`),
    hint: t(`merchants.${change}.effect`),
    onPress: () => setOpen(change),
  }));

  return (
    <>
      <ActionBar>
        <Button
          writes
          variant="outlined"
          label={t('merchants.actions')}
          onPress={() => setOpen('menu')}
          className="flex-1"
        />
        {merchant.published ? (
          <Button
            writes
            variant="tonal"
            label={t('merchants.unpublish.action')}
            onPress={() => setOpen('unpublish')}
            className="flex-1"
          />
        ) : (
          <Button
            writes
            label={t('merchants.publish.action')}
            onPress={() => setOpen(publishBlockers(merchant).length > 0 ? 'blocked' : 'publish')}
            className="flex-1"
          />
        )}
      </ActionBar>
      {open === 'menu' && (
        <MenuSheet
          title={merchant.tradingName}
          items={merchant.status === 'closed' ? standing : [...sending, ...standing]}
          onClose={sheet.onClose}
        />
      )}
      {open === 'link' && <SendPaymentLink {...sheet} />}
      {open === 'email' && <SubscriptionEmailSheet {...sheet} />}
      {open === 'publish' && <PublishSheet {...sheet} />}
      {open === 'blocked' && <PublishBlockedSheet {...sheet} onContinue={() => setOpen('publish')} />}
      {open === 'unpublish' && <UnpublishSheet {...sheet} />}
      {(open === 'suspend' || open === 'reinstate' || open === 'close') && (
        <StandingSheet change={open} {...sheet} />
      )}
    </>
  );
}
