import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['e2e/bundles/*.test.ts'],
    testTimeout: 120_000,
    hookTimeout: 900_000,
    reporters: 'verbose',
  },
});
