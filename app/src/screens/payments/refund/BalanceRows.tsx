import type { TransactionDetail } from '@payments-admin/contract';
import { View } from 'react-native';
import { DisputeRow, RefundRow } from '../RefundRows';

/** What else bears on a payment's balance, for an admin to see before they refund it. The newest refund is first. */
export const BalanceRows = ({
  refunds,
  disputes,
  currency,
}: Pick<TransactionDetail, 'refunds' | 'disputes' | 'currency'>) => (
  <View className="gap-2">
    {disputes.map((dispute) => (
      <DisputeRow key={dispute.id} dispute={dispute} currency={currency} />
    ))}
    {[...refunds].reverse().map((refund) => (
      <RefundRow key={refund.id} refund={refund} />
    ))}
  </View>
);
