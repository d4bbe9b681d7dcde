import { reconcileGameBrackets } from '../brackets/reconcileBrackets.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';
import { reviseLaterNights, type ChangedGame } from './laterNights.ts';

/**
 * Runs saveChanges, which changes the results or dates of `games`, or deletes them. It then updates what depends on
 * them: later bowling nights, and the brackets of those nights and of each game that has a bracketId.
 */
export async function propagateChanges(
  write: LeagueWrite,
  games: (ChangedGame & { bracketId?: string | null })[],
  saveChanges: () => Promise<void>,
): Promise<void> {
  const revisedGames = await reviseLaterNights(write, games, saveChanges);
  await reconcileGameBrackets(write, [...games, ...revisedGames]);
}
