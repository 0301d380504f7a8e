import { useSession } from '@/stores/session';

const setAddress = (path: string): void => window.history.replaceState(null, '', path);

/** Where the last admin was when their session expired. */
let interruptedAt: string | undefined;

// A page cannot remove entries from the tab's history, so it remembers whose they are.
const ownerOfEntry = new Map<string | undefined, string | undefined>();
// Older browsers do not list them.
const tabHistory = window.navigation as Navigation | undefined;

const followSession = (): (() => void) =>
  useSession.subscribe(({ session, ending, lastAdminId }, before) => {
    if (ending && !before.ending) {
      interruptedAt = ending === 'expired' ? window.location.href : undefined;
      for (const { id } of tabHistory?.entries() ?? [])
        if (!ownerOfEntry.has(id)) ownerOfEntry.set(id, lastAdminId);
      setAddress('/');
    } else if (before.ending && interruptedAt && session && session.user.id === lastAdminId) {
      setAddress(interruptedAt);
    }
  });

function leaveOthersEntry(): void {
  const owner = ownerOfEntry.get(tabHistory?.currentEntry?.id);
  if (owner && owner !== useSession.getState().session?.user.id) setAddress('/');
}

/** An address can hold a search or a record, and must not lead the next admin to it. */
export function keepAddressesPrivate(): () => void {
  const unfollow = followSession();
  // Added before the navigator's own listener, which then reads the address.
  window.addEventListener('popstate', leaveOthersEntry);
  return () => {
    unfollow();
    window.removeEventListener('popstate', leaveOthersEntry);
  };
}
