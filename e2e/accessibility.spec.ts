import AxeBuilder from '@axe-core/playwright';
import { expect, TABLET, test } from './support/test';

async function expectAccessible(page) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  // Retried, since a sheet that is still fading in has the wrong contrast.
  await expect(async () => {
    const { violations } = await new AxeBuilder({ page })
      .withTags(['wcag2a', 'wcag2aa', 'wcag21aa'])
      .analyze();
    expect(
      violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`)),
    ).toEqual([]);
  }).toPass({ timeout: 30_000 });
}

for (const [name, options] of Object.entries({
  'a phone in light mode': { colorScheme: 'light' },
  'a tablet in dark mode': { colorScheme: 'dark', viewport: TABLET },
})) {
  test.describe(name, () => {
    test.use(options);

    test('sign-in, Home, a list, a record and a form meet WCAG AA', async ({ page, backend, openApp }) => {
      const merchant = await backend.addMerchant();
      await page.goto('/');
      await expectAccessible(page);

      await openApp('/home');
      await expectAccessible(page);
      await page.goto('/merchants');
      await expectAccessible(page);
      await page.goto(`/merchants/${merchant.id}`);
      await expectAccessible(page);
      await page.getByRole('button', { name: 'Edit', exact: true }).click();
      await expectAccessible(page);
    });
  });
}
