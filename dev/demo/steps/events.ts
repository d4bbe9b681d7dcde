import { randomUUID } from 'node:crypto';
import { eventsApi } from '@homestand/domain/api/events';
import { scheduleApi } from '@homestand/domain/api/schedule';
import { MINUTE_MS } from '@homestand/domain/common/durations';
import type { Game } from '@homestand/domain/games/game';
import type { Sport } from '@homestand/domain/sports/sport';
import type { ApiClient } from '../../backend/ApiClient.ts';
import { NEXT_MATCHDAY } from '../createDemoLeague.ts';
import {
  generateBasketballEvents,
  generateFootballEvents,
  generateVolleyballEvents,
  type EventGenerator,
  type TimedEvent,
} from '../generateEvents.ts';
import type { Demo } from '../loadDemoData.ts';

interface ScoredLeague {
  sport: Sport;
  generateEvents: EventGenerator;
  playsLastMatchday: boolean;
  /** How long ago each game in play began. */
  liveGameMinutes: number[];
}

const SCORED_LEAGUES: ScoredLeague[] = [
  { sport: 'football', generateEvents: generateFootballEvents, playsLastMatchday: true, liveGameMinutes: [80, 25] },
  { sport: 'basketball', generateEvents: generateBasketballEvents, playsLastMatchday: true, liveGameMinutes: [29] },
  { sport: 'volleyball', generateEvents: generateVolleyballEvents, playsLastMatchday: false, liveGameMinutes: [60] },
];

const START_TIME_STEP_MS = 5 * MINUTE_MS;

export function isLastMatchdayScoredLive(sport: Sport): boolean {
  return SCORED_LEAGUES.some((league) => league.sport === sport && league.playsLastMatchday);
}

async function sendEvents(staff: ApiClient, gameId: string, startMs: number, timedEvents: TimedEvent[]): Promise<void> {
  const gameAgeMs = Date.now() - startMs;
  const events = timedEvents.map(({ offsetMs, ...event }) => ({
    ...event,
    id: randomUUID(),
    ageMs: gameAgeMs - offsetMs,
  }));
  const { eventResults } = await staff.call(eventsApi.addEvents, { params: { gameId }, body: { events } });
  const failure = eventResults.find(({ status }) => status !== 'applied');
  if (failure) throw new Error(`Demo event of game ${gameId} was ${failure.status}: ${failure.reason}`);
}

async function scoreLeague({ staff, getLeague }: Demo, scoredLeague: ScoredLeague): Promise<void> {
  const { league, games, players, random } = getLeague(scoredLeague.sport);
  const listGames = (matchday: number): Game[] => games.filter((game) => game.matchday === matchday);
  const generateGameEvents = ({ homeTeamId, awayTeamId }: Game): TimedEvent[] =>
    scoredLeague.generateEvents(
      {
        home: players.filter(({ teamId }) => teamId === homeTeamId),
        away: players.filter(({ teamId }) => teamId === awayTeamId),
      },
      random,
    );

  for (const game of scoredLeague.playsLastMatchday ? listGames(NEXT_MATCHDAY - 1) : []) {
    await sendEvents(staff, game.id, Date.parse(game.startAt ?? ''), generateGameEvents(game));
    await staff.call(eventsApi.finishGame, { params: { gameId: game.id }, body: {} });
  }
  for (const [index, game] of listGames(NEXT_MATCHDAY).entries()) {
    const minutes = scoredLeague.liveGameMinutes[index];
    if (minutes === undefined) break;
    const startMs = Math.floor((Date.now() - minutes * MINUTE_MS) / START_TIME_STEP_MS) * START_TIME_STEP_MS;
    await staff.call(scheduleApi.updateGame, {
      params: { gameId: game.id },
      body: { startAt: new Date(startMs).toISOString(), venueId: league.venues[index]?.id },
    });
    const playedEvents = generateGameEvents(game).filter(({ offsetMs }) => offsetMs <= minutes * MINUTE_MS);
    await sendEvents(staff, game.id, startMs, playedEvents);
  }
}

/** Plays the last matchday through the event log, and starts some games of the next. */
export async function addEvents(demo: Demo): Promise<void> {
  await Promise.all(SCORED_LEAGUES.map((scoredLeague) => scoreLeague(demo, scoredLeague)));
}
