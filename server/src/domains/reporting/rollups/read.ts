import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { runPrepared } from '../../../core/db/prepared';
import type { Db } from '../../../core/db/tables';
import type { Window } from '../periods';
import { type Block, FIGURES, unpack } from './block';
import { coverWindow } from './buckets';
import { type Fact, factList, toBlock } from './facts';
import { type Keys, keysUpTo, type LastKeys, lastKeys } from './keys';
import { GRAINS, type Series, type Shelf, timeAt } from './shelves';

export interface Question {
  series: Series;
  window: Window | 'ever';
  /** Spares the reading of other currencies. Blocks of `places` hold them all the same. */
  currency?: string;
}

export interface Part {
  block: Block;
  sign: number;
}

/** Blocks whose signed sum answers a question. `sums.ts` adds them up. */
export interface Slice {
  parts: Part[];
  keys: Keys;
}

/** A bucket's blocks, a stretch of `folded_facts`, or a stretch of the log. */
interface Source {
  question: number;
  sign: number;
  kind: Shelf['grain'] | 'records' | 'log';
  series: Series;
  only?: string;
  since: number;
  until: number;
}

const END_OF_TIME = Date.UTC(10_000, 0);

function sourcesOf({ series, window, currency }: Question, question: number, now: Date): Source[] {
  const source = (kind: Source['kind'], since: number, until: number, sign = 1): Source => ({
    question,
    sign,
    kind,
    series,
    only: currency,
    since,
    until,
  });
  if (window === 'ever') return [source('ever', 0, END_OF_TIME), source('log', 0, END_OF_TIME)];
  const pieces = coverWindow(window, now, GRAINS[series]);
  return [
    ...pieces.map(({ grain, from, to, sign }) => source(grain ?? 'records', from, to, sign)),
    source('log', window.from.getTime(), window.to.getTime()),
  ];
}

const looseFacts = (kind: Source['kind'], table: string) => sql`
  select position, null, null, facts, null from sources, lateral (
    select ${factList} as facts from (
      select case when series = 'merchants' then merchant_id end as merchant_id, source, currency, country, region,
        ${sql.join(FIGURES.map((figure) => sql`sum(${sql.ref(figure)}) as ${sql.ref(figure)}`))}
      from ${sql.table(table)}
      where at >= ${timeAt('since')} and at < ${timeAt('until')} and ("only" is null or currency = "only")
      group by 1, 2, 3, 4, 5
    ) as sums
  ) as loose where kind = ${sql.lit(kind)} and facts is not null`;

interface Found {
  position: number | null;
  id: string | null;
  data: Buffer | null;
  facts: Fact[] | null;
  last: LastKeys | null;
}

/** One statement, and so one moment. With `heldIds`, it brings the data of every other block. */
const find = (db: Db, sources: Source[], heldIds: string[] | null): Promise<Found[]> =>
  runPrepared(
    db,
    sql<Found>`
    with sources as (
      select * from rows from (
        json_to_recordset(${JSON.stringify(sources)}::json) as (kind text, series text, "only" text, since bigint, until bigint)
      ) with ordinality as source (kind, series, "only", since, until, position)
    )
    select position, id, case when id <> all(${heldIds}::uuid[]) then data end as data, null::json as facts, null::json as last
    from sources, lateral (
      select id, data from rollup_blocks
      where bucket = ${timeAt('since')} and grain = kind and series = sources.series
        and ("only" is null or currency in ('', "only"))
      offset 0
    ) as blocks where kind not in ('records', 'log')
    union all ${looseFacts('records', 'foldedFacts')}
    union all ${looseFacts('log', 'rollupChanges')}
    union all select null, null, null, null, ${lastKeys}`,
  );

// Roughly what a block's arrays take besides their contents.
const BLOCK_OVERHEAD_BYTES = 2000;

/** A block never changes, so a copy is right for as long as the database lists its id. */
const copies = new LRUCache<string, Block>({ maxSize: 128 * 2 ** 20 });

async function findWithBlocks(db: Db, sources: Source[]): Promise<[Found[], Map<string, Block>]> {
  const listed = await find(db, sources, null);
  const blocks = new Map<string, Block>();
  for (const { id } of listed) {
    const copy = id && copies.get(id);
    if (copy) blocks.set(id, copy);
  }
  if (listed.every(({ id }) => !id || blocks.has(id))) return [listed, blocks];

  // Blocks may have been merged since, so all is read again.
  const found = await find(db, sources, [...blocks.keys()]);
  for (const { id, data } of found) {
    if (!id || !data) continue;
    blocks.set(id, unpack(data));
    copies.set(id, blocks.get(id), { size: data.length + BLOCK_OVERHEAD_BYTES });
  }
  return [found, blocks];
}

/** A slice for each question, all as of one moment and with every committed change. */
export async function readRollups<const Questions extends readonly Question[]>(
  db: Db,
  now: Date,
  questions: Questions,
): Promise<{ -readonly [Index in keyof Questions]: Slice }> {
  const sources = questions.flatMap((question, index) => sourcesOf(question, index, now));
  const [found, blocks] = await findWithBlocks(db, sources);
  const keys = await keysUpTo(db, found.findLast(({ last }) => last)?.last as LastKeys);

  const slices = questions.map((): Slice => ({ parts: [], keys }));
  for (const { position, id, facts } of found) {
    const source = position && sources[position - 1];
    const block = facts ? toBlock(facts, keys) : id && blocks.get(id);
    if (source && block) slices[source.question]?.parts.push({ block, sign: source.sign });
  }
  return slices as { [Index in keyof Questions]: Slice };
}
