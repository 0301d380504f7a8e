import { daysAgo, expect, TABLET, test, uniqueId } from './support/test';

test.use({ database: 'empty', viewport: TABLET });

test('an outage reaches Home by itself, and leads to the failed payments and why they failed', async ({
  page,
  backend,
  openApp,
}) => {
  const { id: merchantId } = await backend.addMerchant();
  const send = (count, fields) =>
    backend.ingest(
      'transactions',
      ...Array.from({ length: count }, () => ({
        id: uniqueId('txn'),
        merchantId,
        source: 'online',
        amountMinor: 1000,
        currency: 'GBP',
        country: 'GB',
        region: 'Wales',
        status: 'succeeded',
        createdAt: daysAgo(3.5),
        ...fields,
      })),
    );
  await Promise.all([send(100), send(100, { region: 'England' }), send(100, { source: 'pos' })]);
  await send(1, { status: 'failed' });
  await openApp('/home');
  await expect(page.getByText('All clear')).toBeVisible();

  await send(20, { status: 'failed', declineCode: 'insufficient_funds', createdAt: daysAgo(0) });
  await page.getByRole('button', { name: /^Open alerts, 1 waiting/ }).click({ timeout: 60_000 });
  const row = page.getByRole('button', { name: /^Online payments in Wales: 0% succeed, usually 99%/ });
  await row.click();
  await expect(page.getByText('Insufficient funds in the account20')).toBeVisible();
  await expect(row).toBeVisible();

  await page.getByRole('button', { name: 'Open the failed payments' }).click();
  await expect(page.getByRole('button', { name: /Insufficient funds/ }).first()).toBeVisible();
  await expect(page.getByText(/^20 payments/)).toBeVisible();
});
