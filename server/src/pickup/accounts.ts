import sql from 'sql-template-tag';
import type { User } from '@homestand/domain/users/user';
import type { ServerContext } from '../context.ts';
import { writeLeague } from '../leagues/writeLeague.ts';
import { updatePlayer } from '../rosters/queries.ts';
import { deactivatePlayer, getActivePlayer } from './players.ts';

/** Gives the user's player in each group the account's name. */
export async function renameUserPlayers(
  context: ServerContext,
  { id: userId, displayName, username, pickupGroupIds }: User,
): Promise<void> {
  const name = displayName || username;
  if (!name) return;
  for (const groupId of pickupGroupIds) {
    await writeLeague(context, groupId, async (write) =>
      updatePlayer(write, (await getActivePlayer(write, { userId })).id, { name }),
    );
  }
}

/** For account deletion: the group keeps the player's results and payments, without the name. */
export async function anonymizeUserPlayers(context: ServerContext, userId: string): Promise<void> {
  const players = await context.database.queryRows<{ id: string; groupId: string }>(sql`
    SELECT player_id AS id, league_id AS "groupId" FROM pickup_players WHERE user_id = ${userId} ORDER BY league_id`);
  for (const { id, groupId } of players) {
    await writeLeague(context, groupId, async (write) => {
      await updatePlayer(write, id, { name: 'Former member' });
      await deactivatePlayer(write, id);
    });
  }
}
