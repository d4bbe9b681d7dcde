import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { pickupGroupsApi } from '@homestand/domain/api/pickupGroups';
import { normalizeSearchText } from '@homestand/domain/common/text';
import { listActivePlayers, MAX_GROUP_PLAYERS, type GroupPlayer } from '@homestand/domain/pickup/group';
import type { Player } from '@homestand/domain/teams/team';
import { createConflictError, createDuplicateError, createNotFoundError, createTooLargeError } from '../http/errors.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';
import { deleteMember } from '../members/queries.ts';
import { publishAccessChange, publishUserChange } from '../realtime/publish.ts';
import { updatePlayer, upsertPlayers } from '../rosters/queries.ts';
import { getGroup } from './groupQueries.ts';
import { replaceCode } from './joinCodes.ts';
import { reconcileWaitingLists, removeFromUnplayedGames } from './waitingList.ts';

export type PlayerKey = { id: string } | { userId: string };

/** Throws a 404 unless `key` names a current member or guest. */
export async function getActivePlayer({ transaction, league }: LeagueWrite, key: PlayerKey): Promise<GroupPlayer> {
  const { players } = await getGroup(transaction, league.id);
  const player = players.find(({ id, userId }) => ('id' in key ? id === key.id : userId === key.userId));
  if (!player || player.role === 'former') throw createNotFoundError('Player');
  return player;
}

/** Adds a player, or brings a former one back. */
export async function activatePlayer(
  write: LeagueWrite,
  player: Pick<Player, 'id' | 'name' | 'number'>,
  userId: string | null = null,
): Promise<void> {
  const { transaction, league, updatedAt } = write;
  await upsertPlayers(write, null, [player]);
  await transaction.execute(sql`
    INSERT INTO pickup_players (player_id, league_id, user_id, joined_at) VALUES (${player.id}, ${league.id}, ${userId}, ${updatedAt})
    ON CONFLICT (player_id) DO UPDATE SET is_active = true`);
  const playerCount = await transaction.execute(
    sql`SELECT FROM pickup_players WHERE league_id = ${league.id} AND is_active`,
  );
  if (playerCount > MAX_GROUP_PLAYERS)
    throw createTooLargeError(`A group can have at most ${MAX_GROUP_PLAYERS} members and guests.`);
}

async function publishMembershipChange({ transaction }: LeagueWrite, userId: string): Promise<void> {
  await publishAccessChange(transaction, userId);
  await publishUserChange(transaction, userId, pickupGroupsApi.listGroups);
}

/** A user who is already a member keeps their role. */
export async function addMember(write: LeagueWrite, userId: string): Promise<void> {
  const { transaction, league } = write;
  const player = await transaction.queryRow<Pick<Player, 'id' | 'name' | 'number'>>(sql`
    SELECT coalesce(players.id, gen_random_uuid()) AS id, number, coalesce(
      nullif(display_name, ''), username, name, 'Player ' || (SELECT count(*) + 1 FROM players WHERE league_id = ${league.id})
    ) AS name
    FROM users LEFT JOIN pickup_players ON user_id = users.id AND league_id = ${league.id}
    LEFT JOIN players ON players.id = player_id WHERE users.id = ${userId}`);
  await activatePlayer(write, player, userId);
  await transaction.execute(sql`
    INSERT INTO league_members (league_id, user_id, role) VALUES (${league.id}, ${userId}, 'leagueMember') ON CONFLICT DO NOTHING`);
  await publishMembershipChange(write, userId);
}

async function requireUnusedName({ transaction, league }: LeagueWrite, name: string, exceptId?: string): Promise<void> {
  const isUsed = listActivePlayers(await getGroup(transaction, league.id)).some(
    (player) => player.id !== exceptId && normalizeSearchText(player.name) === normalizeSearchText(name),
  );
  if (isUsed) throw createDuplicateError({ name: 'Someone in the group already has that name.' });
}

/** A removed guest's name gets its old row back, and with it its record. */
export async function addGuest(write: LeagueWrite, name: string): Promise<GroupPlayer> {
  await requireUnusedName(write, name);
  const match = await write.transaction.queryOptionalRow<{ id: string }>(sql`
    SELECT id FROM players JOIN pickup_players ON player_id = id
    WHERE players.league_id = ${write.league.id} AND search_name = ${normalizeSearchText(name)} AND user_id IS NULL
    ORDER BY joined_at`);
  const id = match?.id ?? randomUUID();
  await activatePlayer(write, { id, name, number: null });
  return { id, name, userId: null, role: 'guest' };
}

export async function renameGuest(write: LeagueWrite, id: string, name: string): Promise<void> {
  const { role } = await getActivePlayer(write, { id });
  if (role !== 'guest') throw createConflictError('not_a_guest', 'Members set their own name in their account.');
  await requireUnusedName(write, name, id);
  await updatePlayer(write, id, { name });
}

async function requireOrganiser({ transaction, league }: LeagueWrite): Promise<void> {
  if (league.isArchived || (await getGroup(transaction, league.id)).organiserId !== null) return;
  throw createConflictError('last_organiser', 'A group needs an organiser. Make someone else an organiser first.');
}

export async function setMemberRole(write: LeagueWrite, id: string, role: 'organiser' | 'member'): Promise<void> {
  const { userId } = await getActivePlayer(write, { id });
  if (userId === null) throw createConflictError('not_a_member', "A guest has no account, so can't be an organiser.");
  await write.transaction.execute(sql`
    UPDATE league_members SET role = ${role === 'organiser' ? 'staff' : 'leagueMember'}
    WHERE league_id = ${write.league.id} AND user_id = ${userId}`);
  await requireOrganiser(write);
  await publishMembershipChange(write, userId);
}

/** The player's results and payments stay. Their spots go to the waiting lists. */
export async function deactivatePlayer(write: LeagueWrite, playerId: string): Promise<void> {
  await write.transaction.execute(sql`UPDATE pickup_players SET is_active = false WHERE player_id = ${playerId}`);
  await removeFromUnplayedGames(write, playerId);
  await reconcileWaitingLists(write);
}

export async function removeGroupPlayer(write: LeagueWrite, key: PlayerKey): Promise<void> {
  const { id, userId } = await getActivePlayer(write, key);
  await deactivatePlayer(write, id);
  if (userId === null) return;
  await deleteMember(write.transaction, { leagueId: write.league.id, teamId: null }, userId);
  await requireOrganiser(write);
  // A removed member knows the code, which would let them back in.
  if (userId !== write.authorId) await replaceCode(write);
  await publishMembershipChange(write, userId);
}
