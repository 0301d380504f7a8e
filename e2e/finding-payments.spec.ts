import { readFile } from 'node:fs/promises';
import {
  button,
  codeField,
  refundAsColleague,
  refundElsewhere,
  refundsOf,
  sheet,
  test,
} from './support/refunding';
import { daysAgo, DEMO_CODE, expect, TABLET } from './support/test';

const rowsOf = (page, merchantName) =>
  page.getByRole('button').filter({ hasText: merchantName }).filter({ hasText: '£' });

async function exported(page) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /CSV/ }).click();
  return (await readFile(await (await download).path(), 'utf8')).trim().split('\r\n');
}

test('"about forty pounds, card ending 4242" goes from Home to a confirmed refund', async ({
  page,
  backend,
  openApp,
}) => {
  const { id: merchantId, tradingName } = await backend.addMerchant();
  const paid = (fields) =>
    backend.addTransaction({
      merchantId,
      cardBrand: 'visa',
      cardLast4: '4242',
      createdAt: daysAgo(3),
      ...fields,
    });
  const payment = await paid({ amountMinor: 4250, reference: 'R-1042' });
  await paid({ amountMinor: 4250, cardLast4: '0042' });
  await paid({ amountMinor: 900, status: 'failed', declineCode: '51', createdAt: daysAgo(400) });
  const admin = await openApp('/');
  await admin.ageMfa();
  const rows = rowsOf(page, tradingName);

  await page.getByRole('tab', { name: 'Payments' }).click();
  for (const picker of ['Date', 'Amount', 'Merchant', 'Status', 'Source'])
    await expect(button(page, picker)).toBeInViewport({ ratio: 1 });
  await page.getByRole('searchbox').fill('4242');
  await expect(rows).toHaveText([/£42.50.*Visa •••• 4242 · R-1042/, /Insufficient funds/]);
  await expect(page.getByText('2 payments')).toBeVisible();
  await page.getByRole('searchbox').fill('4242 about 40');
  await expect(rows).toHaveCount(1);
  expect(await exported(page)).toEqual([expect.any(String), expect.stringContaining(payment.id)]);

  await rows.click();
  await page.getByRole('link', { name: tradingName }).click();
  await expect(page).toHaveURL(new RegExp(`/merchants/${merchantId}`));
  await button(page, 'Back').click();
  await button(page, 'Refund').click();
  await button(page, 'Refund £42.50').click();
  await codeField(page).fill(DEMO_CODE);
  await expect(sheet(page)).toContainText('Refund went through');
  expect(await refundsOf(admin, payment)).toMatchObject([{ amountMinor: 4250 }]);
});

test('of a card number, whole, half typed or mistyped, only the last four leave the device', async ({
  page,
  backend,
  openApp,
}) => {
  const { id: merchantId, tradingName } = await backend.addMerchant();
  await backend.addTransaction({ merchantId, amountMinor: 100, cardLast4: '5556' });
  await backend.addTransaction({ merchantId, amountMinor: 200, reference: '41234567' });
  await openApp('/transactions');
  const sent = [];
  page.on('request', (request) => sent.push(new URL(request.url()).searchParams.get('q')));
  const box = page.getByRole('searchbox');

  for (const typed of ['4000 0566 55', '4000 0566 5566 5557']) {
    await box.fill(typed);
    await box.press('Enter');
    await expect(button(page, 'Not a card')).toBeVisible();
  }
  await box.fill('4000 0566 5566 5556');
  await expect(box).toHaveValue('•••• •••• •••• 5556');
  await expect(rowsOf(page, tradingName)).toHaveText([/£1.00/]);
  expect(new Set(sent.filter(Boolean))).toEqual(new Set(['•••• •••• •••• 5556']));

  await box.fill('41234567');
  await button(page, 'Not a card').click();
  await expect(rowsOf(page, tradingName)).toHaveText([/£2.00/]);
});

test('Refunds narrows by amount and by who made them, opens the payment beside it, and exports', async ({
  page,
  backend,
  payment,
  openApp,
}) => {
  await page.setViewportSize(TABLET);
  await refundAsColleague(backend, payment, 500);
  const { id, adminName } = await refundAsColleague(backend, payment, 2100);
  await refundElsewhere(backend, payment, 2200);
  await openApp(`/refunds?merchantId=${payment.merchantId}`);
  const rows = rowsOf(page, payment.merchantName);
  await expect(page.getByText('3 refunds')).toBeVisible();

  await button(page, 'Amount').click();
  await page.getByRole('textbox', { name: 'At least' }).fill('20');
  await page.getByRole('textbox', { name: 'At most' }).fill('2,50');
  await button(page, 'Apply').click();
  await expect(sheet(page)).toContainText('no smaller than the first');
  await page.getByRole('textbox', { name: 'At most' }).fill('');
  await button(page, 'Apply').click();
  await expect(button(page, 'Remove £20.00 or more')).toBeVisible();
  await expect(rows).toHaveCount(2);

  await button(page, 'Made by').click();
  await page.getByRole('checkbox', { name: adminName }).click();
  await button(page, 'Done').click();
  await expect(rows).toHaveText([new RegExp(`£21.00.*${adminName}`)]);
  expect(await exported(page)).toEqual([expect.any(String), expect.stringContaining(id)]);

  await rows.click();
  await expect(page.getByText(id)).toBeVisible();
  await expect(rows).toBeVisible();
});
