import { z } from 'zod';
import { getOpposingSide, SIDES, type Side } from '../common/sides.ts';
import type { Game } from '../games/game.ts';
import { hasLost } from '../games/gameLabels.ts';
import type { League } from '../leagues/league.ts';
import type { GameResult } from '../results/gameResult.ts';
import { getSportRules } from '../sports/registry.ts';
import type { StatCounts } from './StatisticsRules.ts';
import type { StatLine } from './statLine.ts';

export type StatLeague = Pick<League, 'sport' | 'settings'>;

/** A final game with its stat lines. Lists of these are in schedule order. */
export type StatGame = GameResult &
  Pick<Game, 'id' | 'status' | 'outcome' | 'isKnockout' | 'startAt' | 'utcOffsetMinutes'> &
  Pick<Game, 'homeTeamId' | 'awayTeamId' | 'divisionId' | 'awayDivisionId'> &
  Partial<Pick<Game, 'homePlayerId' | 'awayPlayerId'>> & { statLines: StatLine[] };

export const stageSchema = z.enum(['regular', 'knockout'], 'Choose the regular season or the playoffs.');
export type Stage = z.infer<typeof stageSchema>;

export const stageSelectionSchema = z.object({
  stage: stageSchema,
  stages: z.array(stageSchema).describe('The stages that have a final game'),
});
export type StageSelection = z.infer<typeof stageSelectionSchema>;

/** Knockout games are counted apart, except bouts. The default is the regular season, unless every game is a knockout. */
export function selectStage(
  games: readonly StatGame[],
  requestedStage?: Stage,
): StageSelection & { games: StatGame[] } {
  const listGames = (stage: Stage): StatGame[] =>
    games.filter((game) => (game.isKnockout && !game.homePlayerId) === (stage === 'knockout'));
  const stages = stageSchema.options.filter((stage) => listGames(stage).length > 0);
  const stage = stages.find((candidate) => candidate === requestedStage) ?? stages[0] ?? 'regular';
  return { stage, stages, games: listGames(stage) };
}

export interface Appearance {
  playerId: string;
  teamId: string;
  /** The stat line's counts and the team's resultCounts. */
  counts: StatCounts;
}

/** One side of a game that was played. */
export interface TeamGame {
  game: StatGame;
  side: Side;
  teamId: string;
  resultCounts: StatCounts;
  /** Of the players who took part. */
  statLines: StatLine[];
}

/** An absent player's line holds a score for the team only. */
export function isAbsentLine({ stats }: StatLine): boolean {
  return stats.isAbsent === 1;
}

function getResultCounts(game: StatGame, side: Side, { sport, settings }: StatLeague): StatCounts {
  return {
    wins: Number(game.outcome === side),
    draws: Number(game.outcome === 'draw'),
    losses: Number(hasLost(game, side)),
    scoreFor: game[`${side}Score`],
    scoreAgainst: game[`${getOpposingSide(side)}Score`],
    ...getSportRules(sport).statistics.getResultCounts?.(game, side, settings),
  };
}

/** Skips forfeits, which give no statistics. With divisionId, lists only the sides that played in that division. */
export function listTeamGames(games: readonly StatGame[], league: StatLeague, divisionId?: string): TeamGame[] {
  return games
    .filter((game) => game.forfeitedBy === null)
    .flatMap((game) =>
      SIDES.filter(
        (side) => !divisionId || divisionId === (side === 'home' ? game.divisionId : game.awayDivisionId),
      ).map((side) => {
        const teamId = game[`${side}TeamId`];
        const playerId = game[`${side}PlayerId`];
        // A competitor has no stored line: the result gives all of their counts.
        const statLines = playerId
          ? [{ playerId, teamId, stats: {} }]
          : game.statLines.filter((line) => line.teamId === teamId && !isAbsentLine(line));
        return { game, side, teamId, resultCounts: getResultCounts(game, side, league), statLines };
      }),
    );
}

export function listAppearances(teamGames: readonly TeamGame[]): Appearance[] {
  // Loops and Object.assign take under half the time of flatMap and two spreads here.
  const appearances: Appearance[] = [];
  for (const { statLines, resultCounts } of teamGames) {
    for (const { playerId, teamId, stats } of statLines) {
      const counts = Object.keys(stats).length === 0 ? resultCounts : Object.assign({}, resultCounts, stats);
      appearances.push({ playerId, teamId, counts });
    }
  }
  return appearances;
}
