import { SCREEN_GROUPS, test } from '../support/accessibility/screenGroups.ts';
import { captureScreen, getScreenFileName } from '../support/screenshots.ts';

for (const [groupName, group] of Object.entries(SCREEN_GROUPS)) {
  test(groupName, async ({ visitScreens }) => {
    test.slow();
    await visitScreens(group, (page, name) => captureScreen(page, `route-${getScreenFileName(name, group.login)}`));
  });
}
