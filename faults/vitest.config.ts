import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['faults/*.test.ts'],
    fileParallelism: false,
    testTimeout: 600_000,
    hookTimeout: 300_000,
    expect: { poll: { timeout: 120_000, interval: 500 } },
  },
});
