import { sheetsApi } from '@homestand/domain/api/sheets';
import { createRandom } from '../../../dev/demo/random.ts';
import { loadMnistTestDigits } from '../../../dev/sheets/digitSets.ts';
import { fillOtherTable } from '../../../dev/sheets/fillOtherTable.ts';
import { fillSheet } from '../../../dev/sheets/fillSheet.ts';
import { photographPage } from '../../../dev/sheets/photographPage.ts';

const digitSet = loadMnistTestDigits();

export const BASKETBALL_ENTRIES = {
  periods: [
    [21, 14],
    [9, 23],
    [17, 16],
    [25, 15],
  ],
  final: [72, 68],
};
export const BASKETBALL_RESULT = { homeScore: 72, awayScore: 68, periodScores: BASKETBALL_ENTRIES.periods };

/** A photo of the game's printed sheet, filled in by hand. */
export async function createSheetPhoto(client, game, entries, { paperSize, ...photoOptions } = {}) {
  const random = createRandom(7);
  return photographPage(
    await fillSheet(client, game.id, entries, { digitSet, random, paperSize }),
    random,
    photoOptions,
  );
}

/** A photo of a league's own table. */
export async function createTablePhoto(game, { periods, final }, layout, photoOptions = {}) {
  const random = createRandom(7);
  const teams = [game.homeTeam, game.awayTeam].map(({ name }, sideIndex) => ({
    name,
    values: [...periods, final].map((pair) => pair[sideIndex]),
  }));
  return photographPage(await fillOtherTable({ layout, teams }, { digitSet, random }), random, photoOptions);
}

export function confirmSheet(client, game, body, query = {}) {
  return client.call(sheetsApi.confirmSheet, { params: { gameId: game.id }, query, body });
}

/** Holds the next call of target[methodName] until `resume`. The real method then runs. */
export function pauseNextCall(target, methodName) {
  const method = target[methodName];
  let resume;
  const resumed = new Promise((resolve) => (resume = resolve));
  const reached = new Promise((resolve) => {
    target[methodName] = async (...parameters) => {
      target[methodName] = method;
      resolve();
      await resumed;
      return method.apply(target, parameters);
    };
  });
  return { reached, resume };
}
