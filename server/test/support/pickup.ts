import { randomInt } from 'node:crypto';
import sql from 'sql-template-tag';
import { invitationsApi } from '@homestand/domain/api/invitations';
import { leaguesApi } from '@homestand/domain/api/leagues';
import { pickupGamesApi } from '@homestand/domain/api/pickupGames';
import { pickupGroupsApi } from '@homestand/domain/api/pickupGroups';
import { standaloneTeamsApi } from '@homestand/domain/api/standaloneTeams';
import { teamsApi } from '@homestand/domain/api/teams';
import { usersApi } from '@homestand/domain/api/users';
import { TEST_LOGINS } from '../../../dev/testLogins.ts';
import { createEmail, getInstantFromNow } from './leagues.ts';

export function getLocalStartAt(dayCount) {
  return `${getInstantFromNow(dayCount).slice(0, 10)}T19:00`;
}

export async function signInNamedUser(backend, displayName) {
  const user = await backend.signIn(createEmail());
  // Decimal, because the word filter refuses some hexadecimal strings.
  const username = `user_${randomInt(1e12)}`;
  await user.call(usersApi.updateCurrentUser, { body: { displayName, username, hasAcceptedTerms: true } });
  return user;
}

/** A football group. Its organiser and each added member are API clients with a playerId. Also used by e2e tests. */
export async function createTestGroup(backend, fields = {}) {
  const organiser = await signInNamedUser(backend, 'Olga');
  const group = await organiser.call(pickupGroupsApi.createGroup, {
    body: { name: 'Test Group', sport: 'football', timeZone: 'UTC', currency: 'EUR', ...fields },
  });
  organiser.playerId = group.players[0].id;
  const params = { leagueId: group.id };
  const getGroup = () => organiser.call(pickupGroupsApi.getGroup, { params });

  async function addMember(name) {
    const member = await signInNamedUser(backend, name);
    const { players } = await member.call(pickupGroupsApi.joinGroup, { body: { code: (await getGroup()).code } });
    member.playerId = players.find(({ userId }) => userId === member.userId).id;
    return member;
  }

  /** Returns the first date's game id. */
  async function addDate(dateFields = {}) {
    const body = { localStartAt: getLocalStartAt(2), ...dateFields };
    return (await organiser.call(pickupGamesApi.scheduleGames, { params, body })).gameIds[0];
  }

  function saveLineups(gameId, home, away) {
    const listIds = (members) => members.map(({ playerId }) => playerId);
    return organiser.call(pickupGamesApi.saveLineups, {
      params: { gameId },
      body: { home: listIds(home), away: listIds(away) },
    });
  }

  const addGuest = (name) => organiser.call(pickupGroupsApi.addGuest, { params, body: { name } });
  return { organiser, group, params, getGroup, addMember, addGuest, addDate, saveLineups };
}

export async function listUserAlertBodies(backend, { userId }) {
  const rows = await backend.context.database.queryRows(
    sql`SELECT body FROM outgoing_alerts WHERE user_id = ${userId} ORDER BY created_at`,
  );
  return rows.map(({ body }) => body);
}

export function sendRsvp(member, gameId, answer = 'yes') {
  return member.call(pickupGamesApi.setOwnRsvp, { params: { gameId }, body: { answer } });
}

// One sign-in per server: an email address gets few codes an hour.
const operatorsByBackend = new WeakMap();

export function getOperator(backend) {
  if (!operatorsByBackend.has(backend)) operatorsByBackend.set(backend, backend.signIn(TEST_LOGINS.operator));
  return operatorsByBackend.get(backend);
}

export async function createTestStandaloneTeam(backend) {
  const { token } = await (await getOperator(backend)).call(standaloneTeamsApi.createInvitation, {});
  const admin = await signInNamedUser(backend, 'Ada');
  await admin.call(invitationsApi.acceptInvitation, { params: { token } });
  const team = await admin.call(standaloneTeamsApi.createTeam, { body: { name: 'Lone Herons', timeZone: 'UTC' } });
  const params = { leagueId: team.leagueId, teamId: team.id };
  const addGame = (opponentName, fields = {}) =>
    admin.call(standaloneTeamsApi.scheduleGame, {
      params,
      body: { opponentName, localStartAt: getLocalStartAt(2), ...fields },
    });
  return { admin, team, params, addGame };
}

/** A league of `kind` in the shape that createRouteParams takes, with one client per role. */
export async function createTestLeagueOfKind(backend, kind) {
  if (kind === 'standalone') {
    const { admin, team, params, addGame } = await createTestStandaloneTeam(backend);
    const addPlayer = (_teamName, name) => admin.call(teamsApi.createPlayer, { params, body: { name } });
    return {
      staff: admin,
      league: { id: team.leagueId },
      teams: { Alpha: team },
      addGame: () => addGame('Bravo'),
      addPlayer,
    };
  }
  const { organiser, params, addMember, addGuest, addDate } = await createTestGroup(backend);
  const league = await organiser.call(leaguesApi.getLeague, { params });
  return {
    staff: organiser,
    leagueMember: await addMember('Ana'),
    league,
    teams: { Alpha: league.teams[0] },
    addGame: async () => ({ id: await addDate() }),
    addPlayer: (_teamName, name) => addGuest(name),
  };
}
