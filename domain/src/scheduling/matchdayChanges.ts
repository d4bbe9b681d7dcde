import { getVenueTime } from '../common/venueTime.ts';
import { hasScore, type Game } from '../games/game.ts';
import type { ScheduleChange } from './scheduleChange.ts';

/** For a matchday in which no game has a start time. */
const DEFAULT_START_HOUR = 12;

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

/** Moves the first of `games` (in schedule order) to `date`, and the others by as many days, at their wall-clock times. */
export function moveGames(games: readonly Game[], date: string): (Game & { localStartAt: string })[] {
  const starts = games.map(({ startAt, utcOffsetMinutes }) =>
    startAt === null ? null : getVenueTime(startAt, utcOffsetMinutes),
  );
  const midnight = getVenueTime(date, 0);
  const firstStart = starts[0] ?? midnight.hour(DEFAULT_START_HOUR);
  const dayCount = midnight.diff(firstStart.startOf('day'), 'day');
  return games.map((game, index) => ({
    ...game,
    localStartAt: (starts[index] ?? firstStart).add(dayCount, 'day').format('YYYY-MM-DDTHH:mm'),
  }));
}

/** Postponed and cancelled games keep their dates, so that a later move or reinstatement knows their start times. */
export function buildGameChanges(
  games: readonly (Game & { localStartAt?: string })[],
  action: MatchdayAction,
): GameChange[] {
  return games.map(({ id, startAt, localStartAt }) => {
    const reinstatedStatus = startAt === null ? 'postponed' : 'scheduled';
    const statuses = {
      move: 'scheduled',
      postpone: 'postponed',
      cancel: 'cancelled',
      reinstate: reinstatedStatus,
    } as const;
    return { gameId: id, change: { status: statuses[action], localStartAt } };
  });
}
