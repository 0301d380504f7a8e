import { countryName } from '@payments-admin/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '@/api/refusal';
import { IconButton, KeyboardAvoidingView, Screen, useBottomInset } from '@/components';
import { useConversation, useConversations, useMessages } from '@/hooks/useInbox';
import { dotted } from '@/lib/text';
import { useLinks } from '@/navigation/useLinks';
import { UndeliveredBanner } from '../commands/UndeliveredBanner';
import { CorrespondentSheet } from './CorrespondentSheet';
import { MessageList } from './MessageList';
import { SendBox } from './SendBox';

export function Thread({ id }: { id: string }) {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const { data: conversation } = useConversation(id);
  // Offline, a thread that was never opened is known only from the list.
  const listed = useConversations().data?.find((row) => row.id === id);
  const messages = useMessages(id);
  const [showsMerchant, setShowsMerchant] = useState(false);
  const openMerchant = useLinks().linkTo(`/merchants/${id}`);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, for which the send box has already left room.
      keyboardVerticalOffset={-bottomInset}
      style={{ flex: 1 }}
    >
      <Screen
        title={(conversation ?? listed)?.merchantName ?? t('inbox.conversation')}
        subtitle={
          conversation && dotted(conversation.merchant.planName, countryName(conversation.merchant.country))
        }
        actions={
          <>
            {conversation && (
              <IconButton
                icon="information-circle-outline"
                label={t('inbox.about')}
                onPress={() => setShowsMerchant(true)}
              />
            )}
            {openMerchant && (
              <IconButton icon="storefront-outline" label={t('inbox.merchant.open')} onPress={openMerchant} />
            )}
          </>
        }
      >
        <UndeliveredBanner
          targetType="conversation"
          targetId={id}
          className="w-full max-w-[760px] self-center px-4 pt-3"
        />
        <MessageList conversationId={id} conversation={conversation} messages={messages} />
        {!isRefusal(messages.error, 'not_found', 'no_access') && <SendBox conversationId={id} />}
        {showsMerchant && conversation && (
          <CorrespondentSheet conversation={conversation} onClose={() => setShowsMerchant(false)} />
        )}
      </Screen>
    </KeyboardAvoidingView>
  );
}
