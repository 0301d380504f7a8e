import { daysAgo, expect, TABLET, test, UPRIGHT_TABLET } from './support/test';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const row = (page, text) => page.getByRole('button').filter({ hasText: text });
const link = (page, name) => page.getByRole('navigation').getByRole('link', { name, exact: true });

test('an upright tablet has a rail and both panes, and turning it keeps the selection and the typing', async ({
  page,
  backend,
  openApp,
}) => {
  const merchant = await backend.addMerchant();
  await page.setViewportSize(UPRIGHT_TABLET);
  await openApp(`/merchants?q=${merchant.id}`);
  await expect(link(page, 'More')).toBeVisible();
  await row(page, merchant.tradingName).click();
  await expect(page.getByRole('searchbox')).toBeVisible();
  await button(page, 'Edit').click();
  await page.getByLabel('Trading name', { exact: true }).fill('Half typed');

  for (const size of [TABLET, { width: 600, height: 960 }, TABLET]) {
    await page.setViewportSize(size);
    await expect(link(page, size === TABLET ? 'Settings' : 'More')).toBeAttached();
    await expect(page.getByLabel('Trading name', { exact: true })).toHaveValue('Half typed');
  }
  await expect(row(page, merchant.tradingName)).toHaveAttribute('aria-current', 'true');
});

test('a phone on its side is still a phone', async ({ page, openApp }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await openApp('/merchants');
  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
  await expect(page.getByRole('navigation')).toHaveCount(0);
  await expect(page.getByText('Choose a merchant')).toHaveCount(0);
});

test("on its side, a phone's sheet scrolls whole to leave room for the keyboard, and keeps the typing", async ({
  page,
  openApp,
}) => {
  await openApp('/merchants');
  await button(page, 'Add merchant').click();
  const name = page.getByLabel('Trading name', { exact: true });
  await name.fill('Half typed');
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(button(page, 'Cancel')).not.toBeInViewport();
  await button(page, 'Cancel').click();
  await expect(button(page, 'Close')).not.toBeInViewport();
  await expect(button(page, 'Discard')).toBeInViewport();
  await expect(name).toHaveValue('Half typed');
});

test("Payments' Merchant chip is whole on a phone", async ({ page, openApp }) => {
  await openApp('/transactions');
  await expect(button(page, 'Merchant')).toBeInViewport({ ratio: 1 });
});

test('a list is where it was left after Back from its detail', async ({ page, backend, openApp }) => {
  const merchant = await backend.addMerchant();
  const payment = await backend.addTransaction({ merchantId: merchant.id });
  const others = Array.from({ length: 250 }, (_, n) => ({
    ...payment,
    id: `${payment.id}_${n}`,
    amountMinor: 10_000 + n,
    createdAt: daysAgo(n / 1000),
  }));
  await backend.ingest('transactions', others);
  await openApp(`/transactions?merchantId=${merchant.id}`);
  await row(page, '£100.01').hover();
  const farDown = row(page, '£101.70');
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(farDown).toBeVisible({ timeout: 50 });
  }).toPass({ intervals: [0] });
  await farDown.hover();
  const before = await farDown.boundingBox();

  await farDown.click();
  await expect(button(page, 'Refund')).toBeVisible();
  await button(page, 'Back').click();
  await expect.poll(() => farDown.boundingBox()).toEqual(before);
});

test.describe('on a tablet', () => {
  test.use({ viewport: UPRIGHT_TABLET });

  test('a failed membership shows its merchant beside the list', async ({ page, backend, openApp }) => {
    const since = daysAgo(8);
    const merchant = await backend.addMerchant({
      status: 'registered',
      registrationStep: 1,
      createdAt: since,
      updatedAt: since,
    });
    await openApp('/failed-memberships');
    await row(page, merchant.tradingName).click();
    await expect(page.getByText(merchant.email)).toBeVisible();
    await page.getByRole('tab', { name: 'Fees' }).click();
    await expect(page.getByRole('tab', { name: 'Fees' })).toHaveAttribute('aria-selected', 'true');
    await expect(row(page, merchant.tradingName)).toHaveAttribute('aria-current', 'true');
    await expect(button(page, 'Back')).toHaveCount(0);
  });

  test('a notification shows its record beside the list', async ({ page, backend, openApp }) => {
    const merchant = await backend.addMerchant();
    const { id } = await backend.addTransaction({ merchantId: merchant.id });
    const refund = { id: `${id}_r`, transactionId: id, amountMinor: 100, createdAt: daysAgo(0) };
    await backend.ingest('refunds', { ...refund, status: 'failed' });
    await openApp('/notifications');
    const notification = page.getByRole('button', { name: `Refund failed · ${merchant.tradingName}` });
    await notification.click();
    await expect(page.getByText(id, { exact: true })).toBeVisible();
    await expect(notification).toHaveAttribute('aria-current', 'true');
  });
});
