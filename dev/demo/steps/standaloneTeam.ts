import { invitationsApi } from '@homestand/domain/api/invitations';
import { leaguesApi } from '@homestand/domain/api/leagues';
import { rostersApi } from '@homestand/domain/api/rosters';
import { standaloneTeamsApi } from '@homestand/domain/api/standaloneTeams';
import { TEST_LOGINS } from '../../testLogins.ts';
import type { Demo } from '../loadDemoData.ts';
import { createPlayerNames } from '../playerNames.ts';
import { signInWithProfile } from '../profiles.ts';
import { createRandom } from '../random.ts';
import { DEMO_TIME_ZONE, getLocalStartAt, recordRandomResult } from '../weeklyGames.ts';

const OPPONENT_NAMES = [
  'Quarry Lane Giants',
  'St Brendan Old Boys',
  'Foundry Five',
  'Quarry Lane Giants',
  'Lakeshore Vets',
  'Foundry Five',
];
const PLAYED_GAME_COUNT = 4;

export async function addStandaloneTeam({ backend }: Demo): Promise<void> {
  const operator = await backend.signIn(TEST_LOGINS.operator);
  const admin = await signInWithProfile(backend, 'Dario Conti', TEST_LOGINS.teamAdmin);
  const { token } = await operator.call(standaloneTeamsApi.createInvitation, {});
  await admin.call(invitationsApi.acceptInvitation, { params: { token } });
  const team = await admin.call(standaloneTeamsApi.createTeam, {
    body: { name: 'Northside Herons', timeZone: DEMO_TIME_ZONE },
  });
  const params = { leagueId: team.leagueId, teamId: team.id };
  const league = await admin.call(leaguesApi.getLeague, { params });
  const random = createRandom(86);
  const { players } = await admin.call(rostersApi.createPlayers, {
    params,
    body: { players: createPlayerNames(random, 'Men', 10).map((name, index) => ({ name, number: index + 4 })) },
  });

  for (const [index, opponentName] of OPPONENT_NAMES.entries()) {
    const isHome = index % 2 === 0;
    const { id } = await admin.call(standaloneTeamsApi.scheduleGame, {
      params,
      body: {
        opponentName,
        localStartAt: getLocalStartAt(3 + 7 * (index - PLAYED_GAME_COUNT), '11:00'),
        venueName: isHome ? 'Northside School Gym' : 'County Sports Hall',
        side: isHome ? 'home' : 'away',
      },
    });
    if (index < PLAYED_GAME_COUNT) await recordRandomResult(admin, league, id, random, () => players);
  }
}
