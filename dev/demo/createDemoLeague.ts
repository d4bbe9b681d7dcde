import { DateTime } from 'luxon';
import { gamesApi } from '@homestand/domain/api/games';
import { leaguesApi } from '@homestand/domain/api/leagues';
import { teamsApi } from '@homestand/domain/api/teams';
import { groupBy } from '@homestand/domain/common/collections';
import type { Game } from '@homestand/domain/games/game';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import type { Player } from '@homestand/domain/teams/team';
import type { ApiClient } from '../backend/ApiClient.ts';
import { createDoubleRoundRobin } from './doubleRoundRobin.ts';
import type { LeagueDefinition } from './leagueDefinitions.ts';
import { createPlayerNames } from './playerNames.ts';
import type { Random } from './random.ts';

const MIN_MATCHDAY_COUNT = 10;
export const NEXT_MATCHDAY = 7;

export interface DemoLeague {
  league: LeagueDetail;
  players: Player[];
  /** As scheduled, in matchday order. Later steps change them on the server only. */
  games: Game[];
  random: Random;
}

async function createTeams(
  staff: ApiClient,
  leagueId: string,
  definition: LeagueDefinition,
  random: Random,
): Promise<Player[]> {
  const params = { leagueId };
  const players: Player[] = [];
  for (const { name, category, teamNames } of definition.divisions) {
    const division = await staff.call(leaguesApi.createDivision, { params, body: { name, category } });
    for (const teamName of teamNames) {
      const team = await staff.call(teamsApi.createTeam, { params, body: { name: teamName, divisionId: division.id } });
      for (const [index, playerName] of createPlayerNames(random, category, definition.rosterSize).entries()) {
        const body = { name: playerName, number: index + 1 };
        players.push(await staff.call(teamsApi.createPlayer, { params: { teamId: team.id }, body }));
      }
    }
  }
  return players;
}

async function createSchedule(staff: ApiClient, league: LeagueDetail, definition: LeagueDefinition): Promise<Game[]> {
  const pairings = league.divisions.flatMap((division) => {
    const rounds = createDoubleRoundRobin(league.teams.filter((team) => team.divisionId === division.id));
    const matchdays = rounds.length < MIN_MATCHDAY_COUNT ? [...rounds, ...rounds] : rounds;
    return matchdays.flatMap((round, index) => round.map((pairing) => ({ ...pairing, matchday: index + 1 })));
  });

  const games: Game[] = [];
  for (const [matchday, matchdayPairings] of groupBy(pairings, (pairing) => pairing.matchday)) {
    const date = DateTime.local({ zone: league.timeZone }).plus({
      weeks: matchday - NEXT_MATCHDAY,
      days: definition.daysUntilNextMatchday,
    });
    for (const [index, { home, away }] of matchdayPairings.entries()) {
      const startTime = definition.startTimes[index % definition.startTimes.length];
      const body = {
        homeTeamId: home.id,
        awayTeamId: away.id,
        matchday,
        startAt: DateTime.fromISO(`${date.toISODate()}T${startTime}`, { zone: league.timeZone })
          .toJSDate()
          .toISOString(),
        venueId: league.venues[Math.floor(index / definition.startTimes.length)]?.id,
      };
      games.push(await staff.call(gamesApi.createGame, { params: { leagueId: league.id }, body }));
    }
  }
  return games;
}

/** Creates a league with its venues, teams, rosters and a schedule whose next matchday is NEXT_MATCHDAY. */
export async function createDemoLeague(
  staff: ApiClient,
  definition: LeagueDefinition,
  random: Random,
): Promise<DemoLeague> {
  const { name, sport, timeZone, settings } = definition;
  const { id: leagueId } = await staff.call(leaguesApi.createLeague, { body: { name, sport, timeZone, settings } });
  for (const venue of definition.venues)
    await staff.call(leaguesApi.createVenue, { params: { leagueId }, body: venue });
  const players = await createTeams(staff, leagueId, definition, random);
  const league = await staff.call(leaguesApi.getLeague, { params: { leagueId } });
  return { league, players, games: await createSchedule(staff, league, definition), random };
}
