import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { aPayment } from '../server/test/records';
import { deploy, justNow } from './deployment';
import { errandsOn } from './errands';

const deployment = await deploy({ NODE_OPTIONS: '--max-old-space-size=512' });
const { addMerchant, addPayment, refund, readiness } = await errandsOn(deployment);

test('twelve full batches at once are all stored in a 512 MB heap, while refunds go on', async () => {
  const merchantId = await addMerchant();
  const paymentId = await addPayment(merchantId);
  const times = justNow();
  const events = Array.from({ length: 10 }, (_, index) => ({
    type: `step_${index}`,
    at: times.createdAt,
    detail: 'x'.repeat(320),
  }));
  const fullBatch = () => Array.from({ length: 5000 }, () => aPayment({ merchantId, events, ...times }));

  let isStoring = true;
  const replies = Promise.all(
    Array.from({ length: 12 }, () => deployment.ingest(0, 'transactions', fullBatch())),
  ).finally(() => (isStoring = false));
  while (isStoring) {
    expect(await refund(paymentId)).toMatchObject({ status: 201, body: { status: 'succeeded' } });
    expect(await readiness()).toBe(200);
    await sleep(200);
  }
  expect(await replies).toEqual(Array(12).fill({ status: 200, body: { written: 5000, skipped: 0 } }));
});
