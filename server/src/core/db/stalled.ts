import { sql } from 'kysely';
import type { Context } from '../context';
import { applicationName, LIMITS, PURPOSES } from './limits';

/**
 * Ends the sessions of an instance that froze halfway through sending a statement or reading its result. None of
 * PostgreSQL's own timeouts ends those, and they keep their locks.
 */
export async function endStalledSessions({ poolFor, log }: Context): Promise<void> {
  const waits = PURPOSES.flatMap((purpose) => [
    sql`(${applicationName(purpose)}, 'ClientRead', ${LIMITS[purpose].pause}::int)`,
    sql`(${applicationName(purpose)}, 'ClientWrite', ${LIMITS[purpose].statement}::int)`,
  ]);
  const { rows } = await sql`
    select pg_terminate_backend(pid)
    from pg_stat_activity join (values ${sql.join(waits)}) as waits (application_name, wait_event, seconds)
      using (application_name, wait_event)
    where datname = current_database() and usename = session_user
      and state = 'active' and state_change < now() - make_interval(secs => seconds)`.execute(
    poolFor('control').db,
  );
  if (rows.length > 0)
    log.warn({ sessions: rows.length }, 'ended the database sessions of a stalled instance');
}
