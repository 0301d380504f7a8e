import { expect, test, vi } from 'vitest';
import { startConsole } from '../../test/console';
import { ENDPOINTS, neededQueryOf } from '../../test/endpoints';
import { aCase, aMessage, aPayment } from '../../test/records';
import { PreparingClient } from '../core/db/prepared';
import { TABLE_TOPICS } from './table-topics';

/** By path, the topics of tables that a read touches and need not follow. */
const UNFOLLOWED = {
  // Only for a record's present name.
  '/audit': /./,
  '/audit/:id': /./,
  '/commands': /merchants/,
  '/commands/:id': /merchants/,
  // For what they do not show, what never changes, or the reader's own doing.
  '/compliance/:id': /billing|history/,
  '/compliance/:id/documents/:documentId/pages': /cases/,
  '/merchant-options': /billing/,
  '/refunds': /payments/,
  '/transactions/:id/refunds': /payments/,
  // Busy topics that seldom change the answer are left to the clock.
  '/actions': /payments/,
  '/health': /mail|refunds|commands/,
};

const ID = 'one';
const { signIn, ingest, addMerchant } = await startConsole();
const admin = await signIn();
const ids = { id: ID, merchantId: await addMerchant({ id: ID }) };
await ingest('transactions', aPayment(ids));
await ingest('compliance-cases', aCase(ids));
await ingest('messages', aMessage(ids));
const { paths } = await admin.read('/openapi.json');

async function topicsTouchedBy(url) {
  const query = vi.spyOn(PreparingClient.prototype, 'query');
  const { status } = await admin.get(url);
  const statements = query.mock.calls.map(([text]) => text).filter((text) => !text.startsWith('select from'));
  query.mockRestore();
  expect([200, 404]).toContain(status);

  const tables = [...statements.join().matchAll(/(?:from|join) "?(\w+)/g)].map(([, name]) =>
    name.replace(/_(.)/g, (_, letter) => letter.toUpperCase()),
  );
  return [...new Set(tables.flatMap((name) => TABLE_TOPICS[name]?.topic ?? TABLE_TOPICS[name] ?? []))];
}

test('the tables behind a read can be told', async () => {
  expect(await topicsTouchedBy('/transactions')).toEqual(expect.arrayContaining(['payments', 'merchants']));
});

test.each(ENDPOINTS.filter(([, { method, reply }]) => method === 'GET' && reply !== 'file'))(
  '%s follows every table that it shows',
  async (_name, { path, topics }) => {
    const query = neededQueryOf(paths[path.replace(/:(\w+)/g, '{$1}')].get).join('&');
    const touched = await topicsTouchedBy(`${path.replace(/:\w+/g, ID)}?${query}`);
    expect(touched.filter((topic) => !topics.includes(topic) && !UNFOLLOWED[path]?.test(topic))).toEqual([]);
  },
);
