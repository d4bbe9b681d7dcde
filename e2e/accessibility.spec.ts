import { randomUUID } from 'node:crypto';
import { accountDeletionApi } from '@homestand/domain/api/accountDeletion';
import { legalPagesApi } from '@homestand/domain/api/legalPages';
import { pagesApi } from '@homestand/domain/api/pages';
import { listUrls } from '../dev/routes/routeCases.ts';
import { auditScreen } from './support/accessibility/audit.ts';
import { setFontScale } from './support/accessibility/fontScale.ts';
import { navigateInApp, trackRequests } from './support/accessibility/navigation.ts';
import { SCREEN_GROUPS, test } from './support/accessibility/screenGroups.ts';
import { findTextLayoutViolations } from './support/accessibility/textLayout.ts';
import { getVisibleText } from './support/actions.ts';
import { getButton } from './support/controls.ts';
import { expect } from './support/fixtures.ts';
import { routeYouTube } from './support/youtube.ts';

const softExpect = expect.configure({ soft: true });

async function expectNoViolations(page, name) {
  softExpect(await auditScreen(page), name).toEqual([]);
}

async function inspectAppScreen(page, name) {
  await expectNoViolations(page, name);
  await setFontScale(page, 2);
  // A virtualised list repositions its rows some frames after they grow.
  await softExpect
    .poll(() => findTextLayoutViolations(page), { message: `${name} at font scale 2`, timeout: 5_000 })
    .toEqual([]);
  await setFontScale(page, 1);
}

test.describe.configure({ mode: 'parallel' });
test.use({ viewport: { width: 320, height: 568 } });

for (const [groupName, group] of Object.entries(SCREEN_GROUPS)) {
  test(`${groupName} pass the accessibility audit`, ({ visitScreens }) => visitScreens(group, inspectAppScreen));
}

test('public pages pass the accessibility audit', async ({ page, backend, demo, routeParams }) => {
  await routeYouTube(page);
  const urls = [...Object.values({ ...pagesApi, ...legalPagesApi }), accountDeletionApi.getDeletionPage].flatMap(
    ({ path }) => listUrls(path, routeParams),
  );
  const bracketUrl = `/league/${demo.getLeague('volleyball').league.id}/bracket`;
  const inningsUrl = `/game/${demo.getLeague('baseball').games[0].id}`;
  for (const url of [...urls, bracketUrl, inningsUrl, `/game/${randomUUID()}`]) {
    await page.goto(backend.url + url);
    await expectNoViolations(page, url);
  }
});

test('the font scale emulation honours maxFontSizeMultiplier', async ({ openApp, routeParams }) => {
  const page = await openApp({ leagueId: routeParams.leagueId[0] });
  const chipText = getVisibleText(page, 'Leaders', { exact: true });
  await expect(chipText).toHaveCSS('font-size', '14px');
  await setFontScale(page, 2);

  await expect(chipText).toHaveCSS('font-size', '28px');
  await expect(page.getByRole('tab').getByText('Standings')).toHaveCSS('font-size', '14.4px');
});

test('large text keeps names whole and stacks fields', async ({ openApp, demo, routeParams }) => {
  const page = await openApp({ leagueId: routeParams.leagueId[0], user: demo.staff, prepare: trackRequests });
  await page.getByRole('tab', { name: 'Teams' }).click();
  await setFontScale(page, 2);
  for (const name of ['Riverside Amateur League', 'Deportivo Atlético San Martín']) {
    const text = getButton(page, new RegExp(name)).getByText(name, { exact: true });
    // Glyph boxes overflow their line by a few pixels; a truncated line adds its whole height.
    expect(await text.evaluate((element) => element.scrollHeight - element.clientHeight), name).toBeLessThan(8);
  }

  await navigateInApp(page, '/new-tournament');
  for (const name of [/^Date:/, /^Start time:/]) await expect(getButton(page, name)).toHaveCSS('width', '296px');
});

test('the audit reports each kind of violation', async ({ page }) => {
  await page.setContent(`<html lang="en"><title>Sample</title>
    <style>@media (prefers-color-scheme: dark) { p { color: #ccc } }</style>
    <p>Low contrast in the dark theme</p>
    <button style="width: 44px; height: 44px">\uf101</button>
    <button style="width: 60px; height: 43px">Small</button>
    <div style="height: 4px; overflow: hidden"><div dir="auto">Clipped</div></div>
    <div dir="auto" style="width: 30px; overflow-wrap: anywhere">Quarters</div>
    <div dir="auto" style="height: 0">First</div>
    <div dir="auto">Second</div>`);

  expect(await auditScreen(page)).toEqual([
    expect.stringContaining('unlabelled button'),
    'target size: button "Small" is 60x43',
    expect.stringContaining('color-contrast'),
  ]);
  expect(await findTextLayoutViolations(page)).toEqual([
    'overflow: "Clipped"',
    'split word: "Quarters"',
    'overlap: "First" and "Second"',
  ]);
});
