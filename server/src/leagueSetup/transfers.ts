import sql from 'sql-template-tag';
import type { EndpointBody } from '@homestand/domain/api/endpoint';
import type { leagueSetupApi } from '@homestand/domain/api/leagueSetup';
import type { Player } from '@homestand/domain/teams/team';
import { transferBouts } from '../competitors/transferBouts.ts';
import { setScheduleComplete } from '../divisions/queries.ts';
import { deleteMatchingGames, IS_UNPLAYED } from '../games/deletion.ts';
import { createValidationError } from '../http/errors.ts';
import { requireKnownIds } from '../http/requireKnownIds.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';
import { PLAYER_COLUMNS } from '../players/queries.ts';
import { listLeagueTeams, saveDivisionEntries } from '../teams/queries.ts';
import { getLeagueTeam, requireValidEntries } from '../teams/service.ts';

export async function moveTeam(
  write: LeagueWrite,
  teamId: string,
  { divisionId, deletesUnplayedGames }: EndpointBody<typeof leagueSetupApi.moveTeam>,
): Promise<void> {
  const { transaction, league, updatedAt } = write;
  const team = await getLeagueTeam(write, teamId);
  if (team.divisionId === divisionId) return;
  await requireValidEntries(write, [{ ...team, divisionId }]);

  const isTeamGame = sql`season_id = ${league.currentSeasonId} AND ${teamId} IN (home_team_id, away_team_id)`;
  if (deletesUnplayedGames) {
    const hasOutsideOpponent = sql`(${divisionId} IN (division_id, away_division_id)) IS NOT TRUE`;
    await deleteMatchingGames(
      write,
      sql`${isTeamGame} AND ${hasOutsideOpponent} AND NOT is_knockout AND ${IS_UNPLAYED}`,
    );
  }
  const gameCount = await transaction.execute(sql`
    UPDATE games SET updated_at = ${updatedAt},
      division_id = CASE home_team_id WHEN ${teamId} THEN ${divisionId} ELSE division_id END,
      away_division_id = CASE away_team_id WHEN ${teamId} THEN ${divisionId} ELSE away_division_id END
    WHERE ${isTeamGame}`);

  if (divisionId !== null) {
    await saveDivisionEntries(transaction, league.currentSeasonId, [{ id: teamId, divisionId }]);
    await setScheduleComplete(write, [divisionId], false);
  } else if (gameCount > 0) {
    throw createValidationError({
      divisionId: 'This team has games this season. Withdraw it in Table settings instead.',
    });
  } else {
    await transaction.execute(
      sql`DELETE FROM division_entries WHERE team_id = ${teamId} AND season_id = ${league.currentSeasonId}`,
    );
  }
}

export async function transferPlayer(
  write: LeagueWrite,
  playerId: string,
  { teamId, number }: EndpointBody<typeof leagueSetupApi.transferPlayer>,
): Promise<Player> {
  const { transaction, league } = write;
  const teams = await listLeagueTeams(transaction, league.id, league.currentSeasonId);
  requireKnownIds([teamId], teams, { teamId: "Choose one of this league's teams." });
  await transferBouts(write, playerId, teamId);
  return transaction.queryRow(sql`
    UPDATE players SET team_id = ${teamId}, number = ${number} WHERE id = ${playerId} RETURNING ${PLAYER_COLUMNS}`);
}
