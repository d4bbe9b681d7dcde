import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import type { EndpointBody } from '@homestand/domain/api/endpoint';
import type { standaloneTeamsApi } from '@homestand/domain/api/standaloneTeams';
import { normalizeSearchText } from '@homestand/domain/common/text';
import { hasScore, type Game } from '@homestand/domain/games/game';
import { selectLeastUsedColor } from '@homestand/domain/teams/identity';
import { getGame, insertGames } from '../games/queries.ts';
import { createValidationError } from '../http/errors.ts';
import { convertLocalStartAt } from '../leagues/timeZones.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';
import { updateGameSchedules } from '../schedule/service.ts';
import { rereadSheet } from '../sheets/service.ts';
import { insertTeams, listLeagueTeams } from '../teams/queries.ts';
import { resolveVenueId } from '../venues/queries.ts';

type GameInput = EndpointBody<typeof standaloneTeamsApi.scheduleGame>;

/** Creates the opponent when its name is new. */
async function resolveTeamIds(
  write: LeagueWrite,
  { opponentName, side }: GameInput,
): Promise<Pick<Game, 'homeTeamId' | 'awayTeamId'>> {
  const { transaction, league } = write;
  const { teamId } = await transaction.queryRow<{ teamId: string }>(
    sql`SELECT standalone_team_id AS "teamId" FROM leagues WHERE id = ${league.id}`,
  );
  const teams = await listLeagueTeams(transaction, league.id, league.currentSeasonId);
  const opponentId =
    teams.find(({ name }) => normalizeSearchText(name) === normalizeSearchText(opponentName))?.id ?? randomUUID();
  if (opponentId === teamId) throw createValidationError({ opponentName: "That is your own team's name." });
  await insertTeams(write, [
    { id: opponentId, name: opponentName, color: selectLeastUsedColor(teams.map(({ color }) => color)), logoUrl: null },
  ]);
  return side === 'home'
    ? { homeTeamId: teamId, awayTeamId: opponentId }
    : { homeTeamId: opponentId, awayTeamId: teamId };
}

export async function scheduleOpponentGame(write: LeagueWrite, input: GameInput): Promise<Game> {
  const id = randomUUID();
  await insertGames(write, [
    {
      ...(await resolveTeamIds(write, input)),
      id,
      venueId: await resolveVenueId(write, input.venueName),
      startAt: convertLocalStartAt(input.localStartAt, write.league.timeZone),
      matchday: null,
      isKnockout: false,
    },
  ]);
  return getGame(write.transaction, id);
}

export async function updateOpponentGame(write: LeagueWrite, gameId: string, input: GameInput): Promise<Game> {
  const { transaction, updatedAt } = write;
  const game = await getGame(transaction, gameId);
  const { homeTeamId, awayTeamId } = await resolveTeamIds(write, input);
  if (homeTeamId !== game.homeTeamId || awayTeamId !== game.awayTeamId) {
    if (hasScore(game)) {
      throw createValidationError({
        opponentName: "The teams can't change once there is a score. To fix a spelling, edit the opponent on its page.",
      });
    }
    await transaction.execute(sql`
      UPDATE games SET home_team_id = ${homeTeamId}, away_team_id = ${awayTeamId},
        division_id = (SELECT division_id FROM division_entries WHERE team_id = ${homeTeamId} AND season_id = games.season_id),
        away_division_id = (SELECT division_id FROM division_entries WHERE team_id = ${awayTeamId} AND season_id = games.season_id),
        schedule_revision = schedule_revision + 1, updated_at = ${updatedAt}
      WHERE id = ${gameId}`);
    await rereadSheet(write, gameId);
  }
  await updateGameSchedules(write, [
    { game, change: { localStartAt: input.localStartAt, venueId: await resolveVenueId(write, input.venueName) } },
  ]);
  return getGame(transaction, gameId);
}
