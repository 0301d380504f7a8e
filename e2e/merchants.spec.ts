import { expect, TABLET, test, uniqueId } from './support/test';

const button = (scope, name) => scope.getByRole('button', { name, exact: true });
const field = (page, name) => page.getByRole('dialog').getByRole('textbox', { name, exact: true });
const rowOf = (page, name) => page.getByRole('button').filter({ hasText: name });

test.describe('on a database of its own', () => {
  test.use({ database: 'empty' });

  test('Acceptance 3: the first merchant is added from the empty list, as a draft', async ({
    page,
    openApp,
  }) => {
    await openApp('/');
    await page.getByRole('tab', { name: 'Merchants' }).click();
    await expect(page.getByText('No merchants yet')).toBeVisible();
    await button(page, 'Add merchant').click();

    await field(page, 'Legal name').fill('BF Holdings Ltd');
    await field(page, 'Trading name').fill('Blue Fern');
    await field(page, 'Email').fill('hello@bluefern');
    await button(page, 'Save').click();
    await expect(page.getByText('Enter an email address like name@example.com')).toBeVisible();
    await expect(page.getByText('Choose a country')).toBeVisible();

    await field(page, 'Email').fill('hello@bluefern.example');
    await button(page, 'Country').click();
    await page.getByRole('searchbox', { name: 'Search', exact: true }).fill('uk');
    await page.getByRole('radio', { name: 'United Kingdom' }).click();
    await expect(page.getByRole('radio', { name: 'United Kingdom' })).toBeHidden();
    await field(page, 'Phone').fill('07400 123456');
    await button(page, 'Save').click();

    await expect(page.getByText('+44 7400 123456')).toBeVisible();
    await button(page, 'Back').click();
    await expect(rowOf(page, 'Blue Fern')).toContainText('Draft');
  });
});

test('Acceptance 4: publishing a merchant whose KYC is only submitted is blocked, with the reason', async ({
  page,
  backend,
  openApp,
}) => {
  const merchant = await backend.addMerchant({ status: 'registered', kycStatus: 'submitted' });
  const admin = await openApp(`/merchants/${merchant.id}`);
  await button(page, 'Publish').click();

  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText('KYC must be approved');
  await expect(sheet).toContainText('Submitted');
  await expect(sheet).toContainText('Charges must be enabled');
  expect(await admin.get(`/merchants/${merchant.id}`)).toMatchObject({ published: false });
});

test('publishing and suspending are recorded in History', async ({ page, backend, openApp }) => {
  const { id } = await backend.addMerchant({ status: 'registered' });
  await backend.ingest('payment-setups', {
    merchantId: id,
    processorAccountId: uniqueId('acct'),
    payoutsEnabled: true,
    chargesEnabled: true,
  });
  const admin = await openApp(`/merchants/${id}?tab=history`);
  const sheet = page.getByRole('dialog');

  await button(page, 'Publish').click();
  await button(sheet, 'Publish').click();
  await expect(page.getByRole('listitem').first()).toContainText('Published');

  await button(page, 'More actions').click();
  await sheet.getByRole('button', { name: /^Suspend/ }).click();
  await field(page, 'Reason').fill('          ');
  await expect(button(sheet, 'Suspend')).toBeDisabled();
  await field(page, 'Reason').fill('Chargebacks <b>tripled</b>');
  await button(sheet, 'Suspend').click();

  await expect(page.getByRole('listitem').first()).toContainText(/Suspended.*Chargebacks <b>tripled<\/b>/);
  expect(await admin.get(`/merchants/${id}`)).toMatchObject({ status: 'suspended', published: false });
});

test('a stale edit is refused, keeps what was typed, and then loses neither change', async ({
  page,
  backend,
  openApp,
}) => {
  const { id } = await backend.addMerchant({ phone: undefined });
  const admin = await openApp(`/merchants/${id}`);
  await button(page, 'Edit').click();
  await field(page, 'Trading name').fill('Harbour Bakery');

  await button(page, 'Cancel').click();
  await button(page, 'Keep editing').click();

  const { version } = await admin.get(`/merchants/${id}`);
  await admin.patch(`/merchants/${id}`, { version, legalName: 'Harbour Foods Ltd' });
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('→ Harbour Foods Ltd');
  await expect(field(page, 'Trading name')).toHaveValue('Harbour Bakery');
  await expect(field(page, 'Legal name')).toHaveValue('Harbour Foods Ltd');

  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Harbour Bakery' })).toBeVisible();
  expect(await admin.get(`/merchants/${id}`)).toMatchObject({ legalName: 'Harbour Foods Ltd' });
});

test('Acceptance 12: a landscape tablet shows the sidebar, and the detail beside the list', async ({
  page,
  backend,
  openApp,
}) => {
  const merchant = await backend.addMerchant();
  await page.setViewportSize(TABLET);
  await openApp('/');
  const sidebar = page.getByRole('navigation', { name: 'Sections' });
  await sidebar.getByRole('link', { name: 'Merchants', exact: true }).click();

  const row = rowOf(page, merchant.tradingName);
  const detail = page.getByRole('heading', { name: merchant.tradingName });
  await row.click();
  await expect(detail).toBeVisible();
  await expect(page).toHaveURL(`/merchants/${merchant.id}`);
  const [left, middle, right] = await Promise.all([sidebar, row, detail].map((part) => part.boundingBox()));
  expect(left.x + left.width).toBeLessThanOrEqual(middle.x);
  expect(middle.x + middle.width).toBeLessThanOrEqual(right.x);
});
