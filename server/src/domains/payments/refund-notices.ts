import { ACCESS, formatMoney } from '@payments-admin/contract';
import type { Context } from '../../core/context';
import { isAnyOf } from '../../core/db/expressions';
import type { Tx } from '../../core/db/tables';
import { notify, recentEvents } from '../notifications/notify';
import { isPaidTwice } from './redone';
import { selectListedRefunds } from './refund-read';

const WORDS = {
  failed: ['Refund failed', 'did not reach the customer'],
  revived: ['Refund went through after all', 'had been declined, and has now been paid'],
  paidTwice: ['Refund paid twice', 'had been declined and redone, and has now been paid as well'],
} as const;

/** Tells staff of refunds that have just failed, or succeeded after being turned down. */
export async function notifyOfRefunds(
  context: Context,
  tx: Tx,
  turns: { id: string; at: string }[],
): Promise<void> {
  const recent = recentEvents(context.clock.now(), turns);
  if (recent.length === 0) return;
  const refunds = await selectListedRefunds(tx)
    .select(isPaidTwice.as('paidTwice'))
    .where(
      isAnyOf(
        'refunds.id',
        recent.map(({ id }) => id),
      ),
    )
    .execute();

  const events = recent.flatMap(({ id, at }) => {
    const refund = refunds.find((row) => row.id === id);
    if (!refund) return [];
    const { status, revivedAt } = refund;
    const lateSuccess = refund.paidTwice ? WORDS.paidTwice : WORDS.revived;
    const [title, fate] = status === 'failed' ? WORDS.failed : lateSuccess;
    return {
      // A refund and the platform's copy of it tell of one failure once.
      key: `refund:${refund.platformId ?? id}${revivedAt ? `:${status}:${revivedAt}` : ''}`,
      title,
      body: `${refund.merchantName}: ${formatMoney(refund.amountMinor, refund.currency)} ${fate}`,
      targetRoute: `/transactions/${refund.transactionId}`,
      audience: ACCESS.refund,
      at,
    };
  });
  await notify(context, tx, events);
}
