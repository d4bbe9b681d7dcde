import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import sql from 'sql-template-tag';
import { authApi } from '@homestand/domain/api/auth';
import { chatApi } from '@homestand/domain/api/chat';
import { followingApi } from '@homestand/domain/api/following';
import { gamesApi } from '@homestand/domain/api/games';
import { invitationsApi } from '@homestand/domain/api/invitations';
import { postsApi } from '@homestand/domain/api/posts';
import { resultsApi } from '@homestand/domain/api/results';
import { safetyApi } from '@homestand/domain/api/safety';
import { sheetsApi } from '@homestand/domain/api/sheets';
import { standaloneTeamsApi } from '@homestand/domain/api/standaloneTeams';
import { storiesApi } from '@homestand/domain/api/stories';
import { tableSettingsApi } from '@homestand/domain/api/tableSettings';
import { teamsApi } from '@homestand/domain/api/teams';
import { waitForSheet } from '../../../dev/sheets/uploadSheet.ts';
import { retainSuspension } from '../../src/safety/suspensions.ts';
import { createTestBracket } from '../support/brackets.ts';
import { createPoster } from '../support/chat.ts';
import { createEmail, createTestLeague, getInstantFromNow } from '../support/leagues.ts';
import { getOperator } from '../support/pickup.ts';
import { createSamplesByKind, SAMPLE_IMAGE } from '../support/sampleLeagues.ts';
import { listStoredRows, listTableNames } from '../support/tables.ts';

const POLL_INTERVAL_MS = 100;

/** Resetting a semi-final removes the final that its result created. */
async function removeBracketGame(server) {
  const testLeague = await createTestLeague(server);
  const { recordScore, findGame } = await createTestBracket(testLeague);
  for (const slot of [2, 3]) await recordScore(slot, 1, 0);
  await testLeague.staff.call(resultsApi.resetGame, { params: { gameId: (await findGame(2)).id } });
}

/** Adds to the sample leagues until every table has a row, except the one that stopFilledServer fills. */
export async function fillDatabase(server) {
  const samplesByKind = await createSamplesByKind(server);
  const { staff, member, ids: params } = samplesByKind.league;
  const [homeTeamId, awayTeamId] = params.teamIds;

  await staff.call(followingApi.followTeam, { params });
  await member.call(storiesApi.likeStory, { params });
  await staff.call(teamsApi.createPlayer, { params, body: { name: 'Zoë' } }, randomUUID());
  await staff.call(postsApi.dismissPosts, { body: { postIds: [params.postId] } });
  await staff.call(safetyApi.blockUser, { params: { userId: samplesByKind.pickup.staff.userId } });
  const { id: messageId } = await member.sendMessage(params.channelId, 'Wrong chat');
  await member.call(chatApi.deleteMessage, { params: { ...params, messageId } });
  const game = await staff.call(gamesApi.createGame, {
    params,
    body: { homeTeamId, awayTeamId, startAt: getInstantFromNow(1) },
  });
  await staff.call(gamesApi.deleteGame, { params: { gameId: game.id } });
  await staff.call(tableSettingsApi.withdrawTeam, {
    params: { teamId: awayTeamId },
    body: { mode: 'forfeitRemaining' },
  });
  await removeBracketGame(server);
  const invitation = await (await getOperator(server)).call(standaloneTeamsApi.createInvitation, {});
  await member.call(invitationsApi.acceptInvitation, { params: invitation });
  const suspendedUser = await createPoster(server);
  await server.context.database.execute(sql`UPDATE users SET is_suspended = true WHERE id = ${suspendedUser.userId}`);
  await retainSuspension(server.context.database, suspendedUser.userId);
  await server.guest.call(authApi.requestCode, { body: { email: createEmail() } });
  await staff.call(sheetsApi.uploadSheet, { params, file: SAMPLE_IMAGE });
  await waitForSheet(staff, params.gameId);

  const backgroundRows = sql`SELECT FROM inbox_alerts, worker_heartbeats`;
  while ((await server.context.database.execute(backgroundRows)) === 0) await delay(POLL_INTERVAL_MS);
  return samplesByKind;
}

/** Throws when a table is empty, because a migration of an empty table proves little. */
export async function stopFilledServer(server, { league: { ids } }) {
  const { database } = server.context;
  await server.sendSignal('SIGTERM');
  // A running server empties unannounced_game_changes within seconds.
  await database.execute(sql`UPDATE games SET venue_id = ${ids.venueId} WHERE id = ${ids.finalGameId}`);
  const filledNames = new Set((await listStoredRows(database)).map(({ tableName }) => tableName));
  const emptyNames = (await listTableNames(database)).filter((name) => !filledNames.has(name));
  if (emptyNames.length > 0) throw new Error(`fillDatabase adds no row to: ${emptyNames.join(', ')}`);
}
