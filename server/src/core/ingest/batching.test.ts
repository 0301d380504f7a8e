import fc from 'fast-check';
import { expect, test } from 'vitest';
import { refusal, startConsole } from '../../../test/console';
import { aCase, aMerchant, aPayment, aRefund, minutesAgo, uniqueId } from '../../../test/records';

const { db, signIn, ingest, tryIngest, addMerchant } = await startConsole();
const merchantId = await addMerchant();
const partnerId = 'partner';
await ingest('partners', { id: partnerId, name: 'Partner', earnedMinor: 0, updatedAt: minutesAgo(9) });
await ingest('transactions', aPayment({ id: 'one', merchantId }), aPayment({ id: 'other', merchantId }));

const oneOf = fc.constantFrom;
const proof = { id: 'd1', name: 'Proof.pdf', contentType: 'application/pdf', contentBase64: 'AQID' };

test.each([
  [
    'refunds',
    'refunds',
    aRefund({ transactionId: 'one' }),
    { status: oneOf('pending', 'succeeded', 'failed') },
  ],
  [
    'merchants',
    'merchants',
    aMerchant(),
    {
      phone: oneOf(undefined, null, '07400 123456'),
      published: oneOf(undefined, true, false),
      registrationStep: oneOf(undefined, 1, 2),
    },
  ],
  [
    'compliance-cases',
    'complianceCases',
    aCase({ merchantId }),
    { status: oneOf(undefined, null, 'approved', 'rejected'), documents: oneOf(undefined, [proof]) },
  ],
  [
    'payouts',
    'payouts',
    { partnerId, amountMinor: 100 },
    { status: oneOf('pending', 'paid', 'cancelled'), createdAt: oneOf(undefined, null) },
  ],
  [
    'fraud-flags',
    'fraudFlags',
    { partnerId, reason: 'Self-referral' },
    { resolved: oneOf(undefined, null, true, false) },
  ],
])(
  'versions of one of the %s leave the same row in one batch as sent singly',
  async (resource, table, base, varying) => {
    const versions = fc.record({ ...varying, updatedAt: fc.integer({ min: 1, max: 4 }).map(minutesAgo) });
    async function rowAfter(batches) {
      const id = uniqueId('versioned');
      for (const batch of batches)
        await ingest(
          resource,
          batch.map((fields) => ({ ...base, ...fields, id })),
        );
      const row = await db.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirstOrThrow();
      return { ...row, id: null, version: null, evidenceVersion: null, arrival: null };
    }

    await fc.assert(
      fc.asyncProperty(fc.array(versions, { minLength: 2, maxLength: 4 }), async (sent) => {
        expect(await rowAfter([sent])).toEqual(await rowAfter(sent.map((version) => [version])));
      }),
      { seed: 8, numRuns: 15 },
    );
  },
);

test('one batch cannot put a refund on two payments', async () => {
  const refund = aRefund({ transactionId: 'one' });
  expect(await tryIngest('refunds', refund, { ...refund, transactionId: 'other' })).toMatchObject(
    refusal(422, 'invalid', { fields: { 'records.1.transactionId': 'This refund belongs to one' } }),
  );
});

test('a late record still adds its events to the timeline', async () => {
  const payment = aPayment({ merchantId, updatedAt: minutesAgo(1) });
  await ingest('transactions', payment);
  const events = [{ type: 'authorised', at: minutesAgo(2), detail: null }];
  await ingest('transactions', { ...payment, status: 'pending', updatedAt: minutesAgo(2), events });

  expect(await (await signIn()).read(`/transactions/${payment.id}`)).toMatchObject({
    status: 'succeeded',
    timeline: expect.arrayContaining([expect.objectContaining({ type: 'authorised' })]),
  });
});
