import { competitorsApi } from '@homestand/domain/api/competitors';
import { allowRoles } from '../access/policies.ts';
import { defineCachedRoute, defineRoute, type Route } from '../http/route.ts';
import { writeLeague } from '../leagues/writeLeague.ts';
import { listCompetitors } from './queries.ts';
import { addCompetitors, createBout, setCompetitorDivisions } from './service.ts';

export const competitorRoutes: Route[] = [
  defineCachedRoute(competitorsApi.listCompetitors, async ({ scope: { leagueId, currentSeasonId } }, { database }) => ({
    leagueId,
    competitors: await listCompetitors(database, leagueId, currentSeasonId),
  })),
  defineRoute(competitorsApi.addCompetitors, allowRoles('staff'), async ({ scope: { leagueId }, body }, context) => ({
    leagueId,
    competitors: await writeLeague(context, leagueId, (write) => addCompetitors(write, body.competitors)),
  })),
  defineRoute(competitorsApi.setDivisions, allowRoles('staff', 'captain'), ({ scope, params, body }, context) =>
    writeLeague(context, scope.leagueId, (write) => setCompetitorDivisions(write, params.playerId, body.divisionIds)),
  ),
  defineRoute(competitorsApi.createBout, allowRoles('staff'), ({ scope, body }, context) =>
    writeLeague(context, scope.leagueId, (write) => createBout(write, body)),
  ),
];
