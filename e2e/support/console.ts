import { expect } from '@playwright/test';
import { createTestLeague } from '../../server/test/support/leagues.ts';
import { confirmDialog, getButton } from './controls.ts';

/** A league with one game of Alpha (Ana 7, Abe 9) at home to Bravo (Bea 4, Ben 5). */
export async function createConsoleGame(backend, { sport = 'football', ...gameFields } = {}) {
  const testLeague = await createTestLeague(backend, { sport });
  const players = {};
  for (const [teamName, name, number] of [
    ['Alpha', 'Ana', 7],
    ['Alpha', 'Abe', 9],
    ['Bravo', 'Bea', 4],
    ['Bravo', 'Ben', 5],
  ]) {
    players[name] = await testLeague.addPlayer(teamName, name, number);
  }
  const game = await testLeague.addGame('Alpha', 'Bravo', gameFields);
  const appOptions = { leagueId: testLeague.league.id, user: testLeague.staff, path: `/game/${game.id}/score` };
  return { ...testLeague, game, players, appOptions };
}

/** Presses a key of the panel, then the named players or "No player" in its sheet. */
export async function enterEvent(page, keyName, ...playerNames) {
  await getButton(page, keyName).click();
  await pickPlayers(page, ...playerNames);
}

export async function pickPlayers(page, ...playerNames) {
  const sheet = page.getByRole('dialog');
  for (const name of playerNames) await sheet.getByRole('button', { name: new RegExp(`^${name}`) }).click();
  await expect(sheet).toBeHidden();
}

export function expectScore(page, score) {
  return expect(page.getByRole('group', { name: `Alpha ${score} Bravo` })).toBeVisible();
}

export async function finishGame(page) {
  await getButton(page, 'Finish').click();
  await confirmDialog(page, 'Publish');
}
