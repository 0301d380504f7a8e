import { type Admin, Permission, PermissionsEdit } from '@payments-admin/contract';
import xor from 'lodash/xor';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormSheet, SwitchRow, useSchemaForm } from '@/components';
import { useSeen } from '@/hooks/useSeen';
import { useSetPermissions } from '@/hooks/useTeam';
import { permissionText } from '@/lib/permissions';

export function PermissionsSheet({ admin, onClose }: { admin: Admin; onClose(): void }) {
  const { t } = useTranslation();
  const seen = useSeen(admin, { targetType: 'admin', targetId: admin.id });
  const { id, version, permissions } = seen.record;
  const form = useSchemaForm(PermissionsEdit, { permissions });
  const { field } = useController({ control: form.control, name: 'permissions' });
  const save = useSetPermissions();

  return (
    <FormSheet
      form={form}
      seen={seen}
      title={t('team.changePermissions')}
      subtitle={admin.name}
      savedMessage={t('team.permissionsSaved')}
      onSubmit={(edit) => save.mutateAsync({ ...edit, id, version })}
      onClose={onClose}
    >
      <View>
        {Permission.options.map((permission) => (
          <SwitchRow
            key={permission}
            flush
            label={permissionText(permission)}
            hint={permissionText(permission, 'hint')}
            value={field.value.includes(permission)}
            onChange={() => field.onChange(xor(field.value, [permission]))}
          />
        ))}
      </View>
    </FormSheet>
  );
}
