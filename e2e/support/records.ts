import { expect } from './test';

/** What staff do on the Growth and Operations screens. */
export function staffAt(page) {
  const sheet = page.getByRole('dialog').last();
  const button = (name, scope = page) => scope.getByRole('button', { name, exact: true });
  const row = (text, scope = page) => scope.getByRole('button').filter({ hasText: text });

  async function fill(fields) {
    for (const [label, value] of Object.entries(fields))
      await sheet.getByLabel(label, { exact: true }).fill(value);
  }

  async function submit(name = 'Save') {
    await button(name, sheet).click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }

  return {
    sheet,
    button,
    row,
    fill,
    submit,
    open: (section) => page.getByRole('navigation').getByRole('link', { name: section, exact: true }).click(),
    sees: (text) => expect(page.getByText(text).first()).toBeVisible(),

    /** Opens a form with a button, fills it in and saves it. */
    async save(opener, fields, submitLabel) {
      await button(opener).click();
      await fill(fields);
      await submit(submitLabel);
    },

    async pick(label, name) {
      await button(new RegExp(`^${label}($|[:,])`)).click();
      await sheet.getByRole('searchbox').fill(name);
      await expect(row(name, sheet)).toHaveCount(1);
      await row(name, sheet).click();
      await expect(page.getByRole('searchbox', { name: 'Search', exact: true })).toBeHidden();
    },
  };
}
