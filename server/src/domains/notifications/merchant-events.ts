import { ACCESS } from '@payments-admin/contract';
import type { Context } from '../../core/context';
import { isAnyOf } from '../../core/db/expressions';
import type { Tx } from '../../core/db/tables';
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
