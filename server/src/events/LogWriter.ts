import { isDeepStrictEqual } from 'node:util';
import { listEventChanges } from '@homestand/domain/events/corrections';
import { rejectEvent, requireTeam } from '@homestand/domain/events/eventChecks';
import { appendEvent, changesHistory, replayLog, resolveEvents } from '@homestand/domain/events/eventLog';
import {
  listEventPlayerIds,
  MAX_EVENTS_PER_GAME,
  PLAYER_FIELDS,
  type GameEvent,
} from '@homestand/domain/events/gameEvent';
import type { GameState } from '@homestand/domain/events/gameState';
import type { ScoringContext } from '@homestand/domain/events/scoringContext';
import type { Game } from '@homestand/domain/games/game';
import { getSportRules } from '@homestand/domain/sports/registry';
import type { Player } from '@homestand/domain/teams/team';
import type { Database } from '../database/database.ts';
import { getGameSettings, type LeagueWrite } from '../leagues/writeLeague.ts';
import { listPickupGamePlayers } from '../players/queries.ts';
import { recordCorrectedResult, recordLiveResult } from './logResults.ts';
import { findSnapshot, listAppliedEvents, listEventPlayers, upsertSnapshot } from './queries.ts';
import { loadScoringContext } from './scoringContext.ts';

/** Applies events to one game in memory, then stores the state and the game's result. The caller stores the events. */
export interface LogWriter {
  context: ScoringContext;
  /** Before any call of appendEvent. */
  storedState: GameState;
  /** Throws EventRejectionError unless the event's team is in the game and its players are in that team. */
  validateParticipants(event: GameEvent): void;
  /** Throws EventRejectionError and changes nothing when the rules refuse the event. */
  appendEvent(event: GameEvent): void;
  saveChanges(userId: string): Promise<void>;
}

function listParticipants(database: Database, game: Game, playerIds: string[]): Promise<Player[]> {
  return game.pickupGroupId ? listPickupGamePlayers(database, game, playerIds) : listEventPlayers(database, playerIds);
}

/** pendingEvents are those that the caller may append. A game in play reads its log only when it needs a replay. */
export async function openLogWriter(write: LeagueWrite, game: Game, pendingEvents: GameEvent[]): Promise<LogWriter> {
  const { transaction } = write;
  const rules = getSportRules(game.sport).events;
  const snapshot = await findSnapshot(transaction, game.id);
  const context = await loadScoringContext(transaction, game, getGameSettings(write, game), snapshot);
  const isSnapshotStale = snapshot !== undefined && !isDeepStrictEqual(snapshot.context, context);
  const requiresReplay = isSnapshotStale || pendingEvents.some(changesHistory);
  const log = requiresReplay || game.status === 'final' ? await listAppliedEvents(transaction, game.id) : [];
  const storedState = snapshot && !isSnapshotStale ? snapshot.state : replayLog(log, context).state;
  const storedEventCount = snapshot?.eventCount ?? 0;
  const playerIds = listEventPlayerIds(pendingEvents);
  const players = playerIds.length > 0 ? await listParticipants(transaction, game, playerIds) : [];
  // A player who has appeared in the game keeps that team, so a transfer does not prevent a correction.
  const teamIdsByPlayerId = new Map([
    ...players.map(({ id, teamId }) => [id, teamId] as const),
    ...rules.deriveStatLines(storedState, context).map(({ playerId, teamId }) => [playerId, teamId] as const),
  ]);
  const storedLogLength = log.length;
  let state = storedState;
  let eventCount = storedEventCount;

  /** A pickup player who is in no line-up joins the side of their first event. */
  function canPlayFor(playerId: string, teamId: string): boolean {
    const isUnassigned = game.pickupGroupId && players.some((player) => player.id === playerId && !player.teamId);
    if (!isUnassigned) return teamIdsByPlayerId.get(playerId) === teamId;
    return rules.deriveStatLines(state, context).every((line) => line.playerId !== playerId || line.teamId === teamId);
  }

  return {
    context,
    storedState,
    validateParticipants(event) {
      const playerFields = PLAYER_FIELDS.filter((field) => event[field]);
      if (!event.teamId && playerFields.length === 0) return;
      const { teamId } = requireTeam(event, context);
      const invalidField = playerFields.find((field) => !canPlayFor(event[field] ?? '', teamId));
      if (invalidField) rejectEvent(invalidField, "Choose one of this team's players.");
    },
    appendEvent(event) {
      if (eventCount >= MAX_EVENTS_PER_GAME)
        rejectEvent('id', `A game can have at most ${MAX_EVENTS_PER_GAME} events.`);
      state = appendEvent(state, log, event, context);
      log.push(event);
      eventCount++;
    },
    async saveChanges(userId) {
      if (eventCount === storedEventCount) return;
      await upsertSnapshot(transaction, game.id, { context, state, eventCount });
      const scoredGame = { game, userId, context, state };
      if (game.status !== 'final')
        return recordLiveResult(write, scoredGame, storedState, resolveEvents(log).length > 0);
      const eventChanges = listEventChanges(log.slice(0, storedLogLength), log.slice(storedLogLength), {
        game,
        context,
        players: await listEventPlayers(transaction, listEventPlayerIds(log)),
      });
      await recordCorrectedResult(write, scoredGame, storedState, eventChanges);
    },
  };
}
