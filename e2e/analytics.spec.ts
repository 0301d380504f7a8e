import { button, choose, payments, saved } from './support/reports';
import { daysAgo, expect, TABLET, test, uniqueId, UPRIGHT_TABLET } from './support/test';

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
  await page.getByRole('radio', { name: '30 days' }).click();
  await choose(page, 'GBP', 'BWP');
  await button(page, 'Analytics').click();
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
  await expect(button(page, /^Total found: KWD.1\.025 from 2 payments/)).toBeVisible();
  await button(page, /^Île-de-France, France/).click();
  await expect(page).toHaveURL(/country=FR/);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Île-de-France' })).toBeVisible();
  await expect(countries).toHaveCount(1);

  await button(page, 'Share as CSV').click();
  const place = await saved(page, button(page, 'Figures by region'));
  expect(place.name).toMatch(/^geography-FR-Ile-de-France-KWD-[\d-]{10}-to-[\d-]{10}\.csv$/);
  expect(place.lines).toEqual([expect.stringMatching(/^France,Île-de-France,KWD,1\.005,15\.9,/)]);

  await button(page, 'Share as CSV').click();
  const { name, text, lines } = await saved(page, button(page, 'Every place in the table'));
  expect(name).toMatch(/^geography-matching-france-KWD-/);
  expect(text).toMatch(/^\ufeffCountry,/);
  expect(lines.map((line) => line.split(',').slice(0, 4).join())).toEqual([
    `France,"'=1+1",KWD,0.020`,
    'France,Île-de-France,KWD,1.005',
  ]);
});

test('shows five places at once on a phone and ten on a tablet, where each is one line', async ({
  page,
  backend,
  openApp,
}) => {
  const sale = { merchantId: (await backend.addMerchant()).id, currency: 'IDR', amountMinor: 25_000_000 };
  await backend.ingest('transactions', [
    ...['Bali', 'Aceh', 'Riau'].flatMap((region) => payments(100, { ...sale, country: 'GB', region })),
    ...'AT BE CH DE DK ES FI FR IE IT NL PT'
      .split(' ')
      .flatMap((country) => payments(1, { ...sale, country })),
    ...payments(1, { ...sale, region: 'Bali', createdAt: daysAgo(40) }),
  ]);
  await openApp('/analytics?currency=IDR');
  const places = button(page, /^(?!Total).*: IDR.* of the total/);
  await expect(places.nth(1)).toContainText('Aceh');
  await expect(places.nth(4)).toBeInViewport({ ratio: 1 });

  await page.setViewportSize(TABLET);
  await expect(places.nth(9)).toBeInViewport({ ratio: 1 });
  await places.nth(1).click();
  for (const size of [TABLET, UPRIGHT_TABLET]) {
    await page.setViewportSize(size);
    await expect(page.getByRole('heading', { name: 'Aceh' })).toBeVisible();
    await expect(button(page, 'Sort by Place')).toBeVisible();
    await expect(places.nth(9)).toBeInViewport({ ratio: 1 });
    await expect(places.first()).toHaveCSS('height', '44px');
  }
});

test('a long tail of regions is one row, which can be opened and searched', async ({
  page,
  backend,
  openApp,
}) => {
  const sale = { merchantId: (await backend.addMerchant()).id, currency: 'TOP', country: 'TO' };
  const villages = Array.from({ length: 20 }, (_, number) =>
    payments(2, { ...sale, region: `Village ${number}` }),
  );
  const hamlets = ['Upper Hamlet', 'Lower Hamlet', 'Farm'].map((region) => payments(1, { ...sale, region }));
  await backend.ingest('transactions', [...villages, ...hamlets].flat());
  await openApp('/analytics?currency=TOP');
  await expect(button(page, /^Total: TOP.430\.00/)).toBeVisible();

  await page.getByRole('searchbox').fill('hamlet');
  await expect(button(page, /^Tonga, 2 of 23 regions: TOP.20\.00/)).toBeVisible();
  await button(page, 'Clear search').click();

  await button(page, /^Other regions, Tonga, 3 regions: TOP.30\.00/).click();
  await page.getByRole('searchbox', { name: 'Find a region' }).fill('hamlet');
  await expect(page.getByRole('heading', { name: '2 regions' })).toBeVisible();
  await button(page, /^Upper Hamlet/).click();
  await expect(page.getByRole('heading', { name: '1 merchant' })).toBeVisible();
  await button(page, 'Back').click();

  await page.getByRole('tab', { name: 'Trend and merchants' }).click();
  await button(page, 'All payments').click();
  await expect(button(page, 'Remove Other regions')).toBeVisible();
  await expect(button(page, /TOP.10\.00/)).toHaveCount(3);
});

test('an old link or another name leads to the place that it counts in', async ({
  page,
  backend,
  openApp,
}) => {
  const sale = { merchantId: (await backend.addMerchant()).id, currency: 'FKP', region: 'Kent' };
  await backend.ingest('transactions', [
    ...payments(1, sale),
    ...payments(6, { ...sale, source: 'online', status: 'failed' }),
  ]);
  await openApp('/analytics?currency=FKP&q=kent&country=uk&region=Kent');
  await expect(page.getByRole('heading', { name: 'England' })).toBeVisible();
  await expect(page.getByText('“Kent” counts in England')).toBeVisible();
  await expect(button(page, /^Online: .*Low success rate, 0\.0%/)).toBeVisible();

  await button(page, 'Back').click();
  await button(page, /^England, United Kingdom/).click();
  await button(page, 'All payments').click();
  await button(page, /Succeeded/).click();
  await expect(page.getByText('Place as sent').locator('..')).toContainText('Kent');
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
  await choose(page, '30 days', '7 days');
  await expect(failure).toBeVisible();
  await expect(country).toBeHidden();

  await context.setOffline(false);
  await expect(country).toBeVisible();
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
    await expect(page.getByText(/^[\d,]+ merchants?$/)).toBeVisible();
    await button(page, 'Back').click();
  }

  await page.setViewportSize(TABLET);
  await button(page, plan.name).click();
  await button(page, merchant.tradingName).click();
  await expect(page.getByRole('tab', { name: 'Overview' })).toBeVisible();
  await expect(page.getByText('1 merchant', { exact: true })).toBeVisible();
});
