import type { Permission } from '@payments-admin/contract';
import type { Generated } from 'kysely';
import type { OptionalTime, Time } from '../db/columns';

declare module '../db/tables' {
  interface Tables {
    admins: {
      id: string;
      email: string;
      name: string;
      permissions: Permission[];
      enabled: Generated<boolean>;
      passwordHash: string | null;
      /** Encrypted with `SECRET_KEY`. */
      totpSecret: string | null;
      lastTotpStep: Generated<number>;
      wrongCodes: Generated<number>;
      lockedUntil: OptionalTime;
      lastSignInAt: OptionalTime;
      version: Generated<number>;
    };
    challenges: { tokenHash: string; adminId: string; address: string; expiresAt: Time };
    sessions: { tokenHash: string; adminId: string; expiresAt: Time; lastMfaAt: Time };
    /** What the audit log already says that a session has read. */
    sessionReads: { tokenHash: string; noteHash: string };
    /** Where an admin has passed MFA. */
    knownAddresses: { email: string; address: string; lastSeenAt: Time };
    passwordAttempts: { email: string; address: string; attempts: number; forgetAt: Time };
  }
}
