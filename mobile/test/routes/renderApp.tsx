import path from 'node:path';
import { render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot, usePathname } from 'expo-router';
import { View } from 'react-native';
import { AppProviders } from '@/components/navigation/AppProviders';
import { nativeAdapters } from '@/platform/native/nativeAdapters';
import { notifeeNotifier } from '@/platform/native/notifeeNotifier';
import { queryClient } from '@/services/queryClient';
import { queryStorage } from '@/services/queryStorage';
import { closeAccountSheet } from '@/store/accountSheet';
import { usePreferences } from '@/store/preferences';
import { useSession } from '@/store/session';
import { listAppFiles } from '../../../dev/routes/routeCases';

const APP_DIRECTORY = path.resolve(__dirname, '../../app');
const LOAD_TIMEOUT_MS = 30_000;
/** A loaded query can mount a component that starts the next one, so one idle poll proves nothing. */
const REQUIRED_IDLE_POLL_COUNT = 3;

export const DEMO = JSON.parse(process.env.DEMO_BACKEND);
export const APP_FILES = listAppFiles(APP_DIRECTORY);

// Loaded before any test: with a cold cache, compiling them takes longer than LOAD_TIMEOUT_MS.
const routeModules = Object.fromEntries(
  APP_FILES.map((file) => [`./${file}`, require(path.join(APP_DIRECTORY, file))]),
);

/** What Metro's require.context gives AppRoot. */
const routeContext = Object.assign((file) => routeModules[file], { keys: () => Object.keys(routeModules) });

function PathnameProbe() {
  return <View testID="pathname" id={usePathname()} />;
}

export function getPathname() {
  return screen.getByTestId('pathname', { includeHiddenElements: true }).props.id;
}

export async function waitUntilLoaded() {
  let idlePollCount = 0;
  await waitFor(
    () => {
      // A guest declines sign-in, which lets the request that asked for it fail.
      closeAccountSheet();
      const isIdle = screen.toJSON() !== null && queryClient.isFetching() === 0;
      idlePollCount = isIdle ? idlePollCount + 1 : 0;
      if (idlePollCount < REQUIRED_IDLE_POLL_COUNT) throw new Error('The app is still loading');
    },
    { timeout: LOAD_TIMEOUT_MS, interval: 10 },
  );
}

/** Cold-starts the app at `url` with the native adapters, against the demo backend, and waits for its data. */
export async function renderApp(url, { leagueId = null, session = null } = {}) {
  // A real server answers at any time, so its updates cannot be wrapped in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  queryClient.clear();
  await queryStorage.clear();
  usePreferences.setState({ leagueId });
  useSession.setState({ user: session?.user ?? null });
  if (session) await nativeAdapters.tokenStorage.writeToken(session.token);
  render(
    <AppProviders apiUrl={DEMO.apiUrl} adapters={{ ...nativeAdapters, notifier: notifeeNotifier }}>
      <ExpoRoot context={routeContext} location={url} />
      <PathnameProbe />
    </AppProviders>,
  );
  await waitUntilLoaded();
}
