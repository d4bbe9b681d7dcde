import sql from 'sql-template-tag';
import {
  createLeagueRulesSchema,
  type LeagueRules,
  type LeagueRulesChange,
} from '@homestand/domain/leagues/leagueRules';
import type { Sport } from '@homestand/domain/sports/sport';
import { toJsonb } from '../database/fragments.ts';
import { parseInput } from '../http/readInput.ts';
import { getLeague } from './queries.ts';
import type { LeagueWrite } from './writeLeague.ts';

/** Throws a 400 when the merged rules are not valid for `sport`. */
export function mergeLeagueRules(sport: Sport, rules: LeagueRules, change: LeagueRulesChange): LeagueRules {
  return parseInput(createLeagueRulesSchema(sport), {
    settings: { ...rules.settings, ...change.settings },
    standingsRules: { ...rules.standingsRules, ...change.standingsRules },
  });
}

/** Throws RowNotFoundError when seasonId is not one of the league's seasons. */
export async function updateLeagueRules(
  { transaction, league }: LeagueWrite,
  change: LeagueRulesChange,
  seasonId = league.currentSeasonId,
): Promise<void> {
  const seasonRules = await getLeague(transaction, league.id, seasonId);
  const { settings, standingsRules } = mergeLeagueRules(league.sport, seasonRules, change);
  await transaction.execute(sql`
    UPDATE seasons SET settings = ${toJsonb(settings)}, standings_rules = ${toJsonb(standingsRules)}
    WHERE id = ${seasonId}`);
}
