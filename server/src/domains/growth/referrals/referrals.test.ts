import { describe, expect, test } from 'vitest';
import { refusal, startConsole } from '../../../../test/console';
import { minutesAgo, uniqueId } from '../../../../test/records';

const { signIn, ingest, platform, runJobs, clock } = await startConsole();
const admin = await signIn(['growth']);

async function addPartner(earnedMinor) {
  const id = uniqueId('partner');
  await ingest('partners', { id, name: 'Ledger & Co', earnedMinor, updatedAt: minutesAgo(60) });
  return id;
}

const balanceOf = async (id) => (await admin.read(`/partners/${id}`)).balanceMinor;
const pay = (partnerId, amountMinor, id) => admin.post('/payouts', { partnerId, amountMinor, id });
const settle = (id, status) => admin.patch(`/payouts/${id}`, { status });

describe('payouts', () => {
  test('a payout holds its amount until it is cancelled, and never passes the balance', async () => {
    const partner = await addPartner(10_000);
    const { body: payout } = await pay(partner, 7000);
    expect(await pay(partner, 3001)).toMatchObject(
      refusal(422, 'invalid', { fields: { amountMinor: 'Exceeds the balance of £30.00' } }),
    );
    expect(await balanceOf(partner)).toBe(3000);
    await settle(payout.id, 'cancelled');
    expect(await balanceOf(partner)).toBe(10_000);
    expect(await settle(payout.id, 'paid')).toMatchObject(refusal(409, 'conflict'));
    expect((await pay('nobody', 1)).body.fields).toEqual({ partnerId: 'No such partner' });
  });

  test('concurrent payouts stop at the balance', async () => {
    const partner = await addPartner(10_000);
    const replies = await Promise.all(Array.from({ length: 12 }, () => pay(partner, 3000)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 200, ...Array(9).fill(422)]);
    expect(await balanceOf(partner)).toBe(1000);
  });

  test('a payout that is sent again is recorded and told once', async () => {
    const partner = await addPartner(500);
    const first = await pay(partner, 500, 'payout_again');
    clock.advance(5);
    expect((await pay(partner, 500, 'payout_again')).body).toEqual(first.body);
    await runJobs();
    expect(platform.received('payout.updated', 'payout_again')).toHaveLength(1);
  });

  test('the platform can settle a payout but not make it pending again', async () => {
    const partnerId = await addPartner(500);
    const { id } = (await pay(partnerId, 500)).body;
    await ingest('payouts', { id, partnerId, amountMinor: 500, status: 'paid', updatedAt: minutesAgo(-1) });
    await ingest('payouts', {
      id,
      partnerId,
      amountMinor: 500,
      status: 'pending',
      updatedAt: minutesAgo(-2),
    });
    expect((await admin.read(`/payouts?partnerId=${partnerId}`)).items).toMatchObject([{ status: 'paid' }]);
  });
});

test('an open flag blocks its partner’s payouts until it is resolved with a reason', async () => {
  const partnerId = await addPartner(10_000);
  const { body: waiting } = await pay(partnerId, 100);
  const flag = { id: 'flag_1', partnerId, reason: 'Shared bank account', updatedAt: minutesAgo(5) };
  await ingest('fraud-flags', flag);
  expect((await admin.read('/actions')).items).toMatchObject([{ queue: 'fraud_flags', count: 1 }]);
  expect(await pay(partnerId, 100)).toMatchObject(refusal(409, 'conflict'));
  expect(await settle(waiting.id, 'paid')).toMatchObject(refusal(409, 'conflict'));
  expect((await pay(await addPartner(100), 100)).status).toBe(200);

  const resolve = (reason) => admin.patch('/fraud-flags/flag_1', { resolved: true, reason });
  expect((await resolve(' ')).body.fields).toEqual({ reason: 'Required' });
  await resolve('They are one family firm');
  expect(await resolve('Again')).toMatchObject(refusal(409, 'already_decided'));
  await ingest('fraud-flags', { ...flag, updatedAt: minutesAgo(-2) });

  expect((await settle(waiting.id, 'paid')).body.status).toBe('paid');
  expect((await admin.read('/audit?targetId=flag_1')).items).toMatchObject([
    { action: 'fraud_flag.platform_overruled' },
    { action: 'fraud_flag.resolve', reason: 'They are one family firm' },
  ]);
});

test('a partner takes a tier, which History names, ingest keeps and deletion respects', async () => {
  const params = { commissionBps: 750, minReferrals: 10 };
  const { body: tier } = await admin.post('/tiers', { name: 'Silver', params });
  const { id } = (await admin.post('/partners', { name: 'Till Fitters' })).body;
  expect((await admin.patch(`/partners/${id}`, { tierId: 'none' })).body.fields).toEqual({
    tierId: 'No such tier',
  });
  await admin.patch(`/partners/${id}`, { tierId: tier.id });
  await ingest('partners', { id, name: 'Till Fitters', earnedMinor: 900, updatedAt: minutesAgo(-1) });

  expect((await admin.read(`/partners?tierId=${tier.id}`)).items).toMatchObject([
    { tierName: 'Silver', balanceMinor: 900 },
  ]);
  expect((await admin.read(`/audit?targetId=${id}`)).items[0].changes).toEqual({
    tierName: { before: null, after: 'Silver' },
  });
  expect((await admin.delete(`/tiers/${tier.id}`)).body.message).toContain('in use by 1 partner,');
});

test.each([
  ['/tiers', { commissionBps: 500, minReferrals: 0 }, { minReferrals: 5 }, { commissionBps: 10_001 }],
  [
    '/campaigns',
    { bonusMinor: 500, startsOn: '2026-08-01', endsOn: null },
    { endsOn: '2026-08-01' },
    { endsOn: '2026-07-31' },
  ],
  [
    '/referral-rules',
    { trigger: 'registered', rewardMinor: 500, holdDays: 0 },
    { holdDays: 30 },
    { rewardMinor: 0 },
  ],
])('%s are created, edited and deleted, and a bad parameter is named', async (list, params, good, bad) => {
  const { id } = (await admin.post(list, { name: 'Autumn', params })).body;
  const edit = (change) => admin.patch(`${list}/${id}`, { params: { ...params, ...change } });
  expect(Object.keys((await edit(bad)).body.fields)).toEqual([`params.${Object.keys(bad)}`]);
  expect((await edit(good)).body).toEqual({ id, name: 'Autumn', params: { ...params, ...good }, version: 2 });
  await admin.delete(`${list}/${id}`);
  expect((await admin.read(`${list}?q=autumn`)).items).toEqual([]);
});
