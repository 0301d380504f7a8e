import type { HealthCheck, HealthComponent } from '@payments-admin/contract';
import { sql } from 'kysely';
import type { Context } from '../../core/context';
import { requireWritable } from '../../core/db/readiness';
import { databaseTrouble } from '../../core/db/trouble';
import { Overdue, within } from '../../core/deadline';
import { newId } from '../../core/ids';
import { MailError, NO_MAIL_SERVER } from '../../core/mail/mailer';
import { MINUTE } from '../../core/time';
import { reviewCalls } from './calls';

export type Finding = Pick<HealthCheck, 'status' | 'note'>;
type Probe = (context: Context) => Promise<Finding>;

const SLOW_MS = 1000;
const SLOW_GREETING_MS = 5000;
export const PROBE_SECONDS = 5;

async function millisecondsFor(task: () => Promise<unknown>): Promise<number> {
  const start = performance.now();
  await task();
  return Math.ceil(performance.now() - start);
}

async function timeRoundTrip(name: string, trip: () => Promise<unknown>): Promise<Finding> {
  const ms = await millisecondsFor(trip);
  return { status: ms > SLOW_MS ? 'degraded' : 'up', note: `${name} took ${ms} ms` };
}

const api: Probe = ({ db }) => timeRoundTrip('A database round trip', () => requireWritable(db));

// A failure is no longer news once its command has been settled in some other way.
const IS_AWAITED = sql<boolean>`(
  exists (select from refunds where refunds.id = failed_calls.id and status = 'pending') or
  exists (select from commands where commands.id = failed_calls.id and state in ('waiting', 'refused'))
)`;

const commands = (count: number, kind: string): string =>
  count === 1 ? `One ${kind} command` : `${count} ${kind} commands`;

const payments: Probe = async (context) => {
  try {
    await context.platform.check();
  } catch (err) {
    context.log.warn({ err }, 'the platform cannot be reached');
    return { status: 'down', note: 'The platform cannot be reached' };
  }

  const calls = await reviewCalls(context, 'platform', IS_AWAITED);
  if (calls.isDown) return { status: 'down', note: `No command is getting through. ${calls.problem}` };
  if (calls.unanswered > 0)
    return { status: 'degraded', note: `${commands(calls.unanswered, 'failing')}. ${calls.problem}` };
  if (calls.hasFailedLately) return { status: 'degraded', note: 'Commands failed in the last five minutes' };
  if (calls.refused > 0)
    return { status: calls.hasEverAccepted ? 'up' : 'degraded', note: commands(calls.refused, 'refused') };
  return {
    status: 'up',
    note: calls.hasAcceptedLately
      ? 'The platform is accepting commands'
      : 'The platform accepts connections; no command was sent lately',
  };
};

const IS_UNSENT = sql<boolean>`exists (select from mails where mails.id = failed_calls.id and status <> 'sent')`;

const email: Probe = async (context) => {
  if (!context.mailer) return { status: 'degraded', note: NO_MAIL_SERVER };
  const check = context.mailer.check();
  const ms = await millisecondsFor(() => check);
  const { isDown, problem } = await reviewCalls(context, 'mail', IS_UNSENT);
  if (isDown) return { status: 'down', note: `No mail is getting through. ${problem}` };
  if (ms > SLOW_GREETING_MS)
    return { status: 'degraded', note: `The mail server took ${Math.round(ms / 1000)} s to answer` };
  return { status: 'up', note: await check };
};

const ECHO_CHANNEL = 'health';

// The event comes back over the connection on which this instance's sockets depend.
const realtime: Probe = async ({ poolFor, listen }) => {
  const ping = newId('ping');
  let onEcho: () => void;
  const echo = new Promise<void>((resolve) => (onEcho = resolve));
  const stop = await listen(ECHO_CHANNEL, { onMessage: (payload) => payload === ping && onEcho() });
  return timeRoundTrip('A test event', async () => {
    await sql`select pg_notify(${ECHO_CHANNEL}, ${ping})`.execute(poolFor('control').db);
    await within(PROBE_SECONDS, echo);
  }).finally(stop);
};

const jobs: Probe = async ({ jobs: queue }) => {
  const seconds = Math.max(0, ...(await queue.backlog()).map(({ overdueSeconds }) => overdueSeconds));
  if (seconds < MINUTE) return { status: 'up', note: 'No job has waited as long as a minute' };
  const note = `The oldest job has waited ${Math.floor(seconds / MINUTE)} min`;
  return { status: seconds < 5 * MINUTE ? 'degraded' : 'down', note };
};

const PROBES: Record<HealthComponent, Probe> = { api, payments, email, realtime, jobs };

/** A probe that throws, or takes too long, finds its component down. A mail server may take its time. */
export const probe = (context: Context, component: HealthComponent): Promise<Finding> =>
  within(component === 'email' ? MINUTE : PROBE_SECONDS, PROBES[component](context)).catch((err: Error) => {
    context.log.warn({ err, component }, 'health check failed');
    const explanation =
      err instanceof MailError || err instanceof Overdue ? err.message : databaseTrouble(err);
    return { status: 'down', note: explanation ?? 'The check failed; the server’s log says how' };
  });
