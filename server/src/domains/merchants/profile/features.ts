import type { FeatureFlag } from '@payments-admin/contract';
import type { Context } from '../../../core/context';
import { saveEdit } from '../../../core/db/edits';
import type { Db } from '../../../core/db/tables';
import { transact } from '../../../core/db/transact';
import { tellPlatform } from '../../../core/platform/commands';
import { notFound } from '../../../core/refusal';
import type { Actor } from '../../../core/sessions/sessions';
import { auditMerchant } from '../changes';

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
      await tellPlatform(context, tx, 'feature.updated', flag, { changes });
    }
    return flag;
  });
