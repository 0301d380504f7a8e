import type { MfaRequest } from '@payments-admin/contract';
import isEqual from 'lodash/isEqual';
import noop from 'lodash/noop';
import xor from 'lodash/xor';
import { AppState } from 'react-native';
import { onSessionRefusal } from '@/api/client';
import { sessionApi, signInApi } from '@/api/sessions/sessions.api';
import { type DeviceSession, type SessionEnding, useSession } from '@/stores/session';
import { serverAddress } from '@/stores/settings';
import { wipeShelf } from './admin-storage';
import { queryClient } from './query-cache';
import { secureStorage } from './secure-storage';
import { forgetSharedFiles } from './share-file';

const STORAGE_KEY = 'session';
const EXPIRY_CHECK_MS = 1000;
// The socket tells of a change at once, but a network may block it.
const PERMISSION_CHECK_MS = 30_000;

export const hasExpired = (session: DeviceSession): boolean => Date.parse(session.expiresAt) <= Date.now();

async function keep(session: DeviceSession): Promise<void> {
  useSession.setState({ session, ending: null });
  await secureStorage.setItem(STORAGE_KEY, JSON.stringify(session));
}

export async function startSession(answer: MfaRequest): Promise<void> {
  const info = await sessionApi.readServerInfo({});
  const { accessToken, expiresAt, lastMfaAt, user } = await signInApi.passChallenge(answer);
  // Only the lifetime is taken from the server, so a phone with a wrong clock still gets all of it.
  const lifetime = Date.parse(expiresAt) - Date.parse(lastMfaAt);
  const session = {
    accessToken,
    expiresAt: new Date(Date.now() + lifetime).toISOString(),
    user,
    server: serverAddress(),
    info,
  };
  queryClient.clear();
  await Promise.all([wipeShelf('cache'), wipeShelf('unsent', session)]);
  await keep(session);
}

export async function endSession(
  ending: SessionEnding,
  ended = useSession.getState().session,
): Promise<void> {
  // Not awaited: leaving must work offline too.
  if (ending !== 'expired') sessionApi.logOut({}).catch(noop);
  useSession.setState({ session: null, ending, ...(ended && { lastAdminId: ended.user.id }) });
  queryClient.clear();
  await Promise.all([
    secureStorage.removeItem(STORAGE_KEY),
    wipeShelf('cache'),
    ending === 'signed_out' && wipeShelf('unsent'),
    forgetSharedFiles(),
  ]);
}

export async function restoreSession(): Promise<void> {
  const stored = await secureStorage.getItem(STORAGE_KEY);
  // A closed browser tab takes its session along and leaves its cache behind.
  if (!stored) return wipeShelf('cache');
  const session: DeviceSession = JSON.parse(stored);
  if (hasExpired(session)) await endSession('expired', session);
  else useSession.setState({ session });
}

async function rereadAdmin(): Promise<void> {
  const token = useSession.getState().session?.accessToken;
  if (!token) return;
  const user = await sessionApi.readAdmin({});
  const { session } = useSession.getState();
  if (session?.accessToken !== token || isEqual(user, session.user)) return;
  await keep({ ...session, user });
  if (xor(user.permissions, session.user.permissions).length === 0) return;
  queryClient.removeQueries({ type: 'inactive' });
  await Promise.all([wipeShelf('cache'), forgetSharedFiles(), queryClient.resetQueries()]);
}

/** A failure is already handled: the client reports a 401 to `watchSession`, and an outage to the connection's watcher. */
export const followPermissions = (): void => void rereadAdmin().catch(noop);

/** Ends the session when it expires and follows its permissions. Returns a function that stops it. */
export function watchSession(): () => void {
  const checkExpiry = (): void => {
    const { session } = useSession.getState();
    if (session && hasExpired(session)) void endSession('expired');
  };

  // One long timer would run late, since timers stop while the device sleeps.
  const ticker = setInterval(checkExpiry, EXPIRY_CHECK_MS);
  const permissionChecks = setInterval(followPermissions, PERMISSION_CHECK_MS);
  const resumes = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    checkExpiry();
    followPermissions();
  });
  const stopListening = onSessionRefusal(({ code }) => {
    if (code === 'session_expired') void endSession('expired');
    if (code === 'no_access') followPermissions();
  });
  followPermissions();

  return () => {
    clearInterval(ticker);
    clearInterval(permissionChecks);
    resumes.remove();
    stopListening();
  };
}
