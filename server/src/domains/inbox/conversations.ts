import type {
  Conversation,
  ConversationDetail,
  ConversationRead,
  Page,
  PageQuery,
} from '@payments-admin/contract';
import { sql } from 'kysely';
import type { Context } from '../../core/context';
import { countRows, isAnyOf } from '../../core/db/expressions';
import { fetchPage } from '../../core/db/paging';
import type { Db, Row, Tx } from '../../core/db/tables';
import { transact } from '../../core/db/transact';
import { announce } from '../../core/events/announce';
import { notFound } from '../../core/refusal';

const PREVIEW_LENGTH = 140;

const selectConversations = (db: Db) =>
  db
    .selectFrom('conversations')
    .innerJoin('merchants', 'merchants.id', 'conversations.id')
    .crossJoinLateral((eb) =>
      eb
        .selectFrom('messages')
        .select(['sender', 'body'])
        .whereRef('conversationId', '=', 'conversations.id')
        .orderBy('sentAt', 'desc')
        .orderBy('sequence', 'desc')
        .limit(1)
        .as('last'),
    )
    .select([
      'conversations.id',
      'merchants.id as merchantId',
      'tradingName as merchantName',
      'lastMessageAt',
      'lastSequence',
      'unreadCount',
      'last.sender as lastSender',
      sql<string>`left(last.body, ${PREVIEW_LENGTH})`.as('lastMessagePreview'),
    ]);

export const listConversations = (db: Db, query: PageQuery): Promise<Page<Conversation>> =>
  fetchPage(
    selectConversations(db),
    {
      list: 'conversations',
      direction: 'desc',
      by: { lastMessageAt: 'timestamptz', lastSequence: 'bigint' },
    },
    query,
  );

export async function readConversation(db: Db, id: string): Promise<ConversationDetail> {
  const conversation = await selectConversations(db)
    .where('conversations.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('conversation'));
  const merchant = await db
    .selectFrom('merchants')
    .leftJoin('plans', 'plans.id', 'merchants.planId')
    .select(['legalName', 'email', 'phone', 'country', 'status', 'plans.name as planName'])
    .where('merchants.id', '=', conversation.merchantId)
    .executeTakeFirstOrThrow();
  return { ...conversation, merchant };
}

export const countUnreadConversations = (db: Db): Promise<number> =>
  countRows(db.selectFrom('conversations').where('unreadCount', '>', 0));

/** Messages are added under this lock, so their sequence numbers commit in order. */
export const lockConversations = (tx: Tx, ids: string[]): Promise<Row<'conversations'>[]> =>
  tx
    .selectFrom('conversations')
    .selectAll()
    .where(isAnyOf('id', ids))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();

/** Brings locked conversations up to their messages. */
export async function followMessages(tx: Tx, ids: string[]): Promise<void> {
  const ownMessages = sql`from messages where conversation_id = conversations.id`;
  await tx
    .updateTable('conversations')
    .set({
      lastMessageAt: sql`(select max(sent_at) ${ownMessages})`,
      lastSequence: sql`(select max(sequence) ${ownMessages})`,
      unreadCount: sql`(select count(*) ${ownMessages} and sequence > read_sequence and sender = 'merchant')`,
    })
    .where(isAnyOf('id', ids))
    .execute();
}

export const markConversationRead = (
  { db }: Context,
  id: string,
  { through = Infinity }: ConversationRead,
): Promise<ConversationDetail> =>
  transact(db, async (tx) => {
    const [conversation] = await lockConversations(tx, [id]);
    if (!conversation) throw notFound('conversation');

    const readSequence = Math.min(through, conversation.lastSequence);
    if (readSequence > conversation.readSequence) {
      await tx.updateTable('conversations').set({ readSequence }).where('id', '=', id).execute();
      await followMessages(tx, [id]);
      await announce(tx, [{ type: 'message.read', id }]);
    }
    return readConversation(tx, id);
  });
