import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Routes } from '../http/routing';
import { Refusal } from '../refusal';
import { RESOURCES } from './all';
import { ingest, IngestReply } from './resource';

const MAX_RECORDS = 5000;
const MAX_BYTES = 20 * 1024 * 1024;

async function refuseLongBatch({ body }: FastifyRequest): Promise<void> {
  const records = (body as { records?: unknown } | null | undefined)?.records;
  if (Array.isArray(records) && records.length > MAX_RECORDS) {
    throw new Refusal('too_large', `Send at most ${MAX_RECORDS} records at a time`);
  }
}

export const ingestRoutes: Routes = (api, context) => {
  for (const resource of RESOURCES) {
    api.post(
      `/ingest/${resource.name}`,
      {
        config: { access: 'platform' },
        bodyLimit: MAX_BYTES,
        preValidation: refuseLongBatch,
        schema: { body: z.object({ records: z.array(resource.record) }), response: { 200: IngestReply } },
      },
      ({ body }) => ingest(context, resource, body.records),
    );
  }
};
