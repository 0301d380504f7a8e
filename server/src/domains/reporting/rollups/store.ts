import { sql } from 'kysely';
import { isAnyOf } from '../../../core/db/expressions';
import type { Tx } from '../../../core/db/tables';
import { pack, sizeOf, unpack } from './block';
import { type Keys, readKeys } from './keys';
import { mergeBlocks } from './merge';
import { groupBy, type Shelved, timeAt } from './shelves';

/** Held by whoever writes blocks or keys. Neither reports nor the writers of payments wait for it. */
export const BLOCKS_LOCK = sql`'rollup_blocks'::regclass::int, 0`;

/** Runs `write`, then stores the keys that it has numbered. */
export async function withKeys(tx: Tx, write: (keys: Keys) => Promise<void>): Promise<void> {
  const keys = await readKeys(tx);
  await write(keys);
  await keys.merchants.save(tx);
  await keys.cells.save(tx);
}

const shelvesOf = (blocks: Shelved[]) => sql`
  json_to_recordset(${JSON.stringify(blocks.map(({ shelf }, position) => ({ ...shelf, position })))}::json)
  as shelf (series text, grain text, bucket bigint, currency text, position int)`;

export async function insertBlocks(tx: Tx, shelved: Shelved[]): Promise<void> {
  const filled = shelved.filter(({ block }) => sizeOf(block) > 0);
  if (filled.length === 0) return;
  const blocks = filled.map(({ block }) => block);
  await sql`
    insert into rollup_blocks (series, grain, bucket, currency, size, data)
    select series, grain, ${timeAt('bucket')}, currency, size, data from ${shelvesOf(filled)}
    join unnest(${blocks.map(sizeOf)}::int[], ${blocks.map(pack)}::bytea[]) with ordinality as block (size, data, nth)
      on nth = position + 1`.execute(tx);
}

// Rewriting a block of this many rows costs less than every report reading one block more.
const SMALL_BLOCK = 500;

/**
 * Adds each block to its shelf, merged with those there that are not much larger. So a shelf has few blocks, and a
 * large one is seldom rewritten, or read again by the instances that hold it.
 */
export async function addBlocks(tx: Tx, added: Shelved[]): Promise<void> {
  const { rows: neighbours } = await sql<{ position: number; id: string; size: number }>`
    select position, id, size from ${shelvesOf(added)}, lateral (
      select id, size from rollup_blocks
      where (bucket, grain, series, currency) = (${timeAt('shelf.bucket')}, shelf.grain, shelf.series, shelf.currency)
      offset 0
    ) as blocks order by size`.execute(tx);

  const sizes = added.map(({ block }) => sizeOf(block));
  const absorbedBy = new Map<string, number>();
  for (const { position, id, size } of neighbours) {
    const gathered = sizes[position] ?? 0;
    if (size > Math.max(SMALL_BLOCK, 4 * gathered)) continue;
    sizes[position] = gathered + size;
    absorbedBy.set(id, position);
  }

  const removed = await tx
    .deleteFrom('rollupBlocks')
    .where(isAnyOf('id', [...absorbedBy.keys()]))
    .returning(['id', 'data'])
    .execute();
  const absorbed = groupBy(removed, ({ id }) => `${absorbedBy.get(id)}`);
  const merged = added.map(({ shelf, block }, position) => {
    const others = absorbed.get(`${position}`)?.map(({ data }) => unpack(data));
    return { shelf, block: others ? mergeBlocks([...others, block]) : block };
  });
  await insertBlocks(tx, merged);
}
