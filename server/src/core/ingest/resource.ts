import { TimestampInput } from '@payments-admin/contract';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../context';
import type { Db, TableWith, Tx } from '../db/tables';
import { transact } from '../db/transact';
import { invalidFields } from '../refusal';
import { latestCredible } from '../time';
import { timesAfter } from './outline';

export const IngestRecord = z.object({ updatedAt: TimestampInput });
export type IngestRecord = z.infer<typeof IngestRecord>;

/** An optional field, for which null says the same as leaving it out. */
export const orDefault = <Value>(schema: z.ZodType<Value>, fallback: NoInfer<Value>) =>
  schema.nullish().transform((value) => value ?? fallback);

export interface Resource<Schema extends z.ZodType<IngestRecord> = z.ZodType<IngestRecord>> {
  /** The last part of its address. */
  name: string;
  record: Schema;
  /** The table that each of these fields refers to by id. A field may hold a list of ids. */
  references?: Record<string, TableWith<{ id: string }>>;
  /** Stores the records that are news, and gives their number. */
  write(tx: Tx, records: z.output<Schema>[], context: Context): Promise<number>;
}

export const defineResource = <Schema extends z.ZodType<IngestRecord>>(
  resource: Resource<Schema>,
): Resource<Schema> => resource;

export const IngestReply = z.object({
  written: z.int(),
  skipped: z.int(),
  /** The names that the resource does not have, if any were sent. */
  ignoredFields: z.array(z.string()).optional(),
});
export type IngestReply = z.infer<typeof IngestReply>;

export type RecordProblem = [index: number, field: string, problem: string];

/** Refuses the whole batch if there is any problem. */
export function refuseProblems(problems: RecordProblem[]): void {
  if (problems.length === 0) return;
  throw invalidFields(
    problems.map(([index, field, problem]) => [`records.${index}${field && `.${field}`}`, problem]),
  );
}

async function unknownReferences(
  db: Db,
  records: (object | undefined)[],
  field: string,
  table: string,
): Promise<RecordProblem[]> {
  const idsByRecord = records.map((record) =>
    [(record as Record<string, string | string[]> | undefined)?.[field] ?? []].flat(),
  );
  const { rows } = await sql<{ id: string }>`
    select id from unnest(${[...new Set(idsByRecord.flat())]}::text[]) as wanted (id)
    where not exists (select from ${sql.table(table)} known where known.id = wanted.id)`.execute(db);
  const unknown = new Set(rows.map(({ id }) => id));
  return idsByRecord.flatMap((ids, index) =>
    ids
      .filter((id) => unknown.has(id))
      .map((id): RecordProblem => [index, field, `No record has the id ${id}`]),
  );
}

/** What no schema can see. A record that did not parse is undefined. */
export async function problemsIn(
  { clock }: Context,
  db: Db,
  { record: schema, references = {} }: Pick<Resource, 'record' | 'references'>,
  records: (IngestRecord | undefined)[],
): Promise<RecordProblem[]> {
  const horizon = latestCredible(clock.now());
  let problems = records.flatMap((record, index) =>
    timesAfter(horizon, schema, record).map((field): RecordProblem => [
      index,
      field,
      'Is more than five minutes in the future',
    ]),
  );
  for (const [field, table] of Object.entries(references)) {
    problems = problems.concat(await unknownReferences(db, records, field, table));
  }
  return problems;
}

/** Stores a batch of parsed records, all or nothing. */
export function ingest<Schema extends z.ZodType<IngestRecord>>(
  context: Context,
  resource: Resource<Schema>,
  records: z.output<Schema>[],
): Promise<IngestReply> {
  return transact(context.db, async (tx) => {
    refuseProblems(await problemsIn(context, tx, resource, records));
    const written = records.length === 0 ? 0 : await resource.write(tx, records, context);
    return { written, skipped: records.length - written };
  });
}
