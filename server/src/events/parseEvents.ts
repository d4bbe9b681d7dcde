import { LIMITS } from '@homestand/domain/common/limits';
import { EventRejectionError } from '@homestand/domain/events/eventChecks';
import { gameEventInputSchema, type GameEvent } from '@homestand/domain/events/gameEvent';
import { createTooLargeError } from '../http/errors.ts';

export type ParsedEvent =
  { id: string; event: GameEvent } | { id: string | null; event: null; rejection: EventRejectionError };

const eventIdSchema = gameEventInputSchema.pick({ id: true });

function parseEvent(input: unknown, now: Date): ParsedEvent {
  const { data, error } = gameEventInputSchema.safeParse(input);
  if (data) {
    const { ageMs, ...fields } = data;
    return { id: data.id, event: { ...fields, occurredAt: new Date(now.getTime() - (ageMs ?? 0)).toISOString() } };
  }
  const { path = [], message = '' } = error.issues[0] ?? {};
  const rejection = new EventRejectionError(path.join('.') || 'id', message);
  return { id: eventIdSchema.safeParse(input).data?.id ?? null, event: null, rejection };
}

/** Returns one item per input. Throws a 413 above the limit of a request. */
export function parseEvents(inputs: unknown[], now: Date): ParsedEvent[] {
  if (inputs.length > LIMITS.eventsPerRequest) {
    throw createTooLargeError(`A request can have at most ${LIMITS.eventsPerRequest} events.`);
  }
  return inputs.map((input) => parseEvent(input, now));
}
