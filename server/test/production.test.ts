import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { leaguesApi } from '@homestand/domain/api/leagues';
import { ApiClient } from '../../dev/backend/ApiClient.ts';
import { createTemporaryDatabase } from '../../dev/backend/databases.ts';
import { findSignInCode, startMailbox } from '../../dev/backend/mailbox.ts';
import { DEVELOPMENT_ENVIRONMENT } from '../../dev/backend/startBackend.ts';

beforeAll(() => {
  execFileSync('npm', ['run', 'build']);
});

async function startProductionProcess(environment) {
  const child = spawn(process.execPath, ['server/dist/main.js'], {
    env: { ...DEVELOPMENT_ENVIRONMENT, ...environment },
  });
  onTestFinished(() => child.kill('SIGKILL'));
  const exitCode = once(child, 'exit').then(([code]) => code);
  const [firstLine] = await once(createInterface(child.stdout), 'line');
  return { child, exitCode, firstLogEntry: JSON.parse(firstLine) };
}

test.each([undefined, 'secret', 'a'.repeat(64)])(
  'the built server refuses to start with JWT_SECRET=%s',
  async (secret) => {
    const { exitCode, firstLogEntry } = await startProductionProcess({ JWT_SECRET: secret });
    expect(firstLogEntry.msg).toContain('JWT_SECRET');
    expect(await exitCode).toBe(1);
  },
);

test('the built server migrates an empty database, signs in over SMTP, has no demo data and exits on SIGTERM', async () => {
  const [database, mailbox] = await Promise.all([createTemporaryDatabase(), startMailbox()]);
  onTestFinished(() => Promise.all([database.drop(), mailbox.close()]));
  const { child, exitCode, firstLogEntry } = await startProductionProcess({
    DATABASE_URL: database.url,
    SMTP_URL: mailbox.smtpUrl,
  });

  const email = 'first@homestand.test';
  const user = await new ApiClient(`http://127.0.0.1:${firstLogEntry.port}`).signIn(email, () =>
    findSignInCode(mailbox.messages, email),
  );
  expect(await user.call(leaguesApi.searchLeagues, {})).toEqual({ leagues: [] });

  child.kill('SIGTERM');
  expect(await exitCode).toBe(0);
});
