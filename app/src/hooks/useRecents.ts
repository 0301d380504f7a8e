import { maskCardNumbers } from '@payments-admin/contract';
import { useCallback, useEffect, useState } from 'react';
import { recentMerchants, recentSearches } from '@/services/recents';
import { useSignedIn } from '@/stores/session';
import { useMerchant } from './useMerchant';

interface RecentEntries {
  searches: string[];
  merchants: { id: string; name: string }[];
}

export interface Recents extends RecentEntries {
  reread(): void;
  addSearch(q: string): void;
  clear(): void;
}

const NONE: RecentEntries = { searches: [], merchants: [] };

/** Read when they come into view and on `reread`, so that opening a merchant never moves the rows beneath them. */
export function useRecents(isShown: boolean): Recents {
  const session = useSignedIn();
  const [entries, setEntries] = useState(NONE);

  const reread = useCallback(() => {
    if (!isShown) return;
    void Promise.all([recentSearches.read(session), recentMerchants.read(session)]).then(
      ([searches, merchants]) => setEntries({ searches, merchants }),
    );
  }, [isShown, session]);
  useEffect(reread, [reread]);

  return {
    ...(isShown ? entries : NONE),
    reread,
    addSearch(q) {
      if (q !== '' && maskCardNumbers(q) === q) void recentSearches.add(session, q);
    },
    clear() {
      setEntries(NONE);
      void Promise.all([recentSearches.clear(session), recentMerchants.clear(session)]);
    },
  };
}

export function useRememberMerchant(id: string): void {
  const session = useSignedIn();
  const name = useMerchant(id).data?.tradingName;
  useEffect(() => {
    if (name !== undefined) void recentMerchants.add(session, { id, name });
  }, [session, id, name]);
}
