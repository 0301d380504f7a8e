import { ACCOUNTS, DEMO_CODE, expect, test } from './support/test';

async function enterCredentials(page, email) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill('any password');
  await page.getByRole('button', { name: 'Continue' }).click();
}

async function signIn(page, email = ACCOUNTS.admin) {
  await enterCredentials(page, email);
  await page.getByLabel('6-digit code').fill(DEMO_CODE);
}

const storedKeys = (page) =>
  page.evaluate(() =>
    [...Object.keys(localStorage), ...Object.keys(sessionStorage)].filter((key) => key !== 'settings'),
  );

test('Acceptance 1: valid credentials and a valid code open Home on Today', async ({ page }) => {
  await page.goto('/');
  await signIn(page);

  await expect(page.getByRole('radio', { name: 'Today' })).toBeChecked();
  for (const tile of [
    'Revenue · Today',
    'Transactions',
    'Success rate',
    'Active merchants',
    'Monthly recurring revenue',
    'Devices online',
  ]) {
    await expect(page.getByText(tile, { exact: true })).toBeVisible();
  }
});

test('each refusal at sign-in says what was wrong', async ({ page }) => {
  await page.goto('/');
  await enterCredentials(page, 'nobody@example.com');
  await expect(page.getByRole('alert')).toContainText('Wrong email or password');

  await enterCredentials(page, ACCOUNTS.notAdmin);
  await expect(page.getByRole('alert')).toContainText('No admin access');

  await enterCredentials(page, ' Admin@Example.com ');
  await page.getByLabel('6-digit code').fill('000000');
  await expect(page.getByRole('alert')).toContainText(/invalid|expired/i);

  await page.getByLabel('6-digit code').fill('123 456');
  await expect(page.getByRole('heading', { name: 'Command centre' })).toBeVisible();
});

test('a link survives sign-in', async ({ page, backend }) => {
  const merchant = await backend.addMerchant();
  await page.goto(`/merchants/${merchant.id}`);
  await signIn(page);
  await expect(page.getByRole('heading', { name: merchant.tradingName })).toBeVisible();
});

test('Acceptance 11: with an expired token, any screen leads to sign-in with "Session expired"', async ({
  page,
  openApp,
}) => {
  const admin = await openApp('/home');
  await expect.poll(() => storedKeys(page)).toContainEqual(expect.stringMatching(/^cache/));

  await admin.post('/auth/logout');
  // Not a tap on a tab: the socket may learn of it first, and take the tab bar away.
  await page.goto('/merchants');

  await expect(page.getByText('Session expired')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await expect.poll(() => storedKeys(page)).toEqual([]);
});

test('a session ends by itself when its time is up', async ({ page, openApp }) => {
  await page.clock.install();
  await openApp('/settings');
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await page.clock.fastForward('01:00:05');
  await expect(page.getByText('Session expired')).toBeVisible();
});

test('after an expiry, the address leads its own admin back, and nobody else', async ({
  page,
  backend,
  openApp,
}) => {
  const { id, tradingName } = await backend.addMerchant();
  async function expire() {
    const { accessToken } = JSON.parse(await page.evaluate(() => sessionStorage.getItem('session')));
    await page.request.post('/api/auth/logout', { headers: { authorization: `Bearer ${accessToken}` } });
    await expect(page.getByText('Session expired')).toBeVisible();
    await expect(page).toHaveURL('/');
  }
  await openApp(`/merchants?q=${id}`);
  await page.getByRole('button', { name: tradingName }).click();
  await expire();
  await signIn(page);
  await expect(page.getByRole('heading', { name: tradingName })).toBeVisible();

  await expire();
  await signIn(page, ACCOUNTS.compliance);
  await expect(page).toHaveURL('/compliance');
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Compliance' })).toBeVisible();
  expect(page.url()).not.toContain(id);
});

test('signing out revokes the token and leaves nothing behind', async ({ page, openApp }) => {
  const admin = await openApp('/settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await expect(page.getByText('Session expired')).toBeHidden();
  await expect.poll(() => storedKeys(page)).toEqual([]);
  await expect(() => expect(admin.get('/auth/me')).rejects.toThrow('401')).toPass();

  await signIn(page);
  await expect(page.getByRole('heading', { name: 'Command centre' })).toBeVisible();
});

test('a section without its permission is absent, and its link shows "No access"', async ({
  page,
  openApp,
}) => {
  await openApp('/merchants/mer_1', ACCOUNTS.support);
  await expect(page.getByRole('heading', { name: 'No access' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
  await expect(page.getByRole('tab', { name: /Merchants|Home/ })).toHaveCount(0);
});
