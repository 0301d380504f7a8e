import type { Refund } from '@payments-admin/contract';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { cancelRefund, findRefund, type RefundOrder, transactionsApi } from '@/api/payments/payments.api';
import { adminStorage } from '@/services/admin-storage';
import { rereadTopics } from '@/services/rereads';
import { useSignedIn } from '@/stores/session';

/** A refund that was sent. It stays on the device until the admin has seen what became of it. */
export interface RefundAttempt extends RefundOrder {
  merchantName: string;
  sentAt: number;
}

const STORED_AS = 'refund|';
const ATTEMPTS_KEY = ['refund-attempts'];
const ASK_AGAIN_MS = 3000;

/** Undefined until the device has been read. */
export function useUnsettledRefunds(): RefundAttempt[] | undefined {
  const session = useSignedIn();
  const read = async (): Promise<RefundAttempt[]> =>
    (await adminStorage('unsent', session).getItemsUnder(STORED_AS)).map((stored) => JSON.parse(stored));
  return useQuery({ queryKey: ATTEMPTS_KEY, queryFn: read }).data;
}

export function useAttemptStorage() {
  const session = useSignedIn();
  const queryClient = useQueryClient();
  return useMemo(() => {
    const storage = adminStorage('unsent', session);
    const reread = () => queryClient.invalidateQueries({ queryKey: ATTEMPTS_KEY });
    return {
      keep: (attempt: RefundAttempt) =>
        storage.setItem(STORED_AS + attempt.key, JSON.stringify(attempt)).then(reread),
      forget: (key: string) => storage.removeItem(STORED_AS + key).then(reread),
    };
  }, [session, queryClient]);
}

export const outcomeKey = (attempt: RefundAttempt | undefined) => ['refund-outcome', attempt?.key];

/** The refund; null if it was not made and never will be; undefined until the server has said. */
export type RefundOutcome = Refund | null | undefined;

/** Cancels an attempt that the server has not seen, since its request may still be on the way. */
export function useRefundOutcome(attempt: RefundAttempt | undefined): RefundOutcome {
  const { data: outcome } = useQuery<Refund | null>({
    queryKey: outcomeKey(attempt),
    queryFn: attempt
      ? async ({ signal }) => (await findRefund(attempt, signal)) ?? cancelRefund(attempt)
      : skipToken,
    meta: { topics: transactionsApi.listRefunds.endpoint.topics },
    enabled: ({ state }) => state.data !== null,
    refetchInterval: ({ state }) => state.data === undefined && ASK_AGAIN_MS,
  });

  const status = outcome?.status;
  useEffect(() => {
    if (status) rereadTopics();
  }, [status]);

  return outcome;
}
