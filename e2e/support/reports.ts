import { readFile } from 'node:fs/promises';
import { daysAgo, expect, uniqueId } from './test';

/** The server is shared, so each test gives its payments a currency that no other uses. */
export function payments(count, fields) {
  const usual = {
    source: 'pos',
    amountMinor: 1000,
    status: 'succeeded',
    country: 'GB',
    createdAt: daysAgo(1),
  };
  return Array.from({ length: count }, () => ({ id: uniqueId('txn'), ...usual, ...fields }));
}

export const button = (page, name) => page.getByRole('button', { name });

export async function choose(page, chip, option) {
  await page.getByRole('button', { name: chip, exact: true }).click();
  const choice = page.getByRole('dialog').getByRole('radio', { name: option });
  await choice.click();
  await expect(choice).toBeHidden();
}

/** The file that a tap saves, with its lines below the headings. */
export async function saved(page, tapped) {
  const [download] = await Promise.all([page.waitForEvent('download'), tapped.click()]);
  const text = await readFile(await download.path(), 'utf8');
  return { name: download.suggestedFilename(), text, lines: text.trimEnd().split('\r\n').slice(1) };
}
