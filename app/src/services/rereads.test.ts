import { QueryObserver } from '@tanstack/react-query';
import { queryClient } from './query-cache';
import { rereadTopics } from './rereads';

jest.useFakeTimers();

test('on a slow link, a busy inbox keeps up with its events and ends on the last', async () => {
  let messages = 0;
  const queryFn = () => new Promise((resolve) => setTimeout(resolve, 1500, messages));
  const inbox = new QueryObserver(queryClient, { queryKey: ['inbox'], queryFn, meta: { topics: ['inbox'] } });
  const stopLooking = inbox.subscribe(jest.fn());

  while (messages < 50) {
    messages++;
    rereadTopics(['inbox']);
    await jest.advanceTimersByTimeAsync(200);
  }
  expect(inbox.getCurrentResult().data).toBeGreaterThan(30);

  await jest.advanceTimersByTimeAsync(5000);
  expect(inbox.getCurrentResult().data).toBe(50);
  stopLooking();
});
