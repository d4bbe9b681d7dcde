import type { EndpointResponse } from '@homestand/domain/api/endpoint';
import type { eventsApi, GameLog } from '@homestand/domain/api/events';
import { listEventPlayerIds } from '@homestand/domain/events/gameEvent';
import { isPostponedOrCancelled, type Game, type GameStatus } from '@homestand/domain/games/game';
import type { LeagueRole } from '../access/queries.ts';
import type { Database } from '../database/database.ts';
import { findSuspendedPlayerIds } from '../discipline/service.ts';
import { getGame } from '../games/queries.ts';
import { createConflictError } from '../http/errors.ts';
import { getLeague } from '../leagues/queries.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';
import { listPickupGamePlayers } from '../players/queries.ts';
import { recordFinishedResult } from './logResults.ts';
import { openLogWriter } from './LogWriter.ts';
import { countAppliedEvents, findSnapshot, listAppliedEvents, listEventPlayers, listHeldEvents } from './queries.ts';
import { claimScorer, findScorer, type ScoringDevice } from './scorers.ts';
import { loadScoringContext } from './scoringContext.ts';
import { submitEvents } from './submitEvents.ts';

const HOLD_REASONS_BY_STATUS: Partial<Record<GameStatus, string>> = {
  final: 'It arrived after the game was final.',
  postponed: 'It arrived while the game was postponed.',
  cancelled: 'It arrived after the game was cancelled.',
};

/** The device that sends a game's first event becomes its scorer. */
export async function addEvents(
  write: LeagueWrite,
  gameId: string,
  device: ScoringDevice,
  inputs: unknown[],
): Promise<EndpointResponse<typeof eventsApi.addEvents>> {
  const game = await getGame(write.transaction, gameId);
  const scorer = await findScorer(write.transaction, gameId, device);
  const holdReason =
    HOLD_REASONS_BY_STATUS[game.status] ??
    (scorer && !scorer.isThisDevice ? 'Another phone was scoring the game.' : null);
  const eventResults = await submitEvents(write, { game, userId: device.userId, inputs, holdReason, isAtomic: false });
  if (holdReason === null && eventResults.some(({ status }) => status === 'applied')) {
    await claimScorer(write, gameId, device);
  }
  const eventCount = await countAppliedEvents(write.transaction, gameId);
  return { ...(await getGame(write.transaction, gameId)), eventResults, eventCount };
}

export function requirePlayableGame({ status }: Game): void {
  if (isPostponedOrCancelled({ status })) {
    throw createConflictError(
      'game_not_scheduled',
      `This game is ${status}. League staff must schedule it again first.`,
    );
  }
}

export async function finishGame(
  write: LeagueWrite,
  gameId: string,
  device: ScoringDevice,
  roles: LeagueRole[],
): Promise<Game> {
  const game = await getGame(write.transaction, gameId);
  if (game.status === 'final') return game;
  requirePlayableGame(game);

  // A Finish that a replaced console had queued carries its device id, and must not end the game.
  const isStaffOverride = roles.includes('staff') && !device.deviceId;
  const scorer = await findScorer(write.transaction, gameId, device);
  if (scorer && !scorer.isThisDevice && !isStaffOverride) {
    throw createConflictError('other_scorer', 'Another phone is scoring this game. Take over to finish it.');
  }
  const { context, storedState } = await openLogWriter(write, game, []);
  return recordFinishedResult(write, { game, userId: device.userId, context, state: storedState });
}

export async function getGameLog(
  database: Database,
  gameId: string,
  device: ScoringDevice,
  leagueUpdatedAt: string,
): Promise<GameLog> {
  const game = await getGame(database, gameId);
  const { settings } = await getLeague(database, game.leagueId, game.seasonId);
  const events = await listAppliedEvents(database, gameId);
  const heldEvents = (await listHeldEvents(database, gameId)).map(({ event }) => event);
  const playerIds = listEventPlayerIds([...events, ...heldEvents]);
  const players = game.pickupGroupId
    ? await listPickupGamePlayers(database, game, playerIds)
    : await listEventPlayers(database, playerIds, [game.homeTeamId, game.awayTeamId]);
  return {
    ...game,
    events,
    context: await loadScoringContext(database, game, settings, await findSnapshot(database, gameId)),
    players,
    suspendedPlayerIds: await findSuspendedPlayerIds(database, game, players),
    scorer: await findScorer(database, gameId, device),
    heldEventCount: heldEvents.length,
    leagueUpdatedAt,
  };
}
