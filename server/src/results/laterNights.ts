import sql from 'sql-template-tag';
import { groupBy } from '@homestand/domain/common/collections';
import { pickGameResult } from '@homestand/domain/results/gameResult';
import {
  listRevisedLines,
  reviseNightResult,
  type NightLine,
  type RevisedLine,
} from '@homestand/domain/sports/bowling/averageChanges';
import { getSportRules } from '@homestand/domain/sports/registry';
import type { StatLine } from '@homestand/domain/statistics/statLine';
import { toJsonb } from '../database/fragments.ts';
import { listGamesByIds } from '../games/queries.ts';
import { getGameSettings, type LeagueWrite } from '../leagues/writeLeague.ts';
import { NIGHT_DATE } from './bowlerAverages.ts';
import { insertAuditEntries, updateGameResults } from './queries.ts';

interface NightEntry {
  game: { id: string };
  /** The game's new lines, when it gets any. */
  statLines?: StatLine[];
}

/** The players in the stored or the new lines of `entries`. */
async function listBowlerIds({ transaction }: LeagueWrite, entries: NightEntry[]): Promise<string[]> {
  const storedLines = await transaction.queryRows<{ playerId: string }>(sql`
    SELECT player_id AS "playerId" FROM stat_lines WHERE game_id = ANY(${entries.map(({ game }) => game.id)})`);
  return [...storedLines, ...entries.flatMap(({ statLines = [] }) => statLines)].map(({ playerId }) => playerId);
}

async function getLinesBySeasonId(
  { transaction }: LeagueWrite,
  playerIds: string[],
): Promise<Map<string, NightLine[]>> {
  const lines = await transaction.queryRows<NightLine & { seasonId: string }>(sql`
    SELECT season_id AS "seasonId", game_id AS "gameId", player_id AS "playerId", team_id AS "teamId", stats,
      ${NIGHT_DATE}::text AS "nightDate"
    FROM stat_lines JOIN games ON games.id = game_id WHERE player_id = ANY(${playerIds}) AND status = 'final'`);
  return groupBy(lines, ({ seasonId }) => seasonId);
}

async function saveRevisedLines(write: LeagueWrite, userId: string | null, revisedLines: RevisedLine[]): Promise<void> {
  const { transaction, league } = write;
  const games = await listGamesByIds(transaction, [...new Set(revisedLines.map(({ gameId }) => gameId))]);
  // A knockout game keeps its result: its winner has advanced, and new pins could make it a tie.
  const changes = games
    .filter(({ isKnockout }) => !isKnockout)
    .map((game) => ({
      gameId: game.id,
      previousResult: pickGameResult(game),
      result: reviseNightResult(game, revisedLines, getGameSettings(write, game)),
    }));
  await transaction.execute(sql`
    UPDATE stat_lines SET stats = lines.stats
    FROM jsonb_to_recordset(${toJsonb(revisedLines)}) AS lines ("gameId" uuid, "playerId" uuid, stats jsonb)
    WHERE game_id = "gameId" AND player_id = "playerId" AND game_id = ANY(${changes.map(({ gameId }) => gameId)})`);
  const rules = getSportRules(league.sport).results;
  await updateGameResults(
    write,
    changes.map(({ gameId, result }) => ({ ...result, gameId, outcome: rules.getOutcome(result) })),
  );
  await insertAuditEntries(write, { userId, source: 'averageChange' }, changes);
}

/**
 * Runs saveResults, which changes the games in `entries`. In a sport with averages it then revises the handicaps,
 * absent scores, pins and points of the later nights that depend on those lines.
 */
export async function reviseLaterNights(
  write: LeagueWrite,
  { userId, entries }: { userId: string | null; entries: NightEntry[] },
  saveResults: () => Promise<void>,
): Promise<void> {
  const playerIds = getSportRules(write.league.sport).events.requiresAverages
    ? await listBowlerIds(write, entries)
    : [];
  if (playerIds.length === 0) return saveResults();

  const previousLinesBySeasonId = await getLinesBySeasonId(write, playerIds);
  await saveResults();
  const savedGameIds = new Set(entries.map(({ game }) => game.id));
  const revisedLines = [...(await getLinesBySeasonId(write, playerIds))]
    .flatMap(([seasonId, lines]) =>
      listRevisedLines(previousLinesBySeasonId.get(seasonId) ?? [], lines, getGameSettings(write, { seasonId })),
    )
    .filter(({ gameId }) => !savedGameIds.has(gameId));
  if (revisedLines.length > 0) await saveRevisedLines(write, userId, revisedLines);
}
