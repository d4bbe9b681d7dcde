import { captureScreen, test } from '../support/screenshots.ts';

test('account', async ({ openApp, demo }) => {
  const leagueId = demo.getLeague('football').league.id;
  const guestPage = await openApp({ leagueId });
  await guestPage.getByRole('button', { name: 'Account' }).click();
  await guestPage.getByRole('textbox', { name: 'Email' }).fill('sam@homestand.test');
  await captureScreen(guestPage, 'account-guest');
  await guestPage.getByRole('button', { name: 'Email me a code' }).click();
  await guestPage.getByRole('textbox', { name: 'Code' }).fill('000000');
  await captureScreen(guestPage, 'account-code');

  const fanPage = await openApp({ leagueId, user: demo.fan });
  await fanPage.getByRole('button', { name: 'Account' }).click();
  await captureScreen(fanPage, 'account');
});
