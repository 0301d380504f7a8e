import type { Admin } from '@payments-admin/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { adminsApi } from '@/api/team/team.api';
import { type IconName, Labelled, MenuRow, RowGroup } from '@/components';
import { useOnline } from '@/hooks/useOnline';
import { DecisionSheet } from '../records';
import { PermissionsSheet } from './PermissionsSheet';

type Action = 'unlock' | 'endSessions' | 'disable' | 'enable';

export function AccessActions({ admin }: { admin: Admin }) {
  const { t } = useTranslation();
  const disabled = !useOnline();
  const [open, setOpen] = useState<Action | 'permissions'>();
  const onClose = (): void => setOpen(undefined);

  const rowFor = (action: Action, icon: IconName) => (
    <MenuRow
      icon={icon}
      tone={action === 'disable' ? 'danger' : undefined}
      title={t(`team.actions.${action}.label`)}
      disabled={disabled}
      onPress={() => setOpen(action)}
    />
  );

  return (
    <Labelled label={t('team.access')}>
      <RowGroup>
        {admin.lockedUntil !== null && rowFor('unlock', 'lock-open-outline')}
        <MenuRow
          icon="key-outline"
          title={t('team.changePermissions')}
          disabled={disabled}
          onPress={() => setOpen('permissions')}
        />
        {admin.sessionCount > 0 && rowFor('endSessions', 'log-out-outline')}
        {admin.enabled ? rowFor('disable', 'ban-outline') : rowFor('enable', 'checkmark')}
      </RowGroup>
      {open === 'permissions' && <PermissionsSheet admin={admin} onClose={onClose} />}
      {open && open !== 'permissions' && (
        <DecisionSheet
          thing="admin"
          source={adminsApi}
          record={admin}
          write={adminsApi[open]}
          outcome={{}}
          reason="optional"
          destructive={open === 'disable'}
          title={t(`team.actions.${open}.label`)}
          subtitle={admin.name}
          message={t(`team.actions.${open}.message`)}
          confirmLabel={t(`team.actions.${open}.label`)}
          savedMessage={t(`team.actions.${open}.done`)}
          onClose={onClose}
        />
      )}
    </Labelled>
  );
}
