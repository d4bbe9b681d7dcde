import { gamesApi } from '@homestand/domain/api/games';
import { leaguesApi } from '@homestand/domain/api/leagues';
import { standaloneTeamsApi } from '@homestand/domain/api/standaloneTeams';
import { teamsApi } from '@homestand/domain/api/teams';
import { NEXT_MATCHDAY } from '../../../dev/demo/createDemoLeague.ts';
import { CAPTAIN_TEAM_NAME } from '../../../dev/demo/steps/teams.ts';
import { listUrls } from '../../../dev/routes/routeCases.ts';
import { SCREEN_GROUPS, URL_PATTERNS } from '../accessibility/screenGroups.ts';

/** The routes that match routePattern, with the route parameters that getParams(params, demo, user) overrides. */
function defineGroup(login, routePattern, getParams = () => ({})) {
  async function listScreens(defaultParams, demo, user) {
    const params = { ...defaultParams, ...(await getParams(defaultParams, demo, user)) };
    const urlPatterns = URL_PATTERNS.filter((urlPattern) => routePattern.test(urlPattern));
    return { screens: urlPatterns.flatMap((name) => listUrls(name, params).map((url) => ({ name, url }))) };
  }
  return { login, listScreens };
}

function getCaptainParams(_params, demo) {
  const { league, games, players } = demo.getLeague('football');
  const { id: teamId } = league.teams.find(({ name }) => name === CAPTAIN_TEAM_NAME);
  return {
    teamId: [teamId],
    playerId: [players.find((player) => player.teamId === teamId).id],
    gameId: [games.findLast(({ homeTeamId }) => homeTeamId === teamId).id],
  };
}

async function getCombatParams(_params, { staff }) {
  const { leagues } = await staff.call(leaguesApi.searchLeagues, { query: { sport: 'mma' } });
  return { leagueId: [leagues[0].id] };
}

async function getStandaloneTeamParams(_params, _demo, teamAdmin) {
  const [{ id: teamId }] = (await teamAdmin.call(standaloneTeamsApi.listTeams, {})).teams;
  const { leagueId } = await teamAdmin.call(teamsApi.getTeam, { params: { teamId } });
  const { games } = await teamAdmin.call(gamesApi.listLeagueGames, { params: { leagueId } });
  return { teamId: [teamId], gameId: [games[0].id, games.at(-1).id] };
}

const getPlayedGameParams = ({ gameId }) => ({ gameId: gameId.slice(0, 1) });
const getPickupGameParams = ({ pickupGameId }) => ({ gameId: pickupGameId });
const getBracketParams = (_params, demo) => ({ leagueId: [demo.getLeague('volleyball').league.id] });
const getSheetParams = (_params, demo) => ({
  gameId: [demo.getLeague('basketball').games.find(({ matchday }) => matchday === NEXT_MATCHDAY - 1).id],
});

/** Their controls are the same in every team sport, and the route groups cover them in football. */
const SHARED_SCREEN_PATTERN = /^(?!mma|jiu)\S+ (games|standings|leaders)$/;

function omitSharedScreens(group) {
  async function listScreens(...listArguments) {
    const { leagueId, screens } = await group.listScreens(...listArguments);
    return { leagueId, screens: screens.filter(({ name }) => !SHARED_SCREEN_PATTERN.test(name)) };
  }
  return { ...group, listScreens };
}

// The crawl opens dialogs itself, and visits every route as a fan and as a guest.
const SUPERSEDED_GROUP_NAMES = ['dialogs', 'fan screens', 'guest screens'];

/** The longest groups come first, so that the workers finish together. */
export const CRAWL_GROUPS = {
  'fan routes': defineGroup('fan', /./, getPlayedGameParams),
  'guest routes': defineGroup('guest', /./, getPlayedGameParams),
  ...Object.fromEntries(
    Object.entries(SCREEN_GROUPS)
      .filter(([name]) => !SUPERSEDED_GROUP_NAMES.includes(name))
      .map(([name, group]) => [name, omitSharedScreens(group)]),
  ),
  'played game routes': defineGroup('staff', /^\/game\//, getPlayedGameParams),
  'score sheet review': defineGroup('staff', /\/sheet$/, getSheetParams),
  'bracket management': defineGroup('staff', /\/manage\/brackets$/, getBracketParams),
  'combat management': defineGroup('staff', /\/manage(\/(add-\w+|schedule|bracket|setup))?$/, getCombatParams),
  'pickup game routes': defineGroup('organiser', /^\/game\/\[gameId](\/(result|schedule))?$/, getPickupGameParams),
  'standalone team routes': defineGroup('teamAdmin', /^\/(game|team)\/\[\w+]$/, getStandaloneTeamParams),
  'captain routes': defineGroup('captain', /^\/(games$|game\/|team\/)(?!.*gameVideoId)/, getCaptainParams),
};
