import { EMPTY_RESULT } from '../src/results/gameResult.ts';
import { getSportRules } from '../src/sports/registry.ts';
import { createTeamSummary } from './createGame.ts';

/** `game` is [homeId, awayId, homeScore, awayScore, fields]. It is scheduled when it has no score. */
function createSeasonGame({ sport, settings }, [homeId, awayId, homeScore, awayScore, fields = {}], index) {
  const { results } = getSportRules(sport);
  const { status = homeScore === undefined ? 'scheduled' : 'final', matchday = index + 1 } = fields;
  const result = fields.forfeitedBy
    ? results.createForfeitResult(fields.forfeitedBy, settings)
    : { ...EMPTY_RESULT, homeScore: homeScore ?? 0, awayScore: awayScore ?? 0 };
  return {
    id: `game-${index}`,
    sport,
    homeId,
    awayId,
    status,
    outcome: status === 'final' ? results.getOutcome(result) : null,
    startAt: new Date(Date.UTC(2027, 0, matchday ?? index + 1, 12)).toISOString(),
    utcOffsetMinutes: 0,
    matchday,
    roundName: null,
    ...result,
    ...fields,
  };
}

/** A division of one team per letter of teamIds. By default each game is its own matchday, from 1 January 2027. */
export function createDivisionSeason(teamIds, games, { sport = 'football', settings, standingsRules, ...fields } = {}) {
  const rules = getSportRules(sport);
  const config = {
    sport,
    settings: { ...rules.defaultSettings, ...settings },
    standingsRules: { ...rules.defaultStandingsRules, ...standingsRules },
  };
  return {
    id: 'division',
    name: 'Division',
    config,
    zones: [],
    isScheduleComplete: false,
    entries: [...teamIds].map((id) => ({ team: createTeamSummary(id), withdrawalMode: null })),
    games: games.map((game, index) => createSeasonGame(config, game, index)),
    adjustments: [],
    tieDecisions: [],
    ...fields,
  };
}
