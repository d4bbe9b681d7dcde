import { standaloneTeamsApi } from '@homestand/domain/api/standaloneTeams';
import { allowOperators, allowRoles, allowSignedIn } from '../access/policies.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { closeTeamAdminInvitation } from '../invitations/queries.ts';
import { issueInvitation, listScopeInvitations } from '../invitations/service.ts';
import { writeLeague } from '../leagues/writeLeague.ts';
import { scheduleOpponentGame, updateOpponentGame } from './games.ts';
import { createStandaloneTeam, listUserTeams } from './teams.ts';

const NO_LEAGUE = { leagueId: null, teamId: null };

export const standaloneTeamRoutes: Route[] = [
  defineRoute(standaloneTeamsApi.listInvitations, allowOperators, async ({ session }, context) => ({
    invitations: await listScopeInvitations(context, NO_LEAGUE, ['teamAdmin'], session.userId),
  })),
  defineRoute(standaloneTeamsApi.createInvitation, allowOperators, ({ session }, context) =>
    issueInvitation(context, { ...NO_LEAGUE, role: 'teamAdmin', inviterId: session.userId }),
  ),
  defineRoute(standaloneTeamsApi.revokeInvitation, allowOperators, ({ params }, { database }) =>
    closeTeamAdminInvitation(database, params.invitationId, 'revoked'),
  ),
  defineRoute(standaloneTeamsApi.listTeams, allowSignedIn, ({ session }, { database }) =>
    listUserTeams(database, session.userId),
  ),
  defineRoute(standaloneTeamsApi.createTeam, allowSignedIn, ({ session, body }, context) =>
    createStandaloneTeam(context, session.userId, body),
  ),
  defineRoute(standaloneTeamsApi.scheduleGame, allowRoles('staff'), ({ scope, body }, context) =>
    writeLeague(context, scope.leagueId, (write) => scheduleOpponentGame(write, body)),
  ),
  defineRoute(standaloneTeamsApi.updateGame, allowRoles('staff'), ({ scope, params, body }, context) =>
    writeLeague(context, scope.leagueId, (write) => updateOpponentGame(write, params.gameId, body)),
  ),
];
