import { staffAt } from './support/records';
import { daysAgo, expect, TABLET, test, uniqueId } from './support/test';

test('an open queue shows a case as it arrives', async ({ page, backend, openApp }) => {
  const { id: merchantId, tradingName } = await backend.addMerchant();
  const read = page.waitForResponse(/api\/compliance\?/);
  await openApp('/compliance?kind=aml');
  await read;
  await backend.addCase({ merchantId, kind: 'aml', riskTier: 'high', score: 100 });
  await expect(staffAt(page).row(tradingName)).toBeVisible();
});

test('a payment’s row and detail follow the platform together', async ({ page, backend, openApp }) => {
  const { id: merchantId, tradingName } = await backend.addMerchant();
  const payment = await backend.addTransaction({ merchantId, status: 'pending' });
  await page.setViewportSize(TABLET);
  await openApp(`/transactions/${payment.id}?merchantId=${merchantId}`);
  const listed = staffAt(page).row(tradingName).filter({ hasText: '£50.00' }).first();
  await expect(listed).toContainText('Pending');

  await backend.ingest('transactions', { ...payment, status: 'succeeded' });
  await expect(listed).toContainText('Succeeded');
  await expect(page.getByText('Pending', { exact: true })).toHaveCount(0);
});

test('Publish stops naming a blocker that has gone', async ({ page, backend, openApp }) => {
  const { button, sheet, submit } = staffAt(page);
  const { id: merchantId } = await backend.addMerchant({ status: 'registered' });
  const admin = await openApp(`/merchants/${merchantId}`);
  await button('Publish').click();
  await expect(sheet).toContainText('Charges must be enabled');

  await backend.ingest('payment-setups', {
    merchantId,
    processorAccountId: uniqueId('acct'),
    payoutsEnabled: true,
    chargesEnabled: true,
  });
  await expect(sheet).not.toContainText('Charges must be enabled');
  await button('Continue', sheet).click();
  await submit('Publish');
  expect(await admin.get(`/merchants/${merchantId}`)).toMatchObject({ published: true });
});

test('with the socket silent, Back reads the list again', async ({ page, openApp }) => {
  const { button, row } = staffAt(page);
  await page.routeWebSocket('**/api/ws', () => undefined);
  const region = uniqueId('region');
  const admin = await openApp('/');
  await admin.post('/technicians', { name: 'Sam', region });
  await page.goto(`/technicians?q=${region}`);
  await row('Sam').click();
  await admin.post('/technicians', { name: 'Kim', region });
  await button('Back').click();
  await expect(row('Kim')).toBeVisible();
});

test('a new row moves nothing in a scrolled list, which offers the way up', async ({
  page,
  backend,
  openApp,
}) => {
  const { button, row } = staffAt(page);
  const { id: merchantId } = await backend.addMerchant();
  for (let n = 10; n < 30; n++)
    await backend.addTransaction({ merchantId, amountMinor: n * 100, createdAt: daysAgo(n / 10_000) });
  await openApp(`/transactions?merchantId=${merchantId}`);
  await row('£10.00').hover();
  await page.mouse.wheel(0, 600);
  await row('£20.00').hover();
  const before = await row('£20.00').boundingBox();

  await backend.addTransaction({ merchantId, amountMinor: 7700 });
  await expect(button('New above')).toBeVisible();
  expect(await row('£20.00').boundingBox()).toEqual(before);
  await button('New above').click();
  await expect(row('£77.00')).toBeInViewport();
  await expect(button('New above')).toHaveCount(0);
});
