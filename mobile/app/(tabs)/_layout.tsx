import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';
import { ScreenActivityProvider } from '@/components/navigation/ScreenActivityProvider';
import { usePreloadedTabs } from '@/hooks/usePreloadedTabs';
import { TabNameContext } from '@/hooks/useTabReselection';

export const unstable_settings = { anchor: 'games' };

// The root layout draws the tab bar. Each tab's route is memoised, because the router renders it on a change of focus.
export default function TabsLayout(): ReactNode {
  const preloadedTabs = usePreloadedTabs();
  return (
    <Tabs
      tabBar={() => null}
      backBehavior="initialRoute"
      screenOptions={({ route }) => ({ headerShown: false, lazy: !preloadedTabs.includes(route.name) })}
      screenLayout={({ route, children }) => (
        <ScreenActivityProvider isPreloaded={preloadedTabs.includes(route.name)}>
          <TabNameContext value={route.name}>{children}</TabNameContext>
        </ScreenActivityProvider>
      )}
    />
  );
}
