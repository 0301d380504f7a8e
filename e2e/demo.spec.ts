import { expect, test } from './support/test';

test.use({ database: 'sample' });

test('the demo’s sample fills every queue, and its page has a content policy', async ({ page, openApp }) => {
  const admin = await openApp('/home');
  await expect(page.getByText('Revenue · Today')).toBeVisible();
  expect((await admin.get('/actions')).items).toHaveLength(8);
  expect((await admin.get('/metrics?period=30d')).currencies).toEqual(['GBP', 'EUR', 'JPY', 'USD']);

  const { 'content-security-policy': policy } = (await page.reload()).headers();
  expect(policy).toContain("default-src 'self'");
  expect(policy).toContain("frame-ancestors 'none'");
});
