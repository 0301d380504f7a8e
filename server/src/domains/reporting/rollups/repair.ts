import { sql } from 'kysely';
import type { Db, Tx } from '../../../core/db/tables';
import { transact } from '../../../core/db/transact';
import type { OnProgress } from '../../../core/domain';
import { negated, sizeOf, unpack } from './block';
import { SCALES } from './buckets';
import { byQuarterHour } from './facts';
import { foldChanges } from './fold';
import { type Keys, readKeys } from './keys';
import { mergeBlocks } from './merge';
import { coarsen, groupBy, type Shelf, shelfName, type Shelved, shelveFacts } from './shelves';
import { BLOCKS_LOCK, insertBlocks, withKeys } from './store';
import { checkSubscriptionKinds, rebuildSubscriptionKinds } from './subscription-kinds';

/** The shelves of some grains, for the buckets that start in a stretch of time. */
interface Section {
  name: string;
  grains: Shelf['grain'][];
  from: number;
  to: number;
}

/** One transaction's work: sections, each with the blocks that it should hold. */
type Step = (tx: Tx, keys: Keys) => AsyncIterable<[Section, Shelved[]]>;

const inSection = ({ grains, from, to }: Section) =>
  sql<boolean>`grain = any(${grains}) and bucket >= ${new Date(from)} and bucket < ${new Date(to)}`;

const dayOf = (time: number): string => new Date(time).toISOString().slice(0, 'YYYY-MM-DD'.length);

const monthSection = (from: number): Section => ({
  name: `the month from ${dayOf(from)}`,
  grains: ['month'],
  from,
  to: SCALES.month.start(from, 1),
});

async function storedIn(tx: Tx, section: Section): Promise<Shelved[]> {
  const rows = await tx.selectFrom('rollupBlocks').selectAll().where(inSection(section)).execute();
  return rows.map(({ series, grain, bucket, currency, data }) => ({
    shelf: { series, grain, bucket: Date.parse(bucket), currency },
    block: unpack(data),
  }));
}

const monthFromRecords = (start: number): Step =>
  async function* (tx, keys) {
    const month = monthSection(start);
    const everyDay: Shelved[] = [];
    for (let from = month.from; from < month.to; from = SCALES.day.start(from, 1)) {
      const to = SCALES.day.start(from, 1);
      const facts = byQuarterHour(sql`folded_facts where at >= ${new Date(from)} and at < ${new Date(to)}`);
      const { days, finer } = shelveFacts((await facts.execute(tx)).rows, keys);
      everyDay.push(...days);
      yield [{ name: dayOf(from), grains: ['day', 'hour', 'quarter hour'], from, to }, [...finer, ...days]];
    }
    yield [month, coarsen(everyDay, 'month')];
  };

/** The starts of the months that have a record, a logged change or a block. */
async function monthsInUse(db: Db): Promise<number[]> {
  const columns = {
    transactions: 'created_at',
    refunds: 'created_at',
    rollup_changes: 'at',
    rollup_blocks: 'bucket',
  };
  const firstTimes = Object.entries(columns).map(([table, time]) => {
    const dated = table === 'rollup_blocks' ? `grain <> 'ever'` : 'true';
    return sql.raw(`(
      select min(${time}) from ${table} where ${dated} and ${time} >= (start + interval '1 month') at time zone 'UTC'
    )`);
  });
  const { rows } = await sql<{ start: string }>`
    with recursive months (start) as (
      select timestamp '-infinity'
      union all
      select date_trunc('month', least(${sql.join(firstTimes)}) at time zone 'UTC') from months where start is not null
    ) select start at time zone 'UTC' as start from months where isfinite(start)`.execute(db);
  return rows.map(({ start }) => Date.parse(start));
}

const allTimeFromMonths: Step = async function* (tx) {
  let sums: Shelved[] = [];
  for (const start of await monthsInUse(tx)) {
    sums = coarsen([...sums, ...(await storedIn(tx, monthSection(start)))], 'ever');
  }
  yield [{ name: 'all time', grains: ['ever'], from: 0, to: 1 }, sums];
};

async function eachStep(
  db: Db,
  onProgress: OnProgress | undefined,
  take: (step: Step) => Promise<void>,
): Promise<void> {
  const steps = [...(await monthsInUse(db)).map(monthFromRecords), allTimeFromMonths];
  for (const [index, step] of steps.entries()) {
    await take(step);
    onProgress?.(index + 1, steps.length);
  }
}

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

/** Makes the rollups again, a month at a time. Reports and ingest carry on meanwhile. */
export async function rebuildRollups(db: Db, onProgress?: OnProgress): Promise<void> {
  await rebuildSubscriptionKinds(db);
  await eachStep(db, onProgress, async (step) => {
    // The servers cannot fold while a step holds the lock.
    await foldChanges(db);
    await transact(db, async (tx) => {
      await sql`select pg_advisory_xact_lock(${BLOCKS_LOCK})`.execute(tx);
      await withKeys(tx, async (keys) => {
        for await (const [section, blocks] of step(tx, keys)) {
          await tx.deleteFrom('rollupBlocks').where(inSection(section)).execute();
          await insertBlocks(tx, blocks);
        }
      });
    });
  });
  await db.deleteFrom('rollupsUnbuilt').execute();
}

/** A migration cannot make blocks, so one that needs them made leaves word. */
export async function buildUnbuiltRollups(db: Db): Promise<void> {
  if (await db.selectFrom('rollupsUnbuilt').selectAll().executeTakeFirst()) await rebuildRollups(db);
}
