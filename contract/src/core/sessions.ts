import { z } from 'zod';
import { withoutInvisibles } from './pasted-text';
import { Permission } from './permissions';
import { Email, Timestamp } from './values';

export const STEP_UP_SECONDS = 60;

export const AdminUser = z.object({
  id: z.string(),
  email: z.string(),
  name: z.string(),
  permissions: z.array(Permission),
  mfaEnabled: z.boolean(),
});
export type AdminUser = z.infer<typeof AdminUser>;

// Authenticator apps show a code as "123 456", and people paste it that way.
const MfaCode = z
  .string()
  .overwrite((code) => withoutInvisibles(code).replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'Enter the 6-digit code');

export const LoginRequest = z.object({
  email: Email,
  password: z.string().min(1, 'Required').max(1024, 'Use at most 1024 characters'),
});
export type LoginRequest = z.infer<typeof LoginRequest>;

export const LoginReply = z.object({ challenge: z.string() });
export type LoginReply = z.infer<typeof LoginReply>;

export const MfaRequest = z.object({ challenge: z.string().max(256), code: MfaCode });
export type MfaRequest = z.infer<typeof MfaRequest>;

export const Session = z.object({
  accessToken: z.string(),
  expiresAt: Timestamp,
  lastMfaAt: Timestamp,
  user: AdminUser,
});
export type Session = z.infer<typeof Session>;

export const StepUpRequest = z.object({ code: MfaCode });
export type StepUpRequest = z.infer<typeof StepUpRequest>;

export const StepUpReply = z.object({ lastMfaAt: Timestamp });
export type StepUpReply = z.infer<typeof StepUpReply>;

/** What the app needs to know of a server before anyone signs in. */
export const ServerInfo = z.object({
  /** The version of the oldest app that works with this server. An older one says "Update needed". */
  oldestApp: z.string(),
  timeZone: z.string(),
  currency: z.string(),
  demo: z
    .object({ code: z.string(), accounts: z.array(z.object({ email: z.string(), role: z.string() })) })
    .nullable(),
});
export type ServerInfo = z.infer<typeof ServerInfo>;
