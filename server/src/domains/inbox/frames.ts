import { ACCESS, isAllowed, SendFrame, type ServerFrame } from '@payments-admin/contract';
import type { Context } from '../../core/context';
import type { EventLoader } from '../../core/events/announce';
import { invalidFields, Refusal } from '../../core/refusal';
import type { Actor } from '../../core/sessions/sessions';
import { findMessages, sendReply } from './messages';

const audience = ACCESS.support;

export const loadNewMessages: EventLoader = async (db, ids) =>
  (await findMessages(db, ids)).map((message) => ({
    id: message.id,
    audience,
    frame: { type: 'message.new', message },
  }));

export const loadReadConversations: EventLoader = async (_db, ids) =>
  ids.map((id) => ({ id, audience, frame: { type: 'message.read', conversationId: id } }));

export async function answerSend(context: Context, actor: Actor, frame: unknown): Promise<ServerFrame> {
  if (!isAllowed(actor.permissions, audience)) throw new Refusal('no_access', 'No access');
  const { data: reply, error } = SendFrame.safeParse(frame);
  if (error) throw invalidFields(error.issues.map(({ path, message }) => [path.join('.'), message]));
  return { type: 'ack', clientId: reply.clientId, id: await sendReply(context, actor.id, reply) };
}
