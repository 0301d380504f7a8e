import type { MailStatus, MerchantMail } from '@payments-admin/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  IconTile,
  Labelled,
  QueryView,
  RowCard,
  RowsSkeleton,
  Sheet,
  ShowMore,
  StatusPill,
  Text,
  useSheet,
} from '@/components';
import { useMails } from '@/hooks/useMail';
import { formatDateTime } from '@/lib/dates';
import type { Tone } from '@/theme';

const TONES: Record<MailStatus, Tone> = {
  queued: 'warning',
  sent: 'success',
  kept: 'neutral',
  failed: 'danger',
};

function MailSheet({ mail, onClose }: { mail: MerchantMail; onClose(): void }) {
  const { t } = useTranslation();
  const outcome = t(`profile.mail.explained.${mail.status}`);
  return (
    <Sheet
      control={useSheet(onClose)}
      title={mail.subject}
      subtitle={t('profile.link.to', { email: mail.address })}
    >
      <Banner
        tone={TONES[mail.status]}
        title={mail.problem ? outcome : undefined}
        message={mail.problem ?? outcome}
      />
      <Text selectable>{mail.body}</Text>
    </Sheet>
  );
}

/** Each mail to a merchant, and how it fared. Nothing is drawn if there are none. */
export function Mails({ merchantId }: { merchantId: string }) {
  const { t } = useTranslation();
  const list = useMails(merchantId);
  const [openId, setOpenId] = useState<string>();
  const opened = list.data?.find(({ id }) => id === openId);

  return (
    <QueryView quiet query={list} skeleton={<RowsSkeleton count={1} />} empty={null}>
      {(mails) => (
        <Labelled label={t('profile.mail.title')}>
          {mails.map((mail) => (
            <RowCard
              key={mail.id}
              leading={<IconTile name="mail-outline" tone={TONES[mail.status]} />}
              title={mail.subject}
              meta={formatDateTime(mail.createdAt)}
              badge={<StatusPill tone={TONES[mail.status]} label={t(`profile.mail.status.${mail.status}`)} />}
              onPress={() => setOpenId(mail.id)}
            />
          ))}
          <ShowMore list={list} />
          {opened && <MailSheet mail={opened} onClose={() => setOpenId(undefined)} />}
        </Labelled>
      )}
    </QueryView>
  );
}
