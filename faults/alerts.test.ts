import { afterAll, expect, test } from 'vitest';
import { startTestPlatform } from '../server/test/platform';
import { aPayment } from '../server/test/records';
import { deploy, justNow } from './deployment';
import { errandsOn } from './errands';

const pager = await startTestPlatform();
afterAll(pager.close);
const deployment = await deploy({ ALERT_URL: pager.url, ALERT_SECRET: pager.secret });
const { restart, sql, ingest } = deployment;
const { addMerchant } = await errandsOn(deployment);

test('two instances raise an alert once, and it and its post outlast their deaths', async () => {
  const merchantId = await addMerchant();
  const payments = (count, fields) =>
    Array.from({ length: count }, () => aPayment({ merchantId, ...justNow(), ...fields }));
  const posts = () => pager.commands.filter(({ data }) => data.kind === 'success_rate');
  const lastEvaluation = () => sql('select evaluated_at from alert_watch');

  pager.answer = () => ({ status: 503 });
  await ingest(0, 'transactions', payments(100, { createdAt: new Date(Date.now() - 3e8).toISOString() }));
  await ingest(1, 'transactions', payments(30, { status: 'failed' }));
  await expect.poll(posts).not.toEqual([]);
  await Promise.all([restart(0), restart(1)]);
  pager.behave();
  const refused = posts().length;

  await expect.poll(lastEvaluation).not.toEqual(await lastEvaluation());
  await expect.poll(() => posts().length).toBeGreaterThan(refused);
  expect(posts()).toEqual(posts().map(() => posts()[0]));
  expect(await sql(`select id, resolved_at from alerts where kind = 'success_rate'`)).toEqual([
    { id: posts()[0].data.id, resolved_at: null },
  ]);
});
