import { ACCOUNTS, expect, TABLET, test } from './support/test';

test('Acceptance 10: a message sent offline shows as queued, and is sent on reconnecting', async ({
  page,
  context,
  backend,
  openApp,
}) => {
  const { id } = await backend.addMerchant();
  const question = await backend.addMessage({ merchantId: id });
  const agent = await openApp(`/inbox/${id}`, ACCOUNTS.support);
  const onServer = async () =>
    (await agent.get(`/conversations/${id}/messages`)).items.map(({ body }) => body);
  await expect(page.getByText(question.body)).toBeVisible();

  await context.setOffline(true);
  await expect(page.getByText(/Offline.* as of/)).toBeVisible();
  await page.getByLabel('Message').fill('We are looking into it');
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByText('Queued', { exact: true })).toBeVisible();
  await backend.addMessage({ merchantId: id, body: 'Anyone there?' });
  expect(await onServer()).toEqual(['Anyone there?', question.body]);

  await context.setOffline(false);
  await expect(page.getByText(/^You .* Sent$/)).toBeVisible();
  await expect(page.getByText('Anyone there?')).toBeVisible();
  await expect(page.getByText('Queued', { exact: true })).toBeHidden();
  expect(await onServer()).toEqual(['We are looking into it', 'Anyone there?', question.body]);
});

test('a new message shows as unread at once, and its thread pages back', async ({
  page,
  backend,
  openApp,
}) => {
  await page.setViewportSize(TABLET);
  const { id, tradingName } = await backend.addMerchant();
  await openApp('/inbox', ACCOUNTS.support);
  await expect(page.getByText('Choose a conversation')).toBeVisible();

  const sentAt = new Date().toISOString();
  await backend.ingest(
    'messages',
    Array.from({ length: 40 }, (_, n) => ({ id: `${id}_${n}`, merchantId: id, body: `Line ${n}`, sentAt })),
  );
  await page.getByRole('button', { name: `${tradingName} · 40 unread` }).click();
  await expect(page.getByRole('button', { name: `${tradingName} · Line 39` })).toBeVisible();

  await page.getByText('Line 37').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -600);
    await expect(page.getByText('Line 0', { exact: true })).toBeInViewport({ timeout: 300 });
  }).toPass();

  await page.getByLabel('Message').fill('x'.repeat(4002));
  await expect(page.getByText('2 characters too long')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a failed refund rings the bell, and its notification opens the payment', async ({
  page,
  backend,
  openApp,
}) => {
  const merchant = await backend.addMerchant();
  const payment = await backend.addTransaction({ merchantId: merchant.id });
  const admin = await backend.signIn();
  await admin.post('/notifications/read');
  await openApp('/home');
  await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();

  const failed = { transactionId: payment.id, status: 'failed', createdAt: new Date().toISOString() };
  await backend.ingest(
    'refunds',
    [100, 200].map((amountMinor) => ({ id: `${payment.id}_${amountMinor}`, amountMinor, ...failed })),
  );
  await page.getByRole('button', { name: 'Notifications, 2 unread' }).click();
  await page.getByRole('button', { name: `Unread · Refund failed · ${merchant.tradingName}: £1.00` }).click();
  await expect(page).toHaveURL(`/transactions/${payment.id}`);

  await page.goBack();
  await expect(page.getByText('1 unread')).toBeVisible();
  await page.getByRole('button', { name: 'Mark all read' }).click();
  await expect(page.getByRole('button', { name: /^Unread/ })).toHaveCount(0);

  await page.goto('/settings');
  await page.getByText('Send a test notification').click();
  await expect(page.getByText('This is a test notification')).toBeVisible();
  await expect(page.getByText('Biometric unlock')).toBeHidden();
});

test('a message queued in one tab outlives what is typed in another', async ({
  page,
  context,
  backend,
  openApp,
}) => {
  const [one, other] = [await backend.addMerchant(), await backend.addMerchant()];
  for (const { id } of [one, other]) await backend.addMessage({ merchantId: id });
  const admin = await openApp(`/inbox/${other.id}`);
  await expect(page.getByRole('textbox')).toBeVisible();

  const cutOff = await context.newPage();
  await cutOff.routeWebSocket(/ws$/, (socket) => socket.close());
  await cutOff.addInitScript(
    (session) => sessionStorage.setItem('session', session),
    JSON.stringify(admin.session),
  );
  await cutOff.goto(`/inbox/${one.id}`);
  await cutOff.getByRole('textbox').fill('On its way');
  await cutOff.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(cutOff.getByText(/queued/i)).toBeVisible();
  await cutOff.close();

  await page.getByRole('textbox').fill('A draft');
  await page.reload();
  await expect(page.getByRole('textbox')).toHaveValue('A draft');
  await expect
    .poll(async () => (await admin.get(`/conversations/${one.id}/messages`)).items[0].body)
    .toBe('On its way');
});

test('a message that arrives while scrolled up moves nothing, and is unread until in view', async ({
  page,
  backend,
  openApp,
}) => {
  const { id: merchantId } = await backend.addMerchant();
  for (let n = 1; n <= 20; n++) await backend.addMessage({ merchantId, body: `Line ${n}.` });
  const admin = await openApp(`/inbox/${merchantId}`);
  const unread = async () => (await admin.get(`/conversations/${merchantId}`)).unreadCount;
  await expect.poll(unread).toBe(0);
  await page.getByText('Line 1.').scrollIntoViewIfNeeded();
  await expect(page.getByText('Line 20.')).not.toBeInViewport();
  const before = await page.getByText('Line 1.').boundingBox();

  await backend.addMessage({ merchantId, body: 'Anyone there?' });
  const wayDown = page.getByRole('button', { name: '1 new message' });
  await wayDown.hover();
  expect(await page.getByText('Line 1.').boundingBox()).toEqual(before);
  expect(await unread()).toBe(1);

  await wayDown.click();
  await expect(page.getByText('Anyone there?')).toBeInViewport();
  await expect.poll(unread).toBe(0);
});
