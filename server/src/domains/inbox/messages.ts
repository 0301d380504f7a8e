import type { Message, Page, PageQuery, SendFrame } from '@payments-admin/contract';
import { sql } from 'kysely';
import type { Context } from '../../core/context';
import { isAnyOf } from '../../core/db/expressions';
import { fetchPage } from '../../core/db/paging';
import type { Db } from '../../core/db/tables';
import { transact } from '../../core/db/transact';
import { announce } from '../../core/events/announce';
import { newId } from '../../core/ids';
import { tellPlatform } from '../../core/platform/commands';
import { notFound } from '../../core/refusal';
import { followMessages, lockConversations } from './conversations';

const selectMessages = (db: Db) =>
  db
    .selectFrom('messages')
    .leftJoin('admins', 'admins.id', 'messages.adminId')
    .select(['messages.id', 'conversationId', 'sender', 'body', 'sentAt', 'adminId', 'clientId'])
    .select(['admins.name as adminName', sql<'sent'>`'sent'`.as('state')]);

export const findMessages = (db: Db, ids: string[]): Promise<Message[]> =>
  selectMessages(db).where(isAnyOf('messages.id', ids)).execute();

export const listMessages = (db: Db, conversationId: string, query: PageQuery): Promise<Page<Message>> =>
  fetchPage(
    selectMessages(db).where('conversationId', '=', conversationId),
    { list: 'messages', direction: 'desc', by: { sentAt: 'timestamptz', sequence: 'bigint' } },
    query,
  );

/** Stores a reply and passes it to the platform, once per `clientId` of this admin. Gives the message's id. */
export const sendReply = (
  context: Context,
  adminId: string,
  { conversationId, body, clientId }: Omit<SendFrame, 'type'>,
): Promise<string> =>
  transact(context.db, async (tx) => {
    const [conversation] = await lockConversations(tx, [conversationId]);
    if (!conversation) throw notFound('conversation');

    // Instances' clocks differ, and a reply must not be listed before what it answers.
    const sentAt = new Date(Math.max(context.clock.now().getTime(), Date.parse(conversation.lastMessageAt)));
    const id = newId('msg');
    await tx
      .insertInto('messages')
      .values({ id, conversationId, sender: 'admin', body, sentAt: sentAt.toISOString(), adminId, clientId })
      .onConflict((conflict) => conflict.columns(['adminId', 'clientId']).doNothing())
      .execute();
    const message = await selectMessages(tx)
      .where('adminId', '=', adminId)
      .where('clientId', '=', clientId)
      .executeTakeFirstOrThrow();

    if (message.id === id) {
      await followMessages(tx, [conversationId]);
      await tellPlatform(
        context,
        tx,
        'message.sent',
        { ...message, merchantId: conversationId, version: 1 },
        { id },
      );
      await announce(tx, [{ type: 'message.new', id }]);
    }
    return message.id;
  });
