import type { Merchant } from '@payments-admin/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, Labelled, QueryView, RowCard, RowsSkeleton, ShowMore, StatusPill } from '@/components';
import { useMails } from '@/hooks/useMail';
import { formatDateTime } from '@/lib/dates';
import { MailSheet } from './MailSheet';
import { MAIL_TONES } from './tones';

/** Each mail to a merchant, and how it fared. Nothing is drawn if there are none. */
export function Mails({ merchant }: { merchant: Merchant }) {
  const { t } = useTranslation();
  const list = useMails(merchant.id);
  const [openId, setOpenId] = useState<string>();
  const opened = list.data?.find(({ id }) => id === openId);

  return (
    <QueryView quiet query={list} skeleton={<RowsSkeleton count={1} />} empty={null}>
      {(mails) => (
        <Labelled label={t('profile.mail.title')}>
          {mails.map((mail) => (
            <RowCard
              key={mail.id}
              leading={<IconTile name="mail-outline" tone={MAIL_TONES[mail.status]} />}
              title={mail.subject}
              meta={formatDateTime(mail.createdAt)}
              badge={
                <StatusPill tone={MAIL_TONES[mail.status]} label={t(`profile.mail.status.${mail.status}`)} />
              }
              onPress={() => setOpenId(mail.id)}
            />
          ))}
          <ShowMore list={list} />
          {opened && <MailSheet mail={opened} merchant={merchant} onClose={() => setOpenId(undefined)} />}
        </Labelled>
      )}
    </QueryView>
  );
}
