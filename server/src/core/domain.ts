import type { ActionQueue } from '@payments-admin/contract';
import type { FastifyPluginAsync } from 'fastify';
import type { Context } from './context';
import type { Routes } from './http/routing';
import type { Resource } from './ingest/resource';
import type { Job } from './jobs/queue';

/** Work that every instance repeats, with a pause after each run. */
export interface Chore {
  name: string;
  pauseMs: number;
  run(context: Context): Promise<unknown>;
}

/** All that a domain hands to the core's engines, which know no domain by name. */
export interface Domain {
  routes?: Routes[];
  /** What the platform may send to `/ingest`. */
  resources?: Resource[];
  jobs?: Job[];
  chores?: Chore[];
  /** Counts what waits in its queues of the action centre. */
  queues?: Partial<Record<ActionQueue, (context: Context) => Promise<number>>>;
  /** Served outside `/api`, with no session. */
  pages?: FastifyPluginAsync[];
}
