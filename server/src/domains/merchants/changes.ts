import { ACCESS, type AdminUser, Merchant, type MerchantDetail } from '@payments-admin/contract';
import { type AuditNote, THE_PLATFORM, writeAudit } from '../../core/audit/log';
import type { Context } from '../../core/context';
import { type Changes, changesBetween, saveEdit } from '../../core/db/edits';
import type { Row, Tx } from '../../core/db/tables';
import { tellPlatform } from '../../core/platform/commands';
import { readMerchant } from './read';

type MerchantRow = Row<'merchants'>;

export async function saveMerchant(
  { clock }: Context,
  tx: Tx,
  current: MerchantRow,
  values: Partial<MerchantRow>,
): Promise<Changes | null> {
  return saveEdit(tx, { table: 'merchants', key: ['id'], current, values, at: clock.now() });
}

/** Adds an entry to the merchant's History. */
export const auditMerchant = (
  context: Context,
  tx: Tx,
  admin: AdminUser | null,
  note: Omit<AuditNote, 'audience' | 'targetType'>,
): Promise<void> =>
  writeAudit(context, tx, admin ?? THE_PLATFORM, {
    ...note,
    targetType: 'merchant',
    audience: ACCESS.merchants,
  });

const CHANGEABLE = Merchant.omit({ id: true, planName: true, createdAt: true, version: true });

/** Tells the platform how the merchant now stands and what differs from `before`, and returns the merchant. */
export async function tellOfMerchant(
  context: Context,
  tx: Tx,
  before: Partial<MerchantRow> & { id: string },
): Promise<MerchantDetail> {
  const merchant = await readMerchant(tx, before.id);
  const changes = changesBetween<Partial<MerchantRow>>(before, CHANGEABLE.parse(merchant));
  await tellPlatform(context, tx, 'merchant.updated', merchant, { changes });
  return merchant;
}
