import sharp from 'sharp';
import { invitationsApi } from '@homestand/domain/api/invitations';
import { leaguesApi } from '@homestand/domain/api/leagues';
import { paymentDueApi } from '@homestand/domain/api/paymentDue';
import { pickupChargesApi } from '@homestand/domain/api/pickupCharges';
import { postsApi } from '@homestand/domain/api/posts';
import { reportsApi } from '@homestand/domain/api/reports';
import { sanctionsApi } from '@homestand/domain/api/sanctions';
import { scheduleGeneratorApi } from '@homestand/domain/api/scheduleGenerator';
import { sponsorsApi } from '@homestand/domain/api/sponsors';
import { statisticsApi } from '@homestand/domain/api/statistics';
import { storiesApi } from '@homestand/domain/api/stories';
import { tableSettingsApi } from '@homestand/domain/api/tableSettings';
import { teamLogoApi, teamsApi } from '@homestand/domain/api/teams';
import { videosApi } from '@homestand/domain/api/videos';
import { createTestBracket } from './brackets.ts';
import { createTeamChat, enablePosting } from './chat.ts';
import { createCombatLeague } from './combat.ts';
import { createScorer } from './events.ts';
import { createTestGroup, createTestStandaloneTeam, sendRsvp } from './pickup.ts';
import { createScheduleSettings } from './schedules.ts';

/** In every text of a sample that only its members may read. */
export const PRIVATE_TEXT = 'Confidential';

export const SAMPLE_IMAGE = new Blob([
  await sharp({ create: { width: 64, height: 64, channels: 3, background: 'teal' } })
    .png()
    .toBuffer(),
]);

async function createFootballSample(backend) {
  const testLeague = await createTeamChat(backend);
  const { staff, league, division, teams, channelId, sender: captain, recipient: member } = testLeague;
  const params = {
    leagueId: league.id,
    teamId: teams.Alpha.id,
    gameId: (await testLeague.addGame('Alpha', 'Bravo')).id,
  };
  const createResource = async (endpoint, body, file) => (await staff.call(endpoint, { params, body, file })).id;

  const invitation = await staff.call(invitationsApi.createTeamInvitation, { params, body: { role: 'teamMember' } });
  await (await enablePosting(staff)).call(invitationsApi.acceptInvitation, { params: invitation });
  const { id: playerId } = await testLeague.addPlayer('Alpha', 'Ana');
  const { id: messageId } = await member.sendMessage(channelId, PRIVATE_TEXT);
  await staff.call(paymentDueApi.updateSettings, { params, body: { chargesForApp: false, paymentNote: PRIVATE_TEXT } });
  const finalGame = await testLeague.addGame('Alpha', 'Bravo');
  const scorer = createScorer(captain, finalGame);
  await scorer.addEvents({ type: 'goal', teamId: params.teamId, playerId });
  await scorer.finishGame();
  await testLeague.addResult('Charlie', 'Delta', 0, 0);
  const teamIds = [teams.Charlie.id, teams.Delta.id];

  const ids = {
    ...params,
    channelId,
    playerId,
    messageId,
    teamIds,
    finalGameId: finalGame.id,
    seasonId: league.currentSeasonId,
    divisionId: division.id,
    userId: member.userId,
    username: member.username,
    invitationId: invitation.id,
    token: invitation.token,
    imageId: (await staff.call(teamLogoApi.uploadImage, { params, file: SAMPLE_IMAGE })).url.split('/').at(-1),
    venueId: await createResource(leaguesApi.createVenue, { name: 'North Pitch' }),
    decisionId: await createResource(tableSettingsApi.createTieDecision, { teamIds, reason: 'Coin toss' }),
    adjustmentId: await createResource(tableSettingsApi.createAdjustment, { points: 1, reason: 'Fair play' }),
    sanctionId: await createResource(sanctionsApi.createSanction, { playerId, reason: 'Dissent' }),
    gameVideoId: await createResource(videosApi.addVideo, { url: 'https://youtu.be/aaaaaaaaaaa' }),
    statisticId: await createResource(statisticsApi.createManualStatistic, {
      name: 'Saves',
      values: [{ playerId, value: 3 }],
    }),
    postId: await createResource(postsApi.createPost, { title: 'Finals day', body: 'Entry is free.' }),
    sponsorId: await createResource(sponsorsApi.createSponsor, { name: 'Voltwick Electric' }),
    storyId: await createResource(storiesApi.createStory, {}, SAMPLE_IMAGE),
    reportId: (await captain.call(reportsApi.createReport, { body: { messageId, reason: PRIVATE_TEXT } })).id,
    scheduleId: await createResource(scheduleGeneratorApi.createSchedule, createScheduleSettings([division])),
    bracketId: (await createTestBracket(testLeague)).bracket.id,
  };
  return { staff, member, ids };
}

async function createCombatSample(backend) {
  const { staff, params, light, competitors, addBout } = await createCombatLeague(backend, 'mma', {
    Ana: 'North',
    Bea: 'South',
  });
  const { id: playerId, teamId } = competitors.Ana;
  const { id: gameId } = await addBout('Ana', 'Bea');
  return {
    staff,
    ids: { ...params, gameId, teamId, playerId, divisionId: light.id, awayPlayerId: competitors.Bea.id },
  };
}

async function createPickupSample(backend) {
  const {
    organiser: staff,
    group,
    params,
    addMember,
    addGuest,
    addDate,
    saveLineups,
  } = await createTestGroup(backend, { name: PRIVATE_TEXT });
  const member = await addMember('Mia');
  const { id: playerId } = await addGuest(PRIVATE_TEXT);
  const gameId = await addDate({ venueName: PRIVATE_TEXT });
  await sendRsvp(member, gameId);
  await saveLineups(gameId, [{ playerId }], [member]);
  const chargeBody = { period: PRIVATE_TEXT, amount: '5', playerIds: [playerId] };
  const ids = {
    ...params,
    gameId,
    playerId,
    memberPlayerId: staff.playerId,
    channelId: group.id,
    code: group.code,
    teamId: (await createScorer(staff, { id: gameId }).getGameLog()).homeTeamId,
    chargeId: (await staff.call(pickupChargesApi.createCharge, { params, body: chargeBody })).id,
    receiptId: (
      await staff.call(pickupChargesApi.createReceipt, { params: { ...params, playerId }, body: { amount: '1' } })
    ).id,
    storyId: (await staff.call(storiesApi.createStory, { params, body: { caption: PRIVATE_TEXT }, file: SAMPLE_IMAGE }))
      .id,
  };
  return { staff, member, ids };
}

async function createStandaloneSample(backend) {
  const { admin: staff, params, addGame } = await createTestStandaloneTeam(backend);
  const { id: playerId } = await staff.call(teamsApi.createPlayer, { params, body: { name: 'Ana' } });
  return { staff, ids: { ...params, playerId, gameId: (await addGame('Visitors')).id } };
}

/**
 * Each creates a league with one resource of every type. It returns `staff`, and the `ids` by the name of the path
 * parameter or field that takes them. A new path parameter needs a value here.
 */
export const SAMPLE_FACTORIES = {
  league: createFootballSample,
  combat: createCombatSample,
  pickup: createPickupSample,
  standalone: createStandaloneSample,
};

export async function createSamplesByKind(backend) {
  const samplesByKind = {};
  for (const [kind, createSample] of Object.entries(SAMPLE_FACTORIES))
    samplesByKind[kind] = await createSample(backend);
  return samplesByKind;
}
