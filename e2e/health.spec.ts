import { expect, test } from './support/test';

test('health shows five checks with the platform’s report, and none as up once they are old', async ({
  page,
  backend,
  openApp,
}) => {
  await backend.ingest('health-reports', {
    component: 'email',
    status: 'degraded',
    note: 'Bounces are rising',
  });
  await page.clock.install();
  await openApp('/');
  await page.getByRole('button', { name: 'Platform health' }).click();

  const rows = page.getByRole('listitem');
  await expect(rows).toContainText(['API', 'Payments', 'Email', 'Realtime', 'Background jobs']);
  await expect(rows.nth(2)).toContainText(/Degraded.*Bounces are rising/);
  await expect(rows.nth(4).getByText('Up', { exact: true })).toBeVisible();

  await page.route('**/api/**', (route) => route.abort());
  await page.clock.fastForward('05:00');
  await expect(rows.nth(4)).toContainText('Unknown');
  await expect(page.getByText('Up', { exact: true })).toHaveCount(0);
  await backend.ingest('health-reports', { component: 'email', status: 'up' });
});
