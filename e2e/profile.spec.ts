import { daysAgo, expect, test, uniqueId } from './support/test';

const button = (scope, name) => scope.getByRole('button', { name, exact: true });
const tab = (page, name) => page.getByRole('tab', { name, exact: true });
const field = (page, name) => page.getByRole('dialog').getByRole('textbox', { name, exact: true });

async function choose(page, label, option) {
  await page.getByRole('button', { name: new RegExp(`^${label}`) }).click();
  const radio = page.getByRole('radio', { name: option });
  await radio.click();
  await expect(radio).toBeHidden();
}

async function addPlan(backend, priceMinor = 4900) {
  const id = uniqueId('plan');
  await backend.ingest('plans', { id, name: id, priceMinor, interval: 'month', active: true });
  return id;
}

test('the overview shows the step reached and recent volume, and leads to the payments', async ({
  page,
  backend,
  openApp,
}) => {
  const { id } = await backend.addMerchant({ status: 'registered', registrationStep: 2 });
  await backend.addTransaction({ merchantId: id, amountMinor: 1250 });
  await backend.addTransaction({ merchantId: id, amountMinor: 900, currency: 'JPY' });
  await openApp(`/merchants/${id}`);

  await expect(page.getByRole('img', { name: 'Step 3 of 5: KYC' })).toBeVisible();
  await expect(page.getByRole('link', { name: '£12.50' })).toBeVisible();
  await expect(page.getByRole('link', { name: '¥900' })).toBeVisible();
  await button(page, 'All transactions').click();
  await expect(page).toHaveURL(new RegExp(`/transactions.*merchantId=${id}`));
});

test('each tab says what it lacks, then shows what the platform sends', async ({
  page,
  backend,
  openApp,
}) => {
  const { id: merchantId } = await backend.addMerchant();
  const admin = await openApp(`/merchants/${merchantId}`);
  const tabs = {
    'Payments setup': ['Payments aren’t set up', 'acct_harbour'],
    Team: ['No team members', 'Priya Shah'],
    Bank: ['No bank account', '••••6819'],
    Features: ['No features yet', 'Gift cards'],
  };
  for (const [name, [empty]] of Object.entries(tabs)) {
    await tab(page, name).click();
    await expect(page.getByText(empty)).toBeVisible();
  }

  await backend.ingest('payment-setups', {
    merchantId,
    processorAccountId: 'acct_harbour',
    chargesEnabled: true,
    payoutsEnabled: false,
  });
  await backend.ingest('team-members', {
    id: uniqueId('tm'),
    merchantId,
    name: 'Priya Shah',
    email: 'priya@example.com',
    role: 'owner',
  });
  await backend.ingest('bank-accounts', {
    merchantId,
    holderName: 'Harbour Ltd',
    maskedNumber: '31926819',
    sortOrRouting: '60-16-13',
    verified: true,
  });
  await backend.ingest('feature-flags', { merchantId, key: 'gift_cards', enabled: false });
  await page.reload();
  for (const [name, [, shown]] of Object.entries(tabs)) {
    await tab(page, name).click();
    await expect(page.getByText(shown)).toBeVisible();
  }

  await page.getByRole('switch', { name: 'Gift cards' }).click();
  await expect
    .poll(() => admin.get(`/merchants/${merchantId}/features`))
    .toMatchObject({ items: [{ enabled: true }] });
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('gift_cards');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('60-16-13');
});

test('fees are typed as people type them, and a clash with another edit is told', async ({
  page,
  backend,
  openApp,
}) => {
  const { id } = await backend.addMerchant();
  const admin = await openApp(`/merchants/${id}?tab=fees`);
  await button(page, 'Set fees').click();
  await field(page, 'Percentage').fill('1.755');
  await button(page, 'Save').click();
  await expect(page.getByText('Use at most two decimal places')).toBeVisible();

  await field(page, 'Percentage').fill('1,75 %');
  await field(page, 'Fixed amount').fill('£0.20');
  await admin.put(`/merchants/${id}/fees`, { percentBps: 100, fixedMinor: 20, version: null });
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('Percent: None → 1.00%');
  await button(page, 'Save').click();
  await expect(page.getByText('1.75%')).toBeVisible();

  await tab(page, 'History').click();
  await expect(page.getByRole('listitem').first()).toContainText(/Fees .*1\.00%.*1\.75%/);
});

test('a subscription is changed and then cancelled', async ({ page, backend, openApp }) => {
  const [planId, dearer] = [await addPlan(backend), await addPlan(backend, 9000)];
  const [addOn, coupon, expired] = ['addon', 'HALF', 'OLD'].map(uniqueId);
  const { id } = await backend.addMerchant({ planId });
  await backend.ingest('add-ons', { id: addOn, name: addOn, priceMinor: 1000 });
  await backend.ingest('coupons', [
    { id: coupon, code: coupon, percentOff: 50 },
    { id: expired, code: expired, percentOff: 90, expiresAt: daysAgo(1) },
  ]);
  await backend.ingest('subscriptions', { merchantId: id, planId, status: 'active', renewsAt: daysAgo(-9) });
  await openApp(`/merchants/${id}?tab=subscription`);

  await button(page, 'Change subscription').click();
  await choose(page, 'Plan', dearer);
  await page.getByRole('switch', { name: addOn }).click();
  await page.getByRole('button', { name: /^Coupon/ }).click();
  await expect(page.getByRole('radio', { name: coupon })).toBeVisible();
  await expect(page.getByRole('radio', { name: expired })).toBeHidden();
  await page.getByRole('radio', { name: coupon }).click();
  await button(page, 'Save').click();
  await expect(page.getByText('£50.00 a month')).toBeVisible();

  await button(page, 'Cancel subscription').click();
  await button(page, 'End it').click();
  await expect(page.getByText('Cancelled', { exact: true })).toBeVisible();
  await expect(button(page, 'Change subscription')).toBeHidden();
});

test('a payment link is made, mailed, and opens a page that shows what was asked for', async ({
  page,
  backend,
  openApp,
}) => {
  const { id } = await backend.addMerchant();
  await openApp(`/merchants/${id}?tab=history`);
  await button(page, 'More actions').click();
  await page.getByRole('button', { name: /^Send payment link/ }).click();
  await field(page, 'Amount').fill('0');
  await field(page, 'Description').fill('Reader <b>and</b> stand');
  await button(page, 'Send').click();
  await expect(page.getByText('Must be more than zero')).toBeVisible();

  await field(page, 'Amount').fill('1,250.50');
  await button(page, 'Send').click();
  const url = await page.getByRole('dialog').getByRole('link').innerText();
  await button(page, 'Close').click();
  await page.getByRole('button', { name: /Payment request for £1,250.50.*Kept/ }).click();
  await expect(page.getByRole('dialog')).toContainText(url);

  await page.goto(url);
  await expect(page.getByRole('heading')).toHaveText('£1,250.50');
  await expect(page.getByText('Reader <b>and</b> stand')).toBeVisible();
});

test('a stalled registration is reached from Home and sent the subscription email', async ({
  page,
  backend,
  openApp,
}) => {
  const planId = await addPlan(backend);
  const merchant = await backend.addMerchant({
    status: 'registered',
    registrationStep: 1,
    updatedAt: daysAgo(8),
  });
  await openApp('/');
  const queue = page.getByRole('button', { name: /^Failed memberships/ });
  // Other tests on this server may have filled more urgent queues, which fold this one away.
  const showAll = page.getByRole('button', { name: /^Show all/ });
  await expect(queue.or(showAll)).toBeVisible();
  if (await showAll.isVisible()) await showAll.click();
  await queue.click();

  const card = page.getByRole('group', { name: merchant.tradingName });
  await expect(card).toContainText('Step 2 of 5: Details');
  await card.getByRole('button', { name: /^Send subscription email/ }).click();
  await button(page, 'Send').click();
  await expect(page.getByText('Choose a plan')).toBeVisible();
  await choose(page, 'Plan', planId);
  await button(page, 'Send').click();
  await expect(card).toContainText('Emailed');
});
