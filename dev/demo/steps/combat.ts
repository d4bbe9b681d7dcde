import { randomUUID } from 'node:crypto';
import { DateTime } from 'luxon';
import { bracketsApi } from '@homestand/domain/api/brackets';
import { competitorsApi } from '@homestand/domain/api/competitors';
import { eventsApi } from '@homestand/domain/api/events';
import { leaguesApi } from '@homestand/domain/api/leagues';
import { leagueSetupApi } from '@homestand/domain/api/leagueSetup';
import { resultsApi } from '@homestand/domain/api/results';
import { videosApi } from '@homestand/domain/api/videos';
import { resolveRounds } from '@homestand/domain/brackets/rounds';
import { getItemAt } from '@homestand/domain/common/collections';
import type { Competitor } from '@homestand/domain/competitors/competitor';
import type { GameEventInput } from '@homestand/domain/events/gameEvent';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import type { ResultDetails } from '@homestand/domain/results/gameResult';
import type { ResultInput } from '@homestand/domain/results/resultInput';
import { ApiClient } from '../../backend/ApiClient.ts';
import type { Demo } from '../loadDemoData.ts';
import { createPlayerNames } from '../playerNames.ts';
import { createRandom } from '../random.ts';
import { addTeamLogos } from './teams.ts';
import { SINTEL_ID } from './videos.ts';

interface CombatDefinition extends Pick<LeagueDetail, 'name' | 'sport' | 'timeZone'> {
  academyNames: string[];
  divisions: { name: string; category: 'Men' | 'Women'; competitorCount: number }[];
  venues: { name: string; note: string }[];
}

interface CombatLeague {
  league: LeagueDetail;
  /** Parallel to league.divisions. */
  competitorLists: Competitor[][];
}

const MMA_DEFINITION: CombatDefinition = {
  name: 'Northern Cage Series',
  sport: 'mma',
  timeZone: 'Europe/London',
  academyNames: [
    'Ironbridge MMA',
    'Tyne Combat Club',
    'Saltmarsh Striking & Grappling Academy',
    'Wolfram Gym',
    'Kestrel Fight Team',
  ],
  divisions: [
    { name: 'Lightweight', category: 'Men', competitorCount: 4 },
    { name: 'Strawweight', category: 'Women', competitorCount: 4 },
  ],
  venues: [{ name: 'Corn Exchange', note: 'Doors open at 18:00. Weigh-ins in the east hall.' }],
};

const JIUJITSU_DEFINITION: CombatDefinition = {
  name: 'Copa Atlântico',
  sport: 'jiujitsu',
  timeZone: 'Europe/Lisbon',
  academyNames: ['Maré Alta BJJ', 'Roda Viva', 'Farol Grappling', 'Associação Arte Suave do Tejo', 'Lobo Ibérico'],
  divisions: [
    { name: 'Blue belt light', category: 'Men', competitorCount: 11 },
    { name: 'Purple belt feather', category: 'Women', competitorCount: 5 },
    { name: 'Absolute', category: 'Men', competitorCount: 2 },
  ],
  venues: [
    { name: 'Mat 1', note: '' },
    { name: 'Mat 2', note: 'Beside the warm-up area' },
  ],
};

const MMA_ENDINGS: ResultDetails[] = [
  { winner: 'home', method: 'knockout', round: 1, elapsedSeconds: 134 },
  {
    winner: 'away',
    method: 'unanimousDecision',
    judgeCards: [
      [27, 30],
      [28, 29],
      [27, 30],
    ],
  },
  { method: 'noContest', round: 1, elapsedSeconds: 48 },
  { winner: 'away', method: 'submission', round: 2, elapsedSeconds: 161 },
  {
    winner: 'home',
    method: 'splitDecision',
    judgeCards: [
      [29, 28],
      [28, 29],
      [29, 28],
    ],
  },
  { winner: 'away', method: 'technicalKnockout', round: 3, elapsedSeconds: 72 },
  { winner: 'home', method: 'submission', round: 1, elapsedSeconds: 155 },
  {
    method: 'draw',
    judgeCards: [
      [29, 28],
      [28, 29],
      [28, 28],
    ],
  },
];

/** Per event, the [home, away] indexes within each division. */
const MMA_PAIRINGS = [
  [
    [0, 1],
    [2, 3],
  ],
  [
    [0, 3],
    [1, 2],
  ],
  [
    [1, 3],
    [0, 2],
  ],
  [
    [3, 0],
    [2, 1],
  ],
] as const;
const LIVE_EVENT_INDEX = 2;

const JIUJITSU_RESULTS: ResultInput[] = [
  {
    homeScore: 7,
    awayScore: 2,
    resultDetails: { winner: 'home', method: 'points', advantages: [1, 1], penalties: [0, 0] },
  },
  { homeScore: 8, awayScore: 0, resultDetails: { winner: 'away', method: 'submission', elapsedSeconds: 251 } },
  {
    homeScore: 2,
    awayScore: 2,
    resultDetails: { winner: 'home', method: 'advantages', advantages: [2, 0], penalties: [0, 1] },
  },
  { homeScore: 5, awayScore: 0, resultDetails: { winner: 'home', method: 'submission', elapsedSeconds: 118 } },
];

async function createCombatLeague(staff: ApiClient, definition: CombatDefinition): Promise<CombatLeague> {
  const random = createRandom(definition.name.length);
  const params = { leagueId: (await staff.call(leaguesApi.createLeague, { body: definition })).id };
  await staff.call(leagueSetupApi.saveVenues, { params, body: definition });
  const { divisions } = await staff.call(leagueSetupApi.saveDivisions, { params, body: definition });
  const competitorLists: Competitor[][] = [];
  for (const [divisionIndex, { category, competitorCount }] of definition.divisions.entries()) {
    const competitors = createPlayerNames(random, category, competitorCount).map((name, index) => ({
      name,
      academyName: definition.academyNames[(index + divisionIndex) % definition.academyNames.length],
      divisionIds: [getItemAt(divisions, divisionIndex).id],
    }));
    competitorLists.push(
      (await staff.call(competitorsApi.addCompetitors, { params, body: { competitors } })).competitors,
    );
  }
  const league = await staff.call(leaguesApi.getLeague, { params });
  await addTeamLogos({ staff, leagues: [{ league }] });
  return { league, competitorLists };
}

async function startBout(staff: ApiClient, gameId: string, plays: Omit<GameEventInput, 'id'>[]): Promise<void> {
  const events = [{ type: 'clockStart', period: 1, elapsedMs: 0 } as const, ...plays].map((event) => ({
    ...event,
    id: randomUUID(),
  }));
  await staff.call(eventsApi.addEvents, { params: { gameId }, body: { events } });
}

/** Two finished events, one in progress and one to come. */
async function addMmaLeague(staff: ApiClient): Promise<void> {
  const { league, competitorLists } = await createCombatLeague(staff, MMA_DEFINITION);
  const bodies = MMA_PAIRINGS.flatMap((pairings, eventIndex) => {
    const day = DateTime.local({ zone: league.timeZone }).plus({ weeks: 5 * (eventIndex - LIVE_EVENT_INDEX) });
    const eventStart = (eventIndex === LIVE_EVENT_INDEX ? day : day.set({ hour: 19 })).startOf('hour');
    return competitorLists.flatMap((competitors, divisionIndex) =>
      pairings.map(([homeIndex, awayIndex], pairingIndex) => ({
        divisionId: getItemAt(league.divisions, divisionIndex).id,
        homePlayerId: getItemAt(competitors, homeIndex).id,
        awayPlayerId: getItemAt(competitors, awayIndex).id,
        venueId: getItemAt(league.venues, 0).id,
        matchday: eventIndex + 1,
        startAt: eventStart
          .plus({ minutes: 20 * (divisionIndex * pairings.length + pairingIndex) })
          .toJSDate()
          .toISOString(),
      })),
    );
  });
  for (const [index, body] of bodies.entries()) {
    const { id: gameId } = await staff.call(competitorsApi.createBout, { params: { leagueId: league.id }, body });
    const resultDetails = MMA_ENDINGS[index];
    if (resultDetails)
      await staff.call(resultsApi.recordResult, {
        params: { gameId },
        body: { homeScore: 0, awayScore: 0, resultDetails },
      });
    if (resultDetails?.winner === 'home')
      await staff.call(videosApi.addVideo, { params: { gameId }, body: { url: SINTEL_ID, title: 'The whole bout' } });
    if (index === MMA_ENDINGS.length) await startBout(staff, gameId, [{ type: 'periodEnd' }]);
  }
}

/** Two divisions ended yesterday. The absolute, which some of their competitors enter too, is in progress. */
async function addJiujitsuLeague(staff: ApiClient): Promise<void> {
  const { league, competitorLists } = await createCombatLeague(staff, JIUJITSU_DEFINITION);
  for (const [divisionIndex, { id: divisionId, name }] of league.divisions.entries()) {
    const isAbsolute = divisionIndex === league.divisions.length - 1;
    const entrants = [
      ...getItemAt(competitorLists, divisionIndex),
      ...(isAbsolute ? getItemAt(competitorLists, 0).slice(0, 6) : []),
    ];
    const day = DateTime.local({ zone: league.timeZone }).minus({ days: isAbsolute ? 0 : 1 });
    const rounds = resolveRounds(entrants.length).map((round, roundIndex) => ({
      ...round,
      localStartAt: `${day.toISODate()}T${10 + roundIndex + 4 * (divisionIndex % 2)}:00`,
      venueIds: league.venues.map(({ id }) => id),
    }));
    const { id: bracketId } = await staff.call(bracketsApi.createBracket, {
      params: { leagueId: league.id },
      body: { name, divisionId, rounds, entrantIds: entrants.map(({ id }) => id), separatesTeammates: true },
    });
    const getNextGameId = async (): Promise<string> => {
      const { games } = await staff.call(bracketsApi.getBracket, { params: { leagueId: league.id, bracketId } });
      return getItemAt(
        games.filter(({ outcome }) => !outcome),
        0,
      ).id;
    };
    for (let resultIndex = 0; resultIndex < (isAbsolute ? 2 : entrants.length - 1); resultIndex++) {
      const body = getItemAt(JIUJITSU_RESULTS, resultIndex % JIUJITSU_RESULTS.length);
      await staff.call(resultsApi.recordResult, { params: { gameId: await getNextGameId() }, body });
    }
    if (isAbsolute) {
      await startBout(staff, await getNextGameId(), [
        { type: 'point', side: 'away', variant: 'takedown', elapsedMs: 24_000 },
        { type: 'advantage', side: 'home', elapsedMs: 71_000 },
        { type: 'point', side: 'away', variant: 'guardPass', elapsedMs: 118_000 },
        { type: 'clockPause', elapsedMs: 140_000 },
      ]);
    }
  }
}

export async function addCombatLeagues({ staff }: Demo): Promise<void> {
  await Promise.all([addMmaLeague(staff), addJiujitsuLeague(staff)]);
}
