import type { HealthCheck, HealthComponent, HealthStatus } from '@payments-admin/contract';
import type { Generated } from 'kysely';
import type { Ingested, OptionalTime } from '../../core/db/columns';

declare module '../../core/db/tables' {
  interface Tables {
    healthChecks: HealthCheck & { downAnnounced: Generated<boolean> };
    /** The platform's own last word on a component. */
    healthReports: Ingested & { component: HealthComponent; status: HealthStatus; note: string | null };
    /** One row, for every instance's calls to the platform. */
    platformOutcomes: { failureStreak: number; lastFailedAt: OptionalTime; lastAnsweredAt: OptionalTime };
  }
}
