import type { HealthCheck, HealthComponent } from '@payments-admin/contract';
import type { Context } from '../../core/context';
import { transact } from '../../core/db/transact';
import { afterCheck } from './detector/calm';
import { msOf, raiseAlert, updateAlert } from './lifecycle';

// Health is checked every minute, so this takes two good checks in a row.
const CALM_MS = 45_000;

const TITLES: Record<HealthComponent, string> = {
  api: 'The API is down',
  payments: 'Payments are down',
  email: 'Email is down',
  realtime: 'Realtime is down',
  jobs: 'Background jobs are down',
};

/** Raises, keeps or ends the alert of the component that was checked. */
export async function followComponent(
  context: Context,
  { component, status, note, checkedAt }: HealthCheck,
): Promise<void> {
  const { db, clock } = context;
  const isDown = status === 'down';
  const open = await db
    .selectFrom('alerts')
    .select(['id', 'calmSince'])
    .where('component', '=', component)
    .where('resolvedAt', 'is', null)
    .executeTakeFirst();

  if (open) {
    const calmSince = msOf(open.calmSince);
    const standing = afterCheck({ calmSince }, !isDown, clock.now().getTime(), CALM_MS);
    if (standing.calmSince !== calmSince || standing.resolvedAt)
      await transact(db, (tx) => updateAlert(context, tx, { id: open.id, ...standing }));
  } else if (isDown) {
    const trouble = { component, title: TITLES[component], detail: note, since: checkedAt };
    await transact(db, (tx) => raiseAlert(context, tx, { kind: 'component_down', ...trouble }));
  }
}
