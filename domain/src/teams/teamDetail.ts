import { z } from 'zod';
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
