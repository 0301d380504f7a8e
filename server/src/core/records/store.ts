import { groupThousands } from '@payments-admin/contract';
import { sql } from 'kysely';
import { type AuditNote, writeAudit } from '../audit/log';
import type { Actor } from '../sessions/sessions';
import type { Context } from '../context';
import { insertAll } from '../db/bulk';
import { changesBetween, requireVersion, saveEdit } from '../db/edits';
import type { Db, Row, Tx } from '../db/tables';
import { transact } from '../db/transact';
import { newId } from '../ids';
import { tellPlatform } from '../platform/commands';
import { invalidField, notFound, Refusal } from '../refusal';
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
 * its command to the platform. A `check` runs inside it, with the row locked, and throws to refuse.
 */
export function recordStore<Table extends KeptTable, Item extends object>(
  context: Context,
  kind: RecordKind<Table, Item>,
) {
  type Values = Partial<Row<Table>>;
  type Check = (tx: Tx, current: Row<Table>) => Promise<void> | void;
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
  ): Promise<Item> {
    await writeAudit(context, tx, actor, { ...note, action: `${thing}.${verb}`, targetId: id, audience });
    if (kind.tellsPlatform)
      await tellPlatform(context, tx, `${thing}.${verb === 'delete' ? 'deleted' : 'updated'}`, item);
    return item;
  }

  /** Saves the values that `decide` gives for the locked row. */
  const change = (
    actor: Actor,
    id: string,
    note: Note,
    decide: (tx: Tx, current: Row<Table>) => Promise<Values> | Values,
  ): Promise<Item> =>
    write(async (tx) => {
      const current = await lock(tx, id);
      const values = await decide(tx, current);
      const before = await read(id, tx);
      const key = ['id' as keyof Row<Table> & string];
      if (!(await saveEdit(tx, { table, key, current, values, at: context.clock.now() }))) return before;
      const after = await read(id, tx);
      return record(tx, actor, id, after, {
        changes: changesBetween(asTold(before, versionField), asTold(after, versionField)),
        ...note,
      });
    });

  return {
    read,
    change,
    all: () => kind.select(context.db, context.clock.now()),

    /** `check` sees the new row already in place, and is skipped for a repeat. */
    create: (actor: Actor, { id = newId(thing), ...values }: Values & { id?: string }, check?: Check) =>
      write(async (tx) => {
        const insert = insertAll(table, [{ ...(values as object), id } as object]);
        const { rows } = await sql<Row<Table>>`${insert} on conflict (id) do nothing returning *`.execute(tx);
        const item = await read(id, tx);
        if (!rows[0]) {
          if (
            Object.keys(changesBetween<object>(await lock(tx, id), values)).every(
              (field) => field === 'createdAt',
            )
          )
            return item;
          throw new Refusal('conflict', `This ${nounOf(kind)} was already saved, with other details`);
        }
        await check?.(tx, rows[0]);
        return record(tx, actor, id, item, { verb: 'create', details: values });
      }),

    edit: (actor: Actor, id: string, { version, ...values }: Values & { version?: number }, check?: Check) =>
      change(actor, id, { verb: 'update' }, async (tx, current) => {
        await check?.(tx, current);
        requireVersion(current as { version: number }, version);
        return values as Values;
      }),

    remove: (actor: Actor, id: string, check?: Check) =>
      write(async (tx) => {
        const current = await lock(tx, id);
        await check?.(tx, current);
        const item = await read(id, tx);
        await sql`delete from ${sql.table(table)} where id = ${id}`.execute(tx);
        // A deletion is the record's last version, so that the platform can drop a late edit.
        const gone = { ...item, [versionField]: (current as { version: number }).version + 1 };
        return record(tx, actor, id, gone, { verb: 'delete', details: asTold(item, versionField) });
      }),
  };
}
