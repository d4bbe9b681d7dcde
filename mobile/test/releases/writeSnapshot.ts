import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { gamesApi } from '@homestand/domain/api/games';
import { leaguesApi } from '@homestand/domain/api/leagues';
import { standingsApi } from '@homestand/domain/api/standings';
import { teamsApi } from '@homestand/domain/api/teams';
import { usersApi } from '@homestand/domain/api/users';
import { createEvent } from '@homestand/domain/events/eventDraft';
import { callApi, setApiUrl } from '@/services/apiClient';
import { getQueryKey, queryClient } from '@/services/queryClient';
import { queryStorage } from '@/services/queryStorage';
import { eventQueue } from '@/services/scoring/appQueue';
import { PERSISTED_STORES } from '@/services/startServices';
import { addUnsentMessage, saveDraft } from '@/store/chatOutbox';
import { useDismissals } from '@/store/dismissals';
import { changeFollows } from '@/store/follows';
import { useNotificationPermission } from '@/store/notificationPermission';
import { addPaymentMarks } from '@/store/paymentMarks';
import { usePendingPick } from '@/store/pendingPick';
import { savePendingSignIn } from '@/store/pendingSignIn';
import { usePreferences } from '@/store/preferences';
import { addUnsentRsvp } from '@/store/rsvpOutbox';
import { markStorySeen } from '@/store/seenStories';
import { useServerTime } from '@/store/serverTime';
import { useSession, useToken } from '@/store/session';
import { waitUntil } from '../support/waitUntil';

// "npm run fixtures:write" runs this file against the server whose database it then dumps.
const { snapshotPath, apiUrl, token, ids } = JSON.parse(process.env.SNAPSHOT_OPTIONS);
const { leagueId, teamId, gameId, playerId, channelId, postId, storyId } = ids;

async function queueUnsentGoal(user) {
  const recordId = { userId: user.id, gameId };
  useSession.setState({ user });
  await eventQueue.load();
  await eventQueue.refreshLog(recordId);
  // The queue sends nothing while its user is signed out.
  useSession.setState({ user: null });
  const { context } = eventQueue.records.findRecord(recordId).log;
  const event = createEvent({ type: 'goal', side: 'home', playerId }, context, randomUUID(), Date.now());
  await eventQueue.addItem(recordId, { kind: 'event', id: event.id, event });
}

test('writes the storage of a phone that has used every store', async () => {
  setApiUrl(apiUrl);
  useToken.setState({ token });
  const user = await callApi(usersApi.getCurrentUser, {});
  const team = await callApi(teamsApi.getTeam, { params: { teamId } });
  await queueUnsentGoal(user);

  const stopStoringQueries = await queryStorage.start();
  const endpoints = [leaguesApi.getLeague, gamesApi.listLeagueGames, standingsApi.getStandings];
  for (const endpoint of endpoints) {
    const input = { params: { leagueId } };
    queryClient.setQueryData(getQueryKey(endpoint, input), await callApi(endpoint, input));
  }
  stopStoringQueries();

  const now = new Date().toISOString();
  const sender = { id: user.id, username: user.username };
  useSession.setState({ user, cacheOwnerId: user.id });
  usePreferences.setState({ theme: 'dark', leagueId });
  usePendingPick.setState({ origin: { pathname: `/game/${gameId}/sheet`, params: { gameId }, kind: 'photo' } });
  useServerTime.setState({ offsetMs: 1_500 });
  useDismissals.setState({ pendingPostIds: [postId] });
  useNotificationPermission.setState({ hasAsked: true, isGranted: true });
  savePendingSignIn(user.email, { expiresInSeconds: 600 });
  changeFollows({ type: 'follow', team });
  addUnsentMessage({ id: randomUUID(), channelId, sender, text: 'On my way', sentAt: now });
  saveDraft(channelId, 'Who has the');
  addUnsentRsvp({ leagueId, gameId, playerId, answer: 'yes', isOwn: true, dateLabel: 'Thu 14 Jan, 19:00' });
  addPaymentMarks([{ chargeId: randomUUID(), playerId, paid: true }]);
  markStorySeen({ id: storyId, expiresAt: now });

  const expectedKeys = [
    ...PERSISTED_STORES.map((store) => store.persist.getOptions().name),
    ...queryClient
      .getQueryCache()
      .getAll()
      .map(({ queryHash }) => `query:${queryHash}`),
  ];
  await waitUntil(async () => expect(await AsyncStorage.getAllKeys()).toEqual(expect.arrayContaining(expectedKeys)));
  const entries = await AsyncStorage.multiGet((await AsyncStorage.getAllKeys()).sort());
  await writeFile(snapshotPath, `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`);
});
