import type { Topic } from '@payments-admin/contract';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  type InfiniteData,
  onlineManager,
  type Query,
  QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import type {
  PersistedClient,
  Persister,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import type { Call } from '@/api/calls';
import type { DeviceSession } from '@/stores/session';
import { version } from '../../package.json';
import { type AdminStorage, adminStorage } from './admin-storage';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics?: readonly Topic[]; persist?: unknown };
  }
}

export const STORED_FOR_MS = 24 * 60 * 60 * 1000;

// Android cannot read back an AsyncStorage value of over 2 MB, and a character takes up to three bytes.
const MAX_STORED_CHARACTERS = 600_000;

// "Online" means that our server answers, which the API client reports after every call.
onlineManager.setEventListener(() => undefined);

export const queryClient = new QueryClient({
  defaultOptions: {
    // The API client retries, and an offline call must fail rather than wait to be sent unasked.
    queries: { retry: false, networkMode: 'always', refetchOnReconnect: true },
    mutations: { retry: false, networkMode: 'always' },
  },
});

/** Where the cache holds a read. */
export const keyOf = <Input>(call: Call<Input, unknown>, input: NoInfer<Input>): QueryKey => [
  call.endpoint.path,
  input,
];

/** Where it holds the pages of a list. */
export const pagesKeyOf: typeof keyOf = (call, input) => [...keyOf(call, input), 'pages'];

export const SERVER_INFO_KEY: QueryKey = ['info'];

const KEPT_PAGES = 2;

export const firstPagesOf = <Reply>({ pages, pageParams }: InfiniteData<Reply>): InfiniteData<Reply> => ({
  pages: pages.slice(0, KEPT_PAGES),
  pageParams: pageParams.slice(0, KEPT_PAGES),
});

export const countPages = ({ state }: Query): number =>
  (state.data as Partial<InfiniteData<unknown>> | undefined)?.pages?.length ?? 0;

/** Says whether it did. Offline it does not, since they could not be read again. */
export function forgetFarPages(query: Query): boolean {
  if (countPages(query) <= KEPT_PAGES || !onlineManager.isOnline()) return false;
  query.setState({ data: firstPagesOf(query.state.data as InfiniteData<unknown>) });
  return true;
}

// A list opens at its top. Left whole, it would show old rows until every page once scrolled to had been reread.
queryClient.getQueryCache().subscribe(({ type, query }) => {
  if (type === 'observerAdded' && query.getObserversCount() === 1) forgetFarPages(query);
});

/** Keeps the newest queries that fit, each cut down by its own `persist` function if it has one. */
export function serializeCache({ timestamp, buster, clientState }: PersistedClient): string {
  let room = MAX_STORED_CHARACTERS;
  const queries = [...clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(({ meta, state, ...query }) => {
      const data: unknown = typeof meta?.persist === 'function' ? meta.persist(state.data) : state.data;
      const stored = JSON.stringify({
        ...query,
        meta: { persist: true },
        state: { ...state, data, status: 'success', error: null, fetchFailureReason: null },
      });
      if (stored.length > room) return [];
      room -= stored.length;
      return [stored];
    });
  // This runs every second while a list scrolls, so each query is turned into text only once.
  return `{"timestamp":${timestamp},"buster":${JSON.stringify(buster)},"clientState":{"mutations":[],"queries":[${queries.join()}]}}`;
}

/** It is called at every step of every read, and writes only when a reply that is kept has come or gone. */
export function persisterOn(storage: AdminStorage): Persister {
  const persister = createAsyncStoragePersister({ storage, key: 'queries', serialize: serializeCache });
  let written: string | undefined;
  return {
    ...persister,
    async persistClient(client) {
      const replies = client.clientState.queries
        .map(({ queryHash, state }) => `${queryHash} ${state.dataUpdatedAt} ${state.dataUpdateCount}`)
        .join();
      if (replies === written) return;
      written = replies;
      await persister.persistClient(client);
    },
  };
}

export const persistenceFor = (session: DeviceSession): Omit<PersistQueryClientOptions, 'queryClient'> => ({
  persister: persisterOn(adminStorage('cache', session)),
  buster: `${version} ${session.user.permissions.join()}`,
  maxAge: STORED_FOR_MS,
  hydrateOptions: { defaultOptions: { queries: { gcTime: STORED_FOR_MS } } },
  dehydrateOptions: {
    // A failed refresh keeps its data, and that is just when the stored copy is needed.
    shouldDehydrateQuery: ({ meta, state }) => Boolean(meta?.persist) && state.data !== undefined,
  },
});
