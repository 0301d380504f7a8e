import pickBy from 'lodash/pickBy';
import { z } from 'zod';
import { create } from 'zustand';
import { newId } from '@/lib/ids';

/** Keeps the stored outbox within what Android can read back. */
export const MAX_UNSENT_MESSAGES = 100;

const Unsent = z.object({
  clientId: z.string(),
  conversationId: z.string(),
  body: z.string(),
  state: z.enum(['queued', 'failed']),
  /** Sends that a connected socket carried, and that got no `ack`. */
  attempts: z.int(),
  /** The server's reason, if it gave one. */
  problem: z.string().optional(),
});
export type Unsent = z.infer<typeof Unsent>;

export const Outbox = z.object({
  /** Oldest first. */
  messages: z.array(Unsent),
  /** What is typed in each conversation's send box. */
  drafts: z.record(z.string(), z.string()),
});
export type Outbox = z.infer<typeof Outbox>;

/** The signed-in admin's. `services/outbox` stores it and sends it. */
export const useOutbox = create<Outbox>()(() => ({ messages: [], drafts: {} }));

export const setDraft = (conversationId: string, text: string): void =>
  useOutbox.setState(({ drafts }) => ({
    drafts: pickBy({ ...drafts, [conversationId]: text }),
  }));

export const queueMessage = (conversationId: string, body: string): void =>
  useOutbox.setState(({ messages }) => ({
    messages: [...messages, { clientId: newId('chat'), conversationId, body, state: 'queued', attempts: 0 }],
  }));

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
