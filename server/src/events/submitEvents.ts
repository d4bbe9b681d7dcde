import type { EventResult } from '@homestand/domain/api/events';
import { catchRejection, EventRejectionError } from '@homestand/domain/events/eventChecks';
import type { GameEvent } from '@homestand/domain/events/gameEvent';
import type { Game } from '@homestand/domain/games/game';
import { createValidationError } from '../http/errors.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';
import { openLogWriter, type LogWriter } from './LogWriter.ts';
import { parseEvents } from './parseEvents.ts';
import { insertEvents, listEventResults, type EventRow } from './queries.ts';

interface EventSubmission {
  game: Game;
  userId: string;
  inputs: unknown[];
  /** When set, valid events are held for staff and not applied. */
  holdReason: string | null;
  /** True when one rejected event fails the request. Otherwise it fails only when all are rejected. */
  isAtomic: boolean;
}

function createRejectedResult(id: string | null, { field, message }: EventRejectionError): EventResult {
  return { id, status: 'rejected', field, reason: message };
}

function processEvent(writer: LogWriter, event: GameEvent, holdReason: string | null): EventResult {
  const outcome = catchRejection(() => {
    writer.validateParticipants(event);
    if (holdReason === null) writer.appendEvent(event);
  });
  return outcome instanceof EventRejectionError
    ? createRejectedResult(event.id, outcome)
    : { id: event.id, status: holdReason === null ? 'applied' : 'held', field: null, reason: holdReason };
}

/** Returns one result per input. An id that the game already has gets the result that it first got. */
export async function submitEvents(
  write: LeagueWrite,
  { game, userId, inputs, holdReason, isAtomic }: EventSubmission,
): Promise<EventResult[]> {
  const parsedEvents = parseEvents(inputs, write.now);
  const events = parsedEvents.flatMap(({ event }) => event ?? []);
  const writer = await openLogWriter(write, game, events);
  const storedResults = await listEventResults(
    write.transaction,
    game.id,
    events.map((event) => event.id),
  );
  const resultsById = new Map(storedResults.map((result) => [result.id, result]));

  const newRows: EventRow[] = [];
  const eventResults = parsedEvents.map((parsed) => {
    if (!parsed.event) return createRejectedResult(parsed.id, parsed.rejection);
    const storedResult = resultsById.get(parsed.id);
    if (storedResult) return storedResult;
    const result = processEvent(writer, parsed.event, holdReason);
    resultsById.set(parsed.id, result);
    newRows.push({ ...result, event: parsed.event });
    return result;
  });

  const rejections = eventResults.flatMap(({ status, field, reason }, index) =>
    status === 'rejected' ? [[`events.${index}.${field}`, reason ?? ''] as const] : [],
  );
  if (rejections.length >= (isAtomic ? 1 : inputs.length)) throw createValidationError(Object.fromEntries(rejections));

  await insertEvents(write, game.id, userId, newRows);
  await writer.saveChanges(userId);
  return eventResults;
}
