import { type RawBuilder, sql } from 'kysely';
import { MINUTE, secondsBefore } from '../../../core/time';

/** A device that has gone quiet is offline, whatever it last reported. */
export const isOnline = (now: Date): RawBuilder<boolean> =>
  sql`(devices.online and devices.last_seen_at >= ${secondsBefore(now, 5 * MINUTE)})`;
