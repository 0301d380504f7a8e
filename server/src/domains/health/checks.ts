import { ACCESS, type HealthCheck, HealthComponent, HealthStatus } from '@payments-admin/contract';
import type { Context } from '../../core/context';
import type { Row } from '../../core/db/tables';
import { transact } from '../../core/db/transact';
import { newId } from '../../core/ids';
import { notify } from '../notifications/notify';
import { secondsBefore } from '../../core/time';
import { probe } from './probes';

const FRESH_SECONDS = 10;

const DOWN_TITLES: Record<HealthComponent, string> = {
  api: 'The API is down',
  payments: 'Payments are down',
  email: 'Email is down',
  realtime: 'Realtime is down',
  jobs: 'Background jobs are down',
};

const severity = (status: HealthStatus): number => HealthStatus.options.indexOf(status);

/** The platform may report a worse status than ours, never a better one. */
function withReport(check: HealthCheck, report: Row<'healthReports'> | undefined): HealthCheck {
  if (!report || severity(report.status) <= severity(check.status)) return check;
  const note = report.note ? `The platform reports: ${report.note}` : 'Reported by the platform';
  return { ...check, status: report.status, note };
}

/** Probes a component unless some instance just has, so that no check is ever old when it is read. */
async function recentCheck(
  context: Context,
  component: HealthComponent,
  stored: HealthCheck | undefined,
): Promise<HealthCheck> {
  const now = context.clock.now();
  if (stored && stored.checkedAt > secondsBefore(now, FRESH_SECONDS).toISOString()) return stored;

  const check = { component, ...(await probe(context, component)), checkedAt: now.toISOString() };
  await context.db
    .insertInto('healthChecks')
    .values(check)
    .onConflict((conflict) => conflict.column('component').doUpdateSet(check))
    .execute();
  return check;
}

/** Only the instance whose update flips the flag notifies, so an outage is told once. */
const announceChange = (
  context: Context,
  { component, status, note, checkedAt }: HealthCheck,
): Promise<void> =>
  transact(context.db, async (tx) => {
    const isDown = status === 'down';
    const flipped = await tx
      .updateTable('healthChecks')
      .set({ downAnnounced: isDown })
      .where('component', '=', component)
      .where('downAnnounced', '<>', isDown)
      .returning('component')
      .executeTakeFirst();
    if (!flipped || !isDown) return;
    const event = { key: newId('outage'), title: DOWN_TITLES[component], body: note, at: checkedAt };
    await notify(context, tx, [{ ...event, targetRoute: '/health', audience: ACCESS.dashboard }]);
  });

/** How each component stands now. Admins are notified of one that has gone down. */
export async function checkHealth(context: Context): Promise<HealthCheck[]> {
  const stored = await context.db.selectFrom('healthChecks').selectAll().execute();
  const reports = await context.db.selectFrom('healthReports').selectAll().execute();

  return Promise.all(
    HealthComponent.options.map(async (component) => {
      const isThis = (row: { component: HealthComponent }): boolean => row.component === component;
      const last = stored.find(isThis);
      const check = withReport(await recentCheck(context, component, last), reports.find(isThis));
      if ((check.status === 'down') !== Boolean(last?.downAnnounced)) await announceChange(context, check);
      return check;
    }),
  );
}
