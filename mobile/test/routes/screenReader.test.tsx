import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { eventsApi } from '@homestand/domain/api/events';
import { gamesApi } from '@homestand/domain/api/games';
import { leaguesApi } from '@homestand/domain/api/leagues';
import { callApi } from '@/services/apiClient';
import { showToast } from '@/services/toasts';
import { createUuid } from '@/services/uuid';
import { closeAccountSheet } from '@/store/accountSheet';
import { listSpokenLabels } from '../support/screenReader';
import { waitUntil } from '../support/waitUntil';
import { DEMO, renderApp } from './renderApp';

const BARE_NUMBER_PATTERN = /^[−+]?[\d.,]+$/;

const getParams = (expectedSport) => DEMO.leagues.find(({ sport }) => sport === expectedSport).params;
const readScreen = () => listSpokenLabels(screen.toJSON());

function renderSport(sport, getUrl) {
  const params = Object.fromEntries(Object.entries(getParams(sport)).map(([name, [value]]) => [name, value]));
  return renderApp(getUrl(params), { leagueId: params.leagueId, session: DEMO.staff });
}

async function expectSentences(expectedPattern) {
  await waitUntil(() => expect(readScreen()).toContainEqual(expect.stringMatching(expectedPattern)));
  expect(readScreen().filter((label) => BARE_NUMBER_PATTERN.test(label))).toEqual([]);
}

function expectAnnouncement(expectedPattern) {
  const { announceForAccessibility } = AccessibilityInfo;
  return waitUntil(() => expect(announceForAccessibility).toHaveBeenCalledWith(expect.stringMatching(expectedPattern)));
}

beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

test.each([
  ['a game card', 'football', () => '/games', /^\D+ \d+–\d+ \D+, Live, (1st|2nd) half, /],
  ['standings', 'football', () => '/standings', /^1st, .+, points \d+, played \d+, wins \d+, .*, form (win|draw|loss)/],
  ['averages', 'bowling', () => '/standings', /^\D+, Average \d+, High game \d+/],
  ['a line score', 'baseball', ({ gameId }) => `/game/${gameId}`, /^\D+, Inning 1: \d+, .*, Runs \d+, Hits \d+/],
  ['a box score', 'baseball', ({ gameId }) => `/game/${gameId}`, /^\D+, At-bats \d+, Runs \d+/],
  ['leaders', 'football', ({ leagueId }) => `/league/${leagueId}/leaders`, /^1st, .+, Goals \d+, \d+ played$/],
])('%s reads as sentences and has no bare number', async (_name, sport, getUrl, expectedPattern) => {
  await renderSport(sport, getUrl);
  await expectSentences(expectedPattern);
});

test('the medal table reads as sentences', async () => {
  await renderApp('/');
  const [{ id: leagueId }] = (await callApi(leaguesApi.searchLeagues, { query: { sport: 'jiujitsu' } })).leagues;
  screen.unmount();
  await renderApp('/standings', { leagueId });
  fireEvent.press(screen.getByRole('radio', { name: 'Medal table' }));
  await expectSentences(/^1st, .+, gold \d+, silver \d+, bronze \d+/);
});

test('a bracket reads one sentence per series', async () => {
  await renderSport('volleyball', ({ leagueId }) => `/league/${leagueId}/bracket`);
  // A round renders its cards once it has a height.
  for (const view of screen.UNSAFE_root.findAll(({ type, props }) => type === 'View' && props.onLayout))
    view.props.onLayout({ persist: () => undefined, nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 600 } } });
  await expectSentences(/^Halbfinale: .+ \(seed \d\).+ \(seed \d\).*, Match 2 of 3$/);
});

test('an open sheet hides the screen and the tab bar, and announces its field errors', async () => {
  await renderApp('/games', { leagueId: getParams('football').leagueId[0] });
  const coveredLabels = ['Next matchday', 'Standings'];
  const listCoveredLabels = () => readScreen().filter((label) => coveredLabels.includes(label));
  expect(listCoveredLabels()).toEqual(coveredLabels);

  fireEvent.press(screen.getByRole('button', { name: 'Account' }));
  await waitUntil(() => expect(listCoveredLabels()).toEqual([]));
  fireEvent.press(screen.getByRole('button', { name: 'Email me a code' }));
  await expectAnnouncement(/^Email: \w+/);

  closeAccountSheet();
  await waitUntil(() => expect(listCoveredLabels()).toEqual(coveredLabels));
});

test("a toast and a change of the open game's score are announced", async () => {
  await renderSport('basketball', () => '/');
  const { games } = await callApi(gamesApi.listLeagueGames, {
    params: { leagueId: getParams('basketball').leagueId[0] },
  });
  // Both platforms' tests can run at once on one backend.
  const { id: gameId } = games.at(Platform.OS === 'ios' ? -2 : -3);
  screen.unmount();
  await renderSport('basketball', () => `/game/${gameId}`);
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();

  const events = [{ id: createUuid(), type: 'point', side: 'home', value: 3 }];
  await callApi(eventsApi.addEvents, { params: { gameId }, body: { events } });
  await expectAnnouncement(/ \d+–\d+ /);
  showToast('Saved');
  await expectAnnouncement(/Saved/);
});

test.each([
  [true, 'Play'],
  [false, 'Pause'],
])('with isScreenReaderEnabled %s, stories open with a %s button', async (isEnabled, expectedLabel) => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(isEnabled);
  await renderSport('football', ({ leagueId }) => `/league/${leagueId}/stories`);
  await waitUntil(() => expect(readScreen()).toContain(expectedLabel));
});
