import type { Audience, ServerFrame } from '@payments-admin/contract';
import { sql } from 'kysely';
import type { Db, Tx } from '../db/tables';
import type { TopicChange } from './topic-triggers';

export const EVENTS_CHANNEL = 'events';

/** Holds an id only: each instance reads the record, and decides who may hear of it. */
export interface Announcement {
  type: 'message.new' | 'message.read' | 'notification.new';
  id: string;
}

/** Turns the ids of one type of announcement into frames, leaving out any record that has gone. */
export type EventLoader = (
  db: Db,
  ids: string[],
) => Promise<{ id: string; audience: Audience; frame: ServerFrame }[]>;

/** Tells every instance, in this order, once the transaction commits. */
export async function announce(tx: Tx, announcements: (Announcement | TopicChange)[]): Promise<void> {
  if (announcements.length === 0) return;
  const payloads = announcements.map((announcement) => JSON.stringify(announcement));
  await sql`select pg_notify(${EVENTS_CHANNEL}, payload) from unnest(${payloads}::text[]) as payload`.execute(
    tx,
  );
}
