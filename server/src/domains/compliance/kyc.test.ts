import { describe, expect, test } from 'vitest';
import { later, REJECT, startCasework } from '../../../test/casework';
import { refusal } from '../../../test/console';
import { aMerchant, aPaymentSetup, daysAgo, minutesAgo } from '../../../test/records';

const { db, ingest, addMerchant, officer, colleague, opened, decide, merchantOf } = await startCasework();

describe('the newest KYC case', () => {
  test("sets the merchant's KYC status, which ingest then cannot override", async () => {
    const record = await opened({ kind: 'kyc' });
    expect((await merchantOf(record)).kycStatus).toBe('submitted');
    await decide(record, REJECT);
    await ingest('merchants', later(aMerchant({ id: record.merchantId, published: true })));
    expect(await merchantOf(record)).toMatchObject({ kycStatus: 'rejected', published: false });
    expect((await colleague.read(`/audit?targetId=${record.merchantId}`)).items).toMatchObject([
      { action: 'merchant.platform_overruled' },
      { action: 'merchant.unpublish' },
    ]);
  });

  test('outranks an older one that is decided later', async () => {
    const older = await opened({ kind: 'kyc', submittedAt: daysAgo(9) });
    await decide(await opened({ kind: 'kyc', merchantId: older.merchantId }));
    await decide(older, REJECT);
    expect(await merchantOf(older)).toMatchObject({ kycStatus: 'approved', published: true });
  });

  test('rejects and unpublishes when the platform decides it without saying when', async () => {
    const record = await opened({ kind: 'kyc', submittedAt: daysAgo(2) });
    await ingest('compliance-cases', { ...record, status: 'rejected', updatedAt: minutesAgo(30) });
    expect(await merchantOf(record)).toMatchObject({ kycStatus: 'rejected', published: false });
  });

  test('leaves an approved merchant approved when its history is replayed step by step', async () => {
    const record = await opened({ kind: 'kyc', submittedAt: daysAgo(300), updatedAt: daysAgo(300) });
    await ingest('compliance-cases', { ...record, status: 'rejected', updatedAt: daysAgo(299) });
    expect(await merchantOf(record)).toMatchObject({ kycStatus: 'approved', published: true });
  });

  test('lets the platform publish after its own rejection, but only once that is replaced', async () => {
    const merchantId = await addMerchant({ status: 'registered', kycStatus: 'submitted' });
    const kycCase = { kind: 'kyc', merchantId };
    const publishedAt = (updatedAt) =>
      ingest('merchants', aMerchant({ id: merchantId, published: true, updatedAt }));

    await opened({ ...kycCase, status: 'rejected', submittedAt: minutesAgo(50) });
    await publishedAt(minutesAgo(40));
    expect(await merchantOf(kycCase)).toMatchObject({ kycStatus: 'rejected', published: false });
    await opened({ ...kycCase, status: 'approved', submittedAt: minutesAgo(30) });
    await publishedAt(minutesAgo(20));
    expect(await merchantOf(kycCase)).toMatchObject({ kycStatus: 'approved', published: true });
  });

  test('from a backfill opens nothing, and leaves an approved merchant approved', async () => {
    const counts = await officer.read('/compliance-counts');
    const merchantId = await addMerchant({ published: true });
    for (const [status, age] of [
      ['rejected', 300],
      ['approved', 200],
    ]) {
      const record = await opened({
        kind: 'kyc',
        merchantId,
        status,
        submittedAt: daysAgo(age),
        decidedAt: daysAgo(age - 1),
      });
      expect(await merchantOf(record)).toMatchObject({ kycStatus: 'approved', published: true });
    }
    expect(await officer.read('/compliance-counts')).toEqual(counts);
  });
});

describe("the platform's rejection of a merchant", () => {
  const report = ({ merchantId: id }, kycStatus, minutes) =>
    ingest('merchants', aMerchant({ id, kycStatus, published: true, updatedAt: minutesAgo(minutes) }));

  test.each(['an officer', 'the platform'])('overrules a case that %s approved', async (who) => {
    const record = await opened({ kind: 'kyc', status: who === 'an officer' ? 'open' : 'approved' });
    await ingest('payment-setups', aPaymentSetup({ merchantId: record.merchantId }));
    await decide(record);
    await report(record, 'rejected', 30);
    await ingest('compliance-cases', later(record));

    expect(await merchantOf(record)).toMatchObject({ kycStatus: 'rejected', published: false });
    expect(
      await colleague.post(`/merchants/${record.merchantId}/publish`, { published: true }),
    ).toMatchObject(refusal(409, 'publish_blocked'));
    expect((await colleague.read(`/audit?targetId=${record.merchantId}`)).items).toContainEqual(
      expect.objectContaining({
        action: 'merchant.unpublish',
        adminName: 'The platform',
        reason: 'KYC was rejected',
      }),
    );
    expect((await officer.read('/notifications')).items).toContainEqual(
      expect.objectContaining({ targetRoute: `/compliance?q=${record.merchantId}` }),
    );
  });

  test('ends with its approval, and with nothing less', async () => {
    const record = await opened({ kind: 'kyc', status: 'approved' });
    await report(record, 'rejected', 30);
    await report(record, 'in_review', 20);
    expect((await merchantOf(record)).kycStatus).toBe('in_review');
    await report(record, 'approved', 10);
    expect((await merchantOf(record)).kycStatus).toBe('approved');
  });

  test('gives way to a newer case, and to an officer who decides after seeing it', async () => {
    const merchantId = await addMerchant({ kycStatus: 'rejected' });
    const record = await opened({ kind: 'kyc', merchantId, submittedAt: minutesAgo(40) });
    await report(record, 'rejected', 50);
    expect((await merchantOf(record)).kycStatus).toBe('submitted');
    await report(record, 'rejected', 30);
    expect((await merchantOf(record)).kycStatus).toBe('rejected');
    await decide(record);
    await ingest('compliance-cases', later(record));
    expect((await merchantOf(record)).kycStatus).toBe('approved');
  });

  test("is no way round an officer's rejection", async () => {
    const record = await opened({ kind: 'kyc' });
    await decide(record, REJECT);
    await report(record, 'rejected', 30);
    await report(record, 'approved', 20);
    expect(await merchantOf(record)).toMatchObject({ kycStatus: 'rejected', published: false });
  });
});

test('the platform rejecting a case that an officer approved leaves the decision, and stops the merchant', async () => {
  const record = await opened({ kind: 'kyc' });
  await decide(record);
  await ingest('compliance-cases', later(record, { status: 'rejected' }));
  expect((await officer.read(`/compliance/${record.id}`)).status).toBe('approved');
  expect(await merchantOf(record)).toMatchObject({ kycStatus: 'rejected', published: false });
});

test.each(['real', 'misdated'])('beside a case dated 2099, rejecting the %s one counts', async (which) => {
  const real = await opened({ kind: 'kyc', submittedAt: daysAgo(3) });
  const misdated = await opened({ kind: 'kyc', merchantId: real.merchantId });
  await db
    .updateTable('complianceCases')
    .set({ submittedAt: '2099-01-01' })
    .where('id', '=', misdated.id)
    .execute();
  const [rejected, approved] = which === 'real' ? [real, misdated] : [misdated, real];
  await decide(approved);
  await decide(rejected, REJECT);
  expect(await merchantOf(real)).toMatchObject({ kycStatus: 'rejected', published: false });
});

describe('an open KYC case that moves', () => {
  test('to another merchant gives the first its own status back', async () => {
    const record = await opened({ kind: 'kyc' });
    const moved = later(record, { merchantId: await addMerchant({ kycStatus: 'not_started' }) });
    await ingest('compliance-cases', moved);
    expect((await merchantOf(record)).kycStatus).toBe('approved');
    expect((await merchantOf(moved)).kycStatus).toBe('submitted');
  });

  test('to another kind leaves the merchant to its earlier case', async () => {
    const earlier = await opened({ kind: 'kyc', submittedAt: daysAgo(9) });
    await decide(earlier, REJECT);
    const record = await opened({ kind: 'kyc', merchantId: earlier.merchantId });
    await ingest('compliance-cases', later(record, { kind: 'mid' }));
    expect((await merchantOf(record)).kycStatus).toBe('rejected');
  });
});
