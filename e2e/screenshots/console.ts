import { rostersApi } from '@homestand/domain/api/rosters';
import { createScorer } from '../../server/test/support/events.ts';
import { createConsoleGame, enterEvent } from '../support/console.ts';
import { getButton } from '../support/controls.ts';
import { createTestLeague } from '../support/fixtures.ts';
import { captureScreen, test } from '../support/screenshots.ts';

const TEAM_NAMES = ['Deportivo Atlético San Martín de los Andes U17', 'Harbour Rovers'];
const PLAYER_NAMES = [
  'Noor Haddad',
  'Maximiliana Featherstonehaugh',
  'Teo Marsh',
  'Ivy Okafor',
  'Luca Brandt',
  'Sam Reyes',
  'Kit Sato',
];

const EVENTS_BY_SPORT = {
  football: ([first, second]) => [
    { type: 'clockStart', ageMs: 46 * 60_000 },
    { type: 'card', card: 'yellow', side: 'home', playerId: first, minute: 12 },
    { type: 'addedTime', value: 3 },
    { type: 'goal', side: 'home', playerId: second },
  ],
  basketball: ([first]) => [
    { type: 'clockStart', period: 3, ageMs: 200_000 },
    ...Array.from({ length: 70 }, (_value, index) => ({
      type: 'point',
      side: index % 2 ? 'home' : 'away',
      value: 2 + (index % 2),
    })),
    { type: 'foul', side: 'home', playerId: first },
    { type: 'clockPause' },
  ],
  baseball: ([first]) => [
    { type: 'out', side: 'away', value: 3 },
    { type: 'hit', side: 'home', value: 4, playerId: first },
    { type: 'out', side: 'home' },
  ],
  volleyball: () =>
    [21, 25, 14, 17].map((value, index) => ({ type: 'point', side: index % 2 ? 'home' : 'away', value })),
  padel: () => [3, 6, 5, 6, 1, 4].map((value, index) => ({ type: 'point', side: index % 2 ? 'home' : 'away', value })),
  bowling: ([playerId]) =>
    [10, 7, 3, 9, 0, 10, 10, 8, 1, 6].map((value) => ({ type: 'frame', side: 'home', playerId, value })),
};

async function openConsole(openApp, backend, sport, createEvents, gameFields) {
  const { league, staff, addGame, addPlayer } = await createTestLeague(backend, { sport, teamNames: TEAM_NAMES });
  const playerIds = [];
  for (const [index, name] of PLAYER_NAMES.entries())
    playerIds.push((await addPlayer(TEAM_NAMES[0], name, index * 3 + 1)).id);
  const game = await addGame(...TEAM_NAMES, gameFields);
  const page = await openApp({ leagueId: league.id, user: staff, path: `/game/${game.id}/score` });
  await getButton(page, 'Undo').waitFor();
  const deviceId = await page.evaluate(() => localStorage.getItem('scoring:deviceId'));
  await createScorer(staff, game, deviceId).addEvents(...createEvents(playerIds));
  await page
    .getByRole('button', { name: /^Edit / })
    .first()
    .waitFor();
  return page;
}

for (const [sport, createEvents] of Object.entries(EVENTS_BY_SPORT)) {
  test(`console: ${sport}`, async ({ openApp, backend }) => {
    const page = await openConsole(openApp, backend, sport, createEvents);
    await captureScreen(page, `console-${sport}`);
    const buttonNamesBySheet = {
      football: { picker: /^Goal, Deportivo/, editor: /^Edit .*Goal/ },
      baseball: { picker: /^Out, /, 'box-score': 'Box score' },
    };
    for (const [sheetName, name] of Object.entries(buttonNamesBySheet[sport] ?? {})) {
      await page.getByRole('button', { name }).click();
      await captureScreen(page, `console-${sport}-${sheetName}`);
      await getButton(page, 'Close').click();
    }
  });
}

test('console: shootout', async ({ openApp, backend }) => {
  const createEvents = () =>
    [true, true, false, true, true].map((scored, index) => ({
      type: 'shootout',
      side: index % 2 ? 'away' : 'home',
      scored,
    }));
  await captureScreen(
    await openConsole(openApp, backend, 'football', createEvents, { isKnockout: true }),
    'console-shootout',
  );
});

test('console: offline, rejected, taken over, reviewed and corrected', async ({ openApp, backend }) => {
  const { game, staff, players, appOptions, addTeamMember } = await createConsoleGame(backend);
  const page = await openApp({ ...appOptions, path: `/game/${game.id}` });
  await getButton(page, 'Score live').waitFor();
  await captureScreen(page, 'console-entry');
  await getButton(page, 'Score live').click();
  await captureScreen(page, 'console-empty');

  page.network.setOffline(true);
  await enterEvent(page, 'Start 1st half');
  await enterEvent(page, 'Goal, Alpha', 'Ana');
  await enterEvent(page, 'Yellow card, Bravo', 'Ben');
  await captureScreen(page, 'console-offline');
  await getButton(page, 'Goal, Alpha').click();
  await getButton(page, 'Add player').click();
  await captureScreen(page, 'console-add-player');
  await getButton(page, 'Close').click();

  await staff.call(rostersApi.removePlayer, { params: { playerId: players.Ben.id } });
  await createScorer(await addTeamMember('Bravo'), game).addEvents(
    { type: 'clockStart' },
    { type: 'goal', side: 'home' },
  );
  page.network.setOffline(false);
  await getButton(page, 'Take over').waitFor();
  await captureScreen(page, 'console-taken-over');
  await page.getByRole('button', { name: /See why/ }).click();
  await captureScreen(page, 'console-rejected');
  await getButton(page, 'Close').click();
  await page.getByRole('button', { name: /Review/ }).click();
  await getButton(page, 'Accept all').waitFor();
  await captureScreen(page, 'console-review');

  await createScorer(staff, game).finishGame();
  await page.goto(`/game/${game.id}/events`);
  await getButton(page, 'Save changes').waitFor();
  await captureScreen(page, 'console-correction');
});
