import { staffAt } from './support/records';
import { daysAgo, expect, TABLET, test, uniqueId } from './support/test';

test.use({ viewport: TABLET });

test('a charge is itemised, and a change of interval first says whom it touches', async ({
  page,
  backend,
  openApp,
}) => {
  const { button, sees, sheet, submit } = staffAt(page);
  const { id: merchantId, tradingName } = await backend.addMerchant();
  const [planId, addOnId, couponId] = ['plan', 'extra', 'TENTH'].map(uniqueId);
  await backend.ingest('plans', {
    id: planId,
    name: planId,
    priceMinor: 4000,
    interval: 'month',
    active: true,
  });
  await backend.ingest('add-ons', { id: addOnId, name: addOnId, priceMinor: 1000, active: true });
  await backend.ingest('coupons', { id: couponId, code: couponId, percentOff: 10 });
  await backend.ingest('subscriptions', {
    merchantId,
    planId,
    addOnIds: [addOnId],
    couponId,
    status: 'active',
    renewsAt: daysAgo(-9),
  });

  await openApp(`/renewals/${merchantId}`);
  await expect(page.getByText(addOnId).locator('..')).toContainText('£10.00');
  await expect(page.getByText('Total a month').locator('..')).toContainText('£45.00');
  await button('Open subscription').click();
  await button('Change subscription').click();
  await sheet.getByRole('switch', { name: addOnId }).click();
  await expect(sheet).toContainText('Total a month£36.00');

  await page.goto(`/plans/${planId}`);
  await button('Edit').click();
  await sheet.getByRole('button', { name: /^Billing/ }).click();
  await sheet.getByRole('radio', { name: 'Yearly' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(1);
  await button('Save', sheet).click();
  await sees(`This changes how often ${tradingName} pays`);
  await submit('Save anyway');
});

test('a payout follows its partner, and a partner’s flags are their own', async ({
  page,
  backend,
  openApp,
}) => {
  const { button, row, sheet, pick } = staffAt(page);
  const [rich, poor, flagged, other] = ['rich', 'poor', 'flagged', 'other'].map(uniqueId);
  await backend.ingest(
    'partners',
    [rich, poor, flagged, other].map((id) => ({ id, name: id, earnedMinor: id === rich ? 90_000 : 1200 })),
  );
  await backend.ingest(
    'fraud-flags',
    [flagged, other].map((id) => ({ id, partnerId: id, reason: 'Shared bank account' })),
  );

  await openApp(`/partners/${rich}`);
  await button('Record payout').click();
  await expect(sheet.getByLabel('Amount')).toHaveValue('900.00');
  await pick('Partner', poor);
  await expect(sheet.getByLabel('Amount')).toHaveValue('12.00');

  await page.goto(`/partners/${flagged}`);
  await button('Review').click();
  await expect(page).toHaveURL(/fraud-flags/);
  await expect(row('Shared bank account')).toHaveText([new RegExp(flagged)]);
});

test('an error in the order of two days clears when the first is corrected', async ({ page, openApp }) => {
  const { button, sheet, fill } = staffAt(page);
  await openApp('/campaigns');
  await button('Add campaign').click();
  await fill({
    Name: 'Spring',
    'Bonus per referral': '5',
    'First day': '2099-05-01',
    'Last day': '2099-04-01',
  });
  await button('Save', sheet).click();
  await expect(sheet.getByRole('alert')).toBeVisible();
  await fill({ 'First day': '2099-03-01' });
  await expect(sheet.getByRole('alert')).toBeHidden();
});
