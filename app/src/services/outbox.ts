import type { RefusalCode, SendFrame, ServerFrame } from '@payments-admin/contract';
import { removeUnsent, type Unsent, updateUnsent, useOutbox } from '@/stores/outbox';
import { ANSWER_WITHIN_MS, backoffMs } from './socket';

const MAX_ATTEMPTS = 5;
const PASSING_TROUBLE: RefusalCode[] = ['rate_limited', 'internal', 'unavailable'];

export interface OutboxSender {
  onFrame(frame: ServerFrame): void;
  onDrop(): void;
  stop(): void;
}

/** Sends queued messages one at a time, so that a resend never overtakes, and only while the socket is ready. */
export function sendOutbox(
  send: (frame: SendFrame) => void,
  onSent: (message: Unsent, id: string) => void,
): OutboxSender {
  let isReady = false;
  let inFlight: Unsent | undefined;
  // While it runs, an answer is awaited or the next attempt is held back.
  let timer: ReturnType<typeof setTimeout> | undefined;

  function sendNext(): void {
    if (!isReady || timer) return;
    inFlight = useOutbox.getState().messages.find(({ state }) => state === 'queued');
    if (!inFlight) return;
    const { conversationId, body, clientId } = inFlight;
    timer = setTimeout(() => failAttempt(), ANSWER_WITHIN_MS);
    send({ type: 'send', conversationId, body, clientId });
  }

  function carryOn(): void {
    clearTimeout(timer);
    timer = inFlight = undefined;
    sendNext();
  }

  function failAttempt(problem?: string, isFinal = false): void {
    if (!inFlight) return;
    const attempts = inFlight.attempts + 1;
    const hasFailed = isFinal || attempts >= MAX_ATTEMPTS;
    updateUnsent(inFlight.clientId, { attempts, problem, state: hasFailed ? 'failed' : 'queued' });
    clearTimeout(timer);
    inFlight = undefined;
    timer = setTimeout(carryOn, hasFailed ? 0 : backoffMs(attempts));
  }

  function acknowledge(clientId: string, id: string): void {
    // It may come after its attempt was given up.
    const message = useOutbox.getState().messages.find((unsent) => unsent.clientId === clientId);
    if (!message) return;
    onSent(message, id);
    removeUnsent(clientId);
    if (inFlight?.clientId === clientId) carryOn();
  }

  const stopWatching = useOutbox.subscribe(sendNext);

  return {
    onFrame(frame) {
      if (frame.type === 'ready') {
        isReady = true;
        sendNext();
      } else if (frame.type === 'ack') {
        acknowledge(frame.clientId, frame.id);
      } else if (frame.type === 'error' && frame.clientId === inFlight?.clientId) {
        failAttempt(frame.message, !PASSING_TROUBLE.includes(frame.code));
      }
    },
    onDrop() {
      isReady = false;
      failAttempt();
    },
    stop() {
      isReady = false;
      stopWatching();
      carryOn();
    },
  };
}
