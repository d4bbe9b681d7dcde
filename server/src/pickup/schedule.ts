import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import type { EndpointBody } from '@homestand/domain/api/endpoint';
import type { pickupGamesApi } from '@homestand/domain/api/pickupGames';
import { getItemAt } from '@homestand/domain/common/collections';
import { getVenueTime, LOCAL_DATE_TIME_FORMAT } from '@homestand/domain/common/venueTime';
import type { Game } from '@homestand/domain/games/game';
import { deleteGames, getGame, insertGames, listGamesByIds } from '../games/queries.ts';
import { convertLocalStartAt } from '../leagues/timeZones.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';
import { updateGameSchedules } from '../schedule/service.ts';
import { resolveVenueId } from '../venues/queries.ts';
import { announceDeletedDates } from './alerts.ts';
import { requestAttendance } from './attendance.ts';
import { listLaterGameIds } from './attendanceQueries.ts';
import { reconcileWaitingLists } from './waitingList.ts';

type Api = typeof pickupGamesApi;

/** Wall-clock arithmetic, so a weekly time stays the same across a daylight-saving change. */
function addDays(localDateTime: string, dayCount: number): string {
  return getVenueTime(`${localDateTime}:00Z`, 0).add(dayCount, 'day').format(LOCAL_DATE_TIME_FORMAT);
}

function countDaysBetween(first: Game, second: Game): number {
  const [firstDay, secondDay] = [first, second].map((game) =>
    getVenueTime(game.startAt ?? 0, game.utcOffsetMinutes).startOf('day'),
  );
  return secondDay?.diff(firstDay, 'day') ?? 0;
}

export async function scheduleGames(
  write: LeagueWrite,
  { localStartAt, venueName, capacity, weekCount, requestsAttendance }: EndpointBody<Api['scheduleGames']>,
): Promise<{ gameIds: string[] }> {
  const { transaction, league } = write;
  const teamIds = await transaction.queryRow<Pick<Game, 'homeTeamId' | 'awayTeamId'>>(sql`
    SELECT home_team_id AS "homeTeamId", away_team_id AS "awayTeamId" FROM pickup_groups WHERE league_id = ${league.id}`);
  const fields = { ...teamIds, venueId: await resolveVenueId(write, venueName), matchday: null, isKnockout: false };
  const gameIds = Array.from({ length: weekCount }, () => randomUUID());
  await insertGames(
    write,
    gameIds.map((id, weekIndex) => ({
      ...fields,
      id,
      startAt: convertLocalStartAt(addDays(localStartAt, 7 * weekIndex), league.timeZone),
    })),
  );
  await transaction.execute(sql`
    INSERT INTO pickup_games (game_id, series_id, capacity, requests_attendance)
    SELECT unnest(${gameIds}::uuid[]), ${randomUUID()}, ${capacity}, ${requestsAttendance}`);
  if (requestsAttendance) await requestAttendance(write, getItemAt(gameIds, 0));
  return { gameIds };
}

export async function updatePickupGame(
  write: LeagueWrite,
  gameId: string,
  { localStartAt, venueName, capacity, includesLaterDates }: EndpointBody<Api['updateGame']>,
): Promise<void> {
  const { transaction } = write;
  const firstGame = await getGame(transaction, gameId);
  const gameIds = [gameId, ...(includesLaterDates ? await listLaterGameIds(transaction, gameId) : [])];
  const venueId = await resolveVenueId(write, venueName);
  await updateGameSchedules(
    write,
    (await listGamesByIds(transaction, gameIds)).map((game) => ({
      game,
      change: { venueId, localStartAt: addDays(localStartAt, countDaysBetween(firstGame, game)) },
    })),
  );
  await transaction.execute(sql`UPDATE pickup_games SET capacity = ${capacity} WHERE game_id = ANY(${gameIds})`);
  await reconcileWaitingLists(write);
}

export async function deleteSeries(write: LeagueWrite, gameId: string): Promise<void> {
  const { status } = await getGame(write.transaction, gameId);
  const gameIds = [...(status === 'scheduled' ? [gameId] : []), ...(await listLaterGameIds(write.transaction, gameId))];
  await announceDeletedDates(write, gameIds);
  await deleteGames(write, gameIds);
}
