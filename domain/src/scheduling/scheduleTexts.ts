import { formatCount } from '../common/text.ts';
import type { SportTerms } from '../sports/SportRules.ts';
import type { SchedulePlan, ScheduleSettings } from './scheduleSettings.ts';
import { selectSpacedTimes } from './SlotCalendar.ts';

/** What does not fit, each with the setting that would fix it. */
export function listPlanWarnings(plan: SchedulePlan, settings: ScheduleSettings, terms: SportTerms): string[] {
  const { unscheduledPairings, gamesPerMatchday, slotsPerMatchday } = plan;
  const { times, gameMinutes, cadence, endDate } = settings;
  const warnings: string[] = [];
  if (unscheduledPairings.length > 0) {
    const subject = formatCount(unscheduledPairings.length, `${terms.game} doesn't`, `${terms.games} don't`);
    warnings.push(
      endDate === null
        ? `${subject} fit in two years. Add days, start times or venues.`
        : `${subject} fit by the last date. Finish later, or add days, start times or venues.`,
    );
  }
  if (slotsPerMatchday === null) return warnings;
  if (slotsPerMatchday < gamesPerMatchday) {
    const unit = cadence === 'weekly' ? 'week' : 'day';
    warnings.push(
      `Each ${terms.matchday} has ${gamesPerMatchday} ${terms.games} and a ${unit} has room for ${slotsPerMatchday}, so it runs over. Add start times or venues to keep it to one ${unit}.`,
    );
  }
  const usedTimes = selectSpacedTimes(times, gameMinutes);
  const unusedTimes = times.filter((time) => !usedTimes.includes(time));
  if (unusedTimes.length > 0) {
    warnings.push(`Not used: ${unusedTimes.join(', ')}. The ${terms.game} before takes ${gameMinutes} minutes.`);
  }
  return warnings;
}
