import { randomBytes } from 'node:crypto';
import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyInstance, LogController } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { actionRoutes } from '../actions/routes';
import type { Context } from '../context';
import { requireWritable } from '../db/readiness';
import type { Domain } from '../domain';
import { acceptSockets, socketRoutes } from '../events/routes';
import { admitInTurns, type Intake, MAX_WAIT_SECONDS, openIntake } from '../ingest/admission';
import { ingestRoutes } from '../ingest/routes';
import { serveMeters } from '../prometheus/route';
import { sendRefusal } from './errors';
import { guardRoutes } from './guard';
import { readJsonBodies } from './json-body';
import { describeRoutes } from './openapi';
import type { Api } from './routing';
import { addSecurityHeaders } from './security-headers';

const UPLOAD_SECONDS = 120;

/** An empty parameter is the same as none, and a repeated one is the same as a list. */
function readQuery(query: string): Record<string, string> {
  const values = new Map<string, string>();
  for (const [name, value] of new URLSearchParams(query)) {
    if (value !== '') values.set(name, values.has(name) ? `${values.get(name)},${value}` : value);
  }
  return Object.fromEntries(values);
}

async function serveApi(api: Api, context: Context, domains: Domain[], intake: Intake): Promise<void> {
  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  readJsonBodies(api);
  guardRoutes(api, context);
  admitInTurns(api, intake.turns);
  await api.register(rateLimit, { global: false });
  await describeRoutes(api);
  const routes = [
    ...domains.flatMap((domain) => domain.routes ?? []),
    actionRoutes(domains),
    ingestRoutes(
      domains.flatMap((domain) => domain.resources ?? []),
      intake,
    ),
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
    logController: new LogController({ disableRequestLogging: true, requestIdLogLabel: 'requestId' }),
    // Short enough to read out to an operator.
    genReqId: () => randomBytes(6).toString('hex'),
    trustProxy: context.settings.trustedProxies ?? false,
    requestTimeout: (MAX_WAIT_SECONDS + UPLOAD_SECONDS) * 1000,
    bodyLimit: 256 * 1024,
    routerOptions: { querystringParser: readQuery },
    frameworkErrors: sendRefusal,
  });
  app.setErrorHandler(sendRefusal);
  acceptSockets(app);
  addSecurityHeaders(app);
  hangUpWhenClosing(app);

  const intake = openIntake();
  serveMeters(app, context, intake);
  app.get('/healthz', async () => {
    await requireWritable(context.poolFor('control').db);
    return { status: 'ready' };
  });
  void app.register((api) => serveApi(api, context, domains, intake), { prefix: '/api' });
  for (const servePages of domains.flatMap((domain) => domain.pages ?? [])) void app.register(servePages);
  return app;
}
