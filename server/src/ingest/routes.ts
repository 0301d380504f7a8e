import type { FastifySchemaCompiler } from 'fastify';
import { z } from 'zod';
import type { Routes } from '../http/routing';
import { invalidField, invalidFields } from '../refusal';
import { RESOURCES } from './all';
import { ingest, IngestReply, type Resource } from './resource';

const MAX_BYTES = 20 * 1024 * 1024;
const MAX_PROBLEMS = 10_000;

const Batch = z.object({ records: z.array(z.unknown()) });

/** Parses record by record, so that a batch of rubbish is given up before its problems fill the memory. */
const batchValidator =
  ({ record }: Resource): FastifySchemaCompiler<unknown> =>
  () =>
  (body: unknown) => {
    const batch = Batch.safeParse(body);
    if (!batch.success) return { error: invalidField('records', 'Send { "records": [...] }') };

    const records = [];
    const problems: [string, string][] = [];
    for (const [index, sent] of batch.data.records.entries()) {
      const { data, error } = record.safeParse(sent);
      records.push(data);
      for (const { path, message } of error?.issues ?? [])
        problems.push([['records', index, ...path].join('.'), message]);
      if (problems.length >= MAX_PROBLEMS) break;
    }
    return problems.length > 0 ? { error: invalidFields(problems) } : { value: { records } };
  };

export const ingestRoutes: Routes = (api, context) => {
  for (const resource of RESOURCES) {
    api.post(
      `/ingest/${resource.name}`,
      {
        config: { access: 'platform' },
        bodyLimit: MAX_BYTES,
        validatorCompiler: batchValidator(resource),
        schema: { body: z.object({ records: z.array(resource.record) }), response: { 200: IngestReply } },
      },
      ({ body }) => ingest(context, resource, body.records),
    );
  }
};
