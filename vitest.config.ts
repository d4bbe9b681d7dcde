import { defaultExclude, defineConfig } from 'vitest/config';

// A zone with a fractional offset exposes code that depends on the process's time zone.
process.env.TZ = 'America/St_Johns';

const PRODUCTION_TESTS = ['server/test/{invalidInput,isolation,limits,permissions,production,races}.test.ts'];
const DRILLS = ['server/test/drills/*.test.ts'];
const globalSetup = 'server/test/support/buildServer.ts';

export default defineConfig({
  test: {
    setupFiles: ['domain/test/configurePropertyTests.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
    projects: [
      {
        name: 'source',
        include: ['{domain,server,dev}/**/*.test.ts'],
        exclude: [...defaultExclude, ...PRODUCTION_TESTS, ...DRILLS],
      },
      { name: 'production', include: PRODUCTION_TESTS, globalSetup },
      { name: 'drills', include: DRILLS, globalSetup, testTimeout: 480_000 },
    ].map((test) => ({ extends: true, test })),
  },
});
