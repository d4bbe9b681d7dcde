import { resultsApi } from '@homestand/domain/api/results';
import { scheduleApi } from '@homestand/domain/api/schedule';
import type { Game } from '@homestand/domain/games/game';
import type { ResultInput } from '@homestand/domain/results/resultInput';
import type { ScheduleChange } from '@homestand/domain/scheduling/scheduleChange';
import type { Bowler } from '@homestand/domain/sports/bowling/bowler';
import { computeNightResult, listGameKeys, type BowlerStats } from '@homestand/domain/sports/bowling/night';
import { createAbsentStats, createBowlerStats } from '@homestand/domain/sports/bowling/nightDraft';
import type { Sport } from '@homestand/domain/sports/sport';
import type { ApiClient } from '../../backend/ApiClient.ts';
import { NEXT_MATCHDAY, type DemoLeague } from '../createDemoLeague.ts';
import { generateResult } from '../generateResult.ts';
import { generateStatLines } from '../generateStatLines.ts';
import type { Demo } from '../loadDemoData.ts';
import { isLastMatchdayScoredLive } from './events.ts';

/** Each applies to the second game of its matchday. */
const UNPLAYED_GAMES: { sport: Sport; matchday: number; result?: ResultInput; change?: ScheduleChange }[] = [
  { sport: 'football', matchday: 3, result: { forfeitedBy: 'away' } },
  { sport: 'football', matchday: 5, change: { status: 'postponed', startAt: null } },
  { sport: 'volleyball', matchday: 4, result: { forfeitedBy: 'away' } },
  { sport: 'baseball', matchday: 6, change: { status: 'postponed', startAt: null } },
  { sport: 'softball', matchday: 5, change: { status: 'cancelled' } },
];

async function generateBowlingNight(
  staff: ApiClient,
  { league: { settings }, players, random }: DemoLeague,
  game: Game,
): Promise<ResultInput> {
  function generateStats({ id, average }: Bowler): BowlerStats {
    if (average !== null && random.nextFloat() < 0.05) return createAbsentStats(average, settings);
    const typicalPins = 135 + ((players.findIndex((player) => player.id === id) * 37) % 65);
    const games = listGameKeys(settings).map((key) => [key, typicalPins + random.nextInteger(-30, 35)] as const);
    return { ...createBowlerStats(average, settings), ...Object.fromEntries(games) };
  }

  const { bowlers } = await staff.call(resultsApi.listBowlers, { params: { gameId: game.id } });
  const [homeLines = [], awayLines = []] = [game.homeTeamId, game.awayTeamId].map((teamId) =>
    bowlers
      .filter((bowler) => bowler.teamId === teamId)
      .map((bowler) => ({ playerId: bowler.id, teamId, stats: generateStats(bowler) })),
  );
  const statsBySide = { home: homeLines.map((line) => line.stats), away: awayLines.map((line) => line.stats) };
  return { ...computeNightResult(statsBySide, settings), statLines: [...homeLines, ...awayLines] };
}

async function addLeagueResults(staff: ApiClient, demoLeague: DemoLeague): Promise<void> {
  const { league, games, players, random } = demoLeague;
  const strengthsByTeamId = new Map(league.teams.map((team) => [team.id, random.nextFloat()]));
  const getStrength = (teamId: string): number => strengthsByTeamId.get(teamId) ?? 0;

  async function generateInput(game: Game): Promise<ResultInput> {
    if (league.sport === 'bowling') return generateBowlingNight(staff, demoLeague, game);
    const result = generateResult(
      league,
      0.52 + 0.3 * (getStrength(game.homeTeamId) - getStrength(game.awayTeamId)),
      random,
    );
    return { ...result, statLines: generateStatLines({ ...game, ...result }, players, random) };
  }

  const lastMatchday = NEXT_MATCHDAY - (isLastMatchdayScoredLive(league.sport) ? 2 : 1);
  for (let matchday = 1; matchday <= lastMatchday; matchday++) {
    const unplayedGame = UNPLAYED_GAMES.find((entry) => entry.sport === league.sport && entry.matchday === matchday);
    for (const [gameIndex, game] of games.filter((candidate) => candidate.matchday === matchday).entries()) {
      const params = { gameId: game.id };
      const override = gameIndex === 1 ? unplayedGame : undefined;
      if (override?.change) await staff.call(scheduleApi.updateGame, { params, body: override.change });
      else await staff.call(resultsApi.recordResult, { params, body: override?.result ?? (await generateInput(game)) });
    }
  }
}

export async function addResults({ staff, leagues }: Demo): Promise<void> {
  await Promise.all(leagues.map((demoLeague) => addLeagueResults(staff, demoLeague)));
}
