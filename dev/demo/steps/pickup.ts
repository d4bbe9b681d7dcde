import { chatApi } from '@homestand/domain/api/chat';
import { leaguesApi } from '@homestand/domain/api/leagues';
import { pickupChargesApi } from '@homestand/domain/api/pickupCharges';
import { pickupGamesApi } from '@homestand/domain/api/pickupGames';
import { pickupGroupsApi } from '@homestand/domain/api/pickupGroups';
import { getItemAt } from '@homestand/domain/common/collections';
import { SIDES } from '@homestand/domain/common/sides';
import { formatGameDate } from '@homestand/domain/pickup/attendance';
import { buildRandomTeams } from '@homestand/domain/pickup/buildTeams';
import type { PickupGroup } from '@homestand/domain/pickup/group';
import type { ApiClient } from '../../backend/ApiClient.ts';
import { TEST_LOGINS } from '../../testLogins.ts';
import type { Demo } from '../loadDemoData.ts';
import { signInWithProfile } from '../profiles.ts';
import { createRandom } from '../random.ts';
import { DEMO_TIME_ZONE, getLocalStartAt, recordRandomResult } from '../weeklyGames.ts';

const MEMBER_NAMES = [
  'Jonas Berg',
  'Amara Okafor',
  'Luca Ferri',
  'Wen Zhao',
  'Maximiliano Echeverría-Oyarzábal',
  'Theo Marsh',
  'Yusuf Demir',
  'Nell Harper',
];
const PLAYED_WEEK_COUNT = 6;
const CAPACITY = 10;

/** Six played weeks with the last two split, and a full next date with a waiting list. */
async function addWeeks(organiser: ApiClient, group: PickupGroup): Promise<void> {
  const leagueId = group.id;
  const league = await organiser.call(leaguesApi.getLeague, { params: { leagueId } });
  const random = createRandom(85);
  const playerIds = group.players.map(({ id }) => id);
  const { gameIds } = await organiser.call(pickupGamesApi.scheduleGames, {
    params: { leagueId },
    body: {
      localStartAt: getLocalStartAt(2 - 7 * PLAYED_WEEK_COUNT, '19:30'),
      venueName: 'Millpond Sports Centre',
      capacity: CAPACITY,
      weekCount: PLAYED_WEEK_COUNT + 3,
    },
  });

  for (const [weekIndex, gameId] of gameIds.slice(0, PLAYED_WEEK_COUNT).entries()) {
    const { home, away } = buildRandomTeams(playerIds, () => random.nextFloat());
    const lineups = { home: home.slice(0, CAPACITY / 2), away: away.slice(0, CAPACITY / 2) };
    await organiser.call(pickupGamesApi.saveLineups, { params: { gameId }, body: lineups });
    const game = await recordRandomResult(organiser, league, gameId, random, (playedGame) =>
      SIDES.flatMap((side) => lineups[side].map((id) => ({ id, teamId: playedGame[`${side}TeamId`] }))),
    );
    if (weekIndex < PLAYED_WEEK_COUNT - 2) continue;
    const payerIds = [...lineups.home, ...lineups.away];
    const { id: chargeId } = await organiser.call(pickupChargesApi.createCharge, {
      params: { leagueId },
      body: { period: formatGameDate(game), amount: '62,50', isSplit: true, gameId, playerIds: payerIds },
    });
    for (const playerId of payerIds.slice(weekIndex === PLAYED_WEEK_COUNT - 1 ? 4 : 0)) {
      await organiser.call(pickupChargesApi.markPayment, {
        params: { leagueId, chargeId, playerId },
        body: { paid: true },
      });
    }
  }

  const gameId = getItemAt(gameIds, PLAYED_WEEK_COUNT);
  const answeringPlayers = group.players.filter(({ role }) => role !== 'organiser');
  for (const [index, { id: playerId }] of answeringPlayers.entries()) {
    await organiser.call(pickupGamesApi.setPlayerRsvp, {
      params: { gameId, playerId },
      body: { answer: index === 2 ? 'no' : 'yes' },
    });
  }
}

/** A football group that the organiser and staff logins run, and in which the fan login is a member. */
export async function addPickupGroup({ backend, staff, fan }: Demo): Promise<void> {
  const organiser = await signInWithProfile(backend, 'Priya Nair', TEST_LOGINS.organiser);
  const members = await Promise.all(MEMBER_NAMES.map((name) => signInWithProfile(backend, name)));
  const { id: leagueId, code } = await organiser.call(pickupGroupsApi.createGroup, {
    body: { name: 'Millpond Five-a-side', sport: 'football', timeZone: DEMO_TIME_ZONE, currency: 'EUR' },
  });
  const params = { leagueId, channelId: leagueId };
  for (const member of [staff, fan, ...members]) await member.call(pickupGroupsApi.joinGroup, { body: { code } });
  for (const name of ['Big Dave', "Luca's brother", 'Rosa'])
    await organiser.call(pickupGroupsApi.addGuest, { params, body: { name } });
  const { players } = await organiser.call(pickupGroupsApi.getGroup, { params });
  const playerId = players.find(({ userId }) => userId === staff.userId)?.id ?? '';
  await organiser.call(pickupGroupsApi.setRole, { params: { leagueId, playerId }, body: { role: 'organiser' } });
  await addWeeks(organiser, await organiser.call(pickupGroupsApi.getGroup, { params }));

  for (const [sender, text] of [
    [organiser, "Pitch 2 this week. Last week's split is under Payments."],
    [fan, "I'll bring the bibs. Washed, this time."],
    [getItemAt(members, 0), 'Out this week, sorry. Someone take my spot!'],
  ] as const) {
    await sender.call(chatApi.sendMessage, { params, body: { text } });
  }
}
