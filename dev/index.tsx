import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { AppRoot } from '@/AppRoot';
import { browserAdapters } from './adapters/browserAdapters';

// An exported build is told its server by web/serveWebBuild.ts; Metro's dev server, by `npm run dev`.
const apiUrl = document.documentElement.dataset.apiUrl ?? String(process.env.EXPO_PUBLIC_API_URL);

registerRootComponent(() => <AppRoot apiUrl={apiUrl} adapters={browserAdapters} />);
