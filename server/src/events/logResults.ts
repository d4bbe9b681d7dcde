import { isDeepStrictEqual } from 'node:util';
import { getFinishProblem } from '@homestand/domain/events/finishProblem';
import type { GameState } from '@homestand/domain/events/gameState';
import { mergeStatLines } from '@homestand/domain/events/mergeStatLines';
import type { ScoringContext } from '@homestand/domain/events/scoringContext';
import type { Game } from '@homestand/domain/games/game';
import type { EventChange } from '@homestand/domain/results/auditEntry';
import { EMPTY_RESULT, pickGameResult, type GameResult, type ScorePair } from '@homestand/domain/results/gameResult';
import { getScorePair, isSameScore } from '@homestand/domain/results/scores';
import { getSportRules } from '@homestand/domain/sports/registry';
import type { Database } from '../database/database.ts';
import { createConflictError } from '../http/errors.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';
import { insertAuditEntries } from '../results/queries.ts';
import { recordGameResult } from '../results/recordGameResult.ts';
import { listGameStatLines, writeStatLines } from '../results/statLines.ts';
import { findSnapshot, updateLiveGame } from './queries.ts';

interface ScoredGame {
  game: Game;
  userId: string;
  context: ScoringContext;
  state: GameState;
}

function requireFinalResult(state: GameState, context: ScoringContext): GameResult {
  const problem = getFinishProblem(state, context);
  if (problem) throw createConflictError('cannot_finish', problem);
  return getSportRules(context.sport).events.getResult(state, context, true);
}

/** The score that the game's events give. Returns null when they have no score. */
export async function findLoggedScore(database: Database, gameId: string): Promise<ScorePair | null> {
  const snapshot = await findSnapshot(database, gameId);
  if (!snapshot) return null;
  const { state, context } = snapshot;
  const score = getScorePair(getSportRules(context.sport).events.getResult(state, context, true));
  return isSameScore(score, [0, 0]) ? null : score;
}

/**
 * Stat lines are stored during play, so that the box score is live and a typed result keeps them. Without hasEvents
 * the game is scheduled again: undoing every event takes back a game that was started by mistake.
 */
export async function recordLiveResult(
  write: LeagueWrite,
  { game, context, state }: ScoredGame,
  previousState: GameState,
  hasEvents: boolean,
): Promise<void> {
  const rules = getSportRules(game.sport).events;
  const result = hasEvents ? rules.getResult(state, context, false) : EMPTY_RESULT;
  await updateLiveGame(write, game.id, result, hasEvents ? rules.getLiveStatus(state, context) : null);
  const statLines = rules.deriveStatLines(state, context);
  if (!isDeepStrictEqual(statLines, rules.deriveStatLines(previousState, context))) {
    await writeStatLines(write, [{ game, statLines }]);
  }
}

export function recordFinishedResult(write: LeagueWrite, { game, userId, context, state }: ScoredGame): Promise<Game> {
  const statLines = getSportRules(game.sport).events.deriveStatLines(state, context);
  const input = { ...requireFinalResult(state, context), statLines };
  return recordGameResult(write, { gameId: game.id, userId, source: 'liveScoring', input });
}

/**
 * Records what a change to a final game's log has changed, and keeps the rest. A typed result that previousState
 * does not give is kept too: an incomplete log must not replace it.
 */
export async function recordCorrectedResult(
  write: LeagueWrite,
  { game, userId, context, state }: ScoredGame,
  previousState: GameState,
  eventChanges: EventChange[],
): Promise<void> {
  const rules = getSportRules(game.sport).events;
  const storedResult = pickGameResult(game);
  const previousResult = rules.getResult(previousState, context, true);
  const isResultFromLog =
    !game.forfeitedBy &&
    isSameScore(getScorePair(previousResult), getScorePair(game)) &&
    getFinishProblem(previousState, context) === null;
  const changesResult = isResultFromLog && !isDeepStrictEqual(rules.getResult(state, context, true), previousResult);
  const result = changesResult ? requireFinalResult(state, context) : storedResult;

  const statLines = mergeStatLines(
    await listGameStatLines(write.transaction, game.id),
    rules.deriveStatLines(previousState, context),
    rules.deriveStatLines(state, context),
  );
  const author = { userId, source: 'eventCorrection', eventChanges } as const;
  await recordGameResult(write, { ...author, gameId: game.id, input: { ...result, statLines } });
  // recordGameResult audits only a changed result.
  if (isDeepStrictEqual(result, storedResult)) {
    await insertAuditEntries(write, author, [{ gameId: game.id, previousResult: storedResult, result }]);
  }
}
