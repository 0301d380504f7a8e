import { MAX_MESSAGE_LENGTH, MessageBody } from '@payments-admin/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, Touchable, useBottomInset } from '@/components';
import { Input } from '@/components/Input';
import { useOnline } from '@/hooks/useOnline';
import { classes } from '@/lib/classes';
import { haptics } from '@/lib/haptics';
import { MAX_UNSENT_MESSAGES, queueMessage, setDraft, useOutbox } from '@/stores/outbox';

export function SendBox({ conversationId }: { conversationId: string }) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const draft = useOutbox(({ drafts }) => drafts[conversationId] ?? '');
  const isFull = useOutbox(({ messages }) => messages.length >= MAX_UNSENT_MESSAGES);
  const { data: body, error } = MessageBody.safeParse(draft);
  const excess = draft.trim().length - MAX_MESSAGE_LENGTH;
  const problem =
    (isFull && t('inbox.outboxFull')) ||
    (excess > 0 && t('inbox.tooLong', { count: excess })) ||
    (draft.trim() && error?.issues[0]?.message);
  const canSend = body !== undefined && !problem;

  function send(): void {
    if (!canSend) return;
    haptics.choice();
    queueMessage(conversationId, body);
    setDraft(conversationId, '');
  }

  return (
    <View
      className="border-t border-outline bg-card px-4 pt-2"
      style={{ paddingBottom: useBottomInset() + 8 }}
    >
      <View className="w-full max-w-[728px] gap-2 self-center">
        {(problem || !isOnline) && (
          <Text variant="caption" color={problem ? 'danger' : 'muted'} aria-live="polite" className="px-1">
            {problem || t('inbox.offline')}
          </Text>
        )}
        <View className="flex-row items-end gap-2">
          <View className="flex-1">
            <Input
              multiline
              grows
              aria-label={t('inbox.message')}
              placeholder={t('inbox.placeholder')}
              isInvalid={Boolean(problem)}
              value={draft}
              onChangeText={(text) => setDraft(conversationId, text)}
            />
          </View>
          <Touchable
            aria-label={t('inbox.send')}
            disabled={!canSend}
            onPress={send}
            className={classes(
              'h-[50px] w-[50px] items-center justify-center rounded-2xl',
              canSend ? 'bg-primary' : 'bg-neutral-wash',
            )}
          >
            <Icon name="send" color={canSend ? 'on-primary' : 'muted'} />
          </Touchable>
        </View>
      </View>
    </View>
  );
}
