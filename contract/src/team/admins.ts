import { z } from 'zod';
import { Permission } from '../core/permissions';
import { AdminUser, LoginRequest } from '../core/sessions';
import { anyText, Timestamp } from '../core/values';

export const Admin = AdminUser.omit({ mfaEnabled: true }).extend({
  enabled: z.boolean(),
  lastSignInAt: Timestamp.nullable(),
  /** While wrong codes or passwords keep them from signing in. */
  lockedUntil: Timestamp.nullable(),
  sessionCount: z.int(),
  /** Rises when `permissions` or `enabled` change. */
  version: z.int(),
});
export type Admin = z.infer<typeof Admin>;

const Grounds = z.object({ version: z.int().optional(), reason: anyText(1000).optional() });

export const AdminAction = Grounds.nullish().transform((grounds) => grounds ?? {});
export type AdminAction = z.infer<typeof AdminAction>;

export const PermissionsEdit = Grounds.extend({
  permissions: z
    .array(Permission)
    .overwrite((held) => Permission.options.filter((one) => held.includes(one))),
});
export type PermissionsEdit = z.infer<typeof PermissionsEdit>;

export const NewPassword = z
  .string()
  .min(12, 'Use at least 12 characters')
  .max(1024, 'Use at most 1024 characters');

export const PasswordChange = z.object({
  currentPassword: LoginRequest.shape.password,
  newPassword: NewPassword,
});
export type PasswordChange = z.infer<typeof PasswordChange>;
