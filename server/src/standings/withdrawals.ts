import sql from 'sql-template-tag';
import { getTeamSide, type Game } from '@homestand/domain/games/game';
import { EMPTY_RESULT, pickGameResult, type GameResult } from '@homestand/domain/results/gameResult';
import type { WithdrawalMode } from '@homestand/domain/standings/standings';
import { getWithdrawalEffect, type WithdrawalEffect } from '@homestand/domain/standings/withdrawals';
import { toJsonb } from '../database/fragments.ts';
import { listGamesByIds, listSeasonGames } from '../games/queries.ts';
import { createConflictError } from '../http/errors.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';
import { propagateChanges } from '../results/propagateChanges.ts';
import { insertAuditEntries, updateGameResults, type ResultAuthor } from '../results/queries.ts';
import { recordGameResults } from '../results/recordGameResult.ts';
import { saveGameSchedules } from '../schedule/queries.ts';

type GameState = Pick<Game, 'status' | 'outcome'> & { result: GameResult };

interface WithdrawnGame {
  gameId: string;
  originalState: GameState;
  effect: WithdrawalEffect | null;
}

const CANCELLED_STATE: GameState = { status: 'cancelled', outcome: null, result: EMPTY_RESULT };

function getCurrentEffect(game: Game): WithdrawalEffect | null {
  return game.status === 'cancelled' ? 'cancelled' : game.forfeitedBy;
}

/** The games whose effect differs from what the withdrawal modes of both their teams now call for. */
async function listGameChanges(
  { transaction }: LeagueWrite,
  seasonId: string,
  games: Game[],
): Promise<(WithdrawnGame & { game: Game })[]> {
  const withdrawals = await transaction.queryRows<{ teamId: string; mode: WithdrawalMode }>(sql`
    SELECT team_id AS "teamId", withdrawal_mode AS mode
    FROM division_entries WHERE season_id = ${seasonId} AND withdrawal_mode IS NOT NULL`);
  const withdrawnGames = await transaction.queryRows<WithdrawnGame>(sql`
    SELECT game_id AS "gameId", original_state AS "originalState", effect
    FROM withdrawn_games WHERE game_id = ANY(${games.map(({ id }) => id)})`);
  const modes = new Map(withdrawals.map(({ teamId, mode }) => [teamId, mode]));

  return games.flatMap((game) => {
    // The record of a game that staff have changed since is ignored, so their change is never reverted.
    const record = withdrawnGames.find(({ gameId, effect }) => gameId === game.id && effect === getCurrentEffect(game));
    const originalState = record?.originalState ?? {
      status: game.status,
      outcome: game.outcome,
      result: pickGameResult(game),
    };
    const effect = getWithdrawalEffect(originalState.status, {
      home: modes.get(game.homeTeamId),
      away: modes.get(game.awayTeamId),
    });
    return effect === (record?.effect ?? null) ? [] : { game, gameId: game.id, originalState, effect };
  });
}

async function saveWithdrawnGames({ transaction }: LeagueWrite, changes: WithdrawnGame[]): Promise<void> {
  const rows = changes.map(({ gameId, originalState, effect }) => ({ gameId, originalState, effect }));
  await transaction.execute(sql`DELETE FROM withdrawn_games WHERE game_id = ANY(${rows.map(({ gameId }) => gameId)})`);
  await transaction.execute(sql`
    INSERT INTO withdrawn_games (game_id, original_state, effect)
    SELECT * FROM jsonb_to_recordset(${toJsonb(rows)}) AS changes ("gameId" uuid, "originalState" jsonb, effect text)
    WHERE effect IS NOT NULL`);
}

/** Voids or restores games. Their stat lines and events stay, and count only while the game is final. */
async function setGameStates(
  write: LeagueWrite,
  author: ResultAuthor,
  entries: (GameState & { game: Game })[],
): Promise<void> {
  await updateGameResults(
    write,
    entries.map(({ game, result, outcome }) => ({ ...result, gameId: game.id, outcome })),
  );
  await saveGameSchedules(
    write,
    entries.map(({ game, status }) => ({ ...game, status })),
  );
  const auditEntries = entries.map(({ game, result, outcome }) => ({
    gameId: game.id,
    previousResult: game.outcome && pickGameResult(game),
    result: outcome && result,
  }));
  await insertAuditEntries(
    write,
    author,
    auditEntries.filter(({ previousResult, result }) => previousResult ?? result),
  );
}

async function applyWithdrawals(
  write: LeagueWrite,
  { userId, seasonId }: { userId: string; seasonId: string },
  games: Game[],
): Promise<void> {
  const changes = await listGameChanges(write, seasonId, games);
  if (changes.some(({ game }) => game.status === 'live')) {
    throw createConflictError('game_in_play', 'This team has a game in play. Finish or reset it first.');
  }

  const author = { userId, source: 'withdrawal' } as const;
  const forfeits = [];
  const states: (GameState & { game: Game })[] = [];
  for (const { game, originalState, effect } of changes) {
    if (effect === null) states.push({ game, ...originalState });
    else if (effect === 'cancelled') states.push({ game, ...CANCELLED_STATE });
    else forfeits.push({ game, input: { forfeitedBy: effect } });
  }
  await propagateChanges(write, games, async () => {
    await setGameStates(write, author, states);
    await saveWithdrawnGames(write, changes);
  });
  await recordGameResults(write, author, forfeits);
}

/** A null mode reinstates the team. Throws RowNotFoundError when the team is not entered in the season. */
export async function setWithdrawalMode(
  write: LeagueWrite,
  { teamId, userId, seasonId = write.league.currentSeasonId }: { teamId: string; userId: string; seasonId?: string },
  mode: WithdrawalMode | null,
): Promise<void> {
  await write.transaction.queryRow(sql`
    UPDATE division_entries SET withdrawal_mode = ${mode}
    WHERE team_id = ${teamId} AND season_id = ${seasonId} RETURNING team_id`);
  const seasonGames = await listSeasonGames(write.transaction, { leagueId: write.league.id, seasonId });
  const teamGames = seasonGames.filter((game) => !game.isKnockout && getTeamSide(game, teamId));
  await applyWithdrawals(write, { userId, seasonId }, teamGames);
}

/** Call it after insertGames: forfeits or cancels those of gameIds that involve a withdrawn team. */
export async function applyWithdrawalsToNewGames(write: LeagueWrite, userId: string, gameIds: string[]): Promise<void> {
  const seasonId = write.league.currentSeasonId;
  const rows = await write.transaction.queryRows<{ id: string }>(sql`
    SELECT DISTINCT games.id FROM games JOIN division_entries USING (season_id)
    WHERE games.id = ANY(${gameIds}) AND NOT is_knockout
      AND team_id IN (home_team_id, away_team_id) AND withdrawal_mode IS NOT NULL`);
  if (rows.length === 0) return;
  await applyWithdrawals(
    write,
    { userId, seasonId },
    await listGamesByIds(
      write.transaction,
      rows.map(({ id }) => id),
    ),
  );
}
