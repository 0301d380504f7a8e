import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { standingFor } from '@/api/calls';
import { queryClient } from '@/services/query-cache';
import { usePagedList } from './usePagedList';

let edition;

async function read({ cursor = '1' }) {
  await new Promise((resolve) => setTimeout(resolve, 100));
  return { items: [`${edition} ${cursor}`], nextCursor: String(Number(cursor) + 1) };
}

const wrapper = (props) => <QueryClientProvider client={queryClient} {...props} />;
const openList = () => renderHook(() => usePagedList(standingFor({ path: '/rows' }, read), {}), { wrapper });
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
