import { ACCOUNTS, expect, test } from './support/test';

test('an unknown link says so, keeps its address, and leads to the admin’s first section', async ({
  page,
  openApp,
}) => {
  await openApp('/merchnts/mer_1', ACCOUNTS.compliance);
  await expect(page.getByRole('heading', { name: 'Page not found' })).toBeVisible();
  await expect(page).toHaveURL('/merchnts/mer_1');

  await page.getByRole('button', { name: 'Go to Compliance' }).click();
  await expect(page).toHaveURL('/compliance');
});
