import {
  amountField,
  button,
  holdUpRefunds,
  refund,
  REFUND_CALLS,
  refundAsColleague,
  refundsOf,
  sheet,
  test,
  watchKeys,
} from './support/refunding';
import { DEMO_CODE, expect } from './support/test';

test('a request held up in the network cannot follow "not made" and a fresh refund', async ({
  page,
  payment,
  openApp,
}) => {
  const admin = await openApp(`/transactions/${payment.id}`);
  const holdUp = await holdUpRefunds(page);
  await page.route(/\/cancel$/, (route) => route.abort());
  const triedToCancel = page.waitForEvent('requestfailed', (request) => request.url().endsWith('/cancel'));
  await refund(page, '20');
  await triedToCancel;
  await expect(sheet(page)).toContainText('Checking whether this refund went through');

  await page.unroute(/\/cancel$/);
  await expect(sheet(page)).toContainText('This refund was not made');
  await holdUp.end();
  await button(page, 'Don’t send').click();
  await expect(sheet(page)).toBeHidden();
  await refund(page, '20');
  await expect(sheet(page)).toContainText('Refund went through');

  expect(await (await holdUp.deliver()).json()).toMatchObject({
    code: 'conflict',
    message: expect.stringContaining('cancelled'),
  });
  expect(await refundsOf(admin, payment)).toHaveLength(1);
});

test('Back from the code cancels the key, so an earlier try cannot use a later code', async ({
  page,
  payment,
  openApp,
}) => {
  const admin = await openApp(`/transactions/${payment.id}`);
  await admin.ageMfa();
  const sent = page.waitForRequest(/\/refunds$/);
  await refund(page, '20');
  await button(sheet(page), 'Back').click();
  await expect(amountField(page)).toHaveValue('20');

  await admin.post('/auth/stepup', { code: DEMO_CODE });
  expect((await page.request.fetch(await sent)).status()).toBe(409);
});

test("a lost request gives way to a colleague's refund, with a link to the payment", async ({
  page,
  backend,
  payment,
  openApp,
}) => {
  const admin = await openApp(`/transactions/${payment.id}`);
  const holdUp = await holdUpRefunds(page);
  await refund(page, '20');
  await expect(sheet(page)).toContainText('This refund was not made');
  await holdUp.end();
  await page.goto('/');
  await refundAsColleague(backend, payment, 2000);

  await button(page, 'Review').click();
  await expect(sheet(page)).toContainText('By a colleague');
  await expect(sheet(page)).toContainText(/Your refund of £20.00, tried on .* \d\d:\d\d, was not made/);
  await expect(button(page, 'Send again')).toHaveCount(0);
  await button(page, 'View payment').click();
  await expect(page).toHaveURL(new RegExp(`/transactions/${payment.id}`));
  expect(await refundsOf(admin, payment)).toHaveLength(1);
});

test('after a lost request and a restart, nothing is sent until Send again', async ({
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
  await page.route(/\/refunds$/, (route) => held.push(route));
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
