import type { Message, PlatformCommand } from '@payments-admin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Icon, Text } from '@/components';
import { classes } from '@/lib/classes';
import { formatTime } from '@/lib/dates';
import { dotted } from '@/lib/text';
import { removeUnsent, retryUnsent, type Unsent } from '@/stores/outbox';
import { useSignedIn } from '@/stores/session';
import { fateOf, isUntried } from '../commands/wording';

const LOOKS = {
  merchant: { box: 'rounded-bl-md border-outline bg-card', color: 'ink' },
  admin: { box: 'rounded-br-md border-transparent bg-hero-middle', color: 'on-hero' },
  queued: { box: 'rounded-br-md border-transparent bg-info-wash', color: 'info' },
  failed: { box: 'rounded-br-md border-danger/20 bg-danger-wash', color: 'danger' },
} as const;

function Bubble({ look, body, children }: { look: keyof typeof LOOKS; body: string; children: ReactNode }) {
  return (
    <View className={classes('gap-1', look === 'merchant' ? 'items-start' : 'items-end')}>
      <View className={classes('max-w-[85%] rounded-[20px] border px-3.5 py-2.5', LOOKS[look].box)}>
        <Text selectable color={LOOKS[look].color}>
          {body}
        </Text>
      </View>
      {children}
    </View>
  );
}

/** `undelivered` is a reply's command, while the platform lacks it. */
export function SentBubble({ message, undelivered }: { message: Message; undelivered?: PlatformCommand }) {
  const { t } = useTranslation();
  const { sender, body, adminId, adminName, sentAt } = message;
  const author = adminId === useSignedIn().user.id ? t('inbox.you') : adminName;
  const fate = undelivered && !isUntried(undelivered) && fateOf(undelivered);
  const state = t(fate ? `commands.fate.${fate}.label` : 'inbox.state.sent');
  return (
    <Bubble look={fate && fate !== 'waiting' ? 'failed' : sender} body={body}>
      <Text variant="caption" className="px-1">
        {dotted(author, formatTime(sentAt), sender === 'admin' && state)}
      </Text>
    </Bubble>
  );
}

export function UnsentBubble({ message: { clientId, body, state, problem } }: { message: Unsent }) {
  const { t } = useTranslation();
  const hasFailed = state === 'failed';
  const color = hasFailed ? 'danger' : 'muted';
  return (
    <Bubble look={state} body={body}>
      <View aria-live="polite" className="max-w-full flex-row items-center gap-1 px-1">
        <Icon name={hasFailed ? 'alert-circle' : 'time-outline'} size={14} color={color} />
        <Text variant="caption" color={color} className="shrink">
          {dotted(t(`inbox.state.${state}`), hasFailed && problem)}
        </Text>
      </View>
      {hasFailed && (
        <View className="flex-row gap-2">
          <Button compact variant="outlined" label={t('kit.delete')} onPress={() => removeUnsent(clientId)} />
          <Button compact variant="tonal" label={t('kit.retry')} onPress={() => retryUnsent(clientId)} />
        </View>
      )}
    </Bubble>
  );
}
