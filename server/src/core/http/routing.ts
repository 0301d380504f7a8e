import { type Access, IdParams } from '@payments-admin/contract';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifyRequest,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { Db, TableName } from '../db/tables';
import { notFound } from '../refusal';
import type { Actor } from '../sessions/sessions';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access | 'platform';
  }
  interface FastifyRequest {
    /** Set on every route that needs an admin. */
    actor: Actor;
  }
}

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export type Routes = (api: Api, context: Context) => void;

/** A `preValidation` hook for writes to `/:id`: a missing record is refused before bad values are. */
export const recordExists =
  (db: Db, table: TableName, thing: string, key = 'id') =>
  async (request: FastifyRequest): Promise<void> => {
    const id = IdParams.safeParse(request.params).data?.id ?? null;
    const { rows } = await sql`select from ${sql.table(table)} where ${sql.ref(key)} = ${id}`.execute(db);
    if (rows.length === 0) throw notFound(thing);
  };
