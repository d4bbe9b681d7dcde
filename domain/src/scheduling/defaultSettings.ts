import { sumBy } from '../common/collections.ts';
import { getVenueTime } from '../common/venueTime.ts';
import { estimateGameMinutes } from '../games/gameDuration.ts';
import { listDivisionTeams, type LeagueDetail } from '../leagues/league.ts';
import { MAX_START_TIMES, type ScheduleSettings } from './scheduleSettings.ts';

const SATURDAY = 6;
const FIRST_START_MINUTE = 10 * 60;
const LAST_START_MINUTE = 20 * 60;
const SLOT_STEP_MINUTES = 30;

/** Saturdays, with as many start times as one matchday needs at the league's venues. `today` is YYYY-MM-DD. */
function createInitialSettings(league: LeagueDetail, today: string): ScheduleSettings {
  const midnight = getVenueTime(today, 0);
  const gameMinutes =
    Math.ceil(estimateGameMinutes(league.sport, league.settings) / SLOT_STEP_MINUTES) * SLOT_STEP_MINUTES;
  const gameCount = sumBy(league.divisions, ({ id }) => Math.floor(listDivisionTeams(league, id).length / 2));
  const timeCount = Math.min(
    league.venues.length === 0 ? 1 : Math.max(1, Math.ceil(gameCount / league.venues.length)),
    Math.floor((LAST_START_MINUTE - FIRST_START_MINUTE) / gameMinutes) + 1,
    MAX_START_TIMES,
  );
  return {
    divisionIds: league.divisions.map(({ id }) => id),
    meetingCount: 2,
    startDate: midnight.add(1, 'day').day(SATURDAY).format('YYYY-MM-DD'),
    endDate: null,
    weekdays: [SATURDAY],
    cadence: 'weekly',
    times: Array.from({ length: timeCount }, (_value, index) =>
      midnight.add(FIRST_START_MINUTE + index * gameMinutes, 'minute').format('HH:mm'),
    ),
    gameMinutes,
    venueIds: league.venues.map(({ id }) => id),
    skippedDates: [],
  };
}

/** The league's last settings, without the dates that have passed and the venues that are gone. */
export function createDefaultSettings(
  league: LeagueDetail,
  lastSettings: ScheduleSettings | null,
  today: string,
): ScheduleSettings {
  const initialSettings = createInitialSettings(league, today);
  if (lastSettings === null) return initialSettings;
  const { startDate, endDate, venueIds, skippedDates } = lastSettings;
  return {
    ...lastSettings,
    divisionIds: initialSettings.divisionIds,
    startDate: startDate > today ? startDate : getVenueTime(today, 0).add(1, 'day').format('YYYY-MM-DD'),
    endDate: endDate !== null && endDate > today ? endDate : null,
    venueIds: initialSettings.venueIds.filter((id) => venueIds.length === 0 || venueIds.includes(id)),
    skippedDates: skippedDates.filter((date) => date > today),
  };
}
