import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import type { EndpointBody } from '@homestand/domain/api/endpoint';
import type { seasonsApi } from '@homestand/domain/api/seasons';
import { normalizeSearchText } from '@homestand/domain/common/text';
import { STARTED_GAME_GRACE_MS } from '@homestand/domain/following/agenda';
import type { Season } from '@homestand/domain/leagues/league';
import { copyCompetitorEntries } from '../competitors/queries.ts';
import { listDivisions } from '../divisions/queries.ts';
import { createConflictError, createDuplicateError } from '../http/errors.ts';
import { requireKnownIds } from '../http/requireKnownIds.ts';
import { insertSeason, listSeasons } from '../leagues/queries.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';
import { deleteWithGames } from '../leagueSetup/deletion.ts';
import { listLeagueTeams, saveDivisionEntries } from '../teams/queries.ts';
import { requireValidEntries } from '../teams/service.ts';

/** Also makes a repeated request to start a season harmless. */
async function requireUniqueName({ transaction, league }: LeagueWrite, { id, name }: Season): Promise<void> {
  const seasons = await listSeasons(transaction, league.id);
  if (seasons.some((season) => season.id !== id && normalizeSearchText(season.name) === normalizeSearchText(name)))
    throw createDuplicateError({ name: 'There is already a season with that name.' });
}

async function setCurrentSeason({ transaction, league }: LeagueWrite, seasonId: string): Promise<void> {
  await transaction.execute(sql`UPDATE leagues SET current_season_id = ${seasonId} WHERE id = ${league.id}`);
}

/** Copies the current season's divisions into seasonId, and returns each copy's id by its original's. */
async function copyDivisions(
  { transaction, league }: LeagueWrite,
  seasonId: string,
): Promise<Map<string | null, string>> {
  const divisions = await listDivisions(transaction, league.id, league.currentSeasonId);
  const copyIds = new Map(divisions.map(({ id }) => [id, randomUUID()]));
  await transaction.execute(sql`
    INSERT INTO divisions (id, league_id, season_id, name, search_name, category, sort_index, zones)
    SELECT copy_id, league_id, ${seasonId}, name, search_name, category, sort_index, zones
    FROM divisions JOIN unnest(${[...copyIds.keys()]}::uuid[], ${[...copyIds.values()]}::uuid[]) AS copies (id, copy_id) USING (id)`);
  return copyIds;
}

/** A pickup group or standalone team shows one schedule, so its coming games stay in the current season. */
async function moveComingGames({ transaction, league, now, updatedAt }: LeagueWrite, seasonId: string): Promise<void> {
  if (league.kind === 'league' || seasonId === league.currentSeasonId) return;
  const selectDivisionId = sql`SELECT division_id FROM division_entries WHERE season_id = ${seasonId}`;
  await transaction.execute(sql`
    UPDATE games SET season_id = ${seasonId}, updated_at = ${updatedAt},
      division_id = (${selectDivisionId} AND team_id = home_team_id),
      away_division_id = (${selectDivisionId} AND team_id = away_team_id)
    WHERE league_id = ${league.id} AND season_id = ${league.currentSeasonId} AND (status = 'postponed'
      OR (status = 'scheduled' AND coalesce(start_at, 'infinity') > ${new Date(now.getTime() - STARTED_GAME_GRACE_MS)}))`);
}

export async function startSeason(
  write: LeagueWrite,
  { name, moves }: EndpointBody<typeof seasonsApi.startSeason>,
): Promise<Season> {
  const { transaction, league } = write;
  const season = { id: randomUUID(), name };
  await requireUniqueName(write, season);
  const currentTeams = await listLeagueTeams(transaction, league.id, league.currentSeasonId);
  const movesByTeamId = new Map(moves.map((move) => [move.teamId, move]));
  requireKnownIds([...movesByTeamId.keys()], currentTeams, { moves: "Choose among this league's teams." });
  const teams = currentTeams.map((team) => ({ ...team, divisionId: (movesByTeamId.get(team.id) ?? team).divisionId }));
  await requireValidEntries(write, teams, 'moves');

  // Seasons sort by created_at, and updatedAt strictly increases.
  await insertSeason(transaction, league.id, { ...league, ...season }, new Date(write.updatedAt));
  const copyIds = await copyDivisions(write, season.id);
  const entries = teams.map(({ id, divisionId }) => ({ id, divisionId: copyIds.get(divisionId) ?? null }));
  await saveDivisionEntries(transaction, season.id, entries);
  await copyCompetitorEntries(transaction, copyIds);
  await moveComingGames(write, season.id);
  await setCurrentSeason(write, season.id);
  return season;
}

export async function renameSeason(write: LeagueWrite, season: Season): Promise<Season> {
  await requireUniqueName(write, season);
  return write.transaction.queryRow(sql`
    UPDATE seasons SET name = ${season.name} WHERE id = ${season.id} AND league_id = ${write.league.id} RETURNING id, name`);
}

export async function deleteSeason(write: LeagueWrite, seasonId: string): Promise<void> {
  const newestOther = (await listSeasons(write.transaction, write.league.id)).find(({ id }) => id !== seasonId);
  if (!newestOther) throw createConflictError('last_season', 'A league needs at least one season.');
  await moveComingGames(write, newestOther.id);
  await setCurrentSeason(write, newestOther.id);
  await deleteWithGames(write, 'season', seasonId);
}
