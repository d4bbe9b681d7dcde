export function getScoreInput(page, rowLabel, ownerName) {
  return page.getByRole('textbox', { name: `${rowLabel}, ${ownerName}`, exact: true });
}

/** scoresByLabel maps a row's label to [home, away]. */
export async function fillScores(page, game, scoresByLabel) {
  for (const [rowLabel, [home, away]] of Object.entries(scoresByLabel)) {
    await getScoreInput(page, rowLabel, game.homeTeam.name).fill(String(home));
    await getScoreInput(page, rowLabel, game.awayTeam.name).fill(String(away));
  }
}

export function submitResult(page) {
  return page.getByRole('button', { name: /^Save result/ }).click();
}

export async function chooseGameAction(page, name) {
  await page.getByRole('button', { name: /^Manage (game|match)$/ }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}
