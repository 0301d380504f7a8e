import { daysAgo, expect, TABLET, test, uniqueId } from './support/test';

const box = (page) => page.getByRole('searchbox', { name: 'Name, email, phone or ID' });
const button = (scope, name) => scope.getByRole('button', { name, exact: true });
const rows = (page) => page.getByRole('button').filter({ hasText: '· KYC' });
const rowOf = (page, name) => rows(page).filter({ hasText: name });
const marksIn = (scope) => scope.getByTestId('highlight');

/** A link whose optional ID is left out may end its path in a slash. */
const at = (link) => (url) => url.pathname + url.search === link;

/** A word that no other test's merchants have, even with a slip. */
const rareWord = () =>
  Array.from({ length: 12 }, () => 'bcdfghjklmnpqrstvwxz'[Math.floor(Math.random() * 20)]).join('');

test('asks once per pause, keeps the rows meanwhile, and ignores a late reply', async ({
  page,
  backend,
  openApp,
}) => {
  const [slow, quick] = [rareWord(), rareWord()];
  await backend.addMerchant({ tradingName: `Slow ${slow}` });
  await backend.addMerchant({ tradingName: `Quick ${quick}` });
  await page.clock.install();
  await openApp('/merchants');
  await expect(rowOf(page, quick)).toBeVisible();

  const asked = [];
  let held;
  await page.route(/\/api\/merchants\?.*q=\w/, async (route) => {
    const q = new URL(route.request().url()).searchParams.get('q');
    asked.push(q);
    if (q === slow) held = route;
    else await route.continue();
  });

  await page.clock.pauseAt(Date.now() + 60_000);
  for (const letter of slow) {
    await box(page).press(letter);
    await page.clock.runFor(290);
  }
  expect(asked).toEqual([]);
  await page.clock.resume();
  await expect(page.getByText('Searching…')).toBeVisible();
  await expect(rowOf(page, quick)).toBeVisible();

  await box(page).fill(quick);
  await expect(rows(page)).toHaveCount(1);
  await held.continue();
  await box(page).press('Enter');
  await expect(rows(page)).toContainText([quick]);
  await expect(box(page)).toBeFocused();
  expect(asked).toEqual([slow, quick]);
});

test('a row marks what matched, and says why when that is not its name', async ({
  page,
  backend,
  openApp,
}) => {
  const [word, surname] = [rareWord(), rareWord()];
  const { id } = await backend.addMerchant({
    tradingName: `Crêperie ${word}`,
    legalName: 'Noël Holdings SARL',
    country: 'FR',
    phone: '+33612349876',
    kycStatus: 'in_review',
  });
  await backend.ingest('team-members', {
    id: uniqueId('tm'),
    merchantId: id,
    name: `Zoë ${surname}`,
    email: 'zoe@creperie.example',
    role: 'owner',
  });
  await openApp('/');
  await button(page, 'Search merchants').click();
  await expect(box(page)).toBeFocused();
  const row = rowOf(page, word);

  await page.keyboard.type(`${word} CREPE noel`);
  await expect(marksIn(row)).toHaveText(['Crêpe', word, 'Noël']);
  await expect(row).toContainText(/Active.*Noël Holdings SARL.*France · KYC in review/);

  await box(page).fill(`zoe ${surname}`);
  await expect(row).toContainText(`Team member: Zoë ${surname}`);
  await box(page).fill('06 12 34 98 76');
  await expect(row).toContainText('Phone: +33 6 12 34 98 76');
  await expect(row).not.toContainText('Close match');
  await box(page).fill(`${word.slice(0, 5)}a${word.slice(6)}`);
  await expect(row).toContainText('Close match');
  await expect(marksIn(row)).toHaveText([word]);
});

test('filters count live, combine, come off as chips, and own up to what they hide', async ({
  page,
  backend,
  openApp,
}) => {
  const word = rareWord();
  for (const [status, country] of [
    ['active', 'GB'],
    ['active', 'FR'],
    ['suspended', 'FR'],
    ['closed', 'FR'],
  ])
    await backend.addMerchant({ tradingName: `${word} ${status}`, status, country });
  await openApp(`/merchants?q=${word}`);
  await button(page, 'Filters').click();
  const sheet = page.getByRole('dialog');
  const choice = (name) => sheet.getByRole('checkbox', { name });

  await expect(choice('Active')).toHaveText('Active2');
  await choice('France').click();
  await expect(choice('Active')).toHaveText('Active1');
  await choice('Active').click();
  await choice('Suspended').click();
  await expect(choice('France')).toHaveText('France2');
  await button(sheet, 'Show 2 merchants').click();

  await expect(page).toHaveURL(/country=FR.*status=active%2Csuspended|status=active%2Csuspended.*country=FR/);
  await expect(page.getByText('2 hidden by filters')).toBeVisible();
  await button(page, 'Remove Active').click();
  await expect(rows(page)).toContainText([`${word} suspended`]);
  await expect(rows(page)).toHaveCount(1);

  await box(page).fill(`${word} closed`);
  await expect(page.getByText('No matches with these filters')).toBeVisible();
  await expect(page.getByText('1 hidden by filters')).toBeVisible();
  await button(page, 'Clear filters').click();
  await expect(rowOf(page, `${word} closed`)).toBeVisible();
});

test('Back keeps the search, filters and place, and an empty box offers them again', async ({
  page,
  backend,
  openApp,
}) => {
  const word = rareWord();
  const first = await backend.addMerchant({
    tradingName: `${word} 0`,
    legalName: 'Chain Ltd',
    createdAt: daysAgo(1),
  });
  await backend.ingest(
    'merchants',
    Array.from({ length: 39 }, (_, n) => ({
      ...first,
      id: uniqueId('mer'),
      tradingName: `${word} ${n + 1}`,
    })),
  );
  const link = `/merchants?q=${word}&status=active`;
  await openApp(link);
  await expect(page.getByText('40 merchants')).toBeVisible();

  const row = rowOf(page, `${word} 0`);
  await rows(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(row).toBeInViewport({ ratio: 1, timeout: 300 });
  }).toPass();
  await row.click();
  await expect(page.getByRole('heading', { name: first.tradingName })).toBeVisible();
  await page.goBack();
  await expect(row).toBeInViewport();
  await expect(box(page)).toHaveValue(word);
  await expect(page).toHaveURL(at(link));

  await button(page, 'Clear search').click();
  await expect(page.getByRole('group', { name: 'Recently opened' })).toContainText(first.tradingName);
  await button(page.getByRole('group', { name: 'Recent searches' }), word).click();
  await expect(box(page)).toHaveValue(word);
});

test('offline, it searches the cached merchants and says so, then asks the server again', async ({
  page,
  context,
  backend,
  openApp,
}) => {
  const word = rareWord();
  await backend.addMerchant({ tradingName: `Łódź ${word}`, legalName: 'Rowery SA' });
  await openApp('/merchants');
  await expect(rowOf(page, word)).toBeVisible();

  await context.setOffline(true);
  await backend.addMerchant({ tradingName: `Lodz Later ${word}` });
  await box(page).fill(`lodz ${word}`);
  const note = page.getByText(/Searched only the .* saved on this device/);
  await expect(note).toBeVisible();
  await expect(marksIn(rows(page))).toHaveText(['Łódź', word]);

  await context.setOffline(false);
  await expect(rows(page)).toHaveCount(2);
  await expect(note).toBeHidden();
});

test('a keyboard alone finds and opens a merchant', async ({ page, backend, openApp }) => {
  const word = rareWord();
  const second = await backend.addMerchant({ tradingName: `${word} Annex` });
  await backend.addMerchant({ tradingName: word });
  await page.setViewportSize(TABLET);
  await openApp('/merchants');
  await expect(box(page)).toBeVisible();

  await page.keyboard.press('/');
  await page.keyboard.type(word);
  await expect(page.getByText('2 merchants', { exact: true })).toBeVisible();
  await expect(page).toHaveURL(at(`/merchants?q=${word}`));
  await expect(marksIn(rows(page)).first()).toBeVisible();
  for (const key of ['ArrowDown', 'ArrowDown', 'ArrowDown', 'ArrowUp', 'ArrowDown', 'Enter'])
    await page.keyboard.press(key);
  await expect(page).toHaveURL(`/merchants/${second.id}?q=${word}`);
});

test('a merchant picker uses the same search', async ({ page, backend, openApp }) => {
  const word = rareWord();
  const { id } = await backend.addMerchant({ tradingName: `Straße ${word}` });
  await openApp('/transactions');
  await button(page, 'Merchant').click();
  const sheet = page.getByRole('dialog');

  await sheet.getByRole('searchbox').fill(`strase ${word}`);
  await expect(marksIn(sheet)).toHaveText(['Straße', word]);
  await expect(sheet).toContainText('Close match');
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL(at(`/transactions?merchantId=${id}`));
});
