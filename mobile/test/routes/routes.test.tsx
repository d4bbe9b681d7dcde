import { screen } from '@testing-library/react-native';
import { queryClient } from '@/services/queryClient';
import { APP_FILES, DEMO, renderApp } from './renderApp';

const ROUTE_FILES = APP_FILES.filter((file) => !/(_layout|\+native-intent)\.tsx$/.test(file));
/** Routes whose content depends on the sport. They render for every demo league, the others for the first. */
const SPORT_ROUTE_PATTERN =
  /\(tabs\)\/(games|standings)|leaders|\[gameId\](?!\/videos)|\[(teamId|playerId)\](\/index)?\.tsx/;
const REFUSAL_CODES = ['unauthenticated', 'forbidden'];
const PARAM_PATTERN = /\[(\w+)\]/g;

function createUrl(file, params, valueIndex) {
  const urlPattern = `/${file}`.replace(/\/\(\w+\)/g, '').replace(/(\/index)?\.tsx$/, '') || '/';
  return urlPattern.replace(PARAM_PATTERN, (_match, name) => {
    if (!params[name])
      throw new Error(`Route parameter "${name}" has no value in createRouteParams of demoBackend.mts`);
    return params[name][valueIndex];
  });
}

function listCases(file) {
  const paramNames = [...file.matchAll(PARAM_PATTERN)].map(([, name]) => name);
  const leagues = SPORT_ROUTE_PATTERN.test(file) ? DEMO.leagues : DEMO.leagues.slice(0, 1);
  const staffCases = leagues.flatMap((league) => {
    const valueCounts = paramNames.map((name) => league.params[name]?.length ?? 1);
    const length = valueCounts.length > 0 ? Math.min(...valueCounts) : 1;
    return Array.from({ length }, (_value, valueIndex) => ({ ...league, valueIndex, role: 'staff' }));
  });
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
  test.each(listCases(file))('renders $sport data for $role', async ({ params, valueIndex, role }) => {
    await renderApp(createUrl(file, params, valueIndex), { leagueId: params.leagueId[0], session: DEMO[role] });

    expect(consoleError).not.toHaveBeenCalled();
    expect(screen.queryByText('Something went wrong')).not.toBeOnTheScreen();
    expect(screen.queryByText('Link not found') !== null).toBe(file === '+not-found.tsx');
    expect(listQueryFailures()).toEqual([]);
    expect(screen.queryAllByLabelText('Loading').length).toBe(0);
    expect(findBareStrings(screen.toJSON())).toEqual([]);
  });
});
