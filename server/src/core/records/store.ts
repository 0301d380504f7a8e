import { type CommandType, groupThousands } from '@payments-admin/contract';
import { sql } from 'kysely';
import { type AuditNote, writeAudit } from '../audit/log';
import type { Context } from '../context';
import { createOnce, defaultsIn } from '../db/create-once';
import { changesBetween, requireVersion, saveEdit } from '../db/edits';
import type { Db, Row, Tx } from '../db/tables';
import { transact } from '../db/transact';
import { newId } from '../ids';
import { tellPlatform } from '../platform/commands';
import { invalidField, notFound, Refusal } from '../refusal';
import type { Actor } from '../sessions/sessions';
import { type KeptTable, nounOf, type RecordKind } from './kind';

/** `changes` are worked out unless given: null suits a decision, whose verb and reason say it all. */
type Note = { verb: string } & Pick<AuditNote, 'reason' | 'details' | 'changes'>;

/** A record as History tells it: parameters one by one, and names in place of ids. */
function asTold(item: object, versionField: string): Record<string, unknown> {
  const { params, ...fields } = item as { params?: object };
  return Object.fromEntries(
    Object.entries({ ...fields, ...params }).filter(
      ([field]) => !field.endsWith('Id') && field !== versionField,
    ),
  );
}

/** Refuses a deletion while `count` other records use this one. */
export function requireUnused(count: number, user: string, remedy: string): void {
  if (count === 0) return;
  throw new Refusal(
    'conflict',
    `It is in use by ${groupThousands(count)} ${user}${count === 1 ? '' : 's'}, so it cannot be deleted. ${remedy}`,
  );
}

/**
 * Reads and writes one kind of record. Each write is one transaction that holds the change, its audit entry and
 * its command to the platform.
 */
export function recordStore<Table extends KeptTable, Item extends object>(
  context: Context,
  kind: RecordKind<Table, Item>,
) {
  type Values = Partial<Row<Table>>;
  const { table, thing, audience, versionField = 'version' } = kind;

  async function read(id: string, db: Db = context.db): Promise<Item> {
    const item = await kind
      .select(db, context.clock.now())
      .where(sql.ref(`${table}.id`), '=', id)
      .executeTakeFirst();
    if (!item) throw notFound(nounOf(kind));
    return item as Item;
  }

  async function lock(tx: Tx, id: string): Promise<Row<Table>> {
    const { rows } = await sql<Row<Table>>`
      select * from ${sql.table(table)} where id = ${id} for update`.execute(tx);
    if (!rows[0]) throw notFound(nounOf(kind));
    return rows[0];
  }

  async function write(work: (tx: Tx) => Promise<Item>): Promise<Item> {
    try {
      return await transact(context.db, work);
    } catch (error) {
      const broken = kind.constraints?.[(error as { constraint?: string }).constraint ?? ''];
      throw broken ? invalidField(...broken) : error;
    }
  }

  async function record(
    tx: Tx,
    actor: Actor,
    id: string,
    item: Item,
    { verb, ...note }: Note,
    before: object = {},
  ): Promise<Item> {
    await writeAudit(context, tx, actor, { ...note, action: `${thing}.${verb}`, targetId: id, audience });
    if (!kind.tellsPlatform) return item;
    if (verb === 'delete') await tellPlatform(context, tx, `${thing}.deleted` as CommandType, item);
    else {
      const changes = changesBetween<object>(before, {
        ...item,
        id: undefined,
        createdAt: undefined,
        [versionField]: undefined,
      });
      await tellPlatform(context, tx, `${thing}.updated` as CommandType, item, { changes });
    }
    return item;
  }

  /** Saves the values that `decide` gives for the locked row, unless it has changed since `version`. */
  const change = (
    actor: Actor,
    id: string,
    { version, ...note }: Note & { version?: number },
    decide: (tx: Tx, current: Row<Table>) => Promise<Values> | Values,
  ): Promise<Item> =>
    write(async (tx) => {
      const current = await lock(tx, id);
      const values = await decide(tx, current);
      requireVersion(current as { version: number }, version);
      const before = await read(id, tx);
      const key = ['id' as keyof Row<Table> & string];
      if (!(await saveEdit(tx, { table, key, current, values, at: context.clock.now() }))) return before;
      const after = await read(id, tx);
      const changes = changesBetween(asTold(before, versionField), asTold(after, versionField));
      return record(tx, actor, id, after, { changes, ...note }, before);
    });

  return {
    read,
    change,
    all: () => kind.select(context.db, context.clock.now()),

    create: (actor: Actor, { id = newId(thing), ...values }: Values & { id?: string }, stamps?: Values) =>
      write(async (tx) => {
        const row = await createOnce(
          tx,
          { table, noun: nounOf(kind) },
          { ...(values as Values), id },
          stamps,
        );
        const item = await read(id, tx);
        if (!row) return item;
        await kind.checkNew?.(tx, row, context);
        return record(tx, actor, id, item, { verb: 'create', details: values }, defaultsIn(item, values));
      }),

    edit: (actor: Actor, id: string, { version, ...values }: Values & { version?: number }) =>
      change(actor, id, { verb: 'update', version }, async (tx, current) => {
        await kind.checkEditable?.(tx, current, context);
        return values as Values;
      }),

    remove: (actor: Actor, id: string, version?: number) =>
      write(async (tx) => {
        const current = await lock(tx, id);
        await kind.checkDeletable?.(tx, current, context);
        requireVersion(current as { version: number }, version);
        const item = await read(id, tx);
        await sql`delete from ${sql.table(table)} where id = ${id}`.execute(tx);
        // A deletion is the record's last version, so that the platform can drop a late edit.
        const gone = { ...item, [versionField]: (current as { version: number }).version + 1 };
        return record(tx, actor, id, gone, { verb: 'delete', details: asTold(item, versionField) });
      }),
  };
}
