import { groupBy } from '../common/collections.ts';
import { DAY_MS, MINUTE_MS } from '../common/durations.ts';
import { getVenueDate } from '../common/venueTime.ts';
import type { Game } from '../games/game.ts';
import type { Pairing, PlannedGame, ScheduleSettings } from './scheduleSettings.ts';

/** No game is planned further than this from the start date. */
const MAX_DAY_COUNT = 730;

export type Slot = Pick<PlannedGame, 'startAt' | 'utcOffsetMinutes' | 'venueId'>;
export type Booking = Slot & Pick<Game, 'homeTeamId' | 'awayTeamId'>;

/** Converts YYYY-MM-DDTHH:mm to an instant. Returns null when a daylight-saving change skips that time. */
export type ConvertLocalDateTime = (localDateTime: string) => string | null;

/** Of `times` in order, those that start at least gameMinutes after the previous one that is kept. */
export function selectSpacedTimes(times: readonly string[], gameMinutes: number): string[] {
  let freeFromMinute = 0;
  return [...times].sort().filter((time) => {
    const minute = Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
    if (minute < freeFromMinute) return false;
    freeFromMinute = minute + gameMinutes;
    return true;
  });
}

/** The free slots of a season, in windows (a week, or one playing day) in which a team plays at most once. */
export class SlotCalendar {
  readonly windowCount: number;
  private readonly settings: ScheduleSettings;
  private readonly convertLocalDateTime: ConvertLocalDateTime;
  private readonly datesByWindow: string[][];
  private readonly windowIndexByDate: Map<string, number>;
  private readonly slotsByWindow: Slot[][] = [];
  /** Keys are "<window index> <team id>". */
  private readonly teamWindowKeys = new Set<string>();
  /** Start times by "<UTC day number> <team or venue id>". */
  private readonly startsMsByDayKey = new Map<string, number[]>();

  constructor(settings: ScheduleSettings, convertLocalDateTime: ConvertLocalDateTime) {
    const { startDate, endDate, weekdays, cadence, skippedDates } = settings;
    const playingDates = Array.from(
      { length: MAX_DAY_COUNT },
      (_value, index) => Date.parse(startDate) + index * DAY_MS,
    )
      .filter((dateMs) => weekdays.includes(new Date(dateMs).getUTCDay()))
      .map((dateMs) => getVenueDate(dateMs, 0))
      .filter((date) => (endDate === null || date <= endDate) && !skippedDates.includes(date));
    // Day 0 of the epoch is a Thursday, so the offset of 3 starts weeks on Monday.
    const getWeekNumber = (date: string): number => Math.floor((Date.parse(date) / DAY_MS + 3) / 7);

    this.settings = settings;
    this.convertLocalDateTime = convertLocalDateTime;
    this.datesByWindow = [
      ...groupBy(playingDates, (date) => (cadence === 'weekly' ? getWeekNumber(date) : date)).values(),
    ];
    this.windowCount = this.datesByWindow.length;
    this.windowIndexByDate = new Map(this.datesByWindow.flatMap((dates, index) => dates.map((date) => [date, index])));
  }

  /** Undefined when the slot is not on a playing day. */
  findWindowIndex({ startAt, utcOffsetMinutes }: Slot): number | undefined {
    return this.windowIndexByDate.get(getVenueDate(startAt, utcOffsetMinutes));
  }

  addBooking(booking: Booking): void {
    const { homeTeamId, awayTeamId, venueId } = booking;
    const windowIndex = this.findWindowIndex(booking);
    this.teamWindowKeys.add(`${windowIndex} ${homeTeamId}`).add(`${windowIndex} ${awayTeamId}`);
    const startMs = Date.parse(booking.startAt);
    for (const id of [homeTeamId, awayTeamId, venueId]) {
      const dayKey = `${Math.floor(startMs / DAY_MS)} ${id}`;
      if (id !== null) this.startsMsByDayKey.set(dayKey, [...(this.startsMsByDayKey.get(dayKey) ?? []), startMs]);
    }
  }

  areTeamsFree({ homeTeamId, awayTeamId }: Pairing, windowIndex: number): boolean {
    return [homeTeamId, awayTeamId].every((teamId) => !this.teamWindowKeys.has(`${windowIndex} ${teamId}`));
  }

  /** Books the first free slot from firstWindowIndex on. Returns undefined when there is none. */
  bookSlot(pairing: Pairing, firstWindowIndex: number): { slot: Slot; windowIndex: number } | undefined {
    for (let windowIndex = firstWindowIndex; windowIndex < this.windowCount; windowIndex++) {
      const slots = (this.slotsByWindow[windowIndex] ??= this.createSlots(windowIndex));
      if (slots.length === 0 || !this.areTeamsFree(pairing, windowIndex)) continue;
      const slot = slots.find(({ startAt, venueId }) =>
        [venueId, pairing.homeTeamId, pairing.awayTeamId].every((id) => !this.hasOverlap(id, Date.parse(startAt))),
      );
      if (!slot) continue;
      slots.splice(slots.indexOf(slot), 1);
      // A slot without a venue can be shared, so it only goes to the back of the queue.
      if (slot.venueId === null) slots.push(slot);
      this.addBooking({ ...pairing, ...slot });
      return { slot, windowIndex };
    }
    return undefined;
  }

  private hasOverlap(id: string | null, startMs: number): boolean {
    return [-1, 0, 1].some((dayOffset) =>
      this.startsMsByDayKey
        .get(`${Math.floor(startMs / DAY_MS) + dayOffset} ${id}`)
        ?.some((bookedMs) => Math.abs(bookedMs - startMs) < this.settings.gameMinutes * MINUTE_MS),
    );
  }

  /** Ordered by time, then venue, then date, which spreads a matchday over the window's days and venues. */
  private createSlots(windowIndex: number): Slot[] {
    const { times, venueIds, gameMinutes } = this.settings;
    const hasVenues = venueIds.length > 0;
    return selectSpacedTimes(times, hasVenues ? gameMinutes : 1).flatMap((time) => {
      const starts = (this.datesByWindow[windowIndex] ?? []).flatMap((date) => {
        const startAt = this.convertLocalDateTime(`${date}T${time}`);
        if (startAt === null) return [];
        return { startAt, utcOffsetMinutes: (Date.parse(`${date}T${time}Z`) - Date.parse(startAt)) / MINUTE_MS };
      });
      return (hasVenues ? venueIds : [null]).flatMap((venueId) => starts.map((start) => ({ ...start, venueId })));
    });
  }
}
