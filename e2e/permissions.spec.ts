import { query } from '../server/test/databases';
import { startPostgres } from '../server/test/postgres-cluster';
import { startCli } from '../server/test/program';
import { backendAt } from './support/backend';
import { daysAgo, expect, test as base } from './support/test';

// On PostgreSQL, which can be changed from outside while the server runs, as the command line does.
const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  databaseUrl: async ({}, use) => {
    const postgres = await startPostgres({ fsync: 'off' });
    await use(postgres.url);
    postgres.remove();
  },
  backend: async ({ databaseUrl }, use) => {
    const server = await startCli(['demo', '--empty', '--database-url', databaseUrl]);
    await use(backendAt(server.url));
    await server.stop();
  },
});

test('each withdrawn permission closes what it opened, with nobody touching the screen', async ({
  page,
  backend,
  databaseUrl,
  openApp,
}) => {
  test.slow();
  const { id: merchantId, tradingName } = await backend.addMerchant();
  const record = await backend.addCase({ merchantId, reasons: ['Structured deposits'] });
  const payment = await backend.addTransaction({ merchantId });
  const message = await backend.addMessage({ merchantId });
  const heading = (name) => page.getByRole('heading', { name });
  await openApp('/settings');

  for (const [permission, path, shown] of [
    ['compliance', `/compliance/${record.id}`, page.getByText('Structured deposits')],
    ['payments.refund', `/transactions/${payment.id}`, page.getByRole('button', { name: /^Refund/ })],
    ['support', `/inbox/${merchantId}`, page.getByText(message.body)],
    ['dashboard', '/analytics', heading('Analytics')],
    ['growth', '/leads', heading('Leads')],
    ['merchants', `/merchants/${merchantId}`, heading(tradingName)],
    ['operations', '/technicians', heading('Technicians')],
  ]) {
    await test.step(permission, async () => {
      await page.goto(path, { waitUntil: 'networkidle' });
      await expect(shown.first()).toBeVisible();
      await query(databaseUrl, `update admins set permissions = array_remove(permissions, '${permission}')`);
      await expect(shown).toHaveCount(0);
    });
  }
});

test('each line of a merchant’s Overview follows its record’s permission', async ({
  page,
  backend,
  databaseUrl,
  openApp,
}) => {
  test.slow();
  const { id: merchantId } = await backend.addMerchant();
  await backend.addCase({ merchantId, kind: 'aml' });
  await backend.addMessage({ merchantId });
  await backend.ingest('devices', { merchantId, serial: 'SN1', online: false, lastSeenAt: daysAgo(1) });
  await openApp(`/merchants/${merchantId}`);
  const guarded = page.getByText(/AML|Chat awaits|device offline|Couldn’t check/);
  await expect(guarded).toHaveCount(3);

  await query(databaseUrl, `update admins set permissions = '{merchants}'`);
  await expect(guarded).toHaveCount(0);
  await expect(page.getByText('Payments aren’t set up')).toBeVisible();
  await expect(guarded).toHaveCount(0);
});
