import sql from 'sql-template-tag';
import { usersApi } from '@homestand/domain/api/users';
import { findSignInCode } from '../dev/backend/mailbox.ts';
import { getVisibleText, submitSignInForm } from './support/actions.ts';
import { createEmail, createTestLeague, expect, test } from './support/fixtures.ts';

const openAccountSheet = (page) => page.getByRole('button', { name: 'Account' }).click();

async function submitDisplayName(page, name) {
  await page.getByRole('button', { name: 'Add your name' }).click();
  await page.getByRole('textbox', { name: 'Display name' }).fill(name);
  await page.getByRole('button', { name: 'Save name' }).click();
}

test('a guest corrects a mistyped address, signs in, sets a name and is still signed in after a restart', async ({
  openApp,
  backend,
}) => {
  const { league } = await createTestLeague(backend);
  const page = await openApp({ leagueId: league.id });
  await openAccountSheet(page);
  await page.getByRole('textbox', { name: 'Email' }).fill('not an address');
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await expect(page.getByRole('alert')).toHaveText('Enter a valid email address.');
  await submitSignInForm(page, backend, createEmail());
  await submitDisplayName(page, 'Zoë Peña');
  await expect(page.getByRole('button', { name: 'Zoë Peña' })).toBeVisible();

  await page.restartApp();
  await openAccountSheet(page);
  await expect(page.getByRole('button', { name: 'Zoë Peña' })).toBeVisible();
});

test('a code can still be entered after a restart, and signing in ends that step', async ({ openApp, backend }) => {
  const email = createEmail();
  const page = await openApp();
  const codeInput = page.getByRole('textbox', { name: 'Code', exact: true });
  await openAccountSheet(page);
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await codeInput.waitFor();

  await page.restartApp();
  await openAccountSheet(page);
  await codeInput.fill(findSignInCode(backend.mailbox.messages, email));
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue('');
});

test('signing out revokes the token and leaves the league open', async ({ openApp, backend }) => {
  const { league, staff } = await createTestLeague(backend);
  const page = await openApp({ leagueId: league.id, user: staff });
  await openAccountSheet(page);
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect.poll(async () => (await staff.sendRequest(usersApi.getCurrentUser, {})).status).toBe(401);
  await expect(page.getByRole('dialog', { name: 'Account' }).getByRole('textbox', { name: 'Email' })).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(getVisibleText(page, 'No games scheduled')).toBeVisible();
});

test('a 401 opens sign-in and then completes the interrupted save', async ({ openApp, backend }) => {
  const { league, staff, staffEmail } = await createTestLeague(backend);
  const page = await openApp({ leagueId: league.id, user: staff });
  await openAccountSheet(page);
  // The token is revoked only as the save leaves, so no background request gets the 401 first.
  await page.route('**/me', async (route, request) => {
    if (request.method() === 'PATCH' && request.headers().authorization === `Bearer ${staff.token}`) {
      await backend.context.database.execute(sql`DELETE FROM sessions WHERE user_id = ${staff.userId}`);
    }
    await route.continue();
  });

  await submitDisplayName(page, 'Marta');
  await expect(page.getByRole('heading', { name: 'Sign in to continue' })).toBeVisible();
  await submitSignInForm(page, backend, staffEmail);
  await openAccountSheet(page);
  await expect(page.getByRole('button', { name: 'Marta' })).toBeVisible();
});

test('the theme changes without a restart and is remembered', async ({ openApp, backend }) => {
  const { league } = await createTestLeague(backend);
  const page = await openApp({ leagueId: league.id });
  const title = page.getByText('No games scheduled');
  await expect(title).toHaveCSS('color', 'rgb(29, 29, 29)');
  await openAccountSheet(page);
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(title).toHaveCSS('color', 'rgb(255, 255, 255)');
  await page.restartApp();
  await expect(title).toHaveCSS('color', 'rgb(255, 255, 255)');
});
