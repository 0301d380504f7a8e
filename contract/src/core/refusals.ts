import { z } from 'zod';

export const REFUSAL_STATUS = {
  bad_request: 400,
  invalid_credentials: 401,
  session_expired: 401,
  invalid_ingest_key: 401,
  not_admin: 403,
  no_access: 403,
  step_up_required: 403,
  not_found: 404,
  conflict: 409,
  publish_blocked: 409,
  not_refundable: 409,
  already_decided: 409,
  too_large: 413,
  invalid: 422,
  invalid_code: 422,
  exceeds_refundable: 422,
  idempotency_mismatch: 422,
  locked: 429,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUS;

export const RefusalBody = z.object({
  code: z.enum(Object.keys(REFUSAL_STATUS) as RefusalCode[]),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  /** Names the request in the server's log. */
  requestId: z.string().optional(),
});
export type RefusalBody = z.infer<typeof RefusalBody>;
