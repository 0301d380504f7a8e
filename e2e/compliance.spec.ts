import { drawObject, PDFDocument, PDFName, PDFString, scale } from 'pdf-lib';
import { ACCOUNTS, DEMO_CODE, expect, test as base } from './support/test';

const test = base.extend({
  /** Opens a new merchant's case as the compliance officer. */
  openCase: ({ backend, openApp }, use) =>
    use(async (fields) => {
      const merchant = await backend.addMerchant({ status: 'registered', kycStatus: 'submitted' });
      const record = await backend.addCase({ merchantId: merchant.id, ...fields });
      const officer = await openApp(`/compliance/${record.id}`, ACCOUNTS.compliance);
      return { merchant, record, officer, reread: () => officer.get(`/compliance/${record.id}`) };
    }),
});

const button = (scope, name) => scope.getByRole('button', { name, exact: true });
const sheet = (page) => page.getByRole('dialog');
const reasonField = (page) => sheet(page).getByRole('textbox', { name: 'Reason' });

test('Acceptance 7: five minutes after the last MFA, approving a KYC case asks for a code before it saves', async ({
  page,
  openCase,
}) => {
  const { officer, reread } = await openCase({ kind: 'kyc' });
  await officer.ageMfa();
  await button(page, 'Approve').click();
  await button(sheet(page), 'Approve').click();

  await expect(sheet(page)).toContainText('Confirm it’s you');
  expect((await reread()).status).toBe('open');

  await page.getByLabel('6-digit code').fill(DEMO_CODE);
  await expect(page.getByText(`Approved by ${officer.session.user.name}`)).toBeVisible();
  expect(await reread()).toMatchObject({ status: 'approved', merchant: { kycStatus: 'approved' } });
});

test('Acceptance 8: rejecting an AML case cannot be saved without a reason', async ({ page, openCase }) => {
  const { reread } = await openCase({
    kind: 'aml',
    riskTier: 'high',
    score: 91,
    reasons: ['Structured deposits'],
  });
  await expect(page.getByText('Structured deposits')).toBeVisible();
  await button(page, 'Reject: concern confirmed').click();

  const save = button(sheet(page), 'Reject');
  await expect(save).toBeDisabled();
  for (const weak of [' '.repeat(10), 'Too short']) {
    await reasonField(page).fill('Funds of unknown origin');
    await expect(save).toBeEnabled();
    await reasonField(page).fill(weak);
    await expect(save).toBeDisabled();
  }
  await reasonField(page).fill('Funds of unknown origin');
  await save.click();
  await expect(sheet(page)).toBeHidden();
  expect(await reread()).toMatchObject({ status: 'rejected', decisionReason: 'Funds of unknown origin' });
});

test('a decision waits for evidence that changed, and yields to a colleague’s', async ({
  page,
  backend,
  openCase,
}) => {
  const { record, reread } = await openCase({ kind: 'charity' });
  await button(page, 'Reject').click();
  await reasonField(page).fill('Not on the register');
  await backend.ingest('compliance-cases', { ...record, reasons: ['Register entry found'] });
  await button(sheet(page), 'Reject').click();
  await expect(sheet(page)).toContainText('The evidence changed');
  await expect(sheet(page)).toContainText('New reason: Register entry found');
  expect((await reread()).status).toBe('open');

  await button(page, 'Cancel').click();

  await expect(sheet(page)).toBeHidden();
  await button(page, 'Reject').click();
  await button(sheet(page), 'Mark reviewed').click();
  await expect(sheet(page)).toBeHidden();
  await button(page, 'Reject').click();
  await expect(reasonField(page)).toHaveValue('Not on the register');

  const colleague = await backend.signIn();
  await colleague.post(`/compliance/${record.id}/decision`, { decision: 'approve' });
  await button(sheet(page), 'Reject').click();
  await expect(sheet(page)).toContainText(`Already approved by ${colleague.session.user.name}`);
});

const ALARM = "console.log('a document ran script')";

const file = (name, contentType, content) => ({
  id: name,
  name,
  contentType,
  contentBase64: Buffer.from(content).toString('base64'),
});

// A red square in JPEG 2000, which scanners use and pdf.js decodes with WebAssembly.
const RED_SCAN =
  'AAAADGpQICANCocKAAAAFGZ0eXBqcDIgAAAAAGpwMiAAAAAtanAyaAAAABZpaGRyAAAAIAAAACAAAwcHAAAAAAAPY29scgEAAAAAABAAAACuanAyY/9P/1EALwAAAAAAIAAAACAAAAAAAAAAAAAAACAAAAAgAAAAAAAAAAAAAwcBAQcBAQcBAf9SAAwAAAABAQUEBAAB/1wAE0BASEhQSEhQSEhQSEhQSEhQ/2QAJQABQ3JlYXRlZCBieSBPcGVuSlBFRyB2ZXJzaW9uIDIuNS4w/5AACgAAAAAAJwAB/5PPtAgHX4DfgAgAgICAgICAgICAgICAgICA/9k=';

async function statement() {
  const pdf = await PDFDocument.create();
  for (let number = 1; number <= 12; number++)
    pdf.addPage().drawText(`Statement page ${number}`, { x: 50, y: 750 });
  const scan = pdf.context.stream(Buffer.from(RED_SCAN, 'base64'), {
    Subtype: 'Image',
    Filter: 'JPXDecode',
    Width: 32,
    Height: 32,
    BitsPerComponent: 8,
    ColorSpace: 'DeviceRGB',
  });
  const cover = pdf.getPage(0);
  cover.pushOperators(scale(600, 600), drawObject(cover.node.newXObject('Scan', pdf.context.register(scan))));
  pdf.catalog.set(PDFName.of('OpenAction'), pdf.context.obj({ S: 'JavaScript', JS: PDFString.of(ALARM) }));
  return pdf.save();
}

test('documents are drawn, and one that is not what it claims gives a message and runs nothing', async ({
  page,
  openCase,
}) => {
  const logged = [];
  page.on('console', (message) => logged.push(message.text()));
  await openCase({
    documents: [
      file('statement.pdf', 'application/pdf', await statement()),
      file('passport.png', 'image/png', await page.screenshot()),
      file('page.pdf', 'application/pdf', `<html><script>${ALARM}</script></html>`),
      file('drawing.png', 'image/png', `<svg xmlns="http://www.w3.org/2000/svg" onload="${ALARM}"/>`),
    ],
  });
  const viewer = page.frameLocator('iframe');
  const view = async (name, check) => {
    await page.getByRole('button', { name }).click();
    await check();
    await button(page, 'Back').click();
  };

  await view('statement.pdf', async () => {
    const first = viewer.locator('canvas').first();
    await expect(first).toHaveText('Statement page 1');
    const centreOf = (canvas) => [
      ...canvas.getContext('2d').getImageData(canvas.width / 2, canvas.height / 2, 1, 1).data,
    ];
    expect(await first.evaluate(centreOf)).toEqual([255, 0, 0, 255]);
    expect(await first.evaluate(() => window.origin)).toBe('null');
    await viewer.locator('main > div').nth(11).scrollIntoViewIfNeeded();
    await expect(viewer.locator('canvas').last()).toHaveText('Statement page 12');
    expect(await viewer.locator('canvas').count()).toBeLessThan(6);
  });
  await view('passport.png', () => expect(viewer.getByRole('img', { name: 'passport.png' })).toBeVisible());
  await view('page.pdf', () =>
    expect(page.getByText('is not the PDF file that it claims to be')).toBeVisible(),
  );
  await view('drawing.png', () =>
    expect(page.getByText('is not the PNG file that it claims to be')).toBeVisible(),
  );

  expect(logged.filter((line) => /ran script|Content Security Policy/.test(line))).toEqual([]);
});

const pdf = (content) => file('statement.pdf', 'application/pdf', content);

test('a case cannot be approved on a replacement that the officer has not opened', async ({
  page,
  backend,
  openCase,
}) => {
  const letter = file('letter.pdf', 'application/pdf', 'A letter');
  const { merchant, record, reread } = await openCase({ documents: [pdf('The first'), letter] });
  await page.getByRole('button', { name: 'statement.pdf' }).click();
  await button(page, 'Back').click();
  await backend.ingest('compliance-cases', { ...record, documents: [pdf('The second'), letter] });
  await backend.ingest('merchants', { ...merchant, status: 'suspended' });
  await page.getByRole('button', { name: 'letter.pdf' }).click();
  await button(page, 'Back').click();
  await expect(page.getByRole('button', { name: 'statement.pdf' })).toContainText('Replaced');

  async function openReplacement(outcome) {
    await button(page, 'Approve').click();
    await expect(sheet(page)).toContainText('statement.pdf was replaced');
    await button(sheet(page), 'Open it').click();
    await expect(outcome).toBeVisible();
    await button(page, 'Back').click();
  }
  // A file that never arrived has not been opened.
  await page.route('**/api/**/documents/*', (route) => route.abort());
  await openReplacement(button(page, 'Retry'));
  await page.unrouteAll();
  await openReplacement(page.getByText('is not the PDF file that it claims to be'));

  await button(page, 'Approve').click();
  await expect(sheet(page)).toContainText(/Merchant’s status.*Registered.*Suspended/);
  await button(sheet(page), 'Mark reviewed').click();
  await expect(sheet(page)).toBeHidden();
  expect((await reread()).status).toBe('open');

  await button(page, 'Approve').click();
  await button(sheet(page), 'Approve').click();
  await expect.poll(async () => (await reread()).status).toBe('approved');
});

test('a replacement stays marked after the app restarts', async ({ page, backend, openCase }) => {
  const { record, officer } = await openCase({ documents: [pdf('The first')] });
  await page.getByRole('button', { name: 'statement.pdf' }).click();
  await expect.poll(async () => (await officer.get(`/audit?targetId=${record.id}`)).items).toHaveLength(1);
  await backend.ingest('compliance-cases', { ...record, documents: [pdf('The second')] });
  await page.goto(`/compliance/${record.id}`);
  await button(page, 'Approve').click();
  await expect(sheet(page)).toContainText('Open statement.pdf before you decide');
});

test('news on a decided case is shown apart from its evidence, and waits for an officer', async ({
  page,
  backend,
  openCase,
}) => {
  const { merchant, record, officer, reread } = await openCase({
    kind: 'aml',
    documents: [pdf('The first')],
  });
  await officer.post(`/compliance/${record.id}/decision`, { decision: 'approve' });
  const documents = [pdf(await statement())];
  await backend.ingest('compliance-cases', { ...record, reasons: ['New sanctions match'], documents });

  await page.goto('/compliance?show=news');
  await page.getByRole('button', { name: merchant.tradingName }).click();
  await expect(page.getByText('New sanctions match')).toBeVisible();
  await page.getByRole('button', { name: /statement.pdf.*Replacement/ }).click();
  await expect(page.frameLocator('iframe').locator('canvas').first()).toHaveText('Statement page 1');
  await button(page, 'Back').click();

  await button(page, 'Mark news as reviewed').click();
  await button(sheet(page), 'Mark reviewed').click();
  await expect(sheet(page)).toBeHidden();
  expect(await reread()).toMatchObject({ status: 'approved', newsAt: null });
});
