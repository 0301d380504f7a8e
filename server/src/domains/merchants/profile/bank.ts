import { ACCESS, type BankAccount } from '@payments-admin/contract';
import { recordRead } from '../../../core/audit/reads';
import type { Context } from '../../../core/context';
import type { Actor } from '../../../core/sessions/sessions';

export async function readBankAccount(
  context: Context,
  reader: Actor,
  merchantId: string,
): Promise<BankAccount | null> {
  const account = await context.db
    .selectFrom('bankAccounts')
    .selectAll()
    .where('merchantId', '=', merchantId)
    .executeTakeFirst();
  if (!account) return null;
  await recordRead(context, reader, {
    action: 'bank.view',
    targetType: 'merchant',
    targetId: merchantId,
    audience: ACCESS.merchants,
  });
  return account;
}
