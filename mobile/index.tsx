import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { AppRoot } from './AppRoot';
import { nativeAdapters } from './platform/native/nativeAdapters';

const { apiUrl } = Constants.expoConfig?.extra as { apiUrl: string };

registerRootComponent(() => <AppRoot apiUrl={apiUrl} adapters={nativeAdapters} />);
