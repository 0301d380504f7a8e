import { z } from 'zod';
import { MerchantStatus } from '../merchants/merchants';
import { requiredText, Timestamp } from '../core/values';

export const MAX_MESSAGE_LENGTH = 4000;

export const MessageBody = requiredText(MAX_MESSAGE_LENGTH);

export const Message = z.object({
  id: z.string(),
  conversationId: z.string(),
  sender: z.enum(['admin', 'merchant']),
  body: z.string(),
  sentAt: Timestamp,
  /** `queued` and `failed` exist only in a device's outbox. */
  state: z.literal('sent'),
  adminId: z.string().nullable(),
  adminName: z.string().nullable(),
  clientId: z.string().nullable(),
});
export type Message = z.infer<typeof Message>;

export const Conversation = z.object({
  id: z.string(),
  merchantId: z.string(),
  merchantName: z.string(),
  lastMessageAt: Timestamp,
  lastMessagePreview: z.string(),
  lastSender: Message.shape.sender,
  /** Shared by the team: what one agent has read is read. */
  unreadCount: z.int(),
  /** Rises with every message that arrives, whatever its `sentAt`. */
  lastSequence: z.int(),
});
export type Conversation = z.infer<typeof Conversation>;

/** All that `support` may know of a merchant. */
export const ConversationDetail = Conversation.extend({
  merchant: z.object({
    legalName: z.string(),
    email: z.string(),
    phone: z.string().nullable(),
    country: z.string(),
    status: MerchantStatus,
    planName: z.string().nullable(),
  }),
});
export type ConversationDetail = z.infer<typeof ConversationDetail>;

/** `through` is the `lastSequence` that was seen, so that a message arriving meanwhile stays unread. */
export const ConversationRead = z.object({ through: z.int().min(0).optional() });
export type ConversationRead = z.infer<typeof ConversationRead>;

export const UnreadCount = z.object({ unreadCount: z.int() });
export type UnreadCount = z.infer<typeof UnreadCount>;
