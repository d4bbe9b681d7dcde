import sql from 'sql-template-tag';
import { beforeAll, describe, expect, test } from 'vitest';
import { accountDeletionApi } from '@homestand/domain/api/accountDeletion';
import { authApi } from '@homestand/domain/api/auth';
import { TEST_LOGINS } from '../../dev/testLogins.ts';
import { listLeagueKinds } from '../src/access/leagueKinds.ts';
import { ROUTES } from '../src/features.ts';
import { startProductionBackend } from './support/backend.ts';
import { createEmail, createTestLeague } from './support/leagues.ts';
import { createTestGroup, createTestLeagueOfKind, createTestStandaloneTeam } from './support/pickup.ts';
import { createRouteParams } from './support/routeParams.ts';

const backend = await startProductionBackend();
const getRouteName = ({ endpoint }) => `${endpoint.method} ${endpoint.path}`;
const isDestructive = ({ method, path }) => method === 'DELETE' && /:(leagueId|teamId)$/.test(path);

const outsiders = [
  { name: 'guest', client: backend.guest, roles: [] },
  { name: 'member', client: await backend.signIn(createEmail()), roles: ['signedIn'] },
  { name: 'operator', client: await backend.signIn(TEST_LOGINS.operator), roles: ['signedIn', 'operator'] },
  { name: 'staff of another league', client: (await createTestLeague(backend)).staff, roles: ['signedIn'] },
  { name: 'organiser of another group', client: (await createTestGroup(backend)).organiser, roles: ['signedIn'] },
  {
    name: 'administrator of another team',
    client: (await createTestStandaloneTeam(backend)).admin,
    roles: ['signedIn'],
  },
];

async function createFixture() {
  const testLeague = await createTestLeague(backend);
  const callers = [
    ...outsiders,
    { name: 'captain of another team', client: await testLeague.addTeamMember('Delta'), roles: ['signedIn'] },
    {
      name: 'team member',
      client: await testLeague.addTeamMember('Alpha', 'teamMember'),
      roles: ['signedIn', 'teamMember'],
    },
    { name: 'captain', client: await testLeague.addTeamMember('Alpha'), roles: ['signedIn', 'captain'] },
    { name: 'staff', client: testLeague.staff, roles: ['signedIn', 'staff'] },
  ];
  return { testLeague, callers };
}

const sharedFixture = await createFixture();
// These would revoke the shared tokens; auth.test.ts and accountDeletion.test.ts cover them.
const routes = ROUTES.filter(({ endpoint }) => ![authApi.signOut, accountDeletionApi.deleteAccount].includes(endpoint));

test.each(routes.map((route) => [getRouteName(route), route]))(
  '%s admits exactly its declared audience',
  async (_name, { endpoint, policy }) => {
    const { testLeague, callers } = isDestructive(endpoint) ? await createFixture() : sharedFixture;
    for (const { name, client, roles } of callers) {
      const { status } = await client.sendRequest(endpoint, { params: await createRouteParams(testLeague, endpoint) });
      const isAdmitted = policy.audience.some((audience) => ['anyone', 'viewer', ...roles].includes(audience));
      if (isAdmitted) expect([401, 403, 500], name).not.toContain(status);
      else expect(status, name).toBe(client.token ? 403 : 401);
    }
  },
);

const ROLE_NAMES_BY_KIND = {
  pickup: { leagueMember: 'group member', staff: 'organiser' },
  standalone: { staff: 'team administrator' },
};

describe.each(Object.entries(ROLE_NAMES_BY_KIND))('in a league of kind %s', (kind, namesByRole) => {
  const roleRoutes = routes.filter(({ policy }) => policy.audience.includes('staff'));
  let sharedLeague;
  beforeAll(async () => {
    sharedLeague = await createTestLeagueOfKind(backend, kind);
  });

  test.each(roleRoutes.map((route) => [getRouteName(route), route]))(
    '%s admits exactly its declared audience and kinds',
    async (_name, { endpoint, policy }) => {
      const testLeague = isDestructive(endpoint) ? await createTestLeagueOfKind(backend, kind) : sharedLeague;
      const insiders = Object.entries(namesByRole).map(([role, name]) => ({
        name,
        client: testLeague[role],
        roles: [role],
      }));
      const params = await createRouteParams(testLeague, endpoint);
      for (const { name, client, roles } of [...outsiders, ...insiders]) {
        const response = await client.sendRequest(endpoint, { params });
        if (roles.some((role) => policy.audience.includes(role))) {
          expect([401, 403, 500], name).not.toContain(response.status);
          expect((await response.text()).includes('wrong_league_kind'), name).toBe(
            !listLeagueKinds(endpoint).includes(kind),
          );
        } else {
          expect(response.status, name).toBe(client.token ? 403 : 401);
        }
      }
    },
  );
});

test("a pickup group's organisers can upload no image with a public URL", () => {
  expect(
    ROUTES.filter(({ endpoint }) => endpoint.upload && listLeagueKinds(endpoint).includes('pickup')).map(getRouteName),
  ).toEqual([]);
});

test('guests can call no other write than these', () => {
  const publicWrites = ROUTES.filter(
    ({ endpoint, policy }) =>
      endpoint.method !== 'GET' && policy.audience.some((audience) => ['anyone', 'viewer'].includes(audience)),
  );
  expect(publicWrites.map(getRouteName)).toEqual([
    'POST /auth/code',
    'POST /auth/verify',
    'POST /delete-account',
    'POST /delete-account/confirm',
    'POST /unsubscribe/:unsubscribeId',
  ]);
});

test("a private league's data is refused to everyone outside it", async () => {
  const testLeague = await createTestLeague(backend);
  await backend.context.database.execute(sql`UPDATE leagues SET is_private = true WHERE id = ${testLeague.league.id}`);
  for (const route of ROUTES.filter(({ policy }) => policy.audience.includes('viewer'))) {
    const params = await createRouteParams(testLeague, route.endpoint);
    for (const { name, client } of outsiders) {
      const { status } = await client.sendRequest(route.endpoint, { params });
      expect(status, `${getRouteName(route)} as ${name}`).toBe(client.token ? 403 : 401);
    }
  }
});
