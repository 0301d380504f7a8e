import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { bearsKey } from '../http/guard';
import type { Intake } from '../ingest/admission';
import { notFound, Refusal } from '../refusal';
import { startMeters } from './meters';

/** Without a key nothing is measured, and the address is refused rather than left to the web app. */
export function serveMeters(app: FastifyInstance, context: Context, intake: Intake): void {
  const key = context.settings.metricsKey;
  const registry = key && startMeters(app, context, intake);

  app.get('/metrics', async (request, reply) => {
    if (!registry) throw notFound('route');
    if (!bearsKey(request, key))
      throw new Refusal('invalid_credentials', 'The metrics key is missing or wrong');
    return reply
      .type(registry.contentType)
      .header('cache-control', 'no-store')
      .send(await registry.metrics());
  });
}
