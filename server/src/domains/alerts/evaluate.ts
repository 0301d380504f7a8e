import { sql } from 'kysely';
import type { Context } from '../../core/context';
import { transact } from '../../core/db/transact';
import { secondsBefore } from '../../core/time';
import { followFeed } from './feed';
import { followSuccess } from './success';

export const EVALUATION_SECONDS = 10;

/** Looks at the payments, unless another instance is doing so or just has. */
export const evaluatePayments = (context: Context): Promise<void> =>
  transact(context.db, async (tx) => {
    const now = context.clock.now();
    const watch = await tx
      .selectFrom('alertWatch')
      // What a crash loses is found again, and a post waits for its job's claim, which does reach the disk.
      .select(['feed', sql`set_config('synchronous_commit', 'off', true)`.as('unsynced')])
      .where('evaluatedAt', '<=', secondsBefore(now, EVALUATION_SECONDS).toISOString())
      .forUpdate()
      .skipLocked()
      .executeTakeFirst();
    if (!watch) return;
    await followSuccess(context, tx, now);
    const feed = await followFeed(context, tx, now, watch.feed);
    await tx
      .updateTable('alertWatch')
      .set({ evaluatedAt: now, feed: JSON.stringify(feed) })
      .execute();
  });
