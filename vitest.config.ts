import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contract,server}/**/*.test.ts'],
    // Neither UTC nor any facility's zone, so that a use of the machine's zone shows.
    env: { TZ: 'Pacific/Auckland' },
    // Files share a worker's loaded modules and its database.
    isolate: false,
    maxWorkers: 2,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
