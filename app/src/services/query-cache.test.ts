import { persistQueryClientSubscribe } from '@tanstack/react-query-persist-client';
import { persistenceFor, persisterOn, queryClient, serializeCache } from './query-cache';

const query = (name, dataUpdatedAt, data, persist = true) => ({
  queryKey: [name],
  meta: { persist },
  state: { data, dataUpdatedAt, status: 'error', error: new Error('Offline') },
});

const stored = (...queries) =>
  JSON.parse(serializeCache({ timestamp: 0, buster: '', clientState: { queries } })).clientState.queries;

test('keeps the newest queries that fit', () => {
  const large = 'x'.repeat(250_000);
  const kept = stored(
    query('old', 1, large),
    query('new', 3, large),
    query('middle', 2, large),
    query('small', 0, 'x'),
  );
  expect(kept.map(({ queryKey }) => queryKey[0])).toEqual(['new', 'middle', 'small']);
});

test('stores what a query allows of its data, without its last failure', () => {
  const [{ state }] = stored(query('actions', 1, ['aml', 'leads'], (queues) => queues.slice(1)));
  expect(state).toMatchObject({ data: ['leads'], status: 'success', error: null });
});

test('the cache is written when a kept reply comes or goes, and not for other reads', async () => {
  jest.useFakeTimers();
  const written = [];
  const setItem = (_, text) =>
    written.push(JSON.parse(text).clientState.queries.map(({ state }) => state.data));
  const stop = persistQueryClientSubscribe({
    ...persistenceFor({ user: { permissions: [] } }),
    persister: persisterOn({ setItem }),
    queryClient,
  });
  async function read(name, reply, persist) {
    await queryClient.fetchQuery({ queryKey: [name], queryFn: () => reply, meta: { persist } });
    await jest.advanceTimersByTimeAsync(3000);
  }

  await read('metrics', 'first', true);
  await read('audit', 'private', false);
  await read('metrics', 'second', true);
  queryClient.removeQueries();
  await jest.advanceTimersByTimeAsync(3000);
  stop();
  expect(written).toEqual([[], ['first'], ['second'], []]);
});
