import type { Dayjs } from 'dayjs';
import { DAY_MS } from '../common/durations.ts';

const WEEK_DAYS = 7;
/** A schedule with games on this many weekdays runs day by day, not week by week. */
const MIN_DAILY_WEEKDAY_COUNT = 4;

/** Starts are wall-clock times, as from getVenueTime. */
export interface ScheduleMove {
  previousStart: Dayjs;
  newStart: Dayjs;
  /** Everything that moves along, in any order. */
  starts: readonly Dayjs[];
  /** YYYY-MM-DD. */
  skippedDates: readonly string[];
}

function getDayNumber(start: Dayjs): number {
  return Math.floor(start.valueOf() / DAY_MS);
}

/** The days to add to each later day's shift, by day number, so that it avoids skippedDates and the order holds. */
function computeExtraDays({ previousStart, newStart, starts, skippedDates }: ScheduleMove): Map<number, number> {
  const firstDay = getDayNumber(previousStart);
  const dayShift = getDayNumber(newStart) - firstDay;
  const direction = Math.sign(dayShift);
  if (direction === 0) return new Map();

  const skippedDays = new Set(skippedDates.map((date) => Date.parse(date) / DAY_MS));
  const laterDays = [...new Set(starts.map(getDayNumber))]
    .filter((day) => day > firstDay)
    .sort((first, second) => first - second);
  const weekdayCount = new Set(laterDays.map((day) => day % WEEK_DAYS)).size;
  const stepDays = dayShift % WEEK_DAYS !== 0 && weekdayCount >= MIN_DAILY_WEEKDAY_COUNT ? 1 : WEEK_DAYS;
  // A skipped week that the first start moves across is not a week of play, so later days do not move by it.
  const crossedWeekCount = [...skippedDays]
    .map((day) => (day - firstDay) * direction)
    .filter((distance) => distance > 0 && distance < Math.abs(dayShift) && distance % WEEK_DAYS === 0).length;

  const extraDaysByDay = new Map<number, number>();
  let lastDay = firstDay + dayShift;
  for (const day of laterDays) {
    let newDay = day + dayShift - direction * crossedWeekCount * WEEK_DAYS;
    while (skippedDays.has(newDay)) newDay += direction * stepDays;
    while (newDay <= lastDay || skippedDays.has(newDay)) newDay += stepDays;
    extraDaysByDay.set(day, newDay - day - dayShift);
    lastDay = newDay;
  }
  return extraDaysByDay;
}

/** Returns the function that moves one of `starts` by the same wall-clock difference, and on past a skipped date. */
export function createStartMover(move: ScheduleMove): (start: Dayjs) => Dayjs {
  const shiftMinutes = move.newStart.diff(move.previousStart, 'minute');
  const extraDaysByDay = computeExtraDays(move);
  return (start) => start.add(shiftMinutes, 'minute').add(extraDaysByDay.get(getDayNumber(start)) ?? 0, 'day');
}
