import { MessageBody, RecordId, TimestampInput } from '@payments-admin/contract';
import { sql } from 'kysely';
import { insertAll } from '../../core/db/bulk';
import { isAnyOf } from '../../core/db/expressions';
import { announce } from '../../core/events/announce';
import { defineResource, IngestRecord, type RecordProblem, refuseProblems } from '../../core/ingest/resource';
import { isNewer, latestByKey } from '../../core/ingest/upsert';
import { followMessages, lockConversations } from './conversations';

// Any one of them makes the app read the inbox again, so a backfill need not announce each.
const MAX_ANNOUNCED = 100;

export const messageResource = defineResource({
  name: 'messages',
  record: IngestRecord.extend({
    id: RecordId,
    merchantId: RecordId,
    body: MessageBody,
    sentAt: TimestampInput,
  }),
  references: { merchantId: 'merchants' },
  async write(tx, records, { clock }) {
    const ids = records.map(({ id }) => id);
    const merchantIds = [...new Set(records.map(({ merchantId }) => merchantId))].sort();
    const conversations = merchantIds.map((id) => ({ id }));
    await sql`${insertAll('conversations', conversations)} on conflict do nothing`.execute(tx);
    await lockConversations(tx, merchantIds);

    const known = await tx.selectFrom('messages').selectAll().where(isAnyOf('id', ids)).execute();
    const stored = new Map(known.map((message) => [message.id, message]));
    const owners = new Map(known.map(({ id, conversationId }) => [id, conversationId]));
    refuseProblems(
      records.flatMap(({ id, merchantId }, index): RecordProblem[] => {
        if (!owners.has(id)) owners.set(id, merchantId);
        return owners.get(id) === merchantId
          ? []
          : [[index, 'merchantId', 'The message is another merchant’s']];
      }),
    );

    const now = clock.now().toISOString();
    const latest = new Set(latestByKey(records, ['id']));
    // In the batch's own order, which settles that of messages sent at the same time.
    const rows = records
      .filter((record) => latest.has(record) && isNewer(record, stored.get(record.id)))
      // The platform may echo an admin's reply, which stays theirs.
      .filter(({ id }) => stored.get(id)?.sender !== 'admin')
      .map(({ merchantId, sentAt, ...message }) => ({
        ...message,
        conversationId: merchantId,
        sender: 'merchant' as const,
        sentAt: sentAt < now ? sentAt : now,
      }));
    if (rows.length === 0) return 0;

    await sql`${insertAll('messages', rows)}
      on conflict (id) do update set body = excluded.body, updated_at = excluded.updated_at`.execute(tx);
    await followMessages(tx, merchantIds);
    const arrived = rows.filter(({ id }) => !stored.has(id)).slice(-MAX_ANNOUNCED);
    await announce(
      tx,
      arrived.map(({ id }) => ({ type: 'message.new', id })),
    );
    return rows.length;
  },
});
