import { queueMessage, retryUnsent, useOutbox } from '@/stores/outbox';
import { sendOutbox } from './outbox';

const HOUR = 3_600_000;
let frames, sender;

const states = () => useOutbox.getState().messages.map(({ state }) => state);
const ack = () => sender.onFrame({ type: 'ack', clientId: frames.at(-1).clientId, id: 'msg_1' });

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  useOutbox.setState(useOutbox.getInitialState());
  frames = [];
  sender = sendOutbox((frame) => frames.push({ ...frame, at: Date.now() }), jest.fn());
});

afterEach(() => {
  sender.stop();
  jest.useRealTimers();
});

test('an hour offline uses up no attempt', () => {
  queueMessage('mer_1', 'A');
  jest.advanceTimersByTime(HOUR);
  expect(useOutbox.getState().messages).toMatchObject([{ state: 'queued', attempts: 0 }]);

  sender.onFrame({ type: 'ready' });
  ack();
  expect(frames).toMatchObject([{ body: 'A' }]);
  expect(states()).toEqual([]);
});

test('an unanswered message is resent with backoff, fails at the fifth attempt, and can be retried', () => {
  sender.onFrame({ type: 'ready' });
  queueMessage('mer_1', 'A');
  jest.advanceTimersByTime(HOUR);
  expect(frames.map(({ at }) => at / 1000)).toEqual([0, 11, 23, 37, 55]);
  expect(states()).toEqual(['failed']);

  retryUnsent(frames[0].clientId);
  ack();
  expect(new Set(frames.map(({ clientId }) => clientId)).size).toBe(1);
  expect(states()).toEqual([]);
});

test('a later message waits while an earlier one meets passing trouble', () => {
  sender.onFrame({ type: 'ready' });
  queueMessage('mer_1', 'A');
  queueMessage('mer_1', 'B');
  sender.onFrame({ type: 'error', clientId: frames[0].clientId, code: 'unavailable', message: 'Away' });
  jest.advanceTimersByTime(1000);
  ack();
  expect(frames.map(({ body }) => body)).toEqual(['A', 'A', 'B']);
});
