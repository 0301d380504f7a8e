import { readFile } from 'node:fs/promises';
import { ACCOUNTS, expect, test } from './support/test';

const button = (scope, name) => scope.getByRole('button', { name, exact: true });
const sheet = (page) => page.getByRole('dialog');

async function sample(name, contentType) {
  const contentBase64 = await readFile(
    new URL(`../server/test/documents/${name}`, import.meta.url),
    'base64',
  );
  return { id: name, name, contentType, contentBase64 };
}

test.describe(() => {
  test.use({ database: 'empty' });

  test('an officer takes a case, leaves a note, decides it and is offered the next free one', async ({
    page,
    backend,
    openApp,
  }) => {
    const cases = [];
    for (const [tradingName, score] of [
      ['Alder Books', 30],
      ['Birch Cycles', 20],
      ['Cedar Deli', 10],
    ]) {
      const { id: merchantId } = await backend.addMerchant({ tradingName });
      cases.push(await backend.addCase({ merchantId, kind: 'mid', score }));
    }
    const colleague = await backend.signIn();
    await colleague.post(`/compliance/${cases[1].id}/assign`, { adminId: colleague.session.user.id });
    await openApp('/compliance', ACCOUNTS.compliance);
    const row = (name) => page.getByRole('button', { name });
    await expect(row('Birch Cycles')).toContainText(/Waiting .* · Held by Demo Admin/);
    await page.getByRole('checkbox', { name: 'Unassigned' }).click();
    await expect(row(/Alder|Birch|Cedar/)).toHaveCount(2);

    await row('Alder Books').click();
    await button(page, 'Take').click();
    await expect(page.getByText('Held by you', { exact: true })).toBeVisible();

    // The note's first reply is lost.
    await page.route('**/notes', (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await button(page, 'Add note').click();
    await sheet(page).getByRole('textbox', { name: 'Note' }).fill('Rang the owner');
    await button(sheet(page), 'Save').click();
    await expect(sheet(page).getByRole('alert')).toBeVisible();
    await button(sheet(page), 'Save').click();
    await expect(sheet(page)).toBeHidden();
    await expect(page.getByText('Rang the owner')).toHaveCount(1);
    expect((await colleague.get(`/compliance/${cases[0].id}/notes`)).items).toHaveLength(1);

    await button(page, 'Approve').click();
    await button(sheet(page), 'Approve').click();
    await button(page, 'Next case: Cedar Deli').click();
    await expect(page).toHaveURL(new RegExp(cases[2].id));

    await button(page, 'Back').click();
    await page.getByRole('searchbox').fill('alder boks');
    await expect(row('Alder Books')).toContainText(/Approved.*Demo Compliance/);
  });
});

test('deciding a colleague’s case asks first, even if they take it while the sheet is open', async ({
  page,
  backend,
  openApp,
}) => {
  const { id } = await backend.addCase({ merchantId: (await backend.addMerchant()).id });
  const colleague = await backend.signIn();
  await openApp(`/compliance/${id}`, ACCOUNTS.compliance);
  await button(page, 'Approve').click();
  await colleague.post(`/compliance/${id}/assign`, { adminId: colleague.session.user.id });
  await expect(page.getByText('Held by Demo Admin')).toBeAttached();
  await button(sheet(page), 'Approve').dblclick();
  await expect(sheet(page)).toContainText('Demo Admin holds this case');
  expect((await colleague.get(`/compliance/${id}`)).status).toBe('open');

  await button(sheet(page), 'Approve').click();
  await expect(page.getByText('Approved by Demo Compliance')).toBeVisible();
});

test('an iPhone’s photo is shown upright, and a web page is only named', async ({
  page,
  backend,
  openApp,
}) => {
  const { id } = await backend.addCase({
    merchantId: (await backend.addMerchant()).id,
    documents: [
      await sample('sideways.heic', 'image/heic'),
      { id: 'page', name: 'Shop.html', contentType: 'text/html', contentBase64: btoa('<h1>Shop</h1>') },
    ],
  });
  await openApp(`/compliance/${id}`, ACCOUNTS.compliance);
  await page.getByRole('button', { name: 'sideways.heic' }).click();
  await expect(page.frameLocator('iframe').getByRole('img')).toHaveJSProperty('naturalHeight', 256);
  await button(page, 'Back').click();

  await page.getByRole('button', { name: 'Shop.html' }).click();
  await expect(page.getByText('Its type is text/html')).toBeVisible();
  await expect(page.locator('iframe')).toHaveCount(0);
});

test('a PDF that needs a password says so, and one that only forbids copying is shown', async ({
  page,
  backend,
  openApp,
}) => {
  const { id } = await backend.addCase({
    merchantId: (await backend.addMerchant()).id,
    documents: [
      await sample('locked.pdf', 'application/pdf'),
      await sample('restricted.pdf', 'application/pdf'),
    ],
  });
  await openApp(`/compliance/${id}`, ACCOUNTS.compliance);
  await page.getByRole('button', { name: 'locked.pdf' }).click();
  await expect(page.getByText('It is protected by a password. Ask for a copy without one.')).toBeVisible();
  await button(page, 'Back').click();

  await page.getByRole('button', { name: 'restricted.pdf' }).click();
  await expect(page.frameLocator('iframe').locator('canvas')).toHaveText('Bank statement');
  await button(page, 'Back').click();
  await expect(page.getByText(/^Opened (locked|restricted).pdf$/)).toHaveCount(2);
});
