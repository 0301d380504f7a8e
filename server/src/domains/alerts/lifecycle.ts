import { ACCESS } from '@payments-admin/contract';
import type { Insertable, Updateable } from 'kysely';
import type { Context } from '../../core/context';
import type { Tables, Tx } from '../../core/db/tables';
import { newId } from '../../core/ids';
import { notify } from '../notifications/notify';
import type { Standing } from './detector/calm';
import { tellPager } from './pager';

type Trouble = Omit<Insertable<Tables['alerts']>, 'id' | 'raisedAt' | 'isBeingPosted'>;

export const msOf = (time: string | null): number | null => (time ? Date.parse(time) : null);
const timeOf = (ms: number | null): Date | null => (ms ? new Date(ms) : null);

/** Stores an alert and tells everyone, unless another instance just has. */
export async function raiseAlert(context: Context, tx: Tx, trouble: Trouble): Promise<void> {
  const alert = await tx
    .insertInto('alerts')
    .values({
      ...trouble,
      id: newId('alr'),
      raisedAt: context.clock.now(),
      isBeingPosted: Boolean(context.pager),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!alert) return;
  const { id, title, detail: body, raisedAt: at } = alert;
  const targetRoute = alert.component ? '/health' : `/alerts/${id}`;
  await notify(context, tx, [
    { key: `alert:${id}`, title, body, at, targetRoute, audience: ACCESS.dashboard },
  ]);
  await tellPager(context, tx, alert);
}

/** Stores how an open alert now stands, which may be its end. */
export async function updateAlert(
  context: Context,
  tx: Tx,
  { id, calmSince, resolvedAt }: Standing & { id: string },
  changes: Updateable<Tables['alerts']> = {},
): Promise<void> {
  const alert = await tx
    .updateTable('alerts')
    .set({ ...changes, calmSince: timeOf(calmSince), resolvedAt: timeOf(resolvedAt) })
    .where('id', '=', id)
    .where('resolvedAt', 'is', null)
    .returningAll()
    .executeTakeFirst();
  if (alert?.resolvedAt) await tellPager(context, tx, alert);
}
