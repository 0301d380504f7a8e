import { foldText } from '@payments-admin/contract';
import uniqBy from 'lodash/uniqBy';
import type { DeviceSession } from '@/stores/session';
import { adminStorage } from './admin-storage';

const KEPT = 6;

/** Newest first. They name people and merchants, so they are one admin's and go with the cache. */
function recentList<Entry>(key: string, identityOf: (entry: Entry) => string) {
  const read = async (session: DeviceSession): Promise<Entry[]> =>
    JSON.parse((await adminStorage('cache', session).getItem(key)) ?? '[]');

  return {
    read,
    async add(session: DeviceSession, entry: Entry): Promise<void> {
      const entries = uniqBy([entry, ...(await read(session))], identityOf).slice(0, KEPT);
      await adminStorage('cache', session).setItem(key, JSON.stringify(entries));
    },
    clear: (session: DeviceSession): Promise<void> => adminStorage('cache', session).removeItem(key),
  };
}

export const recentSearches = recentList<string>('recent-searches', foldText);
export const recentMerchants = recentList<{ id: string; name: string }>('recent-merchants', ({ id }) => id);
