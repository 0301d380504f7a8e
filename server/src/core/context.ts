import type { ServerInfo } from '@payments-admin/contract';
import type { FastifyBaseLogger } from 'fastify';
import type { Connection } from './db/connection';
import type { Db } from './db/tables';
import type { Hooks } from './hooks';
import type { JobQueue } from './jobs/queue';
import type { Mailer } from './mail/mailer';
import type { Platform } from './platform/platform';
import type { Receiver } from './platform/receiver';
import type { Credentials } from './sessions/credentials';

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export interface Settings {
  timeZone: string;
  currency: string;
  sessionTtlSeconds: number;
  ingestKey: string;
  metricsKey?: string;
  /** Addresses and ranges whose `X-Forwarded-For` is believed. */
  trustedProxies?: string[];
  /** What the sign-in screen shows of a demo. */
  demo: ServerInfo['demo'];
}

/** All that a domain may use. Only start-up knows which mode filled it. */
export interface Context {
  db: Db;
  /** Connections with other limits than `db`'s. They are outside any transaction that `db` is in. */
  poolFor: Connection['poolFor'];
  listen: Connection['listen'];
  clock: Clock;
  settings: Settings;
  credentials: Credentials;
  platform: Platform;
  /** Null where no mail server is set up. */
  mailer: Mailer | null;
  /** The operator's pager or chat, if alerts are to go to one. */
  pager?: Receiver;
  jobs: JobQueue;
  /** Those of every domain. */
  hooks: Hooks[];
  log: FastifyBaseLogger;
}
