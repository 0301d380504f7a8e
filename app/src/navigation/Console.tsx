import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useMemo, useState } from 'react';
import { UpdateGate } from '@/screens/update/UpdateGate';
import { hideFromAppSwitcher } from '@/services/app-switcher';
import { watchConnection } from '@/services/connection';
import { reportCrash } from '@/services/crash-reports';
import { watchEvents } from '@/services/events';
import { persistenceFor, queryClient } from '@/services/query-cache';
import { watchSession } from '@/services/session';
import { type DeviceSession, SessionContext, useSession } from '@/stores/session';
import { buildDirectory, DirectoryContext } from './directory';
import { Navigator } from './Navigator';
import { registry } from './registry';

function SignedInConsole({ session }: { session: DeviceSession }) {
  const { user } = session;
  // A change of name or permissions makes a new `session`, which is no reason to reconnect.
  const [firstSession] = useState(session);
  const [persistence] = useState(() => persistenceFor(session));
  const directory = useMemo(() => buildDirectory(registry, user.permissions), [user.permissions]);

  useEffect(() => watchSession(), []);
  useEffect(() => watchConnection(), []);
  useEffect(() => watchEvents(firstSession), [firstSession]);
  useEffect(() => void hideFromAppSwitcher().catch(reportCrash), []);

  return (
    <SessionContext value={session}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistence}>
        <DirectoryContext value={directory}>
          <UpdateGate>
            <Navigator />
          </UpdateGate>
        </DirectoryContext>
      </PersistQueryClientProvider>
    </SessionContext>
  );
}

/** Everything behind sign-in. It lives exactly as long as one session. */
export function Console() {
  const session = useSession((state) => state.session);
  return session && <SignedInConsole session={session} />;
}
