import type { EndpointBody } from '@homestand/domain/api/endpoint';
import type { eventsApi } from '@homestand/domain/api/events';
import { catchRejection, EventRejectionError } from '@homestand/domain/events/eventChecks';
import type { Game } from '@homestand/domain/games/game';
import { getGame } from '../games/queries.ts';
import { createConflictError, createValidationError } from '../http/errors.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';
import { openLogWriter } from './LogWriter.ts';
import { acceptHeldEvents, dismissHeldEvents, listHeldEvents } from './queries.ts';
import { requirePlayableGame } from './service.ts';
import { submitEvents } from './submitEvents.ts';

export async function correctEvents(
  write: LeagueWrite,
  gameId: string,
  userId: string,
  inputs: unknown[],
): Promise<Game> {
  const game = await getGame(write.transaction, gameId);
  if (game.status !== 'final') {
    throw createConflictError('game_not_final', 'This game is not final. Change its events in live scoring.');
  }
  await submitEvents(write, { game, userId, inputs, holdReason: null, isAtomic: true });
  return getGame(write.transaction, gameId);
}

/** Accepted events join the end of the log in the order in which they arrived. */
export async function reviewHeldEvents(
  write: LeagueWrite,
  gameId: string,
  userId: string,
  { acceptedIds, dismissedIds }: EndpointBody<typeof eventsApi.reviewHeldEvents>,
): Promise<Game> {
  const { transaction } = write;
  const game = await getGame(transaction, gameId);
  const heldEvents = await listHeldEvents(transaction, gameId);
  const events = heldEvents.map(({ event }) => event).filter(({ id }) => acceptedIds.includes(id));
  if (events.length > 0) requirePlayableGame(game);

  const writer = await openLogWriter(write, game, events);
  for (const event of events) {
    const outcome = catchRejection(() => writer.appendEvent(event));
    if (outcome instanceof EventRejectionError) {
      throw createValidationError({ [`acceptedIds.${acceptedIds.indexOf(event.id)}`]: outcome.message });
    }
  }
  await acceptHeldEvents(
    transaction,
    gameId,
    events.map(({ id }) => id),
  );
  await dismissHeldEvents(transaction, gameId, dismissedIds);
  await writer.saveChanges(userId);
  return getGame(transaction, gameId);
}
