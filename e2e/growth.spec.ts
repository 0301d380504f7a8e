import { staffAt } from './support/records';
import { daysAgo, expect, TABLET, test, uniqueId } from './support/test';

test.use({ viewport: TABLET });

test('a lead is worked from its link, and royalties are totalled', async ({ page, backend, openApp }) => {
  const { open, button, row, sees, sheet, submit } = staffAt(page);
  const [id, franchiseId] = [uniqueId('lead'), uniqueId('fr')];
  await backend.ingest('leads', { id, source: 'demo', name: id, email: 'a@example.com', status: 'new' });
  await backend.ingest(
    'royalties',
    ['2026-05', '2026-06'].map((period) => ({ franchiseId, period, amountMinor: 123_405 })),
  );

  await openApp(`/leads/${id}`);
  await button('Change status').click();
  await sheet.getByRole('radio', { name: 'Won' }).click();
  await submit();
  await expect(row(id)).toContainText('Won');
  await sees('Status: New → Won');
  await page.getByRole('tab', { name: 'Sales' }).click();
  await expect(row(id)).toBeHidden();

  await open('Royalties');
  await row(franchiseId).first().click();
  await sees('£2,468.10');
});

test('plans, coupons, add-ons, renewals and agreements', async ({ page, backend, openApp }) => {
  const { open, button, row, sees, sheet, fill, save, submit } = staffAt(page);
  const name = uniqueId('A');
  const admin = await openApp('/plans');

  await save('Add plan', { Name: name, Price: '0,50' });
  await save('Edit', { Price: '0.75' });
  await sees('Price: £0.50 → £0.75');
  const [plan] = (await admin.get(`/plans?q=${name}`)).items;
  const merchant = await backend.addMerchant();
  await backend.ingest('subscriptions', {
    merchantId: merchant.id,
    planId: plan.id,
    status: 'past_due',
    renewsAt: daysAgo(900),
  });
  await button('Delete plan').click();
  await button('Delete', sheet).click();
  await sees('in use by 1 merchant');
  await submit('Cancel');

  await open('Coupons');
  await save('Add coupon', { Code: name, 'Percent off': '15', 'Last day': '2099-07-01' });
  await expect(row(name)).toContainText('Until 1 Jul 2099');
  await button('Edit').click();
  await sheet.getByRole('radio', { name: 'Amount' }).click();
  await fill({ 'Amount off': '5' });
  await submit();
  await expect(row(name)).toContainText('£5.00 off');
  expect((await admin.get(`/coupons?q=${name}`)).items).toMatchObject([
    { percentOff: null, expiresAt: '2099-07-01T23:00:00.000Z' },
  ]);

  await open('Add-ons');
  await save('Add add-on', { Name: name, Price: '9' });
  await expect(row(name)).toContainText('£9.00');
  await save('Delete add-on', {}, 'Delete');
  await sees('Choose one from the list');
  await expect(row(name)).toBeHidden();

  await open('Agreements');
  await save('Add version', { Version: name, 'Takes effect': '2099-01-01', Text: 'Be fair.' });
  await expect(row(name)).toContainText('Scheduled');
  await button('Edit').click();
  await fill({ 'Takes effect': '2020-01-01' });
  await button('Save', sheet).click();
  await sees('takes effect at once');
  await submit('Save anyway');
  await expect(row(name)).toContainText('In effect');
  await expect(button('Edit')).toBeHidden();

  await open('Renewals');
  await expect(row(merchant.tradingName)).toContainText(/£0.75.*Overdue/);
  await row(merchant.tradingName).click();
  await button('Open subscription').click();
  await expect(page).toHaveURL(`/merchants/${merchant.id}?tab=subscription`);
});

test('the referral programme, from a tier to a paid payout', async ({ page, backend, openApp }) => {
  const { open, button, row, sees, sheet, fill, pick, save, submit } = staffAt(page);
  const name = uniqueId('A');
  const admin = await openApp('/tiers');

  await save('Add tier', { Name: name, 'Commission (%)': '7,5' });
  await expect(row(name)).toContainText('7.50%');
  await open('Campaigns');
  await save('Add campaign', { Name: name, 'Bonus per referral': '25' });
  await expect(row(name)).toContainText('Running');
  await open('Referral rules');
  await save('Add rule', { Name: name, Reward: '50', 'Days held': '30' });
  await expect(row(name)).toContainText('£50.00');

  await open('Partners');
  await button('Add partner').click();
  await fill({ Name: name });
  await pick('Tier', name);
  await submit();
  const [{ id: partnerId, tierName }] = (await admin.get(`/partners?q=${name}`)).items;
  expect(tierName).toBe(name);
  await backend.ingest('partners', { id: partnerId, name, earnedMinor: 10_000 });
  await backend.ingest('fraud-flags', { id: uniqueId('flag'), partnerId, reason: 'Shared bank account' });

  await open('Fraud review');
  await row(name).click();
  await save('Resolve', { Reason: 'One family firm' }, 'Resolve');
  await expect(row(name)).toBeHidden();

  await open('Payouts');
  await button('Add payout').click();
  await pick('Partner', name);
  await fill({ Amount: '100.01' });
  await button('Save', sheet).click();
  await sees('Exceeds the balance of £100.00');
  await fill({ Amount: '60' });
  await submit();
  await save('Mark paid', {}, 'Confirm');
  await expect(row(name)).toContainText('Paid');
  await page.getByRole('link').filter({ hasText: name }).click();
  await expect(row(name)).toContainText('£40.00');
});
