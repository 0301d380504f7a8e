import { daysAgo, DEMO_CODE, expect, test as base, uniqueId } from './support/test';

const test = base.extend({
  /** A succeeded payment of £50.00. */
  payment: async ({ backend }, use) => {
    const { id: merchantId, tradingName } = await backend.addMerchant();
    await use({ ...(await backend.addTransaction({ merchantId })), merchantName: tradingName });
  },
});

const button = (scope, name) => scope.getByRole('button', { name, exact: true });
const sheet = (page) => page.getByRole('dialog');
const amountField = (page) => sheet(page).getByRole('textbox', { name: 'Amount' });
const codeField = (page) => sheet(page).getByLabel('6-digit code');
const REFUND_CALLS = /\/api\/transactions\/[^/]+\/refunds/;

async function refund(page, amount, reason = '') {
  await button(page, 'Refund').click();
  await amountField(page).fill(amount);
  await sheet(page).getByRole('textbox', { name: 'Reason' }).fill(reason);
  await sheet(page)
    .getByRole('button', { name: /^Refund/ })
    .click();
}

/** The idempotency key of every refund that the page sends from now on. */
function watchKeys(page) {
  const keys = [];
  page.on('request', (request) => {
    const key = request.headers()['idempotency-key'];
    if (key) keys.push(key);
  });
  return keys;
}

const refundsOf = async (admin, { id }) => (await admin.get(`/transactions/${id}`)).refunds;

test('Acceptance 5: refunding 20.00 of 50.00 with fresh MFA leaves it partially refunded, on the timeline and audited', async ({
  page,
  payment,
  openApp,
}) => {
  const admin = await openApp(`/transactions/${payment.id}`);
  await admin.ageMfa();
  const keys = watchKeys(page);
  await refund(page, '20.00', 'One item returned');

  await codeField(page).fill('000000');
  await expect(sheet(page).getByRole('alert')).toContainText(/code/i);
  expect(await refundsOf(admin, payment)).toEqual([]);

  // The wrong code signed nobody out.
  await codeField(page).fill(DEMO_CODE);
  await expect(sheet(page)).toContainText('Refund went through');
  await button(page, 'Done').click();

  await expect(page.getByText('Partially refunded')).toBeVisible();
  await expect(page.getByRole('listitem').filter({ hasText: 'Refund succeeded' })).toContainText('£20.00');
  expect((await admin.get(`/audit?targetId=${payment.id}`)).items).toMatchObject([
    { action: 'refund.create', reason: 'One item returned', details: { amountMinor: 2000 } },
  ]);
  expect(keys).toEqual([keys[0], keys[0]]);
});

test('Acceptance 6: with 20.00 refunded, 40.00 exceeds refundable 30.00, before any MFA', async ({
  page,
  backend,
  payment,
  openApp,
}) => {
  await backend.ingest('refunds', {
    id: uniqueId('re'),
    transactionId: payment.id,
    amountMinor: 2000,
    status: 'succeeded',
    createdAt: daysAgo(0),
  });
  await openApp(`/transactions/${payment.id}`);
  const keys = watchKeys(page);
  await button(page, 'Refund').click();
  await expect(amountField(page)).toHaveValue('30.00');

  for (const [typed, problem] of [
    ['40.00', 'exceeds refundable 30.00'],
    ['1e3', 'Enter an amount in digits'],
    ['0', 'Must be more than zero'],
  ]) {
    await amountField(page).fill(typed);
    await button(sheet(page), 'Refund').click();
    await expect(sheet(page)).toContainText(problem);
    await expect(amountField(page)).toHaveValue(typed);
  }
  await amountField(page).fill('12,50');
  await expect(button(page, 'Refund £12.50')).toBeVisible();
  expect(keys).toEqual([]);
});

test('a balance that shrank behind the sheet is refused at the field', async ({ page, payment, openApp }) => {
  const admin = await openApp(`/transactions/${payment.id}`);
  await button(page, 'Refund').click();
  await admin.post(
    `/transactions/${payment.id}/refunds`,
    { amountMinor: 4500 },
    { 'idempotency-key': uniqueId('key') },
  );
  await button(page, 'Refund £50.00').click();
  await expect(sheet(page)).toContainText('exceeds refundable 5.00');

  await amountField(page).fill('5');
  await button(page, 'Refund £5.00').dblclick();
  await expect.poll(async () => (await admin.get(`/transactions/${payment.id}`)).status).toBe('refunded');
});

test('after a lost request and a restart, nothing is sent until Send again, which keeps the key', async ({
  page,
  payment,
  openApp,
}) => {
  const admin = await openApp(`/transactions/${payment.id}`);
  const keys = watchKeys(page);
  await page.route(REFUND_CALLS, (route) => route.abort());
  await refund(page, '20');
  await expect(sheet(page)).toContainText('Checking whether this refund went through');

  await page.goto('/healthz');
  await page.unroute(REFUND_CALLS);
  await page.goto('/');
  await expect(page.getByText('This refund was not made')).toBeVisible();
  await button(page, 'Review').click();
  await expect(button(page, 'Send again')).toBeVisible();
  expect(keys).toHaveLength(3);
  expect(await refundsOf(admin, payment)).toEqual([]);

  await button(page, 'Send again').click();
  await expect(sheet(page)).toContainText('Refund went through');
  expect(new Set(keys).size).toBe(1);
  expect(await refundsOf(admin, payment)).toMatchObject([{ amountMinor: 2000 }]);
});

test('after a lost reply and a restart, the true outcome shows before another refund can start', async ({
  page,
  payment,
  openApp,
}) => {
  const admin = await openApp(`/transactions/${payment.id}`);
  await page.route(REFUND_CALLS, (route) => route.fetch().then(() => route.abort()));
  await refund(page, '20');
  await expect(sheet(page)).toContainText('Checking whether this refund went through');

  await page.goto('/healthz');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  const keys = watchKeys(page);
  await page.goto(`/transactions/${payment.id}`);
  await expect(page.getByText('Refund went through', { exact: true })).toBeVisible();
  await button(page, 'Refund').click();
  await expect(sheet(page)).toContainText('Refund went through');
  await button(page, 'Done').click();

  await expect(page.getByText('Refund went through')).toHaveCount(0);
  expect(keys).toEqual([]);
  expect(await refundsOf(admin, payment)).toMatchObject([{ amountMinor: 2000, status: 'succeeded' }]);
});

test('closing the sheet ends the automatic retries', async ({ page, payment, openApp }) => {
  await openApp(`/transactions/${payment.id}`);
  const keys = watchKeys(page);
  const held = [];
  await page.route(REFUND_CALLS, (route) =>
    route.request().method() === 'POST' ? held.push(route) : route.continue(),
  );
  await refund(page, '20');
  await expect.poll(() => held).toHaveLength(1);

  const calledOff = page.waitForEvent('requestfailed', (request) => request.method() === 'POST');
  await button(page, 'Close').click();
  await calledOff;
  await expect(page.getByText('This refund was not made')).toBeVisible();
  await button(page, 'Review').click();
  await button(page, 'Don’t send').click();
  await expect(sheet(page)).toBeHidden();
  await expect(page.getByText('This refund was not made')).toBeHidden();
  expect(keys).toHaveLength(1);
});

test('pending and declined refunds say so, and the queue retries and dismisses', async ({
  page,
  backend,
  payment,
  openApp,
}) => {
  const admin = await openApp(`/transactions/${payment.id}`);
  await refund(page, '5', '#pending');
  await expect(sheet(page)).toContainText('Refund pending');
  await button(page, 'Done').click();
  await refund(page, '7', '#fail');
  await expect(sheet(page)).toContainText('Refund declined');

  await backend.ingest('refunds', {
    id: uniqueId('re'),
    transactionId: payment.id,
    amountMinor: 900,
    status: 'failed',
    createdAt: daysAgo(0),
  });
  await admin.ageMfa();
  await page.goto('/failed-refunds');
  await button(page, `Retry: £9.00, ${payment.merchantName}`).click();
  await button(page, 'Refund £9.00').click();
  await codeField(page).fill(DEMO_CODE);
  await expect(sheet(page)).toContainText('Refund went through');
  await button(page, 'Done').click();

  await button(page, `Dismiss: £7.00, ${payment.merchantName}`).click();
  await button(sheet(page), 'Dismiss').click();
  await expect(page.getByText(payment.merchantName)).toHaveCount(0);
  const { items } = await admin.get(`/audit?targetId=${payment.id}&limit=2`);
  expect(items.map(({ action }) => action)).toEqual(['refund.dismiss', 'refund.retry']);
});
