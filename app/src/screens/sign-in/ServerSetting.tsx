import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, FormSheet, TextField, useSchemaForm } from '@/components';
import { serverAddressSchema } from '@/lib/server-address';
import { serverAddress, useSettings } from '@/stores/settings';

function ServerSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const form = useSchemaForm(z.object({ server: serverAddressSchema() }), { server: serverAddress() });
  return (
    <FormSheet
      local
      form={form}
      title={t('signIn.server.label')}
      onSubmit={async ({ server }) => useSettings.setState({ server })}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="server"
        kind="url"
        label={t('signIn.server.label')}
        hint={t('signIn.server.hint')}
        placeholder="https://admin.example.com"
      />
    </FormSheet>
  );
}

/** Lets one build of the phone app be pointed at any server. */
export function ServerSetting() {
  const { t } = useTranslation();
  const address = useSettings(serverAddress).replace('https://', '');
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        compact
        variant="text"
        icon="server-outline"
        label={address ? t('signIn.server.current', { address }) : t('signIn.server.missing')}
        onPress={() => setOpen(true)}
      />
      {isOpen && <ServerSheet onClose={() => setOpen(false)} />}
    </>
  );
}
