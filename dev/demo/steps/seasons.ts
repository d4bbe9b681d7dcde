import { DateTime } from 'luxon';
import { gamesApi } from '@homestand/domain/api/games';
import { leaguesApi } from '@homestand/domain/api/leagues';
import { leagueSetupApi } from '@homestand/domain/api/leagueSetup';
import { resultsApi } from '@homestand/domain/api/results';
import { scheduleApi } from '@homestand/domain/api/schedule';
import { scheduleGeneratorApi } from '@homestand/domain/api/scheduleGenerator';
import { seasonsApi } from '@homestand/domain/api/seasons';
import type { Game } from '@homestand/domain/games/game';
import { buildGameChanges } from '@homestand/domain/scheduling/matchdayChanges';
import type { ApiClient } from '../../backend/ApiClient.ts';
import type { Demo } from '../loadDemoData.ts';

export const TWO_SEASON_LEAGUE_NAME = 'Wharfside Five-a-Side';
const TEAM_NAMES = ['Foundry Five', 'Lock Keepers', 'Ropewalk Rangers', 'Saltmarsh Swifts', 'Towpath Town'];

async function generateGames(staff: ApiClient, leagueId: string, weeksAgo: number): Promise<Game[]> {
  const params = { leagueId };
  const { divisions, venues } = await staff.call(leaguesApi.getLeague, { params });
  const start = DateTime.utc().minus({ weeks: weeksAgo, days: 2 });
  const body = {
    divisionIds: divisions.map(({ id }) => id),
    venueIds: venues.map(({ id }) => id),
    meetingCount: 1 as const,
    startDate: start.toISODate(),
    weekdays: [start.weekday % 7],
    times: ['19:00', '20:00'],
    gameMinutes: 60,
  };
  await staff.call(scheduleGeneratorApi.createSchedule, { params, body });
  return (await staff.call(gamesApi.listLeagueGames, { params })).games;
}

async function recordResults(staff: ApiClient, games: Game[]): Promise<void> {
  for (const [index, { id: gameId }] of games.entries()) {
    await staff.call(resultsApi.recordResult, {
      params: { gameId },
      body: { homeScore: (index * 3 + 2) % 7, awayScore: index % 4 },
    });
  }
}

/** A league in its second season, with missing results and a postponed matchday for staff to resolve. */
export async function addTwoSeasonLeague({ staff }: Demo): Promise<void> {
  const league = await staff.call(leaguesApi.createLeague, {
    body: { name: TWO_SEASON_LEAGUE_NAME, sport: 'football', timeZone: 'Europe/London' },
  });
  const params = { leagueId: league.id, seasonId: league.currentSeasonId };
  const { id: divisionId } = await staff.call(leaguesApi.createDivision, { params, body: { name: 'Open Division' } });
  await staff.call(leaguesApi.createVenue, { params, body: { name: 'Wharf Cage', note: 'No metal studs.' } });
  await staff.call(leagueSetupApi.createTeams, {
    params,
    body: { teams: TEAM_NAMES.map((name) => ({ name, divisionId })) },
  });
  await staff.call(seasonsApi.renameSeason, { params, body: { name: 'Season 1' } });
  await recordResults(staff, await generateGames(staff, league.id, 20));

  await staff.call(seasonsApi.startSeason, { params, body: { name: 'Season 2' } });
  const games = await generateGames(staff, league.id, 2);
  await recordResults(staff, games.slice(0, 3));
  await staff.call(scheduleApi.updateGames, {
    params,
    body: { changes: buildGameChanges(games.slice(4, 6), 'postpone') },
  });
}
