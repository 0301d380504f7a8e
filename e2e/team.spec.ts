import { readFile } from 'node:fs/promises';
import { loseNextReply } from './support/network';
import { staffAt } from './support/records';
import { ACCOUNTS, DEMO_CODE, expect, TABLET, test } from './support/test';

test.use({ database: 'empty', viewport: TABLET });

test('a leaver loses their access from the app, and the audit log says who took it', async ({
  page,
  backend,
  openApp,
}) => {
  const { open, button, row, sees, sheet, fill, submit } = staffAt(page);
  const leaver = await backend.signIn(ACCOUNTS.support);
  const admin = await openApp('/admins/adm_admin');
  await sees('Only a colleague can change your access');

  await row('Demo Support').click();
  await row('Change permissions').click();
  await sheet.getByRole('switch', { name: 'Merchants' }).click();
  await admin.patch('/admins/adm_support', { permissions: ['support', 'growth'] });
  await button('Save', sheet).click();
  await expect(sheet).toContainText('Support → Support, Growth');
  await submit();
  expect((await leaver.get('/auth/me')).permissions).toEqual(['merchants', 'support', 'growth']);

  await row('Disable').last().click();
  await fill({ Reason: 'Left the firm' });
  await loseNextReply(page);
  await button('Disable', sheet).click();
  await expect(sheet.getByRole('alert')).toBeVisible();
  await submit('Disable');
  await expect(leaver.get('/auth/me')).rejects.toThrow('401');

  await open('Audit');
  await button('Action').click();
  await sheet.getByRole('radio', { name: 'Admin disabled' }).click();
  await expect(row('Demo Support')).toHaveCount(1);
  await row('Demo Support').click();
  await sees('Left the firm');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: /CSV/ }).click(),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toMatch(/Demo Admin,admin.disable,.*Left the firm/);

  await admin.ageMfa();
  const otherDevice = await backend.signIn();
  await open('Settings');
  await row('Change password').click();
  await fill({
    'Current password': 'demo',
    'New password': 'a much longer one',
    'New password again': 'a much longer one',
  });
  await button('Save', sheet).click();
  await sheet.getByLabel('6-digit code').fill(DEMO_CODE);
  await sees('Password changed');
  await expect(otherDevice.get('/auth/me')).rejects.toThrow('401');
});
