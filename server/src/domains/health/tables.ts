import type { HealthCheck, HealthComponent, HealthStatus } from '@payments-admin/contract';
import type { Generated } from 'kysely';
import type { Ingested, Time } from '../../core/db/columns';

export type Service = 'platform' | 'mail';

/** What a failure speaks against: only this call, the whole service, or either. */
export type Blame = 'call' | 'service' | 'either';

declare module '../../core/db/tables' {
  interface Tables {
    healthChecks: HealthCheck;
    /** The platform's own last word on a component. */
    healthReports: Ingested & { component: HealthComponent; status: HealthStatus; note: string | null };
    /** One row for all the attempts at a command or mail, from any instance. */
    failedCalls: {
      service: Service;
      id: string;
      /** In the order of their first failures. */
      sequence: Generated<number>;
      /** The record or recipient that it is about. */
      subject: string;
      blame: Blame;
      problem: string;
      attempts: Generated<number>;
      failedAt: Time;
    };
    /** When each service last accepted a call, and how far `failedCalls` had got by then. */
    acceptedCalls: { service: Service; acceptedAt: Time; afterSequence: number };
  }
}
