// What the blocks should hold, worked out from the records a section at a time.
import { sql } from 'kysely';
import type { Db, Tx } from '../../../core/db/tables';
import type { OnProgress } from '../../../core/domain';
import { unpack } from './block';
import { SCALES } from './buckets';
import { byQuarterHour } from './facts';
import type { Keys } from './keys';
import { coarsen, type Shelf, type Shelved, shelveFacts } from './shelves';

/** The shelves of some grains, for the buckets that start in a stretch of time. */
interface Section {
  name: string;
  grains: Shelf['grain'][];
  from: number;
  to: number;
}

/** One transaction's work: sections, each with the blocks that it should hold. */
export type Step = (tx: Tx, keys: Keys) => AsyncIterable<[Section, Shelved[]]>;

export const inSection = ({ grains, from, to }: Section) =>
  sql<boolean>`grain = any(${grains}) and bucket >= ${new Date(from)} and bucket < ${new Date(to)}`;

const dayOf = (time: number): string => new Date(time).toISOString().slice(0, 'YYYY-MM-DD'.length);

const monthSection = (from: number): Section => ({
  name: `the month from ${dayOf(from)}`,
  grains: ['month'],
  from,
  to: SCALES.month.start(from, 1),
});

export async function storedIn(tx: Tx, section: Section): Promise<Shelved[]> {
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

/** Goes through the months in order, and then all time. `take` gets a `position` that only grows. */
export async function eachStep(
  db: Db,
  onProgress: OnProgress | undefined,
  take: (step: Step, position: number) => Promise<void>,
): Promise<void> {
  const months = await monthsInUse(db);
  const steps = [...months.map(monthFromRecords), allTimeFromMonths];
  for (const [index, step] of steps.entries()) {
    await take(step, months[index] ?? Infinity);
    onProgress?.(index + 1, steps.length);
  }
}
