import { gamesApi } from '@homestand/domain/api/games';
import { leaguesApi } from '@homestand/domain/api/leagues';
import { openTab } from '../support/actions.ts';
import { confirmDialog, getButton } from '../support/controls.ts';
import { expect } from '../support/fixtures.ts';
import { captureScreen, test } from '../support/screenshots.ts';

for (const sport of ['mma', 'jiujitsu']) {
  async function openLeague(openApp, { staff }) {
    const [{ id: leagueId }] = (await staff.call(leaguesApi.searchLeagues, { query: { sport } })).leagues;
    const { games } = await staff.call(gamesApi.listLeagueGames, { params: { leagueId } });
    const page = await openApp({ leagueId, user: staff });

    async function capturePath(name, path) {
      await page.goto(path, { waitUntil: 'networkidle' });
      await expect(page.getByRole('progressbar')).toHaveCount(0);
      await captureScreen(page, `${sport}-${name}`);
    }

    const finalBout = games.findLast(
      ({ resultDetails: { method } }) => method === 'splitDecision' || method === 'advantages',
    );
    return { page, leagueId, finalBout, liveBout: games.find(({ status }) => status === 'live'), capturePath };
  }

  test(`${sport} for a fan`, async ({ openApp, demo }) => {
    const { page, leagueId, finalBout, capturePath } = await openLeague(openApp, demo);
    await capturePath('academy', `/team/${finalBout.homeTeamId}`);
    await page.getByRole('button', { name: `Follow ${finalBout.homeTeam.name}` }).click();
    await capturePath('games', '/games');
    await openTab(page, 'Following');
    await page.getByRole('heading').first().hover();
    await page.mouse.wheel(0, 5000);
    await captureScreen(page, `${sport}-following`);
    await capturePath('bout', `/game/${finalBout.id}`);
    await capturePath('profile', `/player/${finalBout.homePlayerId}`);
    await capturePath('records', '/standings');
    await page.getByRole('radio', { name: 'Medal table' }).click();
    await captureScreen(page, `${sport}-medals`);
    await capturePath('page-bout', `${demo.backend.url}/game/${finalBout.id}`);
    await capturePath(
      'page-records',
      `${demo.backend.url}/league/${leagueId}/standings?divisionId=${finalBout.divisionId}`,
    );
  });

  test(`${sport} for staff`, async ({ openApp, demo }) => {
    const { page, leagueId, finalBout, liveBout, capturePath } = await openLeague(openApp, demo);
    await capturePath('result', `/game/${finalBout.id}/result`);
    await page.goto(`/game/${liveBout.id}/score`);
    await getButton(page, /^Take over/).click();
    await confirmDialog(page, 'Take over');
    await getButton(page, 'Verdict').waitFor();
    await captureScreen(page, `${sport}-console`);
    await getButton(page, 'Verdict').click();
    await captureScreen(page, `${sport}-verdict`);
    await capturePath('competitor-form', `/team/${finalBout.homeTeamId}/roster/${finalBout.homePlayerId}`);
    for (const name of ['competitors', 'add-game']) await capturePath(name, `/league/${leagueId}/manage/${name}`);
    await page.goto(`/league/${leagueId}/manage/add-competitors`);
    await page.getByRole('textbox').first().fill(`Ana López, ${finalBout.homeTeam.name}\nYuki Tran, Atlas`);
    await captureScreen(page, `${sport}-add-competitors`);
  });
}
