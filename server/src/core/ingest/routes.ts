import { setImmediate as giveWay } from 'node:timers/promises';
import { z } from 'zod';
import type { Context } from '../context';
import type { Routes } from '../http/routing';
import { invalidField } from '../refusal';
import { type Intake, MAX_BATCH_BYTES } from './admission';
import { unknownFields } from './outline';
import {
  ingest,
  type IngestRecord,
  IngestReply,
  problemsIn,
  type RecordProblem,
  refuseProblems,
  type Resource,
} from './resource';

const MAX_PROBLEMS = 10_000;
// A refund needs dozens of turns of the event loop, and waits this long for each.
const TURN_MS = 2;

const Batch = z.object({ records: z.array(z.unknown()) });

/** Parses record by record, so that a batch of rubbish is given up before its problems fill the memory. */
async function readBatch(context: Context, resource: Resource, body: unknown): Promise<IngestRecord[]> {
  const batch = Batch.safeParse(body);
  if (!batch.success) throw invalidField('records', 'Send { "records": [...] }');

  const records: (IngestRecord | undefined)[] = [];
  const problems: RecordProblem[] = [];
  let turnBegan = 0;
  for (const [index, sent] of batch.data.records.entries()) {
    if (performance.now() - turnBegan > TURN_MS) turnBegan = await giveWay().then(() => performance.now());
    const { data, error } = resource.record.safeParse(sent);
    records.push(data);
    for (const { path, message } of error?.issues ?? []) problems.push([index, path.join('.'), message]);
    if (problems.length >= MAX_PROBLEMS) break;
  }
  // The other records' problems are named too, so that one correction is enough.
  if (problems.length > 0)
    refuseProblems(problems.concat(await problemsIn(context, context.db, resource, records)));
  return records.filter((record) => record !== undefined);
}

export const ingestRoutes =
  (resources: Resource[], intake: Intake): Routes =>
  (api, shared) => {
    const context = { ...shared, db: shared.poolFor('ingest').db };
    for (const resource of resources) {
      api.post(
        `/ingest/${resource.name}`,
        {
          config: { access: 'platform' },
          bodyLimit: MAX_BATCH_BYTES,
          // The schema describes the body, which `readBatch` checks.
          validatorCompiler: () => () => true,
          schema: { body: z.object({ records: z.array(resource.record) }), response: { 200: IngestReply } },
        },
        async ({ body }) => {
          const records = await readBatch(context, resource, body);
          const counts = await ingest(context, resource, records);
          for (const { updatedAt } of records) {
            if (updatedAt > (intake.feeds.get(resource.name) ?? ''))
              intake.feeds.set(resource.name, updatedAt);
          }
          return { ...counts, ignoredFields: unknownFields(resource.record, body.records) };
        },
      );
    }
  };
