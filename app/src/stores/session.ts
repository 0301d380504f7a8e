import { type AdminUser, type Audience, isAllowed, type ServerInfo } from '@payments-admin/contract';
import { createContext, useContext } from 'react';
import { create } from 'zustand';

export interface DeviceSession {
  accessToken: string;
  /** On this device's clock, which may differ from the server's. */
  expiresAt: string;
  user: AdminUser;
  /** The server that issued the token, and the only one that it is ever sent to. */
  server: string;
  info: ServerInfo;
}

/** After `signed_out` nothing of the admin's stays. After the others, their unsent work waits for them. */
export type SessionEnding = 'expired' | 'signed_out' | 'unlock_failed';

interface SessionState {
  session: DeviceSession | null;
  /** How the last session ended, for the sign-in screen to explain. */
  ending: SessionEnding | null;
  /** Whose session that was. */
  lastAdminId?: string;
}

/** Changed only by `services/session`. */
export const useSession = create<SessionState>()(() => ({ session: null, ending: null }));

export const SessionContext = createContext<DeviceSession | null>(null);

/** The session, for anything behind sign-in. */
export function useSignedIn(): DeviceSession {
  const session = useContext(SessionContext);
  if (!session) throw new Error('Used outside the signed-in console');
  return session;
}

export const useIsAllowed = (audience: Audience): boolean =>
  isAllowed(useSignedIn().user.permissions, audience);
