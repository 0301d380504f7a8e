import { ACCESS, formatMoney } from '@payments-admin/contract';
import type { Context } from '../../core/context';
import { isAnyOf } from '../../core/db/expressions';
import type { Row, Tx } from '../../core/db/tables';
import { type NotableEvent, notify, recentEvents } from './notify';

export type MerchantEvent = Omit<NotableEvent, 'body'> & { merchantId: string; detail: string };

export async function notifyOfMerchants(context: Context, tx: Tx, events: MerchantEvent[]): Promise<void> {
  const recent = recentEvents(context.clock.now(), events);
  if (recent.length === 0) return;
  const ids = recent.map(({ merchantId }) => merchantId);
  const merchants = await tx
    .selectFrom('merchants')
    .select(['id', 'tradingName'])
    .where(isAnyOf('id', ids))
    .execute();
  const names = new Map(merchants.map(({ id, tradingName }) => [id, tradingName]));
  const named = recent.map(({ merchantId, detail, ...event }) => ({
    ...event,
    body: `${names.get(merchantId)}: ${detail}`,
  }));
  await notify(context, tx, named);
}

export type FailedMembership = { merchantId: string; at: string };

export const notifyOfFailedMemberships = (
  context: Context,
  tx: Tx,
  failures: FailedMembership[],
): Promise<void> =>
  notifyOfMerchants(
    context,
    tx,
    failures.map(({ merchantId, at }) => ({
      key: `membership:${merchantId}:${at}`,
      title: 'Membership failed',
      merchantId,
      detail: 'the subscription could not be charged',
      targetRoute: `/merchants/${merchantId}?tab=subscription`,
      audience: ACCESS.merchants,
      at,
    })),
  );

export type FailedRefund = Pick<Row<'refunds'>, 'id' | 'transactionId' | 'amountMinor'> & { at: string };

export async function notifyOfFailedRefunds(
  context: Context,
  tx: Tx,
  refunds: FailedRefund[],
): Promise<void> {
  const recent = recentEvents(context.clock.now(), refunds);
  if (recent.length === 0) return;
  const ids = recent.map(({ transactionId }) => transactionId);
  const payments = await tx
    .selectFrom('transactions')
    .select(['id', 'merchantId', 'currency'])
    .where(isAnyOf('id', ids))
    .execute();
  const events = payments.flatMap(({ id: paymentId, merchantId, currency }) =>
    recent
      .filter(({ transactionId }) => transactionId === paymentId)
      .map(({ id, amountMinor, at }) => ({
        key: `refund:${id}`,
        title: 'Refund failed',
        merchantId,
        detail: `${formatMoney(amountMinor, currency)} did not reach the customer`,
        targetRoute: `/transactions/${paymentId}`,
        audience: ACCESS.refund,
        at,
      })),
  );
  await notifyOfMerchants(context, tx, events);
}
