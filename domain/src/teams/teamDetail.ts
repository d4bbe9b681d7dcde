import { z } from 'zod';
import { joinDetails } from '../common/text.ts';
import { divisionSchema, leagueSummarySchema, seasonSchema, type LeagueDetail } from '../leagues/league.ts';
import { teamStandingSchema } from '../standings/standings.ts';
import { teamSchema } from './team.ts';

export const teamDetailSchema = teamSchema
  .extend({
    league: leagueSummarySchema,
    division: divisionSchema.nullable(),
    standing: teamStandingSchema.nullable(),
    currentSeasonId: z.string(),
    seasons: z.array(seasonSchema),
  })
  .meta({ id: 'TeamDetail' });
export type TeamDetail = z.infer<typeof teamDetailSchema>;

/** Everything but the standing, which needs the division's games. */
export function findTeamDetail(league: LeagueDetail, teamId: string): TeamDetail | undefined {
  const team = league.teams.find(({ id }) => id === teamId);
  return (
    team && {
      ...team,
      league: leagueSummarySchema.parse(league),
      division: league.divisions.find(({ id }) => id === team.divisionId) ?? null,
      standing: null,
      currentSeasonId: league.currentSeasonId,
      seasons: league.seasons,
    }
  );
}

/** False for a standalone team's opponents, which are in no division. */
export function isStandaloneTeam({ league, division }: TeamDetail): boolean {
  return league.kind === 'standalone' && division !== null;
}

/** "First Division · Riverside League". A standalone league has its team's name, which is not repeated. */
export function formatTeamCompetition({ league, division }: Pick<TeamDetail, 'league' | 'division'>): string {
  if (league.kind === 'standalone') return division?.name ?? `Opponent of ${league.name}`;
  return joinDetails([division?.name, league.name]);
}
