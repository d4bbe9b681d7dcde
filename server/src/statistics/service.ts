import type { EndpointBody, EndpointQuery, EndpointResponse } from '@homestand/domain/api/endpoint';
import {
  LEADERS_PREVIEW_MAX_ROW_COUNT,
  LEADERS_PREVIEW_ROW_COUNT,
  type statisticsApi,
} from '@homestand/domain/api/statistics';
import { truncateRanking } from '@homestand/domain/common/rankings';
import { leagueSummarySchema, type League } from '@homestand/domain/leagues/league';
import { getSportRules } from '@homestand/domain/sports/registry';
import { listTeamGames, selectStage, type StatGame } from '@homestand/domain/statistics/appearances';
import { computeLeaderTables } from '@homestand/domain/statistics/leaders';
import type { ManualStatistic, ManualStatisticValues } from '@homestand/domain/statistics/manualStatistic';
import { findPlayersOfTheNight } from '@homestand/domain/statistics/nightAward';
import { buildGameLogs, computePlayerTotals } from '@homestand/domain/statistics/playerStatistics';
import { computeSeasonTables, computeTeamFigures } from '@homestand/domain/statistics/teamStatistics';
import { teamSummarySchema, type Player, type TeamSummary } from '@homestand/domain/teams/team';
import type { LeagueScope } from '../access/queries.ts';
import { getCompetitorProfile } from '../competitors/records.ts';
import type { Database } from '../database/database.ts';
import { findDivision } from '../divisions/queries.ts';
import { createNotFoundError, createValidationError } from '../http/errors.ts';
import { requireKnownIds } from '../http/requireKnownIds.ts';
import { getLeague, listSeasons } from '../leagues/queries.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';
import { listLeagueTeams } from '../teams/queries.ts';
import { listManualStatistics, writeManualValues } from './manualQueries.ts';
import { listPlayersByIds, listStatGames, type StatFilter } from './queries.ts';

type Api = typeof statisticsApi;

interface SeasonData {
  league: League;
  seasonId: string;
  games: StatGame[];
  manualStatistics: ManualStatisticValues[];
  teams: TeamSummary[];
  /** Those in a stat line, a bout or a manual value, and the filter's player. */
  players: Player[];
}

async function loadSeasonData(
  database: Database,
  { leagueId, currentSeasonId }: LeagueScope,
  request: Partial<StatFilter>,
): Promise<SeasonData> {
  const division = request.divisionId ? await findDivision(database, leagueId, request.divisionId) : null;
  if (division === undefined) throw createNotFoundError('Division');
  const seasonId = division?.seasonId ?? request.seasonId ?? currentSeasonId;
  const filter = { ...request, leagueId, seasonId };
  const [league, games, manualStatistics, leagueTeams] = await Promise.all([
    getLeague(database, leagueId, seasonId),
    listStatGames(database, filter),
    listManualStatistics(database, filter),
    listLeagueTeams(database, leagueId, seasonId),
  ]);
  const manualValues = manualStatistics.flatMap(({ values }) => values);
  const playerIds = new Set<string | null | undefined>([request, ...manualValues].map(({ playerId }) => playerId));
  for (const { homePlayerId, awayPlayerId, statLines } of games) {
    playerIds.add(homePlayerId).add(awayPlayerId);
    for (const { playerId } of statLines) playerIds.add(playerId);
  }
  const players = await listPlayersByIds(
    database,
    [...playerIds].filter((playerId) => typeof playerId === 'string'),
  );
  const teams = leagueTeams.map((team) => teamSummarySchema.parse(team));
  return { league, seasonId, games, manualStatistics, teams, players };
}

export async function getLeaders(
  database: Database,
  scope: LeagueScope,
  { statistic, stage, ...filter }: EndpointQuery<Api['getLeaders']>,
): Promise<EndpointResponse<Api['getLeaders']>> {
  const data = await loadSeasonData(database, scope, filter);
  const { games, ...stageSelection } = selectStage(data.games, stage);
  const tables = computeLeaderTables({ ...data, teamGames: listTeamGames(games, data.league, filter.divisionId) });
  return {
    ...stageSelection,
    seasonId: data.seasonId,
    tables: statistic
      ? tables.filter(({ key }) => key === statistic)
      : tables
          .filter(({ isManual, rowCount }) => isManual || rowCount > 0)
          .map((table) => ({
            ...table,
            ...truncateRanking(table, LEADERS_PREVIEW_ROW_COUNT, LEADERS_PREVIEW_MAX_ROW_COUNT),
          })),
  };
}

/** Counts the same games as the standings beside it. */
export async function getNightSummary(
  database: Database,
  scope: LeagueScope,
  { seasonId, divisionId }: EndpointQuery<Api['getNightSummary']>,
): Promise<EndpointResponse<Api['getNightSummary']>> {
  const data = await loadSeasonData(database, scope, { seasonId, divisionId });
  const { league, players, teams } = data;
  const { games } = selectStage(data.games);
  const getTeamName = (_player: Player, teamId: string): string | null =>
    teams.find(({ id }) => id === teamId)?.name ?? null;
  return {
    playersOfTheNight: findPlayersOfTheNight({ ...data, games, divisionId }),
    tables: computeSeasonTables(listTeamGames(games, league, divisionId), league, players, getTeamName),
  };
}

export async function getTeamStatistics(
  database: Database,
  scope: LeagueScope,
  teamId: string,
  { seasonId, stage }: EndpointQuery<Api['getTeamStatistics']>,
): Promise<EndpointResponse<Api['getTeamStatistics']>> {
  const { league, players, games: seasonGames } = await loadSeasonData(database, scope, { seasonId, teamId });
  const { games, ...stageSelection } = selectStage(seasonGames, stage);
  const teamGames = listTeamGames(games, league).filter((teamGame) => teamGame.teamId === teamId);
  return {
    ...stageSelection,
    leagueId: league.id,
    sport: league.sport,
    gameCount: teamGames.length,
    forfeitCount: games.filter(({ forfeitedBy }) => forfeitedBy !== null).length,
    figures: computeTeamFigures(teamGames, league),
    tables: computeSeasonTables(teamGames, league, players, (player) =>
      player.teamId === teamId ? null : `Left the ${getSportRules(league.sport).terms.team}`,
    ),
  };
}

export async function getPlayerStatistics(
  database: Database,
  scope: LeagueScope,
  playerId: string,
  query: EndpointQuery<Api['getPlayerStatistics']>,
): Promise<EndpointResponse<Api['getPlayerStatistics']>> {
  const [data, seasons] = await Promise.all([
    loadSeasonData(database, scope, { seasonId: query.seasonId, playerId }),
    listSeasons(database, scope.leagueId),
  ]);
  const { league, seasonId, teams } = data;
  const player = data.players.find(({ id }) => id === playerId);
  if (!player) throw createNotFoundError('Player');
  const { games, ...stageSelection } = selectStage(data.games, query.stage);
  const playerGames = listTeamGames(games, league).filter(({ statLines }) => statLines[0]?.playerId === playerId);
  const history = getSportRules(league.sport).hasCompetitors
    ? await getCompetitorProfile(database, playerId, seasonId)
    : { records: [], games: [], gameLogs: buildGameLogs(listTeamGames(data.games, league), league, teams) };
  return {
    ...stageSelection,
    leagueId: league.id,
    league: leagueSummarySchema.parse(league),
    seasonId,
    seasons,
    player,
    team: teams.find(({ id }) => id === player.teamId) ?? null,
    totals: computePlayerTotals(playerGames, league),
    manualFigures: data.manualStatistics.flatMap(({ id, name, values }) =>
      values.map(({ value }) => ({ key: id, label: name, text: String(value) })),
    ),
    ...history,
  };
}

/** Returns `statistic`, which the caller has read from write.league. */
export async function saveManualValues(
  write: LeagueWrite,
  statistic: ManualStatistic,
  { seasonId = write.league.currentSeasonId, values }: EndpointBody<Api['updateManualStatistic']>,
): Promise<ManualStatistic> {
  const seasons = await listSeasons(write.transaction, write.league.id);
  requireKnownIds([seasonId], seasons, { seasonId: "Choose one of this league's seasons." });
  const savedCount = await writeManualValues(write, statistic.id, seasonId, values);
  if (savedCount < values.filter(({ value }) => value !== null).length) {
    throw createValidationError({ values: "Choose players from this league's teams." });
  }
  return statistic;
}
