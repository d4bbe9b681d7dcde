import { DateTime } from 'luxon';
import type { Bracket, SlotPlan } from '@homestand/domain/brackets/bracket';
import { isFeederSlot, listPlayedSlots } from '@homestand/domain/brackets/slots';
import type { Game } from '@homestand/domain/games/game';
import type { Venue } from '@homestand/domain/leagues/league';

/** Returns the time and venue of game gameNumber of the series in `slot`. */
export type SlotPlanner = (slot: number, gameNumber: number) => SlotPlan;

export interface Schedule {
  startAt: string | null;
  venueId: string | null;
}

export function pickSchedule({ startAt, venue }: Pick<SlotPlan, 'startAt' | 'venue'>): Schedule {
  return { startAt, venueId: venue?.id ?? null };
}

/** Applies to `schedule` what changed in its plan, so a time or venue that staff set by hand otherwise stays. */
export function applyPlanChange(schedule: Schedule, previousPlan: Schedule, plan: Schedule): Schedule {
  return {
    startAt: (plan.startAt === previousPlan.startAt ? schedule : plan).startAt,
    venueId: (plan.venueId === previousPlan.venueId ? schedule : plan).venueId,
  };
}

/** Returns null in place of a startAt that is earlier than one of the bracket's `games` that lead to `slot`. */
export function getFeasibleStart(startAt: string | null, slot: number, games: readonly Game[]): string | null {
  const isLaterFeeder = (game: Game): boolean =>
    game.bracketSlot !== null &&
    isFeederSlot(game.bracketSlot, slot) &&
    Date.parse(game.startAt ?? '') > Date.parse(startAt ?? '');
  return games.some(isLaterFeeder) ? null : startAt;
}

/** A round's series take its venues in turn, one batch after another. Without venues they all start together. */
export function createSlotPlanner(bracket: Bracket, leagueVenues: Venue[], timeZone: string): SlotPlanner {
  const assignments = bracket.rounds.flatMap((round, roundIndex) => {
    const venues = round.venueIds.flatMap((venueId) => leagueVenues.find(({ id }) => id === venueId) ?? []);
    const slots = listPlayedSlots(roundIndex, bracket.entrantCount, bracket.thirdPlaceName !== null);
    const batchSize = venues.length || slots.length;
    // The final gets the first venue when the third-place game runs beside it.
    if (roundIndex === bracket.rounds.length - 1 && batchSize > 1) slots.reverse();
    const start = round.localStartAt === null ? null : DateTime.fromISO(round.localStartAt, { zone: timeZone });
    return slots.map((slot, index) => ({
      slot,
      start,
      daysBetweenGames: round.daysBetweenGames,
      venue: venues[index % batchSize],
      batchIndex: Math.floor(index / batchSize),
      batchCount: Math.ceil(slots.length / batchSize),
    }));
  });
  const assignmentsBySlot = new Map(assignments.map((assignment) => [assignment.slot, assignment]));

  return (slot, gameNumber) => {
    const assignment = assignmentsBySlot.get(slot);
    const venue = assignment?.venue ?? null;
    if (!assignment?.start) return { slot, venue, startAt: null, utcOffsetMinutes: 0 };
    const { daysBetweenGames, batchIndex, batchCount } = assignment;
    const earlierBatchCount = batchIndex + (daysBetweenGames === 0 ? (gameNumber - 1) * batchCount : 0);
    const start = assignment.start.plus({
      days: (gameNumber - 1) * daysBetweenGames,
      minutes: earlierBatchCount * bracket.gameMinutes,
    });
    return { slot, venue, startAt: start.toJSDate().toISOString(), utcOffsetMinutes: Math.round(start.offset) };
  };
}
