import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { sendRefund } from '@/api/payments/payments.api';
import { isRefusal } from '@/api/refusal';
import { newId } from '@/lib/ids';
import {
  outcomeKey,
  type RefundAttempt,
  type RefundOutcome,
  useAttemptStorage,
  useRefundOutcome,
} from './useUnsettledRefunds';

export type RefundDraft = Omit<RefundAttempt, 'key' | 'sentAt'>;

type Progress =
  | { stage: 'drafting'; attempt?: undefined }
  | { stage: 'sending' | 'needs_code' | 'sent'; attempt: RefundAttempt };

export type RefundFlow = Progress & {
  /** Known only at the `sent` stage. */
  outcome: RefundOutcome;
  start(draft: RefundDraft): void;
  /** Sends the same attempt with the same key. */
  sendAgain(): void;
  /** Gives up an attempt that the server is known not to have made. */
  abandon(): void;
  /** Ends the automatic retries for good. An attempt of unknown fate stays on the device. */
  stop(): void;
};

// The server looks for the key before it gives any of these, so they prove that no try made a refund. Anything
// else, even an expired session, may follow a try that did.
const provesNoRefund = (error: unknown): boolean =>
  isRefusal(error, 'invalid', 'not_found', 'not_refundable', 'exceeds_refundable', 'conflict');

/** One refund from its first sending to its outcome, or from where an `unsettled` attempt was left. */
export function useRefundFlow(
  unsettled: RefundAttempt | undefined,
  onRefused: (error: unknown) => void,
): RefundFlow {
  const queryClient = useQueryClient();
  const { keep, forget } = useAttemptStorage();
  const [progress, setProgress] = useState<Progress>(
    unsettled ? { stage: 'sent', attempt: unsettled } : { stage: 'drafting' },
  );
  const { stage, attempt } = progress;
  const outcome = useRefundOutcome(stage === 'sent' ? attempt : undefined);
  const sending = useRef<AbortController>(undefined);
  const isStopped = useRef(false);

  useEffect(() => () => sending.current?.abort(), []);

  const settledKey = outcome ? attempt?.key : undefined;
  useEffect(() => {
    if (settledKey) void forget(settledKey);
  }, [settledKey, forget]);

  const refuse = (error: unknown): Progress => {
    onRefused(error);
    return { stage: 'drafting' };
  };

  async function deliver(sent: RefundAttempt, signal: AbortSignal): Promise<Progress> {
    try {
      queryClient.setQueryData(outcomeKey(sent), await sendRefund(sent, sent.key, signal));
    } catch (error) {
      if (isRefusal(error, 'step_up_required')) return { stage: 'needs_code', attempt: sent };
      if (provesNoRefund(error)) {
        await forget(sent.key);
        void queryClient.invalidateQueries();
        return refuse(error);
      }
    }
    return { stage: 'sent', attempt: sent };
  }

  async function send(keyed: RefundDraft & { key: string }): Promise<void> {
    if (sending.current || isStopped.current) return;
    sending.current = new AbortController();
    const { signal } = sending.current;
    const sent = { ...keyed, sentAt: Date.now() };
    setProgress({ stage: 'sending', attempt: sent });
    // Nothing leaves the device until its key would survive a restart.
    const next = await keep(sent)
      .then(() => deliver(sent, signal))
      .catch(refuse);
    sending.current = undefined;
    if (!signal.aborted) setProgress(next);
  }

  return {
    ...progress,
    outcome,
    start: (draft) => void send({ ...draft, key: newId('key') }),
    sendAgain: () => void (attempt && send(attempt)),
    abandon() {
      if (attempt) void forget(attempt.key);
      setProgress({ stage: 'drafting' });
    },
    stop() {
      isStopped.current = true;
      sending.current?.abort();
      if (stage === 'needs_code') void forget(attempt.key);
    },
  };
}
