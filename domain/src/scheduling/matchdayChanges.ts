import { getVenueDate, getVenueTime } from '../common/venueTime.ts';
import { hasScore, type Game } from '../games/game.ts';
import type { ScheduleChange } from './scheduleChange.ts';

export const MATCHDAY_ACTIONS = ['move', 'postpone', 'cancel', 'reinstate'] as const;
export type MatchdayAction = (typeof MATCHDAY_ACTIONS)[number];

export interface GameChange {
  gameId: string;
  change: ScheduleChange;
}

const UNAFFECTED_STATUSES: Record<MatchdayAction, Game['status'][]> = {
  move: ['cancelled'],
  postpone: ['postponed', 'cancelled'],
  cancel: ['cancelled'],
  reinstate: ['scheduled'],
};

export function selectAffectedGames(games: readonly Game[], action: MatchdayAction): Game[] {
  return games.filter((game) => !hasScore(game) && !UNAFFECTED_STATUSES[action].includes(game.status));
}

/** Games keep their dates, so that a later move or reinstatement knows their start times. */
export function buildStatusChanges(games: readonly Game[], action: Exclude<MatchdayAction, 'move'>): GameChange[] {
  return games.map(({ id, startAt }) => {
    const reinstatedStatus = startAt === null ? 'postponed' : 'scheduled';
    const statuses = { postpone: 'postponed', cancel: 'cancelled', reinstate: reinstatedStatus } as const;
    return { gameId: id, change: { status: statuses[action] } };
  });
}

/**
 * Moves the first of `games` (in schedule order) to `date` and the others by as many days, each at its wall-clock time.
 * A game without a start gets undatedTime on `date`.
 */
export function buildMoveChanges(games: readonly Game[], date: string, undatedTime: string): GameChange[] {
  const [firstGame] = games;
  const firstDate = firstGame?.startAt ? getVenueDate(firstGame.startAt, firstGame.utcOffsetMinutes) : date;
  const dayCount = getVenueTime(date, 0).diff(getVenueTime(firstDate, 0), 'day');
  return games.map(({ id, startAt, utcOffsetMinutes }) => ({
    gameId: id,
    change: {
      status: 'scheduled',
      localStartAt:
        startAt === null
          ? `${date}T${undatedTime}`
          : getVenueTime(startAt, utcOffsetMinutes).add(dayCount, 'day').format('YYYY-MM-DDTHH:mm'),
    },
  }));
}
