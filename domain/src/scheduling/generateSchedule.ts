import { groupBy, sumBy } from '../common/collections.ts';
import { isPostponedOrCancelled, type Game } from '../games/game.ts';
import { createRoundRobin } from './roundRobin.ts';
import type { Pairing, PlannedGame, SchedulePlan, ScheduleSettings } from './scheduleSettings.ts';
import { selectSpacedTimes, SlotCalendar, type ConvertLocalDateTime } from './SlotCalendar.ts';

export type ExistingGame = Pick<
  Game,
  'homeTeamId' | 'awayTeamId' | 'venueId' | 'startAt' | 'utcOffsetMinutes' | 'matchday' | 'status' | 'isKnockout'
>;

interface DivisionTeams {
  id: string;
  teamIds: string[];
}

export interface ScheduleInput {
  settings: ScheduleSettings;
  divisions: DivisionTeams[];
  /** The season's games in every division, chosen or not. */
  existingGames: ExistingGame[];
  convertLocalDateTime: ConvertLocalDateTime;
}

function getPairKey(firstTeamId: string, secondTeamId: string): string {
  return [firstTeamId, secondTeamId].sort().join(' ');
}

export function countPairings(divisions: DivisionTeams[], meetingCount: number): number {
  return sumBy(divisions, ({ teamIds }) => (meetingCount * teamIds.length * (teamIds.length - 1)) / 2);
}

/** The division's rounds without the meetings that exist. A second meeting exchanges the first one's sides. */
function listOpenRounds(
  division: DivisionTeams,
  meetingCount: number,
  meetingsByPair: Map<string, ExistingGame[]>,
): Pairing[][] {
  const rounds = createRoundRobin(division.teamIds);
  return Array.from({ length: meetingCount }, (_value, meetingIndex) =>
    rounds.map((round) =>
      round.flatMap(({ home, away }) => {
        const meetings = meetingsByPair.get(getPairKey(home, away)) ?? [];
        if (meetings.length > meetingIndex) return [];
        const isReversed = meetingIndex === 1 && (meetings[0]?.homeTeamId ?? home) === home;
        return { divisionId: division.id, homeTeamId: isReversed ? away : home, awayTeamId: isReversed ? home : away };
      }),
    ),
  )
    .flat()
    .filter((round) => round.length > 0);
}

function rotateItems<Item>(items: Item[], offset: number): Item[] {
  const startIndex = offset % items.length;
  return [...items.slice(startIndex), ...items.slice(0, startIndex)];
}

/** Plans one division's games, round by round. */
class DivisionPlanner {
  readonly plannedGames: PlannedGame[] = [];
  readonly unscheduledPairings: Pairing[] = [];
  private readonly calendar: SlotCalendar;
  /** Pairings that an existing game kept out of their round. */
  private readonly deferredPairings: Pairing[] = [];
  private readonly existingGamesByWindow: Map<number | undefined, ExistingGame[]>;
  private readonly matchdayByWindow = new Map<number, number>();
  private lastMatchday: number;
  private nextWindowIndex = 0;

  constructor(calendar: SlotCalendar, existingGames: ExistingGame[]) {
    this.calendar = calendar;
    this.lastMatchday = existingGames.reduce((maximum, { matchday }) => Math.max(maximum, matchday ?? 0), 0);
    this.existingGamesByWindow = groupBy(existingGames.filter(isBooked), (game) => calendar.findWindowIndex(game));
  }

  planRound(pairings: Pairing[]): void {
    const firstWindowIndex = this.nextWindowIndex;
    const bookedTeamIds = new Set(
      this.existingGamesByWindow.get(firstWindowIndex)?.flatMap((game) => [game.homeTeamId, game.awayTeamId]),
    );
    const windowIndexes: number[] = [];
    let matchday: number | undefined;
    for (const pairing of pairings) {
      const isBlocked = bookedTeamIds.has(pairing.homeTeamId) || bookedTeamIds.has(pairing.awayTeamId);
      const booking = isBlocked ? undefined : this.calendar.bookSlot(pairing, firstWindowIndex);
      if (!booking) {
        this.deferredPairings.push(pairing);
        continue;
      }
      matchday ??= this.findExistingMatchday(booking.windowIndex) ?? ++this.lastMatchday;
      windowIndexes.push(booking.windowIndex);
      this.matchdayByWindow.set(booking.windowIndex, matchday);
      this.plannedGames.push({ ...pairing, ...booking.slot, matchday });
    }
    this.nextWindowIndex = (windowIndexes.length > 0 ? Math.min(...windowIndexes) : firstWindowIndex) + 1;
  }

  /** Each takes the first window in which both teams are free, and joins that window's matchday. */
  planDeferredPairings(): void {
    for (const pairing of this.deferredPairings) {
      const booking = this.calendar.bookSlot(pairing, 0);
      if (!booking) {
        this.unscheduledPairings.push(pairing);
        continue;
      }
      const { slot, windowIndex } = booking;
      const matchday =
        this.matchdayByWindow.get(windowIndex) ?? this.findExistingMatchday(windowIndex) ?? ++this.lastMatchday;
      this.matchdayByWindow.set(windowIndex, matchday);
      this.plannedGames.push({ ...pairing, ...slot, matchday });
    }
  }

  private findExistingMatchday(windowIndex: number): number | null | undefined {
    return this.existingGamesByWindow.get(windowIndex)?.find(({ matchday }) => matchday !== null)?.matchday;
  }
}

/** A postponed or cancelled game holds neither its teams nor its venue. */
function isBooked(game: ExistingGame): game is ExistingGame & { startAt: string } {
  return game.startAt !== null && !isPostponedOrCancelled(game);
}

/** Plans the round-robin games that do not exist yet. The same input always gives the same plan. */
export function generateSchedule({
  settings,
  divisions,
  existingGames,
  convertLocalDateTime,
}: ScheduleInput): SchedulePlan {
  const calendar = new SlotCalendar(settings, convertLocalDateTime);
  for (const game of existingGames.filter(isBooked)) calendar.addBooking(game);
  const activeGames = existingGames.filter((game) => game.status !== 'cancelled');
  const meetingsByPair = groupBy(
    activeGames.filter((game) => !game.isKnockout),
    (game) => getPairKey(game.homeTeamId, game.awayTeamId),
  );
  const plans = divisions.map((division) => {
    const teamIds = new Set(division.teamIds);
    const divisionGames = activeGames.filter((game) => teamIds.has(game.homeTeamId) || teamIds.has(game.awayTeamId));
    return {
      rounds: listOpenRounds(division, settings.meetingCount, meetingsByPair),
      planner: new DivisionPlanner(calendar, divisionGames),
    };
  });

  const roundCount = Math.max(0, ...plans.map(({ rounds }) => rounds.length));
  for (let roundIndex = 0; roundIndex < roundCount; roundIndex++) {
    // Rotation shares the early and the late slots among divisions and teams.
    for (const { rounds, planner } of rotateItems(plans, roundIndex)) {
      planner.planRound(rotateItems(rounds[roundIndex] ?? [], roundIndex));
    }
  }
  for (const { planner } of plans) planner.planDeferredPairings();

  const { times, gameMinutes, venueIds, weekdays, cadence, meetingCount } = settings;
  const slotsPerDay = selectSpacedTimes(times, gameMinutes).length * venueIds.length;
  return {
    plannedGames: plans
      .flatMap(({ planner }) => planner.plannedGames)
      .sort((first, second) => Number(first.startAt > second.startAt) - Number(first.startAt < second.startAt)),
    unscheduledPairings: plans.flatMap(({ planner }) => planner.unscheduledPairings),
    existingCount: countPairings(divisions, meetingCount) - sumBy(plans, ({ rounds }) => rounds.flat().length),
    gamesPerMatchday: sumBy(divisions, ({ teamIds }) => Math.floor(teamIds.length / 2)),
    slotsPerMatchday: venueIds.length === 0 ? null : slotsPerDay * (cadence === 'weekly' ? weekdays.length : 1),
  };
}
