import type { GameSettings } from '../sports/gameSettings.ts';
import { getSportRules } from '../sports/registry.ts';
import type { Sport } from '../sports/sport.ts';

const STOPPAGE_MINUTES_PER_PERIOD = 10;
const UNTIMED_GAME_MINUTES = 120;

/** Minutes from start to finish, breaks included, for calendars and overlap warnings. */
export function estimateGameMinutes(
  sport: Sport,
  settings: GameSettings = getSportRules(sport).defaultSettings,
): number {
  const isTimed = getSportRules(sport).editableSettings.includes('periodMinutes');
  return isTimed ? settings.periodCount * (settings.periodMinutes + STOPPAGE_MINUTES_PER_PERIOD) : UNTIMED_GAME_MINUTES;
}
