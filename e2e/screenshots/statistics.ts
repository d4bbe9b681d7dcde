import { statisticsApi } from '@homestand/domain/api/statistics';
import { createStatisticsLeague } from '../../server/test/support/statistics.ts';
import { getOfflineBar } from '../support/actions.ts';
import { captureScreen, test } from '../support/screenshots.ts';

function scrollToTop(locator) {
  return locator.evaluate((element) => element.scrollIntoView());
}

for (const sport of ['football', 'baseball', 'bowling', 'padel']) {
  test(`statistics: ${sport}`, async ({ openApp, demo }) => {
    const leagueId = demo.getLeague(sport).league.id;
    const { tables } = await demo.fan.call(statisticsApi.getLeaders, { params: { leagueId } });
    const { player, team } = tables[0].rows[0];
    const page = await openApp({ leagueId, path: `/league/${leagueId}/leaders` });
    const leaderCard = page.getByRole('button', { name: `1st, ${player.name}` }).first();
    await leaderCard.waitFor();
    await captureScreen(page, `leaders-${sport}`);

    await leaderCard.click();
    const logHeading = page.getByRole('heading', { name: / log$/ }).first();
    await logHeading.waitFor();
    await captureScreen(page, `player-${sport}`);
    await scrollToTop(logHeading);
    await captureScreen(page, `player-log-${sport}`);

    await page
      .getByRole('button', { name: /^(vs|at) / })
      .first()
      .click();
    await scrollToTop(page.getByRole('heading', { name: /Box score|Line-ups/ }));
    await captureScreen(page, `box-score-${sport}`);

    await page.goto(`/team/${team.id}`);
    await page.getByRole('tab', { name: 'Stats' }).click();
    await page.getByRole('button', { name: 'Sort' }).first().waitFor();
    await captureScreen(page, `team-statistics-${sport}`);
  });
}

test('statistics: bowling night', async ({ openApp, demo }) => {
  const page = await openApp({ leagueId: demo.getLeague('bowling').league.id, path: '/standings' });
  await scrollToTop(page.getByRole('heading', { name: /of the night/ }));
  await captureScreen(page, 'bowling-night');
});

test('statistics: empty, manual, offline, loading and error', async ({ openApp, backend }) => {
  const longName = 'María de los Ángeles Fernández-Villaverde y Montenegro';
  const { league, staff, players } = await createStatisticsLeague(backend, 'football', { Alpha: [longName, 'Jo Li'] });
  const path = `/league/${league.id}/leaders`;
  const page = await openApp({ leagueId: league.id, user: staff, path });
  await page.getByText('No leaders yet').waitFor();
  await captureScreen(page, 'leaders-empty');

  await page.getByRole('button', { name: 'Create a statistic' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Votes for the most sporting player of the season');
  await page.getByRole('textbox', { name: longName }).fill('1250.5');
  await page.getByRole('textbox', { name: 'Jo Li' }).fill('x');
  await page.getByRole('button', { name: 'Save' }).click();
  await captureScreen(page, 'manual-statistic');
  await page.getByRole('textbox', { name: 'Jo Li' }).fill('3');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: /^See all/ }).waitFor();

  page.network.setOffline(true);
  await page.restartApp(path);
  await getOfflineBar(page).waitFor();
  await captureScreen(page, 'leaders-offline');
  await page.getByRole('button', { name: longName }).click();
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreen(page, 'player-error');

  page.network.setOffline(false);
  await page.route('**/players/*/statistics*', () => {});
  await page.goto(`/player/${players[longName].id}`);
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await captureScreen(page, 'player-loading');
  await page.unrouteAll();
  await page.reload();
  await page.getByRole('heading', { name: longName }).waitFor();
  await captureScreen(page, 'player-long-name');
});

for (const sport of ['football', 'baseball']) {
  test(`statistics: ${sport} editor`, async ({ openApp, demo }) => {
    const { league, games } = demo.getLeague(sport);
    const page = await openApp({ leagueId: league.id, user: demo.staff, path: `/game/${games[0].id}/result` });
    await page.getByRole('button', { name: /^1 / }).click();
    if (sport === 'baseball')
      await page
        .getByRole('textbox', { name: /^Hits, / })
        .last()
        .fill('9');
    await scrollToTop(page.getByRole('heading', { name: 'Players' }));
    await captureScreen(page, `stat-lines-${sport}`);
  });
}
