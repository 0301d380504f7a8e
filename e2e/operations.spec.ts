import { staffAt } from './support/records';
import { ACCOUNTS, daysAgo, expect, TABLET, test, uniqueId } from './support/test';

test.use({ viewport: TABLET });

test('stock, devices, installations, fundraising and releases', async ({ page, backend, openApp }) => {
  const { open, button, row, sees, sheet, fill, pick, save, submit } = staffAt(page);
  const name = uniqueId('A');
  const { id: merchantId, tradingName } = await backend.addMerchant();
  await backend.ingest('devices', { serial: name, merchantId, online: true, lastSeenAt: daysAgo(1) });
  await backend.ingest('fundraising', { id: name, merchantId, cause: 'A new roof' });
  await openApp('/products');

  await save('Add product', {
    Name: name,
    SKU: name,
    Price: '49',
    'Opening stock': '10',
    'Reorder level': '3',
  });
  await button('Adjust stock').click();
  await sheet.getByRole('radio', { name: 'Remove' }).click();
  await fill({ Quantity: '11', Reason: 'Damaged' });
  await button('Save', sheet).click();
  await sees('Only 10 in stock');
  await fill({ Quantity: '8' });
  await submit();
  await save('Edit', { Price: '45' });
  await page.getByRole('checkbox', { name: 'Low stock' }).click();
  await expect(row(name)).toContainText(/£45.00.*2 left/);

  await open('Devices');
  await pick('Merchant', tradingName);
  await expect(page.getByRole('tab', { name: 'Offline' })).toHaveText('Offline1');
  await expect(row(name)).toContainText('a day ago');

  await open('Technicians');
  await save('Add technician', { Name: name, Region: 'Wales' });
  await open('Installations');
  await button('Add installation').click();
  await pick('Merchant', tradingName);
  await pick('Technician', name);
  await fill({ Date: '2099-07-01', Time: '9.30' });
  await submit();
  await sees('1 Jul 2099, 09:30');
  await button('Mark done').click();
  await button('Confirm', sheet).click();
  await sees('booked for a later day');
  await submit('Cancel');
  await save('Cancel visit', {}, 'Confirm');
  await sees('Status: Scheduled → Cancelled');

  await open('Fundraising');
  await row(tradingName).click();
  await save('Reject', { Reason: 'Not a registered charity' }, 'Reject');
  await sees('“Not a registered charity”');

  await open('App releases');
  await save('Add release', { Version: name });
  await save('Edit', { Notes: 'Faster start-up' });
  await expect(row(name)).toContainText('Faster start-up');
});

test('an edit keeps what a colleague changed meanwhile, and a listed record opens offline', async ({
  page,
  context,
  openApp,
}) => {
  const { open, button, row, sees, sheet, fill, submit } = staffAt(page);
  const [name, other] = [uniqueId('A'), uniqueId('B')];
  const admin = await openApp('/');
  const { id } = await admin.post('/technicians', { name, region: 'Avon' });
  await admin.post('/technicians', { name: other, region: 'Avon' });

  await open('Technicians');
  await row(name).click();
  await button('Edit').click();
  await fill({ Name: `${name} Jr` });
  await admin.patch(`/technicians/${id}`, { region: 'Argyll' });
  await button('Save', sheet).click();
  await sees('meanwhile');
  await sees('Region: Avon → Argyll');
  await submit();
  expect(await admin.get(`/technicians/${id}`)).toMatchObject({ name: `${name} Jr`, region: 'Argyll' });

  await context.setOffline(true);
  await row(other).click();
  await expect(page.getByText(other)).toHaveCount(2);
  await expect(button('Edit')).toBeDisabled();
});

test('an admin without `merchants` picks one by name, and cannot find it by its contact details', async ({
  page,
  backend,
  openApp,
}) => {
  const { button, sheet, fill, pick, submit } = staffAt(page);
  const { tradingName, email } = await backend.addMerchant({ email: `${uniqueId('private')}@example.com` });
  await openApp('/installations', ACCOUNTS.operations);
  await button('Add installation').click();

  await button('Merchant').click();
  await sheet.getByRole('searchbox').fill(email);
  await expect(sheet.getByText('No matches')).toBeVisible();
  await button('Close', sheet).click();
  await expect(page.getByRole('dialog')).toHaveCount(1);

  await pick('Merchant', tradingName);
  await fill({ Date: '2099-08-01' });
  await submit();
  await expect(page.getByRole('heading', { name: 'Installation', exact: true })).toBeVisible();
  await expect(page.getByText(tradingName).last()).toBeVisible();
  await expect(page.getByRole('link', { name: tradingName })).toBeHidden();
});
