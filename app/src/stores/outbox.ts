import { maskCardNumbers } from '@payments-admin/contract';
import pickBy from 'lodash/pickBy';
import union from 'lodash/union';
import { z } from 'zod';
import { create } from 'zustand';
import { newId } from '@/lib/ids';

/** Keeps the stored outbox well within Android's storage. */
export const MAX_UNSENT_MESSAGES = 100;

export const Unsent = z.object({
  clientId: z.string(),
  conversationId: z.string(),
  body: z.string().overwrite(maskCardNumbers),
  /** Rises with each message, so that stored ones go back in order. */
  position: z.number(),
  state: z.enum(['queued', 'failed']),
  /** Sends that a connected socket carried, and that got no `ack`. */
  attempts: z.int(),
  /** The server's reason, if it gave one. */
  problem: z.string().optional(),
});
export type Unsent = z.infer<typeof Unsent>;

export interface Outbox {
  /** Oldest first. */
  messages: Unsent[];
  /** What is typed in each conversation's send box. */
  drafts: Record<string, string>;
  /** The IDs of opened notifications that the server still counts as unread. */
  opened: string[];
}

/** The signed-in admin's. `services/outbox-storage` stores it, and `services/outbox` sends it. */
export const useOutbox = create<Outbox>()(() => ({ messages: [], drafts: {}, opened: [] }));

export const setDraft = (conversationId: string, text: string): void =>
  useOutbox.setState(({ drafts }) => ({
    drafts: pickBy({ ...drafts, [conversationId]: text }),
  }));

export const queueMessage = (conversationId: string, body: string): void =>
  useOutbox.setState(({ messages }) => {
    const position = Math.max(Date.now(), (messages.at(-1)?.position ?? 0) + 1);
    const message: Unsent = {
      clientId: newId('chat'),
      conversationId,
      body,
      position,
      state: 'queued',
      attempts: 0,
    };
    return { messages: [...messages, message] };
  });

export const updateUnsent = (clientId: string, change: Partial<Unsent>): void =>
  useOutbox.setState(({ messages }) => ({
    messages: messages.map((message) =>
      message.clientId === clientId ? { ...message, ...change } : message,
    ),
  }));

export const retryUnsent = (clientId: string): void =>
  updateUnsent(clientId, { state: 'queued', attempts: 0, problem: undefined });

export const removeUnsent = (clientId: string): void =>
  useOutbox.setState(({ messages }) => ({
    messages: messages.filter((message) => message.clientId !== clientId),
  }));

export const noteOpened = (notificationId: string): void =>
  useOutbox.setState(({ opened }) => ({ opened: union(opened, [notificationId]) }));

export const forgetOpened = (notificationId: string): void =>
  useOutbox.setState(({ opened }) => ({ opened: opened.filter((id) => id !== notificationId) }));
