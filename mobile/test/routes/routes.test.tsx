import { screen, waitFor } from '@testing-library/react-native';
import { queryClient } from '@/services/queryClient';
import { getUrlPattern, isRouteFile, listUrls } from '../../../dev/routes/routeCases';
import { findScreenReaderViolations } from '../support/screenReader';
import { APP_FILES, DEMO, renderApp } from './renderApp';

const ROUTE_FILES = APP_FILES.filter(isRouteFile);
/** Routes whose content depends on the sport. They render for every demo league, the others for the first. */
const SPORT_ROUTE_PATTERN =
  /\(tabs\)\/(games|standings)|leaders|\[gameId\](?!\/videos)|\[(teamId|playerId)\](\/index)?\.tsx/;
const REFUSAL_CODES = ['unauthenticated', 'forbidden'];

function listCases(file) {
  const leagues = SPORT_ROUTE_PATTERN.test(file) ? DEMO.leagues : DEMO.leagues.slice(0, 1);
  const staffCases = leagues.flatMap((league) =>
    listUrls(getUrlPattern(file), league.params).map((url) => ({ ...league, url, role: 'staff' })),
  );
  return [{ ...staffCases[0], role: 'guest' }, ...staffCases];
}

/** Strings outside a Text element: a browser shows them, and a phone throws. */
function findBareStrings(node) {
  if (typeof node === 'string') return [node];
  if (Array.isArray(node)) return node.flatMap(findBareStrings);
  const children = node.children ?? [];
  return findBareStrings(node.type === 'Text' ? children.filter((child) => typeof child !== 'string') : children);
}

function listQueryFailures() {
  return queryClient
    .getQueryCache()
    .findAll({ predicate: ({ state }) => state.error !== null && !REFUSAL_CODES.includes(state.error.code) })
    .map(({ queryHash, state }) => `${queryHash}: ${state.error.message}`);
}

const consoleError = jest.spyOn(console, 'error');
beforeEach(() => consoleError.mockClear());

describe.each(ROUTE_FILES)('%s', (file) => {
  test.each(listCases(file))('renders $sport data for $role', async ({ params, url, role }) => {
    await renderApp(url, { leagueId: params.leagueId[0], session: DEMO[role] });

    // A screen that a link uncovers starts its requests after a delay.
    await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0), { timeout: 10_000 });
    expect(consoleError).not.toHaveBeenCalled();
    expect(screen.queryByText('Something went wrong')).not.toBeOnTheScreen();
    expect(screen.queryByText('Link not found') !== null).toBe(file === '+not-found.tsx');
    expect(listQueryFailures()).toEqual([]);
    expect(findBareStrings(screen.toJSON())).toEqual([]);
    expect(findScreenReaderViolations(screen.toJSON())).toEqual([]);
  });
});
