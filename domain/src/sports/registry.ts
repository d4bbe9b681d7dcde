import { basketballRules } from './basketball/rules.ts';
import { bowlingRules } from './bowling/rules.ts';
import { jiujitsuRules, mmaRules } from './combat/rules.ts';
import { footballRules } from './football/rules.ts';
import { baseballRules, softballRules } from './innings/rules.ts';
import { padelRules, volleyballRules } from './sets/rules.ts';
import type { Sport } from './sport.ts';
import type { SportRules } from './SportRules.ts';

const RULES_BY_SPORT: Record<Sport, SportRules> = {
  football: footballRules,
  basketball: basketballRules,
  baseball: baseballRules,
  softball: softballRules,
  volleyball: volleyballRules,
  padel: padelRules,
  bowling: bowlingRules,
  mma: mmaRules,
  jiujitsu: jiujitsuRules,
};

export function getSportRules(sport: Sport): SportRules {
  return RULES_BY_SPORT[sport];
}
