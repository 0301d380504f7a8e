import { type HealthCheck, HealthComponent, HealthStatus } from '@payments-admin/contract';
import type { Context } from '../../core/context';
import type { Row } from '../../core/db/tables';
import { within } from '../../core/deadline';
import { secondsBefore } from '../../core/time';
import { followComponent } from '../alerts/components';
import { type Finding, probe, PROBE_SECONDS } from './probes';

const FRESH_SECONDS = 10;
export const LISTENING_CHECK_SECONDS = 5;
// An instance that hears nothing says so again within this time.
const DEAF_SECONDS = LISTENING_CHECK_SECONDS + 2 * PROBE_SECONDS;

const severity = (status: HealthStatus): number => HealthStatus.options.indexOf(status);

/** The platform may report a worse status than ours, never a better one. */
function withReport(check: HealthCheck, report: Row<'healthReports'> | undefined): HealthCheck {
  if (!report || severity(report.status) <= severity(check.status)) return check;
  const note = report.note ? `The platform reports: ${report.note}` : 'Reported by the platform';
  return { ...check, status: report.status, note };
}

// A database that cannot keep a finding must not hide it.
const unkept =
  ({ log }: Context) =>
  (err: unknown): void =>
    log.warn({ err }, 'a health check could not be stored');

async function store(context: Context, component: HealthComponent, finding: Finding): Promise<HealthCheck> {
  const check = { component, ...finding, checkedAt: context.clock.now().toISOString() };
  await context.db
    .insertInto('healthChecks')
    .values(check)
    .onConflict((conflict) => conflict.column('component').doUpdateSet(check))
    .execute()
    .catch(unkept(context));
  return check;
}

const isYoungerThan = ({ clock }: Context, seconds: number, { checkedAt }: HealthCheck): boolean =>
  checkedAt > secondsBefore(clock.now(), seconds).toISOString();

/** Each instance listens for itself, so another's Up says nothing of this one, and this one's nothing of its Down. */
async function realtimeCheck(context: Context, stored: HealthCheck | undefined): Promise<HealthCheck> {
  const finding = await probe(context, 'realtime');
  const isDownElsewhere = stored?.status === 'down' && isYoungerThan(context, DEAF_SECONDS, stored);
  return isDownElsewhere && finding.status !== 'down' ? stored : store(context, 'realtime', finding);
}

/** Probes a component unless some instance just has, so that no check is ever old when it is read. */
async function recentCheck(
  context: Context,
  component: HealthComponent,
  stored: HealthCheck | undefined,
): Promise<HealthCheck> {
  if (component === 'realtime') return realtimeCheck(context, stored);
  if (stored && isYoungerThan(context, FRESH_SECONDS, stored)) return stored;

  // A slow probe stores its finding when it ends, and nobody waits for that.
  const finished = probe(context, component).then((finding) => store(context, component, finding));
  return within(PROBE_SECONDS + 0.5, finished).catch(() =>
    store(context, component, {
      status: stored?.status === 'down' ? 'down' : 'degraded',
      note: 'Still waiting for an answer',
    }),
  );
}

/** How each component stands now. One that is down has an alert. */
export async function checkHealth(
  context: Context,
  components: HealthComponent[] = HealthComponent.options,
): Promise<HealthCheck[]> {
  const stored = await context.db.selectFrom('healthChecks').selectAll().execute();
  const reports = await context.db.selectFrom('healthReports').selectAll().execute();

  return Promise.all(
    components.map(async (component) => {
      const isThis = (row: { component: HealthComponent }): boolean => row.component === component;
      const last = stored.find(isThis);
      const check = withReport(await recentCheck(context, component, last), reports.find(isThis));
      await followComponent(context, check).catch(unkept(context));
      return check;
    }),
  );
}
