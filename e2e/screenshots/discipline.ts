import { gamesApi } from '@homestand/domain/api/games';
import { CAPTAIN_TEAM_NAME } from '../../dev/demo/steps/teams.ts';
import { createTestLeague } from '../support/fixtures.ts';
import { captureScreen, test } from '../support/screenshots.ts';

const LANDSCAPE_PHONES = [
  { width: 844, height: 390 },
  { width: 568, height: 320 },
];
const TELEVISION = [{ width: 960, height: 540 }];

test('discipline: lists and forms', async ({ openApp, demo }) => {
  const { league } = demo.getLeague('football');
  const team = league.teams.find(({ name }) => name === CAPTAIN_TEAM_NAME);
  const page = await openApp({ path: `/team/${team.id}?tab=discipline`, user: demo.staff });
  const editButton = page.getByRole('button', { name: /^Edit sanction/ }).first();
  await editButton.waitFor();
  await captureScreen(page, 'discipline-team');
  await page.getByRole('group', { name: 'Suspended' }).getByRole('button').first().click();
  await page.getByRole('group', { name: 'Discipline' }).waitFor();
  await captureScreen(page, 'discipline-player');
  await editButton.click();
  await page.getByRole('button', { name: 'Save sanction' }).waitFor();
  await captureScreen(page, 'discipline-form');
  await page.goto(`/league/${league.id}/discipline`);
  await editButton.waitFor();
  await captureScreen(page, 'discipline-league');
  await page.goto(`/league/${demo.getLeague('padel').league.id}/discipline`);
  await page.getByText('Clean record').waitFor();
  await captureScreen(page, 'discipline-empty');
});

test('board: app and web page', async ({ openApp, demo, backend }) => {
  const teamNames = ['Asociación Deportiva Atlético San Martín de los Andes U17', 'Bravo'];
  const { addResult } = await createTestLeague(backend, { sport: 'basketball', teamNames });
  const gamesByName = {
    'long-names': await addResult(...teamNames, 104, 112),
    scheduled: demo.getLeague('padel').games.at(-1),
  };
  for (const sport of ['football', 'basketball', 'volleyball', 'baseball', 'bowling']) {
    const { games } = await demo.fan.call(gamesApi.listLeagueGames, {
      params: { leagueId: demo.getLeague(sport).league.id },
    });
    gamesByName[sport] = games.find(({ status }) => status === 'live') ?? games[0];
  }
  const page = await openApp({ path: `/game/${gamesByName.football.id}/board`, viewport: LANDSCAPE_PHONES[0] });
  await page.getByRole('button', { name: 'Show on a TV' }).click();
  await captureScreen(page, 'board-mirroring', LANDSCAPE_PHONES);
  for (const [name, { id }] of Object.entries(gamesByName)) {
    await page.goto(`/game/${id}/board`);
    await page.getByRole('button', { name: name === 'long-names' ? 'Show on a TV' : 'Show controls' }).waitFor();
    await captureScreen(page, `board-${name}`, LANDSCAPE_PHONES);
    await page.goto(`${backend.url}/game/${id}/board`);
    await captureScreen(page, `board-page-${name}`, TELEVISION);
  }
});
