import { ClientKey, type Endpoint, IdParams, RecordId } from '@payments-admin/contract';
import type { FastifyReply, FastifyRequest, RouteShorthandOptions } from 'fastify';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../context';
import type { Db, TableName } from '../db/tables';
import { transact } from '../db/transact';
import { nounOf } from '../records/kind';
import { notFound } from '../refusal';
import type { Handler } from './handlers';
import { oncePerKey } from './repeats';
import type { Routes } from './routing';

/** The record that a path's `:id` names. */
export interface Subject {
  table: TableName;
  thing: string;
}

// Each handler was checked against its own endpoint by `serve`, so from here on their shapes do not matter.
interface Steps {
  record(asked: object): Promise<unknown>;
  finish?(context: Context, recorded: unknown, isRepeat: boolean): Promise<unknown>;
}

const KEY_HEADER = 'idempotency-key';
const OptionalKey = z.looseObject({ [KEY_HEADER]: ClientKey.optional() });
const RequiredKey = z.looseObject({ [KEY_HEADER]: z.string('Required').pipe(ClientKey) });

const isAt = (method: Endpoint['method'], endpoint: Endpoint): boolean =>
  endpoint.method === method && endpoint.path.endsWith('/:id');
const isAdminsWrite = ({ method, access }: Endpoint): boolean => method !== 'GET' && access !== 'public';

function schemasOf(endpoint: Endpoint): RouteShorthandOptions['schema'] {
  const { path, query, body, reply, status = 200, key } = endpoint;
  // The id that a new record is to have is one of its values, which its handler checks.
  const id = isAt('POST', endpoint) ? z.string() : RecordId;
  const names = path.match(/(?<=:)\w+/g);
  return {
    ...(names && { params: z.object(Object.fromEntries(names.map((name) => [name, id]))) }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(isAdminsWrite(endpoint) && { headers: key ? RequiredKey : OptionalKey }),
    ...(typeof reply === 'object' && { response: { [status]: reply } }),
  };
}

async function requireRecord(
  db: Db,
  subject: Subject | undefined,
  { params }: FastifyRequest,
): Promise<void> {
  if (!subject) return;
  const id = IdParams.safeParse(params).data?.id ?? null;
  const { rows } = await sql`select from ${sql.table(subject.table)} where id = ${id}`.execute(db);
  if (rows.length === 0) throw notFound(nounOf(subject));
}

const answering = (
  context: Context,
  endpoint: Endpoint,
  { record, finish }: Steps,
  subject: Subject | undefined,
) =>
  async function answer(request: FastifyRequest, reply: FastifyReply): Promise<unknown> {
    const { actor, params, query, body, ip: address, validationError } = request;
    const key = request.headers[KEY_HEADER] as string | undefined;

    // A missing record is refused before bad values are, and a repeat is answered though its record has gone.
    async function run(db: Db): Promise<unknown> {
      await requireRecord(db, subject, request);
      if (validationError) throw validationError;
      return record({ context: { ...context, db }, db, actor, params, query, body, key, address, reply });
    }
    if (validationError || !isAdminsWrite(endpoint)) return run(context.db);

    const { outcome, isRepeat } = await transact(context.db, async (tx) =>
      key === undefined || endpoint.key === 'of another write'
        ? { outcome: await run(tx), isRepeat: false }
        : oncePerKey(
            tx,
            context.clock,
            { adminId: actor.id, key, request: [endpoint.method, endpoint.path, params, query, body] },
            () => run(tx),
          ),
    );
    const answered = finish ? await finish(context, outcome, isRepeat) : outcome;
    return endpoint.reply ? reply.status(endpoint.status ?? 200).send(answered) : reply.status(204).send();
  };

/**
 * Serves a group of the contract's endpoints, each with the handler of its name. `about` is looked up for every path
 * with an `:id`, but for those that read or make that very record.
 */
export const serve =
  <Group extends Record<string, Endpoint>>(
    endpoints: Group,
    handlers: NoInfer<{ [Name in keyof Group]: Handler<Group[Name]> }>,
    { about, ...options }: RouteShorthandOptions & { about?: Subject } = {},
  ): Routes =>
  (api, context) => {
    for (const [name, endpoint] of Object.entries(endpoints)) {
      const { method, path, access } = endpoint;
      const handler = handlers[name];
      const steps = (typeof handler === 'function' ? { record: handler } : handler) as Steps;
      const needsSubject = path.includes('/:id') && !isAt('GET', endpoint) && !isAt('POST', endpoint);
      api.route({
        ...options,
        method,
        url: path,
        config: { access },
        schema: schemasOf(endpoint),
        attachValidation: true,
        // A HEAD would make the whole file, and put that on record, only to throw it away.
        exposeHeadRoute: endpoint.reply !== 'file',
        handler: answering(context, endpoint, steps, needsSubject ? about : undefined),
      });
    }
  };
