import { test as base, expect } from '@playwright/test';
import { backendAt } from './backend';
import { startServer } from './server';

export { expect };
export { ACCOUNTS, daysAgo, DEMO_CODE, uniqueId } from './backend';

export const TABLET = { width: 1180, height: 820 };
export const UPRIGHT_TABLET = { width: 820, height: 1180 };

const SERVER_START_MS = 180_000;

export const test = base.extend({
  /**
   * `shared` starts empty and keeps what earlier tests put in. `empty` is a server of the test's own, which
   * costs a few seconds. `sample` holds the demo's data, is shared too, and costs up to a minute once.
   */
  database: ['shared', { option: true }],

  sharedServers: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const servers = new Map();
      await use(servers);
      await Promise.all([...servers.values()].map((server) => server.stop()));
    },
    { scope: 'worker' },
  ],

  backend: [
    async ({ database, sharedServers }, use) => {
      const server = sharedServers.get(database) ?? (await startServer({ sample: database === 'sample' }));
      if (database !== 'empty') sharedServers.set(database, server);
      await use(backendAt(server.url));
      if (database === 'empty') await server.stop();
    },
    { timeout: SERVER_START_MS },
  ],

  baseURL: ({ backend }, use) => use(backend.url),

  page: async ({ page }, use) => {
    const crashes = [];
    page.on('pageerror', (error) => crashes.push(error.message));
    page.on('console', (message) => {
      // Only `console.error` has arguments; the browser's own notes of refused requests have none.
      if (message.type() === 'error' && message.args().length > 0) crashes.push(message.text());
    });
    await use(page);
    expect(crashes, 'errors in the page').toEqual([]);
  },

  /** Opens the app at a path, already signed in. Gives the API as that same session. */
  openApp: ({ page, backend }, use) =>
    use(async (path = '/', account) => {
      const admin = await backend.signIn(account);
      await page.goto('/healthz');
      await page.evaluate(
        (session) => sessionStorage.setItem('session', session),
        JSON.stringify(admin.session),
      );
      await page.goto(path);
      return admin;
    }),
});
