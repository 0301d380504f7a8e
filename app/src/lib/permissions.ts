import type { Permission } from '@payments-admin/contract';
import { t } from 'i18next';

// A dot in a string's key would read as nesting.
export const permissionText = (permission: Permission, part: 'label' | 'hint' = 'label'): string =>
  t(`team.permissions.${permission === 'payments.refund' ? 'payments_refund' : permission}.${part}`);
