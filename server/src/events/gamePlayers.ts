import type { EndpointBody } from '@homestand/domain/api/endpoint';
import type { eventsApi } from '@homestand/domain/api/events';
import { getTeamSide } from '@homestand/domain/games/game';
import { STAFF_NAMES } from '@homestand/domain/leagues/leagueKind';
import type { LeagueRole } from '../access/queries.ts';
import { getGame } from '../games/queries.ts';
import { createConflictError, createValidationError } from '../http/errors.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';
import { addLineupGuest } from '../pickup/lineups.ts';
import { upsertPlayers } from '../rosters/queries.ts';
import { listEventPlayers } from './queries.ts';

/** An id that any player already has changes nothing, so a retry adds no second player and moves no other. */
export async function addGamePlayer(
  write: LeagueWrite,
  gameId: string,
  { teamId, ...player }: EndpointBody<typeof eventsApi.addGamePlayer>,
  roles: LeagueRole[],
): Promise<void> {
  const game = await getGame(write.transaction, gameId);
  if (!getTeamSide(game, teamId)) throw createValidationError({ teamId: 'Choose one of the two teams in this game.' });
  if ((await listEventPlayers(write.transaction, [player.id])).length > 0) return;
  if (game.status === 'final' && !roles.includes('staff')) {
    throw createConflictError(
      'game_final',
      `This game is final, so only ${STAFF_NAMES[write.league.kind]} can add a player to it.`,
    );
  }
  if (game.pickupGroupId) await addLineupGuest(write, gameId, teamId, player);
  else await upsertPlayers(write, teamId, [player]);
}
