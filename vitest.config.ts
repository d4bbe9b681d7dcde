import { defineConfig } from 'vitest/config';

// A zone with a fractional offset exposes code that depends on the process's time zone.
process.env.TZ = 'America/St_Johns';

export default defineConfig({
  test: {
    include: ['{domain,server,dev}/**/*.test.ts'],
    setupFiles: ['domain/test/configurePropertyTests.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
