import { Alert, Linking } from 'react-native';
import { createTimerNotifier } from './createTimerNotifier';

/** Shows each notification as a dialog, for Expo Go, which lacks notifee's native module. */
export const dialogNotifier = createTimerNotifier({
  hasPermission: () => Promise.resolve(true),
  requestPermission: () => Promise.resolve(),
  openSettings: () => Linking.openSettings(),
  presentNotification: ({ title, body }, onPress) =>
    Alert.alert(title, body, [
      { text: 'Dismiss', style: 'cancel' },
      { text: 'Open', onPress },
    ]),
});
