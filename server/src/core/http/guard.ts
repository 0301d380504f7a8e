import { timingSafeEqual } from 'node:crypto';
import { isAllowed } from '@payments-admin/contract';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { Refusal } from '../refusal';
import { findActor } from '../sessions/sessions';
import { hashToken } from '../sessions/tokens';
import type { Api } from './routing';

const bearerToken = (request: FastifyRequest): string =>
  /^Bearer +(.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

export const bearsKey = (request: FastifyRequest, key: string): boolean =>
  timingSafeEqual(Buffer.from(hashToken(bearerToken(request))), Buffer.from(hashToken(key)));

async function admit(context: Context, request: FastifyRequest): Promise<void> {
  const { access = [] } = request.routeOptions.config;
  if (access === 'public') return;

  if (access === 'platform') {
    if (bearsKey(request, context.settings.ingestKey)) return;
    throw new Refusal('invalid_ingest_key', 'The ingest key is missing or wrong');
  }

  const actor = await findActor(context, bearerToken(request));
  if (!actor) throw new Refusal('session_expired', 'Session expired');
  if (access !== 'admin' && !isAllowed(actor.permissions, access))
    throw new Refusal('no_access', 'No access');
  request.actor = actor;
}

/** Checks the token and permission of every route before its body is read. A route must say who may call it. */
export function guardRoutes(api: Api, context: Context): void {
  api.decorateRequest('actor');

  api.addHook('onRoute', ({ config, url }) => {
    if (!config?.access) throw new Error(`${url} does not say who may call it`);
  });

  api.addHook('onRequest', async (request, reply) => {
    void reply.header('cache-control', 'no-store');
    await admit(context, request);
  });

  // A body can arrive minutes after its headers, when the session or the permission has gone.
  api.addHook('preValidation', async (request) => {
    if (request.actor && request.method !== 'GET') await admit(context, request);
  });
}
