import { describe, expect, test } from 'vitest';
import { later, REJECT, startCasework } from '../../../test/casework';
import { refusal } from '../../../test/console';
import { aCase, aMerchant, daysAgo } from '../../../test/records';

const {
  clock,
  platform,
  signIn,
  ingest,
  addMerchant,
  runJobs,
  officer,
  colleague,
  opened,
  decide,
  reread,
  merchantOf,
} = await startCasework();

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

  test.each([
    { legalName: 'Another Company Ltd' },
    { tradingName: 'Another Shop' },
    { country: 'FR' },
    { status: 'suspended' },
    { kycStatus: 'rejected' },
  ])('is refused once its merchant has become %j', async (change) => {
    const record = await opened({ kind: 'kyc' });
    const approve = async () => ({ decision: 'approve', version: (await reread(record)).version });
    const asReviewed = await approve();
    await ingest('merchants', later(aMerchant({ id: record.merchantId }), change));
    expect(await decide(record, asReviewed)).toMatchObject(refusal(409, 'conflict'));
    expect((await decide(record, await approve())).status).toBe(200);
  });

  test('does not wait on a change to the merchant that the case does not show', async () => {
    const record = await opened({ kind: 'kyc' });
    await ingest('merchants', later(aMerchant({ id: record.merchantId, phone: '07400 123456' })));
    expect((await decide(record, { decision: 'approve', version: 1 })).status).toBe(200);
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

test('a document comes back byte for byte, uncached and unsniffed, and survives a resend without it', async () => {
  const bytes = Buffer.from([0x25, 0x50, 0x44, 0x46, 0, 255, 128]);
  const document = { id: 'd1', name: 'Proof.pdf', contentType: 'application/pdf' };
  const record = await opened({ documents: [{ ...document, contentBase64: bytes.toString('base64') }] });
  await ingest('compliance-cases', later(record, { documents: undefined }));

  expect((await officer.read(`/compliance/${record.id}`)).documents).toMatchObject([
    { ...document, sizeBytes: 7 },
  ]);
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
