import { hasScore, type Game } from '@homestand/domain/games/game';
import type { GameScheduleChange } from '@homestand/domain/scheduling/matchdayChanges';
import type { ScheduleChange } from '@homestand/domain/scheduling/scheduleChange';
import { listGamesByIds } from '../games/queries.ts';
import { createConflictError, createNotFoundError, createValidationError } from '../http/errors.ts';
import { requireKnownIds } from '../http/requireKnownIds.ts';
import { convertLocalStartAt } from '../leagues/timeZones.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';
import { announceNewSchedules } from '../pickup/alerts.ts';
import { propagateChanges } from '../results/propagateChanges.ts';
import { listVenues } from '../venues/queries.ts';
import { saveGameSchedules, type GameSchedule } from './queries.ts';

const SCHEDULE_FIELDS = ['startAt', 'venueId', 'matchday', 'status'] as const;

export interface ScheduleEntry {
  /** As read inside the same write. */
  game: Game;
  change: ScheduleChange;
}

function resolveStartAt(
  { game, change: { startAt = game.startAt, localStartAt } }: ScheduleEntry,
  timeZone: string,
): string | null {
  return localStartAt === undefined ? startAt : convertLocalStartAt(localStartAt, timeZone);
}

function resolveSchedule({ game, change }: ScheduleEntry, timeZone: string): GameSchedule {
  if (change.status && hasScore(game)) {
    throw createConflictError('game_has_score', 'This game already has a score. Reset it first.');
  }
  const startAt = resolveStartAt({ game, change }, timeZone);
  const isRescheduled = game.status === 'postponed' && startAt !== null && startAt !== game.startAt;
  const {
    venueId = game.venueId,
    matchday = game.matchday,
    status = isRescheduled ? 'scheduled' : game.status,
  } = change;
  const isDateRequired =
    (change.status === 'scheduled' && game.bracketId === null) || (change.startAt === null && status !== 'postponed');
  if (startAt === null && isDateRequired) throw createValidationError({ startAt: 'Choose a date and time.' });
  return { id: game.id, startAt, venueId, matchday, status };
}

/** The one path by which games are moved, postponed, cancelled or reinstated. An invalid entry refuses them all. */
export async function updateGameSchedules(write: LeagueWrite, entries: ScheduleEntry[]): Promise<void> {
  const { transaction, league } = write;
  const venues = await listVenues(transaction, league.id);
  const venueIds = entries.map(({ change }) => change.venueId);
  requireKnownIds(venueIds, venues, { venueId: "Choose one of this league's venues." });

  const schedules = entries.flatMap((entry) => {
    const schedule = resolveSchedule(entry, league.timeZone);
    return SCHEDULE_FIELDS.some((field) => schedule[field] !== entry.game[field]) ? schedule : [];
  });
  if (league.kind === 'pickup') await announceNewSchedules(write, schedules, venues);
  await propagateChanges(write, schedules, () => saveGameSchedules(write, schedules));
}

/** Returns the games as they were before, in the order of `changes`. */
export async function applyGameChanges(write: LeagueWrite, changes: GameScheduleChange[]): Promise<Game[]> {
  const gameIds = changes.map(({ gameId }) => gameId);
  const gamesById = new Map((await listGamesByIds(write.transaction, gameIds)).map((game) => [game.id, game]));
  const entries = changes.map(({ gameId, change }) => {
    const game = gamesById.get(gameId);
    if (game?.leagueId !== write.league.id) throw createNotFoundError('Game');
    return { game, change };
  });
  await updateGameSchedules(write, entries);
  return entries.map(({ game }) => game);
}
