import { gamesApi } from '@homestand/domain/api/games';
import { getScorePair } from '@homestand/domain/results/scores';
import { loadMnistTestDigits } from '../../sheets/digitSets.ts';
import { fillSheet } from '../../sheets/fillSheet.ts';
import { photographPage } from '../../sheets/photographPage.ts';
import { uploadSheet } from '../../sheets/uploadSheet.ts';
import { NEXT_MATCHDAY } from '../createDemoLeague.ts';
import type { Demo } from '../loadDemoData.ts';
import { createRandom } from '../random.ts';

/** Uploads the sheet of a game of the latest basketball matchday. The server reads it in the background. */
export async function addScoreSheet({ staff, getLeague }: Demo): Promise<void> {
  const gameId = getLeague('basketball').games.find(({ matchday }) => matchday === NEXT_MATCHDAY - 1)?.id ?? '';
  const game = await staff.call(gamesApi.getGame, { params: { gameId } });
  const random = createRandom(7);
  const entries = { periods: game.periodScores, final: getScorePair(game) };
  const page = await fillSheet(staff, gameId, entries, { digitSet: loadMnistTestDigits(), random });
  await uploadSheet(staff, gameId, await photographPage(page, random));
}
