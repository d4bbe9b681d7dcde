import sql from 'sql-template-tag';
import { expect, onTestFinished, test } from 'vitest';
import { authApi } from '@homestand/domain/api/auth';
import { healthApi } from '@homestand/domain/api/health';
import { usersApi } from '@homestand/domain/api/users';
import { ApiClient } from '../../dev/backend/ApiClient.ts';
import { findSignInCode } from '../../dev/backend/mailbox.ts';
import { startTemporaryBackend } from '../../dev/backend/startBackend.ts';
import { startTestBackend } from './support/backend.ts';
import { createEmail } from './support/leagues.ts';

const backend = await startTestBackend();

async function requestCode(email = createEmail()) {
  await backend.guest.call(authApi.requestCode, { body: { email } });
  const code = findSignInCode(backend.mailbox.messages, email.trim().toLowerCase());
  return { email, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

const verifyCode = (email, code) => backend.guest.call(authApi.verifyCode, { body: { email, code } });

test('letter case and surrounding spaces in the email address reach the same account', async () => {
  const existing = await backend.signIn('ana@homestand.test');
  const { code } = await requestCode('  Ana@Homestand.TEST ');
  const { user } = await verifyCode('ANA@homestand.test ', `${code.slice(0, 3)} ${code.slice(3)}`);
  expect(user).toMatchObject({ id: existing.userId, email: 'ana@homestand.test' });
});

test('the database holds a keyed hash, not the code', async () => {
  const { email, code } = await requestCode();
  const row = await backend.context.database.queryRow(sql`
    SELECT length(code_hash) AS "byteCount", code_hash = sha256(${code}::bytea) AS "isUnkeyed"
    FROM sign_in_codes WHERE email = ${email}`);
  expect(row).toEqual({ byteCount: 32, isUnkeyed: false });
});

test('a code signs in once, even when sent several times concurrently', async () => {
  const { email, code } = await requestCode();
  const results = await Promise.allSettled([1, 2, 3, 4].map(() => verifyCode(email, code)));
  expect(results.filter((result) => result.status === 'fulfilled')).toHaveLength(1);
});

test('a code works after 9 minutes and not after 10', async () => {
  const [first, second] = [await requestCode(), await requestCode()];
  backend.clock.offsetMs = 9 * 60_000;
  await expect(verifyCode(first.email, first.code)).resolves.toHaveProperty('token');
  backend.clock.offsetMs = 10 * 60_000;
  await expect(verifyCode(second.email, second.code)).rejects.toMatchObject({ code: 'code_expired' });
});

test('the fifth attempt may still succeed', async () => {
  const { email, code, wrongCode } = await requestCode();
  await Promise.allSettled([1, 2, 3, 4].map(() => verifyCode(email, wrongCode)));
  await expect(verifyCode(email, code)).resolves.toHaveProperty('token');
});

test('only 5 of 30 concurrent attempts are compared, and the right code fails afterwards', async () => {
  const { email, code, wrongCode } = await requestCode();
  const results = await Promise.allSettled(Array.from({ length: 30 }, () => verifyCode(email, wrongCode)));
  expect(results.filter((result) => result.reason.code === 'code_incorrect')).toHaveLength(5);
  await expect(verifyCode(email, code)).rejects.toMatchObject({ code: 'code_expired' });
});

test('the eleventh code for one address in an hour is refused with the limit', async () => {
  const email = createEmail();
  await Promise.all(Array.from({ length: 10 }, () => requestCode(email)));
  await expect(requestCode(email)).rejects.toMatchObject({ status: 429, message: expect.stringContaining('10 codes') });
});

test("sign-out revokes that token and keeps the user's other sessions", async () => {
  const email = createEmail();
  const [phone, tablet] = [await backend.signIn(email), await backend.signIn(email)];
  await phone.call(authApi.signOut, {});
  await expect(phone.call(usersApi.getCurrentUser, {})).rejects.toMatchObject({ status: 401 });
  await expect(tablet.call(usersApi.getCurrentUser, {})).resolves.toMatchObject({ email });
});

test('a token without a valid signature is refused', async () => {
  const [header, payload] = (await backend.signIn(createEmail())).token.split('.');
  const unsignedHeader = Buffer.from('{"alg":"none"}').toString('base64url');
  for (const token of [`${header}.${payload}.AAAA`, `${unsignedHeader}.${payload}.`, 'text']) {
    await expect(new ApiClient(backend.url, token).call(usersApi.getCurrentUser, {})).rejects.toMatchObject({
      status: 401,
    });
  }
});

test('a profile update changes only the fields that it names', async () => {
  const user = await backend.signIn(createEmail());
  await user.call(usersApi.updateCurrentUser, { body: { displayName: ' Zoë ' } });
  const updated = await user.call(usersApi.updateCurrentUser, { body: { theme: 'dark' } });
  expect(updated).toMatchObject({ displayName: 'Zoë', theme: 'dark' });
});

test('with SMTP down, sign-in says so and the server stays healthy', async () => {
  const isolatedBackend = await startTemporaryBackend({ LOG_LEVEL: 'silent' });
  onTestFinished(() => isolatedBackend.close());
  await isolatedBackend.mailbox.close();
  await expect(isolatedBackend.signIn(createEmail())).rejects.toMatchObject({ status: 503, code: 'mail_unavailable' });
  expect(await isolatedBackend.guest.call(healthApi.getHealth, {})).toEqual({ status: 'ok' });
});
