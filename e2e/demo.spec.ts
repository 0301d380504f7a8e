import { expect, test } from './support/test';

test.use({ database: 'sample' });

test('the demo’s sample fills every queue, and its page has a content policy', async ({ page, openApp }) => {
  const admin = await openApp('/home');
  await expect(page.getByText('Revenue · Today')).toBeVisible();
  const filled = (await admin.get('/actions')).items.map(({ queue }) => queue);
  expect(filled.filter((queue) => queue !== 'alerts')).toHaveLength(10);
  expect((await admin.get('/metrics?period=30d')).currencies).toEqual(['GBP', 'EUR', 'JPY', 'USD']);

  const { 'content-security-policy': policy } = (await page.reload()).headers();
  expect(policy).toContain("default-src 'self'");
  expect(policy).toContain("frame-ancestors 'none'");
});

test('an outage can be staged and ended', async ({ page, request, openApp }) => {
  test.slow();
  await openApp('/alerts');
  await request.put('/demo/outage');
  await page
    .getByRole('button', { name: /^Online payments in Wales: 1\d% succeed/ })
    .click({ timeout: 60_000 });
  await request.delete('/demo/outage');
  await expect(page.getByText('Back to usual')).toBeVisible({ timeout: 100_000 });
});
