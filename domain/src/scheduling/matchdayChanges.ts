import type { Dayjs } from 'dayjs';
import { getVenueTime, LOCAL_DATE_TIME_FORMAT } from '../common/venueTime.ts';
import { hasScore, type Game } from '../games/game.ts';
import { getUnplayedStatus, type ScheduleChange } from './scheduleChange.ts';
import { createStartMover } from './scheduleMove.ts';

export const MATCHDAY_ACTIONS = ['move', 'postpone', 'cancel', 'reinstate'] as const;
export type MatchdayAction = (typeof MATCHDAY_ACTIONS)[number];

export interface GameScheduleChange {
  gameId: string;
  change: ScheduleChange;
}

export type MovedGame = Game & { localStartAt: string };

const UNAFFECTED_STATUSES: Record<MatchdayAction, Game['status'][]> = {
  move: ['cancelled'],
  postpone: ['postponed', 'cancelled'],
  cancel: ['cancelled'],
  reinstate: ['scheduled'],
};

export function selectAffectedGames(games: readonly Game[], action: MatchdayAction): Game[] {
  return games.filter((game) => !hasScore(game) && !UNAFFECTED_STATUSES[action].includes(game.status));
}

export function getLocalStart({ startAt, utcOffsetMinutes }: Game): Dayjs | undefined {
  return startAt === null ? undefined : getVenueTime(startAt, utcOffsetMinutes).startOf('minute');
}

/**
 * Moves the first of `games` (in schedule order) to localStartAt, and the others along with it.
 * A game without a date starts at localStartAt.
 */
export function moveGames(
  games: readonly Game[],
  localStartAt: string,
  skippedDates: readonly string[] = [],
): MovedGame[] {
  const starts = games.map(getLocalStart);
  const newStart = getVenueTime(localStartAt, 0);
  const moveStart = createStartMover({
    previousStart: starts[0] ?? newStart,
    newStart,
    starts: starts.filter((start) => start !== undefined),
    skippedDates,
  });
  return games.map((game, index) => ({
    ...game,
    localStartAt: (starts[index] ? moveStart(starts[index]) : newStart).format(LOCAL_DATE_TIME_FORMAT),
  }));
}

/** Postponed and cancelled games keep their dates, so that a later move or reinstatement knows their start times. */
export function buildGameChanges(
  games: readonly (Game & { localStartAt?: string })[],
  action: MatchdayAction,
): GameScheduleChange[] {
  return games.map(({ id, startAt, bracketId, localStartAt }) => {
    const statuses = {
      move: 'scheduled',
      postpone: 'postponed',
      cancel: 'cancelled',
      reinstate: getUnplayedStatus({ startAt, bracketId }),
    } as const;
    return { gameId: id, change: { status: statuses[action], localStartAt } };
  });
}
