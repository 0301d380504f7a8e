import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type { PersistedClient, PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import type { DeviceSession } from '@/stores/session';
import { version } from '../../package.json';
import { adminStorage } from './admin-storage';

export const STORED_FOR_MS = 24 * 60 * 60 * 1000;

// Android cannot read back an AsyncStorage value of over 2 MB, and a character takes up to three bytes.
const MAX_STORED_CHARACTERS = 600_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    // The API client retries, and an offline call must fail rather than wait to be sent unasked.
    queries: { retry: false, networkMode: 'always', refetchOnReconnect: true },
    mutations: { retry: false, networkMode: 'always' },
  },
});

/** Keeps the newest queries that fit, each cut down by its own `persist` function if it has one. */
export function serializeCache({ clientState, ...client }: PersistedClient): string {
  let room = MAX_STORED_CHARACTERS;
  const queries = [...clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(({ meta, state, ...query }) => {
      const data: unknown = typeof meta?.persist === 'function' ? meta.persist(state.data) : state.data;
      const stored = {
        ...query,
        meta: { persist: true },
        state: { ...state, data, status: 'success', error: null, fetchFailureReason: null },
      };
      const size = JSON.stringify(stored).length;
      if (size > room) return [];
      room -= size;
      return [stored];
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export const persistenceFor = (session: DeviceSession): Omit<PersistQueryClientOptions, 'queryClient'> => ({
  persister: createAsyncStoragePersister({
    storage: adminStorage('cache', session),
    key: 'queries',
    serialize: serializeCache,
  }),
  buster: `${version} ${session.user.permissions.join()}`,
  maxAge: STORED_FOR_MS,
  hydrateOptions: { defaultOptions: { queries: { gcTime: STORED_FOR_MS } } },
  dehydrateOptions: {
    // A failed refresh keeps its data, and that is just when the stored copy is needed.
    shouldDehydrateQuery: ({ meta, state }) => Boolean(meta?.persist) && state.data !== undefined,
  },
});
