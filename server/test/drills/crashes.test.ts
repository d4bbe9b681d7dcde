import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { chatApi } from '@homestand/domain/api/chat';
import { eventsApi } from '@homestand/domain/api/events';
import { gamesApi } from '@homestand/domain/api/games';
import { teamsApi } from '@homestand/domain/api/teams';
import { applyNewerPage, mergeMessages, MESSAGE_PAGE_SIZE } from '@homestand/domain/chat/history';
import { uploadSheet, waitForSheet } from '../../../dev/sheets/uploadSheet.ts';
import { SocketClient } from '../../../mobile/services/SocketClient.ts';
import { getSheet } from '../../src/sheets/queries.ts';
import { createDirectChat } from '../support/chat.ts';
import {
  createTestDeployment,
  startTestProxy,
  terminateServerConnections,
  waitForJobs,
  waitUntil,
} from '../support/faults.ts';
import { createTestLeague } from '../support/leagues.ts';
import { redirectClient } from '../support/production.ts';
import { createScoringPhone } from '../support/scoringPhone.ts';
import { BASKETBALL_ENTRIES, BASKETBALL_RESULT, confirmSheet, createSheetPhoto } from '../support/sheets.ts';

const KILL_COUNT = 20;
const WRITES_PER_ROUND = 3;

vi.stubGlobal('WebSocket', WebSocket);

/** Sends writes in order, and repeats one only while it has no acknowledgement. */
function createOutbox(sendWrite) {
  const outbox = { ids: [], acknowledgedCount: 0, errorStatuses: new Set(), lastFlush: Promise.resolve() };
  async function sendPendingWrites() {
    for (const id of outbox.ids.slice(outbox.acknowledgedCount)) {
      await sendWrite(id);
      outbox.acknowledgedCount++;
    }
  }
  outbox.flush = () =>
    (outbox.lastFlush = outbox.lastFlush
      .then(sendPendingWrites)
      .catch(({ status }) => outbox.errorStatuses.add(status)));
  return outbox;
}

/** Follows a league and a chat on the app's socket client. It requests only what changed since its cursors. */
function startViewer(client, { leagueId, channelId }) {
  const viewer = { gamesById: {}, gamesCursor: undefined, history: undefined };
  async function handleMessage({ type, game, message }) {
    if (game) viewer.gamesById[game.id] = game;
    else if (message?.channelId) viewer.history &&= mergeMessages(viewer.history, [message]);
    else if (type === 'subscribed') {
      const gamesInput = { params: { leagueId }, query: { since: viewer.gamesCursor } };
      const { games, updatedAt } = await client.call(gamesApi.listLeagueGames, gamesInput);
      for (const changedGame of games) viewer.gamesById[changedGame.id] = changedGame;
      viewer.gamesCursor = updatedAt;
      const chatInput = { params: { channelId }, query: { since: viewer.history?.updatedAt } };
      viewer.history = applyNewerPage(viewer.history, await client.call(chatApi.listMessages, chatInput));
    }
  }

  const socketClient = new SocketClient();
  let lastTask = Promise.resolve();
  socketClient.addListener((message) => (lastTask = lastTask.then(() => handleMessage(message)).catch(vi.fn())));
  socketClient.subscribe(`league:${leagueId}`);
  socketClient.subscribe(`channel:${channelId}`);
  const options = { apiUrl: client.baseUrl, getToken: () => client.token, onOpen: vi.fn(), onTokenRejected: vi.fn() };
  onTestFinished(socketClient.start(options));
  return viewer;
}

async function expectReadingInProgress(database, game) {
  expect(await getSheet(database, game.id)).toMatchObject({
    status: expect.toBeOneOf(['reading', 'scoring']),
    parsedResult: null,
  });
}

test(`after ${KILL_COUNT} kills and lost database connections, every acknowledged write exists once`, async () => {
  const { database, startServer } = await createTestDeployment();
  let server = await startServer();
  // Clients keep one address while the process behind it is replaced.
  const proxy = await startTestProxy(server.url);
  const testLeague = await createTestLeague(server, { sport: 'basketball' });
  const { channelId, ...chat } = await createDirectChat(server);
  const [staff, sender, recipient] = [testLeague.staff, chat.sender, chat.recipient].map((client) =>
    redirectClient(client, proxy),
  );
  const liveGame = await testLeague.addGame('Alpha', 'Bravo');
  const sheets = [];
  while (sheets.length < KILL_COUNT) {
    const game = await testLeague.addGame('Charlie', 'Delta');
    sheets.push({ game, photo: await createSheetPhoto(staff, game, BASKETBALL_ENTRIES) });
  }

  const params = { ...testLeague.params, channelId, gameId: liveGame.id, teamId: testLeague.teams.Delta.id };
  const viewer = startViewer(recipient, params);
  const phone = await createScoringPhone(staff, liveGame);
  const messages = createOutbox((id) => sender.call(chatApi.sendMessage, { params, body: { id, text: 'Basket!' } }));
  const players = createOutbox((id) => staff.call(teamsApi.createPlayer, { params, body: { name: id } }, id));
  const flushClients = () => Promise.all([phone.queue.flush(), messages.flush(), players.flush()]);
  const eventIds = [];

  for (const [roundIndex, { game, photo }] of sheets.entries()) {
    await uploadSheet(staff, game.id, photo);
    await waitUntil(() => expectReadingInProgress(database, game));
    for (let writeIndex = 0; writeIndex < WRITES_PER_ROUND; writeIndex++) {
      eventIds.push(await phone.addEvent({ type: 'point', side: 'home', value: 2 }));
      for (const outbox of [messages, players]) outbox.ids.push(randomUUID());
    }
    const flushed = flushClients();
    // Each round trip lets the writes advance, so the fault meets them at a different statement in each round.
    for (let requestIndex = 0; requestIndex < roundIndex; requestIndex++) await fetch(`${server.url}/health`);
    if (roundIndex % 3 === 2) await Promise.all([terminateServerConnections(database), flushed]);
    const exitCode = server.sendSignal('SIGKILL');
    proxy.setOffline(true);
    expect(await exitCode, 'the server exited before it was killed').toBeNull();
    await expectReadingInProgress(database, game);
    await flushed;

    server = await startServer();
    proxy.setTarget(server.url);
    proxy.setOffline(false);
  }
  await flushClients();
  await phone.finishGame();
  await phone.queue.flush();

  const { events } = await staff.call(eventsApi.getGameLog, { params });
  expect(events.map(({ id }) => id)).toEqual(eventIds);
  const storedMessages = await database.queryRows(sql`SELECT id FROM messages ORDER BY sent_at`);
  expect(storedMessages.map(({ id }) => id)).toEqual(messages.ids);
  const roster = await staff.call(teamsApi.listPlayers, { params });
  expect(roster.players.map(({ name }) => name).sort()).toEqual(players.ids.toSorted());
  for (const { errorStatuses } of [messages, players]) {
    // A request without any response has no status.
    expect([...errorStatuses].filter((status) => status !== 503)).toEqual([undefined]);
  }

  await waitUntil(() => {
    expect(viewer.gamesById[liveGame.id]).toMatchObject({ status: 'final', homeScore: 2 * eventIds.length });
    const newestIds = viewer.history.messages.slice(0, MESSAGE_PAGE_SIZE).map(({ id }) => id);
    expect(newestIds.reverse()).toEqual(messages.ids.slice(-MESSAGE_PAGE_SIZE));
  });

  await waitForJobs(database);
  for (const { game } of sheets) {
    expect(await waitForSheet(staff, game.id)).toMatchObject({ status: 'scoring', parsedResult: BASKETBALL_RESULT });
    await confirmSheet(staff, game, BASKETBALL_RESULT);
  }
  await waitForJobs(database);
  expect(await database.execute(sql`SELECT FROM audit_entries`)).toBe(sheets.length + 1);
});
