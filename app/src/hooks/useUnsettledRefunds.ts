import type { Refund } from '@payments-admin/contract';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { findRefund, type RefundOrder } from '@/api/payments/payments.api';
import { adminStorage } from '@/services/admin-storage';
import { useSignedIn } from '@/stores/session';

/** A refund that was sent. It stays on the device until the admin has seen what became of it. */
export interface RefundAttempt extends RefundOrder {
  key: string;
  merchantName: string;
  sentAt: number;
}

const STORED_AS = 'refund|';
const ATTEMPTS_KEY = ['refund-attempts'];
const LOOK_UP_EVERY_MS = 3000;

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

// By sending, so that what was true before Send again is not taken for its result.
export const outcomeKey = (attempt: RefundAttempt | undefined) => [
  'refund-outcome',
  attempt?.key,
  attempt?.sentAt,
];

/** The refund, null if the server never made it, or undefined until the server has said. It only ever reads. */
export type RefundOutcome = Refund | null | undefined;

export function useRefundOutcome(attempt: RefundAttempt | undefined): RefundOutcome {
  const queryClient = useQueryClient();
  const { data: outcome } = useQuery<Refund | null>({
    queryKey: outcomeKey(attempt),
    queryFn: async ({ signal }) => (attempt ? findRefund(attempt.transactionId, attempt.key, signal) : null),
    enabled: attempt !== undefined,
    // "None" is not final: a request that the app gave up on may still be on its way to the server.
    refetchInterval: ({ state: { data } }) => (!data || data.status === 'pending') && LOOK_UP_EVERY_MS,
  });

  const status = outcome?.status;
  useEffect(() => {
    if (status) void queryClient.invalidateQueries();
  }, [status, queryClient]);

  return outcome;
}
