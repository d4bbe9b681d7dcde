import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { ScreenActivityProvider } from '@/components/navigation/ScreenActivityProvider';
import { DeferredMount } from '@/components/ui/DeferredContent';
import { layout } from '@/constants/theme';
import { useColors } from '@/contexts/theme';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { usePreloadedTabs } from '@/hooks/usePreloadedTabs';
import { TabNameContext } from '@/hooks/useTabReselection';

export const unstable_settings = { anchor: 'games' };

const LAUNCH_ROUTES = ['index', 'games'];

// The root layout draws the tab bar. Each tab's route is memoised, because the router renders it on a change of focus.
export default function TabsLayout(): ReactNode {
  const { preloadedTabs, postponePreload } = usePreloadedTabs();
  const isFirstTabMounted = useDebouncedValue(true, 0, false);
  const spinner = <ActivityIndicator aria-label="Loading" color={useColors().secondary} style={layout.fill} />;
  return (
    <Tabs
      tabBar={() => null}
      backBehavior="initialRoute"
      screenListeners={{ blur: postponePreload }}
      screenOptions={({ route }) => ({ headerShown: false, lazy: !preloadedTabs.includes(route.name) })}
      screenLayout={({ route, children }) => (
        <ScreenActivityProvider isPreloaded={preloadedTabs.includes(route.name)}>
          {/* A tap that comes before the preload switches at once, instead of waiting for the tab to mount. */}
          <DeferredMount
            isDeferred={isFirstTabMounted && ![...LAUNCH_ROUTES, ...preloadedTabs].includes(route.name)}
            placeholder={spinner}
          >
            <TabNameContext value={route.name}>{children}</TabNameContext>
          </DeferredMount>
        </ScreenActivityProvider>
      )}
    />
  );
}
