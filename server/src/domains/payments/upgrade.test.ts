import { describe, expect, test } from 'vitest';
import { refusal } from '../../../test/console';
import { POSTGRES_URL, restoreRelease } from '../../../test/databases';
import { daysAgo, minutesAgo } from '../../../test/records';
import { startRefundDesk } from '../../../test/refund-desk';

// Payments of 50.00, with their refunds in each state that release 0.1.0 could leave them in.
const STORED = /* sql */ `
insert into transactions (id, merchant_id, source, amount_minor, refunded_minor, currency, outcome, created_at)
select id, 'kept', 'pos', 5000, refunded, 'GBP', 'succeeded', '${daysAgo(9)}' from (values
  ('declined', 0), ('dismissed', 0), ('retried', 2000), ('redone', 2000), ('limited', 0), ('refused', 0),
  ('snoozed', 0), ('forgotten', 0), ('excess', 6000), ('worsened', 9700)
) as payments (id, refunded);

insert into refunds (id, transaction_id, amount_minor, status, detail, retry_of, refused, dismissed, created_at)
select id, split_part(id, '.', 1), amount, status, detail, retry_of, detail is not null, dismissed,
  timestamptz '${daysAgo(5)}' + hour * interval '1 hour'
from (values
  ('declined.1', 2000, 'failed', null, null, false, 1),
  ('dismissed.1', 2000, 'failed', null, null, true, 1),
  ('retried.1', 2000, 'failed', null, null, true, 1),
  ('retried.2', 2000, 'succeeded', null, 'retried.1', false, 2),
  ('redone.1', 2000, 'failed', null, null, false, 1),
  ('redone.2', 2000, 'succeeded', null, null, false, 2),
  ('limited.1', 2000, 'pending', 'The platform answered 429', null, false, 119),
  ('refused.1', 2000, 'pending', 'The platform answered 422', null, false, 119),
  ('snoozed.1', 2000, 'pending', null, null, true, 1),
  ('forgotten.1', 2000, 'pending', null, null, true, 1),
  ('excess.1', 3000, 'succeeded', null, null, false, 2),
  ('excess.2', 3000, 'succeeded', null, null, true, 3),
  ('worsened.1', 3000, 'succeeded', null, null, false, 2),
  ('worsened.2', 3000, 'succeeded', null, null, true, 3),
  ('worsened.3', 3700, 'succeeded', null, null, false, 1)
) as refunds (id, amount, status, detail, retry_of, dismissed, hour);
update refunds set admin_id = 'adm_stored', idempotency_key = id where amount_minor = 2000 and admin_id is null;

insert into timeline_events (transaction_id, type, at, detail, amount_minor)
select transaction_id, 'refund_succeeded', created_at, '', amount_minor from refunds where admin_id is null order by id;

insert into audit_entries (action, target_type, target_id, details, audience, at) values
  ('refund.dismiss', 'transaction', 'snoozed', '{"refundId": "snoozed.1"}', '{merchants}', '${minutesAgo(60)}'),
  ('refund.dismiss', 'transaction', 'forgotten', '{"refundId": "forgotten.1"}', '{merchants}', '${daysAgo(2)}');
`;

describe.skipIf(!POSTGRES_URL)('the refunds of release 0.1.0', async () => {
  const desk =
    POSTGRES_URL && (await startRefundDesk({ databaseUrl: await restoreRelease('0.1.0', STORED) }));
  const queue = async () =>
    Object.fromEntries(
      (await desk.admin.read('/failed-refunds')).items.map(({ id, trouble }) => [id, trouble]),
    );

  test("keep their dismissals, and are queued by today's rules", async () => {
    expect(await queue()).toEqual({
      'declined.1': 'failed',
      'refused.1': 'refused',
      'forgotten.1': 'stuck',
      'worsened.2': 'over_refunded',
    });
  });

  test("are listed under their payment's merchant and currency", async () => {
    const { items } = await desk.admin.read('/refunds?merchantId=kept&currency=GBP&limit=100');
    expect(items.filter(({ id }) => id.includes('.'))).toHaveLength(15);
  });

  test('keep their keys, so a device that never heard of one finds it', async () => {
    const { admin, db } = desk;
    await db.updateTable('sessions').set({ adminId: 'adm_stored' }).where('adminId', '=', admin.id).execute();
    const made = { id: 're_b10efc3a9cad01eff10b6a35', status: 'succeeded', amountMinor: 2000 };
    expect((await desk.cancel({ id: 'paid' }, 'k')).body.refund).toMatchObject(made);
    expect((await desk.refund({ id: 'paid' }, 2000, 'k')).body).toMatchObject(made);
  });

  test('can be retried only if they were not redone', async () => {
    expect(await desk.retry({ id: 'retried.1' })).toMatchObject(refusal(409, 'conflict'));
    expect(await desk.retry({ id: 'redone.1' })).toMatchObject(refusal(409, 'conflict'));
    expect((await desk.retry({ id: 'declined.1' })).status).toBe(201);
  });

  test('are found to be paid twice when the platform says that one succeeded', async () => {
    await desk.report((await desk.detail({ id: 'retried' })).refunds[0], 'succeeded');
    expect(await queue()).toMatchObject({ 'retried.1': 'paid_twice' });
  });
});
