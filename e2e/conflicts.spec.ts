import { staffAt } from './support/records';
import { daysAgo, expect, test, uniqueId } from './support/test';

test('saving fees again keeps a colleague’s change to the other field, and names them', async ({
  page,
  backend,
  openApp,
}) => {
  const { button, fill, sheet, submit } = staffAt(page);
  const { id } = await backend.addMerchant();
  await backend.ingest('fee-schedules', { merchantId: id, percentBps: 300, fixedMinor: 20 });
  const admin = await openApp(`/merchants/${id}?tab=fees`);
  await button('Edit fees').click();
  await fill({ Percentage: '1.2' });
  await admin.put(`/merchants/${id}/fees`, { fixedMinor: 35, version: 1 });

  await button('Save', sheet).click();
  await expect(sheet).toContainText(`Changed by ${admin.session.user.name}`);
  await expect(sheet).toContainText('£0.20 → £0.35');
  await expect(sheet.getByLabel('Fixed amount')).toHaveValue('0.35');
  await submit();
  expect(await admin.get(`/merchants/${id}/fees`)).toMatchObject({ percentBps: 120, fixedMinor: 35 });
});

test('an add-on that the platform adds meanwhile is kept beside the admin’s', async ({
  page,
  backend,
  openApp,
}) => {
  const { button, sheet, submit } = staffAt(page);
  const { id: merchantId } = await backend.addMerchant();
  const [planId, mine, theirs] = ['plan', 'mine', 'theirs'].map(uniqueId);
  const offer = (id) => ({ id, name: id, priceMinor: 900, active: true });
  await backend.ingest('plans', { ...offer(planId), interval: 'month' });
  await backend.ingest('add-ons', offer(mine), offer(theirs));
  const subscription = { merchantId, planId, status: 'active', renewsAt: daysAgo(-9) };
  await backend.ingest('subscriptions', subscription);
  const admin = await openApp(`/merchants/${merchantId}?tab=subscription`);

  await button('Change subscription').click();
  await sheet.getByRole('switch', { name: mine }).click();
  await backend.ingest('subscriptions', { ...subscription, addOnIds: [theirs] });
  await button('Save', sheet).click();
  await expect(sheet).toContainText('Changed by the platform');
  await submit();
  expect(await admin.get(`/merchants/${merchantId}/subscription`)).toMatchObject({
    addOnIds: [theirs, mine],
  });
});

test('a payout whose amount changed under its sheet is marked paid only once that has been shown', async ({
  page,
  backend,
  openApp,
}) => {
  const { button, sees, sheet, submit } = staffAt(page);
  const id = uniqueId('payout');
  await backend.ingest('partners', { id, name: 'Ledger & Co', earnedMinor: 100_000 });
  await backend.ingest('payouts', { id, partnerId: id, amountMinor: 5000, status: 'pending' });
  const admin = await openApp(`/payouts/${id}`);
  await button('Mark paid').click();
  await backend.ingest('payouts', { id, partnerId: id, amountMinor: 50_000, status: 'pending' });
  await sees('£500.00');

  await button('Confirm', sheet).dblclick({ delay: 100 });
  await expect(sheet).toContainText('£50.00 → £500.00');
  expect(await admin.get(`/payouts/${id}`)).toMatchObject({ status: 'pending' });
  await submit('Confirm');
  expect(await admin.get(`/payouts/${id}`)).toMatchObject({ status: 'paid' });
});
