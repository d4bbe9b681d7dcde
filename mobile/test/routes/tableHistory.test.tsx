import { fireEvent, screen } from '@testing-library/react-native';
import { leaguesApi } from '@homestand/domain/api/leagues';
import { callApi } from '@/services/apiClient';
import { DEMO, renderApp, waitUntilLoaded } from './renderApp';

test.each([
  ['Season review', 'past-seasons', 'Open Division · Season 1'],
  ['Season so far', 'standings', 'Open Division'],
])('"%s" labels the table history of /league/:leagueId/%s', async (label, pathSegment, tableTitle) => {
  await renderApp('/', { session: DEMO.staff });
  const { leagues } = await callApi(leaguesApi.searchLeagues, { query: { query: 'Wharfside Five-a-Side' } });
  await renderApp(`/league/${leagues[0].id}/${pathSegment}`);

  fireEvent.press(screen.getByRole('button', { name: label }));
  await waitUntilLoaded();
  expect(screen.getByRole('heading', { name: label })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: tableTitle })).toBeOnTheScreen();
});
