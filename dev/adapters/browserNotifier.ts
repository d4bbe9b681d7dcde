import { showToast } from '@/services/toasts';
import { createTimerNotifier } from './createTimerNotifier';

export const browserNotifier = createTimerNotifier({
  hasPermission: () => Promise.resolve(Notification.permission === 'granted'),
  async requestPermission() {
    await Notification.requestPermission();
  },
  openSettings: () => Promise.resolve(showToast("Allow notifications in the browser's site settings.")),
  presentNotification({ id, title, body }, onPress) {
    new Notification(title, { body, tag: id }).onclick = () => {
      window.focus();
      onPress();
    };
  },
});
