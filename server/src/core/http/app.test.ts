import { describe, expect, test } from 'vitest';
import { INGEST_KEY, refusal, startConsole } from '../../../test/console';
import { aPlan } from '../../../test/records';

const { app, client, db } = await startConsole({ settings: { trustedProxies: ['192.0.2.1'] } });

test('every reply carries the security headers', async () => {
  for (const url of ['/healthz', '/api/info', '/api/merchants']) {
    const { headers } = await app.inject(url);
    expect(headers['content-security-policy']).toMatch(/^default-src 'self';.*frame-ancestors 'none'$/);
    expect(headers).toMatchObject({ 'x-content-type-options': 'nosniff', 'referrer-policy': 'no-referrer' });
  }
});

test.each([
  ['the proxy', '192.0.2.1', '198.51.100.2'],
  ['anyone else', '192.0.2.9', '192.0.2.9'],
])(
  "a client's address is taken from X-Forwarded-For only as far as it is trusted: %s",
  async (_, peer, expected) => {
    const email = `from.${peer}@example.com`;
    await client(undefined, peer).post(
      '/auth/login',
      { email, password: 'guess' },
      { 'x-forwarded-for': '198.51.100.1, 198.51.100.2' },
    );
    const counted = await db
      .selectFrom('passwordAttempts')
      .select('address')
      .where('email', '=', email)
      .where('address', '<>', '*')
      .execute();
    expect(counted).toEqual([{ address: expected }]);
  },
);

describe('a JSON body', () => {
  const send = (json) =>
    client(INGEST_KEY).post('/ingest/plans', json, { 'content-type': 'application/json' });
  const list = (length, item) => `[${Array(length).fill(item)}]`;

  test.each([
    ['deep', '['.repeat(1e6), 'Nest at most'],
    ['long', list(5001, '0'), 'items in one list'],
    ['wide', list(300, list(5000, '0')), 'values at a time'],
    ['large', `"${'x'.repeat(21 * 1024 * 1024)}"`, 'too large'],
  ])('that is too %s is refused', async (_, json, cause) => {
    expect(await send(json)).toMatchObject(
      refusal(413, 'too_large', { message: expect.stringContaining(cause) }),
    );
  });

  test('may hold brackets, quotes and backslashes in its text, and a full batch', async () => {
    const records = Array.from({ length: 5000 }, () => aPlan({ name: `\\"${'[,'.repeat(20)}\\` }));
    expect((await send(JSON.stringify({ records }))).body).toEqual({ written: 5000, skipped: 0 });
  });
});
