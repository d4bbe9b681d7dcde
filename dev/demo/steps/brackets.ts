import { randomUUID } from 'node:crypto';
import { DateTime } from 'luxon';
import { bracketsApi } from '@homestand/domain/api/brackets';
import { eventsApi } from '@homestand/domain/api/events';
import { flashApi } from '@homestand/domain/api/flash';
import { gamesApi } from '@homestand/domain/api/games';
import { resultsApi } from '@homestand/domain/api/results';
import { selectQualifiers } from '@homestand/domain/brackets/seeding';
import { getItemAt } from '@homestand/domain/common/collections';
import { generateResult } from '../generateResult.ts';
import type { Demo } from '../loadDemoData.ts';
import { createRandom } from '../random.ts';

const LOCAL_FORMAT = "yyyy-MM-dd'T'HH:mm";
const FLASH_TEAM_NAMES = [
  'Dockside Five',
  'Real Sociable',
  'Los Madrugadores',
  'Canal Street Casuals',
  'The Night Porters',
  'Athletic Allotments',
  'Millpond Athletic',
  'Inter Mission',
];

/** The quarter-finals and the first game of each semi-final are played. */
async function addPlayoffs({ staff, getLeague }: Demo): Promise<void> {
  const { league, random } = getLeague('volleyball');
  const { tables } = await staff.call(bracketsApi.listCandidates, { params: { leagueId: league.id } });
  const evening = DateTime.local({ zone: league.timeZone }).set({ hour: 19, minute: 0 });
  const rounds = [
    { name: 'Viertelfinale', bestOf: 1, days: -9 },
    { name: 'Halbfinale', bestOf: 3, days: -2 },
    { name: 'Pokalfinale', bestOf: 3, days: 19 },
  ] as const;
  const { id: bracketId } = await staff.call(bracketsApi.createBracket, {
    params: { leagueId: league.id },
    body: {
      name: 'Stadtpokal',
      entrantIds: selectQualifiers(tables, 6),
      thirdPlaceName: 'Platz 3',
      rounds: rounds.map(({ days, ...round }) => ({
        ...round,
        localStartAt: evening.plus({ days }).toFormat(LOCAL_FORMAT),
        venueIds: league.venues.map(({ id }) => id),
      })),
    },
  });
  for (const { name } of rounds.slice(0, 2)) {
    const { games } = await staff.call(bracketsApi.getBracket, { params: { leagueId: league.id, bracketId } });
    for (const { id } of games.filter((game) => game.roundName === name && game.seriesGameNumber === 1)) {
      await staff.call(resultsApi.recordResult, { params: { gameId: id }, body: generateResult(league, 0.5, random) });
    }
  }
}

/** The groups and one semi-final are over, and the other semi-final is live. */
async function addFlashTournament({ staff }: Demo): Promise<void> {
  const timeZone = 'Europe/London';
  const league = await staff.call(flashApi.createTournament, {
    body: {
      name: 'Towpath Five-a-Side Cup',
      sport: 'football',
      timeZone,
      localStartAt: DateTime.local({ zone: timeZone }).minus({ hours: 2 }).startOf('hour').toFormat(LOCAL_FORMAT),
      entrants: FLASH_TEAM_NAMES.map((name) => ({ name })),
      format: 'groups',
      hasThirdPlace: true,
      gameMinutes: 20,
      venueCount: 2,
    },
  });
  const params = { leagueId: league.id, bracketId: getItemAt(league.brackets, 0).id };
  const random = createRandom(FLASH_TEAM_NAMES.length);
  for (const { id } of (await staff.call(gamesApi.listLeagueGames, { params })).games) {
    await staff.call(resultsApi.recordResult, { params: { gameId: id }, body: generateResult(league, 0.5, random) });
  }

  const { tables } = await staff.call(bracketsApi.listCandidates, { params });
  const body = { ...(await staff.call(bracketsApi.getBracket, { params })), entrantIds: selectQualifiers(tables, 2) };
  const { games } = await staff.call(bracketsApi.updateBracket, { params, body });
  const { id: gameId, homeTeamId, awayTeamId } = getItemAt(games, 0);
  const goals = [awayTeamId, homeTeamId, awayTeamId].map((teamId, index) => ({
    id: randomUUID(),
    type: 'goal' as const,
    teamId,
    minute: 3 * index + 2,
  }));
  await staff.call(eventsApi.addEvents, { params: { gameId }, body: { events: goals } });
  await staff.call(resultsApi.recordResult, {
    params: { gameId: getItemAt(games, 1).id },
    body: { homeScore: 2, awayScore: 2, shootoutScore: [4, 3] },
  });
}

export async function addBrackets(demo: Demo): Promise<void> {
  await Promise.all([addPlayoffs(demo), addFlashTournament(demo)]);
}
