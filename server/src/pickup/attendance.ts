import sql from 'sql-template-tag';
import type { Game } from '@homestand/domain/games/game';
import { getGamePath } from '@homestand/domain/links/paths';
import {
  formatGameDate,
  groupPlayersByStatus,
  type Attendance,
  type RsvpAnswer,
} from '@homestand/domain/pickup/attendance';
import { listUserIds } from '@homestand/domain/pickup/group';
import { getGame } from '../games/queries.ts';
import { createConflictError } from '../http/errors.ts';
import type { RateLimit } from '../http/rateLimiter.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';
import { enqueueGroupAlerts } from './alerts.ts';
import { getAttendance } from './attendanceQueries.ts';
import { getGroup } from './groupQueries.ts';
import { getActivePlayer, type PlayerKey } from './players.ts';
import { reconcileWaitingLists } from './waitingList.ts';

export const REQUESTS_PER_GAME: RateLimit = { name: 'reminders for one game', maxCount: 3, windowMinutes: 60 };

async function getScheduledGame({ transaction }: LeagueWrite, gameId: string): Promise<Game> {
  const game = await getGame(transaction, gameId);
  if (game.status !== 'scheduled')
    throw createConflictError('game_not_scheduled', `This game is ${game.status}, so answers are closed.`);
  return game;
}

/** The league's lock orders concurrent answers. Repeating an answer keeps its position in the list. */
export async function saveRsvp(
  write: LeagueWrite,
  gameId: string,
  playerKey: PlayerKey,
  answer: RsvpAnswer,
): Promise<Attendance> {
  const { transaction, updatedAt } = write;
  await getScheduledGame(write, gameId);
  const { id: playerId } = await getActivePlayer(write, playerKey);
  await transaction.execute(sql`
    INSERT INTO rsvps (game_id, player_id, status, answered_at)
    VALUES (${gameId}, ${playerId}, ${answer === 'yes' ? 'waiting' : 'out'}, ${updatedAt})
    ON CONFLICT (game_id, player_id) DO UPDATE SET status = excluded.status, answered_at = excluded.answered_at
    WHERE (rsvps.status = 'out') <> (excluded.status = 'out')`);
  if (answer === 'no')
    await transaction.execute(sql`DELETE FROM lineups WHERE game_id = ${gameId} AND player_id = ${playerId}`);
  await reconcileWaitingLists(write);
  return getAttendance(transaction, gameId);
}

export async function requestAttendance(write: LeagueWrite, gameId: string): Promise<{ recipientCount: number }> {
  const { transaction, league, now } = write;
  const game = await getScheduledGame(write, gameId);
  const attendance = await getAttendance(transaction, gameId);
  const { unanswered } = groupPlayersByStatus(await getGroup(transaction, league.id), attendance);
  const userIds = listUserIds(unanswered);
  const question = `Are you in for ${formatGameDate(game)}${game.venue ? ` at ${game.venue.name}` : ''}?`;
  const recipientCount = await enqueueGroupAlerts(write, [
    { userIds, path: getGamePath(gameId), body: attendance.requestedAt ? `Reminder: ${question}` : question },
  ]);
  await transaction.execute(sql`UPDATE pickup_games SET requested_at = ${now} WHERE game_id = ${gameId}`);
  return { recipientCount };
}
