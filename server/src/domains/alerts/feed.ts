import { sql } from 'kysely';
import { DateTime } from 'luxon';
import type { Context } from '../../core/context';
import type { Tx } from '../../core/db/tables';
import { DAY, latestCredible } from '../../core/time';
import { countAttempts, PLACES_EVER } from '../reporting/place-activity';
import { readRollups, type Slice } from '../reporting/rollups/read';
import { zoneNamed } from '../reporting/zones';
import { afterSighting, COMPARED_DAYS, type Feed, hasPaused, isUnusuallySilent } from './detector/silence';
import { raiseAlert, updateAlert } from './lifecycle';
import { windowOf } from './read-traffic';
import { describeSilence } from './wording';

const paymentsIn = (slice: Slice): number => countAttempts(slice, () => 'all')[0]?.attempts ?? 0;

/** Counts the payments of the silent hours on earlier days, by the local clock. */
async function countEarlier(tx: Tx, { newest, at }: Feed, first: number, zone: string) {
  const earlier = (time: number, days: number): number =>
    DateTime.fromMillis(time, { zone: zoneNamed(zone) })
      .minus({ days })
      .toMillis();
  const start = Math.max(newest, at - DAY * 1000);
  const spans = COMPARED_DAYS.map((daysAgo) => ({
    daysAgo,
    from: earlier(start, daysAgo),
    to: earlier(at, daysAgo),
  })).filter(({ from }) => from >= first);
  const slices = await readRollups(
    tx,
    new Date(at),
    spans.map((span) => ({ series: 'places' as const, window: windowOf(span) })),
  );
  return spans.map(({ daysAgo }, index) => ({ daysAgo, payments: paymentsIn(slices[index] as Slice) }));
}

/** Brings the `feed_silent` alert up to date, and gives what is now known of the feed. */
export async function followFeed(
  context: Context,
  tx: Tx,
  now: Date,
  before: Feed | null,
): Promise<Feed | null> {
  const { timeZone } = context.settings;
  const { first, last, openId } = await tx
    .selectFrom('transactions')
    .select([
      sql<string | null>`min(created_at)`.as('first'),
      sql<string | null>`max(created_at)`.as('last'),
      tx
        .selectFrom('alerts')
        .select('alerts.id')
        .where('kind', '=', 'feed_silent')
        .where('resolvedAt', 'is', null)
        .as('openId'),
    ])
    .where('createdAt', '<=', latestCredible(now))
    .executeTakeFirstOrThrow();
  if (!first || !last) return null;
  const [ever] = await readRollups(tx, now, [PLACES_EVER]);
  const feed = afterSighting(before, {
    count: paymentsIn(ever),
    newest: Date.parse(last),
    at: now.getTime(),
  });

  if (openId) {
    if (feed.newest !== before?.newest)
      await updateAlert(context, tx, { id: openId, calmSince: feed.at, resolvedAt: feed.at });
  } else if (
    hasPaused(feed) &&
    isUnusuallySilent(await countEarlier(tx, feed, Date.parse(first), timeZone))
  ) {
    await raiseAlert(context, tx, {
      kind: 'feed_silent',
      since: last,
      ...describeSilence(feed.newest, timeZone),
    });
  }
  return feed;
}
