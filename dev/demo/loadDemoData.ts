import type { Sport } from '@homestand/domain/sports/sport';
import type { ApiClient } from '../backend/ApiClient.ts';
import type { Backend } from '../backend/startBackend.ts';
import { TEST_LOGINS } from '../testLogins.ts';
import { createDemoLeague, type DemoLeague } from './createDemoLeague.ts';
import { LEAGUE_DEFINITIONS } from './leagueDefinitions.ts';
import { createRandom } from './random.ts';
import { addBrackets } from './steps/brackets.ts';
import { addCombatLeagues } from './steps/combat.ts';
import { addPaymentDue, addPosts, addSponsors } from './steps/content.ts';
import { addChats } from './steps/chats.ts';
import { addEvents } from './steps/events.ts';
import { addFollows } from './steps/follows.ts';
import { addManualStatistics } from './steps/manualStatistics.ts';
import { addPickupGroup } from './steps/pickup.ts';
import { addProfiles } from './steps/profiles.ts';
import { addResults } from './steps/results.ts';
import { addSanctions } from './steps/sanctions.ts';
import { addTwoSeasonLeague } from './steps/seasons.ts';
import { addStandaloneTeam } from './steps/standaloneTeam.ts';
import { addStories } from './steps/stories.ts';
import { addScoreSheet } from './steps/sheets.ts';
import { addTableSettings } from './steps/tableSettings.ts';
import { addTeamLogos, addTeamMembers } from './steps/teams.ts';
import { addVideos } from './steps/videos.ts';

export interface Demo {
  backend: Backend;
  staff: ApiClient;
  fan: ApiClient;
  leagues: DemoLeague[];
  getLeague: (sport: Sport) => DemoLeague;
}

/** One step per feature, run in order after the leagues and their schedules exist. */
const DEMO_STEPS: ((demo: Demo) => Promise<void>)[] = [
  addProfiles,
  addResults,
  addTableSettings,
  addEvents,
  addScoreSheet,
  addSanctions,
  addTeamLogos,
  addTeamMembers,
  addChats,
  addFollows,
  addManualStatistics,
  addVideos,
  addPosts,
  addSponsors,
  addStories,
  addPaymentDue,
  addTwoSeasonLeague,
  addBrackets,
  addPickupGroup,
  addStandaloneTeam,
  addCombatLeagues,
];

/** Fills an empty database through the public API, with dates relative to today. */
export async function loadDemoData(backend: Backend): Promise<Demo> {
  const [staff, fan] = await Promise.all([backend.signIn(TEST_LOGINS.staff), backend.signIn(TEST_LOGINS.fan)]);
  const leagues = await Promise.all(
    LEAGUE_DEFINITIONS.map((definition, index) => createDemoLeague(staff, definition, createRandom(index + 1))),
  );

  function getLeague(sport: Sport): DemoLeague {
    const demoLeague = leagues.find(({ league }) => league.sport === sport);
    if (!demoLeague) throw new Error(`No demo league has sport "${sport}"`);
    return demoLeague;
  }

  const demo = { backend, staff, fan, leagues, getLeague };
  for (const runStep of DEMO_STEPS) await runStep(demo);
  return demo;
}
