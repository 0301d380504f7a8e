import { daysAgo, expect, test } from './support/test';

test('a link’s filters narrow the list, and each is a chip that removes itself', async ({
  page,
  backend,
  openApp,
}) => {
  const { id: merchantId, tradingName } = await backend.addMerchant();
  const inEngland = { merchantId, country: 'GB', region: 'England' };
  await backend.addTransaction({ ...inEngland, amountMinor: 1100 });
  await backend.addTransaction({ ...inEngland, amountMinor: 2200, source: 'online' });
  await backend.addTransaction({ ...inEngland, amountMinor: 3300, createdAt: daysAgo(20) });
  const failed = await backend.addTransaction({ ...inEngland, amountMinor: 4400, status: 'failed' });

  const button = (name) => page.getByRole('button', { name, exact: true });
  const rows = page.getByRole('button').filter({ hasText: '£' });
  await openApp(
    `/transactions?merchantId=${merchantId}&country=GB&region=England&currency=GBP&period=7d&source=pos&status=succeeded&firstDay=2020-01-02&lastDay=2999-01-01`,
  );
  await expect(rows).toHaveText([/£11.00/]);
  await expect(button(`Remove ${tradingName}`)).toBeVisible();

  for (const [label, count] of [
    ['United Kingdom', 1],
    ['England', 1],
    ['GBP', 1],
    ['From 2 Jan 2020', 1],
    ['To 1 Jan 2999', 1],
    ['POS', 2],
    ['7 days', 3],
    ['Succeeded', 4],
  ]) {
    await button(`Remove ${label}`).click();
    await expect(button(`Remove ${label}`)).toBeHidden();
    await expect(rows).toHaveCount(count);
  }

  await button('Date').click();
  await page.getByRole('checkbox', { name: '7 days' }).click();
  await button('Apply').click();
  await expect(rows).toHaveCount(3);
  await button('Source').click();
  await page.getByRole('checkbox', { name: 'POS' }).click();
  await button('Done').click();
  await expect(rows).toHaveCount(2);

  await page.getByRole('searchbox').fill(` ${failed.id} `);
  await expect(rows).toHaveText([/£44.00/]);
  await rows.click();
  await expect(page.getByText('Payment created')).toBeVisible();
  await expect(button('Refund')).toBeHidden();
});
