import type { FeatureFlag } from '@payments-admin/contract';
import type { Actor } from '../auth/sessions';
import type { Context } from '../context';
import { saveEdit } from '../db/edits';
import type { Db } from '../db/tables';
import { transact } from '../db/transact';
import { auditMerchant } from '../merchants/changes';
import { tellPlatform } from '../platform/commands';
import { notFound } from '../refusal';

export const selectFeatures = (db: Db, merchantId: string) =>
  db
    .selectFrom('featureFlags')
    .select(['merchantId', 'key', 'enabled', 'version'])
    .where('merchantId', '=', merchantId);

/** The platform says which features a merchant has; admins only switch them. */
export const switchFeature = (
  context: Context,
  actor: Actor,
  { id, key }: { id: string; key: string },
  enabled: boolean,
): Promise<FeatureFlag> =>
  transact(context.db, async (tx) => {
    const thisFlag = selectFeatures(tx, id).where('key', '=', key);
    const current = await thisFlag
      .select(['editedAt', 'updatedAt'])
      .forUpdate()
      .executeTakeFirstOrThrow(() => notFound('feature'));
    const changes = await saveEdit(tx, {
      table: 'featureFlags',
      key: ['merchantId', 'key'],
      current,
      values: { enabled },
      at: context.clock.now(),
    });

    const flag = await thisFlag.executeTakeFirstOrThrow();
    if (changes?.enabled) {
      const note = { action: 'feature.update', targetId: id, changes: { [key]: changes.enabled } };
      await auditMerchant(context, tx, actor, note);
      await tellPlatform(context, tx, 'feature.updated', flag);
    }
    return flag;
  });
