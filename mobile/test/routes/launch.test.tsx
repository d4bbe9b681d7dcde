import Ionicons from '@expo/vector-icons/Ionicons';
import NetInfo from '@react-native-community/netinfo';
import { fireEvent, screen, within } from '@testing-library/react-native';
import axios from 'axios';
import { getLinkingURL } from 'expo-linking';
import { router } from 'expo-router';
import { Appearance, AppState, StyleSheet } from 'react-native';
import { leaguesApi } from '@homestand/domain/api/leagues';
import { nativeAdapters } from '@/platform/native/nativeAdapters';
import { callApi } from '@/services/apiClient';
import { changeTheme } from '@/services/session';
import { socketClient } from '@/services/SocketClient';
import { getResumption, pauseBackgroundWork } from '@/store/backgroundWork';
import { useToken } from '@/store/session';
import { waitUntil } from '../support/waitUntil';
import { DEMO, getPathname, renderApp, waitUntilLoaded } from './renderApp';

const [{ name: leagueName, params }] = DEMO.leagues;

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await waitUntilLoaded();
}

test('after the first league is chosen, no screen is left beneath Games', async () => {
  await renderApp('/');
  await pressButton('Football');
  await pressButton(new RegExp(leagueName));

  expect(getPathname()).toBe('/games');
  expect(screen.getAllByRole('button', { name: / vs / })).not.toHaveLength(0);
  expect(router.canGoBack()).toBe(false);
});

test('Back leads to Games from a tab that was pressed on a game page', async () => {
  await renderApp('/');
  await pressButton('Football');
  await pressButton(new RegExp(leagueName));
  router.push(`/game/${params.gameId[0]}`);
  await waitUntilLoaded();
  fireEvent.press(screen.getByRole('tab', { name: /Teams/ }));
  await waitUntil(() => expect(getPathname()).toBe('/teams'));

  expect(router.canGoBack()).toBe(true);
  router.back();
  await waitUntil(() => expect(getPathname()).toBe('/games'));
  expect(router.canGoBack()).toBe(false);
});

function isTransparent(element) {
  return element !== null && (StyleSheet.flatten(element.props.style)?.opacity === 0 || isTransparent(element.parent));
}

function listVisibleTabIcons() {
  const icons = within(screen.getByLabelText('Main')).UNSAFE_getAllByType(Ionicons);
  return icons.filter((icon) => !isTransparent(icon)).map(({ props }) => props.name);
}

test('a pressed tab that is not mounted shows its filled icon and a spinner before the router moves', async () => {
  // Without a league, no tab is preloaded.
  await renderApp('/following');
  expect(listVisibleTabIcons()).toEqual(['home-outline', 'star']);
  expect(screen.queryByLabelText('Loading')).toBeNull();

  fireEvent.press(screen.getByRole('tab', { name: /Home/ }));

  expect(getPathname()).toBe('/following');
  expect(listVisibleTabIcons()).toEqual(['home', 'star-outline']);
  expect(screen.getByLabelText('Loading').props.animating).toBe(true);
  await waitUntil(() => expect(getPathname()).toBe('/welcome'));
});

test('a touch on the tab bar holds back responses for a moment', async () => {
  await renderApp('/games', { leagueId: params.leagueId[0] });
  expect(screen.getByLabelText('Main').props.onStartShouldSetResponderCapture()).toBe(false);
  expect(getResumption()).not.toBeNull();

  await callApi(leaguesApi.getLeague, { params: { leagueId: params.leagueId[0] } });
  expect(getResumption()).toBeNull();
});

test('a launch link opens its game on a first run, also when the router timed out reading it', async () => {
  const gamePath = `/game/${params.gameId[0]}`;
  getLinkingURL.mockReturnValueOnce(`https://homestand.example${gamePath}`);
  await renderApp('/');

  expect(getPathname()).toBe(gamePath);
  expect(router.canGoBack()).toBe(true);
});

test('a token that the keychain kept through a reinstall is deleted', async () => {
  await nativeAdapters.tokenStorage.writeToken('token of an earlier installation');
  await renderApp('/');

  expect(useToken.getState().token).toBeNull();
  expect(await nativeAdapters.tokenStorage.readToken()).toBeNull();
});

test("the reachability probe asks the app's own server, and refuses a Wi-Fi sign-in page", async () => {
  await renderApp('/');
  const [{ reachabilityUrl, reachabilityTest }] = NetInfo.configure.mock.lastCall;

  expect(new URL(reachabilityUrl).origin).toBe(DEMO.apiUrl);
  expect(await reachabilityTest(await axios.head(reachabilityUrl))).toBe(true);
  expect(await reachabilityTest({ status: 200 })).toBe(false);
});

test('returning from the background replaces the socket', async () => {
  AppState.addEventListener.mockClear();
  await renderApp('/');
  const reconnect = jest.spyOn(socketClient, 'reconnect');
  for (const [, listener] of AppState.addEventListener.mock.calls) listener('active');

  expect(reconnect).toHaveBeenCalledTimes(1);
});

test('going to the background ends a pause', async () => {
  AppState.addEventListener.mockClear();
  await renderApp('/');
  pauseBackgroundWork();
  for (const [, listener] of AppState.addEventListener.mock.calls) listener('background');

  expect(getResumption()).toBeNull();
  for (const [, listener] of AppState.addEventListener.mock.calls) listener('active');
});

test("the system's own views follow the chosen theme", async () => {
  await renderApp('/');
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  for (const theme of ['dark', 'system']) {
    changeTheme(theme);
    await waitUntilLoaded();
  }

  expect(setColorScheme.mock.calls).toEqual([['dark'], ['unspecified']]);
});
