import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contract,server}/src/**/*.test.ts'],
    globalSetup: 'server/test/global-setup.ts',
    // Each file has a database of its own, so files can share a worker's loaded modules.
    isolate: false,
    maxWorkers: 2,
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
