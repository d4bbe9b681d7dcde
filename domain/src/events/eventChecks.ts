import type { Side } from '../common/sides.ts';
import { getTeamSide } from '../games/game.ts';
import type { GameEvent } from './gameEvent.ts';
import type { ScoringContext } from './scoringContext.ts';

/** An event that the rules do not allow. The message is shown to users. */
export class EventRejectionError extends Error {
  override readonly name = 'EventRejectionError';
  readonly field: string;

  constructor(field: string, message: string) {
    super(message);
    this.field = field;
  }
}

export function rejectEvent(field: keyof GameEvent, message: string): never {
  throw new EventRejectionError(field, message);
}

export function rejectEventType(): never {
  return rejectEvent('type', 'This sport has no such event.');
}

/** Returns the rejection that `operation` throws, and rethrows any other error. */
export function catchRejection<Result>(operation: () => Result): Result | EventRejectionError {
  try {
    return operation();
  } catch (error) {
    if (error instanceof EventRejectionError) return error;
    throw error;
  }
}

/** teamId decides, unless it is absent or both sides have it. */
export function findEventSide({ teamId, side }: GameEvent, context: ScoringContext): Side | null {
  if (side && (!teamId || teamId === context[`${side}TeamId`])) return side;
  return teamId ? getTeamSide(context, teamId) : null;
}

export function requireTeam(event: GameEvent, context: ScoringContext): { side: Side; teamId: string } {
  const side = findEventSide(event, context) ?? rejectEvent('teamId', 'Choose one of the two teams in this game.');
  return { side, teamId: context[`${side}TeamId`] };
}

export function requirePlayerId(event: GameEvent): string {
  return event.playerId ?? rejectEvent('playerId', 'Choose the player.');
}

/** Returns the option that event.variant names, or defaultOption when the event has no variant. */
export function requireVariant<Option>(
  event: GameEvent,
  options: Record<string, Option>,
  defaultOption?: Option,
): Option {
  const option = event.variant ? Object.entries(options).find(([key]) => key === event.variant)?.[1] : defaultOption;
  return option ?? rejectEvent('variant', 'Choose one from the list.');
}

/** An absent value is 1. */
export function requireValue(event: GameEvent, maximum: number, message: string): number {
  const value = event.value ?? 1;
  return value >= 1 && value <= maximum ? value : rejectEvent('value', message);
}
