import { mkdir } from 'node:fs/promises';
import sharp from 'sharp';
import { gamesApi } from '@homestand/domain/api/games';
import { leaguesApi } from '@homestand/domain/api/leagues';
import { sponsorsApi } from '@homestand/domain/api/sponsors';
import { createCombatLeague } from '../../server/test/support/combat.ts';
import { createTestLeague, getInstantFromNow } from '../support/fixtures.ts';
import { test } from '../support/screenshots.ts';
import { downloadStoryImages } from '../support/storyImages.ts';

const LONG_TEAM_NAMES = [
  'Club Deportivo Atlético San Martín de los Andes B',
  'Wolverhampton Metropolitan University Old Boys and Associates U17',
];
const TOWNS =
  'Ashby Brockley Cranmoor Dunwich Elmstead Fenwick Garston Holloway Ilkley Jarrow Kelsall Lydford Marlow Norbury Oakham Penrith Quarley Redcar';

async function saveContactSheet(name, files) {
  const tiles = await Promise.all(files.map((file) => sharp(file).resize(396).toBuffer()));
  await mkdir('screenshots', { recursive: true });
  await sharp(tiles, { join: { across: 5, shim: 8, background: '#808080' } }).toFile(
    `screenshots/story-images-${name}.png`,
  );
}

for (const sport of ['football', 'baseball', 'bowling']) {
  test(`story images of ${sport}`, async ({ openApp, demo }) => {
    const leagueId = demo.getLeague(sport).league.id;
    const { games } = await demo.fan.call(gamesApi.listLeagueGames, { params: { leagueId } });
    const game = games.findLast((game) => game.status === 'final' && game.homeScore > 0 && game.awayScore > 0);
    await saveContactSheet(sport, await downloadStoryImages(await openApp({ leagueId }), leagueId, game.id));
  });
}

test('story images of jiu-jitsu', async ({ openApp, backend }) => {
  const academiesByName = {
    'Maria Eduarda Albuquerque dos Santos': 'Associação Ribeiro de Jiu-Jitsu Brasileiro',
    'Hana Kobayashi': 'Northside Grappling',
    'Zoe Marsh': 'Iron Lotus',
    'Inès Moreau': 'Iron Lotus',
  };
  const { league, staff, params, addBout, recordEnding } = await createCombatLeague(
    backend,
    'jiujitsu',
    academiesByName,
  );
  await staff.call(sponsorsApi.createSponsor, { params, body: { name: 'Tidewell Physio' } });
  const [winner, ...opponents] = Object.keys(academiesByName);
  await recordEnding(await addBout(opponents[0], opponents[1]), { method: 'points', winner: 'home' }, [6, 2]);
  let bout;
  for (const opponent of opponents) {
    const ending = { method: 'submission', winner: 'home', elapsedSeconds: 185 };
    bout = await recordEnding(await addBout(winner, opponent), ending, [2, 4]);
  }
  await saveContactSheet('jiujitsu', await downloadStoryImages(await openApp(), league.id, bout.id));
});

test('story images of a medal table', async ({ openApp, demo }) => {
  const { leagues } = await demo.fan.call(leaguesApi.searchLeagues, { query: { sport: 'jiujitsu' } });
  await saveContactSheet('medals', await downloadStoryImages(await openApp(), leagues[0].id, null, ['medals']));
});

test('story images with long names, no logos and 20 teams', async ({ openApp, backend }) => {
  const teamNames = [
    ...LONG_TEAM_NAMES,
    ...TOWNS.split(' ').map((town, index) => `${town} ${['Town', 'Wanderers', 'Athletic'][index % 3]}`),
  ];
  const { league, staff, params, teams, addResult, addGame, addPlayer } = await createTestLeague(backend, {
    name: 'Greater Northumberland and District Sunday Amateur Football Combination',
    teamNames,
  });
  await staff.call(sponsorsApi.createSponsor, {
    params,
    body: { name: 'Featherstonehaugh & Daughters Building Supplies' },
  });
  const games = [];
  for (const [index, teamName] of teamNames.entries()) {
    const player = await addPlayer(
      teamName,
      index < 2 ? 'Maximiliano Fernández de la Cruz-Villanueva' : `Sam ${TOWNS.split(' ')[19 - index]}`,
    );
    const goals = index === 0 ? 12 : 5 - (index % 5);
    const statLines = [{ playerId: player.id, teamId: teams[teamName].id, stats: { goals } }];
    games.push(await addResult(teamName, teamNames[(index + 1) % 20], goals, index % 4, { statLines }));
  }
  const fixture = await addGame(teamNames[2], teamNames[0], { startAt: getInstantFromNow(3), matchday: 3 });
  const page = await openApp();
  await saveContactSheet('long-names', await downloadStoryImages(page, league.id, games[0].id));
  await saveContactSheet('scheduled', await downloadStoryImages(page, league.id, fixture.id, ['game']));
});
