import { daysAgo, expect, test, uniqueId } from './support/test';

const tile = (page, label) => page.getByRole('group').filter({ hasText: label });

test.describe('on a database of its own', () => {
  test.use({ database: 'empty' });

  test('an open case does not read as all clear after a restart with no server', async ({
    page,
    backend,
    openApp,
  }) => {
    const { id: merchantId } = await backend.addMerchant();
    await backend.addCase({ merchantId, kind: 'aml', riskTier: 'high', score: 91 });
    await openApp('/home');
    await expect(page.getByText('High-risk AML')).toBeVisible();
    await expect.poll(() => page.evaluate(() => Object.values(localStorage).join())).toContain('["/actions"');

    await page.route('**/api/**', (route) => route.abort());
    await page.reload();
    await expect(page.getByText('Can’t check the queues')).toBeVisible();
    await expect(page.getByText('All clear')).toBeHidden();
  });

  test('Acceptance 2: choosing 30 days reloads every tile with 30-day values', async ({
    page,
    backend,
    openApp,
  }) => {
    const [busy, quiet] = [await backend.addMerchant(), await backend.addMerchant()];
    await backend.addTransaction({ merchantId: busy.id, amountMinor: 1250 });
    await backend.addTransaction({ merchantId: quiet.id, amountMinor: 120_000, createdAt: daysAgo(10) });
    await backend.addTransaction({ merchantId: quiet.id, status: 'failed', createdAt: daysAgo(12) });
    await backend.addTransaction({ merchantId: quiet.id, amountMinor: 60_625, createdAt: daysAgo(40) });
    await backend.addTransaction({
      merchantId: busy.id,
      amountMinor: 700,
      currency: 'JPY',
      createdAt: daysAgo(3),
    });

    await openApp('/');
    await expect(page.getByText('£12.50').first()).toBeVisible();
    await expect(tile(page, 'Success rate')).toContainText('100.0%');
    await expect(tile(page, 'Active merchants')).toContainText('1');

    await page.getByRole('radio', { name: '30 days' }).click();
    await expect(page.getByText('Revenue · 30 days')).toBeVisible();
    await expect(page.getByText('£1,212.50').first()).toBeVisible();
    await expect(page.getByText('vs £606.25 in the 30 days before')).toBeVisible();
    await expect(tile(page, 'Transactions').getByText('2', { exact: true })).toBeVisible();
    await expect(tile(page, 'Transactions').getByLabel('Up 100.0%')).toBeVisible();
    await expect(tile(page, 'Success rate')).toContainText('66.7%');
    await expect(tile(page, 'Active merchants')).toContainText('2');

    await page.getByRole('button', { name: 'GBP' }).click();
    await page.getByRole('radio', { name: 'JPY' }).click();
    await expect(page.getByText('¥700').first()).toBeVisible();
    await expect(page).toHaveURL(/period=30d&currency=JPY/);
    await expect(page.getByRole('img', { name: /^Volume trend. Highest: .*¥700/ })).toBeVisible();
    await expect(page.getByRole('img', { name: /^Success trend. Lowest: 100.0%/ })).toBeVisible();

    for (const [label, address] of [
      ['Transactions', /transactions\?.*status=succeeded/],
      ['Success rate', /transactions\?period=30d&currency=JPY&status=failed/],
      ['Active merchants', /earnings\?period=30d&currency=JPY/],
      ['Devices online', /devices\?online=true/],
      ['Monthly recurring revenue', /renewals$/],
      ['Last payment', /transactions$/],
    ]) {
      await tile(page, label).click();
      await expect(page).toHaveURL(address);
      await page.goBack();
    }
  });
});

test('a phone shows the urgent queues and the revenue at once, and the rest on a tap', async ({
  page,
  backend,
  openApp,
}) => {
  const { id: merchantId } = await backend.addMerchant();
  await backend.addCase({ merchantId, kind: 'aml', riskTier: 'high', score: 90 });
  await backend.addCase({ merchantId });
  await backend.addMessage({ merchantId });
  await backend.ingest('leads', {
    id: uniqueId('lead'),
    source: 'demo',
    name: 'Ada',
    email: 'ada@example.com',
    status: 'new',
  });
  await openApp('/home');

  const queues = page.getByRole('button', { name: /waiting, priority/ });
  await expect(queues).toHaveCount(3);
  await expect(queues.first()).toContainText('High-risk AML');
  for (const part of [queues.last(), page.getByText(/by this time yesterday/)])
    await expect(part).toBeInViewport();

  await page.getByRole('button', { name: /^Show all/ }).click();
  await expect(queues.last()).toContainText('New leads');
});

test('Home refreshes itself every 30 seconds', async ({ page, backend, openApp }) => {
  const merchant = await backend.addMerchant();
  await page.clock.install();
  await openApp('/home?currency=KWD');
  await expect(page.getByText('Revenue · Today')).toBeVisible();

  await backend.addTransaction({ merchantId: merchant.id, amountMinor: 1005, currency: 'KWD' });
  await page.clock.fastForward(30_000);
  await expect(page.getByText('KWD 1.005').first()).toBeVisible();
});

test('offline, Home shows its last figures with their time, and recovers with no tap', async ({
  page,
  context,
  openApp,
}) => {
  await openApp('/home');
  await expect(page.getByText('Revenue · Today')).toBeVisible();

  await context.setOffline(true);
  await expect(page.getByText(/Offline.*as of \d\d:\d\d/)).toBeVisible();
  await expect(page.getByText('Revenue · Today')).toBeVisible();

  await page.getByRole('radio', { name: '12 months' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await expect(page.getByText(/^Revenue/)).toBeHidden();

  await context.setOffline(false);
  await expect(page.getByText('Revenue · 12 months')).toBeVisible();
  await expect(page.getByText(/as of/)).toBeHidden();
});
