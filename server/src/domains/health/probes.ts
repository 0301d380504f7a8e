import { setTimeout as sleep } from 'node:timers/promises';
import type { HealthCheck, HealthComponent } from '@payments-admin/contract';
import { sql } from 'kysely';
import type { Context } from '../../core/context';
import { newId } from '../../core/ids';
import { MailError, NO_MAIL_SERVER } from '../../core/mail/mailer';
import { MINUTE, secondsBefore } from '../../core/time';

type Finding = Pick<HealthCheck, 'status' | 'note'>;
type Probe = (context: Context, deadline: Promise<never>) => Promise<Finding>;

const SLOW_MS = 1000;
const DEADLINE_MS = 5000;
const FAILURES_UNTIL_DOWN = 3;
const ECHO_CHANNEL = 'health';

async function timeRoundTrip(name: string, trip: () => Promise<unknown>): Promise<Finding> {
  const start = performance.now();
  await trip();
  const ms = Math.ceil(performance.now() - start);
  return { status: ms > SLOW_MS ? 'degraded' : 'up', note: `${name} took ${ms} ms` };
}

const api: Probe = ({ db }) => timeRoundTrip('A database round trip', () => sql`select 1`.execute(db));

// The platform has no command for a test, so its answers to real ones stand for it.
const payments: Probe = async ({ db, clock }) => {
  const { failureStreak, lastFailedAt, lastAnsweredAt } = await db
    .selectFrom('platformOutcomes')
    .selectAll()
    .executeTakeFirstOrThrow();
  const lately = secondsBefore(clock.now(), 5 * MINUTE).toISOString();

  if (failureStreak > 0) {
    const commands = failureStreak === 1 ? 'command' : `${failureStreak} commands`;
    const status = failureStreak < FAILURES_UNTIL_DOWN ? 'degraded' : 'down';
    return { status, note: `The last ${commands} to the platform failed` };
  }
  if (lastFailedAt && lastFailedAt > lately) {
    return { status: 'degraded', note: 'Answering again, after failures in the last five minutes' };
  }
  const isBusy = lastAnsweredAt && lastAnsweredAt > lately;
  return { status: 'up', note: isBusy ? 'The platform is answering commands' : 'No commands to send lately' };
};

const email: Probe = async ({ mailer }) =>
  mailer ? { status: 'up', note: await mailer.check() } : { status: 'degraded', note: NO_MAIL_SERVER };

const realtime: Probe = async ({ db, listen }, deadline) => {
  const ping = newId('ping');
  let onEcho: () => void;
  const echo = new Promise<void>((resolve) => (onEcho = resolve));
  const stop = await listen(ECHO_CHANNEL, { onMessage: (payload) => payload === ping && onEcho() });
  return timeRoundTrip('A test event', () =>
    Promise.race([sql`select pg_notify(${ECHO_CHANNEL}, ${ping})`.execute(db).then(() => echo), deadline]),
  ).finally(stop);
};

const jobs: Probe = async ({ jobs: queue }) => {
  const seconds = Math.max(0, ...(await queue.backlog()).map(({ overdueSeconds }) => overdueSeconds));
  if (seconds < MINUTE) return { status: 'up', note: 'No job has waited as long as a minute' };
  const note = `The oldest job has waited ${Math.floor(seconds / MINUTE)} min`;
  return { status: seconds < 5 * MINUTE ? 'degraded' : 'down', note };
};

const PROBES: Record<HealthComponent, Probe> = { api, payments, email, realtime, jobs };

class NoAnswer extends Error {}

/** A probe that throws, or takes over five seconds, finds its component down. */
export async function probe(context: Context, component: HealthComponent): Promise<Finding> {
  const deadline = sleep(DEADLINE_MS, undefined, { ref: false }).then(() => {
    throw new NoAnswer('No answer within five seconds');
  });
  return Promise.race([PROBES[component](context, deadline), deadline]).catch((err: unknown) => {
    context.log.warn({ err, component }, 'health check failed');
    const isExplained = err instanceof MailError || err instanceof NoAnswer;
    return {
      status: 'down',
      note: isExplained ? err.message : 'The check failed; the server’s log says how',
    };
  });
}
