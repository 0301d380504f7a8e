import { isCaptured, type Period } from '@payments-admin/contract';
import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../../core/context';
import { recordSet } from '../../core/db/bulk';
import { isAnyOf } from '../../core/db/expressions';
import { runPrepared } from '../../core/db/prepared';
import type { Row, Tx } from '../../core/db/tables';
import { transact } from '../../core/db/transact';
import { DAY, secondsAfter } from '../../core/time';
import { columnList, FIGURES, isCapturedRow, paymentFigures, summed } from './figures';
import { periodWindow } from './periods';

/** The periods that are too long to read merchant by merchant from raw payments. */
export const TRAILING_PERIODS: Period[] = ['30d', '12m'];

const SHARDS = 8;
const STARTS_LOCK = sql`'trailing_starts'::regclass::int, 0`;

const PLACE_KEY = ['bucket', 'grain', 'source', 'currency', 'country', 'region', 'shard'];
const MERCHANT_KEY = ['period', 'currency', 'country', 'region', 'merchantId', 'source'];

/** Adds rows of the key and then the figures, in key order, so that concurrent writers cannot deadlock. */
const addTo = (table: string, key: string[], rows: RawBuilder<unknown>): RawBuilder<unknown> => sql`
  insert into ${sql.table(table)} as held (${columnList([...key, ...FIGURES])})
  ${rows} order by ${columnList(key)}
  on conflict (${columnList(key)}) do update set ${sql.join(
    FIGURES.map((figure) => sql.ref(figure)).map((f) => sql`${f} = held.${f} + excluded.${f}`),
  )}`;

/** Sums finer rows into a grain's buckets. */
const regroup = (
  finer: string,
  grain: string,
  bucket: RawBuilder<unknown>,
  sources = sql`source`,
): RawBuilder<unknown> => sql`
  select ${bucket} as bucket, ${sql.lit(grain)} as grain, source, currency, country, region, ${summed(FIGURES)}
  from ${sql.table(finer)} group by 1, currency, country, region, ${sources}`;

/**
 * Keeps the trailing starts still until commit, and takes the first shard that no other writer holds. A lone
 * writer always gets shard 0, so reads pay for shards only where writers really met.
 */
async function claimShard(tx: Tx): Promise<number> {
  const { rows } = await sql<{ shard: number }>`
    select pg_advisory_xact_lock_shared(${STARTS_LOCK}), coalesce((
      select shard from generate_series(0, ${sql.lit(SHARDS - 1)}) as shard
      where pg_try_advisory_xact_lock('place_rollups'::regclass::int, shard) limit 1
    ), pg_backend_pid() % ${sql.lit(SHARDS)}) as shard`.execute(tx);
  return rows[0]?.shard ?? 0;
}

/** Adds a query's rows to every rollup. They are rows of `transactions`, each with a `sign` of 1 or -1. */
export async function addToRollups(tx: Tx, signedPayments: RawBuilder<unknown>): Promise<void> {
  const shard = await claimShard(tx);
  const byPlace = sql`
    select bucket, grain, source, currency, country, region, ${sql.lit(shard)} as shard, ${columnList(FIGURES)}
    from (table hours union all table days union all table months union all table ever) as buckets`;
  const byMerchant = sql`
    select ${columnList(MERCHANT_KEY)}, ${summed(FIGURES)}
    from changes join trailing_starts on created_at >= since
    group by ${columnList(MERCHANT_KEY)}`;

  const addAll = sql`
    with changes as (
      select created_at, merchant_id, source, currency, country, region, ${paymentFigures(FIGURES, sql`sign`)}
      from (${signedPayments}) as payments where status <> 'pending'
    ),
    hours as (${regroup('changes', 'hour', sql`date_bin('1 hour', created_at, 'epoch')`, sql`rollup (source)`)}),
    days as (${regroup('hours', 'day', sql`date_bin('1 day', bucket, 'epoch')`)}),
    months as (${regroup('days', 'month', sql`date_trunc('month', bucket, 'UTC')`)}),
    ever as (
      select timestamptz 'epoch', 'ever', null::text, currency, null::text, null::text, ${summed(FIGURES)}
      from months where source is null group by currency
    ),
    places as (${addTo('placeRollups', PLACE_KEY, byPlace)}),
    merchants as (${addTo('merchantRollups', MERCHANT_KEY, byMerchant)})
    insert into merchant_captures as held
    select merchant_id, min(created_at), max(created_at) from changes where tx_count <> 0 group by 1 order by 1
    on conflict (merchant_id) do update set
      first_captured_at = least(held.first_captured_at, excluded.first_captured_at),
      last_captured_at = greatest(held.last_captured_at, excluded.last_captured_at)`;
  await runPrepared(tx, addAll);
}

/** A first or last time cannot be subtracted from. `addToRollups` has locked these merchants' rows. */
async function refindCaptures(tx: Tx, merchantIds: string[]): Promise<void> {
  await sql`
    update merchant_captures as captures set (first_captured_at, last_captured_at) = (
      select min(created_at), max(created_at) from transactions
      where merchant_id = captures.merchant_id and ${isCapturedRow}
    ) where ${isAnyOf('merchantId', merchantIds)}`.execute(tx);
}

/**
 * Brings the rollups up to payments that were just written. `before` has them as they were read under lock, new
 * ones aside. Call it last: the rows that it locks are shared by every writer.
 */
export async function followPayments(tx: Tx, ids: string[], before: Row<'transactions'>[]): Promise<void> {
  if (ids.length === 0) return;
  const written = new Set(ids);
  const replaced = before.filter(({ id }) => written.has(id));
  await addToRollups(
    tx,
    sql`
      select 1 as sign, * from transactions where ${isAnyOf('id', ids)}
      union all select -1, * from ${recordSet('transactions', replaced)}`,
  );
  const mayHaveLost = replaced.flatMap(({ status, merchantId }) => (isCaptured(status) ? merchantId : []));
  if (mayHaveLost.length > 0) await refindCaptures(tx, mayHaveLost);
}

/** Moves a start toward its target, by a day at most, since writers wait meanwhile. True once it is there. */
async function stepTrailingStart(tx: Tx, period: Period, target: Date): Promise<boolean> {
  await sql`select pg_advisory_xact_lock(${STARTS_LOCK})`.execute(tx);
  const start = await tx
    .selectFrom('trailingStarts')
    .selectAll()
    .where('period', '=', period)
    .executeTakeFirst();
  const held = start && new Date(start.since);
  const dayOn = held && secondsAfter(held, DAY);
  const since = dayOn && dayOn < target ? dayOn : target;

  const [from, to, sign] = held && held < since ? [held, since, -1] : [since, held ?? 'infinity', 1];
  const crossed = sql`
    select ${columnList(MERCHANT_KEY)}, ${summed(FIGURES)} from (
      select ${period}::text as period, currency, country, region, merchant_id, source,
        ${paymentFigures(FIGURES, sql.lit(sign))}
      from transactions where created_at >= ${from} and created_at < ${to} and status <> 'pending'
    ) as payments group by ${columnList(MERCHANT_KEY)}`;
  await addTo('merchantRollups', MERCHANT_KEY, crossed).execute(tx);
  await tx
    .insertInto('trailingStarts')
    .values({ period, since })
    .onConflict((conflict) => conflict.column('period').doUpdateSet({ since }))
    .execute();
  if (since !== target) return false;

  await tx
    .deleteFrom('merchantRollups')
    .where((eb) => eb.and({ period, txCount: 0, failedCount: 0 }))
    .execute();
  return true;
}

/** Lines the merchant rollups up with where their periods start now. Reads are exact without it, only slower. */
export async function alignTrailingStarts({
  db,
  clock,
  settings,
}: Pick<Context, 'db' | 'clock' | 'settings'>): Promise<void> {
  const starts = await db.selectFrom('trailingStarts').selectAll().execute();
  for (const period of TRAILING_PERIODS) {
    const { from } = periodWindow(period, clock.now(), settings.timeZone);
    let aligned = starts.some((start) => start.period === period && start.since === from.toISOString());
    while (!aligned) aligned = await transact(db, (tx) => stepTrailingStart(tx, period, from));
  }
}
