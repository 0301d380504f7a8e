import type { TransactionDetail } from '@payments-admin/contract';
import { useState } from 'react';
import { useTransaction } from './useTransactions';

interface BalanceSeen {
  /** What a refund is to be sent against. Undefined until it is known. */
  seenMinor: number | undefined;
  /** The payment as it is now, if its balance is not the one seen. */
  changed: TransactionDetail | undefined;
  acceptChange(): void;
}

/** Reads a payment afresh, and holds the balance that the admin saw until they have looked at any change to it. */
export function useBalanceSeen(transactionId: string, firstSeenMinor: number | undefined): BalanceSeen {
  const { data, isFetchedAfterMount } = useTransaction(transactionId);
  const [acceptedMinor, accept] = useState(firstSeenMinor);
  const payment = isFetchedAfterMount ? data : undefined;
  // An attempt stored by 0.1.0 holds no balance, so every refund of its payment is news.
  const seenMinor = acceptedMinor ?? payment?.amountMinor;
  return {
    seenMinor,
    changed: payment?.refundableMinor === seenMinor ? undefined : payment,
    acceptChange: () => accept(payment?.refundableMinor),
  };
}
