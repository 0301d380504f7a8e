import { sql } from 'kysely';
import type { Context } from '../../core/context';
import { type Platform, PlatformStatusError } from '../../core/platform/platform';

// These turn down one command, which is retried for ever; the platform itself is answering.
const ABOUT_THE_COMMAND = [400, 402, 409, 410, 422];

const isAnswer = (outcome: PromiseSettledResult<unknown>): boolean =>
  outcome.status === 'fulfilled' ||
  (outcome.reason instanceof PlatformStatusError && ABOUT_THE_COMMAND.includes(outcome.reason.code));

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
    await note(isAnswer(outcome));
    return call;
  }

  return {
    refund: (refund) => watch(platform.refund(refund)),
    createPaymentLink: (link) => watch(platform.createPaymentLink(link)),
    announce: (command) => watch(platform.announce(command)),
  };
}
