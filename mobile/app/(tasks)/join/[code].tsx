import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { JoinScreen } from '@/components/pickup/JoinScreen';

export default function JoinLinkRoute(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  return <JoinScreen key={code} initialCode={code} />;
}
