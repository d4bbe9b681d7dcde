import type { ScoringContext } from '@homestand/domain/events/scoringContext';
import type { Game } from '@homestand/domain/games/game';
import type { GameSettings } from '@homestand/domain/sports/gameSettings';
import { getSportRules } from '@homestand/domain/sports/registry';
import type { Database } from '../database/database.ts';
import { listBowlerAverages } from '../results/bowlerAverages.ts';
import type { GameSnapshot } from './queries.ts';

/** A final game keeps the context that it was scored under, so a later change of settings rewrites no history. */
export async function loadScoringContext(
  database: Database,
  game: Game,
  settings: GameSettings,
  snapshot: GameSnapshot | undefined,
): Promise<ScoringContext> {
  if (snapshot && game.status === 'final') return snapshot.context;
  const { sport, isKnockout, homeTeamId, awayTeamId } = game;
  const bowlers = getSportRules(sport).events.requiresAverages ? await listBowlerAverages(database, game) : [];
  const averagesByPlayerId = Object.fromEntries(
    bowlers.flatMap(({ id, average }) => (average === null ? [] : [[id, average] as const])),
  );
  return { sport, settings, isKnockout, homeTeamId, awayTeamId, averagesByPlayerId };
}
