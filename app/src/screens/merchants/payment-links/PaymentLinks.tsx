import { formatMoney } from '@payments-admin/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, Labelled, QueryView, RowCard, RowsSkeleton, ShowMore, StatusPill } from '@/components';
import { useUndelivered } from '@/hooks/useCommands';
import { usePaymentLinks } from '@/hooks/useMail';
import { formatDateTime } from '@/lib/dates';
import { FatePill } from '../../commands/FatePill';
import { PaymentLinkSheet } from './PaymentLinkSheet';

/** The links that a merchant has been sent, to share again. Nothing is drawn if there are none. */
export function PaymentLinks({ merchantId }: { merchantId: string }) {
  const { t } = useTranslation();
  const list = usePaymentLinks(merchantId);
  const [openId, setOpenId] = useState<string>();
  const opened = list.data?.find(({ id }) => id === openId);
  const undelivered = useUndelivered({ targetType: 'merchant', targetId: merchantId });

  const unmadePill = (linkId: string) => {
    const command = undelivered.find(({ id }) => id === linkId);
    return command ? (
      <FatePill command={command} />
    ) : (
      <StatusPill tone="warning" label={t('profile.link.waitingPill')} />
    );
  };

  return (
    <QueryView quiet query={list} skeleton={<RowsSkeleton count={1} />} empty={null}>
      {(links) => (
        <Labelled label={t('profile.link.list')}>
          {links.map((link) => (
            <RowCard
              key={link.id}
              leading={<IconTile name="link-outline" />}
              title={link.description}
              value={formatMoney(link.amountMinor, link.currency)}
              meta={formatDateTime(link.createdAt)}
              badge={link.url ? undefined : unmadePill(link.id)}
              onPress={() => setOpenId(link.id)}
            />
          ))}
          <ShowMore list={list} />
          {opened && <PaymentLinkSheet link={opened} onClose={() => setOpenId(undefined)} />}
        </Labelled>
      )}
    </QueryView>
  );
}
