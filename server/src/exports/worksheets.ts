import { groupBy } from '@homestand/domain/common/collections';
import { SIDES } from '@homestand/domain/common/sides';
import { capitalizeText } from '@homestand/domain/common/text';
import { formatVenueTime, getVenueDate } from '@homestand/domain/common/venueTime';
import { isPostponedOrCancelled, type Game } from '@homestand/domain/games/game';
import { getGameFields, listFields, ROSTER_FIELDS, type GameField } from '@homestand/domain/imports/fields';
import { listDivisionOptions, listDivisionTeams, type LeagueDetail } from '@homestand/domain/leagues/league';
import type { PeriodScore } from '@homestand/domain/results/gameResult';
import { BOUT_METHOD_LABELS } from '@homestand/domain/sports/combat/methods';
import { getSportRules } from '@homestand/domain/sports/registry';
import { formatColumnValue, listStandingsColumns } from '@homestand/domain/standings/columns';
import { listActiveTeams } from '@homestand/domain/teams/teamGroups';
import { listCompetitors } from '../competitors/queries.ts';
import type { Database } from '../database/database.ts';
import { listSeasonGames } from '../games/queries.ts';
import { listRosterPlayers } from '../players/queries.ts';
import { getLeagueStandings } from '../standings/service.ts';
import type { CellValue, Worksheet } from './workbook.ts';

export interface ExportSource {
  database: Database;
  /** With the divisions of seasonId. */
  league: LeagueDetail;
  seasonId: string;
}

type GameCells = Partial<Record<GameField, CellValue>>;

/** Keyed by the id of each division and of each of its teams. */
function getDivisionLabels(league: LeagueDetail): Map<string | null, string> {
  return new Map(
    listDivisionOptions(league).flatMap(({ value, label }) =>
      [value, ...listDivisionTeams(league, value).map(({ id }) => id)].map((id) => [id, label] as const),
    ),
  );
}

function formatPair(score: PeriodScore): string {
  return score.map((value) => value ?? 'X').join('-');
}

function getResultCells({
  homePlayer,
  homeScore,
  awayScore,
  periodScores,
  shootoutScore,
  forfeitedBy,
  resultDetails: { winner, method },
}: Game): GameCells {
  return {
    homeScore,
    awayScore,
    periodScores: periodScores.map(formatPair).join(', '),
    shootoutScore: shootoutScore && formatPair(shootoutScore),
    forfeitedBy: forfeitedBy && capitalizeText(forfeitedBy),
    [homePlayer ? 'winner' : 'tiebreakWinner']: winner && capitalizeText(winner),
    method: method && BOUT_METHOD_LABELS[method],
  };
}

function getGameCells(game: Game, divisionLabels: Map<string | null, string>): GameCells {
  // A bout has its own division. In a team game the columns tell teams of one name apart.
  const [division, awayDivision] = SIDES.map((side) =>
    divisionLabels.get(game.homePlayer ? game.divisionId : game[`${side}TeamId`]),
  );
  const { startAt, utcOffsetMinutes, status } = game;
  return {
    date: startAt && new Date(getVenueDate(startAt, utcOffsetMinutes)),
    time: startAt && formatVenueTime(startAt, utcOffsetMinutes),
    homeTeam: game.homeTeam.name,
    awayTeam: game.awayTeam.name,
    venue: game.venue?.name,
    homePlayer: game.homePlayer?.name,
    awayPlayer: game.awayPlayer?.name,
    division,
    awayDivision: awayDivision === division ? null : awayDivision,
    matchday: game.matchday,
    // The other statuses follow from the score, so typing one into the file needs no second edit.
    status: isPostponedOrCancelled({ status }) ? capitalizeText(status) : null,
    isKnockout: game.isKnockout ? 'Yes' : null,
    id: game.id,
    ...(status === 'final' && getResultCells(game)),
  };
}

export async function buildGamesWorksheet({ database, league, seasonId }: ExportSource): Promise<Worksheet> {
  const divisionLabels = getDivisionLabels(league);
  const games = (await listSeasonGames(database, { leagueId: league.id, seasonId })).map((game) =>
    getGameCells(game, divisionLabels),
  );
  const columns = listFields(getGameFields(league.sport)).filter(({ field, isRare }) =>
    isRare ? games.some((cells) => cells[field]) : field !== 'score',
  );
  return {
    name: 'Games',
    headers: columns.map(({ label }) => label),
    rows: games.map((cells) => columns.map(({ field }) => cells[field])),
  };
}

/** Turns a table's "+3", "−2", ".750" or "1,204" back into a number, so that the spreadsheet can sort it. */
function parseDisplayValue(text: string): CellValue {
  const value = Number(text.replace('−', '-').replaceAll(',', ''));
  return Number.isFinite(value) ? value : text;
}

export async function buildStandingsWorksheet({ database, league, seasonId }: ExportSource): Promise<Worksheet> {
  const divisionLabels = getDivisionLabels(league);
  const { divisions } = await getLeagueStandings(
    database,
    { leagueId: league.id, currentSeasonId: league.currentSeasonId },
    { seasonId },
  );
  const columns = listStandingsColumns(
    league.sport,
    divisions.flatMap((division) => division.rows),
  );
  const { terms, hasCompetitors } = getSportRules(league.sport);
  const nameHeaders = (hasCompetitors ? [terms.player, terms.team] : [terms.team]).map(capitalizeText);
  return {
    name: 'Standings',
    headers: ['Division', 'Position', ...nameHeaders, ...columns.map(({ name }) => capitalizeText(name))],
    rows: divisions.flatMap(({ divisionId, rows }) =>
      rows.map((row) => [
        divisionLabels.get(divisionId),
        row.rank,
        ...(hasCompetitors ? [row.player?.name] : []),
        row.teamName,
        ...columns.map(({ key }) => parseDisplayValue(formatColumnValue(key, row))),
      ]),
    ),
  };
}

/** A competitor has one row per division. */
export async function buildRostersWorksheet({ database, league, seasonId }: ExportSource): Promise<Worksheet> {
  const divisionLabels = getDivisionLabels(league);
  const teams = listActiveTeams(league);
  const competitors = getSportRules(league.sport).hasCompetitors
    ? await listCompetitors(database, league.id, seasonId)
    : [];
  const divisionIdsByPlayerId = new Map(
    competitors.flatMap(({ id, divisionIds }) => (divisionIds.length > 0 ? [[id, divisionIds]] : [])),
  );
  const playersByTeamId = groupBy(
    await listRosterPlayers(
      database,
      teams.map((team) => team.id),
    ),
    (player) => player.teamId,
  );
  return {
    name: 'Rosters',
    headers: (['division', 'team', 'name', 'number'] as const).map((field) => ROSTER_FIELDS[field].label),
    rows: teams.flatMap((team) =>
      (playersByTeamId.get(team.id) ?? []).flatMap(({ id, name, number }) =>
        (divisionIdsByPlayerId.get(id) ?? [team.divisionId]).map((divisionId) => [
          divisionLabels.get(divisionId),
          team.name,
          name,
          number,
        ]),
      ),
    ),
  };
}
