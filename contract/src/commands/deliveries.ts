import { z } from 'zod';
import { AuditEntry } from '../core/audit';
import { anyOf, PageQuery } from '../core/lists';
import { YesOrNo } from '../core/records';
import { RecordId, Timestamp } from '../core/values';

/** `cancelled` is given up by an admin, or refused and since replaced by a change that the platform accepted. */
export const CommandState = z.enum(['waiting', 'refused', 'delivered', 'cancelled']);
export type CommandState = z.infer<typeof CommandState>;

export const isBeingSent = ({ state }: { state: CommandState }): boolean =>
  state === 'waiting' || state === 'refused';

/** A command to the platform, and how it has fared. */
export const PlatformCommand = z.object({
  id: z.string(),
  type: z.string(),
  targetType: z.string(),
  targetId: z.string(),
  targetName: z.string(),
  /** It tells of a record that staff created. */
  isNew: z.boolean(),
  /** By field, for an edit. A feature's is under its key. */
  changes: AuditEntry.shape.changes.unwrap(),
  /** A chat reply's words, or what a payment link is for. */
  text: z.string().nullable(),
  state: CommandState,
  /** The platform lacks this change, as far as the console knows. That outlasts giving it up. */
  differs: z.boolean(),
  attempts: z.int(),
  /** The HTTP status with which the last attempt failed; null if it got no answer, or did not fail. */
  lastStatus: z.int().nullable(),
  /** The platform's reason. */
  detail: z.string().nullable(),
  createdAt: Timestamp,
});
export type PlatformCommand = z.infer<typeof PlatformCommand>;

export const CommandQuery = PageQuery.extend({
  state: anyOf(CommandState),
  targetId: RecordId.optional(),
  targetType: RecordId.optional(),
  differs: YesOrNo,
  /** Refused, or waiting for over five minutes: the action centre's queue. */
  stuck: YesOrNo,
});
export type CommandQuery = z.infer<typeof CommandQuery>;
