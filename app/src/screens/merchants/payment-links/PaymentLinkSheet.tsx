import { formatMoney, type MailStatus, type PaymentLink } from '@payments-admin/contract';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, Share } from 'react-native';
import { Banner, Button, ButtonRow, Card, Sheet, Text, Touchable, useSheet } from '@/components';
import { useUndelivered } from '@/hooks/useCommands';
import { usePaymentLink } from '@/hooks/useMail';
import { dotted } from '@/lib/text';
import { answerTo } from '../../commands/wording';
import { MAIL_TONES } from '../mail/tones';

function ShareButtons({ url }: { url: string }) {
  const { t } = useTranslation();
  const [isCopied, setCopied] = useState(false);
  return (
    <ButtonRow>
      <Button
        variant="tonal"
        icon={isCopied ? 'checkmark' : 'copy-outline'}
        label={t(isCopied ? 'kit.copied' : 'profile.link.copy')}
        onPress={() => void setStringAsync(url).then(setCopied)}
        className="flex-1"
      />
      {/* React Native's own sheet, because expo-sharing takes only files. */}
      {Platform.OS !== 'web' && (
        <Button
          icon="share-outline"
          label={t('profile.link.share')}
          onPress={() => void Share.share({ message: url })}
          className="flex-1"
        />
      )}
    </ButtonRow>
  );
}

function MailOutcome({ status }: { status?: MailStatus | null }) {
  const { t } = useTranslation();
  if (!status) return <Banner message={t('profile.link.mailed')} />;
  return <Banner tone={MAIL_TONES[status]} message={t(`profile.link.mail.${status}`)} />;
}

function Unmade({ link }: { link: PaymentLink }) {
  const { t } = useTranslation();
  const undelivered = useUndelivered({ targetType: 'merchant', targetId: link.merchantId });
  const command = undelivered.find(({ id }) => id === link.id);
  if (command?.state === 'cancelled') return <Banner tone="warning" message={t('profile.link.givenUp')} />;
  if (command?.state === 'refused')
    return <Banner tone="danger" title={answerTo(command)} message={t('profile.link.refused')} />;
  return <Banner tone="warning" icon="time" message={t('profile.link.waiting')} />;
}

/** Opens on the link as it was last seen, and follows it from there. */
export function PaymentLinkSheet({ link, onClose }: { link: PaymentLink; onClose(): void }) {
  const { t } = useTranslation();
  const sheet = useSheet(onClose);
  const latest = usePaymentLink(link.id).data;
  const { url, mailId } = latest?.url ? latest : link;

  return (
    <Sheet
      control={sheet}
      title={t('profile.link.title')}
      subtitle={dotted(formatMoney(link.amountMinor, link.currency), link.description)}
      footer={
        url ? (
          <ShareButtons url={url} />
        ) : (
          <Button variant="tonal" label={t('kit.done')} onPress={sheet.close} />
        )
      }
    >
      {url ? (
        <>
          <Card flush>
            <Touchable role="link" onPress={() => void Linking.openURL(url)} className="p-4">
              <Text variant="label" color="primary">
                {url}
              </Text>
            </Touchable>
          </Card>
          {mailId ? (
            <MailOutcome status={latest?.mailStatus} />
          ) : (
            <Banner tone="warning" message={t('profile.link.unmailed')} />
          )}
        </>
      ) : (
        <Unmade link={link} />
      )}
    </Sheet>
  );
}
