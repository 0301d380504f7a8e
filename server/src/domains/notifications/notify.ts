import type { Audience } from '@payments-admin/contract';
import type { Context } from '../../core/context';
import type { Tx } from '../../core/db/tables';
import { announce } from '../../core/events/announce';
import { newId } from '../../core/ids';
import { DAY, secondsBefore } from '../../core/time';

export interface NotableEvent {
  /** Names the event, like `lead:ld_1`. A key that was used before makes no second notification. */
  key: string;
  title: string;
  body: string;
  targetRoute: string;
  /** Who may read it: those who may open its target. */
  audience: Audience;
  /** When it happened, in ISO 8601, rather than when we heard of it. */
  at: string;
}

const MAX_PER_BATCH = 50;

/** What a backfill leaves: the newest few events of the last day, oldest first. */
export function recentEvents<Event extends { at: string }>(now: Date, events: Event[]): Event[] {
  const since = secondsBefore(now, DAY).toISOString();
  return events
    .filter(({ at }) => at > since)
    .sort((a, b) => Date.parse(a.at) - Date.parse(b.at))
    .slice(-MAX_PER_BATCH);
}

/** Takes the transaction of the change, so that nobody hears of what is rolled back. */
export async function notify(
  { clock }: Pick<Context, 'clock'>,
  tx: Tx,
  events: NotableEvent[],
): Promise<void> {
  const now = clock.now();
  const rows = recentEvents(now, events).map(({ key, at, audience, ...text }) => ({
    ...text,
    id: newId('ntf'),
    eventKey: key,
    audience: [...audience],
    createdAt: new Date(Math.min(Date.parse(at), now.getTime())),
  }));
  if (rows.length === 0) return;

  const made = await tx
    .insertInto('notifications')
    .values(rows)
    .onConflict((conflict) => conflict.column('eventKey').doNothing())
    .returning('id')
    .execute();
  await announce(
    tx,
    made.map(({ id }) => ({ type: 'notification.new', id })),
  );
}
