import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { TabScenes } from '@/components/navigation/TabScenes';

export const unstable_settings = { anchor: 'games' };

// The root layout draws the tab bar. Each tab's route is memoised, because the router renders it on a change of focus.
export default function TabsLayout(): ReactNode {
  return <Tabs backBehavior="initialRoute" layout={(props) => <TabScenes {...props} />} />;
}
