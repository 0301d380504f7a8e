import { sql } from 'kysely';
import type { Db, Tx } from '../../../core/db/tables';
import { transact } from '../../../core/db/transact';
import type { OnProgress } from '../../../core/domain';
import { negated, sizeOf } from './block';
import { foldChanges } from './fold';
import { readKeys } from './keys';
import { mergeBlocks } from './merge';
import { eachStep, inSection, type Step, storedIn } from './sections';
import { groupBy, shelfName, type Shelved } from './shelves';
import { BLOCKS_LOCK, insertBlocks, withKeys } from './store';
import { checkSubscriptionKinds, rebuildSubscriptionKinds } from './subscription-kinds';

function countDiffering(expected: Shelved[], stored: Shelved[]): number {
  const opposed = [...expected, ...stored.map(({ shelf, block }) => ({ shelf, block: negated(block) }))];
  return [...groupBy(opposed, ({ shelf }) => shelfName(shelf)).values()]
    .map((together) => sizeOf(mergeBlocks(together.map(({ block }) => block))))
    .reduce((sum, size) => sum + size, 0);
}

/** Where the rollups differ from the records, in words. It only reads. */
export async function checkRollups(db: Db, onProgress?: OnProgress): Promise<string[]> {
  const differences = await checkSubscriptionKinds(db);
  const inSnapshot = db.transaction().setIsolationLevel('repeatable read');
  await eachStep(db, onProgress, (step) =>
    inSnapshot.execute(async (tx) => {
      for await (const [section, expected] of step(tx, await readKeys(tx))) {
        const count = countDiffering(expected, await storedIn(tx, section));
        if (count > 0)
          differences.push(`The rollups for ${section.name} are wrong in ${count} of their sums`);
      }
    }),
  );
  return differences;
}

async function rebuildStep(tx: Tx, step: Step): Promise<void> {
  await sql`select pg_advisory_xact_lock(${BLOCKS_LOCK})`.execute(tx);
  await withKeys(tx, async (keys) => {
    for await (const [section, blocks] of step(tx, keys)) {
      await tx.deleteFrom('rollupBlocks').where(inSection(section)).execute();
      await insertBlocks(tx, blocks);
    }
  });
}

/** Makes the rollups again, a month at a time. Reports and ingest carry on meanwhile. */
export async function rebuildRollups(db: Db, onProgress?: OnProgress): Promise<void> {
  await rebuildSubscriptionKinds(db);
  await eachStep(db, onProgress, async (step) => {
    // The servers cannot fold while a step holds the lock.
    await foldChanges(db);
    await transact(db, (tx) => rebuildStep(tx, step));
  });
}

/**
 * A migration cannot make blocks, so one that needs them made leaves word. Each step is taken once, however many
 * instances start together or are stopped part-way.
 */
export async function buildUnbuiltRollups(db: Db, onProgress?: OnProgress): Promise<void> {
  if (!(await db.selectFrom('rollupsUnbuilt').selectAll().executeTakeFirst())) return;
  await eachStep(db, onProgress, (step, position) =>
    transact(db, async (tx) => {
      const claim = tx
        .updateTable('rollupsUnbuilt')
        .set({ reached: position })
        .where('reached', '<', position);
      if (await claim.returningAll().executeTakeFirst()) await rebuildStep(tx, step);
    }),
  );
  await db.deleteFrom('rollupsUnbuilt').execute();
}
