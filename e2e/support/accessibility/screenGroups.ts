import path from 'node:path';
import { gamesApi } from '@homestand/domain/api/games';
import { leaguesApi } from '@homestand/domain/api/leagues';
import { standaloneTeamsApi } from '@homestand/domain/api/standaloneTeams';
import { teamsApi } from '@homestand/domain/api/teams';
import { groupByMatchday } from '@homestand/domain/games/matchdays';
import { SPORTS } from '@homestand/domain/sports/sport';
import { TWO_SEASON_LEAGUE_NAME } from '../../../dev/demo/steps/seasons.ts';
import { createRouteParams } from '../../../dev/routes/createRouteParams.ts';
import { getUrlPattern, isRouteFile, listAppFiles, listUrls } from '../../../dev/routes/routeCases.ts';
import { TEST_LOGINS } from '../../../dev/testLogins.ts';
import { getButton } from '../controls.ts';
import { expect } from '../fixtures.ts';
import { test as base } from '../screenshots.ts';
import { navigateInApp, trackRequests, waitUntilLoaded } from './navigation.ts';

const APP_DIRECTORY = path.resolve(import.meta.dirname, '../../../mobile/app');
export const URL_PATTERNS = listAppFiles(APP_DIRECTORY).filter(isRouteFile).map(getUrlPattern).sort();
const OPERATOR_URL_PATTERN = /^\/(moderation|platform-posts|my-team\/invitations)/;
export const ERROR_TITLE_PATTERN =
  /^(No access|Sign in needed|Not found|(?!Link)\w+ not found|That didn't load|Something went wrong)$/;

/** The buttons that open each sheet or dialog, pressed in order. */
const DIALOGS = [
  ['/games', 'Account'],
  ['/games', /^Matchday/],
  ['/team/[teamId]', 'Add to calendar'],
  ['/team/[teamId]', 'Edit team'],
  ['/game/[gameId]', /^Manage/],
  ['/game/[gameId]', /^Share/],
  ['/game/[gameId]/board', 'Show on a TV'],
  ['/game/[gameId]/schedule', /^Date:/],
  ['/game/[gameId]/score', /^Card|^Yellow/],
  ['/league/[leagueId]/standings', /^Share/],
  ['/team/[teamId]/roster/[playerId]', /^(Remove|Delete)/],
];

export const test = base.extend({
  routeParams: [
    async ({ demo }, provide) => provide(await createRouteParams(demo.staff, demo.getLeague('football'))),
    { scope: 'worker' },
  ],

  /** Opens the app as the login of a SCREEN_GROUPS entry, and returns the page and the entry's screens. */
  openScreenGroup: async ({ openApp, backend, demo, routeParams }, provide) => {
    await provide(async ({ login = 'staff', listScreens }) => {
      const user = login === 'guest' ? undefined : (demo[login] ?? (await backend.signIn(TEST_LOGINS[login])));
      const { leagueId = routeParams.leagueId[0], screens } = await listScreens(routeParams, demo, user);
      const page = await openApp({ leagueId, user, prepare: trackRequests });
      await page.getByRole('tablist', { name: 'Main' }).waitFor();
      return { page, screens };
    });
  },

  /** Opens each screen of a SCREEN_GROUPS entry, and calls inspectScreen(page, name) on it and on its other tabs. */
  visitScreens: async ({ openScreenGroup }, provide) => {
    await provide(async (group, inspectScreen) => {
      const { page, screens } = await openScreenGroup(group);
      for (const screen of screens) await test.step(screen.name, () => visitScreen(page, screen, inspectScreen));
    });
  },
});

async function visitScreen(page, { name, url, buttonNames = [] }, inspectScreen) {
  await navigateInApp(page, url);
  expect.soft(await page.getByRole('heading', { name: ERROR_TITLE_PATTERN }).allInnerTexts(), name).toEqual([]);
  if (buttonNames.length > 0) {
    for (const buttonName of buttonNames) await getButton(page, buttonName).first().click();
    const closeButton = getButton(page.locator('[role$="dialog"]'), /^(Close|Cancel)$/).last();
    // A sheet slides in and a dialog fades in.
    await closeButton.click({ trial: true });
    await page.waitForFunction(() => document.getAnimations().every(({ playState }) => playState !== 'running'));
    await waitUntilLoaded(page);
    await inspectScreen(page, name);
    await closeButton.click();
    return expect(closeButton).toBeHidden();
  }
  await inspectScreen(page, name);
  const tabs = page.locator('[role="tablist"]:not([aria-label="Main"])');
  for (const tabName of await tabs.getByRole('tab', { selected: false }).allTextContents()) {
    await tabs.getByRole('tab', { name: tabName, exact: true }).dispatchEvent('click');
    await waitUntilLoaded(page);
    await inspectScreen(page, `${name} ${tabName}`);
  }
}

function createScreen([urlPattern, ...buttonNames], params) {
  return { name: [urlPattern, ...buttonNames].join(' '), url: listUrls(urlPattern, params).at(-1), buttonNames };
}

/** Each entry is a URL pattern, alone or followed by button names. */
function defineGroup(entries, login) {
  return {
    login,
    listScreens: (params) => ({ screens: entries.map((entry) => createScreen([entry].flat(), params)) }),
  };
}

/** Omits each name whose URL is falsy. */
function listNamedScreens(namePrefix, urlsByName) {
  return Object.entries(urlsByName).flatMap(([name, url]) => (url ? { name: `${namePrefix} ${name}`, url } : []));
}

async function listSportScreens(sport, { staff, leagues }) {
  const demoLeague = leagues.find(({ league }) => league.sport === sport);
  const { id: leagueId } =
    demoLeague?.league ?? (await staff.call(leaguesApi.searchLeagues, { query: { sport } })).leagues[0];
  const { brackets } = await staff.call(leaguesApi.getLeague, { params: { leagueId } });
  const { games } = await staff.call(gamesApi.listLeagueGames, { params: { leagueId } });
  const findGame = (expectedStatus) => games.findLast(({ status }) => status === expectedStatus);
  const [finalGame, liveGame] = [findGame('final'), findGame('live')];
  const urlsByName = {
    games: '/games',
    standings: '/standings',
    leaders: `/league/${leagueId}/leaders`,
    bracket: brackets.length > 0 && `/league/${leagueId}/bracket`,
    player: `/player/${demoLeague?.players[0].id ?? finalGame.homePlayer.id}`,
    'final game': `/game/${finalGame.id}`,
    'live game': liveGame && `/game/${liveGame.id}`,
    result: `/game/${finalGame.id}/result`,
    console: `/game/${findGame('scheduled').id}/score`,
    'locked console': sport === 'football' && `/game/${liveGame.id}/score`,
  };
  return { leagueId, screens: listNamedScreens(sport, urlsByName) };
}

/** Routes that show only an empty state with the default route parameters. */
async function listPopulatedScreens({ leagueId: [leagueId], gameId: [playedGameId] }, { staff }) {
  const { leagues } = await staff.call(leaguesApi.searchLeagues, { query: {} });
  const { games } = await staff.call(gamesApi.listLeagueGames, { params: { leagueId } });
  const combatLeague = leagues.find(({ sport }) => sport === 'mma');
  const twoSeasonLeague = leagues.find(({ name }) => name === TWO_SEASON_LEAGUE_NAME);
  const screens = listNamedScreens('populated', {
    matchday: `/league/${leagueId}/manage/matchday?matchdayKey=${groupByMatchday(games).at(-1).key}`,
    attention: `/league/${leagueId}/manage/attention?list=postponed`,
    competitors: `/league/${combatLeague.id}/manage/competitors`,
    'past seasons': `/league/${twoSeasonLeague.id}/past-seasons`,
    events: `/game/${playedGameId}/events`,
    history: `/game/${playedGameId}/history`,
    videos: `/game/${playedGameId}/videos`,
  });
  return { screens };
}

async function listStandaloneTeamScreens(_params, _demo, teamAdmin) {
  const { teams } = await teamAdmin.call(standaloneTeamsApi.listTeams, {});
  const { leagueId } = await teamAdmin.call(teamsApi.getTeam, { params: { teamId: teams[0].id } });
  const screens = listNamedScreens('my team', {
    home: '/my-team',
    opponent: `/league/${leagueId}/opponent`,
    settings: `/league/${leagueId}/team-settings`,
  });
  return { screens };
}

function getRouteGroupName(urlPattern) {
  if (OPERATOR_URL_PATTERN.test(urlPattern)) return 'operator';
  if (urlPattern.includes('/manage')) return 'management';
  return /^\/(league|game)\//.exec(urlPattern)?.[1] ?? 'other';
}

function listUrlPatterns(groupName) {
  return URL_PATTERNS.filter((urlPattern) => getRouteGroupName(urlPattern) === groupName);
}

/** Every route under mobile/app/, each sport's screens and the main dialogs. One group uses one browser page. */
export const SCREEN_GROUPS = {
  ...Object.fromEntries(
    ['league', 'management', 'game', 'other'].map((name) => [`${name} routes`, defineGroup(listUrlPatterns(name))]),
  ),
  'operator routes': defineGroup(listUrlPatterns('operator'), 'operator'),
  'populated screens': { listScreens: listPopulatedScreens },
  'team administrator screens': { login: 'teamAdmin', listScreens: listStandaloneTeamScreens },
  'fan screens': defineGroup(['/games', '/following', '/followed-teams', '/alerts', '/chats'], 'fan'),
  'guest screens': defineGroup(['/following', '/chats', ['/games', 'Account']], 'guest'),
  dialogs: defineGroup(DIALOGS),
  ...Object.fromEntries(
    SPORTS.map((sport) => [`${sport} screens`, { listScreens: (_params, demo) => listSportScreens(sport, demo) }]),
  ),
};
