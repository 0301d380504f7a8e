import { expect, test } from 'vitest';
import { runCli } from '../server/test/program';
import { dialAs } from '../server/test/socket-client';
import { deploy } from './deployment';
import { errandsOn } from './errands';

const METRICS_KEY = 'the-key-that-prometheus-sends';
const deployment = await deploy({ METRICS_KEY });
const { postgres, platform, settings, urls, token, restart, admin } = deployment;
const { addMerchant, refund, readiness } = await errandsOn(deployment);

const scrape = (key = METRICS_KEY) =>
  fetch(`${urls[0]}/metrics`, { headers: { authorization: `Bearer ${key}` } });
const metrics = async () => (await scrape()).text();

test('metrics cover the server and its queues, with nothing personal in a label', async () => {
  const id = await addMerchant();
  await refund();
  await dialAs(urls[0], token);
  await admin(0).get('/merchants?q=Harbour');
  await admin(0).get('/Harbour');
  platform.answer = () => ({ status: 422 });
  await admin(0).post(`/merchants/${id}/suspend`, { reason: 'Suspected of fraud' });

  await expect.poll(metrics).toContain('payments_admin_commands{state="refused"} 1\n');
  const text = await metrics();
  for (const line of [
    'http_request_duration_seconds_count{method="POST",route="/api/transactions/:id/refunds",status="201"} 1\n',
    'db_pool_connections{pool="staff",state="idle"}',
    'jobs{job="deliver-command",state="waiting"}',
    'ingest_lag_seconds{resource="transactions"}',
    'payments_admin_sockets 1\n',
    'process_resident_memory_bytes',
  ])
    expect(text).toContain(line);
  expect(text).not.toMatch(new RegExp(`Harbour|${id}`));
  expect((await scrape(settings.INGEST_KEY)).status).toBe(401);
});

test('metrics outlast the database, less those that it holds', async () => {
  postgres.stop();
  const text = await metrics().finally(postgres.start);
  expect(text).toContain('process_resident_memory_bytes');
  expect(text).not.toContain('payments_admin_commands{');
  await expect.poll(readiness).toBe(200);
});

test('a wrong SECRET_KEY changes nothing, and a lost one is replaced only on purpose', async () => {
  const other = { SECRET_KEY: 'another key of at least thirty-two characters' };
  const underOther = (...args) =>
    runCli(['admin', ...args], { ...settings, ...other }, 'a long enough password');

  expect(await underOther('reset', 'ops@example.com')).toMatchObject({
    status: 1,
    output: expect.stringMatching(/^SECRET_KEY: .*replace-lost-key/),
  });
  expect(await underOther('replace-lost-key')).toMatchObject({
    status: 1,
    output: expect.stringContaining('--yes'),
  });
  await restart(0);
  expect((await admin(0).get('/auth/me')).status).toBe(200);

  expect(await underOther('replace-lost-key', '--yes')).toMatchObject({
    status: 0,
    output: expect.stringContaining('ops@example.com'),
  });
  expect((await admin(0).get('/auth/me')).status).toBe(401);
  expect((await underOther('reset', 'ops@example.com')).output).toContain('otpauth:');
  await restart(0, other);
  expect(await readiness()).toBe(200);
});
