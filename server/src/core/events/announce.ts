import { sql } from 'kysely';
import type { Tx } from '../db/tables';

export const LIVE_CHANNEL = 'live';

/** Holds ids only: each instance reads the record, and decides who may hear of it. */
export interface Announcement {
  type: 'message.new' | 'message.read' | 'notification.new';
  /** The message's, the conversation's or the notification's. */
  id: string;
}

/** Tells every instance, in this order, once the transaction commits. */
export async function announce(tx: Tx, announcements: Announcement[]): Promise<void> {
  if (announcements.length === 0) return;
  const payloads = announcements.map((announcement) => JSON.stringify(announcement));
  await sql`select pg_notify(${LIVE_CHANNEL}, payload) from unnest(${payloads}::text[]) as payload`.execute(
    tx,
  );
}
