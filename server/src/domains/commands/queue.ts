import {
  type AdminUser,
  type CommandQuery,
  isBeingSent,
  type Page,
  type PlatformCommand,
} from '@payments-admin/contract';
import { sql } from 'kysely';
import { writeAudit } from '../../core/audit/log';
import type { Context } from '../../core/context';
import type { Changes } from '../../core/db/edits';
import { countRows, matching } from '../../core/db/expressions';
import { fetchPage } from '../../core/db/paging';
import type { Db } from '../../core/db/tables';
import { transact } from '../../core/db/transact';
import { attemptCommand, stillBeingSent } from '../../core/platform/delivery';
import { notFound, Refusal } from '../../core/refusal';
import { DAY, MINUTE, secondsBefore } from '../../core/time';

const LONG_WAIT = 5 * MINUTE;
const KEPT_FOR = 30 * DAY;

const isStuck = (now: Date) =>
  sql<boolean>`(differs and (state = 'refused' or state = 'waiting' and created_at < ${secondsBefore(now, LONG_WAIT)}))`;

const visibleTo = (db: Db, admin: AdminUser) =>
  db.selectFrom('commands').where((eb) => eb('audience', '&&', eb.val(admin.permissions)));

// From the command itself where it can be, since the record may have been deleted.
const targetName = sql<string>`coalesce(
  data ->> 'tradingName', data ->> 'name', data ->> 'code', data ->> 'partnerName',
  (select trading_name from merchants where merchants.id = data ->> 'merchantId'),
  data ->> 'version'
)`.as('targetName');

const isNew = sql<boolean>`type like '%.updated' and coalesce(data -> 'revision', data -> 'version') = '1'`;

const changes = sql<Changes>`case type
  when 'feature.updated' then jsonb_build_object(data ->> 'key', changes -> 'enabled') else changes
end`;

const text = sql<string | null>`case type
  when 'message.sent' then data ->> 'body' when 'payment_link.create' then data ->> 'description'
end`;

const selectCommands = (db: Db, admin: AdminUser) =>
  visibleTo(db, admin)
    .select(['id', 'type', 'targetType', 'targetId', targetName, 'createdAt'])
    .select([isNew.as('isNew'), changes.as('changes'), text.as('text')])
    .select(['state', 'differs', 'attempts', 'lastStatus', 'detail']);

export function listCommands(
  { db, clock }: Context,
  admin: AdminUser,
  { state, targetId, targetType, differs, stuck, ...page }: CommandQuery,
): Promise<Page<PlatformCommand>> {
  const found = selectCommands(db, admin).where(matching({ state, targetId, targetType, differs }));
  return fetchPage(
    stuck === undefined ? found : found.where(isStuck(clock.now()), '=', stuck),
    { list: 'commands', direction: 'desc', by: { createdAt: 'timestamptz', id: 'text' } },
    page,
  );
}

export const readCommand = (db: Db, admin: AdminUser, id: string): Promise<PlatformCommand> =>
  selectCommands(db, admin)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('command'));

export const countStuckCommands = ({ db, clock }: Context, admin: AdminUser): Promise<number> =>
  countRows(visibleTo(db, admin).where(isStuck(clock.now())));

const noLongerSent = ({ state }: Pick<PlatformCommand, 'state'>): Refusal =>
  new Refusal(
    'conflict',
    state === 'delivered' ? 'The platform has accepted this change' : 'This change is no longer being sent',
  );

type Named = Pick<PlatformCommand, 'id'>;

export async function requireRetryable(db: Db, admin: AdminUser, id: string): Promise<Named> {
  const command = await readCommand(db, admin, id);
  if (command.state === 'cancelled') throw noLongerSent(command);
  return { id };
}

export async function retryNow(context: Context, { id }: Named, isRepeat: boolean): Promise<Named> {
  if (!isRepeat) await attemptCommand(context, { id, isExtra: true });
  return { id };
}

export const giveUp = (
  context: Context,
  admin: AdminUser,
  id: string,
  reason: string,
): Promise<PlatformCommand> =>
  transact(context.db, async (tx) => {
    const command = await visibleTo(tx, admin)
      .selectAll()
      .where('id', '=', id)
      .forUpdate()
      .executeTakeFirstOrThrow(() => notFound('command'));
    if (!isBeingSent(command)) throw noLongerSent(command);

    await tx.updateTable('commands').set({ state: 'cancelled' }).where('id', '=', id).execute();
    const { type, targetType, targetId, audience } = command;
    const details = { commandId: id, type, fields: Object.keys(command.changes) };
    await writeAudit(context, tx, admin, {
      action: 'command.give_up',
      targetType,
      targetId,
      audience,
      reason,
      details,
    });
    return readCommand(tx, admin, id);
  });

/** One that was given up is kept for as long as the two differ. */
export const forgetOldCommands = ({ db, clock }: Context): Promise<unknown> =>
  db
    .deleteFrom('commands')
    .where(sql<boolean>`not (${stillBeingSent} or differs)`)
    .where('createdAt', '<', secondsBefore(clock.now(), KEPT_FOR).toISOString())
    .execute();
