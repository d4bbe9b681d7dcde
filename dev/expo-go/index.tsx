import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { AppRoot } from '@/AppRoot';
import { nativeAdapters } from '@/platform/native/nativeAdapters';
import { dialogNotifier } from '../adapters/dialogNotifier';

// Expo Go has every native module that the app uses except Notifee's.
const adapters = { ...nativeAdapters, notifier: dialogNotifier };

registerRootComponent(() => <AppRoot apiUrl={String(process.env.EXPO_PUBLIC_API_URL)} adapters={adapters} />);
