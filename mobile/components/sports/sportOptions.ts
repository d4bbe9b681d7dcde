import { getSportRules } from '@homestand/domain/sports/registry';
import { SPORTS } from '@homestand/domain/sports/sport';

export const SPORT_OPTIONS = SPORTS.map((sport) => ({ value: sport, label: getSportRules(sport).name }));
