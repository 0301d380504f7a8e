import { isBeingSent, type PlatformCommand } from '@payments-admin/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { messageOf } from '@/api/refusal';
import { ActionBar, Button, ReasonSheet, showToast } from '@/components';
import { useGiveUpCommand, useRetryCommand } from '@/hooks/useCommands';
import { dotted } from '@/lib/text';
import { fateOf, headlineOf } from './wording';

function GiveUpSheet({ command, onClose }: { command: PlatformCommand; onClose(): void }) {
  const { t } = useTranslation();
  const giveUp = useGiveUpCommand();
  return (
    <ReasonSheet
      destructive
      title={t('commands.giveUp.question')}
      subtitle={dotted(command.targetName, headlineOf(command))}
      message={t('commands.giveUp.effect')}
      confirmLabel={t('commands.giveUp.action')}
      savedMessage={t('commands.giveUp.done')}
      onConfirm={(reason) => giveUp.mutateAsync({ id: command.id, reason })}
      onClose={onClose}
    />
  );
}

export function CommandActions({ command }: { command: PlatformCommand }) {
  const { t } = useTranslation();
  const retry = useRetryCommand();
  const [isGivingUp, setGivingUp] = useState(false);

  const retryNow = (): void =>
    retry.mutate(
      { id: command.id },
      {
        onSuccess: (tried) =>
          showToast(t(`commands.fate.${fateOf(tried)}.title`), tried.differs ? 'error' : undefined),
        onError: (error) => showToast(messageOf(error), 'error'),
      },
    );

  return (
    <>
      {isBeingSent(command) && command.differs && (
        <ActionBar>
          <Button
            writes
            variant="dangerTonal"
            label={t('commands.giveUp.action')}
            disabled={retry.isPending}
            onPress={() => setGivingUp(true)}
            className="flex-1"
          />
          <Button
            writes
            icon="refresh"
            label={t('commands.retry')}
            busy={retry.isPending}
            busyLabel={t('commands.retrying')}
            onPress={retryNow}
            className="flex-1"
          />
        </ActionBar>
      )}
      {isGivingUp && <GiveUpSheet command={command} onClose={() => setGivingUp(false)} />}
    </>
  );
}
