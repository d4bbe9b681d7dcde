import { STAFF_NAMES } from '@homestand/domain/leagues/leagueKind';
import type { LeagueRole } from '../access/queries.ts';
import { getGame } from '../games/queries.ts';
import { createForbiddenError } from '../http/errors.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';

/** Call it under the league's lock, so that two captains cannot both enter the first result. */
export async function requireResultAccess(
  { transaction, league }: LeagueWrite,
  gameId: string,
  roles: LeagueRole[],
): Promise<void> {
  if (roles.includes('staff')) return;
  const { status } = await getGame(transaction, gameId);
  if (status === 'final') throw createForbiddenError(`Only ${STAFF_NAMES[league.kind]} can change a final result.`);
  if (status === 'cancelled')
    throw createForbiddenError(`Only ${STAFF_NAMES[league.kind]} can enter a result for a cancelled game.`);
}
