import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyInstance, LogController } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { sql } from 'kysely';
import { actionRoutes } from '../actions/routes';
import type { Context } from '../context';
import type { Domain } from '../domain';
import { acceptSockets, socketRoutes } from '../events/routes';
import { ingestRoutes } from '../ingest/routes';
import { sendRefusal } from './errors';
import { guardRoutes } from './guard';
import { readJsonBodies } from './json-body';
import { describeRoutes } from './openapi';
import type { Api } from './routing';
import { addSecurityHeaders } from './security-headers';

/** An empty parameter is the same as none, and a repeated one is the same as a list. */
function readQuery(query: string): Record<string, string> {
  const values = new Map<string, string>();
  for (const [name, value] of new URLSearchParams(query)) {
    if (value !== '') values.set(name, values.has(name) ? `${values.get(name)},${value}` : value);
  }
  return Object.fromEntries(values);
}

async function serveApi(api: Api, context: Context, domains: Domain[]): Promise<void> {
  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  readJsonBodies(api);
  guardRoutes(api, context);
  await api.register(rateLimit, { global: false });
  await describeRoutes(api);
  const routes = [
    ...domains.flatMap((domain) => domain.routes ?? []),
    actionRoutes(domains),
    ingestRoutes(domains.flatMap((domain) => domain.resources ?? [])),
    socketRoutes(domains),
  ];
  for (const addRoutes of routes) addRoutes(api, context);
}

/** A connection that was busy when closing began would otherwise be kept alive, and hold up the exit. */
function hangUpWhenClosing(app: FastifyInstance): void {
  let isClosing = false;
  app.addHook('preClose', async () => void (isClosing = true));
  app.addHook('onSend', async (_request, reply) => {
    if (isClosing) void reply.header('connection', 'close');
  });
}

/** The whole HTTP interface, not yet listening. */
export function buildApp(context: Context, domains: Domain[]): FastifyInstance {
  const app = Fastify({
    loggerInstance: context.log,
    // A request's address can hold search text.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: context.settings.trustedProxies ?? false,
    requestTimeout: 120_000,
    bodyLimit: 256 * 1024,
    routerOptions: { querystringParser: readQuery },
    frameworkErrors: sendRefusal,
  });
  app.setErrorHandler(sendRefusal);
  acceptSockets(app);
  addSecurityHeaders(app);
  hangUpWhenClosing(app);

  app.get('/healthz', async () => {
    await sql`select 1`.execute(context.db);
    return { status: 'ready' };
  });
  void app.register((api) => serveApi(api, context, domains), { prefix: '/api' });
  for (const servePages of domains.flatMap((domain) => domain.pages ?? [])) void app.register(servePages);
  return app;
}
