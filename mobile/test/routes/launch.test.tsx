import { fireEvent, screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { router } from 'expo-router';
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

test('a launch link opens its game on a first run, also when the router timed out reading it', async () => {
  const gamePath = `/game/${params.gameId[0]}`;
  getLinkingURL.mockReturnValueOnce(`https://homestand.example${gamePath}`);
  await renderApp('/');

  expect(getPathname()).toBe(gamePath);
  expect(router.canGoBack()).toBe(true);
});
