import type { ActionQueue, AdminUser, ServerFrame } from '@payments-admin/contract';
import type { FastifyPluginAsync } from 'fastify';
import type { Context } from './context';
import type { LateIndex } from './db/late-indexes';
import type { Db } from './db/tables';
import type { Announcement, EventLoader } from './events/announce';
import type { Hooks } from './hooks';
import type { Routes } from './http/routing';
import type { Resource } from './ingest/resource';
import type { Job } from './jobs/queue';
import type { Actor } from './sessions/sessions';

/** Work that every instance repeats, with a pause after each run. */
export interface Chore {
  name: string;
  pauseMs: number;
  run(context: Context): Promise<unknown>;
}

export type OnProgress = (done: number, total: number) => void;

/** Data that is worked out from the records. Both functions are safe beside a running server. */
export interface DerivedData {
  /** Says, in words, how it differs from the records. */
  check(db: Db, onProgress: OnProgress): Promise<string[]>;
  rebuild(db: Db, onProgress: OnProgress): Promise<void>;
}

/** All that a domain hands to the core's engines, which know no domain by name. */
export interface Domain {
  routes?: Routes[];
  /** What the platform may send to `/ingest`. */
  resources?: Resource[];
  jobs?: Job[];
  chores?: Chore[];
  lateIndexes?: LateIndex[];
  hooks?: Hooks;
  /** Counts what waits in its queues of the action centre. */
  queues?: Partial<Record<ActionQueue, (context: Context, admin: AdminUser) => Promise<number>>>;
  /** Loads what it announces, for the sockets. */
  events?: Partial<Record<Announcement['type'], EventLoader>>;
  /** Answers the frames that the app sends it. */
  frames?: { send?(context: Context, actor: Actor, frame: unknown): Promise<ServerFrame> };
  /** By the name that `payments-admin rebuild` takes. */
  derived?: Record<string, DerivedData>;
  /** Served outside `/api`, with no session. */
  pages?: FastifyPluginAsync[];
}

export const gathered = <Part extends 'queues' | 'events' | 'frames' | 'derived'>(
  domains: Domain[],
  part: Part,
): NonNullable<Domain[Part]> => Object.assign({}, ...domains.map((domain) => domain[part]));
