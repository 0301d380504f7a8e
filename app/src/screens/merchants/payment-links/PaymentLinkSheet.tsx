import { formatMoney, type PaymentLink } from '@payments-admin/contract';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, Share } from 'react-native';
import { Banner, Button, ButtonRow, Card, Sheet, Text, Touchable, useSheet } from '@/components';
import { dotted } from '@/lib/text';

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

export function PaymentLinkSheet({ link, onClose }: { link: PaymentLink; onClose(): void }) {
  const { t } = useTranslation();
  const sheet = useSheet(onClose);
  const { url, mailId } = link;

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
          <Banner
            tone={mailId ? 'info' : 'warning'}
            message={t(mailId ? 'profile.link.mailed' : 'profile.link.unmailed')}
          />
        </>
      ) : (
        <Banner tone="warning" icon="time" message={t('profile.link.waiting')} />
      )}
    </Sheet>
  );
}
