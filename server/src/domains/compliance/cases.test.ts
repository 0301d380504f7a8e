import { beforeEach, describe, expect, test } from 'vitest';
import { refusal, startConsole } from '../../../test/console';
import { aCase, aMerchant, daysAgo, minutesAgo } from '../../../test/records';

const { clock, platform, signIn, ingest, addMerchant, runJobs } = await startConsole();
const colleague = await signIn([
  'dashboard',
  'merchants',
  'payments.refund',
  'support',
  'growth',
  'operations',
]);

let officer;
beforeEach(async () => {
  officer = await signIn(['compliance'], 'Officer One');
});

async function opened(fields = {}) {
  const record = aCase({
    merchantId: fields.merchantId ?? (await addMerchant({ published: true })),
    ...fields,
  });
  await ingest('compliance-cases', record);
  return record;
}

const REJECT = { decision: 'reject', reason: 'The documents are forged' };
const decide = ({ id }, body = { decision: 'approve' }, by = officer) =>
  by.post(`/compliance/${id}/decision`, body);
const merchantOf = ({ merchantId }) => colleague.read(`/merchants/${merchantId}`);
const later = (record, fields) => ({ ...record, updatedAt: minutesAgo(1), ...fields });

test('queues sort by tier, score and age, across pages, and feed the action centre', async () => {
  const wanted = [
    { riskTier: 'high', score: 10 },
    { riskTier: 'medium', score: 90, submittedAt: daysAgo(2) },
    { riskTier: 'medium', score: 90, submittedAt: daysAgo(1) },
    { riskTier: 'medium', score: 5 },
    { riskTier: 'low', score: 100 },
  ];
  const ids = [];
  for (const fields of wanted.toReversed()) ids.unshift((await opened(fields)).id);
  await opened({ kind: 'charity', riskTier: 'high' });

  const first = await officer.read('/compliance?kind=aml&status=&limit=2');
  const rest = await officer.read(`/compliance?kind=aml&cursor=${first.nextCursor}`);
  expect([...first.items, ...rest.items].map(({ id }) => id)).toEqual(ids);
  expect(await officer.read('/compliance-counts')).toEqual({ aml: 5, kyc: 0, charity: 1, mid: 0 });
  expect((await officer.read('/actions')).items).toMatchObject([
    { queue: 'aml_high_risk', count: 1, priority: 1 },
    { queue: 'compliance', count: 5, priority: 3 },
  ]);
  expect(await colleague.get(`/transactions?cursor=${first.nextCursor}`)).toMatchObject(
    refusal(400, 'bad_request'),
  );
});

describe('a decision', () => {
  test.each([undefined, '', ' '.repeat(10), 'too short'])(
    'to reject with the reason %j is refused',
    async (reason) => {
      const { status, body } = await decide(await opened(), { decision: 'reject', reason });
      expect([status, Object.keys(body.fields)]).toEqual([422, ['reason']]);
    },
  );

  test('needs a fresh code, is audited, reaches the platform and is never reopened', async () => {
    const record = await opened();
    clock.advance(300);
    expect(await decide(record, REJECT)).toMatchObject(refusal(403, 'step_up_required'));
    await officer.stepUp();
    expect((await decide(record, REJECT)).body).toMatchObject({ status: 'rejected', decidedBy: officer.id });

    await ingest('compliance-cases', later(record, { status: 'approved' }));
    expect((await officer.read(`/compliance/${record.id}`)).status).toBe('rejected');
    expect((await officer.read(`/audit?targetId=${record.id}`)).items).toMatchObject([
      { action: 'case.reject', reason: REJECT.reason },
    ]);
    await runJobs();
    expect(platform.received('case.decided', record.id)).toMatchObject([
      { data: { status: 'rejected', version: 2 } },
    ]);
  });

  test('made by two officers at once goes to the first, and the second is told who', async () => {
    const record = await opened();
    const second = await signIn(['compliance'], 'Officer Two');
    const replies = await Promise.all([decide(record), decide(record, REJECT, second)]);
    const [won, lost] = replies.sort((a, b) => a.status - b.status);
    expect(lost).toMatchObject(
      refusal(409, 'already_decided', { message: `Already ${won.body.status} by ${won.body.decidedByName}` }),
    );
  });

  test('on evidence that has since changed is refused', async () => {
    const record = await opened({ reasons: ['One'] });
    await ingest('compliance-cases', later(record, { reasons: ['One', 'Two'] }));
    expect(await decide(record, { decision: 'approve', version: 1 })).toMatchObject(refusal(409, 'conflict'));
    expect((await decide(record, { decision: 'approve', version: 2 })).status).toBe(200);
  });

  test('on AML leaves no trace for anyone without the permission', async () => {
    const record = await opened({ riskTier: 'high' });
    const before = await merchantOf(record);
    await decide(record, REJECT);
    expect(await merchantOf(record)).toEqual(before);
    expect((await colleague.read('/audit')).items.filter(({ action }) => action.startsWith('case.'))).toEqual(
      [],
    );
    expect((await colleague.read('/actions')).items).toEqual([]);
  });
});

describe('the newest KYC case', () => {
  test("sets the merchant's KYC status, which ingest then cannot override", async () => {
    const record = await opened({ kind: 'kyc' });
    expect((await merchantOf(record)).kycStatus).toBe('submitted');
    await decide(record, REJECT);
    await ingest('merchants', later(aMerchant({ id: record.merchantId, published: true })));
    expect(await merchantOf(record)).toMatchObject({ kycStatus: 'rejected', published: false });
    expect((await colleague.read(`/audit?targetId=${record.merchantId}`)).items).toMatchObject([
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

test('a document comes back byte for byte, uncached and unsniffed, and survives a resend without it', async () => {
  const bytes = Buffer.from([0x25, 0x50, 0x44, 0x46, 0, 255, 128]);
  const document = { id: 'd1', name: 'Proof.pdf', contentType: 'application/pdf' };
  const record = await opened({ documents: [{ ...document, contentBase64: bytes.toString('base64') }] });
  await ingest('compliance-cases', later(record, { documents: undefined }));

  expect((await officer.read(`/compliance/${record.id}`)).documents).toEqual([{ ...document, sizeBytes: 7 }]);
  const reply = await officer.get(`/compliance/${record.id}/documents/d1`);
  expect(reply.bytes).toEqual(bytes);
  expect(reply.headers).toMatchObject({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
});

test('evidence that came with an earlier record of the same batch is kept', async () => {
  const document = { id: 'd1', name: 'Proof.pdf', contentType: 'application/pdf', contentBase64: 'AQID' };
  const bare = aCase({ merchantId: await addMerchant() });
  const first = { ...bare, documents: [document], reasons: ['Cash deposits'] };
  await ingest('compliance-cases', first, later(bare, { score: 77 }));

  const kept = { score: 77, documents: [{ id: 'd1' }], reasons: ['Cash deposits'] };
  expect(await officer.read(`/compliance/${bare.id}`)).toMatchObject(kept);
  expect((await officer.get(`/compliance/${bare.id}/documents/d1`)).bytes).toEqual(Buffer.from([1, 2, 3]));
});

test('what an officer decided on cannot be rewritten, only added to', async () => {
  const document = (id, contentBase64) => ({
    id,
    name: 'Proof.pdf',
    contentType: 'application/pdf',
    contentBase64,
  });
  const record = await opened({ reasons: ['Cash deposits'], documents: [document('d1', 'AQID')] });
  const decided = (await officer.post(`/compliance/${record.id}/decision`, { decision: 'approve' })).body;
  const rewritten = { merchantId: await addMerchant(), kind: 'charity', score: 3, reasons: [] };
  await ingest(
    'compliance-cases',
    later(record, { ...rewritten, documents: [document('d1', 'BAUG'), document('d2', 'Bw==')] }),
  );

  const { merchantId, kind, score, reasons } = decided;
  expect(await officer.read(`/compliance/${record.id}`)).toMatchObject({
    merchantId,
    kind,
    score,
    reasons,
    documents: [{ id: 'd1' }, { id: 'd2' }],
  });
  expect((await officer.get(`/compliance/${record.id}/documents/d1`)).bytes).toEqual(Buffer.from([1, 2, 3]));
});

test('a decided case stays decided when two batches create it at once', async () => {
  const merchantId = await addMerchant();
  const decided = Array.from({ length: 20 }, () => aCase({ merchantId, status: 'approved' }));
  for (const record of decided) {
    const first = ingest('compliance-cases', record);
    const second = await ingest('compliance-cases', later(record, { status: 'open' }));
    // When the open record lands first, the decision is the older word and is skipped.
    const expected = (await first).written === 1 ? 'approved' : 'open';
    expect([second.written, (await officer.read(`/compliance/${record.id}`)).status]).toEqual([1, expected]);
  }
});
