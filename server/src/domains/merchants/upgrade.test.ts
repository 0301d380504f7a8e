import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { startConsole } from '../../../test/console';
import { POSTGRES_URL, restoreRelease } from '../../../test/databases';
import { minutesAgo, NOW } from '../../../test/records';

const CARD = '4242 4242 4242 4242';
const MASKED = '•••• •••• •••• 4242';
const THEN = `'${minutesAgo(30)}'`;

const job = (name, data, attempt = 1) => `
  insert into pgboss.job (name, data, created_on) values ('work', '${JSON.stringify({ job: name, data, attempt })}', '${NOW}');`;

const fees = { merchantId: 'kept', percentBps: 120, fixedMinor: 20, version: 2 };
const reply = {
  id: 'answer',
  merchantId: 'kept',
  conversationId: 'kept',
  sender: 'admin',
  body: `Is it ${CARD}?`,
  sentAt: NOW,
  state: 'sent',
  adminId: 'adm_stored',
  adminName: 'Test Admin',
  clientId: '1',
  version: 1,
};

const STORED = `
  insert into merchants (id, legal_name, trading_name, email, phone, country, status, plan_id, kyc_status, step_changed_at, created_at)
  values ('shut', 'Shut Ltd', 'Shut', 'mailto:a\u200b@shut.example', '\u202a020\u200e 7946 0958', 'GB', 'closed', 'standard', 'approved', ${THEN}, ${THEN});
  insert into subscriptions (merchant_id, plan_id, status, renews_at, add_on_ids) values ('shut', 'standard', 'active', ${THEN}, '{}');
  insert into plans (id, name, price_minor, interval) values ('pro', 'Pro', 9900, 'month');
  update subscriptions set plan_id = 'pro' where merchant_id = 'kept';
  insert into devices values ('T1', 'kept', true, '2099-01-01', ${THEN});

  update messages set body = 'Card ${CARD}, IMEI 490154203237518';
  update leads set message = '${CARD}', email = '\u202ahello@fern.example\u202c';
  update refunds set reason = '${CARD}';
  insert into tiers (id, name, params) values ('gold', 'Gold ${CARD}', '{"commissionBps": 100, "minReferrals": 1}');
  update compliance_cases set reasons = '["Paid with\\n${CARD}"]', decision_reason = '${CARD}';
  insert into timeline_events (transaction_id, type, at, detail)
  values ('paid', 'tried', ${THEN}, '${CARD}'), ('paid', 'tried', ${THEN}, '4000 0000 0002 4242');
  insert into audit_entries (action, target_type, target_id, reason, changes, audience, at)
  values ('installation.update', 'installation', 'visit', '${CARD}', '{"notes": {"before": "", "after": "${CARD}"}}', '{operations}', ${THEN});
  insert into admins (id, email, name, permissions) values ('twin', 'mailto:adm_stored@example.com', 'Twin', '{}');

  insert into fee_schedules values ('kept', 120, 20, 2, '{"percentBps": "${minutesAgo(20)}"}', ${THEN});
  insert into payment_links values ('link', 'kept', 100, 'GBP', 'Paper', null, null, ${THEN});
  ${job('deliver-command', { id: 'cmd_fees', type: 'fees.updated', data: fees }, 10)}
  ${job('deliver-command', { id: 'cmd_reply', type: 'message.sent', data: reply })}
  ${job('chase-payment-link', { linkId: 'link' })}
`;

describe.skipIf(!POSTGRES_URL)('what release 0.1.0 stored', async () => {
  const server = POSTGRES_URL && (await startConsole({ databaseUrl: await restoreRelease('0.1.0', STORED) }));
  const admin = POSTGRES_URL && (await server.signIn());
  const itemsAt = async (path) => (await admin.read(path)).items;
  const rowsOf = async (query) => (await query.execute(server.db)).rows;

  test('is searched by the new rules', async () => {
    expect(await itemsAt('/merchants?q=the+kreperie+noel+shop')).toMatchObject([
      { id: 'kept', match: { kind: 'partial', missing: ['the', 'shop'] } },
    ]);
  });

  test('holds no card number in any table, and the audit log is append-only again', async () => {
    const tables = await rowsOf(
      sql`select schemaname, tablename from pg_tables where schemaname in ('public', 'pgboss')`,
    );
    for (const { schemaname, tablename } of tables) {
      const holding = sql`select from ${sql.id(schemaname, tablename)} stored where stored::text ~ '4242 4242|0002 4242'`;
      expect(await rowsOf(holding), tablename).toEqual([]);
    }
    expect((await itemsAt('/conversations/kept/messages'))[0].body).toBe(
      `Card ${MASKED}, IMEI 490154203237518`,
    );
    expect(await itemsAt('/audit?targetId=visit')).toMatchObject([
      { reason: MASKED, changes: { notes: { after: MASKED } } },
    ]);
    expect(await itemsAt('/tiers')).toMatchObject([{ name: `Gold ${MASKED}` }]);
    await expect(rowsOf(sql`delete from audit_entries`)).rejects.toThrow('append-only');
  });

  test('has clean addresses and phone numbers', async () => {
    expect(await admin.read('/merchants/shut')).toMatchObject({
      email: 'a@shut.example',
      phone: '+442079460958',
    });
    expect((await admin.read('/leads/asked')).email).toBe('hello@fern.example');
  });

  test('bills no closed merchant, has one plan for each other, and no device seen in the future', async () => {
    expect(await admin.read('/metrics?period=today')).toMatchObject({ mrrMinor: 9900, devicesOnline: 0 });
    expect(await itemsAt('/renewals')).toMatchObject([{ id: 'kept' }]);
    expect(await itemsAt('/audit?targetId=shut')).toMatchObject([{ action: 'subscription.cancel' }]);
    expect((await admin.read('/merchants/kept')).planId).toBe('pro');
  });

  test('has its waiting commands listed, held against ingest, and delivered under their own ids', async () => {
    expect(
      (await itemsAt('/commands?state=waiting'))
        .map(({ type, targetType, targetId }) => `${type} ${targetType} ${targetId}`)
        .sort(),
    ).toEqual([
      'case.decided case alert',
      'fees.updated merchant kept',
      'message.sent conversation kept',
      'payment_link.create merchant kept',
    ]);
    expect(await itemsAt('/commands?stuck=true')).toMatchObject([{ id: 'cmd_fees', attempts: 9 }]);
    await server.ingest('fee-schedules', { ...fees, percentBps: 300, updatedAt: NOW });
    expect((await admin.read('/merchants/kept/fees')).percentBps).toBe(120);

    await server.runJobs();
    expect(await itemsAt('/commands?state=delivered')).toHaveLength(4);
    expect(server.platform.received('fees.updated')).toMatchObject([
      { webhookId: 'cmd_fees', data: { ...fees, changed: ['percentBps'] } },
    ]);
    expect((await itemsAt('/merchants/kept/payment-links'))[0].url).toBe('https://pay.example/link');
  });
});
