import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { AppRoot } from './AppRoot';
import { nativeAdapters } from './platform/native/nativeAdapters';
import { notifeeNotifier } from './platform/native/notifeeNotifier';

const { apiUrl } = Constants.expoConfig?.extra as { apiUrl: string };
const adapters = { ...nativeAdapters, notifier: notifeeNotifier };

registerRootComponent(() => <AppRoot apiUrl={apiUrl} adapters={adapters} />);
