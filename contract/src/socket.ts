import { z } from 'zod';
import { type Message, MessageBody } from './inbox/conversations';
import type { AdminNotification } from './notifications/notifications';
import type { RefusalCode } from './core/refusals';
import type { Topic } from './core/topics';
import { ClientKey, RecordId } from './core/values';

/** The close code for a bad token or a session that has ended. */
export const SOCKET_SESSION_ENDED = 4401;

export const AuthFrame = z.object({ type: z.literal('auth'), accessToken: z.string() });

export const SendFrame = z.object({
  type: z.literal('send'),
  conversationId: RecordId,
  body: MessageBody,
  clientId: ClientKey,
});
export type SendFrame = z.infer<typeof SendFrame>;

export type ClientFrame = z.infer<typeof AuthFrame> | SendFrame | { type: 'ping' };

export type ServerFrame =
  | { type: 'ready' }
  | { type: 'pong' }
  | { type: 'ack'; clientId: string; id: string }
  | { type: 'error'; clientId: string | null; code: RefusalCode; message: string }
  | { type: 'message.new'; message: Message }
  | { type: 'message.read'; conversationId: string }
  | { type: 'notification.new'; notification: AdminNotification }
  | { type: 'changed'; topics: Topic[] }
  /** Events may have been lost, or the admin's permissions have changed, so read everything again. */
  | { type: 'resync' };
