import { isBeingSent } from '@payments-admin/contract';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { Db, Row } from '../db/tables';
import { transact } from '../db/transact';
import type { Job, JobOutcome } from '../jobs/queue';
import { secondsAfter } from '../time';
import { PlatformStatusError } from './platform';

type StoredCommand = Row<'commands'>;

export const stillBeingSent = sql<boolean>`state in ('waiting', 'refused')`;

const isEarlierThan = ({ subject, sequence }: StoredCommand) =>
  sql<boolean>`subject = ${subject} and sequence < ${sequence} and differs`;

/** The platform drops a version that it has passed, so a command names the fields of those that it overtakes too. */
async function changedFields(db: Db, command: StoredCommand): Promise<string[] | undefined> {
  if (!command.type.endsWith('.updated')) return undefined;
  const overtaken = await db
    .selectFrom('commands')
    .select('changes')
    .where(isEarlierThan(command))
    .where(stillBeingSent)
    .execute();
  return [...new Set([command, ...overtaken].flatMap(({ changes }) => Object.keys(changes)))].sort();
}

const noteAccepted = ({ db, clock }: Context, command: StoredCommand, changed?: string[]): Promise<void> =>
  transact(db, async (tx) => {
    const received = { differs: false, receivedAt: sql<string>`coalesce(received_at, ${clock.now()})` };
    await tx
      .updateTable('commands')
      .set({ ...received, state: 'delivered', attempts: sql`attempts + 1`, lastStatus: null, detail: null })
      .where('id', '=', command.id)
      .execute();
    const isSetAgain = changed ? sql`changes - ${changed}::text[] = '{}'` : sql`true`;
    await tx
      .updateTable('commands')
      .set({ ...received, state: sql`case state when 'refused' then 'cancelled' else state end` })
      .where(isEarlierThan(command))
      .where(sql<boolean>`(${stillBeingSent} or ${isSetAgain})`)
      .execute();
    // Those left were given up, and differ only in the fields that this one has not set.
    await tx
      .updateTable('commands')
      .set({ changes: sql`changes - ${changed ?? []}::text[]` })
      .where(isEarlierThan(command))
      .execute();
  });

async function noteFailed({ db, clock }: Context, id: string, answer?: PlatformStatusError): Promise<void> {
  // An outage does not withdraw a refusal.
  const staysRefused = sql`state = 'refused' and ${!answer || answer.code >= 500}`;
  await db
    .updateTable('commands')
    .set({
      state: answer?.isRefusal
        ? sql`case when differs then 'refused' else 'cancelled' end`
        : sql`case when ${staysRefused} then state else 'waiting' end`,
      detail: sql`case when ${staysRefused} then detail else ${answer?.detail ?? null} end`,
      lastStatus: answer?.code ?? null,
      attempts: sql`attempts + 1`,
      notBefore: answer?.retryAfterSeconds ? secondsAfter(clock.now(), answer.retryAfterSeconds) : null,
    })
    .where('id', '=', id)
    .where(stillBeingSent)
    .execute();
}

interface Attempt {
  id: string;
  /** Made once and at once, beside the job that keeps trying. */
  isExtra?: boolean;
}

export async function attemptCommand(context: Context, { id, isExtra }: Attempt): Promise<JobOutcome> {
  const { db, clock, platform, hooks } = context;
  const command = await db.selectFrom('commands').selectAll().where('id', '=', id).executeTakeFirst();
  if (!command || !isBeingSent(command)) return 'done';
  const tooEarlyBy = (Date.parse(command.notBefore ?? '') - clock.now().getTime()) / 1000;
  if (tooEarlyBy > 0 && !isExtra) return { againInSeconds: tooEarlyBy };

  const { type, data } = command;
  const changed = await changedFields(db, command);
  const ownSender = hooks.find(({ senders }) => senders?.[type])?.senders?.[type];
  try {
    await (ownSender?.(context, id) ?? platform.deliver({ id, type, data: { ...data, changed } }));
  } catch (error) {
    const answer = error instanceof PlatformStatusError ? error : undefined;
    await noteFailed(context, id, answer);
    if (isExtra) return 'done';
    if (!answer) throw error;
    return { againInSeconds: answer.retryAfterSeconds ?? 0 };
  }
  await noteAccepted(context, command, changed);
  return 'done';
}

export const deliverCommand: Job<Attempt> = { name: 'deliver-command', run: attemptCommand };
