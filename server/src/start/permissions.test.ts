import { Permission } from '@payments-admin/contract';
import { expect, test } from 'vitest';
import { INGEST_KEY, startConsole } from '../../test/console';

const { client, signIn } = await startConsole();

const ANY_ADMIN = Permission.options;

// Written apart from the routes' own declarations. The first pattern that matches a route decides.
const WHO_GETS_IN = [
  [/^GET \/(info|openapi.json)$|^POST \/auth\/(login|mfa)$/, 'anyone'],
  [/^POST \/ingest\//, ['the platform']],
  [/ \/(auth\/|audit|actions$)/, ANY_ADMIN],
  [/ \/admins/, ['admins']],
  [/ \/commands/, ANY_ADMIN],
  [/ \/notifications/, ANY_ADMIN],
  [/^GET \/places$/, ANY_ADMIN],
  [/conversations/, ['support']],
  [/^GET \/(metrics|earnings(.csv)?|analytics\/.*)$/, ['dashboard']],
  [/ \/merchants(\/|$)/, ['merchants']],
  [/ \/(mails|payment-links)\//, ['merchants']],
  [/^GET \/failed-memberships$/, ['merchants']],
  [/^GET \/(health$|alerts)/, ['dashboard']],
  [/^GET \/similar-merchants$/, ['merchants']],
  [/^GET \/merchant-options$/, ['merchants', 'payments.refund', 'growth', 'operations']],
  [/^GET \/(plans|add-ons|coupons)/, ['merchants', 'growth']],
  [/ \/(plans|add-ons|coupons|renewals|subscriber-counts|agreements|leads|royalties)/, ['growth']],
  [/ \/(partners|payouts|campaigns|tiers|referral-rules|fraud-flags)/, ['growth']],
  [/ \/(products|devices|device-counts|installations|technicians|fundraising|releases)/, ['operations']],
  [/^GET \/(transactions|refunds|refund-makers)/, ['merchants', 'payments.refund']],
  [/refunds/, ['payments.refund']],
  [/ \/compliance/, ['compliance']],
];

const { paths } = await client().read('/openapi.json');
const routes = Object.entries(paths)
  .flatMap(([path, methods]) => Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`))
  // It would end the sessions that the other routes are tried with.
  .sort((a, b) => a.endsWith('/logout') - b.endsWith('/logout'));

const callers = {
  'no token': client(),
  'an unknown token': client('unknown'),
  'the platform': client(INGEST_KEY),
  ...Object.fromEntries(
    await Promise.all(ANY_ADMIN.map(async (permission) => [permission, await signIn([permission])])),
  ),
};

test('the description lists the routes', () => {
  expect(routes).toEqual(
    expect.arrayContaining(['POST /transactions/{id}/refunds', 'POST /ingest/merchants']),
  );
});

test.each(routes)('%s lets in only those it should', async (route) => {
  const [method, path] = route.split(' ');
  const admitted = [];
  for (const [name, caller] of Object.entries(callers)) {
    const { body } = await caller[method.toLowerCase()](path.replace(/{\w+}/g, 'missing'));
    if (!['session_expired', 'invalid_ingest_key', 'no_access'].includes(body?.code)) admitted.push(name);
  }

  const expected = WHO_GETS_IN.find(([pattern]) => pattern.test(route))?.[1] ?? ['a row in WHO_GETS_IN'];
  expect(admitted.sort()).toEqual([...(expected === 'anyone' ? Object.keys(callers) : expected)].sort());
});
