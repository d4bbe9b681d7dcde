import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { CONFIRMATION_REQUIRED } from '@homestand/domain/api/errors';
import type { Bracket } from '@homestand/domain/brackets/bracket';
import { computeGameChanges, type GameChanges } from '@homestand/domain/brackets/computeSeries';
import { groupBy } from '@homestand/domain/common/collections';
import { hasScore, type Game } from '@homestand/domain/games/game';
import { formatMatchup } from '@homestand/domain/games/gameLabels';
import type { Venue } from '@homestand/domain/leagues/league';
import { deleteGames, insertGames, type NewGame } from '../games/queries.ts';
import { createConflictError } from '../http/errors.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';
import { reviseLaterNights } from '../results/laterNights.ts';
import { listVenues } from '../venues/queries.ts';
import { listBracketGames, listBrackets } from './queries.ts';
import { listRemovedGames, restoreRemovedVideos, saveRemovedGames, type RemovedGame } from './removedGames.ts';
import { applyPlanChange, createSlotPlanner, getFeasibleStart, pickSchedule, type SlotPlanner } from './slotPlans.ts';

function requireConfirmation({ isConfirmed }: LeagueWrite, obsoleteGames: Game[]): void {
  const [firstGame, ...otherGames] = obsoleteGames.filter(hasScore);
  if (!firstGame || isConfirmed) return;
  const matchup = `${formatMatchup(firstGame)} (${firstGame.roundName})`;
  throw createConflictError(
    CONFIRMATION_REQUIRED,
    otherGames.length === 0
      ? `${matchup} has already begun. This change removes it from the bracket, with its score, statistics and videos.`
      : `${matchup} and ${otherGames.length} more have already begun. This change removes them from the bracket, with their scores, statistics and videos.`,
  );
}

interface PlanningContext {
  planSlot: SlotPlanner;
  keptGames: Game[];
  removedGames: RemovedGame[];
  venues: Venue[];
}

function buildNewGames(
  bracket: Bracket,
  missingGames: GameChanges['missingGames'],
  { planSlot, keptGames, removedGames, venues }: PlanningContext,
): NewGame[] {
  return missingGames.map(({ series: { slot, roundName }, gameNumber, home, away }) => {
    const plan = pickSchedule(planSlot(slot, gameNumber));
    const removedGame = removedGames.find((game) => game.slot === slot && game.gameNumber === gameNumber);
    const { startAt, venueId } = removedGame
      ? applyPlanChange(removedGame.schedule, removedGame.plannedSchedule, plan)
      : plan;
    return {
      id: randomUUID(),
      seasonId: bracket.seasonId,
      divisionId: bracket.divisionId,
      homeTeamId: home.team.id,
      awayTeamId: away.team.id,
      homePlayerId: home.player?.id,
      awayPlayerId: away.player?.id,
      startAt: getFeasibleStart(startAt, slot, keptGames),
      venueId: venues.some(({ id }) => id === venueId) ? venueId : null,
      matchday: null,
      isKnockout: true,
      roundName,
      bracketId: bracket.id,
      bracketSlot: slot,
      seriesGameNumber: gameNumber,
    };
  });
}

/**
 * The one place that creates and removes the games of brackets (default: all of the league's). Throws a 409 when a
 * game that has begun would be removed, unless the write is confirmed.
 */
export async function reconcileBrackets(write: LeagueWrite, bracketIds?: string[]): Promise<void> {
  const { transaction, league } = write;
  const brackets = await listBrackets(transaction, league.id, bracketIds ? sql`id = ANY(${bracketIds})` : sql`true`);
  const games = await listBracketGames(
    transaction,
    brackets.map(({ id }) => id),
  );
  const venues = await listVenues(transaction, league.id);
  const gamesByBracketId = groupBy(games, (game) => game.bracketId);
  const obsoleteGames: Game[] = [];
  const newGames: NewGame[] = [];
  for (const bracket of brackets) {
    const bracketGames = gamesByBracketId.get(bracket.id) ?? [];
    const changes = computeGameChanges(bracket, bracketGames);
    const keptGames = bracketGames.filter((game) => !changes.obsoleteGames.includes(game));
    const planSlot = createSlotPlanner(bracket, venues, league.timeZone);
    await saveRemovedGames(transaction, changes.obsoleteGames, planSlot);
    const removedGames = changes.missingGames.length > 0 ? await listRemovedGames(transaction, bracket.id) : [];
    obsoleteGames.push(...changes.obsoleteGames);
    newGames.push(...buildNewGames(bracket, changes.missingGames, { planSlot, keptGames, removedGames, venues }));
  }
  requireConfirmation(write, obsoleteGames);
  const revisedGames = await reviseLaterNights(write, obsoleteGames, async () => {
    await deleteGames(
      write,
      obsoleteGames.map(({ id }) => id),
    );
    await insertGames(write, newGames);
    await restoreRemovedVideos(
      write,
      newGames.map(({ id }) => id),
    );
  });
  await reconcileGameBrackets(write, revisedGames);
}

/** Call it after the results of `games` changed. It runs no query when none of them is in a bracket. */
export async function reconcileGameBrackets(
  write: LeagueWrite,
  games: Partial<Pick<Game, 'bracketId'>>[],
): Promise<void> {
  const bracketIds = games.flatMap(({ bracketId }) => bracketId ?? []);
  if (bracketIds.length > 0) await reconcileBrackets(write, bracketIds);
}
