import { sql } from 'kysely';
import type { Context } from '../context';
import type { Platform } from '../platform/platform';

/** The same platform, noting how each call went for the payments check. */
export function watchPlatform(
  platform: Platform,
  { db, clock, log }: Pick<Context, 'db' | 'clock' | 'log'>,
): Platform {
  const note = (wasAnswered: boolean): Promise<unknown> =>
    db
      .updateTable('platformOutcomes')
      .set(
        wasAnswered
          ? { failureStreak: 0, lastAnsweredAt: clock.now() }
          : { failureStreak: sql`failure_streak + 1`, lastFailedAt: clock.now() },
      )
      .execute()
      // The platform's answer matters more than our note of it.
      .catch((err: unknown) => log.warn({ err }, 'platform outcome was not noted'));

  async function watch<Answer>(call: Promise<Answer>): Promise<Answer> {
    const [outcome] = await Promise.allSettled([call]);
    await note(outcome.status === 'fulfilled');
    return call;
  }

  return {
    refund: (refund) => watch(platform.refund(refund)),
    createPaymentLink: (link) => watch(platform.createPaymentLink(link)),
    announce: (command) => watch(platform.announce(command)),
  };
}
