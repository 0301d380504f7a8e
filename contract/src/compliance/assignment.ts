import { z } from 'zod';
import { RecordId, Version } from '../core/values';

/** An admin who can hold cases. */
export const Officer = z.object({ id: z.string(), name: z.string() });
export type Officer = z.infer<typeof Officer>;

/** A null `adminId` lets the case go. */
export const AssignRequest = z.object({ adminId: RecordId.nullable(), version: Version.optional() });
export type AssignRequest = z.infer<typeof AssignRequest>;
