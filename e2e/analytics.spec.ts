import { readFile } from 'node:fs/promises';
import { daysAgo, expect, TABLET, test, uniqueId } from './support/test';

// The server is shared, so each test keeps to a currency that no other uses.
function payments(count, fields) {
  const usual = {
    source: 'pos',
    amountMinor: 1000,
    status: 'succeeded',
    country: 'GB',
    createdAt: daysAgo(1),
  };
  return Array.from({ length: count }, () => ({ id: uniqueId('txn'), ...usual, ...fields }));
}
const button = (page, name) => page.getByRole('button', { name });

test('follows a fall in success from Home down to a failed payment, and back', async ({
  page,
  backend,
  openApp,
}) => {
  const merchant = await backend.addMerchant();
  const scotland = { merchantId: merchant.id, currency: 'BWP', region: 'Scotland' };
  await backend.ingest('transactions', [
    ...payments(30, { ...scotland, createdAt: daysAgo(40) }),
    ...payments(29, scotland),
    ...payments(1, { ...scotland, source: 'online' }),
    ...payments(20, { ...scotland, status: 'failed', amountMinor: 777 }),
  ]);
  await openApp('/home');
  await button(page, 'Analytics').click();
  await button(page, 'GBP').click();
  await page.getByRole('radio', { name: 'BWP' }).click();
  await expect(page.getByText(/compared with .* \(Europe\/London\)/)).toBeVisible();

  await button(page, /Scotland, United Kingdom.*Success 60\.0%, down 40\.0 points/).click();
  await expect(page.getByRole('img', { name: /Failed payments trend\. Highest: 20/ })).toBeVisible();
  await button(page, /^POS: .*290\.00 from 29 payments/).click();
  await button(page, new RegExp(`${merchant.tradingName}.*29 payments · 20 failed`)).click();
  await expect(page).toHaveURL(/\/transactions\?/);
  expect(Object.fromEntries(new URL(page.url()).searchParams)).toEqual({
    ...scotland,
    country: 'GB',
    period: '30d',
    source: 'pos',
    status: 'failed',
  });
  await button(page, /7\.77/).first().click();
  await expect(page).toHaveURL(/\/transactions\/txn_/);

  for (const url of [/\/transactions\?/, /region=Scotland/, /\/analytics\?currency=BWP$/]) {
    await button(page, 'Back').click();
    await expect(page).toHaveURL(url);
  }
});

test('sorts, finds and downloads the view, with a place beside it on a tablet', async ({
  page,
  backend,
  openApp,
}) => {
  const sale = { merchantId: (await backend.addMerchant({ country: 'IE' })).id, currency: 'KWD' };
  await backend.ingest('transactions', [
    ...payments(1, { ...sale, country: 'FR', region: 'Île-de-France', amountMinor: 1005 }),
    ...payments(1, { ...sale, country: 'FR', region: '=1+1', amountMinor: 20 }),
    ...payments(1, { ...sale, country: 'NA', amountMinor: 5000 }),
    ...payments(1, { ...sale, country: null, amountMinor: 300 }),
  ]);
  await page.setViewportSize(TABLET);
  await openApp('/analytics?currency=KWD');
  const countries = button(page, /^(France|Namibia|Unknown): /);
  await expect(countries).toHaveText([/Namibia.*5\.000.*New/, /France/, /Unknown/]);
  await expect(button(page, /^Total: KWD.6\.325 from 4 payments/)).toBeInViewport();
  await button(page, 'Sort by Place').click();
  await expect(countries).toHaveText([/France/, /Namibia/, /Unknown/]);

  await page.getByRole('searchbox').fill('france');
  await expect(countries).toHaveCount(1);
  await button(page, /^Île-de-France, France/).click();
  await expect(page).toHaveURL(/country=FR/);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Île-de-France' })).toBeVisible();
  await expect(countries).toHaveCount(1);

  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Share as CSV').click()]);
  const bytes = await readFile(await download.path());
  expect(download.suggestedFilename()).toMatch(/^geography-30d-KWD-[\d-]{10}\.csv$/);
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  const lines = bytes.toString().split('\r\n').slice(1);
  expect(lines.map((line) => line.split(',').slice(0, 4).join())).toEqual([
    `France,"'=1+1",KWD,0.020`,
    'France,Île-de-France,KWD,1.005',
  ]);
});

test('a tablet keeps every figure on one line, and moves the columns that do not fit into the opened row', async ({
  page,
  backend,
  openApp,
}) => {
  const sale = { merchantId: (await backend.addMerchant()).id, currency: 'IDR', country: 'ID' };
  await backend.ingest('transactions', [
    ...payments(400, { ...sale, amountMinor: 25_000_000 }),
    ...payments(1, { ...sale, amountMinor: 25_000_000, createdAt: daysAgo(40) }),
  ]);
  await page.setViewportSize(TABLET);
  await openApp('/analytics?currency=IDR&open=ID');
  const figures = button(page, /^Indonesia: /).getByText(/\d/);
  const lineHeight = 20;
  const tallest = () => figures.evaluateAll((cells) => Math.max(...cells.map((cell) => cell.offsetHeight)));
  await expect(figures).toHaveCount(7);
  expect(await tallest()).toBeLessThanOrEqual(lineHeight);

  await page.setViewportSize({ width: 768, height: 1024 });
  await expect(button(page, 'Sort by Average')).toBeHidden();
  expect(await tallest()).toBeLessThanOrEqual(lineHeight);
  await expect(page.getByText(/^IDR.250,000\.00$/)).toBeVisible();
});

test('a failed or offline read is never shown as no payments', async ({
  page,
  context,
  backend,
  openApp,
}) => {
  const sale = { merchantId: (await backend.addMerchant()).id, currency: 'NAD' };
  await backend.ingest('transactions', payments(2, sale));
  const country = button(page, /^United Kingdom: NAD.20\.00/);
  const failure = page.getByText('Couldn’t load this');

  await page.route('**/api/analytics/geo?*', (route) => route.fulfill({ status: 500 }));
  await openApp('/analytics?currency=NAD');
  await expect(failure).toBeVisible();
  await expect(button(page, /^Total/)).toBeHidden();
  await expect(button(page, 'Share as CSV')).toBeDisabled();

  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expect(country).toBeInViewport();

  await context.setOffline(true);
  await expect(page.getByText(/Offline.*as of \d\d:\d\d/)).toBeVisible();
  await expect(country).toBeVisible();
  await page.getByRole('radio', { name: '7 days' }).click();
  await expect(failure).toBeVisible();
  await expect(country).toBeHidden();

  await context.setOffline(false);
  await expect(country).toBeVisible();
});

test('earnings list each merchant, and count the payments that had no fee', async ({
  page,
  backend,
  openApp,
}) => {
  const merchant = await backend.addMerchant();
  const sale = { merchantId: merchant.id, currency: 'MUR' };
  await openApp('/earnings?currency=MUR');
  await expect(page.getByText('No MUR payments in this period')).toBeVisible();

  await backend.ingest('transactions', [...payments(2, { ...sale, isvFeeMinor: 4 }), ...payments(1, sale)]);
  await page.getByRole('radio', { name: '7 days' }).click();
  await expect(page.getByText('on MUR 30.00 from 3 payments')).toBeVisible();
  await expect(page.getByText(/^1 payment came with no ISV fee/)).toBeVisible();
  await button(page, /0\.08 earned/).click();
  await expect(page).toHaveURL(new RegExp(`/transactions.*merchantId=${merchant.id}&period=7d`));
});

test('a stage, a plan and a health state each open their merchants', async ({ page, backend, openApp }) => {
  const plan = {
    id: uniqueId('plan'),
    name: uniqueId('Plan'),
    priceMinor: 900,
    interval: 'month',
    active: true,
  };
  await backend.ingest('plans', plan);
  const merchant = await backend.addMerchant({ planId: plan.id });
  await openApp('/analytics?tab=merchants');

  for (const name of [/^Approved: /, `${plan.name}: 1 merchant`, /^Inactive: /]) {
    await button(page, name).click();
    await expect(button(page, merchant.tradingName)).toContainText('Has never taken a payment');
    await button(page, 'Back').click();
  }
});
