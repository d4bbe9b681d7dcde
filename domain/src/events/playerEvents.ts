import { joinDetails } from '../common/text.ts';
import { rejectEvent, requirePlayerId, requireTeam, requireVariant } from './eventChecks.ts';
import type { EventDescription, EventPlayerNames } from './EventRules.ts';
import type { GameEvent } from './gameEvent.ts';
import { addPlayerStats, type GameState } from './gameState.ts';
import type { ScoringContext } from './scoringContext.ts';

/** The title is the player and the detail says what happened. Without a player, the action is the title. */
export function describeAction(
  action: string,
  names: EventPlayerNames,
  assistLabel = 'Assist',
): Pick<EventDescription, 'title' | 'detail'> {
  const details = [names.playerId && action, names.assistId && `${assistLabel}: ${names.assistId}`];
  return { title: names.playerId ?? action, detail: joinDetails(details) || null };
}

export function applyAssist<State extends GameState>(state: State, event: GameEvent, teamId: string): State {
  if (event.assistId && event.assistId === event.playerId) {
    rejectEvent('assistId', 'The scorer cannot also have the assist.');
  }
  return addPlayerStats(state, teamId, event.assistId, { assists: 1 });
}

/** Line-ups are not tracked, so a substituted player may return. */
export function applySubstitution<State extends GameState>(
  state: State,
  event: GameEvent,
  context: ScoringContext,
): State {
  const { teamId } = requireTeam(event, context);
  if (!event.playerId) rejectEvent('playerId', 'Choose the player going off.');
  if (!event.inPlayerId) rejectEvent('inPlayerId', 'Choose the player coming on.');
  if (event.playerId === event.inPlayerId) rejectEvent('inPlayerId', 'Choose two different players.');
  return addPlayerStats(addPlayerStats(state, teamId, event.playerId, {}), teamId, event.inPlayerId, {});
}

export function describeSubstitution(names: EventPlayerNames): EventDescription {
  return {
    kind: 'substitution',
    title: names.inPlayerId ?? 'Substitution',
    detail: names.playerId ? `On for ${names.playerId}` : null,
  };
}

/** A "stat" event adds one to the statistic that its variant names, which must be a key of labelsByStatKey. */
export function applyStatEvent<State extends GameState>(
  state: State,
  event: GameEvent,
  context: ScoringContext,
  labelsByStatKey: Record<string, string>,
): State {
  const { teamId } = requireTeam(event, context);
  requireVariant(event, labelsByStatKey);
  return addPlayerStats(state, teamId, requirePlayerId(event), { [String(event.variant)]: 1 });
}
