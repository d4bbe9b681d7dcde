import { invitationsApi } from '@homestand/domain/api/invitations';
import { membersApi } from '@homestand/domain/api/members';
import { createScorer } from '../server/test/support/events.ts';
import { getVisibleText } from './support/actions.ts';
import { createEmail, createTestLeague, expect, test } from './support/fixtures.ts';

test('a held event appears on the management home and leaves it once accepted', async ({ openApp, backend }) => {
  const { staff, league, teams, addGame, addTeamMember } = await createTestLeague(backend);
  const game = await addGame('Alpha', 'Bravo');
  const staffScorer = createScorer(staff, game);
  await staffScorer.addEvents({ type: 'goal', teamId: teams.Alpha.id });
  await staffScorer.finishGame();
  const page = await openApp({ path: `/league/${league.id}/manage`, leagueId: league.id, user: staff });
  const emptyMessage = getVisibleText(page, "You're up to date");
  await emptyMessage.waitFor();

  await createScorer(await addTeamMember('Bravo'), game).addEvents({ type: 'goal', teamId: teams.Bravo.id });
  for (const name of ['Late events to review', /Alpha 1/, 'Accept']) await page.getByRole('button', { name }).click();
  await getVisibleText(page, 'Nothing to review').waitFor();
  for (const name of ['Back', 'Go back']) await page.getByRole('button', { name }).click();
  await expect(emptyMessage).toBeVisible();
});

test("removing a staff member closes that user's open management screen", async ({ openApp, backend }) => {
  const { staff, league, params } = await createTestLeague(backend);
  const { token } = await staff.call(invitationsApi.createLeagueInvitation, { params });
  const user = await backend.signIn(createEmail());
  await user.call(invitationsApi.acceptInvitation, { params: { token } });
  const page = await openApp({ path: `/league/${league.id}/manage/venues`, leagueId: league.id, user });
  await page.getByRole('button', { name: 'Save venues' }).waitFor();

  await staff.call(membersApi.removeLeagueMember, { params: { ...params, userId: user.userId } });
  await expect(page.getByRole('heading', { name: 'No access' })).toBeVisible();
});
