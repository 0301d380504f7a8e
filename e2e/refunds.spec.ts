import {
  amountField,
  button,
  codeField,
  refund,
  refundAsColleague,
  refundElsewhere,
  refundsOf,
  sheet,
  test,
  watchKeys,
} from './support/refunding';
import { daysAgo, DEMO_CODE, expect, uniqueId } from './support/test';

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
  await refundElsewhere(backend, payment, 2000);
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

for (const hearsEvents of [true, false]) {
  test(`a colleague's refund behind the sheet shows first, ${hearsEvents ? 'at once' : 'though no event told of it'}`, async ({
    page,
    backend,
    payment,
    openApp,
  }) => {
    if (!hearsEvents) await page.routeWebSocket(/\/ws$/, () => undefined);
    const admin = await openApp(`/transactions/${payment.id}`);
    await button(page, 'Refund').click();
    await amountField(page).fill('20');
    await expect(button(page, 'Refund £20.00')).toBeEnabled();
    await refundAsColleague(backend, payment, 2000);
    if (!hearsEvents) await button(page, 'Refund £20.00').click();

    await expect(sheet(page)).toContainText('This payment has changed');
    await expect(sheet(page)).toContainText('By a colleague');
    expect(await refundsOf(admin, payment)).toHaveLength(1);

    await button(page, 'It’s still owed').dblclick();
    await expect(amountField(page)).toHaveValue('20');
    await expect(sheet(page)).toContainText('Up to £30.00');
    await button(page, 'Refund £20.00').click();
    await expect(sheet(page)).toContainText('Refund went through');
  });
}

test('a double tap neither refunds from the payment nor closes the result', async ({
  page,
  payment,
  openApp,
}) => {
  const admin = await openApp(`/transactions/${payment.id}`);
  async function tapTwice(target, whenShown) {
    await target.click({ trial: true });
    const { x, y, width, height } = await target.boundingBox();
    // The second tap comes from inside the page, the moment that the next step is drawn.
    const tappedAgain = page.waitForFunction(
      ([text, ...point]) => {
        const under = document.elementFromPoint(...point)?.closest('[role=dialog] [role=button]');
        if (!under?.textContent.startsWith(text)) return false;
        under.click();
        return true;
      },
      [whenShown, x + width * 0.8, y + height / 2],
    );
    await target.click();
    await tappedAgain;
  }

  await tapTwice(button(page, 'Refund'), 'Refund £50.00');
  await sheet(page).getByRole('textbox', { name: 'Reason' }).fill('#fail');
  await tapTwice(button(page, 'Refund £50.00'), 'Done');
  await expect(button(page, 'Done')).toBeEnabled();
  await expect(sheet(page)).toContainText('Refund declined');
  expect(await refundsOf(admin, payment)).toMatchObject([{ status: 'failed' }]);
});

test("a refused refund shows the platform's reason and an ID to quote", async ({
  page,
  payment,
  openApp,
}) => {
  const admin = await openApp(`/transactions/${payment.id}`);
  await refund(page, '20', '#refuse');
  await expect(sheet(page)).toContainText('The merchant’s balance is too low');
  await expect(sheet(page)).toContainText((await refundsOf(admin, payment))[0].id);
});

test('a dispute shows on its payment, and holds its share until it is won', async ({
  page,
  backend,
  payment,
  openApp,
}) => {
  const dispute = { id: uniqueId('dp'), transactionId: payment.id, amountMinor: 5000, createdAt: daysAgo(0) };
  await backend.ingest('disputes', { ...dispute, status: 'open' });
  await openApp(`/transactions/${payment.id}`);
  await expect(page.getByText('Dispute open', { exact: true })).toBeVisible();
  await expect(button(page, 'Refund')).toHaveCount(0);

  await backend.ingest('disputes', { ...dispute, status: 'won' });
  await expect(button(page, 'Refund')).toBeVisible();
});

test('Failed refunds shows other refunds before Retry, drops a redone one, and names an excess', async ({
  page,
  backend,
  payment,
  openApp,
}) => {
  await refundElsewhere(backend, payment, 2000, 'failed');
  await refundAsColleague(backend, payment, 1500);
  await openApp('/failed-refunds');
  const retry = button(page, `Retry: £20.00, ${payment.merchantName}`);
  await retry.click();
  await expect(sheet(page)).toContainText('By a colleague');
  await button(page, 'Cancel').click();
  await expect(sheet(page)).toBeHidden();

  await refundElsewhere(backend, payment, 2000);
  await expect(retry).toHaveCount(0);
  await refundElsewhere(backend, payment, 6200);
  await expect(button(page, `Dismiss: £47.00, ${payment.merchantName}`)).toBeVisible();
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

  await refundElsewhere(backend, payment, 900, 'failed');
  await admin.ageMfa();
  await page.goto('/failed-refunds');
  await button(page, `Retry: £7.00, ${payment.merchantName}`).click();
  await button(page, 'Refund £7.00').click();
  await codeField(page).fill(DEMO_CODE);
  await expect(sheet(page)).toContainText('Refund went through');
  await button(page, 'Done').click();

  await button(page, `Dismiss: £9.00, ${payment.merchantName}`).click();
  await button(sheet(page), 'Dismiss').click();
  await expect(page.getByText(payment.merchantName)).toHaveCount(0);
  const { items } = await admin.get(`/audit?targetId=${payment.id}&limit=2`);
  expect(items.map(({ action }) => action)).toEqual(['refund.dismiss', 'refund.retry']);
});
