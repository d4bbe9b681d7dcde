import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';

export const unstable_settings = { anchor: 'games' };

// The root layout draws the tab bar.
export default function TabsLayout(): ReactNode {
  return <Tabs tabBar={() => null} backBehavior="initialRoute" screenOptions={{ headerShown: false }} />;
}
