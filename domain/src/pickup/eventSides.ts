import type { GameState } from '../events/gameState.ts';
import type { ScoringContext } from '../events/scoringContext.ts';
import { getSportRules } from '../sports/registry.ts';
import type { Player } from '../teams/team.ts';

/** A pickup player who is in no line-up is on the side of their events. teamId stays null before the first one. */
export function assignEventSides(players: readonly Player[], state: GameState, context: ScoringContext): Player[] {
  const statLines = getSportRules(context.sport).events.deriveStatLines(state, context);
  return players.map((player) => ({
    ...player,
    teamId: player.teamId ?? statLines.find(({ playerId }) => playerId === player.id)?.teamId ?? null,
  }));
}
