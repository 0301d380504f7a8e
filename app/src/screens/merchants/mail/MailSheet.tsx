import { canResend, type Merchant, type MerchantMail } from '@payments-admin/contract';
import { useTranslation } from 'react-i18next';
import { messageOf } from '@/api/refusal';
import { Banner, Button, Sheet, showToast, Text, useSheet } from '@/components';
import { useResendMail } from '@/hooks/useMail';
import { MAIL_TONES } from './tones';

interface MailSheetProps {
  mail: MerchantMail;
  merchant: Pick<Merchant, 'email' | 'status'>;
  onClose(): void;
}

export function MailSheet({ mail, merchant, onClose }: MailSheetProps) {
  const { t } = useTranslation();
  const sheet = useSheet(onClose);
  const resend = useResendMail();
  const outcome = t(`profile.mail.explained.${mail.status}`);
  const isResendable = canResend(mail) && merchant.status !== 'closed';

  const onResent = (): void => {
    sheet.close();
    showToast(t('profile.email.queued'));
  };

  return (
    <Sheet
      control={sheet}
      title={mail.subject}
      subtitle={t('profile.link.to', { email: mail.address })}
      busy={resend.isPending}
      footer={
        isResendable && (
          <Button
            writes
            icon="mail-outline"
            label={t('profile.mail.resend')}
            busy={resend.isPending}
            busyLabel={t('profile.link.sending')}
            onPress={() => resend.mutate({ id: mail.id }, { onSuccess: onResent })}
          />
        )
      }
    >
      {isResendable && resend.isError && <Banner tone="danger" message={messageOf(resend.error)} />}
      <Banner
        tone={MAIL_TONES[mail.status]}
        title={mail.problem ? outcome : undefined}
        message={mail.problem ?? outcome}
      />
      {mail.resentAs ? <Banner message={t('profile.mail.resent')} /> : null}
      {isResendable && merchant.email !== mail.address && (
        <Banner message={t('profile.mail.newAddress', { email: merchant.email })} />
      )}
      <Text selectable>{mail.body}</Text>
    </Sheet>
  );
}
