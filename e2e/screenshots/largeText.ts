import { SCREEN_GROUPS, test } from '../support/accessibility/screenGroups.ts';
import { captureLargeText, getScreenFileName } from '../support/screenshots.ts';

for (const [groupName, group] of Object.entries(SCREEN_GROUPS)) {
  test(`large text: ${groupName}`, async ({ visitScreens }) => {
    test.slow();
    await visitScreens(group, (page, name) => captureLargeText(page, getScreenFileName(name, group.login)));
  });
}
