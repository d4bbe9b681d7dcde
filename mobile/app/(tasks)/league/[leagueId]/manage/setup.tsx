import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SetupScreen } from '@/components/leagueSetup/SetupScreen';

export default function SetupRoute(): ReactNode {
  return <SetupScreen stepName={useLocalSearchParams<{ step?: string }>().step} />;
}
