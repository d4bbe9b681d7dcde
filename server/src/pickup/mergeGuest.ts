import sql from 'sql-template-tag';
import { createConflictError, createValidationError } from '../http/errors.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';
import { updatePlayer } from '../rosters/queries.ts';
import { deactivatePlayer, getActivePlayer } from './players.ts';

/** Of two yes answers for a date the earlier stays, with its position. Otherwise the later answer stays. */
async function moveRecords({ transaction }: LeagueWrite, sourceId: string, targetId: string): Promise<void> {
  const playerIds = [sourceId, targetId];
  await transaction.execute(sql`
    DELETE FROM rsvps USING rsvps other
    WHERE rsvps.player_id = ANY(${playerIds}) AND other.player_id = ANY(${playerIds}) AND other.game_id = rsvps.game_id
      AND CASE WHEN 'out' IN (rsvps.status, other.status) THEN rsvps.answered_at < other.answered_at
        ELSE rsvps.answered_at > other.answered_at END`);
  const assignment = sql`SET player_id = ${targetId} WHERE player_id = ${sourceId}`;
  await transaction.execute(sql`
    WITH moved_rsvps AS (UPDATE rsvps ${assignment}), moved_lineups AS (UPDATE lineups ${assignment}),
      moved_shares AS (UPDATE shares ${assignment})
    UPDATE receipts ${assignment}`);
}

/** Makes a guest and a member one player. Game events are never rewritten, so the id that has stat lines is kept. */
export async function mergeGuest(write: LeagueWrite, guestId: string, memberPlayerId: string): Promise<void> {
  const { transaction } = write;
  const guest = await getActivePlayer(write, { id: guestId });
  const member = await getActivePlayer(write, { id: memberPlayerId });
  if (guest.userId !== null || member.userId === null)
    throw createValidationError({ memberPlayerId: 'Choose one guest and one member.' });
  const playerIds = [guest.id, member.id];
  const { idsWithStatistics, hasOverlap } = await transaction.queryRow<{
    idsWithStatistics: string[];
    hasOverlap: boolean;
  }>(sql`
    SELECT ARRAY(SELECT DISTINCT player_id FROM stat_lines WHERE player_id = ANY(${playerIds})) AS "idsWithStatistics",
      EXISTS (SELECT FROM appearances WHERE player_id = ANY(${playerIds}) GROUP BY game_id HAVING count(*) > 1)
        OR EXISTS (SELECT FROM shares WHERE player_id = ANY(${playerIds}) GROUP BY charge_id HAVING count(*) > 1) AS "hasOverlap"`);
  const names = `${guest.name} and ${member.name}`;
  if (hasOverlap)
    throw createConflictError(
      'players_overlap',
      `${names} are both in one game's teams or one cost. Take one out first.`,
    );
  if (idsWithStatistics.length > 1)
    throw createConflictError('player_has_statistics', `${names} both have statistics, so they can't be merged.`);

  const [source, target] = idsWithStatistics.includes(member.id) ? [guest, member] : [member, guest];
  await moveRecords(write, source.id, target.id);
  await transaction.execute(sql`UPDATE pickup_players SET user_id = NULL WHERE player_id = ${source.id}`);
  await transaction.execute(sql`UPDATE pickup_players SET user_id = ${member.userId} WHERE player_id = ${target.id}`);
  await updatePlayer(write, target.id, { name: member.name });
  await deactivatePlayer(write, source.id);
}
