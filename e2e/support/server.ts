// Starts the real server for the browser tests and for the app's Jest tests.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

const isReady = (url) =>
  fetch(`${url}/healthz`).then(
    (reply) => reply.ok,
    () => false,
  );

/** Runs the demo on a free port and a temporary database: only the accounts, unless `sample` is set. */
export async function startServer(root, { sample = false, env = {} } = {}) {
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const data = await mkdtemp(join(tmpdir(), 'payments-admin-'));
  const flags = ['--port', String(port), '--data', data, ...(sample ? [] : ['--empty'])];
  const preloads = ['--import', 'tsx', '--import', './e2e/support/clock.js'];
  const child = spawn(process.execPath, [...preloads, 'server/src/cli/main.ts', 'demo', ...flags], {
    cwd: root,
    env: { ...process.env, ...env },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exited = once(child, 'exit');
  const kill = () => child.kill('SIGKILL');
  process.once('exit', kill);

  while (!(await isReady(url))) {
    if (child.exitCode !== null || child.signalCode) throw new Error('The server stopped while starting');
    await sleep(100);
  }

  return {
    url,
    async stop() {
      process.off('exit', kill);
      kill();
      await exited;
      await rm(data, { recursive: true, force: true });
    },
  };
}
