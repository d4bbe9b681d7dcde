/** Replaces the page's Notification API, which headless Chromium cannot show or tap. Pass it to openApp as `prepare`. */
export function stubNotifications(permission) {
  return (page) =>
    page.addInitScript(`
      window.shownNotifications = [];
      window.Notification = class {
        static permission = ${JSON.stringify(permission)};
        static requestPermission = async () => this.permission;
        constructor(title, { body }) {
          window.shownNotifications.push(Object.assign(this, { text: title + ': ' + body }));
        }
      };`);
}

export function getShownNotifications(page) {
  return page.evaluate(() => window.shownNotifications.map(({ text }) => text));
}

export function tapLastNotification(page) {
  return page.evaluate(() => window.shownNotifications.at(-1).onclick());
}

export function getScheduledNotifications(page) {
  return page.evaluate(() => JSON.parse(localStorage.getItem('dev:scheduledNotifications')));
}
