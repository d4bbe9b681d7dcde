import { getSportRules } from '../sports/registry.ts';
import { validateStatLines } from '../statistics/validateStatLines.ts';
import type { GameState } from './gameState.ts';
import type { ScoringContext } from './scoringContext.ts';

/** Why Finish would be refused, in users' words; null when the game can finish. */
export function getFinishProblem(state: GameState, context: ScoringContext): string | null {
  const { events, results } = getSportRules(context.sport);
  const fieldErrors = {
    ...results.validateResult(events.getResult(state, context, true), context),
    ...validateStatLines(context.sport, context.settings, events.deriveStatLines(state, context)),
  };
  return events.getFinishProblem(state, context) ?? Object.values(fieldErrors)[0] ?? null;
}
