import { screen } from '@testing-library/react-native';
import { queryClient } from '@/services/queryClient';
import { APP_FILES, DEMO, renderApp } from './renderApp';

const ROUTE_FILES = APP_FILES.filter((file) => !/(_layout|\+native-intent)\.tsx$/.test(file));
/** Routes whose content depends on the sport. They render for every demo league, the others for the first. */
const SPORT_ROUTE_PATTERN = /\(tabs\)\/(games|standings)|\[gameId\]|\[(teamId|playerId)\](\/index)?\.tsx/;
const REFUSAL_CODES = ['unauthenticated', 'forbidden'];

function expandParams(url, params) {
  const [placeholder, name] = /\[(\w+)\]/.exec(url) ?? [];
  if (!name) return [url];
  if (!params[name]) throw new Error(`Route parameter "${name}" has no value in getRouteParams of demoBackend.mts`);
  return params[name].filter(Boolean).flatMap((value) => expandParams(url.replace(placeholder, value), params));
}

function listCases(file) {
  const urlPattern = `/${file}`.replace(/\/\(\w+\)/g, '').replace(/(\/index)?\.tsx$/, '') || '/';
  const leagues = SPORT_ROUTE_PATTERN.test(file) ? DEMO.leagues : DEMO.leagues.slice(0, 1);
  const staffCases = leagues.flatMap(({ sport, params }) =>
    expandParams(urlPattern, params).map((url) => ({ url, sport, leagueId: params.leagueId[0], role: 'staff' })),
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
  test.each(listCases(file))('renders $sport data for $role', async ({ url, leagueId, role }) => {
    await renderApp(url, { leagueId, session: DEMO[role] });

    expect(consoleError).not.toHaveBeenCalled();
    expect(screen.queryByText('Something went wrong')).not.toBeOnTheScreen();
    expect(screen.queryByText('Link not found') !== null).toBe(file === '+not-found.tsx');
    expect(listQueryFailures()).toEqual([]);
    expect(screen.queryAllByLabelText('Loading').length).toBe(0);
    expect(findBareStrings(screen.toJSON())).toEqual([]);
  });
});
