import { once } from 'node:events';
import { invitationsApi } from '@homestand/domain/api/invitations';
import { usersApi } from '@homestand/domain/api/users';
import { startTemporaryBackend } from '../../../dev/backend/startBackend.ts';
import { loadDemoData } from '../../../dev/demo/loadDemoData.ts';

/** The values of each [parameter] in the names under app/. A route renders once with each of its values. */
function getRouteParams({ league, games, players }, invitation) {
  return {
    leagueId: [league.id],
    // One played game and one that is still scheduled.
    gameId: [games[0]?.id, games.at(-1)?.id],
    teamId: [league.teams[0].id],
    playerId: [players[0].id],
    divisionId: [league.divisions[0].id],
    token: [invitation.token],
  };
}

const backend = await startTemporaryBackend();
try {
  const { leagues, staff } = await loadDemoData(backend);
  const invitation = await staff.call(invitationsApi.createTeamInvitation, {
    params: { teamId: leagues[0].league.teams[0].id },
    body: { role: 'captain' },
  });
  process.send({
    apiUrl: backend.url,
    staff: { token: staff.token, user: await staff.call(usersApi.getCurrentUser, {}) },
    leagues: leagues.map((demoLeague) => ({
      sport: demoLeague.league.sport,
      params: getRouteParams(demoLeague, invitation),
    })),
  });
  await once(process, 'disconnect');
} finally {
  await backend.close();
}
