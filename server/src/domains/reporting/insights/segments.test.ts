import { NO_PLAN } from '@payments-admin/contract';
import { expect, test } from 'vitest';
import { startConsole } from '../../../../test/console';
import { aMerchant, aPayment, aPlan, aSubscription, daysAgo } from '../../../../test/records';

const { signIn, ingest } = await startConsole();
const admin = await signIn();

const payments = (merchantId, count, fields) =>
  Array.from({ length: count }, () => aPayment({ merchantId, ...fields }));
const failed = { status: 'failed' };

await ingest('plans', [aPlan({ id: 'pro', name: 'Pro' })]);
await ingest('merchants', [
  aMerchant({ id: 'draft', status: 'draft', kycStatus: 'not_started', planId: 'pro' }),
  aMerchant({ id: 'signed-up', status: 'registered', kycStatus: 'not_started' }),
  aMerchant({ id: 'rejected', status: 'registered', kycStatus: 'rejected' }),
  aMerchant({ id: 'closed', status: 'closed', planId: 'pro' }),
  ...['unpaid', 'lapsed', 'overdue', 'failing', 'borderline', 'few'].map((id) =>
    aMerchant({ id, planId: 'pro' }),
  ),
]);
await ingest(
  'subscriptions',
  ['overdue', 'lapsed'].map((merchantId) => aSubscription({ merchantId, planId: 'pro', status: 'past_due' })),
);
await ingest('transactions', [
  ...payments('unpaid', 1, failed),
  ...payments('lapsed', 1, { createdAt: daysAgo(31) }),
  ...payments('overdue', 1),
  ...payments('failing', 15),
  ...payments('failing', 5, { ...failed, currency: 'EUR' }),
  ...payments('borderline', 16),
  ...payments('borderline', 4, failed),
  ...payments('few', 1),
  ...payments('few', 18, failed),
]);

async function listAll(filter) {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await admin.read(`/analytics/merchants?${filter}&limit=2&cursor=${cursor}`);
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

test('counts the funnel, the plans and the health of active merchants', async () => {
  const { funnel, plans, health } = await admin.read('/analytics/overview');
  expect(funnel.map(({ count }) => count)).toEqual([9, 8, 7, 5]);
  expect(plans).toEqual([
    { planId: 'pro', name: 'Pro', count: 6 },
    { planId: null, name: null, count: 2 },
  ]);
  expect(health.map(({ count }) => count)).toEqual([2, 2, 2]);
});

test('gives each active merchant a health and its reason', async () => {
  const judged = (await listAll('')).filter(({ health }) => health);
  expect(Object.fromEntries(judged.map(({ id, health, reason }) => [id, `${health}: ${reason}`]))).toEqual({
    unpaid: 'inactive: never_paid',
    lapsed: 'inactive: no_recent_payment',
    overdue: 'at_risk: subscription_past_due',
    failing: 'at_risk: low_success_rate',
    borderline: 'healthy: trading',
    few: 'healthy: trading',
  });
});

test('each count opens exactly that many merchants', async () => {
  const { funnel, plans, health } = await admin.read('/analytics/overview');
  const counts = [
    ...funnel.map(({ stage, count }) => [`stage=${stage}`, count]),
    ...plans.map(({ planId, count }) => [`plan=${planId ?? NO_PLAN}`, count]),
    ...health.map(({ health, count }) => [`health=${health}`, count]),
  ];
  for (const [filter, count] of counts) {
    const ids = (await listAll(filter)).map(({ id }) => id);
    expect([ids.length, new Set(ids).size], filter).toEqual([count, count]);
  }
});
