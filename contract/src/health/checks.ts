import { z } from 'zod';
import { Timestamp } from '../core/values';

export const HealthComponent = z.enum(['api', 'payments', 'email', 'realtime', 'jobs']);
export type HealthComponent = z.infer<typeof HealthComponent>;

/** From best to worst. */
export const HealthStatus = z.enum(['up', 'degraded', 'down']);
export type HealthStatus = z.infer<typeof HealthStatus>;

export const HealthCheck = z.object({
  component: HealthComponent,
  status: HealthStatus,
  note: z.string(),
  checkedAt: Timestamp,
});
export type HealthCheck = z.infer<typeof HealthCheck>;
