import { daysAgo, expect, test as base, uniqueId } from './support/test';

const button = (scope, name) => scope.getByRole('button', { name });
const back = (page) => page.getByRole('button', { name: 'Back', exact: true }).click();

const test = base.extend({
  /** A merchant with everything wrong. */
  async troubled({ backend }, use) {
    const merchant = await backend.addMerchant({ status: 'suspended', kycStatus: 'submitted' });
    const own = { merchantId: merchant.id };
    const planId = uniqueId('plan');
    const [working, broken] = [uniqueId('SN'), uniqueId('SN')];
    await backend.ingest('payment-setups', {
      ...own,
      processorAccountId: 'acct_1',
      chargesEnabled: false,
      payoutsEnabled: false,
    });
    await backend.ingest('plans', {
      id: planId,
      name: 'Pro',
      priceMinor: 2900,
      interval: 'month',
      active: false,
    });
    await backend.ingest('subscriptions', { ...own, planId, status: 'failed', renewsAt: daysAgo(3) });
    await backend.ingest('devices', [
      { ...own, serial: working, online: true, lastSeenAt: daysAgo(0) },
      { ...own, serial: broken, online: false, lastSeenAt: daysAgo(2) },
    ]);
    await backend.addCase({ ...own, reasons: ['New application'] });
    await backend.addCase({ ...own, kind: 'aml', reasons: ['Structured deposits'] });
    await backend.addMessage(own);
    await backend.addTransaction({ ...own, amountMinor: 1250, createdAt: daysAgo(2) });
    const failed = await backend.addTransaction({ ...own, amountMinor: 4250, status: 'failed' });
    await use({ ...merchant, working, broken, failed });
  },
});

test('the Overview says why a merchant is not working, and each line opens its record', async ({
  page,
  openApp,
  troubled,
}) => {
  await openApp(`/merchants/${troubled.id}`);
  for (const [line, tab] of [
    [/The account is suspended.*Blocks publishing/, 'History'],
    [/Charges are off.*Blocks publishing/, 'Payments setup'],
    ['Payouts are off', 'Payments setup'],
    ['Subscription payment failed', 'Subscription'],
  ]) {
    await button(page, line).click();
    await expect(page.getByRole('tab', { name: tab, selected: true })).toBeVisible();
    await page.getByRole('tab', { name: 'Overview' }).click();
  }

  for (const [line, shown] of [
    [button(page, /KYC awaits review.*Blocks publishing/), page.getByText('New application')],
    [button(page, 'AML review is open'), page.getByText('Structured deposits')],
    [button(page, '1 of 2 devices offline'), page.getByText(troubled.broken)],
    [button(page, /Chat awaits a reply.*Our terminal/), page.getByRole('textbox', { name: 'Message' })],
    [button(page, /£42.50.*Failed/), page.getByText(troubled.failed.id).first()],
    [
      page.getByRole('link', { name: /Success rate.*50.0%.*1 failed/ }),
      button(page, troubled.tradingName).filter({ hasText: '£' }),
    ],
  ]) {
    await line.click();
    await expect(shown).toBeVisible();
    await back(page);
  }
});

test('from a chat the merchant is one tap away, to leave a note, and Back keeps the reply', async ({
  page,
  backend,
  openApp,
}) => {
  const { id: merchantId } = await backend.addMerchant();
  await backend.addMessage({ merchantId });
  const admin = await openApp(`/inbox/${merchantId}`);
  const reply = page.getByRole('textbox', { name: 'Message' });
  await reply.fill('Let me look');
  await button(page, 'Open merchant').click();

  await button(page, 'Add note').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Sending a new terminal');
  await button(page.getByRole('dialog'), 'Save').dblclick();
  await expect(page.getByRole('dialog')).toBeHidden();
  await admin.post(`/merchants/${merchantId}/notes`, { body: 'It left today' });
  await expect(page.getByText(/It left today|Sending a new terminal/)).toHaveText([
    'It left today',
    'Sending a new terminal',
  ]);

  await back(page);
  await expect(reply).toHaveValue('Let me look');
});

test('what could not be read is not passed off as fine', async ({ page, openApp, troubled }) => {
  await page.route('**/api/device-counts*', (route) =>
    route.fulfill({ status: 500, json: { code: 'internal', message: 'Broken' } }),
  );
  await openApp(`/merchants/${troubled.id}`);
  await expect(button(page, 'Couldn’t check the devices')).toBeVisible();
});
