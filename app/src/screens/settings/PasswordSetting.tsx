import { PasswordChange } from '@payments-admin/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSheet, MenuRow, RowGroup, TextField, useSchemaForm } from '@/components';
import { useChangeOwnPassword } from '@/hooks/useTeam';

function PasswordSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const form = useSchemaForm(
    PasswordChange.extend({ repeated: z.string() }).refine(
      ({ newPassword, repeated }) => repeated === newPassword,
      {
        path: ['repeated'],
        error: t('team.password.differs'),
      },
    ),
    { currentPassword: '', newPassword: '', repeated: '' },
  );
  const change = useChangeOwnPassword();
  const secret = {
    control: form.control,
    kind: 'password',
    secureTextEntry: true,
    autoComplete: 'new-password',
  } as const;

  return (
    <FormSheet
      form={form}
      title={t('team.password.change')}
      subtitle={t('team.password.hint')}
      savedMessage={t('team.password.changed')}
      onSubmit={({ currentPassword, newPassword }) => change.mutateAsync({ currentPassword, newPassword })}
      onClose={onClose}
    >
      <TextField
        {...secret}
        name="currentPassword"
        autoComplete="current-password"
        label={t('team.password.current')}
      />
      <TextField
        {...secret}
        name="newPassword"
        label={t('team.password.next')}
        hint={t('team.password.rule')}
      />
      <TextField {...secret} name="repeated" label={t('team.password.repeat')} />
    </FormSheet>
  );
}

export function PasswordSetting() {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <RowGroup>
        <MenuRow
          icon="key-outline"
          title={t('team.password.change')}
          hint={t('team.password.hint')}
          onPress={() => setOpen(true)}
        />
      </RowGroup>
      {isOpen && <PasswordSheet onClose={() => setOpen(false)} />}
    </>
  );
}
