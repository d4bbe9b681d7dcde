import { expect, test } from 'vitest';
import { leaguesApi } from '@homestand/domain/api/leagues';
import { createTestDeployment } from './support/faults.ts';
import { spawnServer } from './support/production.ts';

test.each([undefined, 'secret', 'a'.repeat(64)])(
  'the built server refuses to start with JWT_SECRET=%s',
  async (secret) => {
    const { started, exitCode } = spawnServer({ JWT_SECRET: secret });
    expect((await started).msg).toContain('JWT_SECRET');
    expect(await exitCode).toBe(1);
  },
);

test('the built server migrates an empty database, signs in over SMTP, has no demo data and exits on SIGTERM', async () => {
  const server = await (await createTestDeployment()).startServer();
  const user = await server.signIn('first@homestand.test');
  expect(await user.call(leaguesApi.searchLeagues, {})).toEqual({ leagues: [] });
  expect(await server.sendSignal('SIGTERM')).toBe(0);
});
