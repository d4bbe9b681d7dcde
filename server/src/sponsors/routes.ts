import { sponsorImageApi, sponsorsApi } from '@homestand/domain/api/sponsors';
import { allowRoles } from '../access/policies.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { defineImageFieldRoutes } from '../images/routes.ts';
import { writeLeague } from '../leagues/writeLeague.ts';
import { deleteSponsor, insertSponsor, updateSponsor } from './queries.ts';

export const sponsorRoutes: Route[] = [
  defineRoute(sponsorsApi.createSponsor, allowRoles('staff'), ({ scope, body }, context) =>
    writeLeague(context, scope.leagueId, (write) => insertSponsor(write, body)),
  ),
  defineRoute(sponsorsApi.updateSponsor, allowRoles('staff'), ({ scope, params, body }, context) =>
    writeLeague(context, scope.leagueId, (write) => updateSponsor(write, params.sponsorId, body)),
  ),
  defineRoute(sponsorsApi.deleteSponsor, allowRoles('staff'), ({ scope, params }, context) =>
    writeLeague(context, scope.leagueId, (write) => deleteSponsor(write, params.sponsorId)),
  ),
  ...defineImageFieldRoutes(sponsorImageApi, allowRoles('staff'), (write, { sponsorId }, imageUrl) =>
    updateSponsor(write, sponsorId, { imageUrl }),
  ),
];
