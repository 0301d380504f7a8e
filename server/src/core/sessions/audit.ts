import { ACCESS, type AdminUser } from '@payments-admin/contract';
import { writeAudit } from '../audit/log';
import type { Context } from '../context';
import type { Tx } from '../db/tables';

export const auditSignIn = (
  context: Context,
  tx: Tx,
  admin: Pick<AdminUser, 'id' | 'name'>,
  verb: 'sign_in' | 'locked',
  details: { address?: string; cause?: 'wrong_codes' | 'wrong_passwords' },
): Promise<void> =>
  writeAudit(context, tx, admin, {
    action: `auth.${verb}`,
    targetType: 'admin',
    targetId: admin.id,
    audience: ACCESS.signIns,
    details,
  });
