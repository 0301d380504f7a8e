import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { standingFor } from '@/api/calls';
import { queryClient } from '@/services/query-cache';
import { rereadTopics } from '@/services/rereads';
import { usePagedList } from './usePagedList';
import { useSteadyRows } from './useSteadyRows';

let edition;
let requests;

async function read({ cursor = '1' }) {
  requests++;
  await new Promise((resolve) => setTimeout(resolve, 100));
  return { items: [`${edition} ${cursor}`], nextCursor: String(Number(cursor) + 1) };
}

const wrapper = (props) => <QueryClientProvider client={queryClient} {...props} />;
const listRows = standingFor({ path: '/rows', topics: ['clock'] }, read);
const openList = () => renderHook(() => usePagedList(listRows, {}), { wrapper });
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

async function scrollThrough(pages) {
  const list = openList();
  await wait(150);
  while (list.result.current.data.length < pages) {
    list.result.current.loadMore();
    await wait(150);
  }
  return list;
}

async function changeEveryThreeSeconds(times) {
  for (let change = 1; change <= times; change++) {
    edition = `v${change}`;
    rereadTopics(['clock']);
    await wait(3000);
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  edition = 'old';
});

afterEach(() => {
  queryClient.clear();
  onlineManager.setOnline(true);
  jest.useRealTimers();
});

test('reaching the end during a reread brings both the fresh rows and the next page', async () => {
  const { result } = await scrollThrough(1);
  edition = 'new';
  void queryClient.invalidateQueries();
  await wait(10);
  result.current.loadMore();
  await wait(1000);
  expect(result.current.data).toEqual(['new 1', 'new 2']);
});

test('a list that was scrolled far rereads only its top when it is opened again', async () => {
  (await scrollThrough(10)).unmount();
  edition = 'new';
  const { result } = openList();
  await wait(250);
  expect(result.current.data).toEqual(['new 1', 'new 2']);
});

test('offline, it opens with every row that it had', async () => {
  (await scrollThrough(10)).unmount();
  onlineManager.setOnline(false);
  const { result } = openList();
  await wait(10);
  expect(result.current.data).toHaveLength(10);
});

test('a list of a few pages follows every change', async () => {
  const { result } = await scrollThrough(5);
  await changeEveryThreeSeconds(3);
  expect(result.current.data.at(-1)).toBe('v3 5');
});

describe('a list that is scrolled far', () => {
  test('shows a lone change at once', async () => {
    const { result } = await scrollThrough(25);
    await changeEveryThreeSeconds(1);
    expect(result.current.data.at(-1)).toBe('v1 25');
  });

  test('makes about a request a second under steady changes, and ends on the last', async () => {
    const { result } = await scrollThrough(25);
    requests = 0;
    await changeEveryThreeSeconds(20);
    expect(requests).toBe(75);
    await wait(10_000);
    expect(result.current.data.at(-1)).toBe('v20 25');
  });

  test('shows the admin’s own write at once', async () => {
    const { result } = await scrollThrough(25);
    await changeEveryThreeSeconds(2);
    edition = 'mine';
    rereadTopics();
    await wait(3000);
    expect(result.current.data.at(-1)).toBe('mine 25');
  });

  test.each([
    ['keeps its rows while it rests far down', 20, 25],
    ['keeps only its first pages once it rests at its top, even during a reread', 0, 2],
  ])('%s', async (_, above, pages) => {
    const { result } = await scrollThrough(25);
    const list = result.current;
    const steady = renderHook(() =>
      useSteadyRows(list, { latest: list.data, keyOf: String, countAbove: () => above }),
    );
    edition = 'new';
    rereadTopics(['clock']);
    act(() => steady.result.current.onScroll());
    await wait(3000);
    expect(result.current.data.at(-1)).toBe(`new ${pages}`);
  });
});
