// Starts the real server for the browser tests and for the app's Jest tests.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { FROM_SOURCE, startCli } from '../../server/test/program';

const WITH_TEST_CLOCK = FROM_SOURCE.toSpliced(-1, 0, '--import', './e2e/support/clock.js');

/** Runs the demo on a free port and a temporary database: only the accounts, unless `sample` is set. */
export async function startServer({ sample = false } = {}) {
  const data = await mkdtemp(join(tmpdir(), 'payments-admin-'));
  const args = ['demo', '--data', data, ...(sample ? [] : ['--empty'])];
  const server = await startCli(args, { TRUST_PROXY: '127.0.0.1' }, WITH_TEST_CLOCK);
  return {
    url: server.url,
    async stop() {
      const { output } = await server.stop();
      for (const logged of output.match(/^\{.*/gm) ?? []) console.error(logged);
      await rm(data, { recursive: true, force: true });
    },
  };
}
