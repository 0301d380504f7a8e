import type { Context } from '../context';
import { DAY, secondsBefore } from '../time';

const KNOWN_ADDRESS_SECONDS = 90 * DAY;

export async function forgetExpired({ db, clock }: Context): Promise<void> {
  const now = clock.now().toISOString();
  const longAgo = secondsBefore(clock.now(), KNOWN_ADDRESS_SECONDS).toISOString();
  await db.deleteFrom('sessions').where('expiresAt', '<', now).execute();
  await db.deleteFrom('challenges').where('expiresAt', '<', now).execute();
  await db.deleteFrom('passwordAttempts').where('forgetAt', '<', now).execute();
  await db.deleteFrom('knownAddresses').where('lastSeenAt', '<', longAgo).execute();
}
