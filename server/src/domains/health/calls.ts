import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../../core/context';
import type { Row } from '../../core/db/tables';
import { DAY, MINUTE, secondsBefore } from '../../core/time';
import type { Service } from './tables';

export type Watcher = Pick<Context, 'db' | 'clock' | 'log'>;
export type Failure = Pick<Row<'failedCalls'>, 'id' | 'subject' | 'blame' | 'problem'>;

const FAILURES_UNTIL_DOWN = 3;
const LATELY = 5 * MINUTE;

function noteAccepted({ db, clock }: Watcher, service: Service): Promise<unknown> {
  const latest = {
    acceptedAt: clock.now(),
    afterSequence: sql<number>`(select coalesce(max(sequence), 0) from failed_calls)`,
  };
  return db
    .insertInto('acceptedCalls')
    .values({ service, ...latest })
    .onConflict((conflict) => conflict.column('service').doUpdateSet(latest))
    .execute();
}

function noteFailed({ db, clock }: Watcher, service: Service, failure: Failure): Promise<unknown> {
  const latest = { blame: failure.blame, problem: failure.problem, failedAt: clock.now() };
  return db
    .insertInto('failedCalls')
    .values({ service, ...failure, ...latest })
    .onConflict((conflict) =>
      conflict
        .columns(['service', 'id'])
        .doUpdateSet({ ...latest, attempts: sql`failed_calls.attempts + 1` }),
    )
    .execute();
}

/** Notes how a call went, and passes its outcome on even if the note cannot be made. */
export async function watchCall<Answer>(
  watcher: Watcher,
  service: Service,
  call: Promise<Answer>,
  explain: (error: unknown) => Failure,
): Promise<Answer> {
  await call
    .then(
      () => noteAccepted(watcher, service),
      (error: unknown) => noteFailed(watcher, service, explain(error)),
    )
    .catch((err: unknown) => watcher.log.warn({ err, service }, 'the outcome of a call was not noted'));
  return call;
}

export interface CallRecord {
  isDown: boolean;
  /** The latest problem of a call that counts. */
  problem: string | null;
  /** How many calls that count were turned down, and how many failed otherwise. */
  refused: number;
  unanswered: number;
  hasFailedLately: boolean;
  hasEverAccepted: boolean;
  hasAcceptedLately: boolean;
}

/**
 * What a service's real calls say of it. A call that was already failing when another was accepted has trouble of its
 * own, so only those that began to fail since then can show an outage.
 */
export async function reviewCalls(
  { db, clock }: Watcher,
  service: Service,
  counts: RawBuilder<boolean>,
): Promise<CallRecord> {
  const lately = secondsBefore(clock.now(), LATELY);
  const { rows } = await sql<CallRecord>`
    with accepted as (select * from accepted_calls where service = ${service}),
    failures as materialized (
      select *, ${counts} as counts, sequence > coalesce((select after_sequence from accepted), 0) as is_new
      from failed_calls where service = ${service}
    )
    select
      count(*) filter (where counts and is_new and blame = 'service') > 0 or greatest(
        sum(attempts) filter (where counts and is_new and blame = 'either'),
        count(distinct subject) filter (where counts and is_new)
      ) >= ${FAILURES_UNTIL_DOWN} as is_down,
      (select problem from failures where counts order by is_new desc, failed_at desc limit 1) as problem,
      count(*) filter (where counts and blame = 'call') as refused,
      count(*) filter (where counts and blame = 'either') as unanswered,
      count(*) filter (where blame <> 'call' and failed_at > ${lately}) > 0 as has_failed_lately,
      exists (select from accepted) as has_ever_accepted,
      exists (select from accepted where accepted_at > ${lately}) as has_accepted_lately
    from failures`.execute(db);
  return rows[0] as CallRecord;
}

export async function forgetOldFailures({ db, clock }: Context): Promise<void> {
  await db
    .deleteFrom('failedCalls')
    .where('failedAt', '<', secondsBefore(clock.now(), DAY).toISOString())
    .execute();
}
