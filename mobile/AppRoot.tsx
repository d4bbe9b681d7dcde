import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { AppProviders, type AppEnvironment } from '@/components/navigation/AppProviders';

const routeContext = require.context('./app', true, /\.tsx$/);

void SplashScreen.preventAutoHideAsync();

export function AppRoot(environment: AppEnvironment): ReactNode {
  return (
    <AppProviders {...environment}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
