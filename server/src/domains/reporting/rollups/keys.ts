import type { TransactionSource } from '@payments-admin/contract';
import { sql } from 'kysely';
import type { Db, Row, Tx } from '../../../core/db/tables';

/** What figures can be split by, besides the merchant. A null country or region is not known. */
export interface Cell {
  source: TransactionSource;
  currency: string;
  country: string | null;
  region: string | null;
  /** The same for all sources of one currency, country and region. */
  placeKey: string;
}

export const cellKey = sql`concat(source, E'\t', currency, E'\t', country, E'\t', region)`;

function readCell(key: string): Cell {
  const [source = '', currency = '', country, ...region] = key.split('\t');
  return {
    source: source as TransactionSource,
    currency,
    country: country || null,
    region: region.join('\t') || null,
    placeKey: key.slice(source.length + 1),
  };
}

type Kind = Row<'rollupKeys'>['kind'];

/** An instance's copy of one kind of `rollup_keys`, which only ever grows at its end. */
class Dictionary<Value> {
  readonly numbers = new Map<string, number>();
  readonly values: Value[] = [];

  constructor(
    readonly kind: Kind,
    readonly read: (key: string) => Value,
  ) {}

  add(key: string): number {
    this.numbers.set(key, this.values.length);
    return this.values.push(this.read(key)) - 1;
  }

  async upTo(db: Db, count: number): Promise<Numbering<Value>> {
    const held = this.values.length;
    if (held < count) {
      const { rows } = await sql<{ keys: string[] }>`
        select json_agg(key order by number) as keys from rollup_keys
        where kind = ${this.kind} and number >= ${held} and number < ${count}`.execute(db);
      // Another request may have added some of them meanwhile.
      for (const key of rows[0]?.keys.slice(this.values.length - held) ?? []) this.add(key);
    }
    return new Numbering(this, count);
  }
}

/** The stored numbers as one reading saw them. A key that has none gets the next, for that reading alone. */
export class Numbering<Value> {
  private readonly added: Dictionary<Value>;

  constructor(
    private readonly stored: Dictionary<Value>,
    private readonly storedCount: number,
  ) {
    this.added = new Dictionary(stored.kind, stored.read);
  }

  get count(): number {
    return this.storedCount + this.added.values.length;
  }

  /** A key without a number gives `count`. */
  find(key: string): number {
    const stored = this.stored.numbers.get(key) ?? this.storedCount;
    if (stored < this.storedCount) return stored;
    return this.storedCount + (this.added.numbers.get(key) ?? this.added.values.length);
  }

  numberOf(key: string): number {
    const number = this.find(key);
    if (number === this.count) this.added.add(key);
    return number;
  }

  at(number: number): Value {
    const { stored, storedCount, added } = this;
    return (number < storedCount ? stored.values[number] : added.values[number - storedCount]) as Value;
  }

  /** Makes the new numbers lasting. It needs the lock on the blocks, held since the keys were read. */
  async save(tx: Tx): Promise<void> {
    if (this.count === this.storedCount) return;
    await sql`
      insert into rollup_keys select ${this.added.kind}, ${this.storedCount} + position - 1, key
      from unnest(${[...this.added.numbers.keys()]}::text[]) with ordinality as added (key, position)`.execute(
      tx,
    );
  }
}

export interface Keys {
  merchants: Numbering<string>;
  cells: Numbering<Cell>;
}

export type KeyCounts = Record<Kind, number> & { origin: string };

const countOf = (kind: Kind): string =>
  `(select coalesce(max(number) + 1, 0) from rollup_keys where kind = '${kind}')`;

// After a restore or a failover the same numbers may stand for other keys. Either changes the origin.
export const keyCounts = sql.raw<KeyCounts>(`json_build_object(
  'merchants', ${countOf('merchants')}, 'cells', ${countOf('cells')},
  'origin', concat_ws(' ', extract(epoch from pg_postmaster_start_time()), 'rollup_keys'::regclass::oid,
    (select oid from pg_database where datname = current_database()))
)`);

const dictionariesOf = (origin: string) => ({
  origin,
  merchants: new Dictionary('merchants', (id) => id),
  cells: new Dictionary('cells', readCell),
});

let held = dictionariesOf('');

export async function keysUpTo(db: Db, counts: KeyCounts): Promise<Keys> {
  if (held.origin !== counts.origin) held = dictionariesOf(counts.origin);
  const { merchants, cells } = held;
  return { merchants: await merchants.upTo(db, counts.merchants), cells: await cells.upTo(db, counts.cells) };
}

/** A transaction that has saved keys must not call this: it may yet roll back. */
export async function readKeys(db: Db): Promise<Keys> {
  const { counts } = await db.selectNoFrom(keyCounts.as('counts')).executeTakeFirstOrThrow();
  return keysUpTo(db, counts);
}
