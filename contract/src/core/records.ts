import { z } from 'zod';
import { PageQuery } from './lists';
import { groupThousands } from './money';
import { RecordId, requiredText, soughtText, Version } from './values';

/** What every record that staff keep has. */
export const KeptRecord = z.object({ id: z.string(), version: z.int() });
export type KeptRecord = z.infer<typeof KeptRecord>;

export const RecordName = requiredText(100);

/** The body of a `POST`. With an `id` of the caller's choosing, a repeat makes no second record. */
export const creationOf = <Shape extends z.ZodRawShape>(fields: z.ZodObject<Shape>) =>
  fields.extend({ id: RecordId.optional() });

/** The body of a `PATCH`: the fields to change and, to refuse a stale edit, the version that it was based on. */
export const editOf = <Shape extends z.ZodRawShape>(fields: z.ZodObject<Shape>) =>
  fields.partial().extend({ version: Version.optional() });

export const SearchQuery = PageQuery.extend({ q: soughtText(200).optional() });

/** A filter that is `true` or `false`. */
export const YesOrNo = z.stringbool({ error: 'Use true or false' }).optional();

export function wholeNumber(min: number, max: number) {
  const rule = `Use a whole number from ${groupThousands(min)} to ${groupThousands(max)}`;
  return z.int(rule).min(min, rule).max(max, rule);
}

/** Where `version` is a name, as of a release, `revision` counts the edits. */
export type Versioned = { version: number } | { revision: number };

export const versionOf = (record: Versioned): number =>
  'revision' in record ? record.revision : record.version;

export const RECORD_CHANGED = 'This record changed after you opened it. Review it, then try again.';

/** Why a write that was based on a version is refused, if it is. */
export const versionProblem = (current: Versioned, basedOn: number | undefined): string | undefined =>
  basedOn === undefined || basedOn === versionOf(current) ? undefined : RECORD_CHANGED;
