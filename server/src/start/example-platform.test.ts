import { COMMANDS } from '@payments-admin/contract';
import { afterAll, expect, test } from 'vitest';
import { INGEST_KEY, startConsole } from '../../test/console';
import { freePort } from '../../test/postgres-cluster';
import { launch, liveSettings } from '../../test/program';
import { aMessage, NOW, uniqueId } from '../../test/records';
import { exampleWrites } from '../../test/writes';
import { signedHttpPlatform } from '../core/platform/signed-http';
import { sendReply } from '../domains/inbox/messages';

const PORT = await freePort();
const { PLATFORM_SECRET } = liveSettings();
const server = await startConsole({
  platform: signedHttpPlatform(`http://127.0.0.1:${PORT}`, PLATFORM_SECRET),
});
const { app, context, clock, ingest, runJobs } = server;

// The example stamps its records by the real clock.
clock.set(new Date().toISOString());
const CONSOLE_URL = await app.listen({ host: '127.0.0.1', port: 0 });
const example = launch(['examples/platform.js'], { CONSOLE_URL, INGEST_KEY, PLATFORM_SECRET, PORT });
afterAll(() => example.stop());
await example.printed(/Ready/);
clock.set(NOW);
const admin = await server.signIn();

test('the example platform accepts every type of command', { timeout: 120_000 }, async () => {
  for (const [name, arrange] of Object.entries(exampleWrites(server, admin))) {
    const [method, path] = name.split(' ');
    if (/^\/(auth|admins|commands|mails|notifications)/.test(path)) continue;
    const [id, body] = await arrange();
    const url = path.replace(':id', id).replace(':key', 'key');
    await admin[method.toLowerCase()](url, body, { 'idempotency-key': uniqueId('key') });
  }
  await ingest('messages', aMessage({ merchantId: 'mer_example' }));
  await sendReply(context, admin.id, { conversationId: 'mer_example', body: 'Hello', clientId: 'one' });
  await runJobs();

  expect((await admin.read('/commands?differs=true')).items).toEqual([]);
  await expect
    .poll(() => new Set(example.output().match(/(?<=Acting on ).*/g)))
    .toEqual(new Set(Object.keys(COMMANDS)));
});

test('it applies only what staff changed, and its refusal reaches them', async () => {
  await admin.patch('/merchants/mer_example', { tradingName: 'Harbour', version: 1 });
  await admin.post('/merchants/mer_held/suspend', { reason: 'Fraud' });
  await runJobs();

  expect(await example.printed(/(?<=merchant mer_example: ).*/)).toBe('tradingName');
  expect((await admin.read('/commands?stuck=true')).items).toMatchObject([
    { targetId: 'mer_held', state: 'refused', detail: 'This account is under legal hold' },
  ]);
});
