import type { AlertPost } from '@payments-admin/contract';
import type { Context } from '../../core/context';
import type { Row, Tx } from '../../core/db/tables';
import type { Job } from '../../core/jobs/queue';
import { PlatformStatusError } from '../../core/platform/platform';
import { showAlert } from './read';
import { withoutMarkup } from './wording';

export const deliverAlert: Job<AlertPost> = {
  name: 'deliver-alert',
  async run({ db, pager, log }, post) {
    const { type, data } = post;
    const alert = await db
      .selectFrom('alerts')
      .select('isBeingPosted')
      .where('id', '=', data.id)
      .executeTakeFirst();
    // A pager that heard of the end first would be left ringing.
    if (type === 'alert.resolved' && alert?.isBeingPosted) return 'again';
    try {
      await pager?.tell(`${data.id}_${data.status}`, post);
    } catch (err) {
      log.warn({ err, alertId: data.id }, 'ALERT_URL did not accept an alert');
      return err instanceof PlatformStatusError ? { againInSeconds: err.retryAfterSeconds ?? 0 } : 'again';
    }
    await db.updateTable('alerts').set({ isBeingPosted: false }).where('id', '=', data.id).execute();
    return 'done';
  },
};

/** Posts an alert as it now stands to `ALERT_URL`, once `tx` commits. */
export async function tellPager({ pager, jobs }: Context, tx: Tx, alert: Row<'alerts'>): Promise<void> {
  if (!pager) return;
  await jobs.enqueue(tx, deliverAlert, {
    type: alert.resolvedAt ? 'alert.resolved' : 'alert.raised',
    text: withoutMarkup(alert.resolvedAt ? `Resolved: ${alert.title}` : `${alert.title}. ${alert.detail}`),
    data: showAlert(alert),
  });
}
