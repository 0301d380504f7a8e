import { create } from 'zustand';
import { useSession } from './session';

interface LockState {
  /** The token of the session that is locked, so that a new sign-in never inherits a lock. */
  lockedToken: string | null;
  failures: number;
  isPrompting: boolean;
  /** The app is in the background or the app switcher. */
  isAway: boolean;
}

/** Changed only by `services/lock`. */
export const useLock = create<LockState>()(() => ({
  lockedToken: null,
  failures: 0,
  isPrompting: false,
  isAway: false,
}));

export function useIsLocked(): boolean {
  const token = useSession(({ session }) => session?.accessToken);
  return useLock(({ lockedToken }) => lockedToken === token);
}

/** Whether the lock or the app switcher's cover hides the console. */
export function useIsCovered(): boolean {
  const isSignedIn = useSession(({ session }) => session !== null);
  const isAway = useLock((lock) => lock.isAway);
  return useIsLocked() || (isSignedIn && isAway);
}
