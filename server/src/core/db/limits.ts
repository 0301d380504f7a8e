import { HOUR, MINUTE } from '../time';

/** Times are in seconds. */
export interface Limits {
  connections: number;
  /** How many stay open while unused. */
  kept: number;
  /** Waiting for a free connection. */
  queue: number;
  statement: number;
  lock: number;
  /** Between two statements of a transaction. */
  pause: number;
}

/** Each purpose has connections of its own, so that none can use up another's. */
export const LIMITS = {
  // A search or Home asks several things at once, and a new connection's first queries are slow.
  staff: { connections: 12, kept: 6, queue: 10, statement: 20, lock: 5, pause: 20 },
  // It waits for a lock for longer than a frozen instance can hold one.
  ingest: { connections: 4, kept: 1, queue: 30, statement: 40, lock: 30, pause: 20 },
  /** Jobs and chores. */
  background: { connections: 3, kept: 1, queue: 30, statement: 30, lock: 5, pause: 20 },
  /** Short statements that must get through whatever else is stuck: readiness, the time, claims on jobs. */
  control: { connections: 2, kept: 1, queue: 5, statement: 5, lock: 2, pause: 5 },
  export: { connections: 2, kept: 0, queue: 30, statement: 2 * MINUTE, lock: 30, pause: MINUTE },
  /** Migrations, rebuilds, index builds and the command line. */
  upkeep: { connections: 4, kept: 0, queue: 30, statement: 6 * HOUR, lock: 6 * HOUR, pause: MINUTE },
} satisfies Record<string, Limits>;

export type Purpose = keyof typeof LIMITS;

export const PURPOSES = Object.keys(LIMITS) as Purpose[];

/** How `pg_stat_activity` names a connection. */
export const applicationName = (purpose: Purpose | 'listener'): string => `payments-admin ${purpose}`;
