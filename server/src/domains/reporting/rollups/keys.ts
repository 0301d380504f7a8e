// Blocks name merchants and cells by number. `rollup_keys` lists them, and only ever grows at its end.
import { sql } from 'kysely';
import type { Db, Row, Tx } from '../../../core/db/tables';
import { type Cell, readCell } from './cells';

type Kind = Row<'rollupKeys'>['kind'];

/**
 * The last key that a reading saw. After a restore or a failover a number may stand for another key, which its
 * random stamp gives away.
 */
type LastKey = Pick<Row<'rollupKeys'>, 'number' | 'stamp'> | null;

/** An instance's copy of the keys of one kind. */
class Dictionary<Value> {
  readonly numbers = new Map<string, number>();
  readonly values: Value[] = [];
  readonly answers = new WeakMap<object, Int32Array>();
  private readonly stamps: number[] = [];

  constructor(
    readonly kind: Kind,
    readonly read: (key: string) => Value,
  ) {}

  add(key: string): void {
    this.numbers.set(key, this.values.length);
    this.values.push(this.read(key));
  }

  /** Reads on as far as `last`, and says whether these are still the database's keys. */
  async reaches(db: Db, last: LastKey): Promise<boolean> {
    if (!last) return true;
    const { stamps } = this;
    if (stamps.length <= last.number) {
      const overlap = Math.max(0, stamps.length - 1);
      const { rows } = await sql<{ keys: [key: string, stamp: number][] }>`
        select json_agg(json_build_array(coalesce(key, ''), coalesce(stamp, 0)) order by wanted) as keys
        from generate_series(${overlap}::int, ${last.number}) as wanted
        left join rollup_keys on kind = ${this.kind} and number = wanted`.execute(db);
      for (const [index, [key, stamp]] of (rows[0]?.keys ?? []).entries()) {
        // Another request may have added some of them meanwhile.
        if (overlap + index === stamps.length) {
          stamps.push(stamp);
          this.add(key);
        } else if (stamps[overlap + index] !== stamp) return false;
      }
    }
    return stamps[last.number] === last.stamp;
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

  /** `lookUp` of each key. Its answers are kept between readings, so they must never change. */
  mapRemembering(lookUp: (value: Value) => number): Int32Array {
    const kept = this.stored.answers.get(lookUp)?.subarray(0, this.storedCount) ?? [];
    const answers = new Int32Array(this.count);
    answers.set(kept);
    for (let number = kept.length; number < answers.length; number++)
      answers[number] = lookUp(this.at(number));
    this.stored.answers.set(lookUp, answers.subarray(0, this.storedCount));
    return answers;
  }

  /** Makes the new numbers lasting. It needs the lock on the blocks, held since the keys were read. */
  async save(tx: Tx): Promise<void> {
    if (this.count === this.storedCount) return;
    const keys = [...this.added.numbers.keys()];
    await sql`
      insert into rollup_keys (kind, number, key) select ${this.added.kind}, ${this.storedCount} + position - 1, key
      from unnest(${keys}::text[]) with ordinality as added (key, position)`.execute(tx);
  }
}

function numberingOf<Value>(kind: Kind, read: (key: string) => Value) {
  let held = new Dictionary(kind, read);
  return async (db: Db, last: LastKey): Promise<Numbering<Value>> => {
    let dictionary = held;
    if (!(await dictionary.reaches(db, last))) {
      held = dictionary = new Dictionary(kind, read);
      if (!(await dictionary.reaches(db, last)))
        throw new Error('The rollups were replaced during a reading');
    }
    return new Numbering(dictionary, last ? last.number + 1 : 0);
  };
}

const merchantsUpTo = numberingOf('merchants', (id) => id);
const cellsUpTo = numberingOf('cells', readCell);

export interface Keys {
  merchants: Numbering<string>;
  cells: Numbering<Cell>;
}

export type LastKeys = Record<Kind, LastKey>;

const lastOf = (kind: Kind): string => /* sql */ `(
  select json_build_object('number', number, 'stamp', stamp) from rollup_keys
  where kind = '${kind}' order by number desc limit 1)`;

export const lastKeys = sql.raw<LastKeys>(
  `json_build_object('merchants', ${lastOf('merchants')}, 'cells', ${lastOf('cells')})`,
);

export const keysUpTo = async (db: Db, last: LastKeys): Promise<Keys> => ({
  merchants: await merchantsUpTo(db, last.merchants),
  cells: await cellsUpTo(db, last.cells),
});

export async function readKeys(db: Db): Promise<Keys> {
  const { last } = await db.selectNoFrom(lastKeys.as('last')).executeTakeFirstOrThrow();
  return keysUpTo(db, last);
}
