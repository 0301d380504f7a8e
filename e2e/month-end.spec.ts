import { button, choose, payments, saved } from './support/reports';
import { expect, TABLET, test, uniqueId } from './support/test';

const MARCH = 'firstDay=2025-03-01&lastDay=2025-03-31';

test('a chosen range is compared, and follows a place down to its payments and its file', async ({
  page,
  backend,
  openApp,
}) => {
  const merchant = await backend.addMerchant();
  const sale = { merchantId: merchant.id, currency: 'GIP', region: 'Wales' };
  await backend.ingest('transactions', [
    ...payments(3, { ...sale, createdAt: '2025-03-31T22:30:00Z' }),
    // Already April in London.
    ...payments(1, { ...sale, createdAt: '2025-03-31T23:30:00Z' }),
    ...payments(2, { ...sale, createdAt: '2025-02-01T12:00:00Z' }),
    ...payments(6, { ...sale, createdAt: '2024-03-15T12:00:00Z' }),
  ]);
  await openApp('/analytics?currency=GIP');
  await choose(page, '30 days', 'Choose dates');
  await page.getByLabel('First day').fill('2021-03-01');
  await page.getByLabel('Last day').fill('2025-03-31');
  await button(page, 'Show').click();
  await expect(page.getByText('A range can be at most 1096 days')).toBeVisible();
  await page.getByLabel('First day').fill('2025-03-01');
  await button(page, 'Show').click();

  await expect(page.getByText('March 2025, compared with February 2025')).toBeVisible();
  await expect(button(page, /^Wales.*GIP.30\.00.*Up 50\.0%/)).toBeVisible();
  await choose(page, 'vs previous', 'The year before');
  await button(page, /^Wales.*GIP.30\.00.*Down 50\.0%/).click();
  await expect(page.getByText(/vs GIP.60\.00 a year before/)).toBeVisible();

  await button(page, 'Share as CSV').click();
  expect(await saved(page, button(page, 'Every merchant'))).toMatchObject({
    name: 'place-merchants-GB-Wales-GIP-2025-03-01-to-2025-03-31.csv',
    lines: [expect.stringContaining(`${merchant.tradingName},GIP,30.00,`)],
  });
  await button(page, merchant.tradingName).click();
  await expect(page).toHaveURL(new RegExp(`/transactions.*${MARCH}`));
  await expect(button(page, /GIP.10\.00/)).toHaveCount(3);
});

test('earnings count a late refund in its own month, and total and export what a search finds', async ({
  page,
  backend,
  openApp,
}) => {
  const [baker, florist] = [
    await backend.addMerchant(),
    await backend.addMerchant({ tradingName: 'Zinnia Flowers' }),
  ];
  const sale = { merchantId: baker.id, currency: 'MUR', createdAt: '2025-03-10T12:00:00Z' };
  const [earlier] = payments(1, { ...sale, merchantId: florist.id, createdAt: '2025-02-10T12:00:00Z' });
  await backend.ingest('transactions', [
    ...payments(2, { ...sale, isvFeeMinor: 4 }),
    ...payments(1, sale),
    earlier,
  ]);
  const refund = {
    transactionId: earlier.id,
    amountMinor: 700,
    status: 'succeeded',
    createdAt: sale.createdAt,
  };
  await backend.ingest('refunds', { id: uniqueId('ref'), ...refund });

  await page.setViewportSize(TABLET);
  await openApp(`/earnings?currency=MUR&${MARCH}`);
  await expect(page.getByRole('heading', { name: '2 merchants' })).toBeVisible();
  await expect(page.getByText(/^1 payment came with no ISV fee/)).toBeVisible();
  await button(page, /0\.08 earned/).click();
  await expect(button(page, /MUR.10\.00.*Succeeded/)).toHaveCount(3);
  await button(page, /Zinnia Flowers.*7\.00 refunded/).click();
  await expect(page.getByRole('heading', { name: 'Refunds' })).toBeVisible();
  await expect(button(page, /Zinnia Flowers.*MUR.7\.00/)).toHaveCount(2);

  await page.getByRole('searchbox', { name: 'Find a merchant' }).fill('zinnia');
  await expect(page.getByText(/here they exceed the volume/)).toBeVisible();
  expect(await saved(page, button(page, 'Share as CSV').first())).toMatchObject({
    name: 'earnings-searched-MUR-2025-03-01-to-2025-03-31.csv',
    lines: [expect.stringContaining('Zinnia Flowers,MUR,0.00,7.00,')],
  });
});

test('the dates and currency go from screen to screen, and Home keeps to its own periods', async ({
  page,
  openApp,
}) => {
  const goTo = (name) => page.getByRole('navigation').getByText(name, { exact: true }).click();
  await page.setViewportSize(TABLET);
  await openApp('/home?currency=SHP');
  await goTo('Analytics');
  await expect(page).toHaveURL(/\/analytics\?period=today&currency=SHP$/);
  await choose(page, 'Today', '7 days');
  await choose(page, '7 days', 'Last month');

  await goTo('Home');
  await expect(page.getByText('Revenue · 7 days')).toBeVisible();
  await goTo('Earnings');
  await expect(button(page, 'Last month')).toBeVisible();
  await expect(page.getByText('No SHP payments in this period')).toBeVisible();
});
