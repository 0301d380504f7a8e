import { loseNextReply } from './support/network';
import { staffAt } from './support/records';
import { expect, test, uniqueId } from './support/test';

/** Taps the sheet's button, and waits until the app has given up on the reply. */
async function tapUnanswered(page, name = 'Save') {
  const { button, sheet, sees } = staffAt(page);
  await loseNextReply(page);
  await button(name, sheet).click();
  await sees('Can’t reach the server');
}

test('after a lost reply, tapping again moves stock once and reports a deletion as done', async ({
  page,
  backend,
  openApp,
}) => {
  const { button, fill, sees, submit } = staffAt(page);
  const id = uniqueId('product');
  await backend.ingest('products', { id, sku: id, name: 'Reader', priceMinor: 900, stock: 10 });
  const admin = await openApp(`/products/${id}`);

  await button('Adjust stock').click();
  await fill({ Quantity: '5', Reason: 'Delivery' });
  await tapUnanswered(page);
  await sees('15 in stock');
  await submit();
  expect(await admin.get(`/products/${id}`)).toMatchObject({ stock: 15 });

  await button('Delete product').click();
  await tapUnanswered(page, 'Delete');
  await submit('Delete');
  await sees('Deleted');
});

test('a suspension can be tapped again as it is, and is then reported as done', async ({
  page,
  backend,
  openApp,
}) => {
  const { button, fill, row, sheet, submit } = staffAt(page);
  const { id } = await backend.addMerchant();
  const admin = await openApp(`/merchants/${id}`);
  await button('More actions').click();
  await row(/^.?Suspend/, sheet).click();
  await fill({ Reason: 'Chargebacks tripled' });
  await tapUnanswered(page, 'Suspend');
  await submit('Suspend');
  expect((await admin.get(`/audit?targetId=${id}`)).items).toMatchObject([{ action: 'merchant.suspend' }]);
});

test('a typo corrected after a lost reply leaves one merchant, spelt right', async ({ page, openApp }) => {
  const { button, fill, sheet, submit } = staffAt(page);
  const email = `${uniqueId('fern')}@example.com`;
  const admin = await openApp('/merchants');
  await button('Add merchant').first().click();
  await fill({
    'Legal name': 'Quillwort Ltd',
    'Trading name': 'Quilwort',
    Email: email,
    Phone: '+44 7400 987654',
  });
  await button('Country', sheet).click();
  await sheet.getByRole('searchbox').fill('uk');
  await page.getByRole('radio', { name: 'United Kingdom' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(1);
  await tapUnanswered(page);

  await fill({ 'Trading name': 'Quillwort' });
  await submit();
  expect((await admin.get(`/merchants?q=${email}`)).items).toMatchObject([{ tradingName: 'Quillwort' }]);
});

test('so does one in any other new record', async ({ page, openApp }) => {
  const { button, fill, submit } = staffAt(page);
  const name = uniqueId('Sam');
  const admin = await openApp('/technicians');
  await button('Add technician').click();
  await fill({ Name: name, Region: 'Knet' });
  await tapUnanswered(page);
  await fill({ Region: 'Kent' });
  await submit();
  expect((await admin.get(`/technicians?q=${name}`)).items).toMatchObject([{ region: 'Kent' }]);
});
