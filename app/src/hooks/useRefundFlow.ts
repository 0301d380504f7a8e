import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { cancelRefund, sendRefund } from '@/api/payments/payments.api';
import { isRefusal } from '@/api/refusal';
import { newId } from '@/lib/ids';
import { rereadTopics } from '@/services/rereads';
import {
  outcomeKey,
  type RefundAttempt,
  type RefundOutcome,
  useAttemptStorage,
  useRefundOutcome,
} from './useUnsettledRefunds';

export type RefundDraft = Omit<RefundAttempt, 'key' | 'sentAt' | 'refundableMinor'>;

type Progress =
  | { stage: 'drafting'; attempt?: undefined }
  | { stage: 'sending' | 'needs_code' | 'sent'; attempt: RefundAttempt };

export type RefundFlow = Progress & {
  /** Known only at the `sent` stage. */
  outcome: RefundOutcome;
  /** Sends under a new key, in place of any attempt that was not made. */
  start(draft: RefundDraft, balanceSeen: number): void;
  /** At `needs_code`, these go on under the same key, or give the attempt up. */
  resume(): void;
  goBack(): void;
  /** Forgets an attempt that was not made. */
  discard(): void;
  /** Ends the automatic retries for good. An attempt of unknown fate stays on the device. */
  stop(): void;
};

const isTurnedDown = (error: unknown): boolean =>
  isRefusal(error) && !isRefusal(error, 'unreachable', 'unavailable', 'internal');

/**
 * One refund from its first sending to its outcome, or from where an `unsettled` attempt was left. An attempt ends
 * only when the server gives its refund or cancels its key. A refusal is not enough: an earlier try may arrive yet.
 */
export function useRefundFlow(
  unsettled: RefundAttempt | undefined,
  onRefused: (error: unknown) => void,
): RefundFlow {
  const queryClient = useQueryClient();
  const { keep, forget } = useAttemptStorage();
  const [progress, setProgress] = useState<Progress>(
    unsettled ? { stage: 'sent', attempt: unsettled } : { stage: 'drafting' },
  );
  const [hasDraft] = useState(!unsettled);
  const { stage, attempt } = progress;
  const outcome = useRefundOutcome(stage === 'sent' ? attempt : undefined);
  const working = useRef<AbortController>(undefined);
  const isStopped = useRef(false);

  useEffect(() => () => working.current?.abort(), []);

  const settledKey = outcome ? attempt?.key : undefined;
  useEffect(() => {
    if (settledKey && !isStopped.current) void forget(settledKey);
  }, [settledKey, forget]);

  async function advance(work: (signal: AbortSignal) => Promise<Progress>): Promise<void> {
    if (working.current || isStopped.current) return;
    working.current = new AbortController();
    const { signal } = working.current;
    const next = await work(signal).catch((error: unknown) => {
      onRefused(error);
      return progress;
    });
    working.current = undefined;
    if (!signal.aborted) setProgress(next);
  }

  async function withdraw(sent: RefundAttempt, refusal?: unknown): Promise<Progress> {
    const made = await cancelRefund(sent).catch(() => undefined);
    queryClient.setQueryData(outcomeKey(sent), made);
    if (refusal && !made) onRefused(refusal);
    if (made !== null || !hasDraft) return { stage: 'sent', attempt: sent };
    await forget(sent.key);
    return { stage: 'drafting' };
  }

  async function send(sent: RefundAttempt, signal: AbortSignal): Promise<Progress> {
    setProgress({ stage: 'sending', attempt: sent });
    // Nothing leaves the device until its key would survive a restart.
    await keep(sent);
    if (attempt && attempt !== sent) await forget(attempt.key);
    try {
      queryClient.setQueryData(outcomeKey(sent), await sendRefund(sent, signal));
    } catch (error) {
      if (isRefusal(error, 'step_up_required')) return { stage: 'needs_code', attempt: sent };
      if (isTurnedDown(error)) {
        rereadTopics();
        return withdraw(sent, error);
      }
    }
    return { stage: 'sent', attempt: sent };
  }

  const goBack = (): void => void (stage === 'needs_code' && advance(() => withdraw(attempt)));

  return {
    ...progress,
    outcome,
    start: (draft, refundableMinor) =>
      void advance((signal) =>
        send({ ...draft, refundableMinor, key: newId('key'), sentAt: Date.now() }, signal),
      ),
    resume: () => void (stage === 'needs_code' && advance((signal) => send(attempt, signal))),
    goBack,
    discard: () => void (attempt && outcome === null && forget(attempt.key)),
    stop() {
      goBack();
      isStopped.current = true;
      working.current?.abort();
    },
  };
}
